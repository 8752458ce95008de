package order

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/database"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
)

// CreateOffer answers an order with the passenger's price or a higher one. With auto-accept, the former wins the order.
func (s *Service) CreateOffer(ctx context.Context, driverID, orderID uuid.UUID, request api.OfferRequest) (api.Offer, error) {
	var view api.Offer
	err := s.transact(ctx, func(c *change) error {
		order, err := LockOrder(c.tx, orderID)
		if err != nil {
			return err
		}
		if err := c.checkOffer(*order, driverID, request); err != nil {
			return err
		}
		offer, err := c.insertOffer(order, driverID, request)
		if err != nil {
			return err
		}
		isAutoAccepted := order.AutoAccept && offer.Kind == api.OfferKindAccept
		if !isAutoAccepted {
			c.notify(order.PassengerID, api.PushKindOfferReceived, order.ID, offer.Price)
		}
		if view, err = c.announceOffer(*order, offer); err != nil {
			return err
		}
		if isAutoAccepted {
			view.Status = api.OfferStatusAccepted
			_, err = c.assignOrder(order, offer, api.ActorSystem)
		}
		return err
	})
	view.IsBest = false
	return view, err
}

// checkOffer also locks the driver's presence.
func (c *change) checkOffer(order model.Order, driverID uuid.UUID, request api.OfferRequest) error {
	if !wasSentTo(order, driverID) {
		return errOrderNotFound
	}
	if err := c.checkSearching(order); err != nil {
		return err
	}
	eligibleIDs, err := c.lockEligibleDrivers(driverID)
	if err != nil {
		return err
	}
	if len(eligibleIDs) == 0 {
		return describeIneligibility(c.tx, driverID)
	}
	if request.OfferedPrice != order.OfferedPrice {
		return apperror.New(api.ErrorCodePriceChanged, "offeredPrice is now %d, not %d", order.OfferedPrice, request.OfferedPrice).
			WithParams(apperror.Params{"offeredPrice": order.OfferedPrice})
	}

	offersByKey, err := listOwnOffers(c.tx, []model.Order{order}, driverID)
	if err != nil {
		return err
	}
	ownOffers := offersByKey[ownOfferKey{order.ID, driverID}]
	if slices.ContainsFunc(ownOffers, func(offer model.Offer) bool { return offer.Status == api.OfferStatusOpen }) {
		return apperror.New(api.ErrorCodeOfferAlreadyOpen, "the driver has an open offer on this order")
	}
	return apperror.CheckRange("price", request.Price, order.OfferedPrice, calculateMaxOfferPrice(order, ownOffers))
}

func (c *change) insertOffer(order *model.Order, driverID uuid.UUID, request api.OfferRequest) (model.Offer, error) {
	offer := model.Offer{
		ID: model.NewID(), OrderID: order.ID, DriverID: driverID, Price: request.Price, EtaMin: request.EtaMin,
		Kind: api.OfferKindCounter, Status: api.OfferStatusOpen, CreatedAt: c.getTime(),
	}
	if offer.Price == order.OfferedPrice {
		offer.Kind = api.OfferKindAccept
	}
	if err := database.Defer(c.tx).Create(&offer).Error; err != nil {
		return offer, err
	}
	c.addOfferEntry(offer, api.TimelineKindOfferMade, api.ActorDriver)
	if order.FirstOfferAt != nil {
		return offer, nil
	}
	order.FirstOfferAt = &offer.CreatedAt
	return offer, database.ExecDeferred(c.tx, "UPDATE orders SET first_offer_at = $2 WHERE id = $1", order.ID, offer.CreatedAt)
}

func (c *change) announceOffer(order model.Order, offer model.Offer) (api.Offer, error) {
	openOffers, err := loadOfferViews(c.tx.Where("order_id = ? AND offers.status = 'open'", order.ID))
	if err != nil {
		return api.Offer{}, err
	}
	markBestOffer(openOffers)
	view := openOffers[slices.IndexFunc(openOffers, func(view api.Offer) bool { return view.ID == offer.ID })]
	c.addEvent(event.OfferNew, view, order.PassengerID)
	return view, nil
}

// DeclineOffer refuses an open offer on the passenger's order.
func (s *Service) DeclineOffer(ctx context.Context, passengerID, offerID uuid.UUID) error {
	return s.transact(ctx, func(c *change) error {
		order, offer, err := c.lockOrderOfOffer(offerID)
		if err != nil {
			return err
		}
		if order.PassengerID != passengerID {
			return errOfferNotFound
		}
		if err := c.closeOffer(offer.ID, model.Offer{Status: api.OfferStatusDeclined, DeclinedAtPrice: &order.OfferedPrice}); err != nil {
			return err
		}
		c.addOfferEntry(offer, api.TimelineKindOfferDeclined, api.ActorPassenger)
		c.announceClosedOffer(offer, api.OfferStatusDeclined, passengerID)
		return nil
	})
}

// WithdrawOffer takes back an open offer of the driver.
func (s *Service) WithdrawOffer(ctx context.Context, driverID, offerID uuid.UUID) error {
	return s.transact(ctx, func(c *change) error {
		order, offer, err := c.lockOrderOfOffer(offerID)
		if err != nil {
			return err
		}
		if offer.DriverID != driverID {
			return errOfferNotFound
		}
		if err := c.closeOffer(offer.ID, model.Offer{Status: api.OfferStatusWithdrawn}); err != nil {
			return err
		}
		c.addOfferEntry(offer, api.TimelineKindOfferWithdrawn, api.ActorDriver)
		c.announceClosedOffer(offer, api.OfferStatusWithdrawn, order.PassengerID)
		return nil
	})
}

// lockOrderOfOffer reads the offer before the lock, so its status may be out of date; closeOffer checks it.
func (c *change) lockOrderOfOffer(offerID uuid.UUID) (*model.Order, model.Offer, error) {
	var offer model.Offer
	if err := c.tx.Take(&offer, "id = ?", offerID).Error; err != nil {
		return nil, offer, database.MapNotFound(err, "offer")
	}
	order, err := LockOrder(c.tx, offer.OrderID)
	return order, offer, err
}

// closeOffer stores the non-zero fields of changes if the offer is still open.
func (c *change) closeOffer(offerID uuid.UUID, changes model.Offer) error {
	result := c.tx.Where("id = ? AND status = 'open'", offerID).Updates(changes)
	if result.Error == nil && result.RowsAffected == 0 {
		return errOfferUnavailable
	}
	return result.Error
}

// withdrawOffers withdraws the open offers that match condition. A transaction calls it once, because
// offers must be locked in the order of their ids.
func (c *change) withdrawOffers(condition string, args ...any) error {
	matching := c.tx.Model(&model.Offer{}).Select("id").Where("status = 'open'").Where(condition, args...).Order("id").Clauses(rowLock)
	var withdrawn []struct {
		Offer       model.Offer `gorm:"embedded"`
		PassengerID uuid.UUID
	}
	err := c.tx.Raw(`
		UPDATE offers SET status = 'withdrawn' WHERE id = ANY(ARRAY(?))
		RETURNING *, (SELECT passenger_id FROM orders WHERE orders.id = order_id)`, matching).Find(&withdrawn).Error
	for _, row := range withdrawn {
		c.addOfferEntry(row.Offer, api.TimelineKindOfferWithdrawn, api.ActorSystem)
		c.announceClosedOffer(row.Offer, api.OfferStatusWithdrawn, row.PassengerID)
	}
	return err
}

func (c *change) announceClosedOffer(offer model.Offer, status api.OfferStatus, passengerID uuid.UUID) {
	payload := api.OfferWithdrawnEvent{OfferID: offer.ID, OrderID: offer.OrderID, Status: status}
	c.addEvent(event.OfferWithdrawn, payload, passengerID, offer.DriverID)
}

func (c *change) addOfferEntry(offer model.Offer, kind api.TimelineKind, actor api.Actor) {
	c.addTimelineEntry(offer.OrderID, model.TimelineEntry{Kind: kind, Actor: actor, Amount: &offer.Price, DriverID: &offer.DriverID})
}
