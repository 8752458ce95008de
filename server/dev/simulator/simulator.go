// Package simulator plays drivers and passengers through the real API, so that one person can take a whole ride
// in either role. It uses the database to find real users and to create past rides. Its participants keep no state
// that the API does not return, so they resume after a restart.
package simulator

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math/rand/v2"
	"net/http"
	"time"

	"porukam/server/dev/apiclient"
	"porukam/server/dev/devserver"
)

// StepInterval is the time that one Step simulates.
const StepInterval = time.Second

const requestTimeout = 10 * time.Second

// Simulator runs the participants of each city that has a real user.
type Simulator struct {
	server      *devserver.Server
	driverCount int
	httpClient  *http.Client
	random      *rand.Rand
	citiesByID  map[string]*city
}

// New returns a simulator with driverCount drivers per city.
func New(server *devserver.Server, driverCount int) *Simulator {
	return &Simulator{
		server: server, driverCount: driverCount, citiesByID: map[string]*city{},
		httpClient: &http.Client{Timeout: requestTimeout},
		random:     rand.New(rand.NewPCG(uint64(server.Clock.Now().UnixNano()), 0)),
	}
}

// Run simulates until ctx ends. driverCount is the number of drivers per city.
func Run(ctx context.Context, server *devserver.Server, driverCount int) error {
	simulator := New(server, driverCount)
	ticker := time.NewTicker(StepInterval)
	defer ticker.Stop()
	for {
		if err := simulator.Step(ctx); err != nil && ctx.Err() == nil {
			slog.Warn("simulation step failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
		}
	}
}

// Step lets every participant act once.
func (s *Simulator) Step(ctx context.Context) error {
	demandByCityID, err := s.loadDemand(ctx)
	if err != nil {
		return err
	}
	var failures []error
	for cityID, demand := range demandByCityID {
		if err := s.stepCity(ctx, cityID, *demand); err != nil {
			failures = append(failures, fmt.Errorf("city %s: %w", cityID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *Simulator) stepCity(ctx context.Context, cityID string, demand demand) error {
	if s.citiesByID[cityID] == nil {
		opened, err := s.openCity(ctx, cityID)
		if err != nil {
			return err
		}
		s.citiesByID[cityID] = opened
	}
	var failures []error
	for _, participant := range s.citiesByID[cityID].participants {
		if err := participant.step(ctx, demand); !isConflict(err) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}

// isConflict reports a refusal that a real user's action caused, such as a cancellation or a suspension.
func isConflict(err error) bool {
	return hasStatus(err, http.StatusConflict) || hasStatus(err, http.StatusNotFound)
}

func hasStatus(err error, status int) bool {
	statusError, isStatusError := errors.AsType[*apiclient.StatusError](err)
	return isStatusError && statusError.Status == status
}
