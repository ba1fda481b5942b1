// Package inspection stores the runs of checklists.
package inspection

import (
	"context"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
)

var selectInspectionsSQL = `
	SELECT id, reference_number, site_id, turbine_id, task_id, template_version_id, inspector_id, status, review,
		started_at, updated_at, submitted_at, change_number,
		(
			SELECT coalesce(json_agg(item ORDER BY item_key), '[]')
			FROM (
				SELECT id, inspection_id, item_key, result, note, reading, answered_by,
					` + fieldrecord.BuildAttachmentsSQL(api.AttachmentOwnerTypeInspectionItem, "inspection_results.id") + ` AS attachments
				FROM inspection_results WHERE inspection_id = inspections.id
			) AS item
		) AS results
	FROM inspections `

// Get returns an inspection of the caller's sites. A draft is visible to its inspector and to
// supervisors.
func Get(ctx context.Context, querier database.Querier, caller access.Caller, id uuid.UUID) (api.Inspection, error) {
	return fieldrecord.QueryOne[api.Inspection](ctx, querier, "inspection",
		selectInspectionsSQL+"WHERE id = $1 AND site_id = ANY($2) AND (status = 'submitted' OR inspector_id = $3 OR $4)",
		id, caller.SiteIDs, caller.UserID, caller.IsSupervisor())
}

// ListByIDs returns the inspections in the order of ids. It checks no access.
func ListByIDs(ctx context.Context, querier database.Querier, ids []uuid.UUID) ([]api.Inspection, error) {
	return fieldrecord.QueryByIDs[api.Inspection](ctx, querier, selectInspectionsSQL, ids)
}
