package operator

import (
	"context"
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

// orderSummary totals the orders of one city on one day.
type orderSummary struct {
	CityID              string
	Date                time.Time
	OrderCount          int
	MatchedCount        int
	FirstOfferHistogram histogram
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
	summariesByCityID, err := s.loadSummaries(ctx, days[0].Date.Time)
	if err != nil {
		return api.Overview{}, err
	}

	overview := api.Overview{Days: days}
	var selectedSummaries []orderSummary
	var selectedDriverCount int
	for _, city := range cities {
		summaries := summariesByCityID[city.CityID]
		overview.Cities = append(overview.Cities, api.CityOverview{CityID: city.CityID, Figures: calculateFigures(summaries, city.DriverCount)})
		if cityID == nil || *cityID == city.CityID {
			selectedSummaries = append(selectedSummaries, summaries...)
			selectedDriverCount += city.DriverCount
		}
	}
	overview.Figures = calculateFigures(selectedSummaries, selectedDriverCount)
	addToDays(overview.Days, selectedSummaries)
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

// loadSummaries returns the summaries from firstDate on, by city id.
func (s *Service) loadSummaries(ctx context.Context, firstDate time.Time) (map[string][]orderSummary, error) {
	var summaries []orderSummary
	err := s.DB.WithContext(ctx).
		Table("(SELECT * FROM order_summaries UNION ALL SELECT * FROM live_order_summaries) AS summaries").
		Find(&summaries, "date >= ?", firstDate).Error
	summariesByCityID := map[string][]orderSummary{}
	for _, summary := range summaries {
		summariesByCityID[summary.CityID] = append(summariesByCityID[summary.CityID], summary)
	}
	return summariesByCityID, err
}

func calculateFigures(summaries []orderSummary, onlineDriverCount int) api.OverviewFigures {
	figures := api.OverviewFigures{OnlineDriverCount: onlineDriverCount}
	var histograms []histogram
	for _, summary := range summaries {
		figures.OrderCount += summary.OrderCount
		figures.MatchedCount += summary.MatchedCount
		histograms = append(histograms, summary.FirstOfferHistogram)
	}
	figures.MedianFirstOfferS = calculateMedian(histograms)
	return figures
}

// addToDays counts the new day of a city that is already past midnight towards the last of days.
func addToDays(days []api.DailyOrders, summaries []orderSummary) {
	for _, summary := range summaries {
		dayIndex := int(summary.Date.Sub(days[0].Date.Time) / (24 * time.Hour))
		day := &days[min(dayIndex, len(days)-1)]
		day.OrderCount += summary.OrderCount
		day.MatchedCount += summary.MatchedCount
	}
}

// summarizeOrders stores the summaries of the days that have ended. It affects only the speed of GetOverview.
func (s *Service) summarizeOrders(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec(`
		INSERT INTO order_summaries
		SELECT live_order_summaries.* FROM live_order_summaries JOIN cities ON cities.id = city_id
		WHERE date < (CAST(? AS timestamptz) AT TIME ZONE time_zone)::date
		ORDER BY city_id, date
		ON CONFLICT DO NOTHING`, s.Clock.Now().Add(-summaryDelay)).Error
}
