package operator

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/database"
	"porukam/server/internal/driver"
	"porukam/server/internal/model"
	"porukam/server/internal/pagination"
)

const (
	maxStars = 5

	applicationCondition = "status = 'pending' AND status_reason IS NULL AND licence_photo IS NOT NULL"
	flaggedCondition     = "status = 'approved' AND is_flagged"
	// A phone that lost its connection cannot report going offline, so an online driver also has a fresh position.
	onlineCondition = "online AND last_seen_at > ?"
)

var driverConditions = map[api.DriverFilter]string{
	api.DriverFilterApplication: applicationCondition,
	api.DriverFilterRejected:    "status = 'pending' AND status_reason IS NOT NULL",
	api.DriverFilterApproved:    "status = 'approved'",
	api.DriverFilterSuspended:   "status = 'suspended'",
	api.DriverFilterFlagged:     flaggedCondition,
}

type driverKey struct {
	SubmittedAt time.Time
	DriverID    uuid.UUID
}

type driverRow struct {
	Profile    model.DriverProfile `gorm:"embedded"`
	Name       string
	Phone      string
	CityID     string
	Deleted    bool
	IsOnline   bool
	LastSeenAt *time.Time
}

// toAPI omits the driver's coordinates, which the console does not need.
func (r driverRow) toAPI() api.OperatorDriver {
	profile := driver.BuildProfileView(r.Profile, nil)
	profile.Online, profile.LastSeenAt = r.IsOnline, r.LastSeenAt
	return api.OperatorDriver{
		Name: r.Name, Phone: r.Phone, CityID: r.CityID, Deleted: r.Deleted,
		Profile: profile, IsFlagged: r.Profile.IsFlagged, SubmittedAt: r.Profile.SubmittedAt,
	}
}

// ListDrivers returns a page of drivers, newest first. Applications are a queue, so they come oldest first.
func (s *Service) ListDrivers(ctx context.Context, params api.ListOperatorDriversParams) (api.OperatorDriverPage, error) {
	request, err := pagination.ParseRequest[driverKey](params.Cursor, params.Limit)
	if err != nil {
		return api.OperatorDriverPage{}, err
	}
	sortOrder, afterCondition := "submitted_at DESC, user_id DESC", "(submitted_at, user_id) < (?, ?)"
	if params.Filter != nil && *params.Filter == api.DriverFilterApplication {
		sortOrder, afterCondition = "submitted_at, user_id", "(submitted_at, user_id) > (?, ?)"
	}
	query := s.filterDrivers(s.queryDrivers(ctx), params).Order(sortOrder).Limit(request.GetQueryLimit())
	if request.After != nil {
		query = query.Where(afterCondition, request.After.SubmittedAt, request.After.DriverID)
	}

	var rows []driverRow
	err = query.Find(&rows).Error
	rows, nextCursor := pagination.CutPage(rows, request, func(row driverRow) driverKey {
		return driverKey{SubmittedAt: row.Profile.SubmittedAt, DriverID: row.Profile.UserID}
	})
	return api.OperatorDriverPage{Items: mapSlice(rows, driverRow.toAPI), NextCursor: nextCursor}, err
}

// GetDriver returns a driver's page. It also finds a deleted driver, to whom orders still refer.
func (s *Service) GetDriver(ctx context.Context, driverID uuid.UUID) (api.OperatorDriverDetail, error) {
	var row driverRow
	err := s.queryDrivers(ctx).Take(&row, "user_id = ?", driverID).Error
	if err != nil {
		return api.OperatorDriverDetail{}, database.MapNotFound(err, "driver")
	}

	db, detail := s.DB.WithContext(ctx), api.OperatorDriverDetail{Driver: row.toAPI()}
	if detail.StarCounts, err = countStars(db, driverID); err != nil {
		return detail, err
	}
	if detail.RideCount, err = s.Earnings.CountRides(db, driverID); err != nil {
		return detail, err
	}
	// Deleting an account forfeits its balance.
	if !row.Deleted {
		if detail.OwedAmount, err = s.Earnings.GetOwedAmount(db, driverID); err != nil {
			return detail, err
		}
	}
	detail.AuditLog, err = listAuditEntries(db, driverID.String())
	return detail, err
}

func (s *Service) queryDrivers(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Table("driver_profiles").
		Select("driver_profiles.*, name, phone, users.city_id, deleted, last_seen_at, coalesce("+onlineCondition+", false) AS is_online", s.Orders.GetStalenessCutoff()).
		Joins("JOIN driver_users AS users ON users.id = user_id").
		Joins("LEFT JOIN driver_presences ON driver_id = user_id")
}

func (s *Service) filterDrivers(query *gorm.DB, params api.ListOperatorDriversParams) *gorm.DB {
	query = query.Where("NOT deleted")
	if params.CityID != nil {
		query = query.Where("users.city_id = ?", *params.CityID)
	}
	if text := getSearchText(params.Query); text != "" {
		query = query.Where(buildDriverSearch(text))
	}
	switch {
	case params.Filter == nil:
		return query
	case *params.Filter == api.DriverFilterOnline:
		return query.Where(onlineCondition, s.Orders.GetStalenessCutoff())
	default:
		return query.Where(driverConditions[*params.Filter])
	}
}

func countStars(db *gorm.DB, driverID uuid.UUID) ([]int, error) {
	var rows []struct{ Stars, RatingCount int }
	err := db.Table("ratings").Select("stars, count(*) AS rating_count").Group("stars").Find(&rows, "driver_id = ?", driverID).Error
	starCounts := make([]int, maxStars)
	for _, row := range rows {
		starCounts[row.Stars-1] = row.RatingCount
	}
	return starCounts, err
}
