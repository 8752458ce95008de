package geodata_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"
	"slices"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/importer"
)

// importOneStreet returns the directory of a dataset for Obninsk.
func importOneStreet(t *testing.T) string {
	return importSource(t, "obninsk", importer.NewMemorySource("street", &osm.OSM{
		Nodes: osm.Nodes{{ID: 1, Lat: 55.09, Lon: 36.61}, {ID: 2, Lat: 55.1, Lon: 36.61}},
		Ways:  osm.Ways{{ID: 1, Nodes: osm.WayNodes{{ID: 1}, {ID: 2}}, Tags: osm.Tags{{Key: "highway", Value: "residential"}}}},
	}))
}

func TestCatalogHoldsOnlyTheCitiesWithAFile(t *testing.T) {
	catalog, err := geodata.LoadCatalog(importOneStreet(t))

	require.NoError(t, err)
	require.Len(t, catalog, 1)
	assert.Equal(t, 1, catalog["obninsk"].RoadCount)
	assert.False(t, catalog["obninsk"].IsDemo)
}

func TestLoadedDatasetFindsRoutes(t *testing.T) {
	router := loadDataset(t, importOneStreet(t), "obninsk").Router

	route, err := router.FindRoute(geo.Point{Lat: 55.09, Lon: 36.61}, geo.Point{Lat: 55.1, Lon: 36.61})

	require.NoError(t, err)
	assert.Equal(t, 1113, route.DistanceM)
}

func TestLoadCatalogRefusesADamagedFile(t *testing.T) {
	directory := importOneStreet(t)
	path := geodata.GetFilePath(directory, "obninsk")
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	currentHeader := fmt.Appendf(nil, "porukam-geodata %d\n", geodata.FormatVersion)

	for name, test := range map[string]struct {
		content     []byte
		expectedErr error
	}{
		"empty":           {nil, geodata.ErrCorruptFile},
		"truncated":       {content[:len(content)-1], geodata.ErrCorruptFile},
		"changed byte":    {bytes.Replace(content, []byte("street"), []byte("streak"), 1), geodata.ErrCorruptFile},
		"another version": {slices.Concat([]byte("porukam-geodata 999\n"), content[len(currentHeader):]), geodata.ErrFormatVersion},
	} {
		t.Run(name, func(t *testing.T) {
			require.NoError(t, os.WriteFile(path, test.content, 0o600))

			_, err := geodata.LoadCatalog(directory)

			assert.ErrorIs(t, err, test.expectedErr)
			assert.ErrorContains(t, err, "porukam geodata import --city obninsk")
		})
	}
}

func TestLoadCatalogRefusesTheFileOfAnotherCity(t *testing.T) {
	directory := importOneStreet(t)
	require.NoError(t, os.Rename(geodata.GetFilePath(directory, "obninsk"), geodata.GetFilePath(directory, "ryazan")))

	_, err := geodata.LoadCatalog(directory)

	assert.ErrorContains(t, err, `is for city "obninsk", expected "ryazan"`)
}

func TestAreasMatchTheCityFacts(t *testing.T) {
	content, err := os.ReadFile(getTestDataPath(t, "cities.json"))
	require.NoError(t, err)
	var cities []struct {
		ID, NameRu           string
		CenterLat, CenterLon float64
		RadiusKm             int
	}
	require.NoError(t, json.Unmarshal(content, &cities))

	var expected []geodata.Area
	for _, city := range cities {
		center := geo.Point{Lat: city.CenterLat, Lon: city.CenterLon}
		expected = append(expected, geodata.Area{CityID: city.ID, Name: city.NameRu, Center: center, RadiusM: 1000 * city.RadiusKm})
	}

	assert.Equal(t, expected, geodata.ListAreas())
}
