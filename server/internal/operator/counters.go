package operator

import (
	"context"
	"time"

	"porukam/server/api"
)

const nonPaymentReportWindow = 7 * 24 * time.Hour

// GetCounters returns the sizes of the work queues.
func (s *Service) GetCounters(ctx context.Context) (api.OperatorCounters, error) {
	var counters api.OperatorCounters
	err := s.DB.WithContext(ctx).Raw(`
		SELECT count(*) FILTER (WHERE `+applicationCondition+`) AS application_count,
			count(*) FILTER (WHERE `+flaggedCondition+`) AS flagged_driver_count,
			(SELECT count(*) FROM orders WHERE non_payment_reported_at > ?) AS non_payment_report_count
		FROM driver_profiles`, s.Clock.Now().Add(-nonPaymentReportWindow)).Take(&counters).Error
	return counters, err
}
