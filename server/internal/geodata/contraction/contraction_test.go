package contraction

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porukam/server/dev/property"
)

type problem struct {
	vertexCount      int
	arcs             []Arc
	sources, targets []Endpoint
}

// drawProblem includes loops, parallel arcs, zero weights and unreachable vertices.
func drawProblem(t *rapid.T) problem {
	vertexCount := rapid.IntRange(1, 60).Draw(t, "vertexCount")
	vertex, weight := rapid.Int32Range(0, int32(vertexCount-1)), rapid.Int32Range(0, 50)
	arc := rapid.Custom(func(t *rapid.T) Arc {
		return Arc{From: vertex.Draw(t, "from"), To: vertex.Draw(t, "to"), Weight: weight.Draw(t, "weight")}
	})
	endpoints := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) Endpoint {
		return Endpoint{Vertex: vertex.Draw(t, "vertex"), Weight: weight.Draw(t, "weight")}
	}), 1, 3)
	return problem{
		vertexCount: vertexCount,
		arcs:        rapid.SliceOfN(arc, 3*vertexCount, 5*vertexCount).Draw(t, "arcs"),
		sources:     endpoints.Draw(t, "sources"),
		targets:     endpoints.Draw(t, "targets"),
	}
}

// findWeightByDijkstra is the textbook algorithm with no heap. It returns infiniteWeight if there is no path.
func findWeightByDijkstra(p problem) int32 {
	tentative, settled := map[int32]int32{}, map[int32]int32{}
	relax := func(vertex, weight int32) {
		_, isSettled := settled[vertex]
		if known, isReached := tentative[vertex]; !isSettled && (!isReached || weight < known) {
			tentative[vertex] = weight
		}
	}
	for _, source := range p.sources {
		relax(source.Vertex, source.Weight)
	}
	for len(tentative) > 0 {
		nearest, nearestWeight := noVertex, infiniteWeight
		for vertex, weight := range tentative {
			if weight < nearestWeight {
				nearest, nearestWeight = vertex, weight
			}
		}
		delete(tentative, nearest)
		settled[nearest] = nearestWeight
		for _, arc := range p.arcs {
			if arc.From == nearest {
				relax(arc.To, nearestWeight+arc.Weight)
			}
		}
	}
	best := infiniteWeight
	for _, target := range p.targets {
		if weight, isReached := settled[target.Vertex]; isReached {
			best = min(best, weight+target.Weight)
		}
	}
	return best
}

func TestPathWeightEqualsDijkstra(t *testing.T) {
	property.Check(t, 100, func(t *rapid.T) {
		p := drawProblem(t)
		expectedWeight := findWeightByDijkstra(p)

		path, isFound := NewSearcher(Build(p.vertexCount, p.arcs)).FindPath(p.sources, p.targets)

		require.Equal(t, expectedWeight != infiniteWeight, isFound)
		if isFound {
			assert.Equal(t, expectedWeight, path.Weight)
		}
	})
}

func TestPathConsistsOfInputArcsThatSumToItsWeight(t *testing.T) {
	property.Check(t, 100, func(t *rapid.T) {
		p := drawProblem(t)
		path, isFound := NewSearcher(Build(p.vertexCount, p.arcs)).FindPath(p.sources, p.targets)
		if !isFound {
			t.Skip("no path")
		}

		source, target := p.sources[path.SourceIndex], p.targets[path.TargetIndex]
		assert.Equal(t, source.Vertex, path.Vertices[0])
		assert.Equal(t, target.Vertex, path.Vertices[len(path.Vertices)-1])
		actualWeight := source.Weight + target.Weight
		for index := 1; index < len(path.Vertices); index++ {
			var weights []int32
			for _, arc := range p.arcs {
				if arc.From == path.Vertices[index-1] && arc.To == path.Vertices[index] {
					weights = append(weights, arc.Weight)
				}
			}
			require.NotEmpty(t, weights)
			actualWeight += slices.Min(weights)
		}
		assert.Equal(t, path.Weight, actualWeight)
	})
}

func TestRepeatedTargetsGiveTheWeightsOfDijkstra(t *testing.T) {
	property.Check(t, 100, func(t *rapid.T) {
		p := drawProblem(t)
		searcher := NewSearcher(Build(p.vertexCount, p.arcs))

		for vertex := range int32(p.vertexCount) {
			p.sources = []Endpoint{{Vertex: vertex}}
			expectedWeight := findWeightByDijkstra(p)

			path, isFound := searcher.FindPath(p.sources, p.targets)

			require.Equal(t, expectedWeight != infiniteWeight, isFound)
			if isFound {
				require.Equal(t, expectedWeight, path.Weight)
			}
		}
	})
}

func TestSearcherKeepsNoStateForOtherTargets(t *testing.T) {
	searcher := NewSearcher(Build(3, []Arc{{From: 0, To: 1, Weight: 5}, {From: 1, To: 2, Weight: 5}}))
	_, isFound := searcher.FindPath([]Endpoint{{Vertex: 0}}, []Endpoint{{Vertex: 2}})
	require.True(t, isFound)

	_, isFound = searcher.FindPath([]Endpoint{{Vertex: 2}}, []Endpoint{{Vertex: 0}})

	assert.False(t, isFound)
}
