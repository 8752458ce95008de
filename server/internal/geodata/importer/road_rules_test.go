package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const (
	directRoute = "abcde"
	detourRoute = "abfgde"
)

// newDetourSketch returns a sketch in which the way bcd, with the given tags, saves 800 m.
func newDetourSketch(t *testing.T, tags string) *sketch {
	return newSketch(t, 100,
		"a-b-c-d-e",
		"  |   |",
		"  |   |",
		"  |   |",
		"  f---g",
	).addStreets("ab", "de", "bfgd").addWay("bcd", tags)
}

func TestWayTagsDecideWhetherARouteUsesIt(t *testing.T) {
	for tags, expectedRoute := range map[string]string{
		"highway=residential":                                   directRoute,
		"highway=residential oneway=yes":                        directRoute,
		"highway=residential oneway=-1":                         detourRoute,
		"highway=residential oneway=-1 oneway:taxi=no":          directRoute,
		"highway=residential oneway=reversible":                 detourRoute,
		"highway=residential motor_vehicle:forward=no":          detourRoute,
		"highway=residential access=no":                         detourRoute,
		"highway=residential access=private":                    detourRoute,
		"highway=residential access=destination":                detourRoute,
		"highway=residential motor_vehicle=no":                  detourRoute,
		"highway=residential access=no motorcar=yes":            directRoute,
		"highway=residential vehicle=no taxi=yes":               directRoute,
		"highway=residential access=no psv=yes":                 detourRoute,
		"highway=residential vehicle=agricultural;forestry":     detourRoute,
		"highway=residential smoothness=impassable":             detourRoute,
		"highway=service service=parking_aisle":                 detourRoute,
		"highway=footway":                                       detourRoute,
		"highway=pedestrian":                                    detourRoute,
		"highway=track":                                         detourRoute,
		"highway=construction construction=residential":         detourRoute,
		"highway=residential maxspeed=0":                        directRoute,
		"highway=residential maxspeed=unknown access=undefined": directRoute,
	} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, expectedRoute, newDetourSketch(t, tags).traceRoute('a', 'e'))
		})
	}
}

func TestRouteDoesNotDriveAgainstAOneWayRoad(t *testing.T) {
	for _, tags := range []string{"highway=residential oneway=yes", "highway=motorway", "highway=primary junction=roundabout"} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, "edgfba", newDetourSketch(t, tags).traceRoute('e', 'a'))
		})
	}
}

func TestNodeTagsDecideWhetherARoutePassesIt(t *testing.T) {
	for tags, expectedRoute := range map[string]string{
		"barrier=bollard":                 detourRoute,
		"barrier=block":                   detourRoute,
		"barrier=gate":                    detourRoute,
		"barrier=lift_gate access=yes":    directRoute,
		"barrier=bollard motorcar=yes":    directRoute,
		"barrier=toll_booth":              directRoute,
		"barrier=entrance access=private": detourRoute,
		"highway=traffic_signals":         directRoute,
	} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, expectedRoute, newDetourSketch(t, "highway=residential").tagNode('c', tags).traceRoute('a', 'e'))
		})
	}
}

func TestRouteToAPointBehindABarrier(t *testing.T) {
	for tags, expectedRoute := range map[string]string{
		"barrier=gate":                "abc",
		"barrier=gate access=private": "ab",
		"barrier=gate locked=yes":     "ab",
		"barrier=bollard":             "ab",
	} {
		t.Run(tags, func(t *testing.T) {
			s := newSketch(t, 100, "a---b-c").addStreets("abc").tagNode('b', tags)
			assert.Equal(t, expectedRoute, s.traceRoute('a', 'c'))
		})
	}
}

func TestRouteEntersADestinationOnlyRoadToEndOnIt(t *testing.T) {
	assert.Equal(t, "abc", newDetourSketch(t, "highway=residential access=destination").traceRoute('a', 'c'))
}

func TestRouteCirclesARoundaboutInItsDirection(t *testing.T) {
	s := newSketch(t, 20,
		"      f",
		"      |",
		"      e",
		"a---b   d",
		"      c",
	).addStreets("ab", "ef").addWay("bcdeb", "highway=residential junction=roundabout")

	assert.Equal(t, "abcdef", s.traceRoute('a', 'f'))
}

func TestRouteToAnEarlierPointOfAOneWayStreetGoesRoundTheBlock(t *testing.T) {
	s := newSketch(t, 100,
		"a-b-c-d",
		"f-----e",
	).addWay("abcd", "highway=residential oneway=yes").addStreets("defa")

	assert.Equal(t, "cdefab", s.traceRoute('c', 'b'))
}

// newServiceSketch returns a sketch in which the service road bc saves 3 km. It is 2 km from a and from d.
func newServiceSketch(t *testing.T) *sketch {
	return newSketch(t, 500,
		"a--xb-c---d",
		"    | |",
		"    | |",
		"    e-f",
	).addStreets("axb", "cd", "befc").addWay("bc", "highway=service")
}

func TestServiceRoadIsNoShortcutInTheMiddleOfARoute(t *testing.T) {
	assert.Equal(t, "axbefcd", newServiceSketch(t).traceRoute('a', 'd'))
}

func TestServiceRoadIsAShortcutNearAnEndOfARoute(t *testing.T) {
	s := newServiceSketch(t)

	assert.Equal(t, "xbcd", s.traceRoute('x', 'd'))
	assert.Equal(t, "dcbx", s.traceRoute('d', 'x'))
}

func TestServiceRoadIsNoShortcutForASmallSaving(t *testing.T) {
	s := newSketch(t, 100,
		"a-b-c-d",
		"  e-f",
	).addStreets("ab", "cd", "befc").addWay("bc", "highway=service")

	assert.Equal(t, "abefcd", s.traceRoute('a', 'd'))
}

func TestServiceRoadIsUsedMidRouteWhenItIsTheOnlyConnection(t *testing.T) {
	s := newSketch(t, 500, "a---b-c---d").addStreets("ab", "cd").addWay("bc", "highway=service")

	assert.Equal(t, "abcd", s.traceRoute('a', 'd'))
}

func newCrossingSketch(t *testing.T, crossingTags string) *sketch {
	return newSketch(t, 500, "a----b--c-d").addStreets("ab", "cd").addWay("bc", crossingTags)
}

func TestRouteReportsAFerry(t *testing.T) {
	s := newCrossingSketch(t, "route=ferry motor_vehicle=yes")

	assert.True(t, s.findRoute('a', 'd').UsesFerry)
	assert.False(t, s.findRoute('a', 'b').UsesFerry)
}

func TestFerryDurationIncludesTheWaitAndTheCrossing(t *testing.T) {
	const boardingS, crossingS = 15 * 60, 1500 * 3.6 / 10

	route := newCrossingSketch(t, "route=ferry motor_vehicle=yes").findRoute('b', 'c')

	assert.InDelta(t, boardingS+crossingS, route.DurationS, 2)
}

func TestPassengerFerryIsNotImported(t *testing.T) {
	assert.Equal(t, 2, newCrossingSketch(t, "route=ferry foot=yes").importFile().RoadCount)
}

func TestRouteReportsAWinterRoad(t *testing.T) {
	for _, tags := range []string{"winter_road=yes", "ice_road=yes", "seasonal=winter"} {
		t.Run(tags, func(t *testing.T) {
			s := newCrossingSketch(t, "highway=unclassified "+tags)

			assert.True(t, s.findRoute('a', 'd').UsesWinterRoad)
			assert.False(t, s.findRoute('a', 'b').UsesWinterRoad)
		})
	}
}

func TestRoutePrefersAnAllYearRoadToAWinterRoad(t *testing.T) {
	s := newSketch(t, 500,
		"a-b---c-d",
		"  e---f",
	).addStreets("ab", "cd", "befc").addWay("bc", "highway=unclassified winter_road=yes")

	assert.Equal(t, "abefcd", s.traceRoute('a', 'd'))
}

func TestSpeedFollowsTheRoadTypeLimitAndSurface(t *testing.T) {
	for tags, expectedSpeedKmh := range map[string]float64{
		"highway=primary":                   42,
		"highway=primary maxspeed=RU:rural": 72,
		"highway=primary maxspeed=20":       18,
		"highway=primary surface=ground":    25,
		"highway=residential":               22,
	} {
		t.Run(tags, func(t *testing.T) {
			route := newSketch(t, 1000, "a---b").addWay("ab", tags).findRoute('a', 'b')
			assert.InDelta(t, expectedSpeedKmh, 3.6*float64(route.DistanceM)/float64(route.DurationS), 0.5)
		})
	}
}

func TestRoadWithNoSpeedLimitIsFasterOutsideTheZone(t *testing.T) {
	s := newSketch(t, 5000, "ab-cd").addWay("ab", "highway=primary").addWay("bc", "highway=primary").addWay("cd", "highway=primary")

	assert.Less(t, s.findRoute('c', 'd').DurationS, s.findRoute('a', 'b').DurationS)
}
