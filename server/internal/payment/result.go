package payment

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/earnings"
	"porukam/server/internal/model"
	"porukam/server/internal/order"
)

// KopecksPerRouble converts to the unit in which providers report amounts.
const KopecksPerRouble = 100

// ErrAmountMismatch means that a notification names another amount than its payment has.
var ErrAmountMismatch = errors.New("the amount differs from the payment's")

// ApplyChargeNotification records a result that the provider has sent. Notifications may repeat and arrive
// in any order. An unknown paymentRef, such as that of the hold which verifies a new card, is ignored.
func (s *Service) ApplyChargeNotification(ctx context.Context, paymentRef string, amountKopecks int64, result ChargeResult) error {
	db := s.DB.WithContext(ctx)
	var payment model.Payment
	if found := db.Find(&payment, "provider_ref = ?", paymentRef); found.Error != nil || found.RowsAffected == 0 || !result.IsFinal() {
		return found.Error
	}
	if amountKopecks != int64(payment.Amount)*KopecksPerRouble {
		return fmt.Errorf("payment %s, %d kopecks: %w", payment.ID, amountKopecks, ErrAmountMismatch)
	}
	if payment.Status == api.PaymentStatusFailed && result.Status == ChargePaid {
		return s.mailOperators(db, payment.OrderID, lateChargeAlert)
	}
	return s.recordResult(ctx, payment, result)
}

// recordResult finishes a pending payment. It does nothing if result is not final, or if the stored
// payment has meanwhile been finished or given another provider id.
func (s *Service) recordResult(ctx context.Context, payment model.Payment, result ChargeResult) error {
	if !result.IsFinal() {
		return nil
	}
	changes := map[string]any{"status": api.PaymentStatusPaid, "card_token": nil, "next_attempt_at": nil}
	markOrder := s.markPaid
	if result.Status == ChargeDeclined {
		changes["status"], changes["failure"] = api.PaymentStatusFailed, result.Failure
		markOrder = s.markDue
	}

	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		completed, err := order.LockOrder(tx, payment.OrderID)
		if err != nil {
			return err
		}
		finished := tx.Model(&payment).Where("status = 'pending' AND provider_ref IS NOT DISTINCT FROM ?", payment.ProviderRef).Updates(changes)
		if finished.Error != nil || finished.RowsAffected == 0 {
			return finished.Error
		}
		return markOrder(tx, completed)
	})
}

func (s *Service) markPaid(tx *gorm.DB, completed *model.Order) error {
	completed.PaymentStatus = new(api.OrderPaymentStatusPaid)
	entry := model.TimelineEntry{Kind: api.TimelineKindPaymentPaid, Actor: api.ActorSystem, Amount: completed.AmountDue}
	if err := s.Orders.SaveOrder(tx, completed, entry); err != nil {
		return err
	}
	return earnings.AddOwedAmount(tx, *completed.DriverID, *completed.AmountDue)
}

func (s *Service) markDue(tx *gorm.DB, completed *model.Order) error {
	completed.PaymentStatus = new(api.OrderPaymentStatusDue)
	s.Push.Notify(tx, completed.PassengerID, api.PushData{Kind: api.PushKindPaymentDue, OrderID: &completed.ID}, *completed.AmountDue)
	return s.Orders.SaveOrder(tx, completed, model.TimelineEntry{Kind: api.TimelineKindPaymentFailed, Actor: api.ActorSystem, Amount: completed.AmountDue})
}
