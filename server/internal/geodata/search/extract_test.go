package search_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/importer"
	"porukam/server/internal/geodata/search"
)

const maxErrorDistanceM = 100

var extractCityIDs = []string{"obninsk", "volgograd"}

// extract is a real city from GEODATA_TEST_DIR with its reference queries.
type extract struct {
	geodata.Area
	entries []search.Entry
	cases   []searchCase
}

type searchCase struct {
	Kind     string
	Query    string
	Expected geo.Point
}

func loadExtract(tb testing.TB, cityID string) extract {
	tb.Helper()
	directory := os.Getenv("GEODATA_TEST_DIR")
	if directory == "" {
		tb.Skip("GEODATA_TEST_DIR is not set, so there are no real extracts")
	}
	area, _ := geodata.FindArea(cityID)
	loaded := extract{Area: area}

	data := readWithoutUnnamedRoads(tb, filepath.Join(directory, cityID+".osm.pbf"))
	outputDirectory := tb.TempDir()
	_, err := importer.Import(tb.Context(), importer.Options{
		Areas:           []geodata.Area{loaded.Area},
		Sources:         []importer.Source{importer.NewMemorySource(cityID, data)},
		OutputDirectory: outputDirectory,
	})
	require.NoError(tb, err)
	file, err := geodata.ReadFile(outputDirectory, cityID)
	require.NoError(tb, err)
	loaded.entries = file.Entries

	content, err := os.ReadFile(filepath.Join(directory, cityID+"-search.json"))
	require.NoError(tb, err)
	require.NoError(tb, json.Unmarshal(content, &loaded.cases))
	return loaded
}

// readWithoutUnnamedRoads omits the roads that give no search entry but take most of an import's time.
func readWithoutUnnamedRoads(tb testing.TB, path string) *osm.OSM {
	tb.Helper()
	file, err := os.Open(path)
	require.NoError(tb, err)
	defer file.Close()
	scanner := osmpbf.New(tb.Context(), file, 1)
	defer scanner.Close()
	scanner.FilterWay = func(way *osm.Way) bool { return way.Tags.Find("highway") == "" || search.IsSearchable(way.Tags) }

	var data osm.OSM
	for scanner.Scan() {
		data.Append(scanner.Object())
	}
	require.NoError(tb, scanner.Err())
	return &data
}

type accuracy struct{ caseCount, firstCount, topFiveCount int }

func (a accuracy) getFirstShare() float64   { return float64(a.firstCount) / float64(a.caseCount) }
func (a accuracy) getTopFiveShare() float64 { return float64(a.topFiveCount) / float64(a.caseCount) }

func (a accuracy) String() string {
	return fmt.Sprintf("%d cases, %.1f%% at rank 1, %.1f%% in the first five", a.caseCount, 100*a.getFirstShare(), 100*a.getTopFiveShare())
}

func (a accuracy) addRank(rank int) accuracy {
	a.caseCount++
	if rank == 1 {
		a.firstCount++
	}
	if rank > 0 {
		a.topFiveCount++
	}
	return a
}

func assertAccuracy(t *testing.T, index *search.Index, center geo.Point, cases []searchCase) {
	t.Helper()
	var total accuracy
	accuracyByKind := map[string]accuracy{}
	for _, searchCase := range cases {
		results := index.Search(searchCase.Query, center, 5)
		rank := 1 + slices.IndexFunc(results, func(result search.Result) bool {
			return result.Kind == search.KindAddress && geo.MeasureDistanceM(result.Point, searchCase.Expected) <= maxErrorDistanceM
		})
		if rank != 1 {
			t.Logf("%s %q: rank %d, first result %v", searchCase.Kind, searchCase.Query, rank, results[:min(1, len(results))])
		}
		total, accuracyByKind[searchCase.Kind] = total.addRank(rank), accuracyByKind[searchCase.Kind].addRank(rank)
	}

	for _, kind := range slices.Sorted(maps.Keys(accuracyByKind)) {
		t.Logf("%s: %v", kind, accuracyByKind[kind])
		assert.GreaterOrEqual(t, accuracyByKind[kind].getTopFiveShare(), 0.9, kind)
	}
	t.Logf("total: %v", total)
	assert.GreaterOrEqual(t, total.getFirstShare(), 0.97)
	assert.GreaterOrEqual(t, total.getTopFiveShare(), 0.99)
}

func TestRealExtracts(t *testing.T) {
	expectedHubs := map[string][]string{
		"obninsk":   {"Обнинское"},
		"volgograd": {"Волгоград I", "Волгоград II", "Автовокзал г. Волгоград"},
	}
	for _, cityID := range extractCityIDs {
		t.Run(cityID, func(t *testing.T) {
			t.Parallel()
			city := loadExtract(t, cityID)
			index := search.NewIndex(city.Name, city.entries)

			t.Run("finds the reference queries", func(t *testing.T) {
				assertAccuracy(t, index, city.Center, city.cases)
			})
			t.Run("finds queries generated from other addresses", func(t *testing.T) {
				assertAccuracy(t, index, city.Center, generateCases(city.entries, 100))
			})
			t.Run("lists only the main stations as hubs", func(t *testing.T) {
				assert.Equal(t, expectedHubs[cityID], listLabels(index.ListHubs(city.Center)))
			})
		})
	}
}
