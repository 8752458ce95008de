// Package rating records ratings and keeps each driver's mean.
package rating

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/database"
	"porukam/server/internal/model"
	"porukam/server/internal/order"
	"porukam/server/internal/usertext"
)

// Service records ratings.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Orders *order.Service
}

// RateOrder stores a passenger's one rating of a completed order and updates the driver's mean.
func (s *Service) RateOrder(ctx context.Context, passengerID, orderID uuid.UUID, request api.RatingRequest) (api.Rating, error) {
	rating := model.Rating{ID: model.NewID(), OrderID: orderID, Stars: request.Stars, Comment: usertext.TrimOptional(request.Comment), CreatedAt: s.Clock.Now()}

	err := s.DB.Transact(ctx, func(tx *gorm.DB) error {
		rated, err := s.lockRateableOrder(tx, passengerID, orderID)
		if err != nil {
			return err
		}
		rating.DriverID, rating.CityID = *rated.DriverID, rated.CityID
		driver, err := lockDriver(tx, rating.DriverID)
		if err != nil {
			return err
		}
		if driver.isDeleted {
			rating.Comment = nil // Deletion has wiped the other comments about this driver.
		}
		if err := tx.Create(&rating).Error; err != nil {
			return err
		}
		if err := s.updateDriverRating(tx, driver); err != nil {
			return err
		}
		return s.Orders.SaveOrder(tx, rated, model.TimelineEntry{Kind: api.TimelineKindRated, Actor: api.ActorPassenger, Amount: &rating.Stars})
	})
	return api.Rating{
		ID: rating.ID, OrderID: orderID, DriverID: rating.DriverID, Stars: rating.Stars, Comment: rating.Comment, CreatedAt: rating.CreatedAt,
	}, err
}

func (s *Service) lockRateableOrder(tx *gorm.DB, passengerID, orderID uuid.UUID) (*model.Order, error) {
	if _, err := auth.LockUser(tx, passengerID); err != nil {
		return nil, err
	}
	locked, err := order.LockOrder(tx, orderID)
	if err != nil {
		return nil, err
	}
	var ratingCount int64
	err = tx.Model(&model.Rating{}).Where("order_id = ?", orderID).Count(&ratingCount).Error
	switch {
	case err != nil:
		return nil, err
	case locked.PassengerID != passengerID:
		return nil, apperror.NewNotFound("order")
	case ratingCount > 0:
		return nil, apperror.New(api.ErrorCodeAlreadyRated, "order %d already has a rating", locked.Number)
	case locked.Status != api.OrderStatusCompleted:
		return nil, apperror.New(api.ErrorCodeRatingUnavailable, "order %d is %s, not completed", locked.Number, locked.Status)
	case s.Clock.Since(*locked.FinishedAt) > order.RatingWindow:
		return nil, apperror.New(api.ErrorCodeRatingUnavailable, "order %d was completed more than %.0f hours ago", locked.Number, order.RatingWindow.Hours())
	}
	return locked, nil
}

// WipeComments removes the comments that a deleted user wrote or received. The stars stay.
func WipeComments(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec(`
		UPDATE ratings SET comment = NULL
		WHERE comment IS NOT NULL AND order_id IN (SELECT id FROM orders WHERE ? IN (passenger_id, driver_id))`, userID).Error
}
