package httpapi

import (
	"context"

	"porukam/server/api"
	"porukam/server/internal/pagination"
)

func (h *Handlers) CreateQuote(ctx context.Context, request CreateQuoteRequestObject) (CreateQuoteResponseObject, error) {
	quote, err := h.Orders.CreateQuote(ctx, getUser(ctx), *request.Body)
	return CreateQuote200JSONResponse(quote), err
}

func (h *Handlers) CreateOrder(ctx context.Context, request CreateOrderRequestObject) (CreateOrderResponseObject, error) {
	order, err := h.Orders.CreateOrder(ctx, getUser(ctx).ID, *request.Body)
	return CreateOrder201JSONResponse(order), err
}

func (h *Handlers) ListOrders(ctx context.Context, request ListOrdersRequestObject) (ListOrdersResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[int64](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Orders.ListFinishedOrders(ctx, getUser(ctx), pageRequest)
	return ListOrders200JSONResponse(page), err
}

func (h *Handlers) GetCurrentOrder(ctx context.Context, _ GetCurrentOrderRequestObject) (GetCurrentOrderResponseObject, error) {
	order, err := h.Orders.FindCurrentOrder(ctx, getUser(ctx))
	if order == nil {
		return GetCurrentOrder204Response{}, err
	}
	return GetCurrentOrder200JSONResponse(*order), err
}

func (h *Handlers) GetOrder(ctx context.Context, request GetOrderRequestObject) (GetOrderResponseObject, error) {
	order, err := h.Orders.GetOrder(ctx, getUser(ctx).ID, request.ID)
	return GetOrder200JSONResponse(order), err
}

func (h *Handlers) GetDriverLocation(ctx context.Context, request GetDriverLocationRequestObject) (GetDriverLocationResponseObject, error) {
	location, err := h.Orders.FindDriverLocation(ctx, getUser(ctx).ID, request.ID)
	if location == nil {
		return GetDriverLocation204Response{}, err
	}
	return GetDriverLocation200JSONResponse(*location), err
}

func (h *Handlers) RaisePrice(ctx context.Context, request RaisePriceRequestObject) (RaisePriceResponseObject, error) {
	order, err := h.Orders.RaisePrice(ctx, getUser(ctx).ID, request.ID, request.Body.OfferedPrice)
	return RaisePrice200JSONResponse(order), err
}

func (h *Handlers) AdvanceTrip(ctx context.Context, request AdvanceTripRequestObject) (AdvanceTripResponseObject, error) {
	order, err := h.Orders.AdvanceTrip(ctx, getUser(ctx).ID, request.ID, api.OrderStatus(request.Body.Status))
	return AdvanceTrip200JSONResponse(order), err
}

func (h *Handlers) CancelOrder(ctx context.Context, request CancelOrderRequestObject) (CancelOrderResponseObject, error) {
	var reason *api.CancelReason
	if request.Body != nil {
		reason = request.Body.Reason
	}
	order, err := h.Orders.CancelOrder(ctx, getUser(ctx).ID, request.ID, reason)
	return CancelOrder200JSONResponse(order), err
}
