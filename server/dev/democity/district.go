package democity

import "math"

// districtStyle sets the size of a district's blocks and of the buildings in them.
// Blocks are large because the import time of a city grows faster than its number of junctions.
type districtStyle struct {
	blockLengthM, blockWidthM       float64
	buildingLengthM, buildingDepthM float64
	buildingGapM                    float64
	parkShare                       float64
	// rowCount is the number of rows of buildings along each street.
	rowCount int
}

var (
	centerStyle = districtStyle{
		blockLengthM: 320, blockWidthM: 200, buildingLengthM: 64, buildingDepthM: 16, buildingGapM: 10, rowCount: 2, parkShare: 0.07,
	}
	apartmentStyle = districtStyle{
		blockLengthM: 500, blockWidthM: 330, buildingLengthM: 92, buildingDepthM: 14, buildingGapM: 30, rowCount: 2, parkShare: 0.07,
	}
	suburbStyle = districtStyle{
		blockLengthM: 900, blockWidthM: 190, buildingLengthM: 26, buildingDepthM: 16, buildingGapM: 50, rowCount: 1, parkShare: 0.04,
	}
	industryStyle = districtStyle{
		blockLengthM: 700, blockWidthM: 440, buildingLengthM: 115, buildingDepthM: 48, buildingGapM: 70, rowCount: 2, parkShare: 0.1,
	}
	forestStyle = districtStyle{
		blockLengthM: 850, blockWidthM: 500, buildingLengthM: 50, buildingDepthM: 20, buildingGapM: 120, rowCount: 1, parkShare: 0.7,
	}
	villageStyle = districtStyle{
		blockLengthM: 700, blockWidthM: 260, buildingLengthM: 20, buildingDepthM: 14, buildingGapM: 100, rowCount: 1,
	}
	avenueStyle = districtStyle{buildingLengthM: 42, buildingDepthM: 17, buildingGapM: 10}
)

func (t *town) pickDistrictStyle(district polygon) districtStyle {
	var styles []districtStyle
	switch {
	case findNearest(district.listCorners(), vector{}).length() < builtUpRadiusM:
		styles = []districtStyle{centerStyle}
	case district.findCenter().length() < 2600:
		styles = []districtStyle{apartmentStyle, apartmentStyle, apartmentStyle, suburbStyle}
	default:
		styles = []districtStyle{apartmentStyle, suburbStyle, suburbStyle, industryStyle, forestStyle}
	}
	return styles[t.random.IntN(len(styles))]
}

// addStreets cuts district into bands with long streets, and each band into blocks with cross streets.
// Cross streets of neighbouring bands do not line up, which gives T-junctions.
func (t *town) addStreets(district polygon, style districtStyle) {
	const rowsPerBand = 3.3
	axis := district.findMainDirection()
	for _, band := range t.sliceRegion(district, axis.turnLeft(), style.blockWidthM*rowsPerBand, classTertiary) {
		rows := t.sliceRegion(band, axis.turnLeft(), style.blockWidthM, classResidential)
		t.addCrossStreets(band, rows, axis.rotate(t.pickBetween(-5, 5)), style)
	}
}

func (t *town) addCrossStreets(band polygon, rows []polygon, axis vector, style districtStyle) {
	for _, offsetM := range t.pickCutOffsets(band, axis, style.blockLengthM) {
		origin, direction := axis.scale(offsetM), axis.turnLeft()
		t.splitRegion(band, origin, direction, classResidential)
		street := t.roads[len(t.roads)-1]
		for index, row := range rows {
			block, _ := row.clip(origin, direction, street)
			rows[index], _ = row.clip(origin, direction.scale(-1), street)
			t.fillBlock(block, style)
		}
	}
	for _, block := range rows {
		t.fillBlock(block, style)
	}
}

// sliceRegion cuts region into strips about spacingM wide along axis.
func (t *town) sliceRegion(region polygon, axis vector, spacingM float64, class string) []polygon {
	var strips []polygon
	for _, offsetM := range t.pickCutOffsets(region, axis, spacingM) {
		var strip polygon
		strip, region = t.splitRegion(region, axis.scale(offsetM), axis.turnLeft(), class)
		strips = append(strips, strip)
	}
	return append(strips, region)
}

// pickCutOffsets returns ascending, unevenly spaced offsets along axis that lie inside region.
func (t *town) pickCutOffsets(region polygon, axis vector, spacingM float64) []float64 {
	low, high := measureExtent(region.listCorners(), axis)
	stripCount := math.Round((high - low) / spacingM)
	var offsetsM []float64
	for strip := 1.0; strip < stripCount; strip++ {
		offsetsM = append(offsetsM, low+(high-low)*(strip+t.pickBetween(-0.2, 0.2))/stripCount)
	}
	return offsetsM
}
