// Package rating records ratings and keeps each driver's mean.
package rating

import (
	"github.com/jonboulle/clockwork"

	"porukam/server/internal/database"
	"porukam/server/internal/order"
)

// Service is the entry point of the package.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Orders *order.Service
}
