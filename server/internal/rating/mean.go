package rating

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/api"
	"porukam/server/internal/event"
	"porukam/server/internal/mail"
	"porukam/server/internal/model"
)

const (
	averagedRatingCount  = 100
	minRatingCountToFlag = 20
	minAcceptableRating  = 4.0
)

type lockedDriver struct {
	profile   model.DriverProfile
	isDeleted bool
}

// lockDriver waits for other ratings of the driver and for a deletion, which all lock the profile.
func lockDriver(tx *gorm.DB, driverID uuid.UUID) (driver lockedDriver, err error) {
	if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&driver.profile, driverID).Error; err != nil {
		return driver, err
	}
	err = tx.Model(&model.User{}).Where("id = ?", driverID).Pluck("deleted", &driver.isDeleted).Error
	return driver, err
}

// updateDriverRating recomputes the mean after tx has inserted a rating. The operators get one mail
// when the driver falls below minAcceptableRating, and the flag clears when the mean recovers.
func (s *Service) updateDriverRating(tx *gorm.DB, driver lockedDriver) error {
	profile, driverID := driver.profile, driver.profile.UserID
	err := tx.Raw(`
		SELECT round(avg(stars), 2)::float8
		FROM (SELECT stars FROM ratings WHERE driver_id = ? ORDER BY id DESC LIMIT ?) AS latest`,
		driverID, averagedRatingCount).Find(&profile.Rating).Error
	if err != nil {
		return err
	}

	wasFlagged := profile.IsFlagged
	profile.RatingCount++
	profile.IsFlagged = !driver.isDeleted && profile.RatingCount >= minRatingCountToFlag && profile.Rating < minAcceptableRating
	if err := tx.Select("rating", "rating_count", "is_flagged").Updates(&profile).Error; err != nil {
		return err
	}
	if profile.IsFlagged && !wasFlagged {
		if err := s.mailLowRating(tx, profile); err != nil {
			return err
		}
	}
	return event.Publish(tx,
		event.NewAccountChanged(driverID, api.AccountResourceDriverProfile),
		event.NewAccountChanged(driverID, api.AccountResourceStatistics))
}

// mailLowRating names the driver by id only, because a mail outlives the deletion of an account.
func (s *Service) mailLowRating(tx *gorm.DB, profile model.DriverProfile) error {
	mean := strings.Replace(fmt.Sprintf("%.2f", profile.Rating), ".", ",", 1)
	body := fmt.Sprintf("Рейтинг: %s\nВсего оценок: %d\nВодитель: %s\n\nПрочитайте отзывы в консоли и решите, приостановить ли доступ.",
		mean, profile.RatingCount, profile.UserID)
	return mail.Enqueue(tx, s.Clock.Now(), "Низкий рейтинг водителя: "+mean, body)
}
