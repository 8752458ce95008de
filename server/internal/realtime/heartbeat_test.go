package realtime

import (
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

type recordedHeartbeat struct {
	heartbeat
	pingCount, timeoutCount atomic.Int32
}

func startRecordedHeartbeat() *recordedHeartbeat {
	recorded := &recordedHeartbeat{}
	recorded.start(func() { recorded.pingCount.Add(1) }, func() { recorded.timeoutCount.Add(1) })
	return recorded
}

func advanceIntervals(count time.Duration) {
	time.Sleep(count * heartbeatInterval)
	synctest.Wait()
}

func TestClientWhoAnswersEveryPingNeverTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		recorded := startRecordedHeartbeat()
		defer recorded.stop()

		for range 5 {
			advanceIntervals(1)
			recorded.recordPong()
		}

		assert.EqualValues(t, 5, recorded.pingCount.Load())
		assert.Zero(t, recorded.timeoutCount.Load())
	})
}

func TestSilentClientTimesOutAfterTwoIntervals(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		recorded := startRecordedHeartbeat()

		advanceIntervals(2)

		assert.EqualValues(t, 1, recorded.timeoutCount.Load())
	})
}

func TestStoppedHeartbeatSendsNoPing(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		recorded := startRecordedHeartbeat()

		recorded.stop()
		advanceIntervals(3)

		assert.Zero(t, recorded.pingCount.Load())
	})
}
