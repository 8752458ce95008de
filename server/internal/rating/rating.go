// Package rating records ratings and keeps each driver's mean.
package rating

import (
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"porukam/server/internal/database"
	"porukam/server/internal/order"
)

// Service records ratings.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Orders *order.Service
}

// WipeComments removes the comments that a deleted user wrote or received. The stars stay.
func WipeComments(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec(`
		UPDATE ratings SET comment = NULL
		WHERE comment IS NOT NULL AND order_id IN (SELECT id FROM orders WHERE ? IN (passenger_id, driver_id))`, userID).Error
}
