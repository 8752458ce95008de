package driver

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/database"
	"porukam/server/internal/model"
)

// GetProfile returns the driver's profile, or not_found before onboarding.
func (s *Service) GetProfile(ctx context.Context, driverID uuid.UUID) (api.DriverProfile, error) {
	tx := s.DB.WithContext(ctx)
	profile, err := findProfile(tx, driverID)
	if err != nil {
		return api.DriverProfile{}, err
	}
	var presence *model.DriverPresence
	result := tx.Limit(1).Find(&presence, "driver_id = ?", driverID)
	if result.RowsAffected == 0 {
		presence = nil
	}
	return BuildProfileView(profile, presence), result.Error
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

func findProfile(tx *gorm.DB, driverID uuid.UUID) (model.DriverProfile, error) {
	var profile model.DriverProfile
	err := tx.Take(&profile, "user_id = ?", driverID).Error
	return profile, database.MapNotFound(err, "driver profile")
}
