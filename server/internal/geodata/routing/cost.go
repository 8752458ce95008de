package routing

import "math"

// cost holds the reported travel time and the weight that the search minimises.
// The weight is the time in milliseconds plus penalties that the passenger does not wait for.
type cost struct {
	DurationMs int32
	Weight     int32
}

const (
	// weightPerM makes a detour of 1 km worthwhile only if it saves over 100 s, since the fare grows with distance.
	weightPerM = 100
	// serviceEntryWeight makes a service road a shortcut only if it saves about 500 m of town streets.
	serviceEntryWeight = 120 * 1000
	// lastResortWeight equals an hour. A route accepts it only to reach an end or if all other roads are far longer.
	lastResortWeight = 60 * 60 * 1000
	// winterRoadWeightFactor makes a route prefer roads that are open all year.
	winterRoadWeightFactor = 3

	trafficSignalsDelayMs = 10_000
	gateDelayMs           = 15_000
	ferryBoardingDelayMs  = 15 * 60 * 1000
	rightTurnDelayMs      = 4_000
	leftTurnDelayMs       = 8_000
	uTurnDelayMs          = 30_000

	// minTurnAngleDeg is the change of bearing below which a car continues straight.
	minTurnAngleDeg = 35
	// minUTurnAngleDeg is the change of bearing above which a turn takes as long as a U-turn.
	minUTurnAngleDeg = 150
)

func (c cost) add(other cost) cost {
	return cost{DurationMs: c.DurationMs + other.DurationMs, Weight: c.Weight + other.Weight}
}

func (c cost) scale(factor float64) cost {
	return cost{DurationMs: int32(float64(c.DurationMs) * factor), Weight: int32(float64(c.Weight) * factor)}
}

func newDelay(delayMs int32) cost {
	return cost{DurationMs: delayMs, Weight: delayMs}
}

// calculateSegmentCost includes the controls between the segment's ends. Those at the ends belong to the turns.
func calculateSegmentCost(way *Way, nodes []Node, lengthM float64) cost {
	const msPerMAtOneKmh = 3600
	result := newDelay(int32(lengthM * msPerMAtOneKmh / way.SpeedKmh))
	if way.IsWinterRoad {
		result.Weight *= winterRoadWeightFactor
	}
	result.Weight += int32(lengthM * weightPerM)
	for _, node := range nodes[1 : len(nodes)-1] {
		result = result.add(getControlCost(node.Control))
	}
	return result
}

func getControlCost(control Control) cost {
	switch control {
	case ControlTrafficSignals:
		return newDelay(trafficSignalsDelayMs)
	case ControlGate:
		return cost{DurationMs: gateDelayMs, Weight: lastResortWeight}
	default:
		return cost{}
	}
}

// getSteeringCost takes the change of bearing, from -180 to 180 degrees; a positive one is a right turn.
func getSteeringCost(angleDeg float64) cost {
	switch {
	case math.Abs(angleDeg) > minUTurnAngleDeg:
		return newDelay(uTurnDelayMs)
	case angleDeg > minTurnAngleDeg:
		return newDelay(rightTurnDelayMs)
	case angleDeg < -minTurnAngleDeg:
		return newDelay(leftTurnDelayMs)
	default:
		return cost{}
	}
}
