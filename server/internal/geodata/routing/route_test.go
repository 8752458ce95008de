package routing

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porukam/server/internal/geo"
)

func TestEncodePolylineMatchesTheExampleOfTheFormat(t *testing.T) {
	route := Route{Points: []geo.Point{{Lat: 38.5, Lon: -120.2}, {Lat: 40.7, Lon: -120.95}, {Lat: 43.252, Lon: -126.453}}}

	assert.Equal(t, "_p~iF~ps|U_ulLnnqC_mqNvxq`@", route.EncodePolyline())
}
