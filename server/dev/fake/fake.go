// Package fake has the dev implementations of the SMS, push and mail interfaces. Each records what it was given.
package fake

import (
	"slices"
	"sync"
)

// maxRecordCount bounds the memory of a long dev run.
const maxRecordCount = 1000

type recorder[Message any] struct {
	mutex    sync.Mutex
	messages []Message
	failure  error
}

// ListMessages returns the recorded messages, oldest first.
func (r *recorder[Message]) ListMessages() []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}

// SetFailure makes every send return failure, until it is set to nil.
func (r *recorder[Message]) SetFailure(failure error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.failure = failure
}

func (r *recorder[Message]) record(message Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.failure != nil {
		return r.failure
	}
	r.messages = append(r.messages[max(0, len(r.messages)-maxRecordCount+1):], message)
	return nil
}
