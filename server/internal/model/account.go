package model

import (
	"time"

	"github.com/google/uuid"

	"porukam/server/api"
)

// User is a passenger or a driver. Deletion empties Phone and Name.
type User struct {
	ID        uuid.UUID
	AuthID    string
	Phone     string
	Name      string
	Role      api.Role
	CityID    string
	Language  api.Language
	CreatedAt time.Time
	Deleted   bool
}

// ToAPI returns the user's view of their own account.
func (u User) ToAPI() api.User {
	return api.User{
		ID: u.ID, AuthID: u.AuthID, Phone: u.Phone, Name: u.Name, Role: u.Role,
		CityID: u.CityID, Language: u.Language, CreatedAt: u.CreatedAt, Deleted: u.Deleted,
	}
}

// DriverProfile is a driver's car, approval status and rating.
type DriverProfile struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CarMake      string
	CarModel     string
	CarColor     string
	Plate        string
	LicenceNo    string
	LicencePhoto *string
	Status       api.DriverStatus
	StatusReason *string
	SubmittedAt  time.Time
	Rating       float64
	RatingCount  int
	IsFlagged    bool
}

const minRatingCountToShow = 5

// GetVisibleRating returns nil while the driver is shown as "New".
func (p DriverProfile) GetVisibleRating() *float64 {
	if p.RatingCount < minRatingCountToShow {
		return nil
	}
	return &p.Rating
}

// IsAwaitingReview reports whether the application is complete and an operator has yet to decide on it.
func (p DriverProfile) IsAwaitingReview() bool {
	return p.Status == api.DriverStatusPending && p.StatusReason == nil && p.LicencePhoto != nil
}
