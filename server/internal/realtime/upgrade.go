package realtime

import (
	"net/http"
	"net/url"
	"regexp"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/zishang520/socket.io/servers/engine/v3/transports"
	"github.com/zishang520/socket.io/v3/pkg/types"
)

// readBufferSize holds a ping.
const readBufferSize = 128

// handshakeRequest is all that the library needs of a request. It would keep the real one for the socket's lifetime.
var handshakeRequest = &http.Request{URL: &url.URL{RawQuery: "EIO=4"}}

// newUpgrader returns an upgrader whose idle connections hold no write buffer, unlike those of the library's own.
func newUpgrader(allowedOrigins *regexp.Regexp) *websocket.Upgrader {
	upgrader := &websocket.Upgrader{ReadBufferSize: readBufferSize, WriteBufferSize: 4096, WriteBufferPool: &sync.Pool{}}
	if allowedOrigins != nil {
		upgrader.CheckOrigin = func(request *http.Request) bool {
			origin := request.Header.Get("Origin")
			return origin == "" || allowedOrigins.MatchString(origin)
		}
	}
	return upgrader
}

// ServeHTTP serves /socket.io/: it upgrades the connection and hands it to the library.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	query := request.URL.Query()
	if query.Has("sid") {
		http.Error(writer, "sid is not supported: a socket starts as a WebSocket and is never upgraded", http.StatusBadRequest)
		return
	}
	if query.Get("EIO") != "4" || query.Get("transport") != transports.WEBSOCKET {
		http.Error(writer, "EIO must be 4 and transport must be websocket", http.StatusBadRequest)
		return
	}
	connection, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has sent the error.
	}
	connection.SetReadLimit(maxPayloadSize)

	ctx := types.NewHttpContext(writer, handshakeRequest)
	ctx.Websocket = &types.WebSocketConn{EventEmitter: types.NewEventEmitter(), Conn: connection}
	refusal, accepted := h.server.Engine().Handshake(transports.WEBSOCKET, ctx)
	if refusal != nil {
		connection.Close()
		return
	}
	// Only the handshake uses these.
	ctx.Websocket.Clear()
	ctx.Query().Replace(nil)
	accepted.(*transport).start()
}
