// Package mail queues messages to operators and delivers them.
package mail

import (
	"context"

	"github.com/jonboulle/clockwork"

	"porukam/server/internal/database"
	"porukam/server/internal/job"
)

// Service is the entry point of the package.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Sender Sender
}

// ListJobs returns the background jobs.
func (s *Service) ListJobs() []job.Job { return nil }

// Sender delivers plain-text mail to the operators' address.
type Sender interface {
	Send(ctx context.Context, subject, body string) error
}
