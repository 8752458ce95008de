package payment

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/database"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
)

// ListCards returns a user's cards, oldest first. A cash-only service lists none.
func (s *Service) ListCards(ctx context.Context, userID uuid.UUID) ([]api.PaymentCard, error) {
	cards := []api.PaymentCard{}
	if s.Gateway == nil {
		return cards, nil
	}
	err := s.DB.WithContext(ctx).Order("id").Find(&cards, "user_id = ?", userID).Error
	return cards, err
}

// SetDefaultCard chooses the card that is charged at completion.
func (s *Service) SetDefaultCard(ctx context.Context, userID, cardID uuid.UUID) error {
	return s.changeCard(ctx, userID, cardID, func(tx *gorm.DB, card model.PaymentCard) error {
		if err := tx.Model(&model.PaymentCard{}).Where("user_id = ? AND is_default", userID).Update("is_default", false).Error; err != nil {
			return err
		}
		return tx.Model(&card).Update("is_default", true).Error
	})
}

// RemoveCard deletes a card, and a job then removes it at the provider. The newest other card replaces a removed default.
func (s *Service) RemoveCard(ctx context.Context, userID, cardID uuid.UUID) error {
	return s.changeCard(ctx, userID, cardID, func(tx *gorm.DB, card model.PaymentCard) error {
		if err := checkCardIsUnused(tx, card); err != nil {
			return err
		}
		if err := tx.Delete(&card).Error; err != nil {
			return err
		}
		if err := s.enqueueRemoval(tx, userID, &card.Token); err != nil || !card.IsDefault {
			return err
		}
		newestID := tx.Model(&model.PaymentCard{}).Select("id").Where("user_id = ?", userID).Order("id DESC").Limit(1)
		return tx.Model(&model.PaymentCard{}).Where("id = (?)", newestID).Update("is_default", true).Error
	})
}

// changeCard runs change on one of the user's cards. The lock on the user serializes it with order creation.
func (s *Service) changeCard(ctx context.Context, userID, cardID uuid.UUID, change func(*gorm.DB, model.PaymentCard) error) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if _, err := auth.LockUser(tx, userID); err != nil {
			return err
		}
		card, err := findCard(tx, userID, &cardID)
		if err != nil {
			return database.MapNotFound(err, "card")
		}
		if err := change(tx, card); err != nil {
			return err
		}
		return event.Publish(tx, event.NewAccountChanged(userID, api.AccountResourceCards))
	})
}

// checkCardIsUnused reads both conditions in one statement, because completion turns an active order into a pending one.
func checkCardIsUnused(tx *gorm.DB, card model.PaymentCard) error {
	var open model.Order
	found := tx.Limit(1).Find(&open,
		"passenger_id = ? AND payment_method = 'card' AND (finished_at IS NULL OR payment_status = 'pending')", card.UserID)
	switch {
	case found.Error != nil || found.RowsAffected == 0:
		return found.Error
	case open.FinishedAt != nil:
		return errPaymentPending
	case card.IsDefault:
		return apperror.New(api.ErrorCodeCardInUse, "order %d will be charged to this card", open.Number)
	}
	return nil
}

// findCard returns the user's card with cardID, or the default card when cardID is nil.
func findCard(tx *gorm.DB, userID uuid.UUID, cardID *uuid.UUID) (model.PaymentCard, error) {
	if cardID == nil {
		tx = tx.Where("is_default")
	} else {
		tx = tx.Where("id = ?", *cardID)
	}
	var card model.PaymentCard
	err := tx.Take(&card, "user_id = ?", userID).Error
	return card, err
}
