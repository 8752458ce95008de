package user

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/auth"
	"porukam/server/internal/city"
	"porukam/server/internal/model"
	"porukam/server/internal/usertext"
)

// UpdateUser changes the given fields. A new role or city is refused during an active
// or unpaid order, and takes a driver offline.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update api.UserUpdate) (updated model.User, err error) {
	err = s.DB.Transact(ctx, func(tx *gorm.DB) error {
		previous, err := auth.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if updated, err = applyUpdate(previous, update); err != nil {
			return err
		}
		if updated.Role != previous.Role || updated.CityID != previous.CityID {
			if err := s.Orders.CheckNoOpenOrders(tx, userID); err != nil {
				return err
			}
			if err := s.Drivers.TakeOffline(tx, userID); err != nil {
				return err
			}
		}
		return tx.Select("name", "role", "city_id", "language").Updates(&updated).Error
	})
	return updated, err
}

// SignOut revokes the session and takes a driver offline.
func (s *Service) SignOut(ctx context.Context, principal auth.Principal) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if principal.User != nil && principal.User.Role == api.RoleDriver {
			if _, err := auth.LockUser(tx, principal.User.ID); err != nil {
				return err
			}
			if err := s.Drivers.TakeOffline(tx, principal.User.ID); err != nil {
				return err
			}
		}
		return auth.RevokeSession(tx, principal.SessionID)
	})
}

func applyUpdate(user model.User, update api.UserUpdate) (model.User, error) {
	if update.Name != nil {
		name, err := usertext.CleanLine("name", *update.Name)
		if err != nil {
			return user, err
		}
		user.Name = name
	}
	if update.CityID != nil {
		if _, err := city.FindArea(*update.CityID); err != nil {
			return user, err
		}
		user.CityID = *update.CityID
	}
	if update.Role != nil {
		user.Role = *update.Role
	}
	if update.Language != nil {
		user.Language = *update.Language
	}
	return user, nil
}
