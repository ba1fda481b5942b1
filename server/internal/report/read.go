// Package report stores maintenance reports and their revisions.
package report

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
)

var selectReportsSQL = `
	SELECT id, reference_number, site_id, turbine_id, task_id, author_id, error_codes, no_error_code,
		started_at, ended_at, problem, solution, parts, status, revision, review,
		created_at, updated_at, submitted_at, change_number,
		(
			SELECT coalesce(json_agg(report_revisions ORDER BY report_revisions.revision), '[]')
			FROM report_revisions WHERE report_id = reports.id
		) AS revisions,
		` + fieldrecord.BuildAttachmentsSQL(api.AttachmentOwnerTypeReport, "reports.id") + ` AS attachments
	FROM reports `

// Get returns a report of the caller's sites. A draft is visible to its author and to supervisors.
func Get(ctx context.Context, querier database.Querier, caller access.Caller, id uuid.UUID) (api.Report, error) {
	return fieldrecord.QueryOne[api.Report](ctx, querier, "report",
		selectReportsSQL+"WHERE id = $1 AND site_id = ANY($2) AND (status = 'submitted' OR author_id = $3 OR $4)",
		id, caller.SiteIDs, caller.UserID, caller.IsSupervisor())
}

// ListByIDs returns the reports in the order of ids. It checks no access.
func ListByIDs(ctx context.Context, querier database.Querier, ids []uuid.UUID) ([]api.Report, error) {
	return fieldrecord.QueryByIDs[api.Report](ctx, querier, selectReportsSQL, ids)
}

// ListRevisions pages a report's superseded revisions, oldest first.
func ListRevisions(ctx context.Context, querier database.Querier, caller access.Caller, id uuid.UUID, request database.PageRequest) (database.Page[api.ReportRevision], error) {
	afterRevision, err := database.DecodeCursor[int](request.Cursor)
	if err != nil {
		return database.Page[api.ReportRevision]{}, err
	}
	report, err := Get(ctx, querier, caller, id)
	if err != nil {
		return database.Page[api.ReportRevision]{}, err
	}
	revisions := slices.DeleteFunc(report.Revisions, func(revision api.ReportRevision) bool {
		return afterRevision != nil && revision.Revision <= *afterRevision
	})
	return database.BuildPage(revisions, request.Limit, func(revision api.ReportRevision) int { return revision.Revision })
}
