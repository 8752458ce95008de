package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
)

const sessionLifetime = 365 * 24 * time.Hour

var errInvalidToken = apperror.New(api.ErrorCodeUnauthorized, "the session token is missing, invalid or revoked")

type session struct {
	ID        uuid.UUID
	AuthID    string
	Phone     string
	ExpiresAt time.Time
}

// Principal is the holder of a valid session token.
type Principal struct {
	SessionID uuid.UUID
	AuthID    string
	Phone     string
	// User is nil before sign-up.
	User *model.User
}

// CreateSession returns a token for a verified phone number in E.164 format.
func (s *Service) CreateSession(ctx context.Context, phone string) (string, error) {
	created := session{ID: model.NewID(), AuthID: s.hashPhone(phone), Phone: phone, ExpiresAt: s.Clock.Now().Add(sessionLifetime)}
	if err := s.DB.WithContext(ctx).Create(&created).Error; err != nil {
		return "", err
	}
	claims := jwt.RegisteredClaims{ID: created.ID.String(), ExpiresAt: jwt.NewNumericDate(created.ExpiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.Config.SessionSecret))
}

// Authenticate returns the principal of a token whose session row still exists.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.Config.SessionSecret), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Principal{}, errInvalidToken
	}

	var row struct {
		SessionID     uuid.UUID
		SessionAuthID string
		SessionPhone  string
		User          model.User `gorm:"embedded"`
	}
	result := s.DB.WithContext(ctx).Raw(`
		SELECT sessions.id AS session_id, sessions.auth_id AS session_auth_id, sessions.phone AS session_phone, users.*
		FROM sessions LEFT JOIN users ON users.auth_id = sessions.auth_id AND NOT users.deleted
		WHERE sessions.id = ?`, claims.ID).Find(&row)
	if result.Error != nil {
		return Principal{}, result.Error
	}
	if result.RowsAffected == 0 {
		return Principal{}, errInvalidToken
	}
	principal := Principal{SessionID: row.SessionID, AuthID: row.SessionAuthID, Phone: row.SessionPhone}
	if row.User.ID != uuid.Nil {
		principal.User = &row.User
	}
	return principal, nil
}

// RevokeSession deletes a session and disconnects its sockets.
func RevokeSession(tx *gorm.DB, sessionID uuid.UUID) error {
	return revokeSessions(tx, "id = ?", sessionID)
}

// DeleteCredentials revokes every session and the unused sign-in code of an account.
func DeleteCredentials(tx *gorm.DB, authID string) error {
	if err := tx.Delete(&signInCode{AuthID: authID}).Error; err != nil {
		return err
	}
	return revokeSessions(tx, "auth_id = ?", authID)
}

func revokeSessions(tx *gorm.DB, conditions ...any) error {
	var sessions []session
	if err := tx.Clauses(clause.Returning{}).Delete(&sessions, conditions...).Error; err != nil {
		return err
	}
	var sessionIDs []uuid.UUID
	for _, revoked := range sessions {
		sessionIDs = append(sessionIDs, revoked.ID)
	}
	return event.PublishRevocations(tx, sessionIDs)
}
