package order

import (
	"slices"

	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/model"
)

type transition struct {
	from, to api.OrderStatus
}

// actorsByTransition lists every status change and who may make it. The system accepts on auto-accept.
var actorsByTransition = map[transition][]api.Actor{
	{api.OrderStatusSearching, api.OrderStatusAccepted}:           {api.ActorPassenger, api.ActorSystem},
	{api.OrderStatusSearching, api.OrderStatusExpired}:            {api.ActorSystem},
	{api.OrderStatusAccepted, api.OrderStatusDriverArriving}:      {api.ActorDriver},
	{api.OrderStatusDriverArriving, api.OrderStatusDriverArrived}: {api.ActorDriver},
	{api.OrderStatusDriverArrived, api.OrderStatusOnTrip}:         {api.ActorDriver},
	{api.OrderStatusOnTrip, api.OrderStatusCompleted}:             {api.ActorDriver},

	{api.OrderStatusSearching, api.OrderStatusCancelled}:      {api.ActorPassenger, api.ActorOperator},
	{api.OrderStatusAccepted, api.OrderStatusCancelled}:       {api.ActorPassenger, api.ActorDriver, api.ActorOperator},
	{api.OrderStatusDriverArriving, api.OrderStatusCancelled}: {api.ActorPassenger, api.ActorDriver, api.ActorOperator},
	{api.OrderStatusDriverArrived, api.OrderStatusCancelled}:  {api.ActorPassenger, api.ActorDriver, api.ActorOperator},
	{api.OrderStatusOnTrip, api.OrderStatusCancelled}:         {api.ActorOperator},
}

func checkTransition(from, to api.OrderStatus, actor api.Actor) error {
	if slices.Contains(actorsByTransition[transition{from, to}], actor) {
		return nil
	}
	return apperror.New(api.ErrorCodeInvalidTransition, "the %s cannot change status %s to %s", actor, from, to).
		WithParams(apperror.Params{"status": from})
}

// changeStatus is the only function that changes the status of an order. It saves the order.
func (c *change) changeStatus(order *model.Order, status api.OrderStatus, actor api.Actor) (orderViews, error) {
	if err := checkTransition(order.Status, status, actor); err != nil {
		return orderViews{}, err
	}
	wasSearching := order.Status == api.OrderStatusSearching
	order.Status = status
	now := c.getTime()
	entry := model.TimelineEntry{Kind: api.TimelineKindStatusChanged, Actor: actor, Status: &status}
	switch status {
	case api.OrderStatusAccepted:
		order.AcceptedAt = &now
		entry.DriverID, entry.Amount = order.DriverID, order.FinalPrice
	case api.OrderStatusDriverArrived:
		order.ArrivedAt = &now
	case api.OrderStatusOnTrip:
		order.StartedAt = &now
	case api.OrderStatusCompleted, api.OrderStatusCancelled, api.OrderStatusExpired:
		order.FinishedAt = &now
	}
	c.addTimelineEntry(order.ID, entry)

	views, err := c.saveOrder(order)
	if err == nil && wasSearching {
		err = c.endSearch(*order)
	}
	return views, err
}

// endSearch removes the order from every feed and withdraws its open offers, and those of the driver who won it.
func (c *change) endSearch(order model.Order) error {
	otherIDs := slices.DeleteFunc(slices.Clone(order.RecipientIDs), func(id uuid.UUID) bool { return isAssignedDriver(order, id) })
	c.addStatusEvent(order, nil, otherIDs...)
	return c.withdrawOffers("order_id = ? OR driver_id = ?", order.ID, order.DriverID)
}

// checkSearching also refuses an order whose deadline has passed and that the job has not expired yet.
func (s *Service) checkSearching(order model.Order) error {
	if order.Status != api.OrderStatusSearching || !s.getTime().Before(order.ExpiresAt) {
		return apperror.New(api.ErrorCodeOrderNotSearching, "order %s is no longer searching", order.ID)
	}
	return nil
}
