// Package referral owns referral codes, the first-ride discount and the bonus ledger.
package referral

import (
	"github.com/jonboulle/clockwork"

	"porukam/server/internal/database"
	"porukam/server/internal/push"
)

// Service is the entry point of the package.
type Service struct {
	DB    *database.DB
	Clock clockwork.Clock
	Push  *push.Notifier
}
