package routing

import (
	"math"
	"slices"

	orbgeo "github.com/paulmach/orb/geo"
)

// addTurns fills the graph's turns. A car that may be in the middle of a forbidden path is on a copy of its edge.
// Each copy stands for one history: the last original edges that the car drove.
func (b *builder) addTurns(forbidden forbiddenPaths) {
	graph := b.graph
	var copyHistories [][]edgeID
	copiesByEdge := map[edgeID][]edgeID{}
	getHistory := func(edge edgeID) []edgeID {
		if edge < graph.countOriginalEdges() {
			return []edgeID{edge}
		}
		return copyHistories[edge-graph.countOriginalEdges()]
	}
	findOrAddEdge := func(history []edgeID) edgeID {
		original := history[len(history)-1]
		if len(history) == 1 {
			return original
		}
		for _, edge := range copiesByEdge[original] {
			if slices.Equal(getHistory(edge), history) {
				return edge
			}
		}
		edge := graph.countEdges()
		graph.CopiedEdges = append(graph.CopiedEdges, original)
		copyHistories = append(copyHistories, history)
		copiesByEdge[original] = append(copiesByEdge[original], edge)
		return edge
	}

	graph.TurnOffsets = []int32{0}
	// The loop also visits the copies that it adds.
	for edge := edgeID(0); edge < graph.countEdges(); edge++ {
		from := graph.getOriginalEdge(edge)
		for _, to := range b.heads[from].edges {
			history := append(slices.Clone(getHistory(edge)), to)
			if b.isTurnPossible(from, to) && !forbidden.containsSuffixOf(history) {
				target := findOrAddEdge(forbidden.trimHistory(history))
				graph.Turns = append(graph.Turns, turn{To: target, Cost: b.calculateTurnCost(from, to), EntersService: b.isEntry(from, to, UseService)})
			}
		}
		graph.TurnOffsets = append(graph.TurnOffsets, int32(len(graph.Turns)))
	}
}

// isTurnPossible applies every rule except turn restrictions.
func (b *builder) isTurnPossible(from, to edgeID) bool {
	if !b.graph.isOpen(from) || !b.graph.isOpen(to) {
		return false
	}
	if to == getReverseEdge(from) {
		return b.isUTurnPossible(from)
	}
	return b.heads[from].Control != ControlBarrier
}

// isUTurnPossible permits a U-turn at an intersection of public roads and where the road ends for through traffic.
func (b *builder) isUTurnPossible(from edgeID) bool {
	junction, way := b.heads[from], b.graph.getWay(from)
	if junction.Control == ControlBarrier || junction.Control == ControlGate {
		return true
	}
	exitCount := 0
	for _, edge := range junction.edges {
		next := b.graph.getWay(edge)
		if edge != getReverseEdge(from) && b.graph.isOpen(edge) && next.Use <= way.Use && !next.IsFerry {
			exitCount++
		}
	}
	return exitCount == 0 || exitCount > 1 && way.Use == UsePublic
}

func (b *builder) calculateTurnCost(from, to edgeID) cost {
	junction := b.heads[from]
	fromWay, toWay := b.graph.getWay(from), b.graph.getWay(to)
	var result cost
	if to == getReverseEdge(from) {
		result = newDelay(uTurnDelayMs)
	} else {
		result = getControlCost(junction.Control)
		if len(junction.edges) > 2 {
			result = result.add(getSteeringCost(b.measureTurnAngleDeg(from, to)))
		}
	}
	if toWay.IsFerry && !fromWay.IsFerry {
		result = result.add(newDelay(ferryBoardingDelayMs))
	}
	if b.isEntry(from, to, UseDestination) {
		result.Weight += lastResortWeight
	}
	return result
}

// isEntry reports whether a turn enters a way with the given use at a junction that has a less restricted way.
// Crossing a public road counts too, or a route could run from yard to yard across the town.
func (b *builder) isEntry(from, to edgeID, use Use) bool {
	return b.graph.getWay(to).Use == use && slices.ContainsFunc(b.heads[from].edges, func(edge edgeID) bool {
		return b.graph.getWay(edge).Use < use
	})
}

// measureTurnAngleDeg returns the change of bearing, from -180 to 180.
func (b *builder) measureTurnAngleDeg(from, to edgeID) float64 {
	arrivalBearingDeg := b.measureStartBearingDeg(getReverseEdge(from)) + 180
	return math.Remainder(b.measureStartBearingDeg(to)-arrivalBearingDeg, 360)
}

func (b *builder) measureStartBearingDeg(edge edgeID) float64 {
	coordinates := b.graph.listCoordinates(b.graph.getSegment(edge))
	first, second := coordinates[0], coordinates[1]
	if isBackward(edge) {
		first, second = coordinates[len(coordinates)-1], coordinates[len(coordinates)-2]
	}
	return orbgeo.Bearing(first.toPoint().ToOrb(), second.toPoint().ToOrb())
}
