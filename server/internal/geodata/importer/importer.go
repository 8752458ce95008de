// Package importer builds datasets from OpenStreetMap data.
package importer

import (
	"context"
	"errors"
	"io"

	"github.com/paulmach/osm"

	"porukam/server/internal/geodata"
)

// Source is OpenStreetMap data that can be read several times.
type Source struct{}

// NewFileSource returns the source for an .osm.pbf or .osm file.
func NewFileSource(path string) Source { return Source{} }

// NewMemorySource returns the source for data. Messages refer to it by name.
func NewMemorySource(name string, data *osm.OSM) Source { return Source{} }

// Options configures Import. Progress may be nil.
type Options struct {
	Areas           []geodata.Area
	Sources         []Source
	OutputDirectory string
	IsDemo          bool
	Progress        io.Writer
}

// Summary describes one written dataset.
type Summary struct{ CityID string }

// Import writes one dataset per area to options.OutputDirectory.
func Import(ctx context.Context, options Options) ([]Summary, error) {
	return nil, errors.ErrUnsupported
}
