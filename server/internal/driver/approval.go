package driver

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/model"
)

// Approve lets a pending driver go online.
func (s *Service) Approve(tx *gorm.DB, driverID uuid.UUID) error {
	return tx.Model(&model.DriverProfile{UserID: driverID}).Update("status", api.DriverStatusApproved).Error
}
