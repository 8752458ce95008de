// Package geo holds the coordinate types and the distance formula that all packages share.
package geo

import (
	"math"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
)

// Point is a WGS 84 coordinate in degrees.
type Point struct {
	Lat float64
	Lon float64
}

// Place is a labelled coordinate.
type Place struct {
	Label string
	Point
}

// Box is the area between two corners.
type Box struct {
	Min Point
	Max Point
}

// MeasureDistanceM returns the haversine distance in whole metres. It equals geolib's getDistance.
func MeasureDistanceM(from, to Point) int {
	return int(math.Round(orbgeo.DistanceHaversine(from.ToOrb(), to.ToOrb())))
}

// NewBoxAround returns a box that contains every point whose MeasureDistanceM from center is at most radiusM.
func NewBoxAround(center Point, radiusM int) Box {
	const roundingMarginM = 1
	bound := orbgeo.NewBoundAroundPoint(center.ToOrb(), float64(radiusM+roundingMarginM))
	return Box{Min: FromOrb(bound.Min), Max: FromOrb(bound.Max)}
}

// ToOrb converts the point to orb's longitude-first representation.
func (p Point) ToOrb() orb.Point {
	return orb.Point{p.Lon, p.Lat}
}

// FromOrb converts a point from orb's longitude-first representation.
func FromOrb(point orb.Point) Point {
	return Point{Lat: point.Lat(), Lon: point.Lon()}
}
