package operator

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/driver"
	"porukam/server/internal/model"
	"porukam/server/internal/usertext"
)

var errNotAwaitingReview = apperror.New(api.ErrorCodeDriverStatusConflict, "the driver has no application that awaits review")

// ApproveDriver approves the application submitted at submittedAt, even one that was rejected by mistake.
func (s *Service) ApproveDriver(ctx context.Context, operatorID, driverID uuid.UUID, submittedAt time.Time) error {
	entry := auditEntry{OperatorID: operatorID, Action: api.AuditActionApproveDriver, SubjectID: driverID.String()}
	return s.runAudited(ctx, entry, func(tx *gorm.DB) error {
		profile, err := lockReviewedApplication(tx, driverID, submittedAt)
		if err != nil {
			return err
		}
		if profile.LicencePhoto == nil {
			return errNotAwaitingReview
		}
		return s.Drivers.Approve(tx, driverID)
	})
}

// RejectDriver returns the application submitted at submittedAt to the driver, who sees the reason.
func (s *Service) RejectDriver(ctx context.Context, operatorID, driverID uuid.UUID, submittedAt time.Time, reason string) error {
	entry := auditEntry{OperatorID: operatorID, Action: api.AuditActionRejectDriver, SubjectID: driverID.String(), Reason: &reason}
	return s.runAudited(ctx, entry, func(tx *gorm.DB) error {
		profile, err := lockReviewedApplication(tx, driverID, submittedAt)
		if err != nil {
			return err
		}
		if !profile.IsAwaitingReview() {
			return errNotAwaitingReview
		}
		return s.Drivers.Reject(tx, driverID, reason)
	})
}

// lockReviewedApplication locks the driver's profile, and fails unless its application is the one submitted at submittedAt.
func lockReviewedApplication(tx *gorm.DB, driverID uuid.UUID, submittedAt time.Time) (model.DriverProfile, error) {
	profile, err := driver.LockProfile(tx, driverID)
	if err != nil {
		return model.DriverProfile{}, err
	}
	if !profile.SubmittedAt.Equal(submittedAt) {
		return model.DriverProfile{}, apperror.New(api.ErrorCodeApplicationChanged,
			"submittedAt is %s; the driver has changed the application", profile.SubmittedAt.UTC().Format(time.RFC3339Nano))
	}
	return profile, nil
}

// SuspendDriver takes a driver offline until ReinstateDriver. The driver sees the reason.
func (s *Service) SuspendDriver(ctx context.Context, operatorID, driverID uuid.UUID, reason string) error {
	entry := auditEntry{OperatorID: operatorID, Action: api.AuditActionSuspendDriver, SubjectID: driverID.String(), Reason: &reason}
	return s.runAudited(ctx, entry, func(tx *gorm.DB) error { return s.Drivers.Suspend(tx, driverID, reason) })
}

// ReinstateDriver ends a suspension.
func (s *Service) ReinstateDriver(ctx context.Context, operatorID, driverID uuid.UUID, reason string) error {
	entry := auditEntry{OperatorID: operatorID, Action: api.AuditActionReinstateDriver, SubjectID: driverID.String(), Reason: &reason}
	return s.runAudited(ctx, entry, func(tx *gorm.DB) error { return s.Drivers.Reinstate(tx, driverID) })
}

// RecordPayout records a bank transfer. Its note is optional.
func (s *Service) RecordPayout(ctx context.Context, operatorID, driverID uuid.UUID, request api.PayoutRequest) error {
	entry := auditEntry{
		OperatorID: operatorID, Action: api.AuditActionRecordPayout, SubjectID: driverID.String(),
		Reason: usertext.TrimOptional(request.Reason), Amount: &request.Amount,
	}
	return s.runAudited(ctx, entry, func(tx *gorm.DB) error {
		if _, err := driver.LockProfile(tx, driverID); err != nil {
			return err
		}
		return s.Earnings.RecordPayout(tx, driverID, request)
	})
}

// CloseOrder cancels an order in any active status.
func (s *Service) CloseOrder(ctx context.Context, operatorID, orderID uuid.UUID, reason string) error {
	entry := auditEntry{OperatorID: operatorID, Action: api.AuditActionCloseOrder, SubjectID: orderID.String(), Reason: &reason}
	return s.runAudited(ctx, entry, func(tx *gorm.DB) error { return s.Orders.CloseOrder(tx, orderID) })
}

// SetMinFare changes the lowest price of a city's new orders.
func (s *Service) SetMinFare(ctx context.Context, operatorID uuid.UUID, cityID string, minFare int) error {
	entry := auditEntry{OperatorID: operatorID, Action: api.AuditActionUpdateCity, SubjectID: cityID, Amount: &minFare}
	return s.runAudited(ctx, entry, func(tx *gorm.DB) error {
		result := tx.Model(&api.City{ID: cityID}).Update("min_fare", minFare)
		if result.Error == nil && result.RowsAffected == 0 {
			return apperror.NewNotFound("city")
		}
		return result.Error
	})
}
