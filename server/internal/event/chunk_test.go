package event

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porukam/server/dev/property"
)

const notifyPayloadLimit = 8000

func TestChunksFitNotifyAndJoinToTheBatch(t *testing.T) {
	property.Check(t, 100, func(t *rapid.T) {
		expected := strings.Repeat(rapid.StringN(1, 20, -1).Draw(t, "text"), rapid.IntRange(1, 5000).Draw(t, "repeatCount"))

		var joiner chunkJoiner
		var actual string
		for _, chunk := range splitIntoChunks([]byte(expected)) {
			require.Less(t, len(chunk), notifyPayloadLimit)
			require.True(t, utf8.ValidString(chunk))
			actual, _ = joiner.addChunk(chunk)
		}

		require.Equal(t, expected, actual)
	})
}

func TestEqualBatchesGiveDistinctChunks(t *testing.T) {
	assert.NotEqual(t, splitIntoChunks([]byte("batch")), splitIntoChunks([]byte("batch")))
}
