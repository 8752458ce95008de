package routing

import (
	"math"
	"math/rand/v2"
	"slices"
	"sync"
	"testing"

	orbgeo "github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porukam/server/dev/property"
	"porukam/server/internal/geo"
)

const (
	gridSize     = 5
	gridStepDeg  = 0.002
	queryCount   = 10
	noPathWeight = math.MaxInt32
)

// drawRandom returns a uniform generator: rapid's own prefer small values, which would give near-empty towns.
func drawRandom(t *rapid.T) *rand.Rand {
	return rand.New(rand.NewPCG(rapid.Uint64().Draw(t, "seed"), 0))
}

func generatePoint(random *rand.Rand) geo.Point {
	const sizeDeg = (gridSize - 1) * gridStepDeg
	return geo.Point{Lat: 55 + sizeDeg*random.Float64(), Lon: 37 + sizeDeg*random.Float64()}
}

// generateNetwork returns a grid with one bent way per side of a cell, and random rules of every kind.
func generateNetwork(random *rand.Rand) Network {
	controls := append(make([]Control, 12), ControlTrafficSignals, ControlGate, ControlBarrier)
	uses := append(make([]Use, 6), UseService, UseService, UseDestination)
	nodes := make([]Node, gridSize*gridSize)
	for index := range nodes {
		point := geo.Point{Lat: 55 + gridStepDeg*float64(index/gridSize), Lon: 37 + gridStepDeg*float64(index%gridSize)}
		nodes[index] = Node{ID: int64(index), Point: point, Control: controls[random.IntN(len(controls))]}
	}

	var network Network
	addWay := func(from, to Node) {
		id, direction := int64(len(network.Ways)), random.IntN(8)
		bend := geo.Point{Lat: (from.Point.Lat+to.Point.Lat)/2 + gridStepDeg/10, Lon: (from.Point.Lon+to.Point.Lon)/2 + gridStepDeg/10}
		network.Ways = append(network.Ways, Way{
			ID:         id,
			Nodes:      []Node{from, {ID: -1 - id, Point: bend}, to},
			Attributes: Attributes{AllowsForward: direction != 0, AllowsBackward: direction != 1, Use: uses[random.IntN(len(uses))]},
			SpeedKmh:   10 + 80*random.Float64(),
		})
	}
	for index, node := range nodes {
		if index%gridSize > 0 {
			addWay(nodes[index-1], node)
		}
		if index >= gridSize {
			addWay(nodes[index-gridSize], node)
		}
	}
	for range 25 {
		network.Restrictions = append(network.Restrictions, generateRestriction(random, network.Ways))
	}
	return network
}

// generateRestriction follows a random walk over two to four different ways.
func generateRestriction(random *rand.Rand, ways []Way) Restriction {
	from := ways[random.IntN(len(ways))]
	viaNodeID := from.Nodes[2*random.IntN(2)].ID
	wayIDs, nodeID := []int64{from.ID}, viaNodeID
	for range 1 + random.IntN(3) {
		candidates := slices.DeleteFunc(slices.Clone(ways), func(way Way) bool {
			return slices.Contains(wayIDs, way.ID) || way.Nodes[0].ID != nodeID && way.Nodes[2].ID != nodeID
		})
		next := candidates[random.IntN(len(candidates))]
		wayIDs = append(wayIDs, next.ID)
		nodeID = next.Nodes[0].ID + next.Nodes[2].ID - nodeID
	}
	last := len(wayIDs) - 1
	return Restriction{FromWayID: from.ID, ViaNodeID: viaNodeID, ViaWayIDs: wayIDs[1:last], ToWayID: wayIDs[last], IsMandatory: random.IntN(8) == 0}
}

// findWeightByDijkstra searches the turns directly, with no hierarchy. Its labels are weights at the start of an edge.
func findWeightByDijkstra(graph *Graph, origins, destinations []edgePosition, policy servicePolicy) int32 {
	best := int32(noPathWeight)
	weights := slices.Repeat([]int32{noPathWeight}, int(graph.countEdges()))
	isSettled := make([]bool, len(weights))
	leaveEdge := func(edge edgeID, startProgress float64, weight int32) {
		segmentCost := graph.getSegment(edge).Cost
		for _, destination := range destinations {
			if destination.edge == graph.getOriginalEdge(edge) && destination.progress >= startProgress {
				best = min(best, weight+segmentCost.scale(destination.progress-startProgress).Weight)
			}
		}
		for _, turn := range graph.listTurns(edge) {
			weights[turn.To] = min(weights[turn.To], weight+segmentCost.scale(1-startProgress).Weight+turn.getWeight(policy))
		}
	}
	for _, origin := range origins {
		leaveEdge(origin.edge, origin.progress, 0)
	}
	for {
		nearest := -1
		for edge, weight := range weights {
			if !isSettled[edge] && weight != noPathWeight && (nearest < 0 || weight < weights[nearest]) {
				nearest = edge
			}
		}
		if nearest < 0 {
			return best
		}
		isSettled[nearest] = true
		leaveEdge(edgeID(nearest), 0, weights[nearest])
	}
}

func calculatePathWeight(graph *Graph, p *path, policy servicePolicy) int32 {
	if p == nil {
		return noPathWeight
	}
	var weight int32
	for index, edge := range p.edges {
		weight += graph.getSegment(edge).Cost.scale(p.getUsedFraction(index)).Weight
		if index > 0 {
			weight += graph.findTurn(p.edges[index-1], edge).getWeight(policy)
		}
	}
	return weight
}

func TestBestPathWeighsTheSameAsDijkstra(t *testing.T) {
	property.Check(t, 40, func(t *rapid.T) {
		random := drawRandom(t)
		router := NewRouter(BuildGraph(generateNetwork(random)))
		for range queryCount {
			origins, destinations := router.findEdgePositions(generatePoint(random)), router.findEdgePositions(generatePoint(random))
			for policy := range servicePolicyCount {
				expectedWeight := findWeightByDijkstra(router.graph, origins, destinations, policy)
				actualWeight := calculatePathWeight(router.graph, router.findBestPath(origins, destinations, policy), policy)
				require.Equal(t, expectedWeight, actualWeight)
			}
		}
	})
}

func TestPathContainsNoProhibitedManoeuvre(t *testing.T) {
	property.Check(t, 40, func(t *rapid.T) {
		random := drawRandom(t)
		network := generateNetwork(random)
		router := NewRouter(BuildGraph(network))
		for range queryCount {
			found, err := router.findPath(generatePoint(random), generatePoint(random))
			require.NoError(t, err)
			var wayIDs []int64
			for _, edge := range found.edges {
				wayIDs = append(wayIDs, network.Ways[router.graph.getSegment(edge).WayIndex].ID)
			}
			for _, restriction := range network.Restrictions {
				manoeuvre := slices.Concat([]int64{restriction.FromWayID}, restriction.ViaWayIDs, []int64{restriction.ToWayID})
				for start := 0; !restriction.IsMandatory && start+len(manoeuvre) <= len(wayIDs); start++ {
					require.NotEqual(t, manoeuvre, wayIDs[start:start+len(manoeuvre)])
				}
			}
		}
	})
}

func TestGeometryIsAsLongAsTheReportedDistance(t *testing.T) {
	property.Check(t, 40, func(t *rapid.T) {
		random := drawRandom(t)
		router := NewRouter(BuildGraph(generateNetwork(random)))
		for range queryCount {
			route, err := router.FindRoute(generatePoint(random), generatePoint(random))
			require.NoError(t, err)
			lengthM := 0.0
			for index := 1; index < len(route.Points); index++ {
				lengthM += orbgeo.DistanceHaversine(route.Points[index-1].ToOrb(), route.Points[index].ToOrb())
			}
			require.InDelta(t, route.DistanceM, lengthM, 1)
		}
	})
}

func TestConcurrentEstimatesEqualTheRouteDurations(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	router := NewRouter(BuildGraph(generateNetwork(random)))
	var group sync.WaitGroup
	for range 50 {
		from, to := generatePoint(random), generatePoint(random)
		route, err := router.FindRoute(from, to)
		require.NoError(t, err)
		group.Go(func() {
			actualDurationS, err := router.EstimateDurationS(from, to)
			assert.NoError(t, err)
			assert.Equal(t, route.DurationS, actualDurationS)
		})
	}
	group.Wait()
}
