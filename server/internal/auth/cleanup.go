package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const signInFailureRetention = 30 * 24 * time.Hour

// DeleteExpiredRows removes the sessions, codes and counters that no longer have any effect.
func DeleteExpiredRows(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM sessions WHERE expires_at <= $1`, now)
	batch.Queue(`DELETE FROM access_codes WHERE expires_at <= $1`, now)
	batch.Queue(`DELETE FROM address_request_counts WHERE window_start <= $1`, now.Add(-addressLimitWindow))
	batch.Queue(`DELETE FROM sign_in_failures WHERE updated_at <= $1`, now.Add(-signInFailureRetention))
	if err := pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete expired sign-in rows: %w", err)
	}
	return nil
}
