package democity

import (
	"encoding/json"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/importer"
	"porukam/server/internal/geodata/search"
)

// An import takes seconds under the race detector, so only the default city and the one with a ferry are imported.
func TestImportedDemoCities(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	var group errgroup.Group
	for _, cityID := range []string{"ryazan", "ryazan", "salekhard"} {
		group.Go(func() error {
			_, err := LoadCatalog(directory, "", cityID)
			return err
		})
	}
	require.NoError(t, group.Wait(), "concurrent loads share the directory")
	loadedAt := time.Now()
	catalog, err := LoadCatalog(directory, "", "ryazan", "salekhard")
	require.NoError(t, err)
	require.Len(t, catalog, 2)

	t.Run("a later load uses the cache", func(t *testing.T) {
		assert.True(t, catalog["ryazan"].ImportedAt.Before(loadedAt))
	})

	for cityID, dataset := range catalog {
		area, facts, err := findCity(cityID)
		require.NoError(t, err)

		t.Run(cityID+" is labelled as demo data", func(t *testing.T) {
			assert.True(t, dataset.IsDemo)
		})

		t.Run(cityID+" has an address at its centre", func(t *testing.T) {
			actual, isFound := dataset.Places.FindNearest(area.Center)
			require.True(t, isFound)
			assert.Contains(t, actual.Label, "улица Ленина, ")
		})

		t.Run(cityID+" has a road near every point within 3.5 km of the centre", func(t *testing.T) {
			for _, point := range listGridPoints(area.Center, 3500) {
				roadPoint, isFound := dataset.Router.SnapToRoad(point)
				require.True(t, isFound, point)
				assert.Less(t, geo.MeasureDistanceM(point, roadPoint), 400, point)
			}
		})

		t.Run(cityID+" has a route to each landmark, by ferry only across the Ob", func(t *testing.T) {
			for _, landmark := range facts.Landmarks {
				route, err := dataset.Router.FindRoute(area.Center, landmark.Point)
				require.NoError(t, err, landmark.Name)
				assert.Equal(t, landmark.IsAcrossFerry, route.UsesFerry, landmark.Name)
			}
		})

		t.Run(cityID+" finds each landmark by name", func(t *testing.T) {
			for _, landmark := range facts.Landmarks {
				results := dataset.Places.Search(landmark.Name, area.Center, 3)
				isLandmark := func(result search.Result) bool {
					return result.Kind == landmark.Kind && geo.MeasureDistanceM(result.Point, landmark.Point) < 10
				}
				assert.True(t, slices.ContainsFunc(results, isLandmark), "%s: %v", landmark.Name, results)
			}
		})
	}

	t.Run("the preview map has water, parks and buildings in under 1 MB", func(t *testing.T) {
		preview := BuildPreviewMap(catalog["ryazan"])
		actualKinds := map[AreaKind]bool{}
		for _, area := range preview.Areas {
			actualKinds[area.Kind] = true
		}
		encoded, err := json.Marshal(preview)
		require.NoError(t, err)

		assert.Equal(t, map[AreaKind]bool{AreaWater: true, AreaPark: true, AreaBuilding: true}, actualKinds)
		assert.Less(t, len(encoded), 1_000_000)
	})

	t.Run("the preview map of a real dataset has roads and no invented areas", func(t *testing.T) {
		preview := BuildPreviewMap(&geodata.Dataset{CityID: "ryazan", Router: catalog["ryazan"].Router})

		assert.NotEmpty(t, preview.Roads)
		assert.Empty(t, preview.Areas)
	})
}

func listGridPoints(center geo.Point, radiusM int) []geo.Point {
	const stepCount = 20
	box := geo.NewBoxAround(center, radiusM)
	var points []geo.Point
	for row := 0.0; row <= stepCount; row++ {
		for column := 0.0; column <= stepCount; column++ {
			point := geo.Point{
				Lat: box.Min.Lat + (box.Max.Lat-box.Min.Lat)*row/stepCount,
				Lon: box.Min.Lon + (box.Max.Lon-box.Min.Lon)*column/stepCount,
			}
			if geo.MeasureDistanceM(center, point) <= radiusM+10 {
				points = append(points, point)
			}
		}
	}
	return points
}

func generateOSM(t *testing.T, cityID string) *osm.OSM {
	t.Helper()
	area, facts, err := findCity(cityID)
	require.NoError(t, err)
	return convertToOSM(generateTown(area.Center, facts), area.Name)
}

func TestEveryCityHasHousesOneToTwentyOnEachAvenue(t *testing.T) {
	t.Parallel()
	for _, area := range geodata.ListAreas() {
		distancesByAddress := map[string]int{}
		for _, node := range generateOSM(t, area.CityID).Nodes {
			address := node.Tags.Find("addr:street") + ", " + node.Tags.Find("addr:housenumber")
			distancesByAddress[address] = geo.MeasureDistanceM(area.Center, geo.FromOrb(node.Point()))
		}
		for _, avenue := range avenueNames {
			for number := 1; number <= 20; number++ {
				distanceM, isFound := distancesByAddress[fmt.Sprintf("%s, %d", avenue, number)]
				assert.True(t, isFound && distanceM < 2000, "%s: %s, %d", area.CityID, avenue, number)
			}
		}
	}
}

func TestGeneratorIsDeterministic(t *testing.T) {
	t.Parallel()
	expected, actual := generateOSM(t, "kasimov"), generateOSM(t, "kasimov")

	assert.True(t, slices.EqualFunc(expected.Nodes, actual.Nodes, func(a, b *osm.Node) bool {
		return a.Point() == b.Point() && slices.Equal(a.Tags, b.Tags)
	}))
}

func TestLoadCatalogKeepsRealDataset(t *testing.T) {
	t.Parallel()
	geodataDirectory := t.TempDir()
	area, _, err := findCity("obninsk")
	require.NoError(t, err)
	oneStreet := &osm.OSM{
		Nodes: osm.Nodes{{ID: 1, Lat: area.Center.Lat, Lon: area.Center.Lon}, {ID: 2, Lat: area.Center.Lat + 0.01, Lon: area.Center.Lon}},
		Ways:  osm.Ways{{ID: 1, Nodes: osm.WayNodes{{ID: 1}, {ID: 2}}, Tags: osm.Tags{{Key: "highway", Value: classResidential}}}},
	}
	_, err = importer.Import(t.Context(), importer.Options{
		Areas:           []geodata.Area{area},
		Sources:         []importer.Source{importer.NewMemorySource("one street", oneStreet)},
		OutputDirectory: geodataDirectory,
	})
	require.NoError(t, err)

	catalog, err := LoadCatalog(t.TempDir(), geodataDirectory, "obninsk")

	require.NoError(t, err)
	assert.False(t, catalog["obninsk"].IsDemo)
}

func TestLoadCatalogRefusesUnknownCity(t *testing.T) {
	t.Parallel()
	_, err := LoadCatalog(t.TempDir(), "", "moscow")

	assert.ErrorContains(t, err, `unknown city ID "moscow"`)
}
