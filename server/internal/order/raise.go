package order

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/model"
)

// RaisePrice sets a higher price, withdraws the offers below it and sends the order to its recipients again.
func (s *Service) RaisePrice(ctx context.Context, passengerID, orderID uuid.UUID, price int) (api.Order, error) {
	var views orderViews
	err := s.transact(ctx, func(c *change) error {
		order, err := LockOrder(c.tx, orderID)
		if err != nil {
			return err
		}
		if order.PassengerID != passengerID {
			return errOrderNotFound
		}
		if err := c.checkSearching(*order); err != nil {
			return err
		}
		if err := apperror.CheckRange("offeredPrice", price, order.OfferedPrice+1, calculateMaxPrice(order.SuggestedFare)); err != nil {
			return err
		}
		order.OfferedPrice = price
		c.addTimelineEntry(order.ID, model.TimelineEntry{Kind: api.TimelineKindPriceRaised, Actor: api.ActorPassenger, Amount: &price})

		offer, err := c.findOfferToAutoAccept(*order)
		if err != nil {
			return err
		}
		if offer != nil {
			views, err = c.assignOrder(order, *offer, api.ActorSystem)
		} else {
			views, err = c.resendOrder(order)
		}
		return err
	})
	return views.passenger, err
}

// findOfferToAutoAccept returns the oldest open offer at the order's price whose driver is eligible, or nil.
func (c *change) findOfferToAutoAccept(order model.Order) (*model.Offer, error) {
	if !order.AutoAccept {
		return nil, nil
	}
	const isCandidate = "order_id = ? AND status = 'open' AND price = ?"
	var driverIDs []uuid.UUID
	if err := c.tx.Model(&model.Offer{}).Where(isCandidate, order.ID, order.OfferedPrice).Pluck("driver_id", &driverIDs).Error; err != nil {
		return nil, err
	}
	eligibleIDs, err := c.lockEligibleDrivers(driverIDs...)
	if err != nil {
		return nil, err
	}
	// An offer may have been withdrawn while the lock was awaited, so the offers are read again.
	var offers []*model.Offer
	err = c.tx.Order("id").Find(&offers, isCandidate, order.ID, order.OfferedPrice).Error
	for _, offer := range offers {
		if slices.Contains(eligibleIDs, offer.DriverID) {
			return offer, err
		}
	}
	return nil, err
}

func (c *change) resendOrder(order *model.Order) (orderViews, error) {
	if err := c.withdrawOffers("order_id = ? AND price < ?", order.ID, order.OfferedPrice); err != nil {
		return orderViews{}, err
	}
	views, err := c.saveOrder(order)
	if err != nil {
		return views, err
	}
	recipients, err := c.findEligibleDrivers(c.tx, order.RecipientIDs...)
	if err != nil {
		return views, err
	}
	offers, err := listOwnOffers(c.tx, []model.Order{*order}, listDriverIDs(recipients)...)
	if err != nil {
		return views, err
	}
	c.addFeedEvents(*order, recipients, offers)
	return views, nil
}
