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

// mutableColumns are the columns that saving an order writes.
var mutableColumns = []string{
	"version", "status", "offered_price", "radius_m", "recipient_ids", "former_recipient_ids",
	"driver_id", "eta_min", "final_price", "discount", "bonus_spent", "amount_due",
	"payment_method", "payment_status", "is_switched_to_cash", "non_payment_reported_at", "cancelled_by", "cancel_reason",
	"accepted_at", "arrived_at", "started_at", "finished_at",
}

// change is a transaction that collects timeline entries and events, and writes each kind with one statement.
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
	if len(c.timeline) > 0 {
		if err := tx.Create(c.timeline).Error; err != nil {
			return err
		}
	}
	return event.Publish(tx, c.events...)
}

func (c *change) addEvent(userID uuid.UUID, name event.Name, payload any) {
	c.events = append(c.events, event.Event{UserID: userID, Name: name, Payload: payload})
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
	err := tx.Clauses(rowLock).Take(&order, "id = ?", orderID).Error
	return &order, database.MapNotFound(err, "order")
}

// SaveOrder stores a locked order as its next version, extends its timeline and sends it to both parties.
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
	if err := c.tx.Select(mutableColumns).Updates(order).Error; err != nil {
		return orderViews{}, err
	}
	return c.announceOrder(*order)
}

func (c *change) announceOrder(order model.Order) (orderViews, error) {
	views, err := buildViews(c.tx, order)
	if err != nil {
		return views, err
	}
	c.addStatusEvent(order.PassengerID, order, &views.passenger)
	if order.DriverID != nil {
		c.addStatusEvent(*order.DriverID, order, &views.driver)
	}
	return views, nil
}

// addStatusEvent with a nil view removes the order from a driver's feed.
func (c *change) addStatusEvent(userID uuid.UUID, order model.Order, view *api.Order) {
	c.addEvent(userID, event.OrderStatus, api.OrderStatusEvent{OrderID: order.ID, Status: order.Status, Version: order.Version, Order: view})
}

func (c *change) notify(userID uuid.UUID, kind api.PushKind, orderID uuid.UUID, args ...any) {
	c.Push.Notify(c.tx, userID, api.PushData{Kind: kind, OrderID: &orderID}, args...)
}
