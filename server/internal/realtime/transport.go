package realtime

import (
	"bytes"
	"errors"
	"io"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/panjf2000/ants/v2"
	"github.com/zishang520/socket.io/parsers/engine/v3/packet"
	"github.com/zishang520/socket.io/servers/engine/v3/transports"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"
	"golang.org/x/time/rate"
)

const (
	// The app pings every 4 s. The burst covers pings that a slow network delivers together.
	maxFramesPerSecond = 2
	maxFrameBurst      = 30
)

// eventFramePrefix starts an Engine.IO MESSAGE that holds a Socket.IO EVENT.
var eventFramePrefix = []byte("42")

var errUnexpectedFrame = errors.New("an authenticated client may send only events and pongs")

var frameBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// transport replaces the library's WebSocket transport so that events, which are nearly all of the traffic, skip
// the library's parser and packet queues in both directions. The library keeps handshakes, sockets and rooms.
type transport struct {
	transports.Transport
	connection *websocket.Conn
	writer     frameWriter
	heartbeat  heartbeat
	limiter    *rate.Limiter
	// handleEvent is set by a successful handshake, after which the library receives no frame. An event is a JSON array of a name and arguments.
	handleEvent func(event []byte)
	// The library's listeners. Its own emitter would hold 2 KB for each socket, which every garbage collection scans.
	onPacket, onDrain, onClose types.EventListener
}

type transportBuilder struct {
	transports.WebSocketBuilder
}

// New implements transports.TransportCtor. The caller calls start once the library has registered its listeners.
func (*transportBuilder) New(ctx *types.HttpContext) transports.Transport {
	connection := ctx.Websocket.Conn
	t := &transport{
		Transport: transports.MakeTransport(), connection: connection, writer: frameWriter{connection: connection},
		limiter: rate.NewLimiter(maxFramesPerSecond, maxFrameBurst),
	}
	t.Prototype(t)
	t.Construct(ctx)
	t.SetWritable(true)
	return t
}

func getTransport(client *socket.Socket) *transport {
	return client.Conn().Transport().(*transport)
}

// Name implements transports.Transport.
func (*transport) Name() string {
	return transports.WEBSOCKET
}

// On implements transports.Transport. The library registers one listener for each event, and the other events never occur.
func (t *transport) On(name types.EventName, listeners ...types.EventListener) error {
	switch name {
	case "packet":
		t.onPacket = listeners[0]
	case "drain":
		t.onDrain = listeners[0]
	case "close":
		t.onClose = listeners[0]
	}
	return nil
}

// Once implements transports.Transport. The library uses it for close, which occurs once.
func (t *transport) Once(name types.EventName, listeners ...types.EventListener) error {
	return t.On(name, listeners...)
}

func (t *transport) start() {
	t.heartbeat.start(func() { t.writer.queueFrame(pingFrame) }, func() { t.connection.Close() })
	go t.readNextFrame()
}

// readNextFrame handles one frame and then starts over. It stops on a closed connection, an unexpected frame, an oversized one or too many.
//
// Each frame is awaited by a new goroutine: during a garbage collection, a goroutine's first allocation takes 64 KB of the
// collector's credit, which only its exit returns. A pooled goroutine handles the frame, so that waiting stacks stay small.
func (t *transport) readNextFrame() {
	frameType, frame, err := t.connection.NextReader()
	runOnPool(func() {
		if err == nil && frameType == websocket.TextMessage && t.limiter.Allow() && t.handleFrame(frame) == nil {
			go t.readNextFrame()
			return
		}
		t.heartbeat.stop()
		t.connection.Close()
		t.onClose()
	})
}

func (t *transport) handleFrame(frame io.Reader) error {
	text := frameBuffers.Get().(*bytes.Buffer)
	defer frameBuffers.Put(text)
	text.Reset()
	if _, err := text.ReadFrom(frame); err != nil {
		return err
	}
	if bytes.Equal(text.Bytes(), pongFrame) {
		t.heartbeat.recordPong()
		return nil
	}
	if t.handleEvent == nil {
		return t.handleHandshakeFrame(text.String())
	}
	event, isEvent := bytes.CutPrefix(text.Bytes(), eventFramePrefix)
	if !isEvent {
		return errUnexpectedFrame
	}
	t.handleEvent(event)
	return nil
}

func (t *transport) handleHandshakeFrame(text string) error {
	received, err := t.Parser().DecodePacket(types.NewStringBufferString(text))
	if err == nil {
		t.onPacket(received)
	}
	return err
}

// Send implements transports.Transport. The writer has its own queue, so the transport stays writable.
func (t *transport) Send(packets []*packet.Packet) {
	for _, sent := range packets {
		frame, err := t.Parser().EncodePacket(sent, false)
		if err != nil {
			t.connection.Close()
			return
		}
		t.writer.queueFrame(frame.Bytes())
	}
	t.onDrain()
}

// DoClose implements transports.Transport. Closing the connection ends readNextFrame.
func (t *transport) DoClose(onClosed types.Callable) {
	if onClosed != nil {
		onClosed()
	}
	t.connection.Close()
}

func runOnPool(task func()) {
	_ = ants.Submit(task) // The default pool has no size limit and is never closed.
}
