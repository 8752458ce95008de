// Package idempotency makes a repeated request take effect once.
package idempotency

import (
	"bytes"
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/database"
	"porukam/server/internal/job"
	"porukam/server/internal/model"
)

const retention = 24 * time.Hour

// Request identifies an attempt. Hash tells a repetition from another request that reuses the key.
type Request struct {
	AuthID string
	Key    string
	Hash   []byte
}

// Response is an HTTP status and a JSON body, which may be empty.
type Response struct {
	Status int
	Body   string
}

type storedResponse struct {
	RequestHash []byte
	Response    Response `gorm:"embedded"`
}

// Service stores the responses of successful requests.
type Service struct {
	DB    *database.DB
	Clock clockwork.Clock
}

var errRequestRefused = errors.New("the handler refused the request")

// Execute runs handle and stores its response in the same transaction, so that a crash keeps both or neither.
// A repetition runs handle again, but the key's uniqueness rolls it back and the stored response is returned.
// This order costs the first attempt, which is by far the most common, no extra round trip.
func (s *Service) Execute(ctx context.Context, request Request, handle func(context.Context) Response) (Response, error) {
	var response Response
	err := s.DB.Transact(ctx, func(tx *gorm.DB) error {
		response = handle(tx.Statement.Context)
		if response.Status >= http.StatusBadRequest {
			return errRequestRefused
		}
		return database.ExecDeferred(tx,
			"INSERT INTO stored_responses (auth_id, idempotency_key, request_hash, status, body, created_at) VALUES ($1, $2, $3, $4, $5, $6)",
			request.AuthID, request.Key, request.Hash, response.Status, response.Body, s.Clock.Now())
	})
	if !errors.Is(err, errRequestRefused) && !database.IsUniqueViolation(err, "stored_responses_pkey") {
		return response, err
	}

	var stored storedResponse
	err = s.DB.WithContext(ctx).Take(&stored, "auth_id = ? AND idempotency_key = ?", request.AuthID, request.Key).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound) && response.Status >= http.StatusBadRequest:
		return response, nil
	case err != nil:
		return Response{}, err
	case !bytes.Equal(stored.RequestHash, request.Hash):
		return Response{}, apperror.New(api.ErrorCodeIdempotencyKeyReused, "Idempotency-Key was already used for another request")
	default:
		return stored.Response, nil
	}
}

// DeleteUserResponses removes the responses sent to user, and those of other users that mention user.
func DeleteUserResponses(tx *gorm.DB, user model.User) error {
	return tx.Delete(&storedResponse{}, "auth_id = ? OR strpos(body, ?) > 0", user.AuthID, user.ID.String()).Error
}

// ListJobs returns the cleanup job.
func (s *Service) ListJobs() []job.Job {
	return []job.Job{{Name: "delete_old_responses", Interval: 10 * time.Minute, Run: s.deleteOldResponses}}
}

func (s *Service) deleteOldResponses(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&storedResponse{}, "created_at < ?", s.Clock.Now().Add(-retention)).Error
}
