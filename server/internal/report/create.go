package report

import (
	"context"
	"time"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
)

// Create stores a draft or a submitted report. It builds the response without reading the row
// back, so a report without a task takes two round trips: the site lock and the commit.
func Create(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, input api.ReportCreate, now time.Time) (api.Report, error) {
	content, err := prepareContent(api.ReportFields{
		TurbineID: input.TurbineID, TaskID: input.TaskID, ErrorCodes: input.ErrorCodes, NoErrorCode: input.NoErrorCode,
		StartedAt: input.StartedAt, EndedAt: input.EndedAt, Problem: input.Problem, Solution: input.Solution,
		Parts: input.Parts, Status: input.Status, OccurredAt: input.OccurredAt,
	}, now)
	if err != nil {
		return api.Report{}, err
	}
	report := api.Report{
		ID: input.ID, AuthorID: caller.UserID, Status: input.Status,
		TurbineID: content.TurbineID, TaskID: content.TaskID, ErrorCodes: content.ErrorCodes, NoErrorCode: content.NoErrorCode,
		StartedAt: content.StartedAt, EndedAt: content.EndedAt, Problem: content.Problem, Solution: content.Solution,
		Parts: content.Parts, CreatedAt: content.UpdatedAt, UpdatedAt: content.UpdatedAt,
		Revisions: []api.ReportRevision{}, Attachments: []api.Attachment{},
	}
	if report.Status == api.SubmissionStatusSubmitted {
		report.Revision, report.SubmittedAt = 1, &content.UpdatedAt
	}

	tx.QueueScan(&report.ReferenceNumber, "SELECT 'RPT-' || nextval('report_reference_numbers')")
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeTurbine, report.TurbineID); err != nil {
		return api.Report{}, err
	}
	// The task's status and assignee do not matter: the work was done.
	if err := tx.ValidateReference(ctx, "task_id", api.RecordTypeTask, report.TaskID); err != nil {
		return api.Report{}, err
	}
	report.SiteID, report.ChangeNumber = tx.SiteID(), tx.NextChangeNumber()
	tx.Queue(`
		INSERT INTO reports (
			id, reference_number, site_id, turbine_id, task_id, author_id, error_codes, no_error_code,
			started_at, ended_at, problem, solution, parts, status, revision,
			created_at, updated_at, submitted_at, received_at, change_number
		) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $16, $17, $18, $19)`,
		report.ID, report.ReferenceNumber, report.SiteID, report.TurbineID, report.TaskID, report.AuthorID,
		report.ErrorCodes, report.NoErrorCode, report.StartedAt, report.EndedAt, report.Problem, report.Solution,
		report.Parts, report.Status, report.Revision, report.CreatedAt, report.SubmittedAt, now, report.ChangeNumber)
	return report, nil
}
