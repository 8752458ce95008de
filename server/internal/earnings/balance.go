package earnings

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
	"porukam/server/internal/pagination"
)

const balanceColumns = "driver_id, name, phone, city_id, owed_amount, last_payout_at"

type driverBalance struct {
	DriverID     uuid.UUID `gorm:"primaryKey"`
	OwedAmount   int
	LastPayoutAt *time.Time
}

type payout struct {
	ID        uuid.UUID
	DriverID  uuid.UUID
	Amount    int
	CreatedAt time.Time
}

// BalanceKey is the sort key of the payout report.
type BalanceKey struct {
	OwedAmount int64
	DriverID   uuid.UUID
}

// AddOwedAmount credits a driver with a paid card fare, a discount or a bonus.
func AddOwedAmount(tx *gorm.DB, driverID uuid.UUID, amount int) error {
	err := tx.Exec(`
		INSERT INTO driver_balances (driver_id, owed_amount) VALUES (?, ?)
		ON CONFLICT (driver_id) DO UPDATE SET owed_amount = driver_balances.owed_amount + excluded.owed_amount`,
		driverID, amount).Error
	if err != nil {
		return err
	}
	return event.Publish(tx, event.NewAccountChanged(driverID, api.AccountResourceStatistics))
}

// GetOwedAmount returns what the service has not yet paid out to a user. It is 0 for a user who never drove.
func (s *Service) GetOwedAmount(tx *gorm.DB, driverID uuid.UUID) (int, error) {
	var balance driverBalance
	err := tx.Find(&balance, "driver_id = ?", driverID).Error
	return balance.OwedAmount, err
}

// RecordPayout deducts a bank transfer from a driver's balance, if that balance is still request.OwedAmount.
func (s *Service) RecordPayout(tx *gorm.DB, driverID uuid.UUID, request api.PayoutRequest) error {
	owedAmount, err := s.GetOwedAmount(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), driverID)
	if err != nil {
		return err
	}
	if owedAmount != request.OwedAmount {
		return apperror.New(api.ErrorCodeBalanceChanged, "owedAmount is %d, not %d", owedAmount, request.OwedAmount)
	}
	if err := apperror.CheckRange("amount", request.Amount, 1, owedAmount); err != nil {
		return err
	}

	now := s.Clock.Now()
	if err := tx.Save(&driverBalance{DriverID: driverID, OwedAmount: owedAmount - request.Amount, LastPayoutAt: &now}).Error; err != nil {
		return err
	}
	if err := tx.Create(&payout{ID: model.NewID(), DriverID: driverID, Amount: request.Amount, CreatedAt: now}).Error; err != nil {
		return err
	}
	return event.Publish(tx, event.NewAccountChanged(driverID, api.AccountResourceStatistics))
}

// ListBalances returns a page of the payout report, largest balance first. A nil cityID means all cities.
func (s *Service) ListBalances(ctx context.Context, cityID *string, request pagination.Request[BalanceKey]) (api.DriverBalancePage, error) {
	var page api.DriverBalancePage
	if err := s.queryBalances(ctx, cityID).Select("coalesce(sum(owed_amount), 0)").Find(&page.TotalOwedAmount).Error; err != nil {
		return page, err
	}

	query := s.queryBalances(ctx, cityID).Limit(request.GetQueryLimit())
	if request.After != nil {
		query = query.Where("(owed_amount, driver_id) < (?, ?)", request.After.OwedAmount, request.After.DriverID)
	}
	balances, err := findBalances(query)
	page.Items, page.NextCursor = pagination.CutPage(balances, request, func(balance api.DriverBalance) BalanceKey {
		return BalanceKey{OwedAmount: int64(balance.OwedAmount), DriverID: balance.DriverID}
	})
	return page, err
}

// ListAllBalances returns the whole payout report, for export.
func (s *Service) ListAllBalances(ctx context.Context, cityID *string) ([]api.DriverBalance, error) {
	return findBalances(s.queryBalances(ctx, cityID))
}

// queryBalances selects the drivers to be paid. Deleting an account forfeits its balance.
func (s *Service) queryBalances(ctx context.Context, cityID *string) *gorm.DB {
	query := s.DB.WithContext(ctx).Table("driver_balances").
		Joins("JOIN driver_users AS users ON users.id = driver_id").
		Where("owed_amount > 0 AND NOT users.deleted")
	if cityID != nil {
		query = query.Where("city_id = ?", *cityID)
	}
	return query
}

// findBalances scans the rows itself, because GORM's reflection would dominate an export of 10,000 drivers.
func findBalances(query *gorm.DB) ([]api.DriverBalance, error) {
	rows, err := query.Select(balanceColumns).Order("owed_amount DESC, driver_id DESC").Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	balances := []api.DriverBalance{}
	var balance api.DriverBalance
	for rows.Next() {
		if err := rows.Scan(&balance.DriverID, &balance.Name, &balance.Phone, &balance.CityID, &balance.OwedAmount, &balance.LastPayoutAt); err != nil {
			return nil, err
		}
		balances = append(balances, balance)
	}
	return balances, rows.Err()
}
