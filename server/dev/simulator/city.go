package simulator

import (
	"context"
	"math/rand/v2"
	"slices"

	"github.com/jonboulle/clockwork"
	orbgeo "github.com/paulmach/orb/geo"

	"porukam/server/api"
	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
	"porukam/server/internal/place"
)

const (
	passengerCount   = 2
	maxSnapDistanceM = 200_000
)

var ratingComments = []string{"", "", "Спасибо, доехали быстро", "Чистая машина, вежливый водитель"}

type participant interface {
	step(ctx context.Context, demand demand) error
}

type city struct {
	dataset *geodata.Dataset
	// center is on a road.
	center       geo.Point
	clock        clockwork.Clock
	random       *rand.Rand
	participants []participant
}

// openCity signs in the participants of a city, and creates their accounts on first use.
func (s *Simulator) openCity(ctx context.Context, cityID string) (*city, error) {
	areas := geodata.ListAreas()
	cityIndex := slices.IndexFunc(areas, func(area geodata.Area) bool { return area.CityID == cityID })
	opened := &city{dataset: s.server.Datasets[cityID], clock: s.server.Clock, random: s.random}
	opened.center, _ = opened.dataset.Router.SnapToRoadWithin(areas[cityIndex].Center, maxSnapDistanceM)

	var passengers, drivers []account
	for index := range passengerCount {
		account, err := s.signInPassenger(ctx, cityID, cityIndex, index)
		if err != nil {
			return nil, err
		}
		passengers = append(passengers, account)
		opened.participants = append(opened.participants, newPassenger(opened, account, index))
	}
	for index := range s.driverCount {
		account, err := s.signInDriver(ctx, cityID, cityIndex, index)
		if err != nil {
			return nil, err
		}
		drivers = append(drivers, account)
		opened.participants = append(opened.participants, &driver{city: opened, account: account, index: index})
	}
	return opened, s.createPastRides(ctx, opened, passengers, drivers)
}

// PickRoadPoint returns the road point nearest to a random point between minDistanceM and maxDistanceM from center.
func PickRoadPoint(random *rand.Rand, dataset *geodata.Dataset, center geo.Point, minDistanceM, maxDistanceM float64) geo.Point {
	distanceM := minDistanceM + random.Float64()*(maxDistanceM-minDistanceM)
	point := geo.FromOrb(orbgeo.PointAtBearingAndDistance(center.ToOrb(), random.Float64()*360, distanceM))
	snapped, _ := dataset.Router.SnapToRoadWithin(point, maxSnapDistanceM)
	return snapped
}

func (c *city) pickPoint(center geo.Point, minDistanceM, maxDistanceM float64) geo.Point {
	return PickRoadPoint(c.random, c.dataset, center, minDistanceM, maxDistanceM)
}

// pickTrip returns two labelled road points: a pickup near center and a dropoff about a minute of preview driving away.
func (c *city) pickTrip(center geo.Point) api.QuoteRequest {
	pickup := c.pickPoint(center, 300, 900)
	return api.QuoteRequest{Pickup: c.labelPoint(pickup), Dropoff: c.labelPoint(c.pickPoint(pickup, 900, 1600))}
}

func (c *city) labelPoint(point geo.Point) api.Place {
	return api.Place{Label: place.ReverseGeocode(c.dataset, point).Label, Lat: point.Lat, Lon: point.Lon}
}

// pickPrice returns a multiple of 10 a little above the suggested fare.
func (c *city) pickPrice(quote api.Quote) int {
	return (quote.SuggestedFare/10 + 1 + c.random.IntN(8)) * 10
}

// pickRating gives four stars to one ride in six, and five to the others.
func (c *city) pickRating() api.RatingRequest {
	if c.random.IntN(6) == 0 {
		return api.RatingRequest{Stars: 4}
	}
	rating := api.RatingRequest{Stars: 5}
	if comment := ratingComments[c.random.IntN(len(ratingComments))]; comment != "" {
		rating.Comment = &comment
	}
	return rating
}

func toPoint(place api.Place) geo.Point {
	return geo.Point{Lat: place.Lat, Lon: place.Lon}
}
