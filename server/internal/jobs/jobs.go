package jobs

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/internal/attachment"
	"uptower/internal/auth"
	"uptower/internal/changetracking"
	"uptower/internal/mail"
	"uptower/internal/mediastore"
	"uptower/internal/notification"
	"uptower/internal/planning"
	"uptower/internal/task"
)

// ListJobs returns every periodic job of the server.
func ListJobs(mailQueue *mail.Queue, mediaStore *mediastore.Store) []Job {
	escalateTasks := func(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
		return task.EscalateUnaccepted(ctx, pool, mailQueue, now)
	}
	renderThumbnails := func(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
		return attachment.RenderRecentThumbnails(ctx, pool, mediaStore, now)
	}
	deleteAttachments := func(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
		return attachment.DeleteUnused(ctx, pool, mediaStore, now)
	}
	return []Job{
		{Name: "escalate_unaccepted_tasks", Interval: 10 * time.Second, Run: escalateTasks},
		{Name: "issue_service_tasks", Interval: time.Minute, Run: planning.IssueDueTasks},
		{Name: "deliver_mail", Interval: 10 * time.Second, Run: mailQueue.DeliverDue},
		{Name: "delete_expired_sign_in_rows", Interval: time.Hour, Run: auth.DeleteExpiredRows},
		{Name: "delete_expired_change_tracking_rows", Interval: 24 * time.Hour, Run: changetracking.DeleteExpired},
		{Name: "delete_expired_notifications", Interval: 24 * time.Hour, Run: notification.DeleteExpired},
		{Name: "delete_unused_attachments", Interval: time.Hour, Run: deleteAttachments},
		{Name: "render_thumbnails", Interval: time.Minute, Run: renderThumbnails},
	}
}
