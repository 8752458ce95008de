package democity

import (
	"math"
	"slices"
)

// vector is a position or a direction in a town's plane, in metres.
type vector struct{ x, y float64 }

func newDirection(angleDeg float64) vector {
	sin, cos := math.Sincos(angleDeg * math.Pi / 180)
	return vector{cos, sin}
}

func (v vector) add(other vector) vector        { return vector{v.x + other.x, v.y + other.y} }
func (v vector) subtract(other vector) vector   { return vector{v.x - other.x, v.y - other.y} }
func (v vector) scale(factor float64) vector    { return vector{v.x * factor, v.y * factor} }
func (v vector) dot(other vector) float64       { return v.x*other.x + v.y*other.y }
func (v vector) cross(other vector) float64     { return v.x*other.y - v.y*other.x }
func (v vector) length() float64                { return math.Sqrt(v.dot(v)) }
func (v vector) measureTo(other vector) float64 { return v.subtract(other).length() }
func (v vector) directionTo(other vector) vector {
	return other.subtract(v).scale(1 / v.measureTo(other))
}
func (v vector) turnLeft() vector { return vector{-v.y, v.x} }

func (v vector) move(direction vector, distanceM float64) vector {
	return v.add(direction.scale(distanceM))
}

func (v vector) rotate(angleDeg float64) vector {
	turn := newDirection(angleDeg)
	return vector{v.x*turn.x - v.y*turn.y, v.x*turn.y + v.y*turn.x}
}

func (v vector) interpolate(other vector, fraction float64) vector {
	return v.move(other.subtract(v), fraction)
}

// side is a polygon's edge, from its own start to the start of the next side.
type side struct {
	start vector
	road  *road
}

// polygon is convex and counterclockwise.
type polygon []side

func (p polygon) getEnd(index int) vector {
	return p[(index+1)%len(p)].start
}

func (p polygon) listCorners() []vector {
	corners := make([]vector, len(p))
	for index, side := range p {
		corners[index] = side.start
	}
	return corners
}

func (p polygon) measureArea() float64 {
	area := 0.0
	for index, side := range p {
		area += side.start.cross(p.getEnd(index)) / 2
	}
	return area
}

// findCenter returns the centroid.
func (p polygon) findCenter() vector {
	var sum vector
	for index, side := range p {
		sum = sum.move(side.start.add(p.getEnd(index)), side.start.cross(p.getEnd(index)))
	}
	return sum.scale(1 / (6 * p.measureArea()))
}

// findMainDirection returns the direction of the longest side.
func (p polygon) findMainDirection() vector {
	var longest vector
	for index, side := range p {
		if edge := p.getEnd(index).subtract(side.start); edge.length() > longest.length() {
			longest = edge
		}
	}
	return longest.scale(1 / longest.length())
}

// measureExtent returns the range of the corners' projections on direction.
func measureExtent(corners []vector, direction vector) (low, high float64) {
	low, high = math.Inf(1), math.Inf(-1)
	for _, corner := range corners {
		low, high = min(low, corner.dot(direction)), max(high, corner.dot(direction))
	}
	return low, high
}

// contains reports whether point is inside the polygon and at least marginM from every side.
func (p polygon) contains(point vector, marginM float64) bool {
	for index, side := range p {
		if side.start.directionTo(p.getEnd(index)).cross(point.subtract(side.start)) < marginM {
			return false
		}
	}
	return true
}

// clip returns the part to the left of the line through origin. The new side belongs to cutRoad.
func (p polygon) clip(origin, direction vector, cutRoad *road) (part polygon, cutEnds []vector) {
	const toleranceM = 1e-6
	for index, current := range p {
		end := p.getEnd(index)
		startOffset, endOffset := direction.cross(current.start.subtract(origin)), direction.cross(end.subtract(origin))
		isStartInside, isEndInside := startOffset > toleranceM, endOffset > toleranceM
		if isStartInside {
			part = append(part, current)
		}
		if isStartInside == isEndInside {
			continue
		}
		crossing := side{current.start.interpolate(end, startOffset/(startOffset-endOffset)), current.road}
		if isStartInside {
			crossing.road = cutRoad
		}
		part = append(part, crossing)
		cutEnds = append(cutEnds, crossing.start)
	}
	return part, cutEnds
}

// inset returns the polygon with every side moved inwards by marginM. It is empty when nothing remains.
func (p polygon) inset(marginM float64) polygon {
	result := p
	for index, side := range p {
		direction := side.start.directionTo(p.getEnd(index))
		result, _ = result.clip(side.start.move(direction.turnLeft(), marginM), direction, side.road)
	}
	return result
}

// rectangle has counterclockwise corners.
type rectangle [4]vector

func newRectangle(corner, direction vector, lengthM, depthM float64) rectangle {
	end := corner.move(direction, lengthM)
	return rectangle{corner, end, end.move(direction.turnLeft(), depthM), corner.move(direction.turnLeft(), depthM)}
}

func (r rectangle) findCenter() vector {
	return r[0].interpolate(r[2], 0.5)
}

// isNear reports whether no axis of either rectangle separates the two by gapM.
func (r rectangle) isNear(other rectangle, gapM float64) bool {
	ownAxis, otherAxis := r[0].directionTo(r[1]), other[0].directionTo(other[1])
	return !slices.ContainsFunc([]vector{ownAxis, ownAxis.turnLeft(), otherAxis, otherAxis.turnLeft()}, func(axis vector) bool {
		ownLow, ownHigh := measureExtent(r[:], axis)
		otherLow, otherHigh := measureExtent(other[:], axis)
		return ownHigh+gapM < otherLow || otherHigh+gapM < ownLow
	})
}
