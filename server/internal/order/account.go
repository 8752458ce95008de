package order

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/model"
)

// accountState is what decides whether a user may order. It is one query because it is on the path of every order.
type accountState struct {
	CityID         string
	MinFare        int
	HasCard        bool
	HasActiveOrder bool
	UnpaidStatus   *api.OrderPaymentStatus
}

func loadAccountState(tx *gorm.DB, userID uuid.UUID) (accountState, error) {
	var state accountState
	err := tx.Raw(`
		SELECT users.city_id, cities.min_fare,
			EXISTS (SELECT FROM payment_cards WHERE user_id = users.id) AS has_card,
			EXISTS (SELECT FROM orders WHERE passenger_id = users.id AND finished_at IS NULL)
				OR EXISTS (SELECT FROM orders WHERE driver_id = users.id AND `+isActiveTrip+`) AS has_active_order,
			(SELECT payment_status FROM orders WHERE passenger_id = users.id AND payment_status IN ('pending', 'due') LIMIT 1) AS unpaid_status
		FROM users JOIN cities ON cities.id = users.city_id
		WHERE users.id = ?`, userID).Take(&state).Error
	return state, err
}

func (a accountState) checkNoOpenOrders() error {
	switch {
	case a.HasActiveOrder:
		return apperror.New(api.ErrorCodeActiveOrderExists, "the user has an active order")
	case a.UnpaidStatus == nil:
		return nil
	case *a.UnpaidStatus == api.OrderPaymentStatusDue:
		return apperror.New(api.ErrorCodePaymentDue, "the payment of an earlier order is due")
	default:
		return apperror.New(api.ErrorCodePaymentPending, "the payment of an earlier order is pending")
	}
}

// CheckNoOpenOrders refuses a user with an active order or an unpaid one. The caller has locked the users row.
// Until tx ends, no offer of that user can be accepted.
func (s *Service) CheckNoOpenOrders(tx *gorm.DB, userID uuid.UUID) error {
	if err := lockPresences(tx, userID); err != nil {
		return err
	}
	account, err := loadAccountState(tx, userID)
	if err != nil {
		return err
	}
	return account.checkNoOpenOrders()
}

// AnonymizeUser removes a deleted user's position, and the texts, route and exact coordinates of their orders.
func (s *Service) AnonymizeUser(tx *gorm.DB, userID uuid.UUID) error {
	if err := s.TakeDriverOffline(tx, userID); err != nil {
		return err
	}
	if err := tx.Delete(&model.DriverPresence{}, "driver_id = ?", userID).Error; err != nil {
		return err
	}
	// Two decimals are about 1 km. A label cannot be empty.
	return tx.Exec(`
		UPDATE orders SET version = version + 1, comment = NULL, entrance_number = NULL, polyline = '',
			pickup_label = '—', pickup_lat = round(pickup_lat::numeric, 2), pickup_lon = round(pickup_lon::numeric, 2),
			dropoff_label = '—', dropoff_lat = round(dropoff_lat::numeric, 2), dropoff_lon = round(dropoff_lon::numeric, 2)
		WHERE passenger_id = ?`, userID).Error
}
