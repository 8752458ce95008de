package payment

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
	"porukam/server/internal/order"
)

var errPaymentPending = apperror.New(api.ErrorCodePaymentPending, "the outcome of a charge is not known yet")

// FindUnpaidOrder returns the passenger's order whose payment is pending or due, or nil.
func (s *Service) FindUnpaidOrder(ctx context.Context, passengerID uuid.UUID) (*api.Order, error) {
	db := s.DB.WithContext(ctx)
	var unpaid model.Order
	found := db.Limit(1).Find(&unpaid, "passenger_id = ? AND payment_status IN ('pending', 'due')", passengerID)
	if found.Error != nil || found.RowsAffected == 0 {
		return nil, found.Error
	}
	view, err := s.Orders.BuildView(db, unpaid, api.RolePassenger)
	return &view, err
}

// PayOrder switches a due order to cash, or starts a card payment whose result arrives as order:status.
func (s *Service) PayOrder(ctx context.Context, passengerID, orderID uuid.UUID, request api.PaymentRequest) (view api.Order, err error) {
	err = s.DB.Transact(ctx, func(tx *gorm.DB) error {
		due, err := lockDueOrder(tx, passengerID, orderID)
		if err != nil {
			return err
		}
		if request.PaymentMethod == api.PaymentMethodCash {
			err = s.switchToCash(tx, due)
		} else {
			err = s.payByCard(tx, due, request.CardID)
		}
		if err != nil {
			return err
		}
		view, err = s.Orders.BuildView(tx, *due, api.RolePassenger)
		return err
	})
	return view, err
}

// lockDueOrder locks the passenger first, so that no card is removed while a payment starts.
func lockDueOrder(tx *gorm.DB, passengerID, orderID uuid.UUID) (*model.Order, error) {
	if _, err := auth.LockUser(tx, passengerID); err != nil {
		return nil, err
	}
	locked, err := order.LockOrder(tx, orderID)
	switch {
	case err != nil:
		return nil, err
	case locked.PassengerID != passengerID:
		return nil, apperror.NewNotFound("order")
	case locked.PaymentStatus == nil || *locked.PaymentStatus == api.OrderPaymentStatusPaid:
		return nil, apperror.New(api.ErrorCodePaymentNotDue, "order %d has no payment due", locked.Number)
	case *locked.PaymentStatus == api.OrderPaymentStatusPending:
		return nil, errPaymentPending
	}
	return locked, nil
}

func (s *Service) payByCard(tx *gorm.DB, due *model.Order, cardID *uuid.UUID) error {
	if s.Gateway == nil {
		return errCardsUnavailable
	}
	card, err := findCard(tx, due.PassengerID, cardID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NewInvalidField("cardId", api.FieldErrorCodeCardRequired, "cardId must be one of the passenger's linked cards", nil)
	}
	if err != nil {
		return err
	}
	return s.startPayment(tx, due, card, api.ActorPassenger)
}

func (s *Service) switchToCash(tx *gorm.DB, due *model.Order) error {
	due.PaymentMethod, due.PaymentStatus, due.IsSwitchedToCash = api.PaymentMethodCash, new(api.OrderPaymentStatusPaid), true
	entry := model.TimelineEntry{Kind: api.TimelineKindSwitchedToCash, Actor: api.ActorPassenger, Amount: due.AmountDue}
	if err := s.Orders.SaveOrder(tx, due, entry); err != nil {
		return err
	}
	s.Push.Notify(tx, *due.DriverID, api.PushData{Kind: api.PushKindSwitchedToCash, OrderID: &due.ID}, *due.AmountDue)
	return event.Publish(tx, event.NewAccountChanged(*due.DriverID, api.AccountResourceStatistics))
}

// ReportNonPayment tells the operators, once, that the driver did not get the cash for an order that was switched to cash.
func (s *Service) ReportNonPayment(ctx context.Context, driverID, orderID uuid.UUID) (view api.Order, err error) {
	err = s.DB.Transact(ctx, func(tx *gorm.DB) error {
		reported, err := order.LockOrder(tx, orderID)
		switch {
		case err != nil:
			return err
		case reported.DriverID == nil || *reported.DriverID != driverID:
			return apperror.NewNotFound("order")
		case !reported.IsSwitchedToCash:
			return apperror.New(api.ErrorCodeReportUnavailable, "order %d was not switched to cash", reported.Number)
		}
		if err := s.recordNonPayment(tx, reported); err != nil {
			return err
		}
		view, err = s.Orders.BuildView(tx, *reported, api.RoleDriver)
		return err
	})
	return view, err
}

func (s *Service) recordNonPayment(tx *gorm.DB, reported *model.Order) error {
	if reported.NonPaymentReportedAt != nil {
		return nil
	}
	reported.NonPaymentReportedAt = new(s.Clock.Now())
	entry := model.TimelineEntry{Kind: api.TimelineKindNonPaymentReported, Actor: api.ActorDriver, Amount: reported.AmountDue, DriverID: reported.DriverID}
	if err := s.Orders.SaveOrder(tx, reported, entry); err != nil {
		return err
	}
	return s.mailOperators(tx, reported.ID, nonPaymentAlert)
}
