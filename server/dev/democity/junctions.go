package democity

import (
	"cmp"
	"slices"

	"github.com/tidwall/rtree"
)

// A road that ends within this distance of another road joins it.
const junctionToleranceM = 0.01

type segment struct {
	from, to vector
	// junctions are the positions at which other segments meet this one.
	junctions []vector
}

func (s *segment) getBounds() (low, high [2]float64) {
	low = [2]float64{min(s.from.x, s.to.x) - junctionToleranceM, min(s.from.y, s.to.y) - junctionToleranceM}
	high = [2]float64{max(s.from.x, s.to.x) + junctionToleranceM, max(s.from.y, s.to.y) + junctionToleranceM}
	return low, high
}

func (s *segment) findCrossing(other *segment) (vector, bool) {
	direction, otherDirection := s.from.directionTo(s.to), other.from.directionTo(other.to)
	sine := direction.cross(otherDirection)
	if sine > -1e-9 && sine < 1e-9 {
		return vector{}, false
	}
	offset := other.from.subtract(s.from)
	distanceM, otherDistanceM := offset.cross(otherDirection)/sine, offset.cross(direction)/sine
	return s.from.move(direction, distanceM), s.spans(distanceM) && other.spans(otherDistanceM)
}

func (s *segment) spans(distanceM float64) bool {
	return distanceM > -junctionToleranceM && distanceM < s.from.measureTo(s.to)+junctionToleranceM
}

// insertJunctions returns each road's line with a vertex wherever it meets another road.
func insertJunctions(roads []*road) [][]vector {
	var tree rtree.RTreeG[*segment]
	segmentsByRoad := make([][]*segment, len(roads))
	for roadIndex, road := range roads {
		for index := 1; index < len(road.line); index++ {
			current := &segment{from: road.line[index-1], to: road.line[index]}
			low, high := current.getBounds()
			tree.Search(low, high, func(_, _ [2]float64, other *segment) bool {
				if crossing, isCrossing := current.findCrossing(other); isCrossing {
					current.junctions = append(current.junctions, crossing)
					other.junctions = append(other.junctions, crossing)
				}
				return true
			})
			tree.Insert(low, high, current)
			segmentsByRoad[roadIndex] = append(segmentsByRoad[roadIndex], current)
		}
	}

	lines := make([][]vector, len(roads))
	for roadIndex, segments := range segmentsByRoad {
		for _, segment := range segments {
			slices.SortFunc(segment.junctions, func(a, b vector) int {
				return cmp.Compare(a.measureTo(segment.from), b.measureTo(segment.from))
			})
			lines[roadIndex] = slices.Concat(lines[roadIndex], []vector{segment.from}, segment.junctions, []vector{segment.to})
		}
		lines[roadIndex] = slices.CompactFunc(lines[roadIndex], func(a, b vector) bool { return a.measureTo(b) < junctionToleranceM })
	}
	return lines
}
