package auth

import (
	"context"
	"regexp"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/usertext"
)

const maxCodeAttempts = 5

var (
	codePattern         = regexp.MustCompile(`^\d{6}$`)
	verificationIPLimit = Limit{Name: "verification_ip", MaxAttempts: 150, Window: time.Hour}

	errMalformedCode   = apperror.NewInvalidField("code", api.FieldErrorCodeInvalid, "code must be six digits", nil)
	errCodeExpired     = apperror.NewInvalidField("code", api.FieldErrorCodeCodeExpired, "code is expired, used or was never requested", nil)
	errTooManyAttempts = apperror.NewInvalidField("code", api.FieldErrorCodeTooManyAttempts, "code has no attempts left; request a new one", nil)
)

// VerifyCode exchanges a sign-in code for a session.
func (s *Service) VerifyCode(ctx context.Context, request api.VerifyRequest, clientIP string) (api.Session, error) {
	phone, err := NormalizePhone(request.Phone)
	if err != nil {
		return api.Session{}, err
	}
	code := usertext.RemoveSeparators(request.Code)
	if !codePattern.MatchString(code) {
		return api.Session{}, errMalformedCode
	}
	if err := s.consumeIPLimit(s.DB.WithContext(ctx), verificationIPLimit, clientIP); err != nil {
		return api.Session{}, err
	}

	stored, err := s.countCodeAttempt(ctx, s.hashPhone(phone))
	if err != nil {
		return api.Session{}, err
	}
	if bcrypt.CompareHashAndPassword([]byte(stored.CodeHash), []byte(code)) != nil {
		return api.Session{}, newWrongCodeError(maxCodeAttempts - stored.AttemptCount)
	}

	var response api.Session
	err = s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := redeemCode(tx, stored); err != nil {
			return err
		}
		response, err = s.startSession(tx.Statement.Context, phone)
		return err
	})
	return response, err
}

// countCodeAttempt commits the attempt before the code is compared, so concurrent guesses cannot exceed maxCodeAttempts.
func (s *Service) countCodeAttempt(ctx context.Context, authID string) (signInCode, error) {
	stored := signInCode{AuthID: authID}
	result := s.DB.WithContext(ctx).Model(&stored).Clauses(clause.Returning{}).
		Where("expires_at > ?", s.Clock.Now()).Update("attempt_count", gorm.Expr("attempt_count + 1"))
	switch {
	case result.Error != nil:
		return stored, result.Error
	case result.RowsAffected == 0:
		return stored, errCodeExpired
	case stored.AttemptCount > maxCodeAttempts:
		return stored, errTooManyAttempts
	default:
		return stored, nil
	}
}

func newWrongCodeError(attemptsLeft int) error {
	if attemptsLeft == 0 {
		return errTooManyAttempts
	}
	return apperror.NewInvalidField("code", api.FieldErrorCodeWrongCode, "code does not match", apperror.Params{"attemptsLeft": attemptsLeft})
}

// redeemCode deletes the code, which only one of several concurrent requests can do, and ends the resend delay.
func redeemCode(tx *gorm.DB, stored signInCode) error {
	result := tx.Delete(&stored, "code_hash = ?", stored.CodeHash)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return errCodeExpired
	}
	return resendLimit.Refund(tx, stored.AuthID)
}

func (s *Service) startSession(ctx context.Context, phone string) (api.Session, error) {
	token, err := s.CreateSession(ctx, phone)
	if err != nil {
		return api.Session{}, err
	}
	principal, err := s.Authenticate(ctx, token)
	if err != nil || principal.User == nil {
		return api.Session{Token: token}, err
	}
	return api.Session{Token: token, User: new(principal.User.ToAPI())}, nil
}
