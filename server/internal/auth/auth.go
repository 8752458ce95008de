// Package auth signs users in by phone number and manages their sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"time"

	"github.com/jonboulle/clockwork"

	"porukam/server/internal/database"
	"porukam/server/internal/job"
)

// SMSGateway sends a text message to a phone number in E.164 format.
type SMSGateway interface {
	Send(ctx context.Context, phone, text string) error
}

// Config holds the secrets and limits of sign-in.
type Config struct {
	// SessionSecret signs session tokens. Changing it signs everyone out.
	SessionSecret string
	// PhoneHashSecret keys the hash that identifies an account. It must never change.
	PhoneHashSecret string
	BcryptCost      int
	// IsIPLimitDisabled is for the dev entry, whose clients all share one address.
	IsIPLimitDisabled bool
}

// Service signs users in and out.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	SMS    SMSGateway
	Config Config
}

// ListJobs returns the cleanup job.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "delete_expired_credentials", Interval: time.Minute, Run: s.deleteExpiredRows}}
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	deleteExpired := func(table any) error {
		return s.DB.WithContext(ctx).Delete(table, "expires_at <= ?", s.Clock.Now()).Error
	}
	return errors.Join(deleteExpired(&signInCode{}), deleteExpired(&attemptCounter{}), deleteExpired(&session{}))
}

func (s *Service) hashPhone(phone string) string {
	mac := hmac.New(sha256.New, []byte(s.Config.PhoneHashSecret))
	mac.Write([]byte(phone))
	return hex.EncodeToString(mac.Sum(nil))
}
