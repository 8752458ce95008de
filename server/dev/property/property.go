// Package property runs rapid's property tests on the same inputs every time.
package property

import (
	"cmp"
	"flag"
	"os"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

const defaultSeed = "1"

// flagMutex guards rapid's settings, which are global flags.
var flagMutex sync.Mutex

// Check tests a property on inputCount inputs. RAPID_SEED selects other inputs, and RAPID_CHECKS replaces inputCount.
// A failure prints its seed and writes no file.
func Check(t *testing.T, inputCount int, checkInput func(*rapid.T)) {
	t.Helper()
	flagMutex.Lock()
	defer flagMutex.Unlock()
	require.NoError(t, flag.Set("rapid.seed", cmp.Or(os.Getenv("RAPID_SEED"), defaultSeed)))
	require.NoError(t, flag.Set("rapid.checks", cmp.Or(os.Getenv("RAPID_CHECKS"), strconv.Itoa(inputCount))))
	require.NoError(t, flag.Set("rapid.nofailfile", "true"))
	rapid.Check(t, checkInput)
}
