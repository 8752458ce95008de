// Package routing finds routes for cars.
package routing

import (
	"errors"

	"porukam/server/internal/geo"
)

// Errors of FindRoute and EstimateDurationS.
var (
	ErrOriginOffRoad      = errors.New("origin is over 1000 m from the nearest road")
	ErrDestinationOffRoad = errors.New("destination is over 1000 m from the nearest road")
	ErrNoRoute            = errors.New("no route connects origin and destination")
)

// Road is a line for drawing. Class is motorway, primary, secondary, street, service or ferry.
type Road struct {
	Class  string
	Name   string
	Points []geo.Point
}

// Graph is the stored form of a road network.
type Graph struct{ Roads []Road }

// Router answers queries on one Graph. It is safe for concurrent use.
type Router struct{ graph *Graph }

// NewRouter indexes graph for queries.
func NewRouter(graph *Graph) *Router { return &Router{graph: graph} }

// FindRoute returns the best route between the road points nearest to from and to.
func (r *Router) FindRoute(from, to geo.Point) (Route, error) { return Route{}, ErrNoRoute }

// EstimateDurationS returns the DurationS of FindRoute without building the geometry.
func (r *Router) EstimateDurationS(from, to geo.Point) (int, error) { return 0, ErrNoRoute }

// SnapToRoad returns the nearest point on a road, or false if there is none within 1000 m.
func (r *Router) SnapToRoad(point geo.Point) (geo.Point, bool) { return geo.Point{}, false }

// ListRoads returns every road.
func (r *Router) ListRoads() []Road { return r.graph.Roads }
