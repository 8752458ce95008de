package order

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/internal/database"
	"porukam/server/internal/model"
)

// dispatchBatchSize bounds how many orders one transaction of the job keeps locked.
const dispatchBatchSize = 10

// driverSnapshot is the eligible drivers who matter to some orders at one time.
type driverSnapshot struct {
	drivers    []eligibleDriver
	isEligible map[uuid.UUID]bool
}

// dispatchUpdate is the difference between an order's recipients and a driverSnapshot.
type dispatchUpdate struct {
	radiusM    int
	added      []eligibleDriver
	removedIDs model.IDList
}

func (s *Service) expireOrders(ctx context.Context) error {
	var orderIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&model.Order{}).
		Where("status = 'searching' AND expires_at <= ?", s.getTime()).Pluck("id", &orderIDs).Error
	if err != nil {
		return err
	}
	// One order per transaction, because offers must be locked in the order of their ids.
	return s.claimSearchingOrders(ctx, orderIDs, 1, func(c *change, order *model.Order) error {
		c.notify(order.PassengerID, api.PushKindOrderExpired, order.ID)
		_, err := c.changeStatus(order, api.OrderStatusExpired, api.ActorSystem)
		return err
	})
}

// updateDispatches widens radii, sends orders to late recipients and takes them from drivers who are no longer eligible.
// It compares without locks and then locks only the orders that differ.
func (s *Service) updateDispatches(ctx context.Context) error {
	var orders []model.Order
	err := s.DB.WithContext(ctx).
		Select("id, version, passenger_id, pickup_lat, pickup_lon, radius_m, recipient_ids, excluded_driver_id, first_offer_at, created_at").
		Find(&orders, "status = 'searching'").Error
	if err != nil || len(orders) == 0 {
		return err
	}
	snapshot, err := s.takeDriverSnapshot(ctx, orders)
	if err != nil {
		return err
	}

	versionsByID := map[uuid.UUID]int{}
	for _, order := range orders {
		if s.planDispatchUpdate(order, snapshot).changesOrder(order) {
			versionsByID[order.ID] = order.Version
		}
	}
	return s.claimSearchingOrders(ctx, slices.Collect(maps.Keys(versionsByID)), dispatchBatchSize, func(c *change, order *model.Order) error {
		if order.Version != versionsByID[order.ID] {
			return nil // Another process may have applied a newer snapshot.
		}
		return c.applyDispatchUpdate(order, c.planDispatchUpdate(*order, snapshot))
	})
}

// claimSearchingOrders calls apply with each of orderIDs that is still searching. An order that a request
// or another process has locked is left for the next cycle.
func (s *Service) claimSearchingOrders(ctx context.Context, orderIDs []uuid.UUID, batchSize int, apply func(*change, *model.Order) error) error {
	for batch := range slices.Chunk(orderIDs, batchSize) {
		err := s.transact(ctx, func(c *change) error {
			var orders []*model.Order
			err := c.tx.Clauses(skippingLock).Find(&orders, "id = ANY(?) AND status = 'searching'", database.NewArray(batch)).Error
			if err != nil {
				return err
			}
			for _, order := range orders {
				if err := apply(c, order); err != nil {
					return err
				}
			}
			return nil
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// takeDriverSnapshot covers the drivers near the orders, and their recipients, who may have driven away since.
func (s *Service) takeDriverSnapshot(ctx context.Context, orders []model.Order) (driverSnapshot, error) {
	var cells []int
	var recipientIDs []uuid.UUID
	for _, order := range orders {
		cells = append(cells, listCellsAround(toPoint(order.Pickup), s.calculateRadiusM(order))...)
		recipientIDs = append(recipientIDs, order.RecipientIDs...)
	}
	var snapshot driverSnapshot
	err := s.queryEligibleDrivers(s.DB.WithContext(ctx)).
		Where("cell = ANY(?) OR driver_id = ANY(?)", newDistinctArray(cells), newDistinctArray(recipientIDs)).Find(&snapshot.drivers).Error
	snapshot.isEligible = make(map[uuid.UUID]bool, len(snapshot.drivers))
	for _, driver := range snapshot.drivers {
		snapshot.isEligible[driver.DriverID] = true
	}
	return snapshot, err
}

func newDistinctArray[T comparable](values []T) any {
	set := map[T]bool{}
	for _, value := range values {
		set[value] = true
	}
	return database.NewArray(slices.Collect(maps.Keys(set)))
}

func (s *Service) calculateRadiusM(order model.Order) int {
	if order.FirstOfferAt == nil && s.getTime().Sub(order.CreatedAt) >= wideningDelay {
		return widenedRadiusM
	}
	return order.RadiusM
}

func (s *Service) planDispatchUpdate(order model.Order, snapshot driverSnapshot) dispatchUpdate {
	order.RadiusM = s.calculateRadiusM(order)
	return dispatchUpdate{
		radiusM:    order.RadiusM,
		added:      selectNewRecipients(order, snapshot.drivers),
		removedIDs: slices.DeleteFunc(slices.Clone(order.RecipientIDs), func(id uuid.UUID) bool { return snapshot.isEligible[id] }),
	}
}

func (u dispatchUpdate) changesOrder(order model.Order) bool {
	return u.radiusM != order.RadiusM || len(u.added) > 0 || len(u.removedIDs) > 0
}

func (c *change) applyDispatchUpdate(order *model.Order, update dispatchUpdate) error {
	if !update.changesOrder(*order) {
		return nil
	}
	if update.radiusM != order.RadiusM {
		c.addTimelineEntry(order.ID, model.TimelineEntry{Kind: api.TimelineKindRadiusWidened, Actor: api.ActorSystem, Amount: &update.radiusM})
	}
	// The passenger sees the radius and the number of recipients, not who they are.
	isVisibleToPassenger := update.radiusM != order.RadiusM || len(update.added) != len(update.removedIDs)
	addedIDs := listDriverIDs(update.added)
	// Only a driver who had the order before can have made an offer on it.
	returningIDs := slices.DeleteFunc(slices.Clone(addedIDs), func(id uuid.UUID) bool { return !wasSentTo(*order, id) })
	offers, err := listOwnOffers(c.tx, []model.Order{*order}, returningIDs...)
	if err != nil {
		return err
	}
	order.RadiusM = update.radiusM
	order.RecipientIDs = append(removeIDs(order.RecipientIDs, update.removedIDs), addedIDs...)
	order.FormerRecipientIDs = append(removeIDs(order.FormerRecipientIDs, addedIDs), update.removedIDs...)
	if err := c.saveRecipients(order); err != nil {
		return err
	}
	if isVisibleToPassenger {
		if _, err := c.announceOrder(*order); err != nil {
			return err
		}
	}
	c.addStatusEvent(*order, nil, update.removedIDs...)
	c.addFeedEvents(*order, update.added, offers)
	return nil
}

func removeIDs(ids, removedIDs model.IDList) model.IDList {
	return slices.DeleteFunc(ids, func(id uuid.UUID) bool { return slices.Contains(removedIDs, id) })
}

func wasSentTo(order model.Order, driverID uuid.UUID) bool {
	return slices.Contains(order.RecipientIDs, driverID) || slices.Contains(order.FormerRecipientIDs, driverID)
}
