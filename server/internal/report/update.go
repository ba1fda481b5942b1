package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/problem"
)

// maximumRevision bounds a report's size, because its revisions travel inside it.
const maximumRevision = 50

var errAlreadySubmitted = problem.Conflict("already_submitted", "the report is no longer a draft")

// Update saves or submits a draft, or amends a submitted report. An amendment keeps the previous
// content as a revision, and returns the report to the review queue.
func Update(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.ReportUpdate, now time.Time) (api.Report, error) {
	previous, err := lockForAuthor(ctx, tx, caller, id)
	if err != nil {
		return api.Report{}, err
	}
	isAmendment := previous.Status == api.SubmissionStatusSubmitted
	if isAmendment && (input.Status == api.SubmissionStatusDraft || input.Revision == 0) {
		return api.Report{}, errAlreadySubmitted
	}
	if err := requireRevision(previous, input.Revision); err != nil {
		return api.Report{}, err
	}
	if previous.Revision >= maximumRevision {
		return api.Report{}, problem.Invalid("revision", "too_many")
	}
	content, err := prepareContent(api.ReportFields{
		TurbineID: input.TurbineID, TaskID: input.TaskID, ErrorCodes: input.ErrorCodes, NoErrorCode: input.NoErrorCode,
		StartedAt: input.StartedAt, EndedAt: input.EndedAt, Problem: input.Problem, Solution: input.Solution,
		Parts: input.Parts, Status: input.Status, OccurredAt: input.OccurredAt,
	}, now)
	if err != nil {
		return api.Report{}, err
	}
	if err := tx.ValidateReference(ctx, "turbine_id", api.RecordTypeTurbine, &content.TurbineID); err != nil {
		return api.Report{}, err
	}
	if err := tx.ValidateReference(ctx, "task_id", api.RecordTypeTask, content.TaskID); err != nil {
		return api.Report{}, err
	}

	if isAmendment {
		insertRevision(tx, previous, content.UpdatedAt)
	}
	storeContent(tx, previous, content, input.Status, now)
	return Get(ctx, tx, caller, id)
}

// Delete deletes a draft. A submitted report is never deleted.
func Delete(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID) (api.Tombstone, error) {
	report, err := lockForAuthor(ctx, tx, caller, id)
	if err != nil {
		return api.Tombstone{}, err
	}
	if report.Status == api.SubmissionStatusSubmitted {
		return api.Tombstone{}, errAlreadySubmitted
	}
	return tx.DeleteRecord(api.RecordTypeReport, id, report.AuthorID), nil
}

func insertRevision(tx *changetracking.Transaction, report api.Report, amendedAt time.Time) {
	snapshot := api.ReportContent{
		TurbineID: report.TurbineID, TaskID: report.TaskID, ErrorCodes: report.ErrorCodes, NoErrorCode: report.NoErrorCode,
		StartedAt: report.StartedAt, EndedAt: report.EndedAt, Problem: report.Problem, Solution: report.Solution,
		Parts: report.Parts, UpdatedAt: report.UpdatedAt,
	}
	tx.Queue("INSERT INTO report_revisions (report_id, revision, snapshot, by_user, at) VALUES ($1, $2, $3, $4, $5)",
		report.ID, report.Revision, snapshot, report.AuthorID, amendedAt)
}

func storeContent(tx *changetracking.Transaction, previous api.Report, content api.ReportContent, status api.SubmissionStatus, now time.Time) {
	revision := previous.Revision
	var submittedAt *time.Time
	if status == api.SubmissionStatusSubmitted {
		revision++
		submittedAt = &content.UpdatedAt
	}
	tx.Queue(`
		UPDATE reports SET
			turbine_id = $2, task_id = $3, error_codes = $4, no_error_code = $5, started_at = $6, ended_at = $7,
			problem = $8, solution = $9, parts = $10, status = $11, revision = $12, review = NULL,
			updated_at = greatest(updated_at, $13), submitted_at = coalesce(submitted_at, $14),
			received_at = $15, change_number = $16
		WHERE id = $1`,
		previous.ID, content.TurbineID, content.TaskID, content.ErrorCodes, content.NoErrorCode, content.StartedAt,
		content.EndedAt, content.Problem, content.Solution, content.Parts, status, revision,
		content.UpdatedAt, submittedAt, now, tx.NextChangeNumber())
}

func lockReport(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID) (api.Report, error) {
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeReport, id); err != nil {
		return api.Report{}, err
	}
	return Get(ctx, tx, caller, id)
}

func lockForAuthor(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID) (api.Report, error) {
	report, err := lockReport(ctx, tx, caller, id)
	if err != nil {
		return api.Report{}, err
	}
	if report.AuthorID != caller.UserID {
		return api.Report{}, problem.Forbidden("only the author may change a report")
	}
	return report, nil
}

func requireRevision(report api.Report, expectedRevision int) error {
	if report.Revision != expectedRevision {
		return problem.Conflict("stale_revision",
			fmt.Sprintf("revision is %d, but the report has revision %d", expectedRevision, report.Revision))
	}
	return nil
}
