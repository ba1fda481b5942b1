package assistant

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/time/rate"

	"uptower/internal/database"
	"uptower/internal/problem"
)

const (
	questionLimit = 30
	limitWindow   = time.Hour
	// reservationMargin covers retrieval and storage, which the answer timeout does not.
	reservationMargin = time.Minute
)

// tokenBuckets is this replica's view of each user's answers. A bucket alone would admit 59 in an
// hour, so it only spares PostgreSQL the lock and the write for a user who is over the limit.
type tokenBuckets struct {
	mutex    sync.Mutex
	limiters map[uuid.UUID]*rate.Limiter
}

func (b *tokenBuckets) getLimiter(userID uuid.UUID) *rate.Limiter {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.limiters == nil {
		b.limiters = map[uuid.UUID]*rate.Limiter{}
	}
	if b.limiters[userID] == nil {
		b.limiters[userID] = rate.NewLimiter(rate.Every(limitWindow/questionLimit), questionLimit)
	}
	return b.limiters[userID]
}

func (b *tokenBuckets) hasToken(userID uuid.UUID, now time.Time) bool {
	return b.getLimiter(userID).TokensAt(now) >= 1
}

func (b *tokenBuckets) spendToken(userID uuid.UUID, now time.Time) {
	b.getLimiter(userID).ReserveN(now, 1)
}

// reserveQuestion counts the question before it is answered, so that concurrent questions on any
// number of replicas cannot exceed the limit.
func (s *Service) reserveQuestion(ctx context.Context, userID uuid.UUID, now time.Time) (uuid.UUID, error) {
	if !s.buckets.hasToken(userID, now) {
		if err := checkLimit(ctx, s.Pool, userID, now); err != nil {
			return uuid.Nil, err
		}
	}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (uuid.UUID, error) {
		if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID); err != nil {
			return uuid.Nil, fmt.Errorf("lock user %s: %w", userID, err)
		}
		if err := checkLimit(ctx, tx, userID, now); err != nil {
			return uuid.Nil, err
		}
		return database.QueryOne(ctx, tx, pgx.RowTo[uuid.UUID], `
			WITH expired AS (DELETE FROM assistant_reservations WHERE user_id = $1 AND expires_at <= $2)
			INSERT INTO assistant_reservations (id, user_id, expires_at) VALUES (gen_random_uuid(), $1, $3)
			RETURNING id`, userID, now, now.Add(s.AnswerTimeout+reservationMargin))
	})
}

// checkLimit returns a 429 with the time at which the user can ask again.
func checkLimit(ctx context.Context, querier database.Querier, userID uuid.UUID, now time.Time) error {
	retryAt, err := database.QueryOne(ctx, querier, pgx.RowTo[time.Time], `
		SELECT expires_at FROM assistant_reservations WHERE user_id = $1 AND expires_at > $2
		ORDER BY expires_at DESC OFFSET $3 LIMIT 1`, userID, now, questionLimit-1)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil
	case err != nil:
		return fmt.Errorf("count questions of user %s: %w", userID, err)
	default:
		return problem.RateLimited(fmt.Sprintf("the limit is %d questions in an hour", questionLimit), retryAt)
	}
}

func confirmReservation(ctx context.Context, tx pgx.Tx, reservationID uuid.UUID, now time.Time) error {
	if _, err := tx.Exec(ctx, `UPDATE assistant_reservations SET expires_at = $2 WHERE id = $1`, reservationID, now.Add(limitWindow)); err != nil {
		return fmt.Errorf("confirm assistant reservation %s: %w", reservationID, err)
	}
	return nil
}

// releaseReservation only logs a failure, because an unconfirmed reservation soon expires.
func (s *Service) releaseReservation(ctx context.Context, reservationID uuid.UUID) {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM assistant_reservations WHERE id = $1`, reservationID); err != nil {
		s.Logger.ErrorContext(ctx, "release assistant reservation", "reservation_id", reservationID, "error", err)
	}
}
