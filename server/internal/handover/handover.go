// Package handover copies a draft inspection to the new assignee of its task.
package handover

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/changetracking"
)

// selectSourceSQL finds the task's most recently changed inspection, and returns it only
// if it is another person's draft. It ignores another person's draft that has no answers of their
// own, such as an unused copy, so a task that returns to its first assignee gets no duplicate.
const selectSourceSQL = `
	SELECT id FROM (
		SELECT id, inspector_id, status FROM inspections
		WHERE task_id = $1 AND turbine_id = $2 AND (
			inspector_id = $3 OR status = 'submitted' OR EXISTS (
				SELECT FROM inspection_results WHERE inspection_id = inspections.id AND answered_by = inspector_id
			)
		)
		ORDER BY change_number DESC LIMIT 1
	) AS newest
	WHERE inspector_id <> $3 AND status = 'draft'`

// copyAttachmentsSQL copies the attachments of inspection $1 to the results in "copied", by item.
const copyAttachmentsSQL = `
	INSERT INTO attachments (id, owner_type, owner_id, kind, file_name, object_key, mime, size_bytes, sha256, created_at)
	SELECT gen_random_uuid(), owner_type, copied.id, kind, file_name, object_key, mime, size_bytes, sha256, created_at
	FROM copied
	JOIN inspection_results AS source ON source.inspection_id = $1 AND source.item_key = copied.item_key
	JOIN attachments ON owner_type = 'inspection_item' AND owner_id = source.id`

// CopyDraft copies a previous assignee's draft inspection, with its answers and
// attachments, into a new draft for the task's assignee. The original stays its author's.
func CopyDraft(ctx context.Context, tx *changetracking.Transaction, task api.Task, now time.Time) error {
	if task.AssigneeID == nil {
		return nil
	}
	var sourceID uuid.UUID
	err := tx.QueryRow(ctx, selectSourceSQL, task.ID, task.TurbineID, task.AssigneeID).Scan(&sourceID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find draft inspection of task %s: %w", task.ID, err)
	}

	copyID := uuid.New()
	tx.Queue(`
		INSERT INTO inspections (
			id, site_id, turbine_id, task_id, template_version_id, inspector_id, status,
			started_at, updated_at, received_at, change_number
		)
		SELECT $2, site_id, turbine_id, task_id, template_version_id, $3, status, started_at, $4, $4, $5
		FROM inspections WHERE id = $1`,
		sourceID, copyID, task.AssigneeID, now, tx.NextChangeNumber())
	copyMissingResults(tx, sourceID, copyID, "true")
	return nil
}

// CopyDraftOnAcceptance copies a draft to the member who accepted a crew's task. A person who
// was assigned directly gets a copy now only if they have none, which happens when the draft
// reached the server after the assignment.
func CopyDraftOnAcceptance(ctx context.Context, tx *changetracking.Transaction, task api.Task, now time.Time) error {
	var hasInspection bool
	err := tx.QueryRow(ctx, "SELECT EXISTS (SELECT FROM inspections WHERE task_id = $1 AND inspector_id = $2)",
		task.ID, task.AssigneeID).Scan(&hasInspection)
	if err != nil {
		return fmt.Errorf("find assignee's inspection of task %s: %w", task.ID, err)
	}
	if hasInspection && task.CrewID == nil {
		return nil
	}
	return CopyDraft(ctx, tx, task, now)
}

// copyMissingResults copies, with their attachments, the results that the copy lacks and that
// satisfy conditionSQL on "source". Both drafts then refer to the same stored objects.
func copyMissingResults(tx *changetracking.Transaction, sourceID, copyID uuid.UUID, conditionSQL string) {
	tx.Queue(`
		WITH copied AS (
			INSERT INTO inspection_results (id, inspection_id, item_key, result, note, reading, answered_by)
			SELECT gen_random_uuid(), $2, item_key, result, note, reading, answered_by
			FROM inspection_results AS source WHERE inspection_id = $1 AND `+conditionSQL+`
			ON CONFLICT (inspection_id, item_key) DO NOTHING
			RETURNING id, item_key
		)`+copyAttachmentsSQL,
		sourceID, copyID)
}
