package order

import (
	"bytes"
	"context"
	"errors"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/internal/database"
	"porukam/server/internal/event"
	"porukam/server/internal/geo"
	"porukam/server/internal/model"
)

// positionBatchSize bounds how long presences stay locked and how many events one notification carries.
const positionBatchSize = 200

type positionReport struct {
	driverID   uuid.UUID
	position   api.Position
	recordedAt time.Time
}

// positionBuffer holds each driver's latest position until the next dispatch cycle.
type positionBuffer struct {
	mutex   sync.Mutex
	reports map[uuid.UUID]positionReport
}

func (b *positionBuffer) addReport(report positionReport) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.reports == nil {
		b.reports = map[uuid.UUID]positionReport{}
	}
	b.reports[report.driverID] = report
}

func (b *positionBuffer) takeReports() []positionReport {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	reports := slices.AppendSeq(make([]positionReport, 0, len(b.reports)), maps.Values(b.reports))
	clear(b.reports)
	return reports
}

// RecordPosition buffers a position from any user's socket. It is stored only for a driver who is online or on a trip.
func (s *Service) RecordPosition(driverID uuid.UUID, position api.Position) {
	s.positions.addReport(positionReport{driverID, position, s.getTime()})
}

// flushPositions drops what it cannot store, since every driver reports again within seconds.
func (s *Service) flushPositions(ctx context.Context) error {
	reports := s.positions.takeReports()
	// Ids grow with time, so a batch of adjacent ids touches few pages of the table and its index.
	slices.SortFunc(reports, func(left, right positionReport) int { return bytes.Compare(left.driverID[:], right.driverID[:]) })
	var errs []error
	for batch := range slices.Chunk(reports, positionBatchSize) {
		errs = append(errs, s.storePositions(ctx, batch))
	}
	return errors.Join(errs...)
}

// storePositions writes the reports and sends driver:location to the parties of the affected trips.
func (s *Service) storePositions(ctx context.Context, reports []positionReport) error {
	count := len(reports)
	driverIDs, times := make([]uuid.UUID, count), make([]time.Time, count)
	lats, lons, headings := make([]float64, count), make([]float64, count), make([]*float64, count)
	for index, report := range reports {
		driverIDs[index], times[index] = report.driverID, report.recordedAt
		lats[index], lons[index], headings[index] = report.position.Lat, report.position.Lon, report.position.Heading
	}

	db := s.DB.WithContext(ctx)
	var trips []tripPosition
	err := db.Raw(`
		WITH locked AS (
			SELECT reports.*
			FROM unnest(?::uuid[], ?::float8[], ?::float8[], ?::float8[], ?::timestamptz[]) AS reports (driver_id, lat, lon, heading, recorded_at)
			JOIN driver_presences AS presences USING (driver_id)
			WHERE last_seen_at <= recorded_at
				AND (online OR EXISTS (`+selectActiveTrip+`))
			ORDER BY driver_id FOR NO KEY UPDATE OF presences
		), stored AS (
			UPDATE driver_presences AS presences
			SET lat = locked.lat, lon = locked.lon, heading = locked.heading, last_seen_at = locked.recorded_at
			FROM locked WHERE presences.driver_id = locked.driver_id
			RETURNING presences.*
		)
		SELECT `+tripPositionColumns+` FROM stored AS presences, LATERAL (`+selectActiveTrip+`) AS orders`,
		database.NewArray(driverIDs), database.NewArray(lats), database.NewArray(lons),
		database.NewArray(headings), database.NewArray(times)).Find(&trips).Error
	if err != nil {
		return err
	}

	var events []event.Event
	for _, trip := range trips {
		events = append(events, event.New(event.DriverLocation, s.buildDriverLocation(trip), trip.PassengerID, trip.DriverID))
	}
	return event.Publish(db, events...)
}

// tripPosition is an active trip with its driver's last position.
type tripPosition struct {
	OrderID     uuid.UUID
	PassengerID uuid.UUID
	DriverID    uuid.UUID
	CityID      string
	Status      api.OrderStatus
	Pickup      geo.Point `gorm:"embedded;embeddedPrefix:pickup_"`
	Dropoff     geo.Point `gorm:"embedded;embeddedPrefix:dropoff_"`
	Point       geo.Point `gorm:"embedded"`
	Heading     *float64
	LastSeenAt  time.Time
}

const tripPositionColumns = `orders.id AS order_id, passenger_id, orders.driver_id, orders.city_id, status,
	pickup_lat, pickup_lon, dropoff_lat, dropoff_lon, lat, lon, heading, last_seen_at`

// FindDriverLocation returns the last position of an order's driver, however old, or nil when the order is not an active trip.
func (s *Service) FindDriverLocation(ctx context.Context, userID, orderID uuid.UUID) (*api.DriverLocation, error) {
	db := s.DB.WithContext(ctx)
	if _, _, err := findOwnOrder(db, userID, orderID); err != nil {
		return nil, err
	}
	var trips []tripPosition
	err := db.Model(&model.Order{}).Select(tripPositionColumns).Joins("JOIN driver_presences USING (driver_id)").
		Find(&trips, "orders.id = ? AND finished_at IS NULL", orderID).Error
	if err != nil || len(trips) == 0 {
		return nil, err
	}
	return new(s.buildDriverLocation(trips[0])), nil
}

// buildDriverLocation leaves the route out when the driver is too far from a road to have one.
func (s *Service) buildDriverLocation(trip tripPosition) api.DriverLocation {
	location := api.DriverLocation{OrderID: trip.OrderID, Lat: trip.Point.Lat, Lon: trip.Point.Lon, Heading: trip.Heading, RecordedAt: trip.LastSeenAt}
	target := trip.Pickup
	if trip.Status == api.OrderStatusOnTrip {
		target = trip.Dropoff
	}
	if dataset, isOpen := s.Cities.Datasets[trip.CityID]; isOpen {
		if route, err := dataset.Router.FindRoute(trip.Point, target); err == nil {
			location.Route = &api.Route{DistanceM: route.DistanceM, DurationS: route.DurationS, Polyline: route.EncodePolyline()}
		}
	}
	return location
}
