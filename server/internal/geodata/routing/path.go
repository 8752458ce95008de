package routing

import (
	"math"

	"porukam/server/internal/geo"
)

// edgePosition is a position together with a direction of travel.
type edgePosition struct {
	position
	edge edgeID
	// progress is the part of the edge's length that precedes the position in the direction of travel.
	progress float64
}

// path is a route as a list of edges. The first holds origin and the last holds destination.
type path struct {
	origin, destination edgePosition
	edges               []edgeID
}

// getUsedFraction returns the part of the edge at index that the path covers.
func (p *path) getUsedFraction(index int) float64 {
	start, end := 0.0, 1.0
	if index == 0 {
		start = p.origin.progress
	}
	if index == len(p.edges)-1 {
		end = p.destination.progress
	}
	return end - start
}

func (g *Graph) calculatePathCost(p *path) cost {
	var total cost
	for index, edge := range p.edges {
		total = total.add(g.getSegment(edge).Cost.scale(p.getUsedFraction(index)))
		if index > 0 {
			total = total.add(g.findTurn(p.edges[index-1], edge).Cost)
		}
	}
	return total
}

func (g *Graph) calculateDurationS(p *path) int {
	return int(math.Round(float64(g.calculatePathCost(p).DurationMs) / 1000))
}

func (g *Graph) measurePathM(p *path) float64 {
	lengthM := 0.0
	for index, edge := range p.edges {
		lengthM += float64(g.getSegment(edge).LengthM) * p.getUsedFraction(index)
	}
	return lengthM
}

func (g *Graph) newRoute(p *path) Route {
	route := Route{DistanceM: int(math.Round(g.measurePathM(p))), DurationS: g.calculateDurationS(p), Points: g.listPoints(p)}
	for _, edge := range p.edges {
		way := g.getWay(edge)
		route.UsesFerry = route.UsesFerry || way.IsFerry
		route.UsesWinterRoad = route.UsesWinterRoad || way.IsWinterRoad
	}
	return route
}

func (g *Graph) listPoints(p *path) []geo.Point {
	capacity := 2
	for _, edge := range p.edges {
		capacity += len(g.listCoordinates(g.getSegment(edge))) - 1
	}
	points := append(make([]geo.Point, 0, capacity), p.origin.point)

	for index, edge := range p.edges {
		coordinates := g.listCoordinates(g.getSegment(edge))
		lineCount := len(coordinates) - 1
		isReversed := isBackward(g.getOriginalEdge(edge))
		// A step is a coordinate's index in the direction of travel. Step 0 ends the previous edge.
		getStepBefore := func(at edgePosition) int {
			if isReversed {
				return lineCount - 1 - at.lineIndex
			}
			return at.lineIndex
		}
		firstStep, lastStep := 1, lineCount
		if index == 0 {
			firstStep = getStepBefore(p.origin) + 1
		}
		if index == len(p.edges)-1 {
			lastStep = getStepBefore(p.destination)
		}
		for step := firstStep; step <= lastStep; step++ {
			if isReversed {
				points = append(points, coordinates[lineCount-step].toPoint())
			} else {
				points = append(points, coordinates[step].toPoint())
			}
		}
	}
	return append(points, p.destination.point)
}
