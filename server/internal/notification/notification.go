package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
)

const selectNotificationsSQL = `
	SELECT id, site_id, kind, title, body, task_id, report_id, notice_id, created_at, read_at, change_number
	FROM notifications `

// ListByIDs returns the notifications in the order of ids. It checks no access.
func ListByIDs(ctx context.Context, querier database.Querier, ids []uuid.UUID) ([]api.UserNotification, error) {
	return fieldrecord.QueryByIDs[api.UserNotification](ctx, querier, selectNotificationsSQL, ids)
}

// MarkRead records when the recipient first read the notification.
func MarkRead(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.TimedAction, now time.Time) (api.UserNotification, error) {
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeNotification, id); err != nil {
		return api.UserNotification{}, err
	}
	tx.Queue("UPDATE notifications SET read_at = $3, change_number = $4 WHERE id = $1 AND user_id = $2 AND read_at IS NULL",
		id, caller.UserID, changetracking.ResolveOccurredAt(input.OccurredAt, now), tx.NextChangeNumber())
	return fieldrecord.QueryOne[api.UserNotification](ctx, tx, "notification",
		selectNotificationsSQL+"WHERE id = $1 AND user_id = $2", id, caller.UserID)
}

// DeleteExpired deletes the notifications that devices have evicted, which therefore need no
// tombstones.
func DeleteExpired(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	_, err := pool.Exec(ctx, "DELETE FROM notifications WHERE created_at < $1", now.Add(-changetracking.RetentionPeriod))
	if err != nil {
		return fmt.Errorf("delete expired notifications: %w", err)
	}
	return nil
}
