package democity

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/search"
)

func TestEveryDemoCity(t *testing.T) {
	t.Parallel()
	catalog, err := LoadCatalog(t.TempDir(), nil)
	require.NoError(t, err)
	require.Len(t, catalog, len(geodata.ListAreas()))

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

		t.Run(cityID+" has houses 1 to 20 on each avenue near the centre", func(t *testing.T) {
			for _, avenue := range avenueNames {
				for number := 1; number <= 20; number++ {
					expectedLabel := fmt.Sprintf("%s, %d", avenue, number)
					actual := dataset.Places.Search(expectedLabel, area.Center, 1)
					require.NotEmpty(t, actual, expectedLabel)
					assert.Equal(t, expectedLabel, actual[0].Label)
					assert.Less(t, actual[0].DistanceM, 2000, expectedLabel)
				}
			}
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

func TestGeneratorIsDeterministic(t *testing.T) {
	t.Parallel()
	area, facts, err := findCity("kasimov")
	require.NoError(t, err)

	expected := convertToOSM(generateTown(area.Center, facts), area.Name)
	actual := convertToOSM(generateTown(area.Center, facts), area.Name)

	assert.Equal(t, expected, actual)
}

func TestLoadCatalogKeepsRealDataset(t *testing.T) {
	t.Parallel()
	expected := geodata.Catalog{"obninsk": {CityID: "obninsk"}}

	actual, err := LoadCatalog(t.TempDir(), expected, "obninsk")

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestLoadCatalogRefusesUnknownCity(t *testing.T) {
	t.Parallel()
	_, err := LoadCatalog(t.TempDir(), nil, "moscow")

	assert.ErrorContains(t, err, `unknown city ID "moscow"`)
}

func TestLoadCatalogCache(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	var group errgroup.Group
	for range 2 {
		group.Go(func() error {
			_, err := LoadCatalog(directory, nil, "smolensk")
			return err
		})
	}
	require.NoError(t, group.Wait(), "concurrent loads share the directory")
	paths, err := filepath.Glob(filepath.Join(directory, "*", "*", "*"))
	require.NoError(t, err)
	require.Len(t, paths, 1)
	expectedFile, err := os.Stat(paths[0])
	require.NoError(t, err)

	_, err = LoadCatalog(directory, nil, "smolensk")

	require.NoError(t, err)
	actualFile, err := os.Stat(paths[0])
	require.NoError(t, err)
	assert.True(t, os.SameFile(expectedFile, actualFile), "a later load reuses the file")
}
