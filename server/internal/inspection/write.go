package inspection

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/handover"
	"uptower/internal/problem"
)

// Create stores a draft or a submitted inspection.
func Create(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, input api.InspectionCreate, now time.Time) (api.Inspection, error) {
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeTurbine, input.TurbineID); err != nil {
		return api.Inspection{}, err
	}
	// The task's status and assignee do not matter: the work was done.
	if err := tx.ValidateReference(ctx, "task_id", api.RecordTypeTask, input.TaskID); err != nil {
		return api.Inspection{}, err
	}
	checklist, err := loadChecklist(ctx, tx, input.TemplateVersionID)
	if err != nil {
		return api.Inspection{}, err
	}
	// The inspector cannot correct started_at, which comes from the device's clock.
	startedAt := changetracking.ResolveOccurredAt(&input.StartedAt, now)
	tx.Queue(`
		INSERT INTO inspections (
			id, site_id, turbine_id, task_id, template_version_id, inspector_id, status,
			started_at, updated_at, submitted_at, received_at, change_number
		) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, CASE WHEN $7 = 'submitted' THEN $9::timestamptz END, $10, $11)`,
		input.ID, tx.SiteID(), input.TurbineID, input.TaskID, input.TemplateVersionID, caller.UserID, input.Status,
		startedAt, changetracking.ResolveOccurredAt(input.OccurredAt, now), now, tx.NextChangeNumber())
	return saveResults(ctx, tx, caller, input.ID, checklist, input.Results)
}

// Update saves or submits a draft. Results that input does not list stay as they are.
func Update(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.InspectionUpdate, now time.Time) (api.Inspection, error) {
	draft, err := lockOwnDraft(ctx, tx, caller, id)
	if err != nil {
		return api.Inspection{}, err
	}
	checklist, err := loadChecklist(ctx, tx, draft.TemplateVersionID)
	if err != nil {
		return api.Inspection{}, err
	}
	tx.Queue(`
		UPDATE inspections SET
			status = $2, updated_at = greatest(updated_at, $3), submitted_at = CASE WHEN $2 = 'submitted' THEN $3 END,
			received_at = $4, change_number = $5
		WHERE id = $1`,
		id, input.Status, changetracking.ResolveOccurredAt(input.OccurredAt, now), now, tx.NextChangeNumber())
	return saveResults(ctx, tx, caller, id, checklist, input.Results)
}

// Delete deletes a draft.
func Delete(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID) (api.Tombstone, error) {
	if _, err := lockOwnDraft(ctx, tx, caller, id); err != nil {
		return api.Tombstone{}, err
	}
	return tx.DeleteRecord(api.RecordTypeInspection, id, caller.UserID), nil
}

// Review marks a submitted inspection reviewed. The first review remains.
func Review(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.TimedAction, now time.Time) (api.Inspection, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.Inspection{}, err
	}
	inspection, err := lockInspection(ctx, tx, caller, id)
	if err != nil {
		return api.Inspection{}, err
	}
	if inspection.Status != api.SubmissionStatusSubmitted {
		return api.Inspection{}, problem.Invalid("status", "not_submitted")
	}
	if inspection.Review != nil {
		return inspection, nil
	}
	inspection.Review = &api.Review{
		Decision: api.ReviewDecisionReviewed,
		ByUser:   caller.UserID,
		At:       changetracking.ResolveOccurredAt(input.OccurredAt, now),
	}
	inspection.ChangeNumber = tx.NextChangeNumber()
	tx.Queue("UPDATE inspections SET review = $2, change_number = $3 WHERE id = $1", id, inspection.Review, inspection.ChangeNumber)
	return inspection, nil
}

// saveResults stores results and returns the inspection. A submission is validated as stored,
// together with the results of earlier saves, and a refusal rolls the transaction back.
func saveResults(
	ctx context.Context, tx *changetracking.Transaction, caller access.Caller,
	id uuid.UUID, checklist checklist, results []api.InspectionResultInput,
) (api.Inspection, error) {
	if err := checklist.validateResults(results); err != nil {
		return api.Inspection{}, err
	}
	storeResults(tx, id, caller.UserID, results)
	inspection, err := Get(ctx, tx, caller, id)
	if err != nil {
		return api.Inspection{}, err
	}
	if inspection.Status == api.SubmissionStatusSubmitted {
		if err := checklist.validateSubmission(inspection.Results); err != nil {
			return api.Inspection{}, err
		}
		storeLatestReadings(tx, inspection, checklist)
	}
	return inspection, handover.ForwardAnswers(ctx, tx, inspection)
}

func lockInspection(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID) (api.Inspection, error) {
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeInspection, id); err != nil {
		return api.Inspection{}, err
	}
	return Get(ctx, tx, caller, id)
}

func lockOwnDraft(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID) (api.Inspection, error) {
	inspection, err := lockInspection(ctx, tx, caller, id)
	switch {
	case err != nil:
		return api.Inspection{}, err
	case inspection.InspectorID != caller.UserID:
		return api.Inspection{}, problem.Forbidden("only the inspector may change an inspection")
	case inspection.Status == api.SubmissionStatusSubmitted:
		return api.Inspection{}, problem.Conflict("already_submitted", "a submitted inspection is immutable")
	default:
		return inspection, nil
	}
}
