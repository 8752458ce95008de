// Package payment links cards and charges completed orders.
//
// Completion only marks an order as pending. Jobs then take it through these steps, and because each
// step is committed before the next begins, any process can resume after a crash at any point:
//
//  1. Insert a payment row. A unique index allows one unfailed payment per order.
//  2. Register the payment at the provider, which moves no money, and store the provider's id.
//  3. Charge that id. If the outcome is unknown, ask for it later, and charge again only if the
//     provider says that the charge never started.
//  4. Record the final result, from the job or from a webhook, whichever comes first.
package payment

import (
	"time"

	"github.com/jonboulle/clockwork"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/database"
	"porukam/server/internal/job"
	"porukam/server/internal/order"
	"porukam/server/internal/push"
)

var errCardsUnavailable = apperror.New(api.ErrorCodeCardsUnavailable, "no payment provider is configured")

// Service manages cards and payments.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Orders *order.Service
	Push   *push.Notifier
	// Gateway is nil when the service is cash-only.
	Gateway Gateway
}

// ListJobs returns the background jobs.
func (s *Service) ListJobs() []job.Job {
	// This job also runs without a provider, for card orders that were placed while there was one.
	jobs := []job.Job{{Name: "charge_orders", Interval: time.Second, Run: s.chargeOrders}}
	if s.Gateway == nil {
		return jobs
	}
	return append(jobs,
		job.Job{Name: "remove_cards_at_provider", Interval: 2 * time.Second, Run: s.removeAtProvider},
		job.Job{Name: "delete_old_card_sessions", Interval: time.Hour, Run: s.deleteOldCardSessions},
	)
}
