package order_test

import (
	"testing"

	orbgeo "github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porukam/server/api"
	"porukam/server/dev/property"
	"porukam/server/internal/geo"
)

func TestDriverWithinTheRadiusIsFoundInAnyGridCell(t *testing.T) {
	f := startFixture(t)
	property.Check(t, 100, func(t *rapid.T) {
		center := geo.Point{Lat: rapid.Float64Range(45, 70).Draw(t, "lat"), Lon: rapid.Float64Range(30, 85).Draw(t, "lon")}
		bearing, distanceM := rapid.Float64Range(0, 360).Draw(t, "bearing"), rapid.Float64Range(3000, 6000).Draw(t, "distanceM")
		position := orbgeo.PointAtBearingAndDistance(center.ToOrb(), bearing, distanceM)
		f.driver.GoOnline(api.Place{Lat: position.Lat(), Lon: position.Lon()})

		nearby, err := f.Orders.ListNearbyDrivers(f.T.Context(), center)

		require.NoError(t, err)
		require.Equal(t, 1, nearby.DriverCount)
	})
}
