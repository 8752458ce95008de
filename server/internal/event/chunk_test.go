package event

import (
	"math/rand/v2"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porukam/server/dev/property"
)

const notifyPayloadLimit = 8000

func TestChunksFitNotifyAndJoinToTheBatch(t *testing.T) {
	var joiner chunkJoiner // Shared, as it is between the batches of a listener.
	property.Check(t, 100, func(t *rapid.T) {
		// Random bytes do not compress, so a long batch needs several chunks.
		expected := make([]byte, rapid.IntRange(1, 5*notifyPayloadLimit).Draw(t, "size"))
		_, err := rand.NewChaCha8([32]byte{}).Read(expected)
		require.NoError(t, err)

		var actual []byte
		for _, chunk := range splitIntoChunks(expected) {
			require.Less(t, len(chunk), notifyPayloadLimit)
			require.True(t, utf8.Valid(chunk))
			actual, err = joiner.addChunk(string(chunk))
			require.NoError(t, err)
		}

		require.Equal(t, expected, actual)
	})
}

func TestMalformedChunkDoesNotAffectTheNextBatch(t *testing.T) {
	var joiner chunkJoiner
	_, err := joiner.addChunk("1 end AAAA")
	require.Error(t, err)

	batch, err := joiner.addChunk(string(splitIntoChunks([]byte("batch"))[0]))

	require.NoError(t, err)
	assert.Equal(t, "batch", string(batch))
}

func TestEqualBatchesGiveDistinctChunks(t *testing.T) {
	assert.NotEqual(t, splitIntoChunks([]byte("batch")), splitIntoChunks([]byte("batch")))
}
