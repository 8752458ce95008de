package referral

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/api"
	"porukam/server/internal/pagination"
)

const maxListedInviteeCount = 200

type referralCode struct {
	Code    string `gorm:"primaryKey"`
	OwnerID uuid.UUID
}

// GetSummary returns a user's code, credit and invitees.
func (s *Service) GetSummary(ctx context.Context, userID uuid.UUID) (api.Referrals, error) {
	db := s.DB.WithContext(ctx)
	code, err := getOrCreateCode(db, userID)
	if err != nil {
		return api.Referrals{}, err
	}
	credit, err := s.GetCredit(db, userID)
	if err != nil {
		return api.Referrals{}, err
	}
	var inviteeCount int64
	if err := db.Model(&referral{}).Where("owner_id = ?", userID).Count(&inviteeCount).Error; err != nil {
		return api.Referrals{}, err
	}

	summary := api.Referrals{
		Code: code, Link: linkPrefix + code, RewardAmount: rewardAmount, DiscountAmount: discountAmount,
		AvailableDiscount: credit.AvailableDiscount, BonusBalance: credit.BonusBalance, InviteeCount: int(inviteeCount),
	}
	err = db.Raw(`
		SELECT users.id, users.name, status, reward_paid, referrals.created_at AS joined_at, first_ride_at
		FROM referrals JOIN users ON users.id = invitee_id
		WHERE owner_id = ?
		ORDER BY referrals.created_at DESC, invitee_id DESC
		LIMIT ?`, userID, maxListedInviteeCount).Find(&summary.Invitees).Error
	return summary, err
}

// ListBonusEntries returns a page of a user's ledger, newest first.
func (s *Service) ListBonusEntries(ctx context.Context, userID uuid.UUID, request pagination.Request[uuid.UUID]) (api.BonusEntryPage, error) {
	query := s.DB.WithContext(ctx).Model(&bonusEntry{}).Where("user_id = ?", userID)
	if request.After != nil {
		query = query.Where("id < ?", *request.After)
	}
	var entries []api.BonusEntry
	if err := query.Order("id DESC").Limit(request.GetQueryLimit()).Find(&entries).Error; err != nil {
		return api.BonusEntryPage{}, err
	}
	items, nextCursor := pagination.CutPage(entries, request, func(entry api.BonusEntry) uuid.UUID { return entry.ID })
	return api.BonusEntryPage{Items: items, NextCursor: nextCursor}, nil
}

// getOrCreateCode assigns the code on first use. An insert that conflicts with another user's code,
// or with a concurrent request of the same user, does nothing, and the loop runs again.
func getOrCreateCode(db *gorm.DB, ownerID uuid.UUID) (string, error) {
	for {
		var stored referralCode
		if err := db.Take(&stored, "owner_id = ?", ownerID).Error; !errors.Is(err, gorm.ErrRecordNotFound) {
			return stored.Code, err
		}
		candidate := referralCode{Code: GenerateCode(), OwnerID: ownerID}
		if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&candidate).Error; err != nil {
			return "", err
		}
	}
}
