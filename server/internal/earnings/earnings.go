// Package earnings reports what drivers earned and what the service owes them.
package earnings

import (
	"github.com/jonboulle/clockwork"

	"porukam/server/internal/city"
	"porukam/server/internal/database"
)

// Service is the entry point of the package.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Cities *city.Service
}
