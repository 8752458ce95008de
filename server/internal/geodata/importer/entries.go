package importer

import (
	"maps"
	"slices"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/paulmach/osm"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/routing"
	"porukam/server/internal/geodata/search"
)

// maxAirportOffsetM is the greatest distance between an aerodrome's centre and its terminal or access road.
const maxAirportOffsetM = 4000

// listFeatures returns every feature with one representative point, ordered by type and ID.
func (c *collection) listFeatures() []feature {
	var features []feature
	for _, id := range slices.Sorted(maps.Keys(c.pointFeatures)) {
		features = append(features, c.pointFeatures[id])
	}
	for _, id := range slices.Sorted(maps.Keys(c.wayFeatures)) {
		if line := c.getLine(id); len(line) > 0 {
			features = append(features, feature{tags: c.wayFeatures[id], point: findWayPoint(line)})
		}
	}
	for _, id := range slices.Sorted(maps.Keys(c.relationFeatures)) {
		relation := c.relationFeatures[id]
		var outline orb.LineString
		for _, wayID := range relation.outerWayIDs {
			outline = append(outline, c.getLine(osm.WayID(wayID))...)
		}
		if len(outline) > 0 {
			features = append(features, feature{tags: relation.tags, point: geo.FromOrb(outline.Bound().Center())})
		}
	}
	return features
}

func (c *collection) getLine(id osm.WayID) orb.LineString {
	var line orb.LineString
	for _, node := range slices.Concat(c.nodes.listRuns(c.wayNodeIDs[id])...) {
		line = append(line, node.Point.ToOrb())
	}
	return line
}

// findWayPoint returns the centre of a closed way and the midpoint of an open one.
func findWayPoint(line orb.LineString) geo.Point {
	if line[0] == line[len(line)-1] {
		return geo.FromOrb(line.Bound().Center())
	}
	midpoint, _ := orbgeo.PointAtDistanceAlongLine(line, orbgeo.LengthHaversine(line)/2)
	return geo.FromOrb(midpoint)
}

// buildEntries returns the search entries of one area.
func buildEntries(features []feature, extent extent, router *routing.Router) []search.Entry {
	var terminals []geo.Point
	var entries []search.Entry
	for _, feature := range features {
		if !extent.region.contains(feature.point) {
			continue
		}
		if isTerminal(feature.tags) {
			terminals = append(terminals, feature.point)
		}
		for _, entry := range search.ExtractEntries(feature.tags, feature.point) {
			if extent.containsEntry(entry) {
				entries = append(entries, entry)
			}
		}
	}
	for index, entry := range entries {
		if entry.Kind == search.KindAirport {
			entries[index].Point = findAirportPickup(entry.Point, terminals, router)
		}
	}
	return entries
}

func isTerminal(tags osm.Tags) bool {
	return tags.Find("aeroway") == "terminal" && tags.Find("terminal") != "cargo"
}

// findAirportPickup moves an aerodrome's point from the runway, where the nearest road may be beyond the far fence,
// to the nearest terminal. A point that is still too far from every road moves to the nearest one.
func findAirportPickup(aerodrome geo.Point, terminals []geo.Point, router *routing.Router) geo.Point {
	pickup, nearestM := aerodrome, maxAirportOffsetM
	for _, terminal := range terminals {
		if distanceM := geo.MeasureDistanceM(aerodrome, terminal); distanceM <= nearestM {
			pickup, nearestM = terminal, distanceM
		}
	}
	if _, isNearRoad := router.SnapToRoad(pickup); isNearRoad {
		return pickup
	}
	if roadPoint, isFound := router.SnapToRoadWithin(pickup, maxAirportOffsetM); isFound {
		return roadPoint
	}
	return pickup
}
