package democity

import "math"

// districtStyle sets the size of a district's blocks and of the buildings in them.
type districtStyle struct {
	blockLengthM, blockWidthM       float64
	buildingLengthM, buildingDepthM float64
	buildingGapM                    float64
	parkShare                       float64
	hasCourtyards                   bool
}

var (
	centerStyle    = districtStyle{250, 165, 64, 16, 10, 0.06, true}
	avenueStyle    = districtStyle{buildingLengthM: 42, buildingDepthM: 17, buildingGapM: 10}
	apartmentStyle = districtStyle{330, 220, 92, 14, 26, 0.07, true}
	suburbStyle    = districtStyle{400, 125, 26, 16, 75, 0.04, false}
	industryStyle  = districtStyle{470, 340, 115, 48, 90, 0.1, false}
	forestStyle    = districtStyle{620, 460, 50, 20, 150, 0.75, false}
	villageStyle   = districtStyle{330, 190, 20, 14, 120, 0, false}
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
	for _, band := range t.slice(district, axis.turnLeft(), style.blockWidthM*rowsPerBand, classTertiary) {
		rows := t.slice(band, axis.turnLeft(), style.blockWidthM, classResidential)
		t.addCrossStreets(band, rows, axis.rotate(t.pickBetween(-5, 5)), style)
	}
}

func (t *town) addCrossStreets(band polygon, rows []polygon, axis vector, style districtStyle) {
	for _, offsetM := range t.pickCutOffsets(band, axis, style.blockLengthM) {
		origin, direction := axis.scale(offsetM), axis.turnLeft()
		t.split(band, origin, direction, classResidential)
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

// slice cuts region into strips about spacingM wide along axis.
func (t *town) slice(region polygon, axis vector, spacingM float64, class string) []polygon {
	var strips []polygon
	for _, offsetM := range t.pickCutOffsets(region, axis, spacingM) {
		var strip polygon
		strip, region = t.split(region, axis.scale(offsetM), axis.turnLeft(), class)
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
