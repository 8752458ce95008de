// Package user owns sign-up, the profile, saved places and account deletion.
package user

import (
	"github.com/jonboulle/clockwork"

	"porukam/server/internal/auth"
	"porukam/server/internal/city"
	"porukam/server/internal/database"
	"porukam/server/internal/driver"
	"porukam/server/internal/earnings"
	"porukam/server/internal/order"
	"porukam/server/internal/payment"
	"porukam/server/internal/referral"
)

// Service is the entry point of the package.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Auth      *auth.Service
	Cities    *city.Service
	Drivers   *driver.Service
	Earnings  *earnings.Service
	Orders    *order.Service
	Payments  *payment.Service
	Referrals *referral.Service
}
