package geodata

import (
	"math/rand"
	"reflect"
	"strconv"
	"testing"
	"testing/quick"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geodata/contraction"
	"porukam/server/internal/geodata/routing"
	"porukam/server/internal/geodata/search"
)

// The graph is filled by reflection, so the test fails when listSections lacks a new field.
func TestWrittenFileReadsBackEqual(t *testing.T) {
	random := rand.New(rand.NewSource(1))
	graph, _ := quick.Value(reflect.TypeFor[routing.Graph](), random)
	expected := &File{
		CityID: "ryazan", IsDemo: true, ImportedAt: time.Unix(1e9, 0).UTC(), RoadCount: 1, AddressCount: 2,
		Graph: new(graph.Interface().(routing.Graph)),
	}
	for index := range expected.Graph.Hierarchies {
		hierarchy, _ := quick.Value(reflect.TypeFor[contraction.Hierarchy](), random)
		expected.Graph.Hierarchies[index] = new(hierarchy.Interface().(contraction.Hierarchy))
	}
	for index := range chunkLength + 1 {
		expected.Entries = append(expected.Entries, search.Entry{HouseNumber: strconv.Itoa(index)})
	}
	directory := t.TempDir()

	require.NoError(t, WriteFile(directory, expected))
	actual, err := ReadFile(directory, "ryazan")

	require.NoError(t, err)
	assert.True(t, reflect.DeepEqual(expected, actual))
}
