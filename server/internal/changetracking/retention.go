package changetracking

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

// RetentionPeriod is how far back a device caches records, and for how long a request can be
// repeated and a cursor resumed.
const RetentionPeriod = 90 * 24 * time.Hour

// DeleteExpired deletes the idempotency keys and checkpoints that are older than RetentionPeriod.
// It keeps each site's last expired checkpoint, which a recently issued cursor can still name.
func DeleteExpired(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	cutoff := now.Add(-RetentionPeriod)
	if _, err := pool.Exec(ctx, "DELETE FROM idempotency_keys WHERE created_at < $1", cutoff); err != nil {
		return fmt.Errorf("delete expired idempotency keys: %w", err)
	}
	_, err := pool.Exec(ctx, `
		DELETE FROM change_checkpoints AS expired
		USING (
			SELECT site_id, max(change_number) AS change_number
			FROM change_checkpoints WHERE created_at < $1 GROUP BY site_id
		) AS kept
		WHERE expired.site_id = kept.site_id AND expired.change_number < kept.change_number`, cutoff)
	if err != nil {
		return fmt.Errorf("delete expired checkpoints: %w", err)
	}
	return nil
}
