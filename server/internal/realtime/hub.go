// Package realtime serves Socket.IO: it authenticates sockets, delivers events and takes driver positions.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"regexp"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/zishang520/socket.io/servers/engine/v3"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/event"
	"porukam/server/internal/order"
)

const (
	maxPayloadSize    = 2048
	maxSocketsPerUser = 5
	handshakeTimeout  = 10 * time.Second
)

// Hub holds the sockets of this process. Each socket is in the room of its user, and its data is the id of its session.
type Hub struct {
	auth     *auth.Service
	orders   *order.Service
	server   *socket.Server
	upgrader *websocket.Upgrader
}

// NewHub returns a hub. A browser's origin must match allowedOrigins or, when that is nil, be the server's own.
func NewHub(authService *auth.Service, orders *order.Service, allowedOrigins *regexp.Regexp) *Hub {
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet[engine.TransportCtor](&transportBuilder{}))
	options.SetMaxHttpBufferSize(maxPayloadSize)
	options.SetConnectTimeout(handshakeTimeout)
	options.SetPingInterval(heartbeatInterval)
	options.SetPingTimeout(heartbeatInterval)

	hub := &Hub{auth: authService, orders: orders, server: socket.NewServer(nil, options), upgrader: newUpgrader(allowedOrigins)}
	hub.server.Use(hub.authenticateSocket)
	// ServeHandler creates the engine, and On never fails.
	hub.server.ServeHandler(nil)
	_ = hub.server.Engine().On("connection", disableLibraryHeartbeat)
	return hub
}

// disableLibraryHeartbeat discards the callback that would start it for a new connection.
func disableLibraryHeartbeat(args ...any) {
	args[0].(engine.Socket).Request().TakeTransportReady()
}

// authenticateSocket rejects a handshake with an error code as the message. Clients retry all but unauthorized.
func (h *Hub) authenticateSocket(client *socket.Socket, next func(*socket.ExtendedError)) {
	reject := func(code api.ErrorCode) { next(socket.NewExtendedError(string(code), map[string]any{"code": code})) }
	ctx, cancel := context.WithTimeout(context.Background(), handshakeTimeout)
	defer cancel()

	token, _ := client.Handshake().Auth["token"].(string)
	client.Handshake().Auth = nil // The library would keep the token for the socket's lifetime.
	principal, err := h.auth.Authenticate(ctx, token)
	switch {
	case apperror.HasCode(err, api.ErrorCodeUnauthorized):
		reject(api.ErrorCodeUnauthorized)
	case err != nil:
		slog.Error("socket authentication failed", "error", err)
		reject(api.ErrorCodeServiceUnavailable)
	case principal.User == nil:
		reject(api.ErrorCodeSignUpRequired)
	case len(h.listRoomSockets(getRoom(principal.User.ID))) >= maxSocketsPerUser:
		reject(api.ErrorCodeRateLimited)
	default:
		// Joining before the handshake completes means that a connected client misses no event.
		client.Join(getRoom(principal.User.ID))
		client.SetData(principal.SessionID)
		h.receivePositions(client, principal.User.ID)
		next(nil)
		waitForRegistration(ctx, client)
		releaseUnusedState(client)
		// A sign-out that committed during the handshake found no socket to disconnect.
		if _, err := h.auth.Authenticate(ctx, token); err != nil {
			client.Conn().Close(false)
		}
	}
}

// waitForRegistration holds the connection's reader until the library has registered the socket.
// The library confirms a handshake before it registers, and in between it would treat a packet as a
// protocol error and miss a close, which leaves the socket in its rooms forever.
func waitForRegistration(ctx context.Context, client *socket.Socket) {
	registered := make(chan struct{})
	client.Enqueue(func() {
		if client.Conn().ReadyState() != "open" {
			client.Disconnect(false)
		}
		close(registered)
	})
	select {
	case <-registered:
	case <-ctx.Done():
	}
}

// releaseUnusedState frees about a fifth of the objects that every garbage collection scans for a socket: the room
// named after the socket, all listeners on the socket, and the connection's listeners for packets, which the transport handles from now on.
func releaseUnusedState(client *socket.Socket) {
	client.Leave(socket.Room(client.Id()))
	client.Clear()
	client.Conn().RemoveAllListeners("data")
	client.Conn().RemoveAllListeners("error")
}

// DeliverEvent implements event.Subscriber.
func (h *Hub) DeliverEvent(received event.Received) {
	if received.Name == event.SessionRevoked {
		h.disconnectSession(received.Payload)
		return
	}
	// Emit and a broadcast would both parse and encode the payload again, once for each user.
	frame := fmt.Appendf(nil, `%s["%s",%s]`, eventFramePrefix, received.Name, received.Payload)
	for _, userID := range received.UserIDs {
		for _, socketID := range h.listRoomSockets(socket.Room(userID)) {
			if client, isConnected := h.server.Sockets().Sockets().Load(socketID); isConnected {
				getTransport(client).writer.queueFrame(frame)
			}
		}
	}
}

// HandleMissedEvents implements event.Subscriber. A missed event may have been a revocation, so all
// connections are closed: clients reconnect, authenticate again and refetch.
func (h *Hub) HandleMissedEvents() {
	h.server.Sockets().Sockets().Range(func(_ socket.SocketId, client *socket.Socket) bool {
		client.Conn().Close(false)
		return true
	})
}

// CountSockets returns the number of connected sockets.
func (h *Hub) CountSockets() int {
	return h.server.Sockets().Sockets().Len()
}

// Close closes every socket in a way that makes clients reconnect.
func (h *Hub) Close() {
	h.server.Close(nil)
}

func (h *Hub) disconnectSession(payload []byte) {
	var sessionID uuid.UUID
	if err := json.Unmarshal(payload, &sessionID); err != nil {
		slog.Error("revoked session id is invalid", "error", err)
		return
	}
	h.server.Sockets().Sockets().Range(func(_ socket.SocketId, client *socket.Socket) bool {
		if client.Data() == sessionID {
			client.Disconnect(true)
		}
		return true
	})
}

func (h *Hub) listRoomSockets(room socket.Room) []socket.SocketId {
	socketIDs, exists := h.server.Sockets().Adapter().Rooms().Load(room)
	if !exists {
		return nil
	}
	return socketIDs.Keys()
}

func getRoom(id uuid.UUID) socket.Room {
	return socket.Room(id.String())
}
