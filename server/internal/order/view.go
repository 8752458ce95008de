package order

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/model"
	"porukam/server/internal/usertext"
)

// orderViews is an order as each party sees it.
type orderViews struct {
	passenger, driver api.Order
}

func (v orderViews) getView(viewer api.Role) api.Order {
	if viewer == api.RoleDriver {
		return v.driver
	}
	return v.passenger
}

// party is a user with the car and the rating that a driver has.
type party struct {
	UserID      uuid.UUID
	Name        string
	Phone       string
	CarMake     string
	CarModel    string
	CarColor    string
	Plate       string
	Rating      float64
	RatingCount int
}

const partyColumns = "users.id AS user_id, name, phone, car_make, car_model, car_color, plate, rating, rating_count"

// These use IN because there are nearly always one or two ids, and PostgreSQL plans ANY of an array anew every time.
const (
	selectParties  = "SELECT " + partyColumns + " FROM users LEFT JOIN driver_profiles ON user_id = users.id WHERE users.id IN ?"
	selectPayments = "SELECT * FROM payments WHERE order_id IN ? ORDER BY id"
	selectRatings  = "SELECT * FROM ratings WHERE order_id IN ?"
)

func (p party) toDriverSummary() api.DriverSummary {
	return api.DriverSummary{
		ID: p.UserID, Name: p.Name, CarMake: p.CarMake, CarModel: p.CarModel, CarColor: p.CarColor, Plate: p.Plate,
		Rating: model.DriverProfile{Rating: p.Rating, RatingCount: p.RatingCount}.GetVisibleRating(), RatingCount: p.RatingCount,
	}
}

// relatedRows holds what the views of some orders show from other tables.
type relatedRows struct {
	partiesByID       map[uuid.UUID]party
	paymentsByOrderID map[uuid.UUID]model.Payment
	ratingsByOrderID  map[uuid.UUID]model.Rating
}

// BuildView returns an order as its passenger or its driver sees it.
func (s *Service) BuildView(tx *gorm.DB, order model.Order, viewer api.Role) (api.Order, error) {
	views, err := buildViews(tx, order)
	return views.getView(viewer), err
}

func buildViews(tx *gorm.DB, order model.Order) (orderViews, error) {
	related, err := loadRelatedRows(tx, order)
	return related.buildViews(order), err
}

// loadRelatedRows runs no query for searching orders, and reads payments and ratings only for those that can have them.
func loadRelatedRows(tx *gorm.DB, orders ...model.Order) (relatedRows, error) {
	var userIDs, completedIDs, chargedIDs []uuid.UUID
	for _, order := range orders {
		if order.DriverID != nil {
			userIDs = append(userIDs, order.PassengerID, *order.DriverID)
		}
		if order.Status == api.OrderStatusCompleted {
			completedIDs = append(completedIDs, order.ID)
			if order.PaymentMethod == api.PaymentMethodCard || order.IsSwitchedToCash {
				chargedIDs = append(chargedIDs, order.ID)
			}
		}
	}

	var related relatedRows
	var err error
	if related.partiesByID, err = findByKey(tx, selectParties, userIDs, func(row party) uuid.UUID { return row.UserID }); err != nil {
		return related, err
	}
	if related.paymentsByOrderID, err = findByKey(tx, selectPayments, chargedIDs, func(row model.Payment) uuid.UUID { return row.OrderID }); err != nil {
		return related, err
	}
	related.ratingsByOrderID, err = findByKey(tx, selectRatings, completedIDs, func(row model.Rating) uuid.UUID { return row.OrderID })
	return related, err
}

// findByKey keeps the last row of each key.
func findByKey[Row any](tx *gorm.DB, query string, keys []uuid.UUID, getKey func(Row) uuid.UUID) (map[uuid.UUID]Row, error) {
	if len(keys) == 0 {
		return nil, nil
	}
	rows := make([]Row, 0, len(keys)) // GORM would allocate 20.
	err := tx.Raw(query, keys).Find(&rows).Error
	rowsByKey := make(map[uuid.UUID]Row, len(rows))
	for _, row := range rows {
		rowsByKey[getKey(row)] = row
	}
	return rowsByKey, err
}

func (r relatedRows) buildViews(order model.Order) orderViews {
	shared := buildSharedView(order)
	views := orderViews{passenger: shared, driver: shared}
	if order.DriverID == nil {
		return views
	}

	driver, passenger := r.partiesByID[*order.DriverID], r.partiesByID[order.PassengerID]
	driverSummary, passengerSummary := driver.toDriverSummary(), api.PassengerSummary{Name: passenger.Name}
	if arePhonesVisible(order) {
		driverSummary.Phone, passengerSummary.Phone = usertext.TrimOptional(&driver.Phone), &passenger.Phone
	}
	views.passenger.Driver, views.driver.Driver, views.driver.Passenger = &driverSummary, &driverSummary, &passengerSummary

	if payment, exists := r.paymentsByOrderID[order.ID]; exists {
		views.passenger.Payment = &api.Payment{
			ID: payment.ID, OrderID: payment.OrderID, Amount: payment.Amount, Status: payment.Status,
			CardBrand: payment.CardBrand, CardLast4: payment.CardLast4, Failure: payment.Failure,
		}
	}
	if rating, exists := r.ratingsByOrderID[order.ID]; exists {
		views.passenger.Rating = &api.Rating{
			ID: rating.ID, OrderID: rating.OrderID, DriverID: rating.DriverID, Stars: rating.Stars, Comment: rating.Comment, CreatedAt: rating.CreatedAt,
		}
	} else if order.Status == api.OrderStatusCompleted {
		views.passenger.RateableUntil = new(order.FinishedAt.Add(RatingWindow))
	}
	return views
}

func buildSharedView(order model.Order) api.Order {
	view := api.Order{
		ID: order.ID, Number: order.Number, Version: order.Version, PassengerID: order.PassengerID, CityID: order.CityID,
		Pickup: order.Pickup, Dropoff: order.Dropoff, EntranceNumber: order.EntranceNumber, Comment: order.Comment,
		DistanceM: order.DistanceM, DurationS: order.DurationS, Polyline: order.Polyline,
		UsesFerry: order.UsesFerry, UsesWinterRoad: order.UsesWinterRoad,
		SuggestedFare: order.SuggestedFare, OfferedPrice: order.OfferedPrice, MaxPrice: calculateMaxPrice(order.SuggestedFare),
		FinalPrice: order.FinalPrice, Discount: order.Discount, BonusSpent: order.BonusSpent, AmountDue: order.AmountDue,
		UseBonus: order.UseBonus, AutoAccept: order.AutoAccept, PaymentMethod: order.PaymentMethod, PaymentStatus: order.PaymentStatus,
		IsSwitchedToCash: order.IsSwitchedToCash, IsNonPaymentReported: order.NonPaymentReportedAt != nil,
		Status: order.Status, RadiusM: order.RadiusM, RecipientCount: len(order.RecipientIDs),
		DriverID: order.DriverID, EtaMin: order.EtaMin, CancelledBy: order.CancelledBy, CancelReason: order.CancelReason,
		CreatedAt: order.CreatedAt, ExpiresAt: order.ExpiresAt, AcceptedAt: order.AcceptedAt,
		ArrivedAt: order.ArrivedAt, StartedAt: order.StartedAt, FinishedAt: order.FinishedAt,
	}
	if order.Status == api.OrderStatusDriverArrived {
		view.NoShowAllowedAt = new(order.ArrivedAt.Add(noShowDelay))
	}
	return view
}

func arePhonesVisible(order model.Order) bool {
	return order.FinishedAt == nil || (order.PaymentStatus != nil && *order.PaymentStatus == api.OrderPaymentStatusDue)
}
