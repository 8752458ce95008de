package operator

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/model"
	"porukam/server/internal/usertext"
)

const maxAuditEntryCount = 100

type auditEntry struct {
	ID         uuid.UUID
	OperatorID uuid.UUID
	Action     api.AuditAction
	SubjectID  string
	Reason     *string
	Amount     *int
	CreatedAt  time.Time
}

// runAudited commits action together with its entry in the audit log. A reason that is present must not be blank.
func (s *Service) runAudited(ctx context.Context, entry auditEntry, action func(tx *gorm.DB) error) error {
	if entry.Reason != nil {
		reason, err := usertext.CleanLine("reason", *entry.Reason)
		if err != nil {
			return err
		}
		entry.Reason = &reason
	}
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := action(tx); err != nil {
			return err
		}
		entry.ID, entry.CreatedAt = model.NewID(), s.Clock.Now()
		return tx.Create(&entry).Error
	})
}

// listAuditEntries returns the latest actions on the given drivers, orders or cities, newest first.
func listAuditEntries(db *gorm.DB, subjectIDs ...string) ([]api.AuditEntry, error) {
	var entries []api.AuditEntry
	err := db.Select("audit_entries.*, operators.name AS operator_name").
		Joins("JOIN operators ON operators.id = operator_id").
		Order("audit_entries.id DESC").Limit(maxAuditEntryCount).
		Find(&entries, "subject_id IN ?", subjectIDs).Error
	return entries, err
}

// WipeAuditReasons removes the reasons of the actions on a deleted user and on that user's orders, because
// a reason is free text that may name the user. The action, its author and its amount stay.
func WipeAuditReasons(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec(`
		UPDATE audit_entries SET reason = NULL
		WHERE subject_id IN (SELECT ?::text UNION ALL SELECT id::text FROM orders WHERE ? IN (passenger_id, driver_id))`,
		userID.String(), userID).Error
}
