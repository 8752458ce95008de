// Package operator serves the console: operator accounts, reports and audited actions.
package operator

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/city"
	"porukam/server/internal/database"
	"porukam/server/internal/driver"
	"porukam/server/internal/earnings"
	"porukam/server/internal/job"
	"porukam/server/internal/order"
)

// Service is the entry point of the package.
type Service struct {
	DB         *database.DB
	Clock      clockwork.Clock
	Cities     *city.Service
	Drivers    *driver.Service
	Earnings   *earnings.Service
	Orders     *order.Service
	AuthConfig auth.Config
}

// ListJobs returns the background jobs.
func (s *Service) ListJobs() []job.Job { return nil }

// Principal is a signed-in operator.
type Principal struct {
	SessionID uuid.UUID
	Operator  api.Operator
}

// Authenticate returns the principal of a session cookie.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	return Principal{}, apperror.New(api.ErrorCodeUnauthorized, "the operator session is missing or expired")
}
