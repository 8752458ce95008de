package testserver

import (
	"encoding/json"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/internal/event"
)

// markerName is an event that only TakeEventNames publishes.
const markerName event.Name = "test:marker"

type receivedEvent struct {
	Name    event.Name
	Payload []byte
}

// Socket collects the events of one connection.
type Socket struct {
	*apiclient.Socket
	client         *Client
	isDisconnected atomic.Bool

	mutex  sync.Mutex
	unread []receivedEvent
}

// OpenSocket connects a socket that closes with the test. A slow relay can deliver an earlier event to a new socket,
// so for a client that has signed up, those events count as read.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	socket, err := c.TryOpenSocket()
	require.NoError(c.t, err)
	if c.server != nil && c.User.ID != uuid.Nil {
		c.server.TakeEventNames(socket)
	}
	return socket
}

// TryOpenSocket returns the handshake's rejection instead of failing the test.
func (c *Client) TryOpenSocket() (*Socket, error) {
	socket := &Socket{client: c}
	var err error
	socket.Socket, err = c.API.OpenSocket(c.t.Context(), apiclient.SocketHandlers{
		OnEvent: func(name event.Name, payload string) {
			socket.mutex.Lock()
			defer socket.mutex.Unlock()
			socket.unread = append(socket.unread, receivedEvent{Name: name, Payload: []byte(payload)})
		},
		OnDisconnect: func() { socket.isDisconnected.Store(true) },
	})
	if err != nil {
		return nil, err
	}
	c.t.Cleanup(func() { socket.Close() })
	return socket, nil
}

// WaitForEvent returns the payload of the oldest unread event with the given name.
func WaitForEvent[Payload any](socket *Socket, name event.Name) Payload {
	t := socket.client.t
	t.Helper()
	return decodeEvent[Payload](t, name, socket.waitForPayload(name))
}

// TakeEventNames waits until everything published so far has arrived, and returns the names of the
// unread events, which then count as read. It shows that an event was not sent, without a sleep.
func (s *Server) TakeEventNames(socket *Socket) []event.Name {
	s.T.Helper()
	marker := event.New(markerName, true, socket.client.User.ID)
	require.NoError(s.T, event.Publish(s.DB.WithContext(s.T.Context()), marker))
	socket.waitForPayload(markerName)

	socket.mutex.Lock()
	defer socket.mutex.Unlock()
	var names []event.Name
	for _, unread := range socket.unread {
		if unread.Name != markerName {
			names = append(names, unread.Name)
		}
	}
	socket.unread = nil
	return names
}

// WaitForDisconnect waits until the connection has ended.
func (s *Socket) WaitForDisconnect() {
	s.client.t.Helper()
	WaitUntil(s.client.t, "the socket is disconnected", s.isDisconnected.Load)
}

func (s *Socket) waitForPayload(name event.Name) (payload []byte) {
	s.client.t.Helper()
	WaitUntil(s.client.t, "the socket receives "+string(name), func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		index := slices.IndexFunc(s.unread, func(unread receivedEvent) bool { return unread.Name == name })
		if index < 0 {
			return false
		}
		payload = s.unread[index].Payload
		s.unread = slices.Delete(s.unread, index, index+1)
		return true
	})
	return payload
}

func decodeEvent[Payload any](t testing.TB, name event.Name, payload []byte) Payload {
	t.Helper()
	var untyped any
	require.NoError(t, json.Unmarshal(payload, &untyped))
	require.NoError(t, api.GetSchema("ServerEvents").Properties[string(name)].Value.VisitJSON(untyped))
	var decoded Payload
	require.NoError(t, json.Unmarshal(payload, &decoded))
	return decoded
}
