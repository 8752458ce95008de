// Package referral owns referral codes, the first-ride discount and the bonus ledger.
package referral

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/database"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
	"porukam/server/internal/push"
	"porukam/server/internal/usertext"
)

const (
	discountAmount = 50
	rewardAmount   = 50
)

var (
	errUnknownCode = newCodeError(api.FieldErrorCodeUnknownReferralCode, "referralCode belongs to no user")
	errOwnCode     = newCodeError(api.FieldErrorCodeOwnReferralCode, "referralCode belongs to this phone number")
	errPhoneUsed   = newCodeError(api.FieldErrorCodePhoneAlreadyUsed, "referralCode is only for a phone number that has never had an account")
)

// Service registers invitees and settles their discounts and the inviters' rewards.
type Service struct {
	DB    *database.DB
	Clock clockwork.Clock
	Push  *push.Notifier
}

type referral struct {
	InviteeID   uuid.UUID `gorm:"primaryKey"`
	OwnerID     uuid.UUID
	Code        string
	Status      api.ReferralStatus
	RewardPaid  bool
	CreatedAt   time.Time
	FirstRideAt *time.Time
}

// ValidateCode checks a code as Register would, for the phone number whose hash is authID.
func (s *Service) ValidateCode(ctx context.Context, authID, input string) (api.ReferralCode, error) {
	code := NormalizeCode(input)
	_, err := findInviter(s.DB.WithContext(ctx), code, model.User{AuthID: authID})
	return api.ReferralCode{Code: code, Discount: discountAmount}, err
}

// Register records who invited a user that tx has just inserted. It does nothing for a missing or
// blank referralCode, and returns a field error for a code that this user may not use.
func (s *Service) Register(tx *gorm.DB, invitee model.User, referralCode *string) error {
	if usertext.TrimOptional(referralCode) == nil {
		return nil
	}
	code := NormalizeCode(*referralCode)
	inviter, err := findInviter(tx, code, invitee)
	if err != nil {
		return err
	}
	joined := referral{InviteeID: invitee.ID, OwnerID: inviter.ID, Code: code, Status: api.ReferralStatusJoined, CreatedAt: s.Clock.Now()}
	if err := tx.Create(&joined).Error; err != nil {
		return err
	}
	s.Push.Notify(tx, inviter.ID, api.PushData{Kind: api.PushKindReferralJoined}, rewardAmount)
	return event.Publish(tx, event.NewAccountChanged(inviter.ID, api.AccountResourceReferrals))
}

// findInviter returns the owner of code if invitee may use it. Before sign-up, invitee has only an AuthID.
func findInviter(tx *gorm.DB, code string, invitee model.User) (model.User, error) {
	var owner model.User
	err := tx.Take(&owner, "id = (SELECT owner_id FROM referral_codes WHERE code = ?)", code).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return owner, errUnknownCode
	case err != nil:
		return owner, err
	case owner.AuthID == invitee.AuthID:
		return owner, errOwnCode
	case owner.Deleted:
		return owner, errUnknownCode
	}

	var otherAccountCount int64
	err = tx.Model(&model.User{}).Where("auth_id = ? AND id <> ?", invitee.AuthID, invitee.ID).Count(&otherAccountCount).Error
	if otherAccountCount > 0 {
		return owner, errPhoneUsed
	}
	return owner, err
}

func newCodeError(code api.FieldErrorCode, message string) error {
	return apperror.NewInvalidField("referralCode", code, message, nil)
}
