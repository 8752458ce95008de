package realtime

import (
	"sync"

	"github.com/gorilla/websocket"
)

// maxQueuedFrameCount bounds the memory that a client who stops reading can hold.
const maxQueuedFrameCount = 2000

// frameWriter writes text frames in order. It has a goroutine only while frames are queued.
type frameWriter struct {
	connection *websocket.Conn

	mutex     sync.Mutex
	frames    [][]byte
	isWriting bool
}

// queueFrame never waits for the client. It closes the connection of one who is too far behind.
func (w *frameWriter) queueFrame(frame []byte) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	if len(w.frames) >= maxQueuedFrameCount {
		w.connection.Close()
		return
	}
	w.frames = append(w.frames, frame)
	if !w.isWriting {
		w.isWriting = true
		go w.writeFrames()
	}
}

func (w *frameWriter) writeFrames() {
	for frames := w.takeFrames(); len(frames) > 0; frames = w.takeFrames() {
		for _, frame := range frames {
			if w.connection.WriteMessage(websocket.TextMessage, frame) != nil {
				w.connection.Close()
				return
			}
		}
	}
}

// takeFrames empties the queue. When it returns no frames, the caller must stop writing.
func (w *frameWriter) takeFrames() (frames [][]byte) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	frames, w.frames = w.frames, nil
	w.isWriting = len(frames) > 0
	return frames
}
