package democity

import "slices"

const (
	buildingSetbackM = 17
	minBuildingGapM  = 7
	minBlockAreaM2   = 2500
	// No park lies this close to the central square, so that the avenues start with houses.
	builtUpRadiusM     = 800
	avenueStyleRadiusM = 2000
	courtyardRadiusM   = 1000
	rowSpacingM        = 36
)

// fillBlock turns block into a park, or lines its streets with buildings.
func (t *town) fillBlock(block polygon, style districtStyle) {
	if len(block) < 3 || block.measureArea() < minBlockAreaM2 {
		return
	}
	center := block.findCenter()
	isByRiver := slices.ContainsFunc(block.listCorners(), t.isOnRiverbank) || t.isOnRiverbank(center)
	isOnAvenue := slices.ContainsFunc(block, func(side side) bool { return side.road.class == classPrimary })
	mustHaveHouses := isOnAvenue && center.length() < builtUpRadiusM
	if t.random.Float64() < style.parkShare && !isByRiver && !mustHaveHouses {
		t.addPark(block)
		return
	}

	var occupied []rectangle
	if center.length() < courtyardRadiusM && !isByRiver {
		occupied = t.addCourtyard(block)
	}
	addRow := func(sideIndex, row int, style districtStyle) {
		side, end := block[sideIndex], block.getEnd(sideIndex)
		direction := side.start.directionTo(end)
		setbackM := buildingSetbackM + float64(row)*(rowSpacingM+style.buildingDepthM) + t.pickBetween(0, 6)
		houses := t.addBuildingRow(block, style, &occupied, side.start.move(direction.turnLeft(), setbackM), direction, side.start.measureTo(end))
		side.road.houses = append(side.road.houses, houses...)
	}
	// Avenues go first, so that the corner houses are theirs.
	for sideIndex, side := range block {
		if side.road.class == classPrimary && center.length() < avenueStyleRadiusM {
			addRow(sideIndex, 0, avenueStyle)
		}
	}
	for row := range style.rowCount {
		for sideIndex := range block {
			addRow(sideIndex, row, style)
		}
	}
}

func (t *town) isOnRiverbank(position vector) bool {
	return t.measureToRiver(position) < embankmentOffsetM+buildingSetbackM
}

func (t *town) addPark(block polygon) {
	if lawn := block.inset(buildingSetbackM); len(lawn) >= 3 {
		t.areas = append(t.areas, area{AreaPark, lawn.listCorners()})
		t.parks = append(t.parks, lawn.findCenter())
	}
}

// addCourtyard adds a service road from one of the block's streets to its middle, and returns the ground that it occupies.
func (t *town) addCourtyard(block polygon) []rectangle {
	const minDepthM, roadWidthM = 55, 4
	sideIndex := t.random.IntN(len(block))
	entrance := block[sideIndex].start.interpolate(block.getEnd(sideIndex), t.pickBetween(0.35, 0.65))
	inward := block[sideIndex].start.directionTo(block.getEnd(sideIndex)).turnLeft()
	depthM := block.findCenter().subtract(entrance).dot(inward)
	end := entrance.move(inward, depthM)
	if !block.contains(end, minDepthM) {
		return nil
	}
	t.addRoad(classService, "", entrance, end)
	return []rectangle{newRectangle(entrance.move(inward.turnLeft(), -roadWidthM/2), inward, depthM, roadWidthM)}
}

// addBuildingRow places buildings to the left of the line from start, wherever they fit, and returns them.
func (t *town) addBuildingRow(block polygon, style districtStyle, occupied *[]rectangle, start, direction vector, rowLengthM float64) []rectangle {
	const retryStepM = 14
	var buildings []rectangle
	for offsetM := t.pickBetween(0, style.buildingGapM); offsetM < rowLengthM; {
		lengthM, depthM := style.buildingLengthM*t.pickBetween(0.55, 1.3), style.buildingDepthM*t.pickBetween(0.85, 1.3)
		// Some buildings stand with their end to the street.
		if t.random.IntN(6) == 0 {
			lengthM, depthM = depthM, lengthM*0.7
		}
		building := newRectangle(start.move(direction, offsetM), direction, lengthM, depthM)
		if !t.canBuild(building, block, *occupied) {
			offsetM += retryStepM
			continue
		}
		buildings = append(buildings, building)
		*occupied = append(*occupied, building)
		t.areas = append(t.areas, area{AreaBuilding, building[:]})
		offsetM += lengthM + style.buildingGapM*t.pickBetween(0.8, 1.5)
	}
	return buildings
}

func (t *town) canBuild(building rectangle, block polygon, occupied []rectangle) bool {
	for _, corner := range building {
		if !block.contains(corner, buildingSetbackM-1) || t.isOnRiverbank(corner) {
			return false
		}
	}
	return !slices.ContainsFunc(occupied, func(other rectangle) bool { return building.isNear(other, minBuildingGapM) })
}
