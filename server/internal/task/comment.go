package task

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
)

// maximumCommentCount bounds a task's size, because a device stores it as one value.
const maximumCommentCount = 300

// AddComment adds a comment to a task in any status. It leaves the version as it is, so that it
// cannot invalidate the transitions that another device has queued.
func AddComment(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.TaskCommentCreate, now time.Time) (api.Task, error) {
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeTask, id); err != nil {
		return api.Task{}, err
	}
	if fieldrecord.IsBlank(input.Text) {
		return api.Task{}, problem.Invalid("text", "required")
	}
	occurredAt := changetracking.ResolveOccurredAt(input.OccurredAt, now)
	tx.Queue("INSERT INTO task_comments (id, task_id, text, by_user, at, received_at) VALUES ($1, $2, $3, $4, $5, $6)",
		input.ID, id, input.Text, caller.UserID, occurredAt, now)
	tx.Queue("UPDATE tasks SET updated_at = greatest(updated_at, $2), change_number = $3 WHERE id = $1",
		id, occurredAt, tx.NextChangeNumber())
	task, err := Get(ctx, tx, caller, id)
	if err != nil {
		return api.Task{}, err
	}
	if len(task.Comments) > maximumCommentCount {
		return api.Task{}, problem.Invalid("comments", "too_many")
	}
	return task, notifyCommented(ctx, tx, caller, task, input.Text, now)
}
