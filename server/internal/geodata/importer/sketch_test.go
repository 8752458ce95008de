package importer_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/importer"
	"porukam/server/internal/geodata/routing"
)

// testArea is Obninsk, whose zone has a radius of 7 km.
var testArea, _ = geodata.FindArea("obninsk")

// sketch builds OpenStreetMap data from a drawing. Each letter is a node, and the top left character is
// the centre of testArea. Lines between the letters are for the reader only.
type sketch struct {
	t      *testing.T
	data   osm.OSM
	nodes  map[rune]*osm.Node
	wayIDs map[string]osm.WayID
}

// newSketch takes the distance that one character spans, horizontally and vertically.
func newSketch(t *testing.T, stepM float64, rows ...string) *sketch {
	s := &sketch{t: t, nodes: map[rune]*osm.Node{}, wayIDs: map[string]osm.WayID{}}
	for rowIndex, row := range rows {
		for columnIndex, name := range row {
			if name >= 'a' && name <= 'z' {
				point := getOffsetPoint(float64(columnIndex)*stepM, float64(rowIndex)*stepM)
				s.nodes[name] = &osm.Node{ID: osm.NodeID(name), Lat: point.Lat, Lon: point.Lon}
				s.data.Nodes = append(s.data.Nodes, s.nodes[name])
			}
		}
	}
	return s
}

func getOffsetPoint(eastM, southM float64) geo.Point {
	return geo.NewPlane(testArea.Center).ToPoint(eastM, -southM)
}

// parseTags takes "key=value" pairs separated by spaces.
func parseTags(text string) osm.Tags {
	var tags osm.Tags
	for pair := range strings.FieldsSeq(text) {
		key, value, _ := strings.Cut(pair, "=")
		tags = append(tags, osm.Tag{Key: key, Value: value})
	}
	return tags
}

// addWay takes the names of the way's nodes, which also name the way.
func (s *sketch) addWay(nodeNames, tags string) *sketch {
	way := &osm.Way{ID: osm.WayID(len(s.data.Ways) + 1), Tags: parseTags(tags)}
	for _, name := range nodeNames {
		way.Nodes = append(way.Nodes, osm.WayNode{ID: osm.NodeID(name)})
	}
	s.wayIDs[nodeNames] = way.ID
	s.data.Ways = append(s.data.Ways, way)
	return s
}

func (s *sketch) addStreets(ways ...string) *sketch {
	for _, nodeNames := range ways {
		s.addWay(nodeNames, "highway=residential")
	}
	return s
}

func (s *sketch) tagNode(name rune, tags string) *sketch {
	s.nodes[name].Tags = parseTags(tags)
	return s
}

// addRelation takes "role=name" pairs separated by spaces. A name of one letter is a node.
func (s *sketch) addRelation(tags, members string) *sketch {
	relation := &osm.Relation{ID: osm.RelationID(len(s.data.Relations) + 1), Tags: parseTags(tags)}
	for _, pair := range parseTags(members) {
		member := osm.Member{Role: pair.Key, Type: osm.TypeWay, Ref: int64(s.wayIDs[pair.Value])}
		if len(pair.Value) == 1 {
			member.Type, member.Ref = osm.TypeNode, int64(pair.Value[0])
		}
		relation.Members = append(relation.Members, member)
	}
	s.data.Relations = append(s.data.Relations, relation)
	return s
}

func (s *sketch) getSource() importer.Source {
	return importer.NewMemorySource("sketch", &s.data)
}

func (s *sketch) getPoint(name rune) geo.Point {
	return geo.FromOrb(s.nodes[name].Point())
}

func importSources(t *testing.T, directory string, sources ...importer.Source) ([]importer.Summary, error) {
	return importer.Import(t.Context(), importer.Options{Areas: []geodata.Area{testArea}, Sources: sources, OutputDirectory: directory})
}

func (s *sketch) importFile() *geodata.File {
	s.t.Helper()
	directory := s.t.TempDir()
	_, err := importSources(s.t, directory, s.getSource())
	require.NoError(s.t, err)
	file, err := geodata.ReadFile(directory, testArea.CityID)
	require.NoError(s.t, err)
	return file
}

func (s *sketch) importRouter() *routing.Router {
	s.t.Helper()
	return routing.NewRouter(s.importFile().Graph)
}

func (s *sketch) findRoute(from, to rune) routing.Route {
	s.t.Helper()
	route, err := s.importRouter().FindRoute(s.getPoint(from), s.getPoint(to))
	require.NoError(s.t, err)
	return route
}

// traceRoute returns the names of the nodes that the route passes.
func (s *sketch) traceRoute(from, to rune) string {
	s.t.Helper()
	var names []rune
	for _, point := range s.findRoute(from, to).Points {
		for name := range s.nodes {
			if geo.MeasureDistanceM(point, s.getPoint(name)) == 0 {
				names = append(names, name)
			}
		}
	}
	return string(slices.Compact(names))
}
