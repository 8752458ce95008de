package importer_test

import (
	"bytes"
	"context"
	"encoding/xml"
	"io/fs"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/importer"
	"porukam/server/internal/geodata/search"
)

func newTownSketch(t *testing.T) *sketch {
	return newSketch(t, 100,
		"a---b---c",
		"  h  p",
	).addStreets("ab", "bc").tagNode('h', "addr:street=Ленина addr:housenumber=1").tagNode('p', "amenity=pharmacy name=Аптека")
}

func writeSource(t *testing.T, name string, content []byte) importer.Source {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return importer.NewFileSource(path)
}

func (s *sketch) encodeXML() []byte {
	content, err := xml.Marshal(&s.data)
	require.NoError(s.t, err)
	return content
}

// readTownPBF returns the data of newTownSketch, converted with `osmium cat`.
func readTownPBF(t *testing.T) []byte {
	content, err := os.ReadFile("testdata/town.pbf")
	require.NoError(t, err)
	return content
}

func findEntry(file *geodata.File, name string) (search.Entry, bool) {
	for _, entry := range file.Entries {
		if entry.Name == name {
			return entry, true
		}
	}
	return search.Entry{}, false
}

func TestImportReadsEachFileType(t *testing.T) {
	for name, content := range map[string][]byte{"town.osm": newTownSketch(t).encodeXML(), "town.osm.pbf": readTownPBF(t)} {
		t.Run(name, func(t *testing.T) {
			directory := filepath.Join(t.TempDir(), "new")

			summaries, err := importSources(t, directory, writeSource(t, name, content))

			require.NoError(t, err)
			expected := importer.Summary{CityID: "obninsk", Path: filepath.Join(directory, "obninsk.geodata"), RoadCount: 2, AddressCount: 1, PlaceCount: 1}
			assert.Equal(t, []importer.Summary{expected}, summaries)
			assert.FileExists(t, expected.Path)
		})
	}
}

func TestFailedImportLeavesTheDatasetIntact(t *testing.T) {
	townXML, townPBF := newTownSketch(t).encodeXML(), readTownPBF(t)
	distantRoad := newSketch(t, 10_000, "--a-b").addWay("ab", "highway=primary")
	for name, test := range map[string]struct {
		source      importer.Source
		expectedErr error
	}{
		"missing file":   {importer.NewFileSource("missing.osm.pbf"), fs.ErrNotExist},
		"archive":        {writeSource(t, "town.osm.bz2", townXML), importer.ErrUnknownFileType},
		"empty PBF":      {writeSource(t, "town.osm.pbf", nil), importer.ErrEmptySource},
		"empty XML":      {writeSource(t, "town.osm", []byte("<osm></osm>")), importer.ErrEmptySource},
		"truncated PBF":  {writeSource(t, "town.osm.pbf", townPBF[:len(townPBF)-10]), importer.ErrCorruptSource},
		"truncated XML":  {writeSource(t, "town.osm", townXML[:len(townXML)-10]), importer.ErrCorruptSource},
		"web page":       {writeSource(t, "town.osm.pbf", []byte("<html>Not found</html>")), importer.ErrCorruptSource},
		"another region": {distantRoad.getSource(), importer.ErrAreaNotCovered},
	} {
		t.Run(name, func(t *testing.T) {
			directory := t.TempDir()
			path := geodata.GetFilePath(directory, testArea.CityID)
			require.NoError(t, os.WriteFile(path, []byte("previous dataset"), 0o600))

			_, err := importSources(t, directory, test.source)

			require.ErrorIs(t, err, test.expectedErr)
			actualContent, err := os.ReadFile(path)
			require.NoError(t, err)
			assert.Equal(t, "previous dataset", string(actualContent))
		})
	}
}

func TestImportRefusesAPBFThatIsTruncatedAtAnyByte(t *testing.T) {
	content, directory := readTownPBF(t), t.TempDir()
	complete := newTownSketch(t).getSource()
	for length := range content {
		_, err := importSources(t, directory, complete, writeSource(t, "town.osm.pbf", content[:length]))
		require.Error(t, err, "length %d", length)
	}
}

func TestImportWritesNothingUnlessEveryCityIsCovered(t *testing.T) {
	options := importer.Options{Areas: geodata.ListAreas(), Sources: []importer.Source{newTownSketch(t).getSource()}, OutputDirectory: t.TempDir()}

	_, err := importer.Import(t.Context(), options)

	assert.ErrorContains(t, err, "volgograd, kamyshin, kasimov, nizhnevartovsk, rubtsovsk")
	assert.NoFileExists(t, geodata.GetFilePath(options.OutputDirectory, testArea.CityID))
}

func TestImportStopsWhenCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	sources := []importer.Source{writeSource(t, "town.osm.pbf", readTownPBF(t))}

	_, err := importer.Import(ctx, importer.Options{Areas: []geodata.Area{testArea}, Sources: sources, OutputDirectory: t.TempDir()})

	assert.ErrorIs(t, err, context.Canceled)
}

func TestImportShowsProgressOfEachPass(t *testing.T) {
	var progress bytes.Buffer
	sources := []importer.Source{writeSource(t, "town.osm.pbf", readTownPBF(t))}

	_, err := importer.Import(t.Context(), importer.Options{Areas: []geodata.Area{testArea}, Sources: sources, OutputDirectory: t.TempDir(), Progress: &progress})

	require.NoError(t, err)
	assert.Regexp(t, `(?s)1/3.*town.osm.pbf.*2/3.*3/3.*100%.*Building obninsk`, progress.String())
}

func TestOverlappingExtractsAreMergedWithoutDuplicates(t *testing.T) {
	west, east := newTownSketch(t), newTownSketch(t)
	west.data.Ways = west.data.Ways[:1]

	summaries, err := importSources(t, t.TempDir(), west.getSource(), east.getSource())

	require.NoError(t, err)
	assert.Equal(t, 2, summaries[0].RoadCount)
	assert.Equal(t, 1, summaries[0].AddressCount)
}

func TestWayIsSplitAtANodeThatTheExtractLacks(t *testing.T) {
	s := newSketch(t, 100, "a-b c-d").addStreets("abzcd")

	assert.Equal(t, 2, s.importFile().RoadCount)
}

func TestOnlyMainRoadsAreImportedFarFromTheCity(t *testing.T) {
	s := newSketch(t, 30_000,
		"a-b-----c-d",
		"  e",
	).addWay("ab", "highway=primary name=near").addWay("bc", "highway=primary name=crossing").
		addWay("cd", "highway=primary name=beyond").addWay("be", "highway=residential name=village")

	var actualNames []string
	for _, road := range s.importRouter().ListRoads() {
		actualNames = append(actualNames, road.Name)
	}

	assert.Equal(t, []string{"near", "crossing"}, actualNames)
}

func TestOnlyLandmarksAreImportedFarFromTheCity(t *testing.T) {
	s := newSketch(t, 30_000, "a-bvsp--z").addWay("ab", "highway=primary").
		tagNode('v', "place=village name=village").tagNode('s', "railway=station name=station").
		tagNode('p', "amenity=pharmacy name=pharmacy").tagNode('z', "place=town name=beyond")
	file := s.importFile()

	for name, isExpected := range map[string]bool{"village": true, "station": true, "pharmacy": false, "beyond": false} {
		_, isFound := findEntry(file, name)
		assert.Equal(t, isExpected, isFound, name)
	}
}

func TestEntryOfABuildingIsAtItsCentre(t *testing.T) {
	const tags = "building=yes amenity=theatre name=Театр"
	newBuildingSketch := func() *sketch {
		return newSketch(t, 20,
			"a-----b",
			"  c-d",
			"   x",
			"  f-e",
		).addStreets("ab")
	}
	for name, s := range map[string]*sketch{
		"way":          newBuildingSketch().addWay("cdefc", tags),
		"multipolygon": newBuildingSketch().addWay("cde", "").addWay("efc", "").addRelation("type=multipolygon "+tags, "outer=cde outer=efc"),
	} {
		entry, isFound := findEntry(s.importFile(), "Театр")

		require.True(t, isFound, name)
		assert.Zero(t, geo.MeasureDistanceM(s.getPoint('x'), entry.Point), name)
	}
}

// newAirportSketch returns an aerodrome r that is 2 km from the only road.
func newAirportSketch(t *testing.T) *sketch {
	return newSketch(t, 500,
		"a---b---c",
		"      t",
		"",
		"",
		"    r",
	).addStreets("abc").tagNode('r', "aeroway=aerodrome iata=OBN name=Аэропорт")
}

func TestAirportEntryIsAtItsTerminal(t *testing.T) {
	s := newAirportSketch(t).tagNode('t', "aeroway=terminal")

	entry, _ := findEntry(s.importFile(), "Аэропорт")

	assert.Equal(t, s.getPoint('t'), entry.Point)
}

func TestAirportEntryWithNoTerminalIsOnTheNearestRoad(t *testing.T) {
	s := newAirportSketch(t)

	entry, _ := findEntry(s.importFile(), "Аэропорт")

	assert.Zero(t, geo.MeasureDistanceM(s.getPoint('b'), entry.Point))
}
