// Package operator serves the console: operator accounts, audited actions and reports.
package operator

import (
	"time"

	"github.com/jonboulle/clockwork"

	"porukam/server/internal/auth"
	"porukam/server/internal/city"
	"porukam/server/internal/database"
	"porukam/server/internal/driver"
	"porukam/server/internal/earnings"
	"porukam/server/internal/job"
	"porukam/server/internal/order"
)

// Service signs operators in, runs their audited actions and builds the console's reports.
// Managing accounts needs only DB, Clock and AuthConfig.BcryptCost.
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
func (s *Service) ListJobs() []job.Job {
	return []job.Job{
		{Name: "delete_expired_operator_sessions", Interval: time.Hour, Run: s.deleteExpiredSessions},
		{Name: "summarize_orders", Interval: 10 * time.Minute, Run: s.summarizeOrders},
	}
}
