package order

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/database"
	"porukam/server/internal/model"
	"porukam/server/internal/pagination"
)

// GetOrder returns an order to its passenger or its assigned driver.
func (s *Service) GetOrder(ctx context.Context, userID, orderID uuid.UUID) (api.Order, error) {
	db := s.DB.WithContext(ctx)
	order, role, err := findOwnOrder(db, userID, orderID)
	if err != nil {
		return api.Order{}, err
	}
	return s.BuildView(db, order, role)
}

// FindCurrentOrder returns the user's active order, or nil.
func (s *Service) FindCurrentOrder(ctx context.Context, user model.User) (*api.Order, error) {
	db := s.DB.WithContext(ctx)
	var order model.Order
	isActive := "finished_at IS NULL"
	if user.Role == api.RoleDriver {
		isActive = isActiveTrip
	}
	err := queryOwnOrders(db, user).Take(&order, isActive).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	view, err := s.BuildView(db, order, user.Role)
	return &view, err
}

// ListFinishedOrders returns a page of the user's history in the current role, newest first. The key is the order's number.
func (s *Service) ListFinishedOrders(ctx context.Context, user model.User, page pagination.Request[int64]) (api.OrderPage, error) {
	db := s.DB.WithContext(ctx)
	query := queryOwnOrders(db, user).Where("finished_at IS NOT NULL").Order("number DESC").Limit(page.GetQueryLimit())
	if page.After != nil {
		query = query.Where("number < ?", *page.After)
	}
	var orders []model.Order
	if err := query.Find(&orders).Error; err != nil {
		return api.OrderPage{}, err
	}
	orders, nextCursor := pagination.CutPage(orders, page, func(order model.Order) int64 { return order.Number })

	related, err := loadRelatedRows(db, orders...)
	items := make([]api.Order, len(orders))
	for index, order := range orders {
		items[index] = related.buildViews(order).getView(user.Role)
	}
	return api.OrderPage{Items: items, NextCursor: nextCursor}, err
}

func queryOwnOrders(db *gorm.DB, user model.User) *gorm.DB {
	if user.Role == api.RoleDriver {
		return db.Where("driver_id = ?", user.ID)
	}
	return db.Where("passenger_id = ?", user.ID)
}

func findOwnOrder(db *gorm.DB, userID, orderID uuid.UUID) (model.Order, api.Role, error) {
	var order model.Order
	if err := db.Take(&order, "id = ?", orderID).Error; err != nil {
		return order, "", database.MapNotFound(err, "order")
	}
	role, err := findRole(order, userID)
	return order, role, err
}

// findRole returns the user's role in the order, which may differ from the role that the account has now.
func findRole(order model.Order, userID uuid.UUID) (api.Role, error) {
	switch {
	case order.PassengerID == userID:
		return api.RolePassenger, nil
	case isAssignedDriver(order, userID):
		return api.RoleDriver, nil
	default:
		return "", errOrderNotFound
	}
}

func isAssignedDriver(order model.Order, userID uuid.UUID) bool {
	return order.DriverID != nil && *order.DriverID == userID
}
