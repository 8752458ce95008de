// Package memory sizes the garbage collector's headroom by the load instead of by the datasets.
//
// By default the heap grows to twice its live size between collections. With large datasets that wastes as much memory again,
// and with small ones the collector scans every socket's state so often that orders wait for it at peak hour.
package memory

import (
	"context"
	"os"
	"runtime/debug"
	"runtime/metrics"
	"time"

	"porukam/server/internal/job"
)

const (
	// headroomFactor is sized for 10,000 drivers in 600 MB besides the datasets.
	headroomFactor   = 2
	minHeadroomBytes = 32 << 20
	// minGCPercent bounds how often large datasets are scanned.
	minGCPercent = 25
)

// MeasureLiveHeap collects garbage, returns the freed memory to the system, and returns the bytes that remain in use.
func MeasureLiveHeap() uint64 {
	debug.FreeOSMemory()
	return readLiveHeap()
}

// ListJobs returns the job that sets the process's GC percent, unless GOGC does. Call it once the datasets are loaded.
func ListJobs() []job.Job {
	if os.Getenv("GOGC") != "" {
		return nil
	}
	idleBytes := MeasureLiveHeap()
	setGCPercent := func(context.Context) error {
		debug.SetGCPercent(calculateGCPercent(readLiveHeap(), idleBytes))
		return nil
	}
	return []job.Job{{Name: "set_gc_percent", Interval: 5 * time.Second, Run: setGCPercent}}
}

func calculateGCPercent(liveBytes, idleBytes uint64) int {
	headroomBytes := max(headroomFactor*(float64(liveBytes)-float64(idleBytes)), minHeadroomBytes)
	return max(int(100*headroomBytes/float64(liveBytes)), minGCPercent)
}

// readLiveHeap returns the bytes that the last collection found in use.
func readLiveHeap() uint64 {
	samples := []metrics.Sample{{Name: "/gc/heap/live:bytes"}}
	metrics.Read(samples)
	return samples[0].Value.Uint64()
}
