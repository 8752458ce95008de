// Package auth signs users in by phone number and manages their sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"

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

// ListJobs returns the cleanup jobs.
func (s *Service) ListJobs() []job.Job {
	return nil
}

func (s *Service) hashPhone(phone string) string {
	mac := hmac.New(sha256.New, []byte(s.Config.PhoneHashSecret))
	mac.Write([]byte(phone))
	return hex.EncodeToString(mac.Sum(nil))
}
