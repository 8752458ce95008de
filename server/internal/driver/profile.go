package driver

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/database"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
)

// GetProfile returns the driver's profile, or not_found before onboarding.
func (s *Service) GetProfile(ctx context.Context, driverID uuid.UUID) (api.DriverProfile, error) {
	tx := s.DB.WithContext(ctx)
	profile, err := findProfile(tx, driverID)
	if err != nil {
		return api.DriverProfile{}, err
	}
	var presence model.DriverPresence
	err = tx.Take(&presence, "driver_id = ?", driverID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return BuildProfileView(profile, nil), nil
	}
	return BuildProfileView(profile, &presence), err
}

// BuildProfileView returns a profile as the API shows it. presence is nil for a driver who has never been online.
func BuildProfileView(profile model.DriverProfile, presence *model.DriverPresence) api.DriverProfile {
	view := api.DriverProfile{
		UserID: profile.UserID, CarMake: profile.CarMake, CarModel: profile.CarModel, CarColor: profile.CarColor,
		Plate: profile.Plate, LicenceNo: profile.LicenceNo, HasLicencePhoto: profile.LicencePhoto != nil,
		Status: profile.Status, StatusReason: profile.StatusReason,
		Rating: profile.GetVisibleRating(), RatingCount: profile.RatingCount,
	}
	if presence != nil {
		view.Online, view.Lat, view.Lon, view.LastSeenAt = presence.Online, &presence.Lat, &presence.Lon, &presence.LastSeenAt
	}
	return view
}

// TakeOffline ends the shift of a user who is online, and tells the user's apps.
func (s *Service) TakeOffline(tx *gorm.DB, userID uuid.UUID) error {
	if err := s.Orders.TakeDriverOffline(tx, userID); err != nil {
		return err
	}
	return event.Publish(tx, event.NewAccountChanged(userID, api.AccountResourceDriverProfile))
}

// AnonymizeProfile wipes the plate, the licence and the operator's reason of a deleted user who has a profile.
func (s *Service) AnonymizeProfile(tx *gorm.DB, userID uuid.UUID) error {
	result := tx.Model(&model.DriverProfile{UserID: userID}).
		Select("plate", "licence_no", "licence_photo", "status_reason", "is_flagged").Updates(model.DriverProfile{})
	if result.RowsAffected > 0 {
		s.removeUnusedPhotosAfterCommit(tx, userID)
	}
	return result.Error
}

func findProfile(tx *gorm.DB, driverID uuid.UUID) (model.DriverProfile, error) {
	var profile model.DriverProfile
	err := tx.Take(&profile, "user_id = ?", driverID).Error
	return profile, database.MapNotFound(err, "driver profile")
}
