package democity

import (
	"hash/crc32"
	"math/rand/v2"
	"slices"

	"porukam/server/internal/geo"
)

const (
	townHalfLengthM   = 4400
	townHalfWidthM    = 3500
	maxDistrictAreaM2 = 2.3e6
)

// Values of OSM's highway tag, and ferry for route=ferry.
const (
	classTrunk       = "trunk"
	classPrimary     = "primary"
	classSecondary   = "secondary"
	classTertiary    = "tertiary"
	classResidential = "residential"
	classService     = "service"
	classFerry       = "ferry"
)

type road struct {
	class string
	name  string
	// settlement is empty inside the city.
	settlement string
	line       []vector
	houses     []rectangle
}

type area struct {
	kind AreaKind
	ring []vector
}

// town is one generated city. The same facts always give the same town.
type town struct {
	terrain
	random    *rand.Rand
	landmarks []landmark
	outline   polygon
	roads     []*road
	areas     []area
	parks     []vector
}

func generateTown(center geo.Point, facts cityFacts) *town {
	random := rand.New(rand.NewPCG(uint64(crc32.ChecksumIEEE([]byte(facts.ID))), 0))
	t := &town{terrain: newTerrain(center, facts, random), random: random, landmarks: facts.Landmarks}
	t.addRingRoad()
	t.addRiver()
	for _, sector := range t.addAvenues() {
		t.addDistricts(sector)
	}
	t.addLandmarks()
	t.nameRoads()
	return t
}

func (t *town) pickBetween(low, high float64) float64 {
	return low + t.random.Float64()*(high-low)
}

func (t *town) addRoad(class, name string, line ...vector) *road {
	added := &road{class: class, name: name, line: line}
	t.roads = append(t.roads, added)
	return added
}

// splitRegion divides region with a new road along the line through origin.
func (t *town) splitRegion(region polygon, origin, direction vector, class string) (left, right polygon) {
	cutRoad := t.addRoad(class, "")
	left, cutRoad.line = region.clip(origin, direction, cutRoad)
	right, _ = region.clip(origin, direction.scale(-1), cutRoad)
	// House numbers grow away from the centre.
	if cutRoad.line[0].length() > cutRoad.line[1].length() {
		slices.Reverse(cutRoad.line)
	}
	return left, right
}

// addRingRoad sets the outline: a polygon with uneven sides and rounded corners.
func (t *town) addRingRoad() {
	const cornerCount, roundingPassCount = 7, 3
	var corners []vector
	for index := range cornerCount {
		direction := newDirection((float64(index) + t.pickBetween(-0.22, 0.22)) * 360 / cornerCount)
		corners = append(corners, vector{direction.x * townHalfLengthM, direction.y * townHalfWidthM}.scale(1.2))
	}
	for range roundingPassCount {
		var rounded []vector
		for index, corner := range corners {
			next := corners[(index+1)%len(corners)]
			rounded = append(rounded, corner.interpolate(next, 0.2), corner.interpolate(next, 0.8))
		}
		corners = rounded
	}
	ring := t.addRoad(classTrunk, "Окружная дорога", append(corners, corners[0])...)
	for _, corner := range corners {
		t.outline = append(t.outline, side{corner, ring})
	}
}

func (t *town) addRiver() {
	const riverHalfLengthM, lawnOffsetM = 12500, embankmentOffsetM - buildingSetbackM
	t.addRiverStrip(AreaWater, -riverHalfWidthM, riverHalfWidthM, riverHalfLengthM)
	t.addRiverStrip(AreaPark, -lawnOffsetM, -riverHalfWidthM, riverHalfLengthM)
	t.addRiverStrip(AreaPark, riverHalfWidthM, lawnOffsetM, riverHalfLengthM)

	// The embankments pass the ring road, so they meet it at both ends.
	const embankmentHalfLengthM = townHalfLengthM * 1.2
	t.addRoad(classTertiary, "Набережная улица", t.traceRiver(-embankmentOffsetM, embankmentHalfLengthM)...)
	t.addRoad(classTertiary, "Заречная улица", t.traceRiver(embankmentOffsetM, embankmentHalfLengthM)...)
}

func (t *town) addRiverStrip(kind AreaKind, fromOffsetM, toOffsetM, halfLengthM float64) {
	returnLine := t.traceRiver(toOffsetM, halfLengthM)
	slices.Reverse(returnLine)
	t.areas = append(t.areas, area{kind, append(t.traceRiver(fromOffsetM, halfLengthM), returnLine...)})
}

// addAvenues adds the roads that radiate from the central square and returns the sectors between them.
func (t *town) addAvenues() []polygon {
	anglesDeg := []float64{0, t.pickBetween(80, 100), t.pickBetween(165, 180), t.pickBetween(222, 236), t.pickBetween(275, 295)}
	avenues := make([]*road, len(anglesDeg))
	for index, angleDeg := range anglesDeg {
		direction := newDirection(angleDeg)
		_, ends := t.outline.clip(vector{}, direction, nil)
		end := ends[slices.IndexFunc(ends, func(end vector) bool { return end.dot(direction) > 0 })]
		avenues[index] = t.addRoad(classPrimary, avenueNames[index], vector{}, end)
	}
	sectors := make([]polygon, len(avenues))
	for index, avenue := range avenues {
		next := (index + 1) % len(avenues)
		half, _ := t.outline.clip(vector{}, newDirection(anglesDeg[index]), avenue)
		sectors[index], _ = half.clip(vector{}, newDirection(anglesDeg[next]+180), avenues[next])
	}
	return sectors
}

// addDistricts halves region with arterial roads at uneven angles until each part is one district.
func (t *town) addDistricts(region polygon) {
	if region.measureArea() <= maxDistrictAreaM2 {
		t.addStreets(region, t.pickDistrictStyle(region))
		return
	}
	axis := region.findMainDirection()
	lowAlong, highAlong := measureExtent(region.listCorners(), axis)
	lowAcross, highAcross := measureExtent(region.listCorners(), axis.turnLeft())
	if highAcross-lowAcross > highAlong-lowAlong {
		axis = axis.turnLeft()
	}
	origin := region.findCenter().move(axis, t.pickBetween(-200, 200))
	left, right := t.splitRegion(region, origin, axis.rotate(90+t.pickBetween(-24, 24)), classSecondary)
	t.addDistricts(left)
	t.addDistricts(right)
}
