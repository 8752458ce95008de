package geodata

import (
	"encoding/gob"
	"fmt"
	"slices"

	"porukam/server/internal/geodata/contraction"
	"porukam/server/internal/geodata/routing"
)

// chunkLength is the number of slice elements in one gob message. gob buffers a whole message and regrows both
// the buffer and the decoded slices, so a dataset in one message allocates six times its size.
const chunkLength = 16_384

// section is one part of a File in the gob stream.
type section interface {
	encode(*gob.Encoder) error
	decode(*gob.Decoder) error
}

// listSections lists every field of f in stream order. The pointers inside f must not be nil.
func (f *File) listSections() []section {
	graph := f.Graph
	sections := []section{
		newValue(&f.CityID), newValue(&f.IsDemo), newValue(&f.ImportedAt), newValue(&f.RoadCount), newValue(&f.AddressCount),
		newChunks(&f.Entries),
		newChunks(&graph.Ways), newChunks(&graph.Segments), newChunks(&graph.Coordinates),
		newChunks(&graph.CopiedEdges), newChunks(&graph.TurnOffsets), newChunks(&graph.Turns),
	}
	for _, h := range graph.Hierarchies {
		sections = append(sections,
			newChunks(&h.RankByVertex), newChunks(&h.VertexByRank),
			newChunks(&h.Forward.Offsets), newChunks(&h.Forward.Links), newChunks(&h.Forward.Middles),
			newChunks(&h.Backward.Offsets), newChunks(&h.Backward.Links), newChunks(&h.Backward.Middles),
		)
	}
	return sections
}

func newEmptyFile() *File {
	file := &File{Graph: &routing.Graph{}}
	for index := range file.Graph.Hierarchies {
		file.Graph.Hierarchies[index] = &contraction.Hierarchy{}
	}
	return file
}

// value is a section of one message.
type value struct{ pointer any }

func newValue(pointer any) section { return value{pointer} }

func (v value) encode(encoder *gob.Encoder) error { return encoder.Encode(v.pointer) }
func (v value) decode(decoder *gob.Decoder) error { return decoder.Decode(v.pointer) }

// chunks is a section for a slice: its length, then its elements in messages of chunkLength.
type chunks[T any] struct{ slice *[]T }

func newChunks[T any](slice *[]T) section { return chunks[T]{slice} }

func (c chunks[T]) encode(encoder *gob.Encoder) error {
	if err := encoder.Encode(len(*c.slice)); err != nil {
		return err
	}
	for chunk := range slices.Chunk(*c.slice, chunkLength) {
		if err := encoder.Encode(chunk); err != nil {
			return err
		}
	}
	return nil
}

func (c chunks[T]) decode(decoder *gob.Decoder) error {
	// The checksum is verified last, so a corrupt length must not cause a huge allocation.
	const maxLength = 50_000_000
	var length int
	if err := decoder.Decode(&length); err != nil {
		return err
	}
	if length < 0 || length > maxLength {
		return fmt.Errorf("slice length %d is outside 0 to %d", length, maxLength)
	}
	*c.slice = make([]T, length)
	// gob decodes in place into a slice that has enough capacity.
	for chunk := range slices.Chunk(*c.slice, chunkLength) {
		if err := decoder.Decode(&chunk); err != nil {
			return err
		}
	}
	return nil
}
