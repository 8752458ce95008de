package fake

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// RunningClock follows the real clock and can be moved ahead of it.
type RunningClock struct {
	clockwork.Clock
	offset atomic.Int64
}

// NewRunningClock returns a clock that shows the real time.
func NewRunningClock() *RunningClock {
	return &RunningClock{Clock: clockwork.NewRealClock()}
}

// Advance moves the clock ahead.
func (c *RunningClock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Now implements clockwork.Clock.
func (c *RunningClock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offset.Load()))
}

// Since implements clockwork.Clock.
func (c *RunningClock) Since(instant time.Time) time.Duration {
	return c.Now().Sub(instant)
}

// Until implements clockwork.Clock.
func (c *RunningClock) Until(instant time.Time) time.Duration {
	return instant.Sub(c.Now())
}
