package order

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/database"
	"porukam/server/internal/geo"
	"porukam/server/internal/model"
)

// isActiveTrip is the predicate of the index orders_one_active_per_driver.
const isActiveTrip = "status IN ('accepted', 'driver_arriving', 'driver_arrived', 'on_trip')"

// selectActiveTrip is a subquery for the trip of a row named presences. OFFSET 0 keeps it one index lookup a driver:
// as a join, with statistics from a quiet hour, it would compare every driver with every trip.
const selectActiveTrip = "SELECT * FROM orders WHERE orders.driver_id = presences.driver_id AND " + isActiveTrip + " OFFSET 0"

// eligibleDriver is approved, online, seen within maxPositionAge and has no active trip.
type eligibleDriver struct {
	DriverID uuid.UUID
	Point    geo.Point `gorm:"embedded"`
	Heading  *float64
}

// queryEligibleDrivers is the only definition of eligibility. Callers add conditions on the presences table.
// Being online implies approval: SetPresence checks it, and every loss of approval calls TakeDriverOffline.
func (s *Service) queryEligibleDrivers(tx *gorm.DB) *gorm.DB {
	return tx.Table("driver_presences AS presences").Select("driver_id, lat, lon, heading").Where(`
		online AND last_seen_at > ?
		AND NOT EXISTS (`+selectActiveTrip+`)`,
		s.GetStalenessCutoff())
}

// GetStalenessCutoff returns the time at or before which a position is stale.
func (s *Service) GetStalenessCutoff() time.Time {
	return s.getTime().Add(-maxPositionAge)
}

func (s *Service) findEligibleDriversAround(tx *gorm.DB, center geo.Point, radiusM int) ([]eligibleDriver, error) {
	var drivers []eligibleDriver
	// The subquery hides the values from the planner, which then reuses one plan instead of making a new one for every order.
	err := s.queryEligibleDrivers(tx).
		Where("cell = ANY(ARRAY(SELECT unnest(?::integer[])))", database.NewArray(listCellsAround(center, radiusM))).Find(&drivers).Error
	return selectWithinRadius(drivers, center, radiusM), err
}

func (s *Service) findEligibleDrivers(tx *gorm.DB, driverIDs ...uuid.UUID) ([]eligibleDriver, error) {
	var drivers []eligibleDriver
	err := s.queryEligibleDrivers(tx).Where("driver_id IN ?", driverIDs).Find(&drivers).Error
	return drivers, err
}

// lockEligibleDrivers returns those of driverIDs who are eligible, and keeps them from other orders until the commit.
// The check is a statement of its own, so that it sees what the previous holder of a lock committed.
func (c *change) lockEligibleDrivers(driverIDs ...uuid.UUID) (model.IDList, error) {
	if err := lockPresences(c.tx, driverIDs...); err != nil {
		return nil, err
	}
	drivers, err := c.findEligibleDrivers(c.tx, driverIDs...)
	return listDriverIDs(drivers), err
}

// lockPresences takes the locks just before the next statement of tx.
func lockPresences(tx *gorm.DB, driverIDs ...uuid.UUID) error {
	return database.Defer(tx).Exec("SELECT FROM driver_presences WHERE driver_id IN ? ORDER BY driver_id FOR NO KEY UPDATE", driverIDs).Error
}

// describeIneligibility returns the error that tells a driver why they are not eligible.
func describeIneligibility(tx *gorm.DB, driverID uuid.UUID) error {
	if err := checkApproved(tx, driverID); err != nil {
		return err
	}
	account, err := loadAccountState(tx, driverID)
	if err != nil {
		return err
	}
	if account.HasActiveOrder {
		return apperror.New(api.ErrorCodeDriverBusy, "the driver has an active trip")
	}
	return apperror.New(api.ErrorCodeDriverOffline, "the driver is offline or has reported no position for %s", maxPositionAge)
}

func checkApproved(tx *gorm.DB, driverID uuid.UUID) error {
	var profile model.DriverProfile
	if err := tx.Select("status").Find(&profile, "user_id = ?", driverID).Error; err != nil {
		return err
	}
	if profile.Status != api.DriverStatusApproved {
		return apperror.New(api.ErrorCodeDriverNotApproved, "the driver is not approved")
	}
	return nil
}

// selectNewRecipients returns the drivers who should have the order in their feed and do not have it yet.
func selectNewRecipients(order model.Order, drivers []eligibleDriver) []eligibleDriver {
	return slices.DeleteFunc(selectWithinRadius(drivers, toPoint(order.Pickup), order.RadiusM), func(driver eligibleDriver) bool {
		isExcluded := order.ExcludedDriverID != nil && *order.ExcludedDriverID == driver.DriverID
		return isExcluded || driver.DriverID == order.PassengerID || slices.Contains(order.RecipientIDs, driver.DriverID)
	})
}

func selectWithinRadius(drivers []eligibleDriver, center geo.Point, radiusM int) []eligibleDriver {
	// The box spares most drivers the trigonometry of the exact distance.
	box := geo.NewBoxAround(center, radiusM)
	var selected []eligibleDriver
	for _, driver := range drivers {
		point := driver.Point
		isInBox := point.Lat >= box.Min.Lat && point.Lat <= box.Max.Lat && point.Lon >= box.Min.Lon && point.Lon <= box.Max.Lon
		if isInBox && geo.MeasureDistanceM(center, point) <= radiusM {
			selected = append(selected, driver)
		}
	}
	return selected
}

func listDriverIDs(drivers []eligibleDriver) model.IDList {
	driverIDs := make(model.IDList, len(drivers))
	for index, driver := range drivers {
		driverIDs[index] = driver.DriverID
	}
	return driverIDs
}
