// Package driver owns driver applications and their approval status.
package driver

import (
	"github.com/jonboulle/clockwork"

	"porukam/server/internal/database"
	"porukam/server/internal/order"
	"porukam/server/internal/push"
)

// Service stores applications and licence photos, and applies operators' decisions to them.
type Service struct {
	DB              *database.DB
	Clock           clockwork.Clock
	Orders          *order.Service
	Push            *push.Notifier
	UploadDirectory string
}
