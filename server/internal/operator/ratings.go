package operator

import (
	"context"

	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/internal/pagination"
)

type ratingRow struct {
	Rating        api.Rating `gorm:"embedded"`
	OrderNumber   int64
	DriverName    string
	PassengerName string
	CityID        string
}

func (r ratingRow) toAPI() api.OperatorRating {
	return api.OperatorRating{Rating: r.Rating, OrderNumber: r.OrderNumber, DriverName: r.DriverName, PassengerName: r.PassengerName, CityID: r.CityID}
}

// ListRatings returns a page of ratings, newest first.
func (s *Service) ListRatings(ctx context.Context, params api.ListOperatorRatingsParams) (api.OperatorRatingPage, error) {
	request, err := pagination.ParseRequest[uuid.UUID](params.Cursor, params.Limit)
	if err != nil {
		return api.OperatorRatingPage{}, err
	}
	query := s.DB.WithContext(ctx).Table("ratings").
		Select("ratings.*, number AS order_number, drivers.name AS driver_name, passengers.name AS passenger_name").
		Joins("JOIN orders ON orders.id = order_id").
		Joins("JOIN users AS drivers ON drivers.id = ratings.driver_id").
		Joins("JOIN users AS passengers ON passengers.id = passenger_id").
		Order("ratings.id DESC").Limit(request.GetQueryLimit())
	if params.CityID != nil {
		query = query.Where("ratings.city_id = ?", *params.CityID)
	}
	if params.Stars != nil {
		query = query.Where("stars = ?", *params.Stars)
	}
	if params.DriverID != nil {
		query = query.Where("ratings.driver_id = ?", *params.DriverID)
	}
	if request.After != nil {
		query = query.Where("ratings.id < ?", *request.After)
	}

	var rows []ratingRow
	err = query.Find(&rows).Error
	rows, nextCursor := pagination.CutPage(rows, request, func(row ratingRow) uuid.UUID { return row.Rating.ID })
	return api.OperatorRatingPage{Items: mapSlice(rows, ratingRow.toAPI), NextCursor: nextCursor}, err
}
