package order

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/api"
	"porukam/server/internal/database"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
)

var (
	rowLock      = clause.Locking{Strength: "NO KEY UPDATE"}
	skippingLock = clause.Locking{Strength: rowLock.Strength, Options: clause.LockingOptionsSkipLocked}
)

// change is a transaction that collects timeline entries and events, and writes them at its end.
type change struct {
	*Service
	tx       *gorm.DB
	timeline []model.TimelineEntry
	events   []event.Event
}

func (s *Service) transact(ctx context.Context, body func(c *change) error) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error { return s.applyChange(tx, body) })
}

func (s *Service) applyChange(tx *gorm.DB, body func(c *change) error) error {
	c := &change{Service: s, tx: tx}
	if err := body(c); err != nil {
		return err
	}
	for _, entry := range c.timeline {
		err := database.ExecDeferred(tx,
			"INSERT INTO timeline_entries (order_id, kind, actor, status, amount, driver_id, created_at) VALUES ($1, $2, $3, $4, $5, $6, $7)",
			entry.OrderID, entry.Kind, entry.Actor, entry.Status, entry.Amount, entry.DriverID, entry.CreatedAt)
		if err != nil {
			return err
		}
	}
	return event.Publish(tx, c.events...)
}

func (c *change) addEvent(name event.Name, payload any, userIDs ...uuid.UUID) {
	if len(userIDs) > 0 {
		c.events = append(c.events, event.New(name, payload, userIDs...))
	}
}

func (c *change) addTimelineEntry(orderID uuid.UUID, entry model.TimelineEntry) {
	entry.OrderID, entry.CreatedAt = orderID, c.getTime()
	c.timeline = append(c.timeline, entry)
}

// getTime returns the current time at the precision that PostgreSQL stores.
func (s *Service) getTime() time.Time {
	return s.Clock.Now().Truncate(time.Microsecond)
}

// LockOrder returns an order that no other transaction can change until tx ends.
func LockOrder(tx *gorm.DB, orderID uuid.UUID) (*model.Order, error) {
	var order model.Order
	err := tx.Raw("SELECT * FROM orders WHERE id = ? FOR NO KEY UPDATE", orderID).Take(&order).Error
	return &order, database.MapNotFound(err, "order")
}

// SaveOrder stores a locked order as its next version, extends its timeline and sends it to both parties.
// It does not store the radius or the recipients. The writes are deferred, so the next statement of tx reports their failure.
func (s *Service) SaveOrder(tx *gorm.DB, order *model.Order, entries ...model.TimelineEntry) error {
	return s.applyChange(tx, func(c *change) error {
		for _, entry := range entries {
			c.addTimelineEntry(order.ID, entry)
		}
		_, err := c.saveOrder(order)
		return err
	})
}

func (c *change) saveOrder(order *model.Order) (orderViews, error) {
	order.Version++
	err := database.ExecDeferred(c.tx, `
		UPDATE orders SET version = $2, status = $3, offered_price = $4,
			driver_id = $5, eta_min = $6, final_price = $7, discount = $8, bonus_spent = $9, amount_due = $10,
			payment_method = $11, payment_status = $12, is_switched_to_cash = $13, non_payment_reported_at = $14,
			cancelled_by = $15, cancel_reason = $16, accepted_at = $17, arrived_at = $18, started_at = $19, finished_at = $20
		WHERE id = $1`,
		order.ID, order.Version, order.Status, order.OfferedPrice,
		order.DriverID, order.EtaMin, order.FinalPrice, order.Discount, order.BonusSpent, order.AmountDue,
		order.PaymentMethod, order.PaymentStatus, order.IsSwitchedToCash, order.NonPaymentReportedAt,
		order.CancelledBy, order.CancelReason, order.AcceptedAt, order.ArrivedAt, order.StartedAt, order.FinishedAt)
	if err != nil {
		return orderViews{}, err
	}
	return c.announceOrder(*order)
}

// saveRecipients stores the columns that only dispatch changes, as the order's next version.
func (c *change) saveRecipients(order *model.Order) error {
	order.Version++
	return database.ExecDeferred(c.tx, "UPDATE orders SET version = $2, radius_m = $3, recipient_ids = $4, former_recipient_ids = $5 WHERE id = $1",
		order.ID, order.Version, order.RadiusM, database.NewArray(order.RecipientIDs), database.NewArray(order.FormerRecipientIDs))
}

func (c *change) announceOrder(order model.Order) (orderViews, error) {
	views, err := buildViews(c.tx, order)
	if err != nil {
		return views, err
	}
	c.addStatusEvent(order, &views.passenger, order.PassengerID)
	if order.DriverID != nil {
		c.addStatusEvent(order, &views.driver, *order.DriverID)
	}
	return views, nil
}

// addStatusEvent with a nil view removes the order from the drivers' feeds.
func (c *change) addStatusEvent(order model.Order, view *api.Order, userIDs ...uuid.UUID) {
	c.addEvent(event.OrderStatus, api.OrderStatusEvent{OrderID: order.ID, Status: order.Status, Version: order.Version, Order: view}, userIDs...)
}

func (c *change) notify(userID uuid.UUID, kind api.PushKind, orderID uuid.UUID, args ...any) {
	c.Push.Notify(c.tx, userID, api.PushData{Kind: kind, OrderID: &orderID}, args...)
}
