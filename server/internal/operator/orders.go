package operator

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/auth"
	"porukam/server/internal/database"
	"porukam/server/internal/model"
	"porukam/server/internal/pagination"
)

const (
	activeCondition     = "finished_at IS NULL"
	paymentDueCondition = "payment_status = 'due'"
	nonPaymentCondition = "non_payment_reported_at IS NOT NULL"
	// Only an invitee's first ride has a discount. The subquery reads just the index orders_discounted, and not every first ride.
	drivenByInviterCondition = `status <> 'cancelled' AND EXISTS (
		SELECT FROM orders AS first_rides JOIN referrals ON invitee_id = first_rides.passenger_id AND owner_id = first_rides.driver_id
		WHERE first_rides.id = orders.id AND first_rides.discount > 0)`
)

var flagConditions = map[api.OrderFlag]string{
	api.OrderFlagActive:          activeCondition,
	api.OrderFlagPaymentDue:      paymentDueCondition,
	api.OrderFlagNonPayment:      nonPaymentCondition,
	api.OrderFlagDrivenByInviter: drivenByInviterCondition,
}

type orderKey struct {
	CreatedAt time.Time
	Number    int64
}

type orderRow struct {
	Order                model.Order `gorm:"embedded"`
	PassengerName        string
	PassengerPhone       string
	DriverName           *string
	DriverPhone          *string
	IsActive             bool
	IsPaymentDue         bool
	IsNonPaymentReported bool
	IsDrivenByInviter    bool
}

func (r orderRow) toAPI() api.OperatorOrder {
	order := r.Order
	price := order.OfferedPrice
	if order.FinalPrice != nil {
		price = *order.FinalPrice
	}
	return api.OperatorOrder{
		ID: order.ID, Number: order.Number, CityID: order.CityID, Status: order.Status, CreatedAt: order.CreatedAt,
		PickupLabel: order.Pickup.Label, DropoffLabel: order.Dropoff.Label,
		Price: price, PaymentMethod: order.PaymentMethod, Flags: r.listFlags(),
		PassengerName: r.PassengerName, PassengerPhone: r.PassengerPhone,
		DriverID: order.DriverID, DriverName: r.DriverName, DriverPhone: r.DriverPhone,
	}
}

func (r orderRow) listFlags() []api.OrderFlag {
	flags := []api.OrderFlag{}
	if r.IsActive {
		flags = append(flags, api.OrderFlagActive)
	}
	if r.IsPaymentDue {
		flags = append(flags, api.OrderFlagPaymentDue)
	}
	if r.IsNonPaymentReported {
		flags = append(flags, api.OrderFlagNonPayment)
	}
	if r.IsDrivenByInviter {
		flags = append(flags, api.OrderFlagDrivenByInviter)
	}
	return flags
}

// ListOrders returns a page of orders, newest first.
func (s *Service) ListOrders(ctx context.Context, params api.ListOperatorOrdersParams) (api.OperatorOrderPage, error) {
	request, err := pagination.ParseRequest[orderKey](params.Cursor, params.Limit)
	if err != nil {
		return api.OperatorOrderPage{}, err
	}
	db := s.DB.WithContext(ctx)
	query := filterOrders(db.Table("orders"), params).Order("created_at DESC, number DESC").Limit(request.GetQueryLimit())
	if request.After != nil {
		query = query.Where("(created_at, number) < (?, ?)", request.After.CreatedAt, request.After.Number)
	}

	var rows []orderRow
	err = joinParties(db, query).Order("orders.created_at DESC, number DESC").Find(&rows).Error
	rows, nextCursor := pagination.CutPage(rows, request, func(row orderRow) orderKey {
		return orderKey{CreatedAt: row.Order.CreatedAt, Number: row.Order.Number}
	})
	return api.OperatorOrderPage{Items: mapSlice(rows, orderRow.toAPI), NextCursor: nextCursor}, err
}

// GetOrder returns an order with its timeline, oldest entry first.
func (s *Service) GetOrder(ctx context.Context, orderID uuid.UUID) (api.OperatorOrderDetail, error) {
	db := s.DB.WithContext(ctx)
	var row orderRow
	err := joinParties(db, db.Table("orders").Where("id = ?", orderID)).Take(&row).Error
	if err != nil {
		return api.OperatorOrderDetail{}, database.MapNotFound(err, "order")
	}

	detail := api.OperatorOrderDetail{Summary: row.toAPI()}
	if detail.Order, err = s.Orders.BuildView(db, row.Order, api.RolePassenger); err != nil {
		return detail, err
	}
	if detail.AuditLog, err = listAuditEntries(db, orderID.String()); err != nil {
		return detail, err
	}
	err = db.Select("timeline_entries.*, users.name AS driver_name").Joins("LEFT JOIN users ON users.id = driver_id").
		Order("timeline_entries.id").Find(&detail.Timeline, "order_id = ?", orderID).Error
	return detail, err
}

// joinParties selects an orderRow for each order that the subquery returns.
func joinParties(db, orders *gorm.DB) *gorm.DB {
	return db.Table("(?) AS orders", orders).
		Select(`orders.*, passengers.name AS passenger_name, passengers.phone AS passenger_phone,
			drivers.name AS driver_name, drivers.phone AS driver_phone,
			` + activeCondition + ` AS is_active,
			(` + paymentDueCondition + `) IS TRUE AS is_payment_due,
			` + nonPaymentCondition + ` AS is_non_payment_reported,
			` + drivenByInviterCondition + ` AS is_driven_by_inviter`).
		Joins("JOIN users AS passengers ON passengers.id = passenger_id").
		Joins("LEFT JOIN users AS drivers ON drivers.id = driver_id")
}

func filterOrders(query *gorm.DB, params api.ListOperatorOrdersParams) *gorm.DB {
	if params.CityID != nil {
		query = query.Where("city_id = ?", *params.CityID)
	}
	if params.Status != nil {
		query = query.Where("status = ?", *params.Status)
	}
	if params.Flag != nil {
		query = query.Where(flagConditions[*params.Flag])
	}
	if params.DriverID != nil {
		query = query.Where("driver_id = ?", *params.DriverID)
	}
	if text := getSearchText(params.Query); text != "" {
		query = searchOrders(query, text)
	}
	return query
}

// searchOrders matches the whole phone of either party, or else the order's number.
func searchOrders(query *gorm.DB, text string) *gorm.DB {
	if phone, err := auth.NormalizePhone(text); err == nil {
		return query.Where("(SELECT id FROM users WHERE phone = ? LIMIT 1) IN (passenger_id, driver_id)", phone)
	}
	if number, isNumber := parseOrderNumber(text); isNumber {
		return query.Where("number = ?", number)
	}
	return query.Where("false")
}
