package handover

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/fieldrecord"
)

// isSubmittableSQL excludes a failure without a note, which would make the server refuse a
// submission that the new assignee has already queued offline.
const isSubmittableSQL = "(source.result IS DISTINCT FROM 'fail' OR source.note IS NOT NULL)"

// ForwardAnswers updates the copy of an inspection with answers that were given offline and arrived
// after the handover. The new assignee's own answers stay. It does nothing without a draft copy.
func ForwardAnswers(ctx context.Context, tx *changetracking.Transaction, source api.Inspection) error {
	if source.TaskID == nil {
		return nil
	}
	copyID, err := findDraftCopy(ctx, tx, source.ID)
	if err != nil || copyID == nil {
		return err
	}
	tx.Queue(`
		UPDATE inspection_results AS copied SET result = source.result, note = source.note, reading = source.reading
		FROM inspection_results AS source
		WHERE source.inspection_id = $1 AND copied.inspection_id = $2 AND copied.item_key = source.item_key
			AND copied.answered_by = $3 AND source.result IS NOT NULL AND `+isSubmittableSQL,
		source.ID, copyID, source.InspectorID)
	copyMissingResults(tx, source.ID, *copyID, isSubmittableSQL)
	tx.Renumber(api.RecordTypeInspection, *copyID)
	return nil
}

// ForwardAttachment is ForwardAnswers for a file that was uploaded after the handover.
func ForwardAttachment(ctx context.Context, tx *changetracking.Transaction, inspectionID, attachmentID uuid.UUID) error {
	copyID, err := findDraftCopy(ctx, tx, inspectionID)
	if err != nil || copyID == nil {
		return err
	}
	tx.Queue(`
		WITH copied AS (
			SELECT id, item_key FROM inspection_results
			WHERE inspection_id = $2 AND (SELECT count(*) FROM attachments WHERE owner_id = inspection_results.id) < $4
		)`+copyAttachmentsSQL+` WHERE attachments.id = $3`,
		inspectionID, copyID, attachmentID, fieldrecord.MaximumAttachmentCount)
	tx.Renumber(api.RecordTypeInspection, *copyID)
	return nil
}

// findDraftCopy returns nil unless the task's assignee has a draft that descends from the same run
// as the source. A copy keeps the task, template version and started_at, which identify the run.
func findDraftCopy(ctx context.Context, tx *changetracking.Transaction, sourceID uuid.UUID) (*uuid.UUID, error) {
	var copyID uuid.UUID
	err := tx.QueryRow(ctx, `
		SELECT copied.id
		FROM inspections AS source
		JOIN inspections AS copied USING (task_id, turbine_id, template_version_id, started_at)
		JOIN tasks ON tasks.id = source.task_id AND tasks.assignee_id = copied.inspector_id
		WHERE source.id = $1 AND copied.inspector_id <> source.inspector_id AND copied.status = 'draft'
		ORDER BY copied.change_number DESC LIMIT 1`, sourceID).Scan(&copyID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find copy of inspection %s: %w", sourceID, err)
	}
	return &copyID, nil
}
