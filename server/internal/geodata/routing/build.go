package routing

import (
	"sync"

	orbgeo "github.com/paulmach/orb/geo"

	"porukam/server/internal/geodata/contraction"
)

// builder holds what BuildGraph needs beyond the Graph itself.
type builder struct {
	graph     *Graph
	ways      []Way
	junctions map[int64]*junction
	// heads holds the junction at which each original edge ends.
	heads []*junction
}

// junction is a node at which segments end.
type junction struct {
	Node
	// edges holds the original edges that start here, including those closed to cars.
	edges []edgeID
}

// BuildGraph prepares network for queries.
func BuildGraph(network Network) *Graph {
	b := &builder{graph: &Graph{}, ways: network.Ways, junctions: findJunctions(network.Ways)}
	for index := range network.Ways {
		b.addWay(&network.Ways[index])
	}
	b.addTurns(b.findForbiddenPaths(network.Restrictions))

	graph := b.graph
	graph.markConnectedSegments()
	var group sync.WaitGroup
	for policy := range servicePolicyCount {
		group.Go(func() { graph.Hierarchies[policy] = contraction.Build(int(graph.countEdges()), graph.listArcs(policy)) })
	}
	group.Wait()
	return graph
}

// findJunctions returns the nodes that end a way, occur more than once, or hold a barrier or a gate.
func findJunctions(ways []Way) map[int64]*junction {
	junctions := map[int64]*junction{}
	isVisited := map[int64]bool{}
	for _, way := range ways {
		for index, node := range way.Nodes {
			isWayEnd := index == 0 || index == len(way.Nodes)-1
			if isWayEnd || isVisited[node.ID] || node.Control == ControlBarrier || node.Control == ControlGate {
				junctions[node.ID] = &junction{Node: node}
			}
			isVisited[node.ID] = true
		}
	}
	return junctions
}

func (b *builder) addWay(way *Way) {
	b.graph.Ways = append(b.graph.Ways, way.Attributes)
	start := 0
	for end := 1; end < len(way.Nodes); end++ {
		if b.junctions[way.Nodes[end].ID] != nil {
			b.addSegment(way, way.Nodes[start:end+1])
			start = end
		}
	}
}

func (b *builder) addSegment(way *Way, nodes []Node) {
	graph := b.graph
	firstCoordinate := int32(len(graph.Coordinates))
	lengthM := 0.0
	for index, node := range nodes {
		graph.Coordinates = append(graph.Coordinates, newCoordinate(node.Point))
		if index > 0 {
			lengthM += orbgeo.DistanceHaversine(nodes[index-1].Point.ToOrb(), node.Point.ToOrb())
		}
	}

	edge := getForwardEdge(int32(len(graph.Segments)))
	graph.Segments = append(graph.Segments, segment{
		WayIndex:        int32(len(graph.Ways) - 1),
		FirstCoordinate: firstCoordinate,
		LastCoordinate:  int32(len(graph.Coordinates) - 1),
		LengthM:         float32(lengthM),
		Cost:            calculateSegmentCost(way, nodes, lengthM),
	})
	start, end := b.junctions[nodes[0].ID], b.junctions[nodes[len(nodes)-1].ID]
	start.edges = append(start.edges, edge)
	end.edges = append(end.edges, getReverseEdge(edge))
	b.heads = append(b.heads, end, start)
}

// listArcs returns one arc per turn. It leads from the start of one edge to the start of the next.
func (g *Graph) listArcs(policy servicePolicy) []contraction.Arc {
	arcs := make([]contraction.Arc, 0, len(g.Turns))
	for edge := range g.countEdges() {
		for _, turn := range g.listTurns(edge) {
			arcs = append(arcs, contraction.Arc{From: edge, To: turn.To, Weight: g.getSegment(edge).Cost.Weight + turn.getWeight(policy)})
		}
	}
	return arcs
}
