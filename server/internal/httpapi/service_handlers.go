package httpapi

import "context"

func (h *Handlers) CheckHealth(ctx context.Context, _ CheckHealthRequestObject) (CheckHealthResponseObject, error) {
	return CheckHealth200JSONResponse{Status: "ok"}, h.CheckReadiness(ctx)
}

func (h *Handlers) GetServiceConfig(context.Context, GetServiceConfigRequestObject) (GetServiceConfigResponseObject, error) {
	return GetServiceConfig200JSONResponse{SupportEmail: h.Config.SupportEmail, CardsEnabled: h.Payments.Gateway != nil}, nil
}

func (h *Handlers) ListCities(ctx context.Context, _ ListCitiesRequestObject) (ListCitiesResponseObject, error) {
	cities, err := h.Cities.ListCities(ctx)
	return ListCities200JSONResponse{Items: cities}, err
}
