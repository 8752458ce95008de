package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/internal/model"
)

// providerRemoval is a card, or without CardToken a customer record, that the provider still has to delete.
type providerRemoval struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	CardToken     *string
	AttemptCount  int
	NextAttemptAt time.Time
}

// RemoveUserCards deletes the cards of a user whose account tx deletes. A job then removes them,
// and the customer record, at the provider. The caller holds the lock on the user's row.
func (s *Service) RemoveUserCards(tx *gorm.DB, userID uuid.UUID) error {
	var cards []model.PaymentCard
	if err := tx.Clauses(clause.Returning{}).Delete(&cards, "user_id = ?", userID).Error; err != nil {
		return err
	}
	for _, card := range cards {
		if err := s.enqueueRemoval(tx, userID, &card.Token); err != nil {
			return err
		}
	}
	if s.Gateway == nil {
		return nil
	}
	return s.enqueueRemoval(tx, userID, nil)
}

func (s *Service) enqueueRemoval(tx *gorm.DB, userID uuid.UUID, cardToken *string) error {
	return tx.Create(&providerRemoval{ID: model.NewID(), UserID: userID, CardToken: cardToken, NextAttemptAt: s.Clock.Now()}).Error
}

func (s *Service) removeAtProvider(ctx context.Context) error {
	return attemptDueRows(ctx, s, "provider_removals", s.attemptRemoval)
}

func (s *Service) attemptRemoval(ctx context.Context, removal providerRemoval) error {
	var err error
	if removal.CardToken == nil {
		err = s.Gateway.RemoveCustomer(ctx, removal.UserID)
	} else {
		err = s.Gateway.RemoveCard(ctx, *removal.CardToken)
	}
	if err != nil {
		return fmt.Errorf("removal %s, attempt %d: %w", removal.ID, removal.AttemptCount, err)
	}
	return s.DB.WithContext(ctx).Delete(&removal).Error
}
