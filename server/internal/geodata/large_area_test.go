package geodata_test

import (
	"os"
	"slices"
	"testing"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/importer"
)

// The large area is the Volgograd extract, repeated in a grid of tiles that are joined by new roads.
const (
	tileColumnCount, tileRowCount = 5, 2
	tileSizeDeg                   = 0.08
	linksPerTileSide              = 12
	// tileIDOffset exceeds every ID in OpenStreetMap.
	tileIDOffset = 100_000_000_000
)

var tileOrigin = geo.Point{Lat: 48.69, Lon: 44.48}

func generateLargeArea(tb testing.TB) importer.Source {
	tb.Helper()
	tile, area := readExtract(tb, "volgograd"), &osm.OSM{}
	streetNodes := listStreetNodes(tile)
	var linkCount osm.WayID
	addLink := func(fromTile, toTile int64, from, to geo.Point) {
		linkCount++
		area.Ways = append(area.Ways, &osm.Way{
			ID:   -linkCount,
			Tags: osm.Tags{{Key: "highway", Value: "secondary"}},
			Nodes: osm.WayNodes{
				{ID: findNearestNodeID(streetNodes, from) + osm.NodeID(fromTile*tileIDOffset)},
				{ID: findNearestNodeID(streetNodes, to) + osm.NodeID(toTile*tileIDOffset)},
			},
		})
	}
	for index := range int64(tileColumnCount * tileRowCount) {
		row, column := index/tileColumnCount, index%tileColumnCount
		appendTile(area, tile, index*tileIDOffset, float64(row)*tileSizeDeg, float64(column-tileColumnCount/2)*tileSizeDeg)
		for link := range linksPerTileSide {
			offsetDeg := tileSizeDeg * (float64(link) + 0.5) / linksPerTileSide
			if column > 0 {
				addLink(index-1, index, getTilePoint(offsetDeg, tileSizeDeg), getTilePoint(offsetDeg, 0))
			}
			if row > 0 {
				addLink(index-tileColumnCount, index, getTilePoint(tileSizeDeg, offsetDeg), getTilePoint(0, offsetDeg))
			}
		}
	}
	return importer.NewMemorySource("large area", area)
}

func getTilePoint(latOffsetDeg, lonOffsetDeg float64) geo.Point {
	return geo.Point{Lat: tileOrigin.Lat + latOffsetDeg, Lon: tileOrigin.Lon + lonOffsetDeg}
}

func readExtract(tb testing.TB, cityID string) *osm.OSM {
	tb.Helper()
	file, err := os.Open(getTestDataPath(tb, cityID+".osm.pbf"))
	require.NoError(tb, err)
	defer file.Close()
	scanner := osmpbf.New(tb.Context(), file, 1)
	defer scanner.Close()
	data := &osm.OSM{}
	for scanner.Scan() {
		data.Append(scanner.Object())
	}
	require.NoError(tb, scanner.Err())
	return data
}

func listStreetNodes(data *osm.OSM) osm.Nodes {
	isOnStreet := map[osm.NodeID]bool{}
	for _, way := range data.Ways {
		if slices.Contains([]string{"primary", "secondary", "tertiary", "residential"}, way.Tags.Find("highway")) {
			for _, node := range way.Nodes {
				isOnStreet[node.ID] = true
			}
		}
	}
	return slices.DeleteFunc(slices.Clone(data.Nodes), func(node *osm.Node) bool { return !isOnStreet[node.ID] })
}

func findNearestNodeID(nodes osm.Nodes, point geo.Point) osm.NodeID {
	return slices.MinFunc(nodes, func(a, b *osm.Node) int {
		return geo.MeasureDistanceM(point, geo.FromOrb(a.Point())) - geo.MeasureDistanceM(point, geo.FromOrb(b.Point()))
	}).ID
}

func appendTile(area, tile *osm.OSM, idOffset int64, latOffsetDeg, lonOffsetDeg float64) {
	for _, node := range tile.Nodes {
		id := node.ID + osm.NodeID(idOffset)
		area.Nodes = append(area.Nodes, &osm.Node{ID: id, Lat: node.Lat + latOffsetDeg, Lon: node.Lon + lonOffsetDeg, Tags: node.Tags})
	}
	for _, way := range tile.Ways {
		nodes := slices.Clone(way.Nodes)
		for index := range nodes {
			nodes[index].ID += osm.NodeID(idOffset)
		}
		area.Ways = append(area.Ways, &osm.Way{ID: way.ID + osm.WayID(idOffset), Nodes: nodes, Tags: way.Tags})
	}
	for _, relation := range tile.Relations {
		members := slices.Clone(relation.Members)
		for index := range members {
			members[index].Ref += idOffset
		}
		area.Relations = append(area.Relations, &osm.Relation{ID: relation.ID + osm.RelationID(idOffset), Members: members, Tags: relation.Tags})
	}
}
