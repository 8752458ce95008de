package routing

import "porukam/server/internal/geo"

// Network is the input of BuildGraph. Ways connect where they share a node ID.
type Network struct {
	Ways         []Way
	Restrictions []Restriction
}

// Way is a road with at least two nodes.
type Way struct {
	ID    int64
	Nodes []Node
	Attributes
	SpeedKmh float64
}

// Attributes are the properties of a way that do not depend on its geometry.
type Attributes struct {
	Name string
	// Class is the Road.Class of the way.
	Class string
	// AllowsForward and AllowsBackward are relative to the order of the way's nodes.
	AllowsForward, AllowsBackward bool
	Use                           Use
	IsFerry                       bool
	IsWinterRoad                  bool
}

// Use says which routes may include a way.
type Use uint8

// The values of Use, from the least to the most restricted. Any way is used where no other one leads to the destination.
const (
	// UsePublic is for every route.
	UsePublic Use = iota
	// UseService is for routes that start or end nearby.
	UseService
	// UseDestination is for routes that start or end on the way or behind it.
	UseDestination
)

// Node is a point of a way.
type Node struct {
	ID      int64
	Point   geo.Point
	Control Control
}

// Control is what a car meets at a node.
type Control uint8

// The values of Control. A gate opens for local traffic only; a barrier never opens.
const (
	ControlNone Control = iota
	ControlTrafficSignals
	ControlGate
	ControlBarrier
)

// Restriction forbids the manoeuvre from one way to another or, if IsMandatory, forbids every other one.
// The manoeuvre passes ViaWayIDs if there are any, and ViaNodeID otherwise.
type Restriction struct {
	FromWayID   int64
	ViaNodeID   int64
	ViaWayIDs   []int64
	ToWayID     int64
	IsMandatory bool
}
