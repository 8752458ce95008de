// Package user owns sign-up, the profile, saved places and account deletion.
package user

import (
	"github.com/jonboulle/clockwork"

	"porukam/server/internal/database"
	"porukam/server/internal/driver"
	"porukam/server/internal/order"
	"porukam/server/internal/payment"
	"porukam/server/internal/referral"
)

// Service changes accounts. It has the other services because a role change or a deletion affects their data.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Drivers   *driver.Service
	Orders    *order.Service
	Payments  *payment.Service
	Referrals *referral.Service
}
