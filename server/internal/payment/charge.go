package payment

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/model"
	"porukam/server/internal/order"
)

const (
	// maxRegistrationAttemptCount bounds how long an unreachable provider blocks a passenger: 90 seconds.
	maxRegistrationAttemptCount = 3
	// alertAttemptCount is reached about 10 minutes after the first attempt.
	alertAttemptCount = 7

	lacksPaymentCondition = `payment_status = 'pending'
		AND NOT EXISTS (SELECT FROM payments WHERE order_id = orders.id AND payments.status <> 'failed')`
)

func (s *Service) chargeOrders(ctx context.Context) error {
	startError := s.startAutomaticPayments(ctx)
	if s.Gateway == nil {
		return startError
	}
	return errors.Join(startError, attemptDueRows(ctx, s, "payments", s.attemptPayment))
}

func (s *Service) startAutomaticPayments(ctx context.Context) error {
	var orderIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&model.Order{}).Where(lacksPaymentCondition).Limit(batchSize).Pluck("id", &orderIDs).Error; err != nil {
		return err
	}
	var startErrors []error
	for _, orderID := range orderIDs {
		startErrors = append(startErrors, s.DB.Transact(ctx, func(tx *gorm.DB) error { return s.startAutomaticPayment(tx, orderID) }))
	}
	return errors.Join(startErrors...)
}

func (s *Service) startAutomaticPayment(tx *gorm.DB, orderID uuid.UUID) error {
	completed, err := order.LockOrder(tx, orderID)
	if err != nil {
		return err
	}
	// Another process may have started the payment while this one waited for the lock.
	isWaiting, err := hasOrder(tx, "id = ? AND "+lacksPaymentCondition, orderID)
	if err != nil || !isWaiting {
		return err
	}

	card, err := findCard(tx, completed.PassengerID, nil)
	if s.Gateway == nil || errors.Is(err, gorm.ErrRecordNotFound) {
		return s.markDue(tx, completed)
	}
	if err != nil {
		return err
	}
	return s.startPayment(tx, completed, card, api.ActorSystem)
}

// startPayment inserts the payment that the next job run charges. The caller holds the lock on the order.
func (s *Service) startPayment(tx *gorm.DB, completed *model.Order, card model.PaymentCard, actor api.Actor) error {
	now := s.Clock.Now()
	payment := model.Payment{
		ID: model.NewID(), OrderID: completed.ID, Amount: *completed.AmountDue, Status: api.PaymentStatusPending,
		CardToken: &card.Token, CardBrand: card.Brand, CardLast4: card.Last4,
		IsManual: actor == api.ActorPassenger, NextAttemptAt: &now, CreatedAt: now,
	}
	if err := tx.Create(&payment).Error; err != nil {
		return err
	}
	completed.PaymentStatus = new(api.OrderPaymentStatusPending)
	return s.Orders.SaveOrder(tx, completed, model.TimelineEntry{Kind: api.TimelineKindPaymentStarted, Actor: actor, Amount: completed.AmountDue})
}

func (s *Service) attemptPayment(ctx context.Context, payment model.Payment) error {
	if payment.AttemptCount == alertAttemptCount {
		if err := s.mailOperators(s.DB.WithContext(ctx), payment.OrderID, stuckPaymentAlert); err != nil {
			return err
		}
	}
	attempt := s.reconcilePayment
	if payment.ProviderRef == nil {
		attempt = s.registerAndCharge
	}
	if err := attempt(ctx, payment); err != nil {
		return fmt.Errorf("payment %s, attempt %d: %w", payment.ID, payment.AttemptCount, err)
	}
	return nil
}

func (s *Service) registerAndCharge(ctx context.Context, payment model.Payment) error {
	invoice, err := s.buildInvoice(ctx, payment)
	if err != nil {
		return err
	}
	paymentRef, err := s.Gateway.CreatePayment(ctx, invoice)
	if err != nil {
		if payment.AttemptCount < maxRegistrationAttemptCount {
			return err
		}
		// Nothing is charged without a stored provider id, so it is safe to give up.
		return errors.Join(err, s.recordResult(ctx, payment, ChargeResult{Status: ChargeDeclined, Failure: api.PaymentFailureDeclined}))
	}

	stored := s.DB.WithContext(ctx).Model(&payment).Where("status = 'pending' AND provider_ref IS NULL").Update("provider_ref", paymentRef)
	if stored.Error != nil || stored.RowsAffected == 0 {
		return stored.Error
	}
	payment.ProviderRef = &paymentRef
	return s.chargeCard(ctx, payment)
}

// reconcilePayment resumes a payment whose earlier attempt ended without a final result.
func (s *Service) reconcilePayment(ctx context.Context, payment model.Payment) error {
	result, err := s.Gateway.GetChargeResult(ctx, *payment.ProviderRef)
	if err != nil {
		return err
	}
	if result.Status == ChargeNotStarted {
		return s.chargeCard(ctx, payment)
	}
	return s.recordResult(ctx, payment, result)
}

func (s *Service) chargeCard(ctx context.Context, payment model.Payment) error {
	result, err := s.Gateway.Charge(ctx, *payment.CardToken, payment.Amount, *payment.ProviderRef)
	if err != nil {
		return err
	}
	return s.recordResult(ctx, payment, result)
}

func (s *Service) buildInvoice(ctx context.Context, payment model.Payment) (Invoice, error) {
	var payer struct {
		Number int64
		Phone  string
	}
	err := s.DB.WithContext(ctx).Table("orders").Select("number, phone").
		Joins("JOIN users ON users.id = passenger_id").Take(&payer, "orders.id = ?", payment.OrderID).Error
	return Invoice{ID: model.NewID(), OrderNumber: payer.Number, Amount: payment.Amount, Phone: payer.Phone, IsManual: payment.IsManual}, err
}

func hasOrder(tx *gorm.DB, condition string, args ...any) (bool, error) {
	var orderCount int64
	err := tx.Model(&model.Order{}).Where(condition, args...).Count(&orderCount).Error
	return orderCount > 0, err
}
