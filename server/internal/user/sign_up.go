package user

import (
	"context"

	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/city"
	"porukam/server/internal/database"
	"porukam/server/internal/model"
	"porukam/server/internal/usertext"
)

// SignUp creates the user of a session. An invalid referral code refuses the whole request.
func (s *Service) SignUp(ctx context.Context, principal auth.Principal, request api.SignUpRequest) (model.User, error) {
	name, err := usertext.CleanLine("name", request.Name)
	if err != nil {
		return model.User{}, err
	}
	if _, err := city.FindArea(request.CityID); err != nil {
		return model.User{}, err
	}
	user := model.User{
		ID: model.NewID(), AuthID: principal.AuthID, Phone: principal.Phone, Name: name,
		Role: request.Role, CityID: request.CityID, Language: api.LanguageRu, CreatedAt: s.Clock.Now(),
	}
	if request.Language != nil {
		user.Language = *request.Language
	}

	err = s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		return s.Referrals.Register(tx, user, request.ReferralCode)
	})
	if database.IsUniqueViolation(err, "users_one_per_phone") {
		return model.User{}, apperror.New(api.ErrorCodeAlreadySignedUp, "the phone number already has an account")
	}
	return user, err
}
