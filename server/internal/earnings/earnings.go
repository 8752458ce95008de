// Package earnings reports what drivers earned and keeps what the service owes them.
package earnings

import (
	"github.com/jonboulle/clockwork"

	"porukam/server/internal/city"
	"porukam/server/internal/database"
)

// Service reads driver statistics and balances, and records payouts.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Cities *city.Service
}
