// Package payment links cards and charges completed orders.
package payment

import (
	"github.com/jonboulle/clockwork"

	"porukam/server/internal/database"
	"porukam/server/internal/job"
	"porukam/server/internal/order"
	"porukam/server/internal/push"
)

// Service is the entry point of the package.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Orders *order.Service
	Push   *push.Notifier
	// Gateway is nil when the service is cash-only.
	Gateway Gateway
}

// ListJobs returns the background jobs.
func (s *Service) ListJobs() []job.Job { return nil }

// Gateway is a payment provider.
type Gateway interface{}
