package simulator

import (
	"math"

	orbgeo "github.com/paulmach/orb/geo"

	"porukam/server/api"
	"porukam/server/internal/geo"
)

// car moves along a path at a constant speed.
type car struct {
	point    geo.Point
	heading  float64
	path     []geo.Point
	speedMPS float64
}

func (c *car) hasArrived() bool {
	return len(c.path) == 0
}

// move drives for one step.
func (c *car) move() {
	remainingM := c.speedMPS * StepInterval.Seconds()
	for ; len(c.path) > 0; c.path = c.path[1:] {
		from, to := c.point.ToOrb(), c.path[0].ToOrb()
		lengthM := orbgeo.DistanceHaversine(from, to)
		if lengthM > 0 {
			c.heading = math.Mod(orbgeo.Bearing(from, to)+360, 360)
		}
		if lengthM > remainingM {
			c.point = geo.FromOrb(orbgeo.PointAtBearingAndDistance(from, c.heading, remainingM))
			return
		}
		c.point, remainingM = c.path[0], remainingM-lengthM
	}
}

func (c *car) getPosition() api.Position {
	return api.Position{Lat: c.point.Lat, Lon: c.point.Lon, Heading: new(c.heading)}
}
