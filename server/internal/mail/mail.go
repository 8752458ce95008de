// Package mail queues messages to operators and delivers them.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/internal/database"
	"porukam/server/internal/job"
	"porukam/server/internal/model"
)

const (
	// retryDelayStep is longer than sendTimeout, so no other process claims a message that is being sent.
	retryDelayStep = time.Minute
	maxRetryDelay  = time.Hour
	sendTimeout    = 30 * time.Second
)

// Sender delivers plain-text mail to the operators' address.
type Sender interface {
	Send(ctx context.Context, subject, body string) error
}

// Service delivers the queued messages, each at least once.
type Service struct {
	DB     *database.DB
	Clock  clockwork.Clock
	Sender Sender
}

type queuedMail struct {
	ID            uuid.UUID
	Subject       string
	Body          string
	AttemptCount  int
	NextAttemptAt time.Time
}

// Enqueue queues a message that is sent if tx commits. Account deletion cannot reach a mailbox,
// so subject and body must hold no name, phone number, plate or licence number.
func Enqueue(tx *gorm.DB, now time.Time, subject, body string) error {
	return tx.Create(&queuedMail{ID: model.NewID(), Subject: subject, Body: body, NextAttemptAt: now}).Error
}

// ListJobs returns the delivery job.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "deliver_mail", Interval: 5 * time.Second, Run: s.deliverDueMail}}
}

// deliverDueMail stops at the first failure. The failed message is postponed, so the next run continues with the others.
func (s *Service) deliverDueMail(ctx context.Context) error {
	for {
		message, err := s.claimDueMail(ctx)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := s.send(ctx, message); err != nil {
			return fmt.Errorf("send mail %s, attempt %d: %w", message.ID, message.AttemptCount, err)
		}
		if err := s.DB.WithContext(ctx).Delete(&message).Error; err != nil {
			return err
		}
	}
}

// claimDueMail schedules the retry before the attempt, so that no transaction stays open during it.
func (s *Service) claimDueMail(ctx context.Context) (message queuedMail, err error) {
	err = s.DB.Transact(ctx, func(tx *gorm.DB) error {
		now := s.Clock.Now()
		skipLocked := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
		if err := tx.Clauses(skipLocked).Order("next_attempt_at, id").Take(&message, "next_attempt_at <= ?", now).Error; err != nil {
			return err
		}
		message.AttemptCount++
		message.NextAttemptAt = now.Add(min(time.Duration(message.AttemptCount)*retryDelayStep, maxRetryDelay))
		return tx.Save(&message).Error
	})
	return message, err
}

func (s *Service) send(ctx context.Context, message queuedMail) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return s.Sender.Send(ctx, message.Subject, message.Body)
}
