// Package simulator plays drivers and passengers through the real API.
package simulator

import (
	"context"

	"porukam/server/dev/devserver"
)

// Run simulates until ctx ends. driverCount is the number of drivers per city.
func Run(ctx context.Context, server *devserver.Server, driverCount int) error {
	return nil
}
