package referral

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Credit is what can reduce the price of a user's next ride.
type Credit struct {
	// AvailableDiscount is the unused first-ride discount, or 0.
	AvailableDiscount int
	BonusBalance      int
}

// PriceSplit divides a final price. Its parts add up to that price.
type PriceSplit struct {
	Discount   int
	BonusSpent int
	AmountDue  int
}

// GetCredit returns a user's discount and bonus balance.
func (s *Service) GetCredit(tx *gorm.DB, userID uuid.UUID) (Credit, error) {
	var credit Credit
	err := tx.Raw(`
		SELECT
			CASE WHEN EXISTS (SELECT FROM referrals WHERE invitee_id = ? AND status = 'joined') THEN ? ELSE 0 END AS available_discount,
			(SELECT coalesce(sum(amount), 0) FROM bonus_entries WHERE user_id = ?) AS bonus_balance`,
		userID, discountAmount, userID).Find(&credit).Error
	return credit, err
}

// SplitPrice applies the discount and then, if useBonus is set, bonus for at most half of finalPrice.
func SplitPrice(finalPrice int, credit Credit, useBonus bool) PriceSplit {
	split := PriceSplit{Discount: min(credit.AvailableDiscount, finalPrice)}
	if useBonus {
		split.BonusSpent = min(credit.BonusBalance, finalPrice/2, finalPrice-split.Discount)
	}
	split.AmountDue = finalPrice - split.Discount - split.BonusSpent
	return split
}
