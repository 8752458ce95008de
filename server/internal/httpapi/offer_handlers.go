package httpapi

import "context"

func (h *Handlers) ListOffers(ctx context.Context, request ListOffersRequestObject) (ListOffersResponseObject, error) {
	offers, err := h.Orders.ListOffers(ctx, getUser(ctx).ID, request.ID)
	return ListOffers200JSONResponse{Items: offers}, err
}

func (h *Handlers) CreateOffer(ctx context.Context, request CreateOfferRequestObject) (CreateOfferResponseObject, error) {
	offer, err := h.Orders.CreateOffer(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return CreateOffer201JSONResponse(offer), err
}

func (h *Handlers) AcceptOffer(ctx context.Context, request AcceptOfferRequestObject) (AcceptOfferResponseObject, error) {
	order, err := h.Orders.AcceptOffer(ctx, getUser(ctx).ID, request.ID)
	return AcceptOffer200JSONResponse(order), err
}

func (h *Handlers) DeclineOffer(ctx context.Context, request DeclineOfferRequestObject) (DeclineOfferResponseObject, error) {
	return DeclineOffer204Response{}, h.Orders.DeclineOffer(ctx, getUser(ctx).ID, request.ID)
}

func (h *Handlers) WithdrawOffer(ctx context.Context, request WithdrawOfferRequestObject) (WithdrawOfferResponseObject, error) {
	return WithdrawOffer204Response{}, h.Orders.WithdrawOffer(ctx, getUser(ctx).ID, request.ID)
}
