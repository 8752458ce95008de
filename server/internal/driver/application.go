package driver

import (
	"context"
	"errors"
	"fmt"
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/city"
	"porukam/server/internal/event"
	"porukam/server/internal/mail"
	"porukam/server/internal/model"
	"porukam/server/internal/usertext"
)

// applicationColumns leaves out the rating columns, which change concurrently.
var applicationColumns = []string{
	"car_make", "car_model", "car_color", "plate", "licence_no", "licence_photo", "status", "status_reason", "submitted_at",
}

// SaveProfile submits, corrects or resubmits the application. An approved driver
// stays approved unless the plate or the licence number changes.
func (s *Service) SaveProfile(ctx context.Context, driverID uuid.UUID, request api.DriverProfileRequest) (api.DriverProfile, error) {
	request, err := normalizeProfileRequest(request)
	if err != nil {
		return api.DriverProfile{}, err
	}
	err = s.DB.Transact(ctx, func(tx *gorm.DB) error {
		user, err := auth.LockUser(tx, driverID)
		if err != nil {
			return err
		}
		previous := model.DriverProfile{UserID: driverID, Status: api.DriverStatusPending}
		if err := tx.Limit(1).Find(&previous).Error; err != nil {
			return err
		}
		changed := previous
		changed.CarMake, changed.CarModel, changed.CarColor = request.CarMake, request.CarModel, request.CarColor
		changed.Plate, changed.LicenceNo = request.Plate, request.LicenceNo
		if previous.Status == api.DriverStatusPending || changed.Plate != previous.Plate || changed.LicenceNo != previous.LicenceNo {
			return s.submitApplication(tx, user, previous, changed)
		}
		return storeProfile(tx, changed)
	})
	if err != nil {
		return api.DriverProfile{}, err
	}
	return s.GetProfile(ctx, driverID)
}

func normalizeProfileRequest(request api.DriverProfileRequest) (api.DriverProfileRequest, error) {
	var makeErr, modelErr, colorErr, plateErr, licenceErr error
	request.CarMake, makeErr = usertext.CleanLine("carMake", request.CarMake)
	request.CarModel, modelErr = usertext.CleanLine("carModel", request.CarModel)
	request.CarColor, colorErr = usertext.CleanLine("carColor", request.CarColor)
	request.Plate, plateErr = NormalizePlate(request.Plate)
	request.LicenceNo, licenceErr = NormalizeLicenceNo(request.LicenceNo)
	return request, mergeFieldErrors(makeErr, modelErr, colorErr, plateErr, licenceErr)
}

// mergeFieldErrors returns one error that names every invalid field, or nil when all of fieldErrors are nil.
func mergeFieldErrors(fieldErrors ...error) error {
	merged := apperror.New(api.ErrorCodeValidationFailed, "the request has invalid fields")
	merged.Fields = map[string]api.FieldError{}
	for _, err := range fieldErrors {
		if fieldError, isFieldError := errors.AsType[*apperror.Error](err); isFieldError {
			maps.Copy(merged.Fields, fieldError.Fields)
		}
	}
	if len(merged.Fields) == 0 {
		return nil
	}
	return merged
}

// submitApplication stores changed as pending, and mails the operators when that adds it to their queue.
func (s *Service) submitApplication(tx *gorm.DB, user model.User, previous, changed model.DriverProfile) error {
	if previous.Status == api.DriverStatusSuspended {
		return apperror.New(api.ErrorCodeDriverStatusConflict, "a suspended driver cannot change the plate or the licence")
	}
	if previous.Status == api.DriverStatusApproved {
		// The passenger of an active trip is looking for the approved plate.
		if err := s.Orders.CheckNoOpenOrders(tx, user.ID); err != nil {
			return err
		}
		if err := s.Orders.TakeDriverOffline(tx, user.ID); err != nil {
			return err
		}
	}
	changed.Status, changed.StatusReason, changed.SubmittedAt = api.DriverStatusPending, nil, s.Clock.Now()
	if err := storeProfile(tx, changed); err != nil {
		return err
	}
	if changed.IsAwaitingReview() && !previous.IsAwaitingReview() {
		return s.mailApplication(tx, user)
	}
	return nil
}

func (s *Service) mailApplication(tx *gorm.DB, user model.User) error {
	area, err := city.FindArea(user.CityID)
	if err != nil {
		return err
	}
	body := fmt.Sprintf("Заявка водителя ждёт проверки в консоли оператора.\n\nГород: %s\nID водителя: %s\n", area.Name, user.ID)
	return mail.Enqueue(tx, s.Clock.Now(), "Новая заявка водителя: "+area.Name, body)
}

// storeProfile writes applicationColumns and tells the driver's app. The caller holds the lock of the users row.
func storeProfile(tx *gorm.DB, profile model.DriverProfile) error {
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "user_id"}}, DoUpdates: clause.AssignmentColumns(applicationColumns)}
	if err := tx.Clauses(upsert).Create(&profile).Error; err != nil {
		return err
	}
	return event.Publish(tx, event.NewAccountChanged(profile.UserID, api.AccountResourceDriverProfile))
}
