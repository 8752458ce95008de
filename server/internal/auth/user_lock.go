package auth

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/internal/model"
)

// LockUser locks the caller's row and returns its current state. It refuses an account
// that was deleted after the request was authenticated, so no personal data is written after a deletion.
func LockUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ? AND NOT deleted", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, errInvalidToken
	}
	return user, err
}
