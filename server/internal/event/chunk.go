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

func splitIntoChunks(batch string) []string {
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

func formatChunk(marker, data string) string {
	return strconv.FormatUint(chunkSequence.Add(1), 10) + " " + marker + " " + data
}

// chunkJoiner reverses splitIntoChunks.
type chunkJoiner struct {
	received []byte
}

// addChunk returns the batch once its final chunk has arrived.
func (j *chunkJoiner) addChunk(chunk string) (batch []byte, isComplete bool) {
	_, afterSequence, _ := strings.Cut(chunk, " ")
	marker, data, _ := strings.Cut(afterSequence, " ")
	j.received = append(j.received, data...)
	if marker != finalMarker {
		return nil, false
	}
	batch, j.received = j.received, nil
	return batch, true
}
