package earnings

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/model"
)

const (
	weekDayCount  = 7
	monthDayCount = 30
)

// dayTotals sums the orders that a driver completed on one calendar day.
type dayTotals struct {
	Date          time.Time
	RideCount     int
	CashAmount    int
	CardAmount    int
	SubsidyAmount int
}

// GetStatistics returns a driver's rating, balance and earnings. Days follow the time zone of the driver's city.
func (s *Service) GetStatistics(ctx context.Context, driver model.User) (api.DriverStatistics, error) {
	db := s.DB.WithContext(ctx)
	days, err := s.listMonthTotals(db, driver)
	if err != nil {
		return api.DriverStatistics{}, err
	}
	// A driver who has not finished onboarding has no profile, and gets zeros.
	var profile model.DriverProfile
	if err := db.Find(&profile, "user_id = ?", driver.ID).Error; err != nil {
		return api.DriverStatistics{}, err
	}
	totalRideCount, err := s.CountRides(db, driver.ID)
	if err != nil {
		return api.DriverStatistics{}, err
	}
	owedAmount, err := s.GetOwedAmount(db, driver.ID)
	return api.DriverStatistics{
		Rating: profile.GetVisibleRating(), RatingCount: profile.RatingCount,
		TotalRideCount: totalRideCount, OwedAmount: owedAmount,
		Week: sumDays(days[len(days)-weekDayCount:]), Month: sumDays(days),
	}, err
}

// CountRides returns the number of orders that a driver has ever completed.
func (s *Service) CountRides(tx *gorm.DB, driverID uuid.UUID) (int, error) {
	var rideCount int64
	err := tx.Model(&model.Order{}).Where("driver_id = ? AND status = 'completed'", driverID).Count(&rideCount).Error
	return int(rideCount), err
}

// SumUnpaidEarnings returns what the service owes a user, plus the card fares that it has yet to charge.
// It is one statement, because a charge moves a fare from the second sum to the first.
func SumUnpaidEarnings(tx *gorm.DB, driverID uuid.UUID) (amount int, err error) {
	err = tx.Raw(`
		SELECT (SELECT coalesce(sum(owed_amount), 0) FROM driver_balances WHERE driver_id = ?)::bigint
			+ (SELECT coalesce(sum(amount_due), 0) FROM orders WHERE driver_id = ? AND payment_status IN ('pending', 'due'))`,
		driverID, driverID).Find(&amount).Error
	return amount, err
}

// listMonthTotals returns monthDayCount days, oldest first and ending today.
func (s *Service) listMonthTotals(db *gorm.DB, driver model.User) ([]dayTotals, error) {
	driverCity, err := s.Cities.GetCity(db, driver.CityID)
	if err != nil {
		return nil, err
	}
	var days []dayTotals
	err = db.Raw(`
		WITH days AS (
			SELECT (CAST(@now AS timestamptz) AT TIME ZONE @timeZone)::date - age AS date
			FROM generate_series(0, @dayCount - 1) AS age
		), rides AS (
			SELECT (finished_at AT TIME ZONE @timeZone)::date AS date, payment_method, amount_due, discount + bonus_spent AS subsidy
			FROM orders
			WHERE driver_id = @driverID AND status = 'completed'
				AND finished_at >= (SELECT min(date) FROM days)::timestamp AT TIME ZONE @timeZone
		)
		SELECT date, count(amount_due) AS ride_count,
			coalesce(sum(amount_due) FILTER (WHERE payment_method = 'cash'), 0) AS cash_amount,
			coalesce(sum(amount_due) FILTER (WHERE payment_method = 'card'), 0) AS card_amount,
			coalesce(sum(subsidy), 0) AS subsidy_amount
		FROM days LEFT JOIN rides USING (date)
		GROUP BY date
		ORDER BY date`,
		map[string]any{"now": s.Clock.Now(), "timeZone": driverCity.TimeZone, "dayCount": monthDayCount, "driverID": driver.ID},
	).Find(&days).Error
	return days, err
}

func sumDays(days []dayTotals) api.EarningsPeriod {
	var period api.EarningsPeriod
	for _, day := range days {
		earnings := day.CashAmount + day.CardAmount + day.SubsidyAmount
		period.Days = append(period.Days, api.DailyEarnings{Date: types.Date{Time: day.Date}, Earnings: earnings, RideCount: day.RideCount})
		period.Earnings += earnings
		period.RideCount += day.RideCount
		period.CashAmount += day.CashAmount
		period.CardAmount += day.CardAmount
		period.SubsidyAmount += day.SubsidyAmount
	}
	return period
}
