package httpapi

import (
	"context"

	"porukam/server/internal/geo"
)

func (h *Handlers) SetPresence(ctx context.Context, request SetPresenceRequestObject) (SetPresenceResponseObject, error) {
	return SetPresence204Response{}, h.Orders.SetPresence(ctx, getUser(ctx).ID, *request.Body)
}

func (h *Handlers) ReportPosition(ctx context.Context, request ReportPositionRequestObject) (ReportPositionResponseObject, error) {
	shift, err := h.Orders.ReportPosition(ctx, getUser(ctx), *request.Body)
	return ReportPosition200JSONResponse(shift), err
}

func (h *Handlers) ListFeed(ctx context.Context, _ ListFeedRequestObject) (ListFeedResponseObject, error) {
	items, err := h.Orders.ListFeed(ctx, getUser(ctx).ID)
	return ListFeed200JSONResponse{Items: items}, err
}

func (h *Handlers) GetFeedItemRoute(ctx context.Context, request GetFeedItemRouteRequestObject) (GetFeedItemRouteResponseObject, error) {
	route, err := h.Orders.GetFeedItemRoute(ctx, getUser(ctx).ID, request.ID)
	return GetFeedItemRoute200JSONResponse(route), err
}

func (h *Handlers) ListNearbyDrivers(ctx context.Context, request ListNearbyDriversRequestObject) (ListNearbyDriversResponseObject, error) {
	drivers, err := h.Orders.ListNearbyDrivers(ctx, geo.Point{Lat: request.Params.Lat, Lon: request.Params.Lon})
	return ListNearbyDrivers200JSONResponse(drivers), err
}
