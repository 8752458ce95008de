package httpapi

import (
	"context"

	"github.com/google/uuid"

	"porukam/server/internal/pagination"
)

func (h *Handlers) GetReferrals(ctx context.Context, _ GetReferralsRequestObject) (GetReferralsResponseObject, error) {
	summary, err := h.Referrals.GetSummary(ctx, getUser(ctx).ID)
	summary.DownloadURL = h.Config.DownloadURL
	return GetReferrals200JSONResponse(summary), err
}

func (h *Handlers) ValidateReferralCode(ctx context.Context, request ValidateReferralCodeRequestObject) (ValidateReferralCodeResponseObject, error) {
	code, err := h.Referrals.ValidateCode(ctx, getPrincipal(ctx).AuthID, request.Body.ReferralCode)
	return ValidateReferralCode200JSONResponse(code), err
}

func (h *Handlers) ListBonusEntries(ctx context.Context, request ListBonusEntriesRequestObject) (ListBonusEntriesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[uuid.UUID](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Referrals.ListBonusEntries(ctx, getUser(ctx).ID, pageRequest)
	return ListBonusEntries200JSONResponse(page), err
}
