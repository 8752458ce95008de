package realtime

import (
	"bytes"
	"io"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/panjf2000/ants/v2"
	"github.com/zishang520/socket.io/parsers/engine/v3/packet"
	"github.com/zishang520/socket.io/servers/engine/v3/transports"
	"github.com/zishang520/socket.io/v3/pkg/types"
	"golang.org/x/time/rate"
)

const (
	// The app pings every 4 s. The burst covers pings that a slow network delivers together.
	maxFramesPerSecond = 2
	maxFrameBurst      = 30
)

// eventFramePrefix is an Engine.IO MESSAGE that holds a Socket.IO EVENT.
var eventFramePrefix = []byte("42")

// transport replaces the library's WebSocket transport, which starts a goroutine for every packet. While the garbage
// collector runs, each new goroutine owes it about 0.5 ms of work, and at peak hour that stalls every request.
// Pooled goroutines pay once, and keep the stack of each socket's reader small.
type transport struct {
	transports.Transport
	connection *types.WebSocketConn
	limiter    *rate.Limiter
	// handleEvent, once set, takes the client's events in place of the library: each is a JSON array of a name and arguments.
	handleEvent func(event []byte)
}

type transportBuilder struct {
	transports.WebSocketBuilder
}

// New implements transports.TransportCtor.
func (*transportBuilder) New(ctx *types.HttpContext) transports.Transport {
	t := &transport{Transport: transports.MakeTransport(), connection: ctx.Websocket, limiter: rate.NewLimiter(maxFramesPerSecond, maxFrameBurst)}
	t.Prototype(t)
	t.Construct(ctx)
	t.SetWritable(true)

	// The library keeps the request, and copies of it, for the socket's lifetime.
	ctx.Request().Header = nil
	ctx.Headers().Replace(nil)
	ctx.Query().Replace(nil)
	ctx.ResponseHeaders().Replace(nil)

	// A new goroutine lets the library's own end and free what it holds.
	transports.StartReader(t, ctx.TransportReadPermission(), func() { go t.readFrames() })
	return t
}

// Name implements transports.Transport.
func (*transport) Name() string {
	return transports.WEBSOCKET
}

// readFrames closes the connection on a binary frame, an oversized one or too many.
func (t *transport) readFrames() {
	defer t.OnClose()
	var handling sync.WaitGroup
	for {
		frameType, frame, err := t.connection.NextReader()
		if err != nil || frameType != websocket.TextMessage {
			return
		}
		handling.Add(1)
		runOnPool(func() {
			defer handling.Done()
			t.handleFrame(frame)
		})
		handling.Wait()
	}
}

func (t *transport) handleFrame(frame io.Reader) {
	text, err := io.ReadAll(frame)
	if err != nil || !t.limiter.Allow() {
		t.Close()
		return
	}
	if event, isEvent := bytes.CutPrefix(text, eventFramePrefix); isEvent && t.handleEvent != nil {
		t.handleEvent(event)
		return
	}
	t.OnData(types.NewStringBuffer(text))
}

// Send implements transports.Transport. The library buffers further packets until the transport is ready again.
func (t *transport) Send(packets []*packet.Packet) {
	t.SetWritable(false)
	runOnPool(func() {
		for _, sent := range packets {
			if err := t.writePacket(sent); err != nil {
				t.OnError("websocket write failed", err)
				return
			}
		}
		t.Emit("drain")
		t.SetWritable(true)
		t.Emit("ready")
	})
}

func (t *transport) writePacket(sent *packet.Packet) (err error) {
	frame := sent.Options.WsPreEncodedFrame
	if frame == nil {
		if frame, err = t.Parser().EncodePacket(sent, false); err != nil {
			return err
		}
	}
	return t.connection.WriteMessage(websocket.TextMessage, frame.Bytes())
}

// DoClose implements transports.Transport. Closing the connection ends readFrames.
func (t *transport) DoClose(onClosed types.Callable) {
	if onClosed != nil {
		onClosed()
	}
	t.connection.Close()
}

// OnClose implements transports.Transport.
func (t *transport) OnClose() {
	t.Transport.OnClose()
	t.connection.Close()
}

func runOnPool(task func()) {
	_ = ants.Submit(task) // The default pool has no size limit and is never closed.
}
