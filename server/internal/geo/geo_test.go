package geo_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	orbgeo "github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geo"
)

var salekhard = geo.Point{Lat: 66.53, Lon: 66.60194}

func TestDistanceEqualsGeolibAtTheDispatchRadii(t *testing.T) {
	for expectedM, to := range map[int]geo.Point{
		0:    salekhard,
		3000: {Lat: 66.5569531, Lon: 66.60194},
		3001: {Lat: 66.5299854, Lon: 66.66962},
		6000: {Lat: 66.491856, Lon: 66.5063852},
		6001: {Lat: 66.5646147, Lon: 66.498114},
	} {
		assert.Equal(t, expectedM, geo.MeasureDistanceM(salekhard, to))
	}
}

func TestDistanceEqualsEveryGeolibVector(t *testing.T) {
	directory := os.Getenv("GEODATA_TEST_DIR")
	if directory == "" {
		t.Skip("GEODATA_TEST_DIR is not set")
	}
	content, err := os.ReadFile(filepath.Join(directory, "geolib-vectors.json"))
	require.NoError(t, err)
	var file struct {
		Vectors []struct {
			From, To  struct{ Latitude, Longitude float64 }
			ExpectedM int `json:"expected_m"`
		}
	}
	require.NoError(t, json.Unmarshal(content, &file))
	require.NotEmpty(t, file.Vectors)

	for _, vector := range file.Vectors {
		from := geo.Point{Lat: vector.From.Latitude, Lon: vector.From.Longitude}
		to := geo.Point{Lat: vector.To.Latitude, Lon: vector.To.Longitude}
		assert.Equal(t, vector.ExpectedM, geo.MeasureDistanceM(from, to))
	}
}

func TestBoxContainsEveryPointThatRoundsToItsRadius(t *testing.T) {
	box := geo.NewBoxAround(salekhard, 6000)

	for bearingDeg := range 360 {
		point := geo.FromOrb(orbgeo.PointAtBearingAndDistance(salekhard.ToOrb(), float64(bearingDeg), 6000.49))
		assert.True(t, point.Lat >= box.Min.Lat && point.Lat <= box.Max.Lat, "latitude at bearing %d", bearingDeg)
		assert.True(t, point.Lon >= box.Min.Lon && point.Lon <= box.Max.Lon, "longitude at bearing %d", bearingDeg)
	}
}
