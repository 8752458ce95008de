package httpapi

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"porukam/server/api"
	"porukam/server/internal/earnings"
	"porukam/server/internal/pagination"
)

func (h *Handlers) GetOperatorCounters(ctx context.Context, _ GetOperatorCountersRequestObject) (GetOperatorCountersResponseObject, error) {
	counters, err := h.Operators.GetCounters(ctx)
	return GetOperatorCounters200JSONResponse(counters), err
}

func (h *Handlers) GetOverview(ctx context.Context, request GetOverviewRequestObject) (GetOverviewResponseObject, error) {
	overview, err := h.Operators.GetOverview(ctx, request.Params.CityID, *request.Params.DayCount)
	return GetOverview200JSONResponse(overview), err
}

func (h *Handlers) ListOperatorDrivers(ctx context.Context, request ListOperatorDriversRequestObject) (ListOperatorDriversResponseObject, error) {
	page, err := h.Operators.ListDrivers(ctx, request.Params)
	return ListOperatorDrivers200JSONResponse(page), err
}

func (h *Handlers) GetOperatorDriver(ctx context.Context, request GetOperatorDriverRequestObject) (GetOperatorDriverResponseObject, error) {
	detail, err := h.Operators.GetDriver(ctx, request.ID)
	return GetOperatorDriver200JSONResponse(detail), err
}

func (h *Handlers) GetLicencePhoto(ctx context.Context, request GetLicencePhotoRequestObject) (GetLicencePhotoResponseObject, error) {
	photo, err := h.Drivers.OpenLicencePhoto(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	// The generated response closes the body.
	return GetLicencePhoto200ImageResponse{Body: photo, ContentType: photo.ContentType, ContentLength: photo.Size}, nil
}

func (h *Handlers) ListOperatorRatings(ctx context.Context, request ListOperatorRatingsRequestObject) (ListOperatorRatingsResponseObject, error) {
	page, err := h.Operators.ListRatings(ctx, request.Params)
	return ListOperatorRatings200JSONResponse(page), err
}

func (h *Handlers) ListOperatorOrders(ctx context.Context, request ListOperatorOrdersRequestObject) (ListOperatorOrdersResponseObject, error) {
	page, err := h.Operators.ListOrders(ctx, request.Params)
	return ListOperatorOrders200JSONResponse(page), err
}

func (h *Handlers) GetOperatorOrder(ctx context.Context, request GetOperatorOrderRequestObject) (GetOperatorOrderResponseObject, error) {
	detail, err := h.Operators.GetOrder(ctx, request.ID)
	return GetOperatorOrder200JSONResponse(detail), err
}

func (h *Handlers) ListDriverBalances(ctx context.Context, request ListDriverBalancesRequestObject) (ListDriverBalancesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest[earnings.BalanceKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Earnings.ListBalances(ctx, request.Params.CityID, pageRequest)
	return ListDriverBalances200JSONResponse(page), err
}

func (h *Handlers) ExportDriverBalances(ctx context.Context, request ExportDriverBalancesRequestObject) (ExportDriverBalancesResponseObject, error) {
	language := api.LanguageRu
	if request.Params.Language != nil {
		language = *request.Params.Language
	}
	content, err := h.Operators.ExportBalances(ctx, request.Params.CityID, language)
	disposition := fmt.Sprintf(`attachment; filename="payouts-%s.csv"`, h.Clock.Now().UTC().Format(time.DateOnly))
	return ExportDriverBalances200TextCsvResponse{
		Body: bytes.NewReader(content), ContentLength: int64(len(content)),
		Headers: ExportDriverBalances200ResponseHeaders{ContentDisposition: disposition},
	}, err
}

func (h *Handlers) ListOperatorCities(ctx context.Context, _ ListOperatorCitiesRequestObject) (ListOperatorCitiesResponseObject, error) {
	cities, err := h.Operators.ListCities(ctx)
	return ListOperatorCities200JSONResponse(cities), err
}
