package memory

import (
	"runtime/debug"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/job"
)

const mebibyte = 1 << 20

func TestCalculateGCPercent(t *testing.T) {
	cases := map[string]struct {
		liveMiB, idleMiB uint64
		expectedPercent  int
	}{
		"small datasets at peak hour": {liveMiB: 150, idleMiB: 30, expectedPercent: 160},
		"large datasets at peak hour": {liveMiB: 600, idleMiB: 480, expectedPercent: 40},
		"small datasets when idle":    {liveMiB: 32, idleMiB: 32, expectedPercent: 100},
		"large datasets when idle":    {liveMiB: 480, idleMiB: 480, expectedPercent: 25},
		"less in use than at start":   {liveMiB: 32, idleMiB: 40, expectedPercent: 100},
	}
	for name, c := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, c.expectedPercent, calculateGCPercent(c.liveMiB*mebibyte, c.idleMiB*mebibyte))
		})
	}
}

func TestJobSetsTheGCPercent(t *testing.T) {
	t.Setenv("GOGC", "")
	const initialPercent = minGCPercent - 1
	originalPercent := debug.SetGCPercent(initialPercent)

	err := job.RunOnce(t.Context(), ListJobs())

	actualPercent := debug.SetGCPercent(originalPercent)
	require.NoError(t, err)
	assert.Greater(t, actualPercent, initialPercent)
}

func TestGOGCDisablesTheJob(t *testing.T) {
	t.Setenv("GOGC", "100")

	assert.Empty(t, ListJobs())
}
