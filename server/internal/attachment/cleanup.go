package attachment

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/internal/database"
	"uptower/internal/mediastore"
)

// A younger object without an attachment may belong to an upload in progress.
const minimumUnusedObjectAge = time.Hour

// DeleteUnused deletes the attachments of deleted records, and then every object that no
// attachment refers to.
func DeleteUnused(ctx context.Context, pool *pgxpool.Pool, store *mediastore.Store, now time.Time) error {
	_, err := pool.Exec(ctx, `
		DELETE FROM attachments
		WHERE NOT EXISTS (SELECT FROM reports WHERE id = owner_id)
			AND NOT EXISTS (SELECT FROM inspection_results WHERE id = owner_id)
			AND NOT EXISTS (SELECT FROM day_log_entries WHERE id = owner_id)`)
	if err != nil {
		return fmt.Errorf("delete attachments of deleted records: %w", err)
	}
	objectKeys, err := database.QueryAll(ctx, pool, pgx.RowTo[string], `
		SELECT object_key FROM attachment_objects AS object
		WHERE created_at <= $1 AND NOT EXISTS (SELECT FROM attachments WHERE object_key = object.object_key)`,
		now.Add(-minimumUnusedObjectAge))
	if err != nil {
		return fmt.Errorf("list unused objects: %w", err)
	}
	for _, objectKey := range objectKeys {
		if err := deleteObjectIfUnused(ctx, pool, store, objectKey); err != nil {
			return err
		}
	}
	return nil
}

// deleteObjectIfUnused commits the row's deletion last, so that a failure leaves the object for the
// next DeleteUnused. Meanwhile the foreign key stops a new attachment from referring to it.
func deleteObjectIfUnused(ctx context.Context, pool *pgxpool.Pool, store *mediastore.Store, objectKey string) error {
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		deletion, err := tx.Exec(ctx, `
			DELETE FROM attachment_objects
			WHERE object_key = $1 AND NOT EXISTS (SELECT FROM attachments WHERE object_key = $1)`, objectKey)
		if err != nil || deletion.RowsAffected() == 0 {
			return err
		}
		return store.Delete(ctx, objectKey)
	})
	if err != nil {
		return fmt.Errorf("delete unused object %s: %w", objectKey, err)
	}
	return nil
}
