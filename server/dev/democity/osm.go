package democity

import (
	"cmp"
	"math"
	"slices"
	"strconv"

	"github.com/paulmach/osm"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/search"
)

var landmarkTags = map[search.Kind]osm.Tag{
	search.KindRailwayStation: {Key: "railway", Value: "station"},
	search.KindBusStation:     {Key: "amenity", Value: "bus_station"},
	search.KindAirport:        {Key: "aeroway", Value: "aerodrome"},
	search.KindSettlement:     {Key: "place", Value: "town"},
}

// osmWriter converts a town to OSM nodes and ways.
type osmWriter struct {
	town *town
	data osm.OSM
	// roadNodeIDs is keyed by the position in decimetres, so that roads share the node of a junction.
	roadNodeIDs map[[2]int]osm.NodeID
}

func convertToOSM(town *town, cityName string) *osm.OSM {
	writer := osmWriter{town: town, roadNodeIDs: map[[2]int]osm.NodeID{}}
	var cityHouses osm.Nodes
	for index, line := range insertJunctions(town.roads) {
		road := town.roads[index]
		writer.writeRoad(road, line)
		if houses := writer.writeHouses(road); road.settlement == "" {
			cityHouses = append(cityHouses, houses...)
		}
	}
	writer.writePOIs(cityHouses)
	writer.writeNode(town.center, osm.Tag{Key: "place", Value: "city"}, osm.Tag{Key: "name", Value: cityName})
	for _, landmark := range town.landmarks {
		tags := osm.Tags{landmarkTags[landmark.Kind], {Key: "name", Value: landmark.Name}}
		if landmark.Kind == search.KindAirport {
			tags = append(tags, osm.Tag{Key: "aerodrome:type", Value: "international"})
		}
		writer.writeNode(landmark.Point, tags...)
	}
	return &writer.data
}

func (w *osmWriter) writeNode(point geo.Point, tags ...osm.Tag) *osm.Node {
	node := &osm.Node{ID: osm.NodeID(len(w.data.Nodes) + 1), Lat: point.Lat, Lon: point.Lon, Visible: true, Tags: tags}
	w.data.Nodes = append(w.data.Nodes, node)
	return node
}

// writeRoad writes line as ways. Only main roads bridge the river; other streets end at the embankments.
func (w *osmWriter) writeRoad(road *road, line []vector) {
	hasBridge := w.hasBridge(road)
	start := 0
	for end := 1; end < len(line); end++ {
		const toleranceM = 3
		isOverRiver := w.town.measureToRiver(line[end-1].interpolate(line[end], 0.5)) < embankmentOffsetM-toleranceM
		if isOverRiver && !hasBridge {
			w.writeWay(road, line[start:end])
			start = end
		}
	}
	w.writeWay(road, line[start:])
}

// hasBridge excludes arterial roads that run along the river or end in it.
func (w *osmWriter) hasBridge(road *road) bool {
	if road.class != classSecondary {
		return slices.Contains([]string{classTrunk, classPrimary, classFerry}, road.class)
	}
	const minCrossingSine = 0.75
	return math.Abs(road.line[0].directionTo(road.line[1]).y) > minCrossingSine && !slices.ContainsFunc(road.line, w.town.isOnRiverbank)
}

func (w *osmWriter) writeWay(road *road, line []vector) {
	if len(line) < 2 {
		return
	}
	way := &osm.Way{ID: osm.WayID(len(w.data.Ways) + 1), Visible: true, Tags: osm.Tags{{Key: "highway", Value: road.class}}}
	if road.class == classFerry {
		way.Tags = osm.Tags{{Key: "route", Value: "ferry"}, {Key: "motor_vehicle", Value: "yes"}}
	}
	if road.name != "" {
		way.Tags = append(way.Tags, osm.Tag{Key: "name", Value: road.name})
	}
	for _, position := range line {
		key := [2]int{int(math.Round(position.x * 10)), int(math.Round(position.y * 10))}
		if w.roadNodeIDs[key] == 0 {
			w.roadNodeIDs[key] = w.writeNode(w.town.toPoint(position)).ID
		}
		way.Nodes = append(way.Nodes, osm.WayNode{ID: w.roadNodeIDs[key]})
	}
	w.data.Ways = append(w.data.Ways, way)
}

// writeHouses numbers the houses from the road's start: odd on the left, even on the right.
func (w *osmWriter) writeHouses(road *road) osm.Nodes {
	start, direction := road.line[0], road.line[0].directionTo(road.line[1])
	houses := slices.SortedFunc(slices.Values(road.houses), func(a, b rectangle) int {
		return cmp.Compare(a.findCenter().measureTo(start), b.findCenter().measureTo(start))
	})
	var nodes osm.Nodes
	nextNumbers := map[bool]int{true: 1, false: 2}
	for _, house := range houses {
		isOnLeft := direction.cross(house.findCenter().subtract(start)) > 0
		tags := osm.Tags{{Key: "addr:street", Value: road.name}, {Key: "addr:housenumber", Value: strconv.Itoa(nextNumbers[isOnLeft])}}
		if road.settlement != "" {
			tags = append(tags, osm.Tag{Key: "addr:city", Value: road.settlement})
		}
		nodes = append(nodes, w.writeNode(w.town.toPoint(house.findCenter()), tags...))
		nextNumbers[isOnLeft] += 2
	}
	return nodes
}

// writePOIs puts the POIs into houses, each farther from the centre than the one before, and names the nearest parks.
func (w *osmWriter) writePOIs(houses osm.Nodes) {
	const firstDistanceM, distanceStepM = 350, 110
	w.town.random.Shuffle(len(houses), func(a, b int) { houses[a], houses[b] = houses[b], houses[a] })
	for index, template := range poiTemplates {
		house := houses[slices.IndexFunc(houses, func(house *osm.Node) bool {
			distanceM := geo.MeasureDistanceM(w.town.center, geo.FromOrb(house.Point()))
			return distanceM >= firstDistanceM && (distanceM-firstDistanceM)/distanceStepM == index
		})]
		house.Tags = append(house.Tags, osm.Tag{Key: template.key, Value: template.value}, osm.Tag{Key: "name", Value: template.name})
	}
	parks := slices.SortedFunc(slices.Values(w.town.parks), func(a, b vector) int { return cmp.Compare(a.length(), b.length()) })
	for index, park := range parks[:min(len(parks), len(parkNames))] {
		w.writeNode(w.town.toPoint(park), osm.Tag{Key: "leisure", Value: "park"}, osm.Tag{Key: "name", Value: parkNames[index]})
	}
}
