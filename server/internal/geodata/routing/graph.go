package routing

import (
	"math"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/contraction"
)

// Graph is the stored form of a road network. Its fields are exported for encoding/gob only.
//
// A segment is the part of a way between two junctions, and an edge is a segment in one direction.
// The search runs on a graph whose vertices are these edges and whose arcs are the permitted turns.
type Graph struct {
	Ways        []Attributes
	Segments    []segment
	Coordinates []coordinate
	// CopiedEdges holds the original of each edge that exists for a via-way restriction; see edgeID.
	CopiedEdges []edgeID
	// Turns holds the turns out of edge e at the indexes from TurnOffsets[e] up to TurnOffsets[e+1].
	TurnOffsets []int32
	Turns       []turn
	// Hierarchies holds the prepared graph for each servicePolicy.
	Hierarchies [servicePolicyCount]*contraction.Hierarchy
}

// edgeID is 2s for segment s in the order of its coordinates and 2s+1 for the reverse.
// Higher values are copies: the same road, reached in the middle of a restricted manoeuvre and so with fewer turns.
type edgeID = int32

type segment struct {
	WayIndex                        int32
	FirstCoordinate, LastCoordinate int32
	LengthM                         float32
	Cost                            cost
	// IsConnected is false for an island or a one-way dead end, to which no point snaps.
	IsConnected bool
}

type turn struct {
	To   edgeID
	Cost cost
	// EntersService marks a turn from a public road's junction into a service road.
	EntersService bool
}

// coordinate is a point in units of 1e-7 degrees, the precision of OpenStreetMap.
type coordinate struct {
	Lat, Lon int32
}

const coordinateScale = 1e7

func newCoordinate(point geo.Point) coordinate {
	return coordinate{Lat: int32(math.Round(point.Lat * coordinateScale)), Lon: int32(math.Round(point.Lon * coordinateScale))}
}

func (c coordinate) toPoint() geo.Point {
	return geo.Point{Lat: float64(c.Lat) / coordinateScale, Lon: float64(c.Lon) / coordinateScale}
}

func getForwardEdge(segmentIndex int32) edgeID { return 2 * segmentIndex }

// getReverseEdge and isBackward require an original edge, not a copy.
func getReverseEdge(edge edgeID) edgeID { return edge ^ 1 }
func isBackward(edge edgeID) bool       { return edge%2 == 1 }

func (g *Graph) countOriginalEdges() int32 { return int32(2 * len(g.Segments)) }
func (g *Graph) countEdges() int32         { return g.countOriginalEdges() + int32(len(g.CopiedEdges)) }

func (g *Graph) getOriginalEdge(edge edgeID) edgeID {
	if edge < g.countOriginalEdges() {
		return edge
	}
	return g.CopiedEdges[edge-g.countOriginalEdges()]
}

func (g *Graph) getSegment(edge edgeID) *segment {
	return &g.Segments[g.getOriginalEdge(edge)/2]
}

func (g *Graph) getWay(edge edgeID) *Attributes {
	return &g.Ways[g.getSegment(edge).WayIndex]
}

// isOpen reports whether cars may drive in the direction of an original edge.
func (g *Graph) isOpen(edge edgeID) bool {
	if isBackward(edge) {
		return g.getWay(edge).AllowsBackward
	}
	return g.getWay(edge).AllowsForward
}

func (g *Graph) listCoordinates(s *segment) []coordinate {
	return g.Coordinates[s.FirstCoordinate : s.LastCoordinate+1]
}

func (g *Graph) listTurns(from edgeID) []turn {
	return g.Turns[g.TurnOffsets[from]:g.TurnOffsets[from+1]]
}

// findTurn requires that the turn exists.
func (g *Graph) findTurn(from, to edgeID) turn {
	index := g.TurnOffsets[from]
	for g.Turns[index].To != to {
		index++
	}
	return g.Turns[index]
}
