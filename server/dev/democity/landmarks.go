package democity

import (
	"cmp"
	"math"
	"slices"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/search"
)

const villageRadiusM = 420

// landmark is a real station, airport or settlement.
type landmark struct {
	Kind search.Kind `json:"kind"`
	Name string      `json:"name"`
	geo.Point
	IsAcrossFerry bool `json:"isAcrossFerry"`
}

// addLandmarks connects the landmarks to the road network, nearest first, so that highways branch like a tree.
func (t *town) addLandmarks() {
	landmarks := slices.SortedFunc(slices.Values(t.landmarks), func(a, b landmark) int {
		return cmp.Compare(t.toPosition(a.Point).length(), t.toPosition(b.Point).length())
	})
	// Highways start on the ring road or on an earlier highway of the same bank.
	nearBank, farBank := t.outline.listCorners(), []vector(nil)
	for _, landmark := range landmarks {
		position := t.toPosition(landmark.Point)
		switch {
		case t.outline.contains(position, 0):
			continue
		case landmark.IsAcrossFerry:
			if farBank == nil {
				farBank = []vector{t.addFerry(findNearest(nearBank, position), position)}
			}
			farBank = append(farBank, t.addHighway(findNearest(farBank, position), position)...)
		default:
			nearBank = append(nearBank, t.addHighway(findNearest(nearBank, position), position)...)
		}
		if landmark.Kind == search.KindSettlement {
			t.addVillage(landmark.Name, position)
		}
	}
}

func findNearest(positions []vector, target vector) vector {
	return slices.MinFunc(positions, func(a, b vector) int { return cmp.Compare(a.measureTo(target), b.measureTo(target)) })
}

// addHighway adds a winding road and returns its line.
func (t *town) addHighway(from, to vector) []vector {
	const stepM = 500
	lengthM := from.measureTo(to)
	stepCount := math.Ceil(lengthM / stepM)
	sideways, phase := from.directionTo(to).turnLeft(), t.pickBetween(0, 2*math.Pi)
	line := []vector{from}
	for step := 1.0; step < stepCount; step++ {
		fraction := step / stepCount
		swayM := min(lengthM/18, 1200) * math.Sin(fraction*math.Pi) * math.Sin(fraction*lengthM/3500+phase)
		line = append(line, from.interpolate(to, fraction).move(sideways, swayM))
	}
	return t.addRoad(classTrunk, "", append(line, to)...).line
}

// addFerry adds a highway from the town to a wide river on the way to destination, and a ferry. It returns the far pier.
func (t *town) addFerry(from, destination vector) vector {
	const riverHalfLengthM, stepM, pierInsetM = 24000, 600, 60
	nearPier, farPier := from.interpolate(destination, 0.55), from.interpolate(destination, 0.75)
	t.addHighway(from, nearPier)
	t.addRoad(classFerry, "Паромная переправа", nearPier, farPier)

	across := nearPier.directionTo(farPier)
	var nearShore, farShore []vector
	for offsetM := -float64(riverHalfLengthM); offsetM <= riverHalfLengthM; offsetM += stepM {
		meanderM := 300 * math.Sin(offsetM/2500)
		nearShore = append(nearShore, nearPier.move(across.turnLeft(), offsetM).move(across, meanderM+pierInsetM))
		farShore = append(farShore, farPier.move(across.turnLeft(), offsetM).move(across, meanderM-pierInsetM))
	}
	slices.Reverse(farShore)
	t.areas = append(t.areas, area{AreaWater, append(nearShore, farShore...)})
	return farPier
}

// addVillage adds a few streets around center. The highway that ends at center crosses the outermost one.
func (t *town) addVillage(name string, center vector) {
	const cornerCount = 5
	firstRoadIndex := len(t.roads)
	rotationDeg := t.pickBetween(0, 360)
	getCorner := func(index int) vector {
		return center.move(newDirection(rotationDeg+float64(index)*360/cornerCount), villageRadiusM)
	}
	var outline polygon
	for index := range cornerCount {
		outline = append(outline, side{getCorner(index), t.addRoad(classResidential, "", getCorner(index), getCorner(index+1))})
	}
	t.addStreets(outline, villageStyle)
	for index, street := range t.roads[firstRoadIndex:] {
		street.settlement, street.name = name, streetAdjectives[index]+" улица"
	}
}
