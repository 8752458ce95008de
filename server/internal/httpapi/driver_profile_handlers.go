package httpapi

import (
	"context"

	"porukam/server/internal/driver"
)

func (h *Handlers) GetDriverProfile(ctx context.Context, _ GetDriverProfileRequestObject) (GetDriverProfileResponseObject, error) {
	profile, err := h.Drivers.GetProfile(ctx, getUser(ctx).ID)
	return GetDriverProfile200JSONResponse(profile), err
}

func (h *Handlers) SaveDriverProfile(ctx context.Context, request SaveDriverProfileRequestObject) (SaveDriverProfileResponseObject, error) {
	profile, err := h.Drivers.SaveProfile(ctx, getUser(ctx).ID, *request.Body)
	return SaveDriverProfile200JSONResponse(profile), err
}

func (h *Handlers) UploadLicencePhoto(ctx context.Context, request UploadLicencePhotoRequestObject) (UploadLicencePhotoResponseObject, error) {
	content, err := driver.ReadPhoto(request.Body)
	if err != nil {
		return nil, err
	}
	profile, err := h.Drivers.SaveLicencePhoto(ctx, getUser(ctx).ID, content)
	return UploadLicencePhoto200JSONResponse(profile), err
}
