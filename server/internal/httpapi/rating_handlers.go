package httpapi

import "context"

func (h *Handlers) RateOrder(ctx context.Context, request RateOrderRequestObject) (RateOrderResponseObject, error) {
	rating, err := h.Ratings.RateOrder(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return RateOrder201JSONResponse(rating), err
}
