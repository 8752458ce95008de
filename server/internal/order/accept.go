package order

import (
	"context"

	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/internal/model"
	"porukam/server/internal/referral"
)

// AcceptOffer assigns the passenger's order to the driver of an open offer.
func (s *Service) AcceptOffer(ctx context.Context, passengerID, offerID uuid.UUID) (api.Order, error) {
	var views orderViews
	err := s.transact(ctx, func(c *change) error {
		order, offer, err := c.lockOrderOfOffer(offerID)
		if err != nil {
			return err
		}
		if order.PassengerID != passengerID {
			return errOfferNotFound
		}
		if err := c.checkSearching(*order); err != nil {
			return err
		}
		eligibleIDs, err := c.lockEligibleDrivers(offer.DriverID)
		if err != nil {
			return err
		}
		if len(eligibleIDs) == 0 {
			return errOfferUnavailable
		}
		views, err = c.assignOrder(order, offer, api.ActorPassenger)
		return err
	})
	return views.passenger, err
}

// assignOrder fixes the driver and the amounts. The caller has locked the order and the eligible driver's presence.
func (c *change) assignOrder(order *model.Order, offer model.Offer, actor api.Actor) (orderViews, error) {
	if err := c.closeOffer(offer.ID, model.Offer{Status: api.OfferStatusAccepted}); err != nil {
		return orderViews{}, err
	}
	credit, err := c.Referrals.GetCredit(c.tx, order.PassengerID)
	if err != nil {
		return orderViews{}, err
	}
	split := referral.SplitPrice(offer.Price, credit, order.UseBonus)
	order.DriverID, order.EtaMin, order.FinalPrice = &offer.DriverID, &offer.EtaMin, &offer.Price
	order.Discount, order.BonusSpent, order.AmountDue = split.Discount, split.BonusSpent, &split.AmountDue

	c.notify(offer.DriverID, api.PushKindOfferAccepted, order.ID, offer.Price)
	return c.changeStatus(order, api.OrderStatusAccepted, actor)
}
