package democity

import (
	"math"
	"math/rand/v2"

	"porukam/server/internal/geo"
)

const (
	riverHalfWidthM   = 85
	embankmentOffsetM = 165
)

// The avenues meet a short way from the city's centre, so that the centre itself is beside a house.
var centerInPlane = vector{170, 22}

// terrain maps the plane in which a town is laid out to coordinates. In the plane roads are straight and the river
// runs along the x axis; the mapping bends both and turns the river to its real side of the city.
type terrain struct {
	center         geo.Point
	rotationDeg    float64
	riverDistanceM float64
	phases         [6]float64
}

func newTerrain(center geo.Point, facts cityFacts, random *rand.Rand) terrain {
	result := terrain{center: center, rotationDeg: -facts.RiverBearingDeg, riverDistanceM: facts.RiverDistanceM}
	for index := range result.phases {
		result.phases[index] = random.Float64() * 2 * math.Pi
	}
	return result
}

func (t terrain) getRiverY(x float64) float64 {
	return t.riverDistanceM + 230*math.Sin(x/1050+t.phases[0]) + 70*math.Sin(x/430+t.phases[1])
}

// measureToRiver returns the distance from the river's axis along y.
func (t terrain) measureToRiver(position vector) float64 {
	return math.Abs(position.y - t.getRiverY(position.x))
}

// traceRiver returns the line that follows the river at offsetM, from x = -halfLengthM to halfLengthM.
func (t terrain) traceRiver(offsetM, halfLengthM float64) []vector {
	const stepM = 120
	var line []vector
	for x := -math.Floor(halfLengthM/stepM) * stepM; x <= halfLengthM; x += stepM {
		line = append(line, vector{x, t.getRiverY(x) + offsetM})
	}
	return line
}

func (t terrain) getBend(position vector) vector {
	return vector{
		150*math.Sin(position.y/1150+t.phases[2]) + 45*math.Sin((position.x+position.y)/640+t.phases[3]),
		150*math.Sin(position.x/1300+t.phases[4]) + 45*math.Sin((position.x-position.y)/710+t.phases[5]),
	}
}

func (t terrain) getBendFromCenter(position vector) vector {
	return t.getBend(position).subtract(t.getBend(centerInPlane)).subtract(centerInPlane)
}

func (t terrain) toPoint(position vector) geo.Point {
	offset := position.add(t.getBendFromCenter(position)).rotate(t.rotationDeg)
	return geo.NewPlane(t.center).ToPoint(offset.x, offset.y)
}

// toPosition inverts toPoint by fixed-point iteration.
func (t terrain) toPosition(point geo.Point) vector {
	const iterationCount = 12
	eastM, northM := geo.NewPlane(t.center).FromPoint(point)
	bent := vector{eastM, northM}.rotate(-t.rotationDeg)
	position := bent
	for range iterationCount {
		position = bent.subtract(t.getBendFromCenter(position))
	}
	return position
}
