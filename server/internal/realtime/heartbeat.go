package realtime

import (
	"sync"
	"time"
)

// heartbeatInterval is both the time between pings and the time that a client has to answer one.
const heartbeatInterval = 22 * time.Second

// The Engine.IO packets of a heartbeat.
var (
	pingFrame = []byte("2")
	pongFrame = []byte("3")
)

// heartbeat replaces the library's, which keeps a goroutine for every socket and can time out a client who answers quickly.
type heartbeat struct {
	mutex          sync.Mutex
	timer          *time.Timer
	isAwaitingPong bool
	isStopped      bool
}

// start calls sendPing at every interval, or onTimeout if the previous ping has no answer. Neither may block.
func (h *heartbeat) start(sendPing, onTimeout func()) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.timer = time.AfterFunc(heartbeatInterval, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		switch {
		case h.isStopped:
		case h.isAwaitingPong:
			onTimeout()
		default:
			h.isAwaitingPong = true
			sendPing()
			h.timer.Reset(heartbeatInterval)
		}
	})
}

func (h *heartbeat) recordPong() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isAwaitingPong = false
}

func (h *heartbeat) stop() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isStopped = true
	h.timer.Stop()
}
