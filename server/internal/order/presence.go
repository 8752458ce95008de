package order

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/database"
	"porukam/server/internal/model"
)

// SetPresence puts an approved driver online at a position, or takes any driver offline.
func (s *Service) SetPresence(ctx context.Context, driverID uuid.UUID, request api.PresenceRequest) error {
	if !request.Online {
		return s.DB.Transact(ctx, func(tx *gorm.DB) error { return s.TakeDriverOffline(tx, driverID) })
	}
	if request.Lat == nil {
		return apperror.NewInvalidField("lat", api.FieldErrorCodeRequired, "lat is required when online is true", nil)
	}
	if request.Lon == nil {
		return apperror.NewInvalidField("lon", api.FieldErrorCodeRequired, "lon is required when online is true", nil)
	}

	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		driver, err := lockUser(tx, driverID, api.RoleDriver)
		if err != nil {
			return err
		}
		if _, err := s.Cities.GetDataset(driver.CityID); err != nil {
			return err
		}
		if err := checkApproved(tx, driverID); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.DriverPresence{
			DriverID: driver.ID, CityID: driver.CityID, Online: true,
			Lat: *request.Lat, Lon: *request.Lon, Heading: request.Heading, LastSeenAt: s.getTime(),
		}).Error
	})
}

// TakeDriverOffline also withdraws the driver's open offers. An active trip continues.
func (s *Service) TakeDriverOffline(tx *gorm.DB, driverID uuid.UUID) error {
	return s.applyChange(tx, func(c *change) error {
		if err := tx.Model(&model.DriverPresence{DriverID: driverID}).Update("online", false).Error; err != nil {
			return err
		}
		return c.withdrawOffers("driver_id = ?", driverID)
	})
}

// withdrawStaleOffers withdraws the offers of drivers with a stale position. Those drivers stay online,
// so their next position makes them eligible again.
func (s *Service) withdrawStaleOffers(ctx context.Context) error {
	return s.transact(ctx, func(c *change) error {
		var driverIDs []uuid.UUID
		err := c.tx.Model(&model.DriverPresence{}).Clauses(skippingLock).
			Where("last_seen_at <= ? AND driver_id IN (SELECT driver_id FROM offers WHERE status = 'open')", c.GetStalenessCutoff()).
			Pluck("driver_id", &driverIDs).Error
		if err != nil || len(driverIDs) == 0 {
			return err
		}
		return c.withdrawOffers("driver_id = ANY(?)", database.NewArray(driverIDs))
	})
}

// ReportPosition stores a position at once and returns what an app without a socket needs to follow its shift.
func (s *Service) ReportPosition(ctx context.Context, driver model.User, position api.Position) (api.Shift, error) {
	var shift api.Shift
	if err := s.storePositions(ctx, []positionReport{{driver.ID, position, s.getTime()}}); err != nil {
		return shift, err
	}
	var presence model.DriverPresence
	err := s.DB.WithContext(ctx).Find(&presence, "driver_id = ?", driver.ID).Error
	if err != nil {
		return shift, err
	}
	shift.Online = presence.Online
	if shift.Feed, err = s.ListFeed(ctx, driver.ID); err != nil {
		return shift, err
	}
	shift.CurrentOrder, err = s.FindCurrentOrder(ctx, driver)
	return shift, err
}
