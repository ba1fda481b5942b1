package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"

	"uptower/internal/identity"
	"uptower/internal/problem"
)

const (
	maximumFailureCount = 5
	lockDuration        = 15 * time.Minute
)

// credentialCheck reports whether a password or a code is correct.
type credentialCheck func(tx pgx.Tx) (isCorrect bool, err error)

// enforceLockout runs check unless the email is locked. It counts an incorrect credential and
// returns incorrectErr for it. The row lock serializes attempts, so concurrent requests cannot
// learn the result of more than maximumFailureCount guesses.
func (s *Service) enforceLockout(ctx context.Context, email string, incorrectErr error, check credentialCheck) error {
	now := s.Now()
	// The refusal is not the transaction's error, because the failure count must commit.
	var refusal error
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		var failureCount int
		var lockedUntil *time.Time
		err := tx.QueryRow(ctx, `
			INSERT INTO sign_in_failures (email, updated_at) VALUES ($1, $2)
			ON CONFLICT (email) DO UPDATE SET updated_at = excluded.updated_at
			RETURNING failure_count, locked_until`, email, now).Scan(&failureCount, &lockedUntil)
		if err != nil {
			return err
		}
		if lockedUntil != nil && lockedUntil.After(now) {
			return newLockedError(*lockedUntil)
		}
		if isCorrect, err := check(tx); err != nil || isCorrect {
			return err
		}
		if failureCount+1 >= maximumFailureCount {
			refusal = newLockedError(now.Add(lockDuration))
			return s.lockAccount(ctx, tx, email, now)
		}
		refusal = incorrectErr
		_, err = tx.Exec(ctx, `UPDATE sign_in_failures SET failure_count = failure_count + 1 WHERE email = $1`, email)
		return err
	})
	if err != nil {
		return fmt.Errorf("check credential: %w", err)
	}
	return refusal
}

func (s *Service) lockAccount(ctx context.Context, tx pgx.Tx, email string, now time.Time) error {
	_, err := tx.Exec(ctx, `UPDATE sign_in_failures SET failure_count = 0, locked_until = $2 WHERE email = $1`,
		email, now.Add(lockDuration))
	if err != nil {
		return err
	}
	user, err := identity.GetUserByEmail(ctx, tx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil || !user.Active {
		return err
	}
	return s.MailQueue.Enqueue(ctx, tx, identity.ComposeLockMail(user, lockDuration), now)
}

func newLockedError(lockedUntil time.Time) error {
	return &problem.Error{
		Status:  http.StatusLocked,
		Code:    "account_locked",
		Detail:  fmt.Sprintf("the account is locked after %d failed attempts", maximumFailureCount),
		RetryAt: &lockedUntil,
	}
}
