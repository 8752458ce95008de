package tbankmock

import (
	"net/http"
	"sync/atomic"

	"porukam/server/dev/testserver"
)

// Phase says whether a fault strikes before or after the bank has acted on a request.
type Phase string

// The phases of a request.
const (
	BeforeExecution Phase = "before"
	AfterExecution  Phase = "after"
)

type faultKey struct {
	method string
	phase  Phase
}

// fault reports whether it has ended the request.
type fault func(writer http.ResponseWriter) bool

// FailNext answers the next request for method with HTTP status 502.
func (b *Bank) FailNext(method string, phase Phase) {
	b.setFault(method, phase, func(writer http.ResponseWriter) bool {
		writer.WriteHeader(http.StatusBadGateway)
		return true
	})
}

// RefuseNext answers the next request for method with Success false and errorCode.
func (b *Bank) RefuseNext(method string, phase Phase, errorCode string) {
	b.setFault(method, phase, func(writer http.ResponseWriter) bool {
		writeJSON(writer, newRefusal(errorCode))
		return true
	})
}

// Hold suspends one request.
type Hold struct {
	bank      *Bank
	isReached atomic.Bool
	released  chan struct{}
}

// HoldNext suspends the next request for method until Release. A request that is never released is lost.
func (b *Bank) HoldNext(method string, phase Phase) *Hold {
	hold := &Hold{bank: b, released: make(chan struct{})}
	b.setFault(method, phase, func(http.ResponseWriter) bool {
		hold.isReached.Store(true)
		select {
		case <-hold.released:
			return false
		case <-b.t.Context().Done():
			return true
		}
	})
	return hold
}

// WaitUntilReached waits until the request is suspended.
func (h *Hold) WaitUntilReached() {
	h.bank.t.Helper()
	testserver.WaitUntil(h.bank.t, "the bank holds the request", h.isReached.Load)
}

// Release lets the request continue, even if its client has gone.
func (h *Hold) Release() {
	close(h.released)
}

func (b *Bank) setFault(method string, phase Phase, next fault) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.faults[faultKey{method, phase}] = next
}

func (b *Bank) applyFault(method string, phase Phase, writer http.ResponseWriter) bool {
	b.mutex.Lock()
	next, exists := b.faults[faultKey{method, phase}]
	delete(b.faults, faultKey{method, phase})
	b.mutex.Unlock()
	return exists && next(writer)
}
