package httpapi

import "context"

func (h *Handlers) GetDriverStatistics(ctx context.Context, _ GetDriverStatisticsRequestObject) (GetDriverStatisticsResponseObject, error) {
	statistics, err := h.Earnings.GetStatistics(ctx, getUser(ctx))
	return GetDriverStatistics200JSONResponse(statistics), err
}
