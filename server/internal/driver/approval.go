package driver

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/model"
	"porukam/server/internal/usertext"
)

// decision is an operator's change of a driver's status.
type decision struct {
	from, to api.DriverStatus
	pushKind api.PushKind
}

var (
	approval      = decision{api.DriverStatusPending, api.DriverStatusApproved, api.PushKindDriverApproved}
	rejection     = decision{api.DriverStatusPending, api.DriverStatusPending, api.PushKindDriverRejected}
	suspension    = decision{api.DriverStatusApproved, api.DriverStatusSuspended, api.PushKindDriverSuspended}
	reinstatement = decision{api.DriverStatusSuspended, api.DriverStatusApproved, api.PushKindDriverReinstated}
)

// Approve lets a pending driver go online. The caller checks, with LockProfile, that the application is the one reviewed.
func (s *Service) Approve(tx *gorm.DB, driverID uuid.UUID) error {
	return s.applyDecision(tx, driverID, approval, nil)
}

// Reject leaves an application pending, with the reason, until the driver resubmits it.
func (s *Service) Reject(tx *gorm.DB, driverID uuid.UUID, reason string) error {
	reason, err := usertext.CleanLine("reason", reason)
	if err != nil {
		return err
	}
	return s.applyDecision(tx, driverID, rejection, &reason)
}

// Suspend takes an approved driver offline. An active trip continues.
func (s *Service) Suspend(tx *gorm.DB, driverID uuid.UUID, reason string) error {
	reason, err := usertext.CleanLine("reason", reason)
	if err != nil {
		return err
	}
	return s.applyDecision(tx, driverID, suspension, &reason)
}

// Reinstate lets a suspended driver go online again.
func (s *Service) Reinstate(tx *gorm.DB, driverID uuid.UUID) error {
	return s.applyDecision(tx, driverID, reinstatement, nil)
}

// LockProfile returns a profile whose application and status cannot change until tx ends. A deleted driver is not found.
func LockProfile(tx *gorm.DB, driverID uuid.UUID) (model.DriverProfile, error) {
	_, err := auth.LockUser(tx, driverID)
	if apperror.HasCode(err, api.ErrorCodeUnauthorized) {
		return model.DriverProfile{}, apperror.NewNotFound("driver")
	}
	if err != nil {
		return model.DriverProfile{}, err
	}
	return findProfile(tx, driverID)
}

func (s *Service) applyDecision(tx *gorm.DB, driverID uuid.UUID, decision decision, reason *string) error {
	profile, err := LockProfile(tx, driverID)
	if err != nil {
		return err
	}
	if profile.Status != decision.from {
		return apperror.New(api.ErrorCodeDriverStatusConflict, "the driver's status is %s; expected %s", profile.Status, decision.from)
	}
	if decision.from == api.DriverStatusApproved {
		if err := s.Orders.TakeDriverOffline(tx, driverID); err != nil {
			return err
		}
	}
	profile.Status, profile.StatusReason = decision.to, reason
	s.Push.Notify(tx, driverID, api.PushData{Kind: decision.pushKind})
	return storeProfile(tx, profile)
}
