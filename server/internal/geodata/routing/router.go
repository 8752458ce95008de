// Package routing finds routes for cars. BuildGraph runs at import; a Router answers queries on its result.
package routing

import (
	"errors"
	"fmt"
	"math"
	"slices"
	"sync"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/contraction"
)

// MaxSnapDistanceM is the greatest distance between an end of a route and the nearest road.
const MaxSnapDistanceM = 1000

// Errors of FindRoute and EstimateDurationS.
var (
	ErrOriginOffRoad      = fmt.Errorf("origin is over %d m from the nearest road", MaxSnapDistanceM)
	ErrDestinationOffRoad = fmt.Errorf("destination is over %d m from the nearest road", MaxSnapDistanceM)
	ErrNoRoute            = errors.New("no route connects origin and destination")
)

// Road is a line for drawing. Class is motorway, primary, secondary, street, service or ferry.
type Road struct {
	Class  string
	Name   string
	Points []geo.Point
}

// Router answers queries on one Graph. It is safe for concurrent use.
type Router struct {
	graph        *Graph
	snapper      *snapper
	copiesByEdge map[edgeID][]edgeID
	searchers    [servicePolicyCount]sync.Pool
}

// NewRouter indexes graph for queries.
func NewRouter(graph *Graph) *Router {
	router := &Router{graph: graph, snapper: newSnapper(graph), copiesByEdge: map[edgeID][]edgeID{}}
	for index, original := range graph.CopiedEdges {
		router.copiesByEdge[original] = append(router.copiesByEdge[original], graph.countOriginalEdges()+edgeID(index))
	}
	for policy, hierarchy := range graph.Hierarchies {
		router.searchers[policy].New = func() any { return contraction.NewSearcher(hierarchy) }
	}
	return router
}

// FindRoute returns the best route between the road points nearest to from and to.
func (r *Router) FindRoute(from, to geo.Point) (Route, error) {
	best, err := r.findPath(from, to)
	if err != nil {
		return Route{}, err
	}
	return r.graph.newRoute(best), nil
}

// EstimateDurationS returns the DurationS of FindRoute without building the geometry.
func (r *Router) EstimateDurationS(from, to geo.Point) (int, error) {
	best, err := r.findPath(from, to)
	if err != nil {
		return 0, err
	}
	return r.graph.calculateDurationS(best), nil
}

// SnapToRoad returns the nearest point on a connected road, or false if there is none within MaxSnapDistanceM.
func (r *Router) SnapToRoad(point geo.Point) (geo.Point, bool) {
	return r.SnapToRoadWithin(point, MaxSnapDistanceM)
}

// SnapToRoadWithin is SnapToRoad with another distance limit.
func (r *Router) SnapToRoadWithin(point geo.Point, maxDistanceM float64) (geo.Point, bool) {
	positions := r.snapper.findPositions(point, maxDistanceM)
	if len(positions) == 0 {
		return geo.Point{}, false
	}
	return positions[0].point, true
}

// FindRoadName returns the name of the nearest named, connected road within maxDistanceM of point, and the distance to it.
func (r *Router) FindRoadName(point geo.Point, maxDistanceM float64) (name string, distanceM int, isFound bool) {
	nearestM := maxDistanceM
	r.snapper.visitSegments(geo.NewPlane(point), maxDistanceM, func(candidate position) {
		if way := r.graph.getWay(getForwardEdge(candidate.segmentIndex)); way.Name != "" && candidate.distanceM <= nearestM {
			name, nearestM = way.Name, candidate.distanceM
		}
	})
	return name, int(math.Round(nearestM)), name != ""
}

// ListRoads returns one Road per imported way.
func (r *Router) ListRoads() []Road {
	roads := make([]Road, len(r.graph.Ways))
	for _, segment := range r.graph.Segments {
		road, way := &roads[segment.WayIndex], r.graph.Ways[segment.WayIndex]
		road.Class, road.Name = way.Class, way.Name
		coordinates := r.graph.listCoordinates(&segment)
		if len(road.Points) > 0 {
			coordinates = coordinates[1:]
		}
		for _, coordinate := range coordinates {
			road.Points = append(road.Points, coordinate.toPoint())
		}
	}
	return roads
}

func (r *Router) findPath(from, to geo.Point) (*path, error) {
	origins := r.findEdgePositions(from)
	if len(origins) == 0 {
		return nil, ErrOriginOffRoad
	}
	destinations := r.findEdgePositions(to)
	if len(destinations) == 0 {
		return nil, ErrDestinationOffRoad
	}

	best := r.findBestPath(origins, destinations, permitServiceShortcuts)
	if best == nil {
		return nil, ErrNoRoute
	}
	if r.graph.hasServiceShortcutMidRoute(best) {
		best = r.findBestPath(origins, destinations, avoidServiceShortcuts)
	}
	return best, nil
}

// findBestPath returns nil if there is no path.
func (r *Router) findBestPath(origins, destinations []edgePosition, policy servicePolicy) *path {
	best, bestWeight := r.findPathWithTurns(origins, destinations, policy)
	for _, origin := range origins {
		for _, destination := range destinations {
			if origin.edge != destination.edge || origin.progress > destination.progress {
				continue
			}
			direct := &path{origin: origin, destination: destination, edges: []edgeID{origin.edge}}
			if weight := r.graph.calculatePathCost(direct).Weight; weight <= bestWeight {
				best, bestWeight = direct, weight
			}
		}
	}
	return best
}

// findEdgePositions snaps point and returns the result once per permitted direction.
func (r *Router) findEdgePositions(point geo.Point) []edgePosition {
	positions := r.snapper.findPositions(point, MaxSnapDistanceM)
	result := make([]edgePosition, 0, 2*len(positions))
	for _, position := range positions {
		forward := getForwardEdge(position.segmentIndex)
		if r.graph.isOpen(forward) {
			result = append(result, edgePosition{position, forward, position.fraction})
		}
		if backward := getReverseEdge(forward); r.graph.isOpen(backward) {
			result = append(result, edgePosition{position, backward, 1 - position.fraction})
		}
	}
	return result
}

// findPathWithTurns returns the best path of at least two edges and its weight, or nil and the highest weight.
// The search starts after the first turn, so that it also finds a path that returns to its first edge.
func (r *Router) findPathWithTurns(origins, destinations []edgePosition, policy servicePolicy) (*path, int32) {
	const typicalCount = 8
	sources, sourcePositions := make([]contraction.Endpoint, 0, typicalCount), make([]edgePosition, 0, typicalCount)
	for _, origin := range origins {
		weight := r.graph.getSegment(origin.edge).Cost.scale(1 - origin.progress).Weight
		for _, turn := range r.graph.listTurns(origin.edge) {
			sources = append(sources, contraction.Endpoint{Vertex: turn.To, Weight: weight + turn.getWeight(policy)})
			sourcePositions = append(sourcePositions, origin)
		}
	}
	targets, targetPositions := make([]contraction.Endpoint, 0, typicalCount), make([]edgePosition, 0, typicalCount)
	for _, destination := range destinations {
		weight := r.graph.getSegment(destination.edge).Cost.scale(destination.progress).Weight
		for _, edge := range append([]edgeID{destination.edge}, r.copiesByEdge[destination.edge]...) {
			targets = append(targets, contraction.Endpoint{Vertex: edge, Weight: weight})
			targetPositions = append(targetPositions, destination)
		}
	}

	searcher := r.searchers[policy].Get().(*contraction.Searcher)
	defer r.searchers[policy].Put(searcher)
	found, isFound := searcher.FindPath(sources, targets)
	if !isFound {
		return nil, math.MaxInt32
	}
	origin := sourcePositions[found.SourceIndex]
	edges := slices.Concat([]edgeID{origin.edge}, found.Vertices)
	return &path{origin: origin, destination: targetPositions[found.TargetIndex], edges: edges}, found.Weight
}
