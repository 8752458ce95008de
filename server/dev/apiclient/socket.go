package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/gorilla/websocket"

	"porukam/server/api"
	"porukam/server/internal/event"
)

// The Socket.IO 5 packets over Engine.IO 4 that the server uses. The library's own Go client is not
// used because it sends its handshake twice, or misses the open packet, when the processor is busy.
const (
	pingPacket         = "2"
	pongPacket         = "3"
	connectPrefix      = "40"
	disconnectPacket   = "41"
	eventPrefix        = "42"
	connectErrorPrefix = "44"
)

// SocketHandlers receive what happens on a socket, on one goroutine. A payload is JSON.
type SocketHandlers struct {
	OnEvent      func(name event.Name, payload string)
	OnDisconnect func()
}

// Socket is one Socket.IO connection. It does not reconnect.
type Socket struct {
	connection *websocket.Conn
	writeMutex sync.Mutex
	readBuffer bytes.Buffer
}

// OpenSocket connects and waits for the handshake. A rejection's error text is the server's error code.
func (c Client) OpenSocket(ctx context.Context, handlers SocketHandlers) (*Socket, error) {
	url := strings.Replace(c.BaseURL, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	connection, _, err := new(websocket.Dialer).DialContext(ctx, url, nil) //nolint:bodyclose // The connection owns the body.
	if err != nil {
		return nil, err
	}
	socket := &Socket{connection: connection}

	stopWatching := context.AfterFunc(ctx, socket.Close)
	defer stopWatching()
	if err := socket.performHandshake(c.Token); err != nil {
		socket.Close()
		return nil, err
	}
	go socket.receiveEvents(handlers)
	return socket, nil
}

// SendPing reports a driver's position.
func (s *Socket) SendPing(position api.Position) error {
	return s.Emit("driver:ping", position)
}

// Emit sends an event.
func (s *Socket) Emit(name string, arguments ...any) error {
	return s.writeJSON(eventPrefix, append([]any{name}, arguments...))
}

// SendDisconnect leaves the namespace and keeps the connection.
func (s *Socket) SendDisconnect() error {
	return s.writePacket(disconnectPacket)
}

// Close drops the connection.
func (s *Socket) Close() {
	s.connection.Close()
}

func (s *Socket) performHandshake(token string) error {
	if _, err := s.readPacket(); err != nil {
		return fmt.Errorf("read the open packet: %w", err)
	}
	if err := s.writeJSON(connectPrefix, map[string]string{"token": token}); err != nil {
		return err
	}
	for {
		packet, err := s.readPacket()
		if err != nil || strings.HasPrefix(packet, connectPrefix) {
			return err
		}
		if body, isRejection := strings.CutPrefix(packet, connectErrorPrefix); isRejection {
			var rejection struct{ Message string }
			if err := json.Unmarshal([]byte(body), &rejection); err != nil {
				return err
			}
			return errors.New(rejection.Message)
		}
	}
}

func (s *Socket) receiveEvents(handlers SocketHandlers) {
	defer handlers.OnDisconnect()
	defer s.Close()
	for {
		packet, err := s.readPacket()
		if err != nil || packet == disconnectPacket {
			return
		}
		if body, isEvent := strings.CutPrefix(packet, eventPrefix); isEvent {
			// The body is ["NAME",PAYLOAD].
			name, payload, _ := strings.Cut(strings.TrimPrefix(body, `["`), `",`)
			handlers.OnEvent(event.Name(name), strings.TrimSuffix(payload, "]"))
		}
	}
}

// readPacket answers heartbeats and returns the next other packet.
func (s *Socket) readPacket() (string, error) {
	for {
		_, frame, err := s.connection.NextReader()
		if err != nil {
			return "", err
		}
		s.readBuffer.Reset()
		if _, err := s.readBuffer.ReadFrom(frame); err != nil {
			return "", err
		}
		if packet := s.readBuffer.String(); packet != pingPacket {
			return packet, nil
		}
		if err := s.writePacket(pongPacket); err != nil {
			return "", err
		}
	}
}

func (s *Socket) writeJSON(prefix string, value any) error {
	body, err := json.Marshal(value)
	if err != nil {
		return err
	}
	return s.writePacket(prefix + string(body))
}

func (s *Socket) writePacket(packet string) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	return s.connection.WriteMessage(websocket.TextMessage, []byte(packet))
}
