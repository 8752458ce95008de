package geo

import (
	"math"

	"github.com/paulmach/orb"
)

const metresPerDegreeLat = orb.EarthRadius * math.Pi / 180

// Plane is the equirectangular projection around an origin, in metres to the east (x) and north (y).
type Plane struct {
	origin             Point
	metresPerDegreeLon float64
}

// NewPlane returns the projection around origin.
func NewPlane(origin Point) Plane {
	return Plane{origin: origin, metresPerDegreeLon: metresPerDegreeLat * math.Cos(origin.Lat*math.Pi/180)}
}

// FromPoint projects point.
func (p Plane) FromPoint(point Point) (x, y float64) {
	return (point.Lon - p.origin.Lon) * p.metresPerDegreeLon, (point.Lat - p.origin.Lat) * metresPerDegreeLat
}

// ToPoint inverts FromPoint.
func (p Plane) ToPoint(x, y float64) Point {
	return Point{Lat: p.origin.Lat + y/metresPerDegreeLat, Lon: p.origin.Lon + x/p.metresPerDegreeLon}
}
