package operator

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/model"
)

// SessionLifetime covers one shift.
const SessionLifetime = 12 * time.Hour

// Only failed sign-ins count.
var (
	loginLimit = auth.Limit{Name: "operator_sign_in_per_login", MaxAttempts: 10, Window: 15 * time.Minute}
	ipLimit    = auth.Limit{Name: "operator_sign_in_per_ip", MaxAttempts: 30, Window: 15 * time.Minute}
)

var (
	errInvalidCredentials = apperror.New(api.ErrorCodeInvalidCredentials, "login or password is wrong")
	errInvalidSession     = apperror.New(api.ErrorCodeUnauthorized, "the operator session is missing or expired")
)

type operatorSession struct {
	ID         uuid.UUID
	TokenHash  []byte
	OperatorID uuid.UUID
	ExpiresAt  time.Time
}

// Principal is a signed-in operator.
type Principal struct {
	SessionID uuid.UUID
	Operator  api.Operator `gorm:"embedded"`
}

// SignIn returns the operator and the token of a new session.
func (s *Service) SignIn(ctx context.Context, credentials api.OperatorCredentials, clientIP string) (api.Operator, string, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	login, ipSubject := normalizeLogin(credentials.Login), auth.GetIPSubject(clientIP)
	if !s.AuthConfig.IsIPLimitDisabled {
		if err := ipLimit.Consume(db, now, ipSubject); err != nil {
			return api.Operator{}, "", err
		}
	}
	if err := loginLimit.Consume(db, now, login); err != nil {
		return api.Operator{}, "", err
	}
	operator, err := s.verifyPassword(db, login, credentials.Password)
	if err != nil {
		return api.Operator{}, "", err
	}

	token := rand.Text()
	session := operatorSession{ID: model.NewID(), TokenHash: hashToken(token), OperatorID: operator.ID, ExpiresAt: now.Add(SessionLifetime)}
	return operator.toAPI(), token, errors.Join(ipLimit.Refund(db, ipSubject), loginLimit.Refund(db, login), db.Create(&session).Error)
}

func (s *Service) verifyPassword(db *gorm.DB, login, password string) (account, error) {
	var operator account
	if err := db.Find(&operator, "login = ?", login).Error; err != nil {
		return operator, err
	}
	if operator.PasswordHash == "" {
		// Hashing takes as long as comparing, so the response time does not reveal which logins exist.
		_, _ = bcrypt.GenerateFromPassword(nil, s.AuthConfig.BcryptCost)
		return operator, errInvalidCredentials
	}
	if bcrypt.CompareHashAndPassword([]byte(operator.PasswordHash), []byte(password)) != nil {
		return operator, errInvalidCredentials
	}
	return operator, nil
}

// Authenticate returns the principal of a session token.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	var principal Principal
	err := s.DB.WithContext(ctx).Raw(`
		SELECT operator_sessions.id AS session_id, operators.id, login, name
		FROM operator_sessions JOIN operators ON operators.id = operator_id
		WHERE token_hash = ? AND expires_at > ? AND password_hash <> ''`, hashToken(token), s.Clock.Now()).Take(&principal).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return principal, errInvalidSession
	}
	return principal, err
}

// SignOut ends a session.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&operatorSession{ID: sessionID}).Error
}

func (s *Service) deleteExpiredSessions(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&operatorSession{}, "expires_at <= ?", s.Clock.Now()).Error
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
