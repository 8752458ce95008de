package httpapi

import (
	"context"

	"github.com/google/uuid"
)

func (h *Handlers) ApproveDriver(ctx context.Context, request ApproveDriverRequestObject) (ApproveDriverResponseObject, error) {
	return ApproveDriver204Response{}, h.Operators.ApproveDriver(ctx, getOperatorID(ctx), request.ID, request.Body.SubmittedAt)
}

func (h *Handlers) RejectDriver(ctx context.Context, request RejectDriverRequestObject) (RejectDriverResponseObject, error) {
	return RejectDriver204Response{}, h.Operators.RejectDriver(ctx, getOperatorID(ctx), request.ID, request.Body.SubmittedAt, request.Body.Reason)
}

func (h *Handlers) SuspendDriver(ctx context.Context, request SuspendDriverRequestObject) (SuspendDriverResponseObject, error) {
	return SuspendDriver204Response{}, h.Operators.SuspendDriver(ctx, getOperatorID(ctx), request.ID, request.Body.Reason)
}

func (h *Handlers) ReinstateDriver(ctx context.Context, request ReinstateDriverRequestObject) (ReinstateDriverResponseObject, error) {
	return ReinstateDriver204Response{}, h.Operators.ReinstateDriver(ctx, getOperatorID(ctx), request.ID, request.Body.Reason)
}

func (h *Handlers) RecordPayout(ctx context.Context, request RecordPayoutRequestObject) (RecordPayoutResponseObject, error) {
	return RecordPayout204Response{}, h.Operators.RecordPayout(ctx, getOperatorID(ctx), request.ID, *request.Body)
}

func (h *Handlers) CloseOrder(ctx context.Context, request CloseOrderRequestObject) (CloseOrderResponseObject, error) {
	return CloseOrder204Response{}, h.Operators.CloseOrder(ctx, getOperatorID(ctx), request.ID, request.Body.Reason)
}

func (h *Handlers) UpdateCity(ctx context.Context, request UpdateCityRequestObject) (UpdateCityResponseObject, error) {
	return UpdateCity204Response{}, h.Operators.SetMinFare(ctx, getOperatorID(ctx), request.CityID, request.Body.MinFare)
}

func getOperatorID(ctx context.Context) uuid.UUID {
	return getOperatorPrincipal(ctx).Operator.ID
}
