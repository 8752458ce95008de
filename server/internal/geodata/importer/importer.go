// Package importer builds datasets from OpenStreetMap data.
package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"
	"time"

	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/routing"
	"porukam/server/internal/geodata/search"
)

// ErrAreaNotCovered means that the sources hold no road in a city's zone.
var ErrAreaNotCovered = errors.New("the extracts do not cover the city")

// Options configures Import. Progress may be nil.
type Options struct {
	Areas           []geodata.Area
	Sources         []Source
	OutputDirectory string
	IsDemo          bool
	Progress        io.Writer
}

// Summary describes one written dataset.
type Summary struct {
	CityID       string
	Path         string
	RoadCount    int
	AddressCount int
	// PlaceCount is the number of search entries that are neither addresses nor streets.
	PlaceCount int
}

// Import writes one dataset per area to options.OutputDirectory.
// It writes nothing unless every source is readable and every area is covered.
func Import(ctx context.Context, options Options) ([]Summary, error) {
	if options.Progress == nil {
		options.Progress = io.Discard
	}
	for _, source := range options.Sources {
		if err := source.validate(); err != nil {
			return nil, err
		}
	}
	if err := os.MkdirAll(options.OutputDirectory, 0o755); err != nil {
		return nil, fmt.Errorf("create output directory: %w", err)
	}

	extents := make([]extent, len(options.Areas))
	for index, area := range options.Areas {
		extents[index] = newExtent(area)
	}
	objects, err := collectObjects(ctx, options.Sources, extents, options.Progress)
	if err != nil {
		return nil, err
	}
	if err := checkCoverage(objects, options.Areas); err != nil {
		return nil, err
	}

	features := objects.listFeatures()
	summaries := make([]Summary, 0, len(options.Areas))
	for index, area := range options.Areas {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		summary, err := writeDataset(area, objects.buildNetwork(extents[index]), features, options)
		if err != nil {
			return nil, err
		}
		summaries = append(summaries, summary)
	}
	return summaries, nil
}

func checkCoverage(objects *collection, areas []geodata.Area) error {
	var uncovered []string
	for _, area := range areas {
		if !objects.hasRoadIn(newExtent(area).zone) {
			uncovered = append(uncovered, area.CityID)
		}
	}
	if len(uncovered) > 0 {
		return fmt.Errorf("%w: no road in the zone of %s", ErrAreaNotCovered, strings.Join(uncovered, ", "))
	}
	return nil
}

func writeDataset(area geodata.Area, network routing.Network, features []feature, options Options) (Summary, error) {
	_, _ = fmt.Fprintf(options.Progress, "Building %s from %d roads\n", area.CityID, len(network.Ways))
	summary := Summary{CityID: area.CityID, Path: geodata.GetFilePath(options.OutputDirectory, area.CityID), RoadCount: len(network.Ways)}
	graph := routing.BuildGraph(network)
	entries := buildEntries(features, newExtent(area), routing.NewRouter(graph))
	for _, entry := range entries {
		if entry.Kind == search.KindAddress {
			summary.AddressCount++
		} else if entry.Kind != search.KindStreet {
			summary.PlaceCount++
		}
	}
	return summary, geodata.WriteFile(options.OutputDirectory, &geodata.File{
		CityID:       area.CityID,
		IsDemo:       options.IsDemo,
		ImportedAt:   time.Now().UTC(),
		RoadCount:    summary.RoadCount,
		AddressCount: summary.AddressCount,
		Graph:        graph,
		Entries:      entries,
	})
}
