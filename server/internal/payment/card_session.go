package payment

import (
	"context"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/database"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
)

const (
	maxCardCount = 5
	// providerWaitTimeout leaves time to answer before the app's 10 s timeout.
	providerWaitTimeout = 7 * time.Second
	// cardSessionRetention outlasts the month for which a provider repeats an undelivered webhook.
	cardSessionRetention = 40 * 24 * time.Hour
	// closedRefPrefix marks the ProviderRef of a session that accepts no further result.
	closedRefPrefix = "closed:"
)

type cardSession struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	ProviderRef string
	FormURL     string
	Status      api.CardSessionStatus
	CreatedAt   time.Time
}

func (c cardSession) toView() api.CardSession {
	return api.CardSession{ID: c.ID, FormURL: c.FormURL, Status: c.Status}
}

// CreateCardSession opens the provider's hosted form. A repeated request only leaves an unused form behind.
func (s *Service) CreateCardSession(ctx context.Context, user model.User) (api.CardSession, error) {
	if s.Gateway == nil {
		return api.CardSession{}, errCardsUnavailable
	}
	cards, err := s.ListCards(ctx, user.ID)
	if err != nil {
		return api.CardSession{}, err
	}
	if len(cards) >= maxCardCount {
		return api.CardSession{}, apperror.New(api.ErrorCodeCardLimitReached, "a user may link at most %d cards", maxCardCount).
			WithParams(apperror.Params{"max": maxCardCount})
	}

	providerCtx, cancel := context.WithTimeout(ctx, providerWaitTimeout)
	defer cancel()
	form, err := s.Gateway.CreateCardSession(providerCtx, user.ID, user.Language)
	if err != nil {
		slog.ErrorContext(ctx, "card session was not created", "error", err)
		return api.CardSession{}, apperror.New(api.ErrorCodeProviderUnavailable, "the payment provider did not open a card form")
	}

	session := cardSession{
		ID: model.NewID(), UserID: user.ID, ProviderRef: form.SessionRef, FormURL: form.URL,
		Status: api.CardSessionStatusPending, CreatedAt: s.Clock.Now(),
	}
	return session.toView(), s.DB.WithContext(ctx).Create(&session).Error
}

// GetCardSession asks the provider about a pending session, so that linking does not depend on the webhook.
func (s *Service) GetCardSession(ctx context.Context, userID, sessionID uuid.UUID) (api.CardSession, error) {
	db := s.DB.WithContext(ctx)
	var session cardSession
	if err := db.Take(&session, "id = ? AND user_id = ?", sessionID, userID).Error; err != nil {
		return api.CardSession{}, database.MapNotFound(err, "card session")
	}
	if session.Status != api.CardSessionStatusPending || s.Gateway == nil {
		return session.toView(), nil
	}

	providerCtx, cancel := context.WithTimeout(ctx, providerWaitTimeout)
	defer cancel()
	result, err := s.Gateway.GetLinkResult(providerCtx, userID, session.ProviderRef)
	if err != nil {
		slog.WarnContext(ctx, "card session stays pending", "error", err)
		return session.toView(), nil
	}
	if err := s.ApplyLinkResult(ctx, session.ProviderRef, result); err != nil {
		return api.CardSession{}, err
	}
	err = db.Take(&session).Error
	return session.toView(), err
}

// ApplyLinkResult records the outcome of a card session. A repeated result and an unknown sessionRef change nothing.
func (s *Service) ApplyLinkResult(ctx context.Context, sessionRef string, result LinkResult) error {
	if result.Status == api.CardSessionStatusPending {
		return nil
	}
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		var session cardSession
		if found := tx.Find(&session, "provider_ref = ?", sessionRef); found.Error != nil || found.RowsAffected == 0 {
			return found.Error
		}
		_, err := auth.LockUser(tx, session.UserID)
		if isUserDeleted := apperror.HasCode(err, api.ErrorCodeUnauthorized); isUserDeleted {
			return s.discardLinkedCard(tx, session.UserID, result)
		}
		if err != nil {
			return err
		}
		// A rejection is not final: the form may let the user try another card.
		changed := tx.Model(&session).Where("provider_ref = ? AND status <> 'linked'", sessionRef).Update("status", result.Status)
		if changed.Error != nil || changed.RowsAffected == 0 {
			return changed.Error
		}
		if result.Status == api.CardSessionStatusLinked {
			if err := s.addCard(tx, session, result.Card); err != nil {
				return err
			}
		}
		return event.Publish(tx, event.NewAccountChanged(session.UserID, api.AccountResourceCards))
	})
}

// discardLinkedCard removes a card that was entered in a form which outlived its user's account.
func (s *Service) discardLinkedCard(tx *gorm.DB, userID uuid.UUID, result LinkResult) error {
	if result.Status != api.CardSessionStatusLinked {
		return nil
	}
	return s.enqueueRemoval(tx, userID, &result.Card.Token)
}

// addCard stores a card that the provider has linked. A user's first card becomes the default.
// The caller holds the lock on the user's row.
func (s *Service) addCard(tx *gorm.DB, session cardSession, card Card) error {
	userID := session.UserID
	var tokens []string
	err := tx.Model(&model.PaymentCard{}).Where("user_id = ?", userID).Pluck("token", &tokens).Error
	if err != nil || slices.Contains(tokens, card.Token) {
		return err
	}
	// Other forms may have been submitted since this one opened.
	if len(tokens) >= maxCardCount {
		return s.rejectLinkedCard(tx, session, card)
	}
	// A card that is linked again must not be hit by its earlier, still queued removal.
	if err := tx.Delete(&providerRemoval{}, "user_id = ? AND card_token = ?", userID, card.Token).Error; err != nil {
		return err
	}
	return tx.Create(&model.PaymentCard{
		ID: model.NewID(), UserID: userID, Token: card.Token, Last4: card.Last4, Brand: card.Brand,
		IsDefault: len(tokens) == 0, CreatedAt: s.Clock.Now(),
	}).Error
}

// rejectLinkedCard removes card at the provider and closes session, so that a repeated result cannot store the removed token.
func (s *Service) rejectLinkedCard(tx *gorm.DB, session cardSession, card Card) error {
	closed := cardSession{Status: api.CardSessionStatusLimitReached, ProviderRef: closedRefPrefix + session.ProviderRef}
	if err := tx.Model(&session).Updates(closed).Error; err != nil {
		return err
	}
	return s.enqueueRemoval(tx, session.UserID, &card.Token)
}

func (s *Service) deleteOldCardSessions(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&cardSession{}, "created_at < ?", s.Clock.Now().Add(-cardSessionRetention)).Error
}
