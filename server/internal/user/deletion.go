package user

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/auth"
	"porukam/server/internal/earnings"
	"porukam/server/internal/idempotency"
	"porukam/server/internal/model"
	"porukam/server/internal/operator"
	"porukam/server/internal/rating"
)

// PreviewDeletion returns the amounts that deleting the account would forfeit.
func (s *Service) PreviewDeletion(ctx context.Context, userID uuid.UUID) (api.DeletionPreview, error) {
	credit, err := s.Referrals.GetCredit(s.DB.WithContext(ctx), userID)
	if err != nil {
		return api.DeletionPreview{}, err
	}
	unpaidEarnings, err := earnings.SumUnpaidEarnings(s.DB.WithContext(ctx), userID)
	return api.DeletionPreview{BonusBalance: credit.BonusBalance, UnpaidEarnings: unpaidEarnings}, err
}

// DeleteUser wipes the user's personal data in one transaction. The anonymous row, with the keyed
// hash of the phone number, and the amounts of the orders remain. It is refused during an active or unpaid order.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		user, err := auth.LockUser(tx, userID)
		if err != nil {
			return err
		}
		steps := []func(tx *gorm.DB, userID uuid.UUID) error{
			s.Orders.CheckNoOpenOrders,
			s.Orders.AnonymizeUser,
			s.Drivers.AnonymizeProfile,
			s.Payments.RemoveUserCards,
			rating.WipeComments,
			operator.WipeAuditReasons,
			deleteSavedPlaces,
			anonymizeUserRow,
		}
		for _, runStep := range steps {
			if err := runStep(tx, userID); err != nil {
				return err
			}
		}
		if err := idempotency.DeleteUserResponses(tx, user); err != nil {
			return err
		}
		return auth.DeleteCredentials(tx, user.AuthID)
	})
}

func deleteSavedPlaces(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Delete(&savedPlace{}, "user_id = ?", userID).Error
}

func anonymizeUserRow(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Select("phone", "name", "deleted").Updates(&model.User{ID: userID, Deleted: true}).Error
}
