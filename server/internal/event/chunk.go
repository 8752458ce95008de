package event

import (
	"strconv"
	"strings"
	"sync/atomic"
	"unicode/utf8"
)

// A NOTIFY payload must be shorter than 8,000 bytes, so a batch travels as chunks of the form
// "SEQUENCE MARKER DATA". PostgreSQL delivers the notifications of one transaction together and in
// order, but drops those with equal payloads; the sequence number makes each one distinct.
const (
	maxChunkDataSize = 7900
	partialMarker    = "more"
	finalMarker      = "end"
)

var chunkSequence atomic.Uint64

func splitIntoChunks(batch []byte) []string {
	var chunks []string
	for len(batch) > maxChunkDataSize {
		size := maxChunkDataSize
		for !utf8.RuneStart(batch[size]) {
			size--
		}
		chunks = append(chunks, formatChunk(partialMarker, batch[:size]))
		batch = batch[size:]
	}
	return append(chunks, formatChunk(finalMarker, batch))
}

func formatChunk(marker string, data []byte) string {
	return strconv.FormatUint(chunkSequence.Add(1), 10) + " " + marker + " " + string(data)
}

// chunkJoiner reverses splitIntoChunks.
type chunkJoiner struct {
	parts []string
}

// addChunk returns the batch once its final chunk has arrived.
func (j *chunkJoiner) addChunk(chunk string) (batch string, isComplete bool) {
	_, afterSequence, _ := strings.Cut(chunk, " ")
	marker, data, _ := strings.Cut(afterSequence, " ")
	j.parts = append(j.parts, data)
	if marker != finalMarker {
		return "", false
	}
	batch, j.parts = strings.Join(j.parts, ""), nil
	return batch, true
}
