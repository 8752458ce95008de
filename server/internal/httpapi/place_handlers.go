package httpapi

import (
	"context"

	"porukam/server/internal/geo"
	"porukam/server/internal/place"
)

func (h *Handlers) SearchPlaces(_ context.Context, request SearchPlacesRequestObject) (SearchPlacesResponseObject, error) {
	dataset, err := h.Cities.GetDataset(request.Params.CityID)
	if err != nil {
		return nil, err
	}
	results, err := place.Search(dataset, request.Params)
	return SearchPlaces200JSONResponse{Items: results}, err
}

func (h *Handlers) ReverseGeocode(_ context.Context, request ReverseGeocodeRequestObject) (ReverseGeocodeResponseObject, error) {
	dataset, err := h.Cities.GetDataset(request.Params.CityID)
	if err != nil {
		return nil, err
	}
	point := geo.Point{Lat: request.Params.Lat, Lon: request.Params.Lon}
	return ReverseGeocode200JSONResponse(place.ReverseGeocode(dataset, point)), nil
}

func (h *Handlers) ListHubs(_ context.Context, request ListHubsRequestObject) (ListHubsResponseObject, error) {
	dataset, err := h.Cities.GetDataset(request.Params.CityID)
	if err != nil {
		return nil, err
	}
	hubs, err := place.ListHubs(dataset)
	return ListHubs200JSONResponse{Items: hubs}, err
}

func (h *Handlers) ListRecentPlaces(ctx context.Context, _ ListRecentPlacesRequestObject) (ListRecentPlacesResponseObject, error) {
	places, err := h.Users.ListRecentPlaces(ctx, getUser(ctx))
	return ListRecentPlaces200JSONResponse{Items: places}, err
}

func (h *Handlers) ListSavedPlaces(ctx context.Context, _ ListSavedPlacesRequestObject) (ListSavedPlacesResponseObject, error) {
	places, err := h.Users.ListSavedPlaces(ctx, getUser(ctx))
	return ListSavedPlaces200JSONResponse{Items: places}, err
}

func (h *Handlers) SavePlace(ctx context.Context, request SavePlaceRequestObject) (SavePlaceResponseObject, error) {
	saved, err := h.Users.SavePlace(ctx, getUser(ctx).ID, request.Kind, *request.Body)
	return SavePlace200JSONResponse(saved), err
}

func (h *Handlers) DeleteSavedPlace(ctx context.Context, request DeleteSavedPlaceRequestObject) (DeleteSavedPlaceResponseObject, error) {
	return DeleteSavedPlace204Response{}, h.Users.DeleteSavedPlace(ctx, getUser(ctx), request.Kind)
}
