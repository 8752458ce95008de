package order

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
)

// AdvanceTrip moves the driver's trip to its next status. It needs neither a fresh position nor approval,
// so a driver who lost GPS or was suspended finishes the trip.
func (s *Service) AdvanceTrip(ctx context.Context, driverID, orderID uuid.UUID, status api.OrderStatus) (api.Order, error) {
	var views orderViews
	err := s.transact(ctx, func(c *change) error {
		order, err := LockOrder(c.tx, orderID)
		if err != nil {
			return err
		}
		if !isAssignedDriver(*order, driverID) {
			return errOrderNotFound
		}
		if err := checkTransition(order.Status, status, api.ActorDriver); err != nil {
			return err
		}
		switch status {
		case api.OrderStatusDriverArrived:
			c.notify(order.PassengerID, api.PushKindDriverArrived, order.ID)
		case api.OrderStatusCompleted:
			if err := c.settleOrder(order); err != nil {
				return err
			}
		}
		views, err = c.changeStatus(order, status, api.ActorDriver)
		return err
	})
	return views.driver, err
}

// settleOrder consumes the discount and the bonus. A pending payment is charged later by the payment job.
func (c *change) settleOrder(order *model.Order) error {
	order.PaymentStatus = new(api.OrderPaymentStatusPaid)
	if order.PaymentMethod == api.PaymentMethodCard && *order.AmountDue > 0 {
		order.PaymentStatus = new(api.OrderPaymentStatusPending)
	}
	c.events = append(c.events, event.NewAccountChanged(*order.DriverID, api.AccountResourceStatistics))
	return c.Referrals.SettleOrder(c.tx, *order)
}

// CancelOrder cancels on behalf of the order's passenger or assigned driver. reason may be nil.
func (s *Service) CancelOrder(ctx context.Context, userID, orderID uuid.UUID, reason *api.CancelReason) (api.Order, error) {
	var view api.Order
	err := s.transact(ctx, func(c *change) error {
		order, err := LockOrder(c.tx, orderID)
		if err != nil {
			return err
		}
		role, err := findRole(*order, userID)
		if err != nil {
			return err
		}
		if reason != nil && *reason == api.CancelReasonPassengerNoShow {
			if err := c.checkNoShow(*order, role); err != nil {
				return err
			}
		}
		views, err := c.cancelOrder(order, api.Actor(role), reason)
		view = views.getView(role)
		return err
	})
	return view, err
}

// CloseOrder cancels an order in any active status on behalf of an operator.
func (s *Service) CloseOrder(tx *gorm.DB, orderID uuid.UUID) error {
	return s.applyChange(tx, func(c *change) error {
		order, err := LockOrder(tx, orderID)
		if err != nil {
			return err
		}
		_, err = c.cancelOrder(order, api.ActorOperator, nil)
		return err
	})
}

func (c *change) cancelOrder(order *model.Order, actor api.Actor, reason *api.CancelReason) (orderViews, error) {
	order.CancelledBy, order.CancelReason = &actor, reason
	if actor != api.ActorPassenger {
		c.notify(order.PassengerID, api.PushKindOrderCancelled, order.ID)
	}
	if actor != api.ActorDriver && order.DriverID != nil {
		c.notify(*order.DriverID, api.PushKindOrderCancelled, order.ID)
	}
	return c.changeStatus(order, api.OrderStatusCancelled, actor)
}

func (s *Service) checkNoShow(order model.Order, role api.Role) error {
	if role != api.RoleDriver {
		return apperror.NewInvalidField("reason", api.FieldErrorCodeInvalid, "only the driver may give reason passenger_no_show", nil)
	}
	if err := checkTransition(order.Status, api.OrderStatusCancelled, api.ActorDriver); err != nil {
		return err
	}
	if order.ArrivedAt == nil || s.getTime().Before(order.ArrivedAt.Add(noShowDelay)) {
		return apperror.New(api.ErrorCodeNoShowTooEarly, "reason passenger_no_show is allowed %s after arrival", noShowDelay)
	}
	return nil
}
