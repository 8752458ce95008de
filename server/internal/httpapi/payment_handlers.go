package httpapi

import "context"

func (h *Handlers) ListCards(ctx context.Context, _ ListCardsRequestObject) (ListCardsResponseObject, error) {
	cards, err := h.Payments.ListCards(ctx, getUser(ctx).ID)
	return ListCards200JSONResponse{Items: cards}, err
}

func (h *Handlers) SetDefaultCard(ctx context.Context, request SetDefaultCardRequestObject) (SetDefaultCardResponseObject, error) {
	return SetDefaultCard204Response{}, h.Payments.SetDefaultCard(ctx, getUser(ctx).ID, request.ID)
}

func (h *Handlers) RemoveCard(ctx context.Context, request RemoveCardRequestObject) (RemoveCardResponseObject, error) {
	return RemoveCard204Response{}, h.Payments.RemoveCard(ctx, getUser(ctx).ID, request.ID)
}

func (h *Handlers) CreateCardSession(ctx context.Context, _ CreateCardSessionRequestObject) (CreateCardSessionResponseObject, error) {
	session, err := h.Payments.CreateCardSession(ctx, getUser(ctx))
	return CreateCardSession201JSONResponse(session), err
}

func (h *Handlers) GetCardSession(ctx context.Context, request GetCardSessionRequestObject) (GetCardSessionResponseObject, error) {
	session, err := h.Payments.GetCardSession(ctx, getUser(ctx).ID, request.ID)
	return GetCardSession200JSONResponse(session), err
}

func (h *Handlers) GetUnpaidOrder(ctx context.Context, _ GetUnpaidOrderRequestObject) (GetUnpaidOrderResponseObject, error) {
	unpaid, err := h.Payments.FindUnpaidOrder(ctx, getUser(ctx).ID)
	if unpaid == nil {
		return GetUnpaidOrder204Response{}, err
	}
	return GetUnpaidOrder200JSONResponse(*unpaid), err
}

func (h *Handlers) PayOrder(ctx context.Context, request PayOrderRequestObject) (PayOrderResponseObject, error) {
	view, err := h.Payments.PayOrder(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return PayOrder200JSONResponse(view), err
}

func (h *Handlers) ReportNonPayment(ctx context.Context, request ReportNonPaymentRequestObject) (ReportNonPaymentResponseObject, error) {
	view, err := h.Payments.ReportNonPayment(ctx, getUser(ctx).ID, request.ID)
	return ReportNonPayment200JSONResponse(view), err
}
