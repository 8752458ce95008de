package referral

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/earnings"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
)

// bonusEntry is a row of the ledger. A user's balance is the sum of their entries.
type bonusEntry struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Amount    int
	Reason    api.BonusReason
	OrderID   uuid.UUID
	InviteeID *uuid.UUID
	CreatedAt time.Time
}

// SettleOrder consumes the discount and bonus that were fixed at acceptance, credits them to the driver
// and rewards the inviter of a first ride. Call it once, in the transaction that locks and completes the order.
func (s *Service) SettleOrder(tx *gorm.DB, order model.Order) error {
	subsidy := order.Discount + order.BonusSpent
	if subsidy == 0 {
		return nil
	}
	if order.Discount > 0 {
		if err := s.consumeDiscount(tx, order); err != nil {
			return err
		}
	}
	if order.BonusSpent > 0 {
		if err := tx.Create(s.newEntry(order, api.BonusReasonSpent, -order.BonusSpent)).Error; err != nil {
			return err
		}
	}
	if err := earnings.AddOwedAmount(tx, *order.DriverID, subsidy); err != nil {
		return err
	}
	return event.Publish(tx, event.NewAccountChanged(order.PassengerID, api.AccountResourceReferrals))
}

// consumeDiscount records an invitee's first ride, which is the only kind of order with a discount.
func (s *Service) consumeDiscount(tx *gorm.DB, order model.Order) error {
	entries := []*bonusEntry{
		s.newEntry(order, api.BonusReasonFirstRideDiscount, order.Discount),
		s.newEntry(order, api.BonusReasonSpent, -order.Discount),
	}
	if err := tx.Create(entries).Error; err != nil {
		return err
	}

	var settled referral
	err := tx.Raw(`
		UPDATE referrals SET status = 'first_ride_done', first_ride_at = ?, reward_paid = NOT owners.deleted
		FROM users AS owners
		WHERE invitee_id = ? AND owners.id = owner_id
		RETURNING referrals.*`, s.Clock.Now(), order.PassengerID).Find(&settled).Error
	if err != nil || !settled.RewardPaid {
		return err
	}
	return s.rewardInviter(tx, settled.OwnerID, order)
}

func (s *Service) rewardInviter(tx *gorm.DB, inviterID uuid.UUID, order model.Order) error {
	reward := s.newEntry(order, api.BonusReasonReferralReward, rewardAmount)
	reward.UserID, reward.InviteeID = inviterID, &order.PassengerID
	if err := tx.Create(reward).Error; err != nil {
		return err
	}
	s.Push.Notify(tx, inviterID, api.PushData{Kind: api.PushKindReferralReward}, rewardAmount)
	return event.Publish(tx, event.NewAccountChanged(inviterID, api.AccountResourceReferrals))
}

func (s *Service) newEntry(order model.Order, reason api.BonusReason, amount int) *bonusEntry {
	return &bonusEntry{ID: model.NewID(), UserID: order.PassengerID, Amount: amount, Reason: reason, OrderID: order.ID, CreatedAt: s.Clock.Now()}
}
