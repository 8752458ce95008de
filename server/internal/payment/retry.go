package payment

import (
	"context"
	"errors"
	"sync"
	"time"

	"gorm.io/gorm/clause"
)

const (
	// The nth attempt at a row is followed by a pause of n retry steps, up to maxRetryStepCount.
	retryStep         = 30 * time.Second
	maxRetryStepCount = 20
	// attemptTimeout is shorter than retryStep, so an attempt has ended before another process claims its row.
	attemptTimeout = 25 * time.Second
	batchSize      = 100
)

// attemptDueRows claims the rows of table whose next_attempt_at has passed and runs attempt on each, concurrently.
// The claim schedules the next attempt, so a row is retried after an error or a crash until attempt finishes it.
// No transaction is open while attempt runs.
func attemptDueRows[Row any](ctx context.Context, s *Service, table string, attempt func(context.Context, Row) error) error {
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()

	var rows []Row
	err := s.DB.WithContext(ctx).Raw(`
		WITH due AS (
			SELECT id FROM @table WHERE next_attempt_at <= @now ORDER BY next_attempt_at LIMIT @batchSize FOR NO KEY UPDATE SKIP LOCKED
		)
		UPDATE @table AS claimed SET
			attempt_count = attempt_count + 1,
			next_attempt_at = CAST(@now AS timestamptz) + least(attempt_count + 1, @maxStepCount) * make_interval(secs => @stepS)
		FROM due WHERE claimed.id = due.id
		RETURNING claimed.*`,
		map[string]any{
			"table": clause.Table{Name: table}, "now": s.Clock.Now(), "batchSize": batchSize,
			"maxStepCount": maxRetryStepCount, "stepS": retryStep.Seconds(),
		}).Find(&rows).Error
	if err != nil {
		return err
	}

	attemptErrors := make([]error, len(rows))
	var attempts sync.WaitGroup
	for index, row := range rows {
		attempts.Go(func() { attemptErrors[index] = attempt(ctx, row) })
	}
	attempts.Wait()
	return errors.Join(attemptErrors...)
}
