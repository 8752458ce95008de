// Package order owns quotes, orders, offers, driver presence and dispatch. docs/orders.md states the rules.
//
// Transactions lock rows in this sequence, and several rows of one table in the order of their ids:
// users, orders, driver_presences, offers. An offer changes only while its order or its
// driver's presence is locked, and is accepted only while both are. Locks are FOR NO KEY UPDATE, which does
// not conflict with foreign-key checks.
package order

import (
	"context"
	"errors"
	"time"

	"github.com/jonboulle/clockwork"

	"porukam/server/internal/city"
	"porukam/server/internal/database"
	"porukam/server/internal/job"
	"porukam/server/internal/push"
	"porukam/server/internal/referral"
)

const (
	initialRadiusM = 3000
	widenedRadiusM = 6000
	wideningDelay  = 60 * time.Second
	searchDuration = 5 * time.Minute
	maxPositionAge = 60 * time.Second
	noShowDelay    = 5 * time.Minute

	// RatingWindow is how long after completion an order can be rated.
	RatingWindow = 24 * time.Hour
)

// Service changes orders, offers and presences. Its only state outside PostgreSQL is the last second of positions.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Cities    *city.Service
	Referrals *referral.Service
	Push      *push.Notifier
	// AreCardsEnabled is false when the service is cash-only.
	AreCardsEnabled bool

	positions positionBuffer
}

// ListJobs returns the background jobs.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "dispatch_orders", Interval: time.Second, Run: s.runDispatchCycle}}
}

// runDispatchCycle is one job, so that a reported position affects dispatch in the cycle that stores it.
// A step that fails does not hold back the following ones.
func (s *Service) runDispatchCycle(ctx context.Context) error {
	return errors.Join(s.flushPositions(ctx), s.expireOrders(ctx), s.withdrawStaleOffers(ctx), s.updateDispatches(ctx))
}
