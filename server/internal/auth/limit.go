package auth

import (
	"database/sql"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"porukam/server/internal/apperror"
)

// One subscriber controls a whole IPv6 network of this size.
const ipv6SubscriberBits = 64

// Limit allows each subject MaxAttempts in a Window that starts with its first attempt.
// The counters are in PostgreSQL, so all server processes share them.
type Limit struct {
	Name        string
	MaxAttempts int
	Window      time.Duration
}

type attemptCounter struct {
	AttemptCount int
	ExpiresAt    time.Time
}

// Consume counts an attempt by subject, and returns a rate_limited error when it is past the limit.
func (l Limit) Consume(tx *gorm.DB, now time.Time, subject string) error {
	var counter attemptCounter
	err := tx.Raw(`
		INSERT INTO attempt_counters AS counter (limit_name, subject, attempt_count, expires_at)
		VALUES (@name, @subject, 1, @expiresAt)
		ON CONFLICT (limit_name, subject) DO UPDATE SET
			attempt_count = CASE WHEN counter.expires_at > @now THEN counter.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > @now AND counter.attempt_count > 0 THEN counter.expires_at ELSE @expiresAt END
		RETURNING attempt_count, expires_at`,
		sql.Named("name", l.Name), sql.Named("subject", subject), sql.Named("now", now), sql.Named("expiresAt", now.Add(l.Window)),
	).Find(&counter).Error
	if err != nil {
		return err
	}
	if counter.AttemptCount > l.MaxAttempts {
		return apperror.NewRateLimited(counter.ExpiresAt.Sub(now))
	}
	return nil
}

// Refund takes back one attempt by subject.
func (l Limit) Refund(tx *gorm.DB, subject string) error {
	return tx.Model(&attemptCounter{}).
		Where("limit_name = ? AND subject = ? AND attempt_count > 0", l.Name, subject).
		Update("attempt_count", gorm.Expr("attempt_count - 1")).Error
}

// GetIPSubject returns the subject under which a Limit counts clientIP: an IPv4 address or an IPv6 network.
func GetIPSubject(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}
