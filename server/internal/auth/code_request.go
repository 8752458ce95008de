package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"math/big"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/api"
	"porukam/server/internal/apperror"
)

const (
	codeLifetime = 5 * time.Minute
	// smsTimeout lets the app receive sms_unavailable before its own timeout of 10 s.
	smsTimeout = 7 * time.Second
	// smsFormat must fit one Cyrillic SMS, which is 70 characters.
	smsFormat = "%s — код для входа в «По рукам». Никому его не сообщайте."
)

var (
	resendLimit = Limit{Name: "code_resend", MaxAttempts: 1, Window: time.Minute}
	// The longest window is first, so that a refusal names the longest delay.
	phoneLimits = []Limit{
		{Name: "code_phone_day", MaxAttempts: 15, Window: 24 * time.Hour},
		{Name: "code_phone_hour", MaxAttempts: 5, Window: time.Hour},
		resendLimit,
	}
	// A mobile carrier puts many subscribers behind one address.
	requestIPLimit = Limit{Name: "code_ip", MaxAttempts: 30, Window: time.Hour}
)

type signInCode struct {
	AuthID       string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestCode sends a new sign-in code, which replaces the previous one. When the SMS gateway fails,
// the previous code stays valid and the request does not count against the phone number's limits.
func (s *Service) RequestCode(ctx context.Context, phoneInput, clientIP string) (api.SignInCode, error) {
	phone, err := NormalizePhone(phoneInput)
	if err != nil {
		return api.SignInCode{}, err
	}
	authID := s.hashPhone(phone)
	if err := s.consumeRequestLimits(ctx, authID, clientIP); err != nil {
		return api.SignInCode{}, err
	}

	// The attempt is counted, so it must complete even if the client disconnects.
	ctx = context.WithoutCancel(ctx)
	code := generateCode()
	if err := s.sendCode(ctx, phone, code); err != nil {
		slog.ErrorContext(ctx, "sign-in code not sent", "error", err)
		if err := s.refundPhoneLimits(ctx, authID); err != nil {
			return api.SignInCode{}, err
		}
		return api.SignInCode{}, apperror.New(api.ErrorCodeSmsUnavailable, "the SMS gateway did not accept the message")
	}
	response := api.SignInCode{Phone: phone, ResendAfterS: int(resendLimit.Window.Seconds()), ExpiresInS: int(codeLifetime.Seconds())}
	return response, s.storeCode(ctx, authID, code)
}

// consumeRequestLimits counts the request against all limits or, when one refuses it, against none.
func (s *Service) consumeRequestLimits(ctx context.Context, authID, clientIP string) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := s.consumeIPLimit(tx, requestIPLimit, clientIP); err != nil {
			return err
		}
		for _, limit := range phoneLimits {
			if err := limit.Consume(tx, s.Clock.Now(), authID); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) consumeIPLimit(tx *gorm.DB, limit Limit, clientIP string) error {
	if s.Config.IsIPLimitDisabled {
		return nil
	}
	return limit.Consume(tx, s.Clock.Now(), GetIPSubject(clientIP))
}

func (s *Service) refundPhoneLimits(ctx context.Context, authID string) error {
	for _, limit := range phoneLimits {
		if err := limit.Refund(s.DB.WithContext(ctx), authID); err != nil {
			return err
		}
	}
	return nil
}

func generateCode() string {
	number, _ := rand.Int(rand.Reader, big.NewInt(1_000_000)) // rand.Reader never fails.
	return fmt.Sprintf("%06d", number)
}

func (s *Service) sendCode(ctx context.Context, phone, code string) error {
	ctx, cancel := context.WithTimeout(ctx, smsTimeout)
	defer cancel()
	return s.SMS.Send(ctx, phone, fmt.Sprintf(smsFormat, code))
}

func (s *Service) storeCode(ctx context.Context, authID, code string) error {
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.Config.BcryptCost)
	if err != nil {
		return err
	}
	stored := signInCode{AuthID: authID, CodeHash: string(codeHash), ExpiresAt: s.Clock.Now().Add(codeLifetime)}
	return s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error
}
