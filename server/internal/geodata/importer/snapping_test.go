package importer_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/routing"
)

func TestRouteStartsAndEndsBetweenNodes(t *testing.T) {
	s := newSketch(t, 100,
		"a---------b",
		"  x    y",
	).addStreets("ab")

	route := s.findRoute('x', 'y')

	assert.Equal(t, 500, route.DistanceM)
	require.Len(t, route.Points, 2)
	assert.Zero(t, geo.MeasureDistanceM(getOffsetPoint(200, 0), route.Points[0]))
	assert.Zero(t, geo.MeasureDistanceM(getOffsetPoint(700, 0), route.Points[1]))
}

func TestRouteBetweenEqualPointsHasNoLength(t *testing.T) {
	route := newSketch(t, 100, "a-x-b").addStreets("ab").findRoute('x', 'x')

	assert.Zero(t, route.DistanceM)
	assert.Zero(t, route.DurationS)
	assert.Len(t, route.Points, 2)
}

func TestPointSnapsPastAnUnconnectedRoad(t *testing.T) {
	s := newSketch(t, 100,
		"a---b---c",
		"",
		"   dxe",
	).addStreets("abc", "de")

	assert.Equal(t, "ab", s.traceRoute('a', 'x'))
}

func TestPointSnapsPastAOneWayDeadEnd(t *testing.T) {
	s := newSketch(t, 100,
		"a---b---c",
		"    |",
		"    d",
	).addStreets("abc").addWay("bd", "highway=residential oneway=yes")

	assert.Equal(t, "ba", s.traceRoute('d', 'a'))
}

func TestSnapDistanceIsLimitedToOneKilometre(t *testing.T) {
	router := newSketch(t, 100, "a---b").addStreets("ab").importRouter()

	_, isNearSnapped := router.SnapToRoad(getOffsetPoint(200, 999))
	_, isFarSnapped := router.SnapToRoad(getOffsetPoint(200, 1001))

	assert.True(t, isNearSnapped)
	assert.False(t, isFarSnapped)
}

func TestErrorNamesTheEndThatIsOffRoad(t *testing.T) {
	router := newSketch(t, 100, "a---b").addStreets("ab").importRouter()
	for _, offRoad := range []geo.Point{getOffsetPoint(0, 2000), {}, {Lat: 90, Lon: 180}, {Lat: math.NaN(), Lon: math.NaN()}} {
		_, originErr := router.FindRoute(offRoad, testArea.Center)
		_, destinationErr := router.FindRoute(testArea.Center, offRoad)

		assert.ErrorIs(t, originErr, routing.ErrOriginOffRoad)
		assert.ErrorIs(t, destinationErr, routing.ErrDestinationOffRoad)
	}
}

func TestSeparateLargeNetworksHaveRoutesWithinButNotBetweenThem(t *testing.T) {
	s := newSketch(t, 3000,
		"a----b",
		"c---d",
	).addStreets("ab", "cd")

	_, err := s.importRouter().FindRoute(s.getPoint('a'), s.getPoint('d'))

	assert.ErrorIs(t, err, routing.ErrNoRoute)
	assert.Equal(t, "cd", s.traceRoute('c', 'd'))
}

func TestRoadNameIsThatOfTheNearestNamedRoad(t *testing.T) {
	s := newSketch(t, 50,
		"a-----b",
		"c--x--d",
		"|     |",
		"e-----f",
	).addWay("ab", "highway=residential name=Ленина").addWay("ef", "highway=residential name=Мира").addStreets("ace", "bdf", "cd")

	name, distanceM, isFound := s.importRouter().FindRoadName(s.getPoint('x'), 150)

	require.True(t, isFound)
	assert.Equal(t, "Ленина", name)
	assert.Equal(t, 50, distanceM)
}

func TestRoadBeyondTheGivenDistanceGivesNoName(t *testing.T) {
	router := newSketch(t, 100, "a---b").addWay("ab", "highway=residential name=Ленина").importRouter()

	_, _, isFound := router.FindRoadName(getOffsetPoint(200, 151), 150)

	assert.False(t, isFound)
}

func TestListRoadsReturnsEachWayWhole(t *testing.T) {
	s := newSketch(t, 100,
		"a-b-c",
		"  d",
	).addWay("abc", "highway=trunk name=Ленина").addWay("bd", "highway=service")

	roads := s.importRouter().ListRoads()

	require.Len(t, roads, 2)
	assert.Equal(t, "primary", roads[0].Class)
	assert.Equal(t, "Ленина", roads[0].Name)
	assert.Len(t, roads[0].Points, 3)
	assert.Equal(t, "service", roads[1].Class)
}
