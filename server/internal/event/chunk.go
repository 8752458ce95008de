package event

import (
	"encoding/base64"
	"fmt"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/klauspost/compress/s2"
)

// A NOTIFY payload is text shorter than 8,000 bytes, so a batch travels as chunks of the form "SEQUENCE MARKER BASE64".
// PostgreSQL delivers the notifications of one transaction together and in order, but drops those with equal payloads;
// the sequence number makes each one distinct. A batch is compressed, because its events repeat one order for each recipient.
const (
	maxChunkDataSize = 5900
	partialMarker    = "more"
	finalMarker      = "end"
)

var (
	chunkSequence      atomic.Uint64
	compressionBuffers = sync.Pool{New: func() any { return new([]byte) }}
)

func splitIntoChunks(batch []byte) [][]byte {
	buffer := compressionBuffers.Get().(*[]byte)
	defer compressionBuffers.Put(buffer)
	*buffer = s2.Encode(*buffer, batch)

	var chunks [][]byte
	data := *buffer
	for ; len(data) > maxChunkDataSize; data = data[maxChunkDataSize:] {
		chunks = append(chunks, formatChunk(partialMarker, data[:maxChunkDataSize]))
	}
	return append(chunks, formatChunk(finalMarker, data))
}

func formatChunk(marker string, data []byte) []byte {
	return base64.StdEncoding.AppendEncode(fmt.Appendf(nil, "%d %s ", chunkSequence.Add(1), marker), data)
}

// chunkJoiner reverses splitIntoChunks.
type chunkJoiner struct {
	compressed, batch []byte
}

// addChunk returns the batch once its final chunk has arrived, and nil until then. The batch is valid until the next call.
func (j *chunkJoiner) addChunk(chunk string) ([]byte, error) {
	_, afterSequence, _ := strings.Cut(chunk, " ")
	marker, data, _ := strings.Cut(afterSequence, " ")
	compressed, err := base64.StdEncoding.AppendDecode(j.compressed, []byte(data))
	j.compressed = compressed[:0]
	if err != nil {
		return nil, fmt.Errorf("decode event chunk: %w", err)
	}
	if marker != finalMarker {
		j.compressed = compressed
		return nil, nil
	}
	if j.batch, err = s2.Decode(j.batch, compressed); err != nil {
		return nil, fmt.Errorf("decompress event batch: %w", err)
	}
	return j.batch, nil
}
