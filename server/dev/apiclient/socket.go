package apiclient

import (
	"context"
	"fmt"

	socket "github.com/zishang520/socket.io/clients/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"porukam/server/api"
	"porukam/server/internal/event"
)

// SocketHandlers receive what happens on a socket. Payloads are decoded JSON.
type SocketHandlers struct {
	OnEvent      func(name event.Name, payload any)
	OnDisconnect func()
}

// Socket is one Socket.IO connection. It does not reconnect.
type Socket struct {
	*socket.Socket
}

// OpenSocket connects and waits for the handshake. A rejection's error text is the server's error code.
func (c Client) OpenSocket(ctx context.Context, handlers SocketHandlers) (*Socket, error) {
	options := socket.DefaultOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetAuth(map[string]any{"token": c.Token})
	options.SetAutoConnect(false)
	options.SetReconnection(false)
	connection := socket.NewManager(c.BaseURL, options).Socket("/", options)

	handshakeResult := make(chan error, 2)
	_ = connection.Once("connect", func(...any) { handshakeResult <- nil })
	_ = connection.Once("connect_error", func(args ...any) { handshakeResult <- fmt.Errorf("%v", args[0]) })
	_ = connection.Once("disconnect", func(...any) { handlers.OnDisconnect() })
	connection.OnAny(func(args ...any) { handlers.OnEvent(event.Name(args[0].(string)), args[1]) })
	connection.Connect()

	var err error
	select {
	case err = <-handshakeResult:
	case <-ctx.Done():
		err = ctx.Err()
	}
	if err != nil {
		connection.Close()
		return nil, err
	}
	return &Socket{connection}, nil
}

// SendPing reports a driver's position.
func (s *Socket) SendPing(position api.Position) error {
	return s.Emit("driver:ping", position)
}
