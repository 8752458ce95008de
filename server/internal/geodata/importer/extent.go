package importer

import (
	"slices"

	"github.com/paulmach/osm"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/search"
)

const (
	// suburbWidthM is the ring around the zone that is also imported in full. It holds the neighbouring towns
	// and the detours that leave the zone.
	suburbWidthM = 10_000
	// regionRadiusM is the distance from the centre within which main roads and landmarks are imported.
	regionRadiusM = 200_000
)

// regionalKinds are the search entries that are imported in the whole region.
var regionalKinds = []search.Kind{search.KindSettlement, search.KindAirport, search.KindRailwayStation, search.KindBusStation}

// extent holds the three concentric parts of an area.
type extent struct {
	zone, detail, region circle
}

func newExtent(area geodata.Area) extent {
	return extent{
		zone:   newCircle(area.Center, area.RadiusM),
		detail: newCircle(area.Center, area.RadiusM+suburbWidthM),
		region: newCircle(area.Center, regionRadiusM),
	}
}

func (e extent) containsEntry(entry search.Entry) bool {
	return e.detail.contains(entry.Point) || isRegionalEntry(entry) && e.region.contains(entry.Point)
}

func isRegionalEntry(entry search.Entry) bool {
	return slices.Contains(regionalKinds, entry.Kind)
}

// isRegionalFeature reports whether an object is needed outside the detailed part of an area.
func isRegionalFeature(tags osm.Tags) bool {
	return isTerminal(tags) || slices.ContainsFunc(search.ExtractEntries(tags, geo.Point{}), isRegionalEntry)
}

func isFeature(tags osm.Tags) bool {
	return isTerminal(tags) || search.IsSearchable(tags)
}

type circle struct {
	center  geo.Point
	radiusM int
	box     geo.Box
}

func newCircle(center geo.Point, radiusM int) circle {
	return circle{center: center, radiusM: radiusM, box: geo.NewBoxAround(center, radiusM)}
}

func (c circle) contains(point geo.Point) bool {
	isInBox := point.Lat >= c.box.Min.Lat && point.Lat <= c.box.Max.Lat && point.Lon >= c.box.Min.Lon && point.Lon <= c.box.Max.Lon
	return isInBox && geo.MeasureDistanceM(c.center, point) <= c.radiusM
}
