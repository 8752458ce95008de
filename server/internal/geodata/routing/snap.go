package routing

import (
	"math"
	"slices"

	"github.com/tidwall/rtree"

	"porukam/server/internal/geo"
)

const (
	// firstSearchRadiusM suffices for most points. The radius then grows by searchRadiusFactor.
	firstSearchRadiusM = 40
	searchRadiusFactor = 3
	// tieToleranceM makes a point at a junction snap to all of the junction's segments.
	tieToleranceM = 0.05
)

// position is a point on a segment.
type position struct {
	segmentIndex int32
	point        geo.Point
	// lineIndex is the index, within the segment, of the coordinate that precedes point.
	lineIndex int
	// fraction is the part of the segment's length that precedes point.
	fraction float64
	// distanceM is the distance from the point that was snapped.
	distanceM float64
}

// snapper finds the segments on which a route can start or end.
type snapper struct {
	graph *Graph
	tree  rtree.RTreeGN[float32, int32]
}

func newSnapper(graph *Graph) *snapper {
	s := &snapper{graph: graph}
	for segmentIndex := range graph.Segments {
		segment := &graph.Segments[segmentIndex]
		if !segment.IsConnected || graph.Ways[segment.WayIndex].IsFerry {
			continue
		}
		coordinates := graph.listCoordinates(segment)
		lower, upper := coordinates[0], coordinates[0]
		for _, c := range coordinates {
			lower = coordinate{Lat: min(lower.Lat, c.Lat), Lon: min(lower.Lon, c.Lon)}
			upper = coordinate{Lat: max(upper.Lat, c.Lat), Lon: max(upper.Lon, c.Lon)}
		}
		s.tree.Insert(newTreeKey(lower.toPoint()), newTreeKey(upper.toPoint()), int32(segmentIndex))
	}
	return s
}

func newTreeKey(point geo.Point) [2]float32 {
	return [2]float32{float32(point.Lon), float32(point.Lat)}
}

// findPositions returns the nearest position within maxDistanceM of point and any that tie with it.
func (s *snapper) findPositions(point geo.Point, maxDistanceM float64) []position {
	plane := geo.NewPlane(point)
	for radiusM := min(firstSearchRadiusM, maxDistanceM); ; radiusM = min(radiusM*searchRadiusFactor, maxDistanceM) {
		if positions := s.findPositionsWithin(plane, radiusM); len(positions) > 0 || radiusM == maxDistanceM {
			return positions
		}
	}
}

func (s *snapper) findPositionsWithin(plane geo.Plane, radiusM float64) []position {
	var positions []position
	nearestM := radiusM
	s.visitSegments(plane, radiusM, func(candidate position) {
		if candidate.distanceM <= nearestM+tieToleranceM {
			nearestM = min(nearestM, candidate.distanceM)
			positions = slices.DeleteFunc(positions, func(p position) bool { return p.distanceM > nearestM+tieToleranceM })
			positions = append(positions, candidate)
		}
	})
	return positions
}

// visitSegments calls visit with the nearest position on each segment within radiusM of the plane's origin, and on some beyond it.
func (s *snapper) visitSegments(plane geo.Plane, radiusM float64, visit func(position)) {
	lower, upper := plane.ToPoint(-radiusM, -radiusM), plane.ToPoint(radiusM, radiusM)
	s.tree.Search(newTreeKey(lower), newTreeKey(upper), func(_, _ [2]float32, segmentIndex int32) bool {
		visit(s.projectOnSegment(plane, segmentIndex))
		return true
	})
}

// projectOnSegment returns the position on a segment that is nearest to the plane's origin.
func (s *snapper) projectOnSegment(plane geo.Plane, segmentIndex int32) position {
	coordinates := s.graph.listCoordinates(&s.graph.Segments[segmentIndex])
	nearest := position{segmentIndex: segmentIndex}
	nearestSquare := math.Inf(1)
	var nearestX, nearestY, offsetM, lengthM float64
	startX, startY := plane.FromPoint(coordinates[0].toPoint())
	for lineIndex, end := range coordinates[1:] {
		endX, endY := plane.FromPoint(end.toPoint())
		deltaX, deltaY := endX-startX, endY-startY
		lineSquare := deltaX*deltaX + deltaY*deltaY
		lineLengthM := math.Sqrt(lineSquare)
		ratio := 0.0
		if lineSquare > 0 {
			ratio = min(max(-(startX*deltaX+startY*deltaY)/lineSquare, 0), 1)
		}
		x, y := startX+ratio*deltaX, startY+ratio*deltaY
		if square := x*x + y*y; square < nearestSquare {
			nearestSquare, nearestX, nearestY = square, x, y
			nearest.lineIndex, offsetM = lineIndex, lengthM+ratio*lineLengthM
		}
		lengthM += lineLengthM
		startX, startY = endX, endY
	}
	nearest.point = plane.ToPoint(nearestX, nearestY)
	nearest.distanceM = math.Sqrt(nearestSquare)
	if lengthM > 0 {
		nearest.fraction = offsetM / lengthM
	}
	return nearest
}
