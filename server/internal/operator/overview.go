package operator

import (
	"context"
	"database/sql"
	"maps"
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"porukam/server/api"
)

const (
	// The days of the overview of all cities are those of this time zone.
	defaultTimeZone = "Europe/Moscow"
	// An order is matched or expired well within this delay, so the summary of its day is final.
	summaryDelay = time.Hour
)

// summaryRow totals the orders of a city either for one Date or for one FirstOfferS. The other field is nil.
type summaryRow struct {
	CityID       string
	Date         *time.Time
	FirstOfferS  *int
	OrderCount   int
	MatchedCount int
}

// GetOverview returns the figures of the last dayCount days, today included. A nil cityID means all cities.
// An order belongs to the calendar day of its own city.
func (s *Service) GetOverview(ctx context.Context, cityID *string, dayCount int) (api.Overview, error) {
	days, err := s.listEmptyDays(ctx, cityID, dayCount)
	if err != nil {
		return api.Overview{}, err
	}
	cities, err := s.countOnlineDrivers(ctx)
	if err != nil {
		return api.Overview{}, err
	}
	rows, err := s.listSummaryRows(ctx, days[0].Date.Time, days[len(days)-1].Date.Time)
	if err != nil {
		return api.Overview{}, err
	}

	overview := api.Overview{Days: days}
	var selectedRows []summaryRow
	var selectedDriverCount int
	for _, city := range cities {
		cityRows := rows[city.CityID]
		overview.Cities = append(overview.Cities, api.CityOverview{CityID: city.CityID, Figures: calculateFigures(cityRows, city.DriverCount)})
		if cityID == nil || *cityID == city.CityID {
			selectedRows = append(selectedRows, cityRows...)
			selectedDriverCount += city.DriverCount
		}
	}
	overview.Figures = calculateFigures(selectedRows, selectedDriverCount)
	addToDays(overview.Days, selectedRows)
	return overview, nil
}

func (s *Service) listEmptyDays(ctx context.Context, cityID *string, dayCount int) ([]api.DailyOrders, error) {
	timeZone := defaultTimeZone
	if cityID != nil {
		city, err := s.Cities.GetCity(s.DB.WithContext(ctx), *cityID)
		if err != nil {
			return nil, err
		}
		timeZone = city.TimeZone
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return nil, err
	}
	year, month, today := s.Clock.Now().In(location).Date()
	days := make([]api.DailyOrders, dayCount)
	for index := range days {
		days[index].Date = types.Date{Time: time.Date(year, month, today-dayCount+1+index, 0, 0, 0, 0, time.UTC)}
	}
	return days, nil
}

type onlineDrivers struct {
	CityID      string
	DriverCount int
}

func (s *Service) countOnlineDrivers(ctx context.Context) ([]onlineDrivers, error) {
	var cities []onlineDrivers
	err := s.DB.WithContext(ctx).Raw(`
		SELECT cities.id AS city_id, count(driver_id) AS driver_count
		FROM cities LEFT JOIN driver_presences ON city_id = cities.id AND `+onlineCondition+`
		GROUP BY cities.id
		ORDER BY name COLLATE "C"`, s.Orders.GetStalenessCutoff()).Find(&cities).Error
	return cities, err
}

// listSummaryRows returns the rows by city id. Orders after lastDate, in a city that is past midnight, count towards lastDate.
func (s *Service) listSummaryRows(ctx context.Context, firstDate, lastDate time.Time) (map[string][]summaryRow, error) {
	var rows []summaryRow
	err := s.DB.WithContext(ctx).Raw(`
		SELECT city_id, date, first_offer_s, sum(order_count) AS order_count, sum(matched_count) AS matched_count
		FROM (
			SELECT city_id, least(date, @lastDate) AS date, first_offer_s, order_count, matched_count
			FROM (SELECT * FROM order_summaries UNION ALL SELECT * FROM live_order_summaries) AS summaries
			WHERE date >= @firstDate
		) AS period
		GROUP BY GROUPING SETS ((city_id, date), (city_id, first_offer_s))`,
		sql.Named("firstDate", firstDate), sql.Named("lastDate", lastDate)).Find(&rows).Error
	rowsByCityID := map[string][]summaryRow{}
	for _, row := range rows {
		rowsByCityID[row.CityID] = append(rowsByCityID[row.CityID], row)
	}
	return rowsByCityID, err
}

func calculateFigures(rows []summaryRow, onlineDriverCount int) api.OverviewFigures {
	figures := api.OverviewFigures{OnlineDriverCount: onlineDriverCount}
	orderCountsByFirstOfferS := map[int]int{}
	for _, row := range rows {
		if row.Date != nil {
			figures.OrderCount += row.OrderCount
			figures.MatchedCount += row.MatchedCount
		} else if *row.FirstOfferS >= 0 {
			orderCountsByFirstOfferS[*row.FirstOfferS] += row.OrderCount
		}
	}
	figures.MedianFirstOfferS = calculateMedian(orderCountsByFirstOfferS)
	return figures
}

// calculateMedian returns the lower median of a histogram, or nil for an empty one.
func calculateMedian(countsByValue map[int]int) *float64 {
	var totalCount, runningCount int
	for _, count := range countsByValue {
		totalCount += count
	}
	for _, value := range slices.Sorted(maps.Keys(countsByValue)) {
		if runningCount += countsByValue[value]; 2*runningCount >= totalCount {
			return new(float64(value))
		}
	}
	return nil
}

func addToDays(days []api.DailyOrders, rows []summaryRow) {
	for _, row := range rows {
		if row.Date != nil {
			day := &days[row.Date.Sub(days[0].Date.Time)/(24*time.Hour)]
			day.OrderCount += row.OrderCount
			day.MatchedCount += row.MatchedCount
		}
	}
}

// summarizeOrders stores the summaries of the days that have ended. It affects only the speed of GetOverview.
func (s *Service) summarizeOrders(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec(`
		INSERT INTO order_summaries
		SELECT live_order_summaries.* FROM live_order_summaries JOIN cities ON cities.id = city_id
		WHERE date < (CAST(? AS timestamptz) AT TIME ZONE time_zone)::date
		ORDER BY city_id, date, first_offer_s
		ON CONFLICT DO NOTHING`, s.Clock.Now().Add(-summaryDelay)).Error
}
