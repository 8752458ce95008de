package geodata_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/importer"
)

var extractCityIDs = []string{"obninsk", "volgograd"}

// referenceRoute holds OSRM's fastest route and the length of its shortest one.
type referenceRoute struct {
	From, To          geo.Point
	DistanceM         float64
	DurationS         float64
	ShortestDistanceM float64
}

func getTestDataPath(tb testing.TB, name string) string {
	tb.Helper()
	directory := os.Getenv("GEODATA_TEST_DIR")
	if directory == "" {
		tb.Skip("GEODATA_TEST_DIR is not set")
	}
	return filepath.Join(directory, name)
}

func getArea(cityID string) geodata.Area {
	area, _ := geodata.FindArea(cityID)
	return area
}

// importSource returns the directory that holds the dataset.
func importSource(tb testing.TB, cityID string, source importer.Source) string {
	tb.Helper()
	options := importer.Options{Areas: []geodata.Area{getArea(cityID)}, Sources: []importer.Source{source}, OutputDirectory: tb.TempDir()}
	_, err := importer.Import(tb.Context(), options)
	require.NoError(tb, err)
	return options.OutputDirectory
}

func loadDataset(tb testing.TB, directory, cityID string) *geodata.Dataset {
	tb.Helper()
	catalog, err := geodata.LoadCatalog(directory)
	require.NoError(tb, err)
	return catalog[cityID]
}

func importExtract(tb testing.TB, cityID string) *geodata.Dataset {
	tb.Helper()
	source := importer.NewFileSource(getTestDataPath(tb, cityID+".osm.pbf"))
	return loadDataset(tb, importSource(tb, cityID, source), cityID)
}

func readReferenceRoutes(tb testing.TB, cityID string) []referenceRoute {
	tb.Helper()
	content, err := os.ReadFile(getTestDataPath(tb, cityID+"-routes.json"))
	require.NoError(tb, err)
	var routes []referenceRoute
	require.NoError(tb, json.Unmarshal(content, &routes))
	return routes
}

func TestRoutesAgreeWithReference(t *testing.T) {
	for _, cityID := range extractCityIDs {
		t.Run(cityID, func(t *testing.T) {
			t.Parallel()
			dataset, references := importExtract(t, cityID), readReferenceRoutes(t, cityID)

			var matchCount, totalDistanceM, totalDurationS int
			for _, reference := range references {
				route, err := dataset.Router.FindRoute(reference.From, reference.To)
				require.NoError(t, err)
				totalDistanceM += route.DistanceM
				totalDurationS += route.DurationS
				if distanceM := float64(route.DistanceM); distanceM >= 0.97*reference.ShortestDistanceM && distanceM <= 1.10*reference.DistanceM {
					matchCount++
				} else {
					t.Logf("distance %d m for %+v", route.DistanceM, reference)
				}
			}

			averageSpeedKmh := 3.6 * float64(totalDistanceM) / float64(totalDurationS)
			t.Logf("%d of %d distances match; average speed %.1f km/h", matchCount, len(references), averageSpeedKmh)
			assert.GreaterOrEqual(t, float64(matchCount), 0.95*float64(len(references)))
			assert.InDelta(t, 28, averageSpeedKmh, 6, "average speed in town, km/h")
		})
	}
}
