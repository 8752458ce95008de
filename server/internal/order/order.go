// Package order owns quotes, orders, offers, driver presence and dispatch.
package order

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"porukam/server/api"
	"porukam/server/internal/city"
	"porukam/server/internal/database"
	"porukam/server/internal/job"
	"porukam/server/internal/push"
	"porukam/server/internal/referral"
)

// Service is the entry point of the package.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Cities    *city.Service
	Referrals *referral.Service
	Push      *push.Notifier
	// AreCardsEnabled is false when the service is cash-only.
	AreCardsEnabled bool
}

// ListJobs returns the background jobs.
func (s *Service) ListJobs() []job.Job { return nil }

// RecordPosition takes a driver's position report.
func (s *Service) RecordPosition(ctx context.Context, driverID uuid.UUID, position api.Position) {}
