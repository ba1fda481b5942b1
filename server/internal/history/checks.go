package history

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
)

// searchedInspectionCount bounds the inspections whose checklists FindChecks reads.
const searchedInspectionCount = 50

// Check is the answer to one checklist item in a submitted inspection.
type Check struct {
	InspectionID uuid.UUID
	OccurredAt   time.Time
	Item         api.ChecklistItem
	Result       api.ItemResult
	Note         string
	Reading      *float64
}

// Finding is a failed check that no later inspection has answered again and no completed
// follow-up task has resolved.
type Finding struct {
	Check
	// FollowUpTaskID is the unfinished task that was created from the finding, if there is one.
	FollowUpTaskID *uuid.UUID
	// TotalCount is the number of findings that match the filter, regardless of the limit.
	TotalCount int
}

// ListOpenFindings returns up to limit findings, newest first.
func (r Reader) ListOpenFindings(ctx context.Context, filter Filter, limit int) ([]Finding, error) {
	condition, args := filter.WithTypes(api.HistoryTypeInspection).buildCondition(r.caller)
	args["limit"] = limit
	return queryRows[Finding](ctx, r, "list open findings", `
		SELECT inspection_id, occurred_at, result, coalesce(note, '') AS note, reading, total_count,
			jsonb_path_query_first(sections, '$[*].items[*] ? (@.key == $key)', jsonb_build_object('key', item_key)) AS item,
			(
				SELECT id FROM tasks
				WHERE source_inspection_id = inspection_id AND source_item_key = item_key AND status <> 'cancelled'
				ORDER BY created_at DESC LIMIT 1
			) AS follow_up_task_id
		FROM (
			SELECT inspection_id, item_key, occurred_at, count(*) OVER () AS total_count
			FROM latest_failures failure
			JOIN history_entries entry ON entry.id = inspection_id AND entry.turbine_id = failure.turbine_id
			WHERE `+condition+` AND NOT EXISTS (
				SELECT FROM tasks
				WHERE source_inspection_id = inspection_id AND source_item_key = item_key AND status = 'completed')
			ORDER BY occurred_at DESC, item_key LIMIT @limit
		) findings
		JOIN inspection_results USING (inspection_id, item_key)
		JOIN inspections ON inspections.id = inspection_id
		JOIN checklist_templates template ON template.id = template_version_id
		ORDER BY occurred_at DESC, item_key`, args)
}

// FindChecks returns the newest passed or failed checks whose item text has every term of query.
// The text index holds only failed items, because every inspection would match the others.
func (r Reader) FindChecks(ctx context.Context, filter Filter, query TextQuery, limit int) ([]Check, error) {
	if len(query.terms) == 0 {
		return nil, nil
	}
	condition, args := filter.WithTypes(api.HistoryTypeInspection).buildCondition(r.caller)
	args["all_terms"], args["inspection_limit"], args["limit"] = query.formatConjunction(), searchedInspectionCount, limit
	return queryRows[Check](ctx, r, "find checks", `
		WITH recent AS MATERIALIZED (
			SELECT entry.id, entry.occurred_at, template_version_id
			FROM history_entries entry JOIN inspections USING (id)
			WHERE `+condition+newestFirst+` LIMIT @inspection_limit
		), items AS MATERIALIZED (
			SELECT id AS template_version_id, item
			FROM checklist_templates, jsonb_path_query(sections, '$[*].items[*]') item
			WHERE id IN (SELECT template_version_id FROM recent)
				AND build_search_vector(item ->> 'text') @@ @all_terms::tsquery
		)
		SELECT inspection_id, occurred_at, item, result, coalesce(note, '') AS note, reading
		FROM recent
		JOIN items USING (template_version_id)
		JOIN inspection_results ON inspection_id = recent.id AND item_key = item ->> 'key'
		WHERE result IN ('pass', 'fail')
		ORDER BY occurred_at DESC, item_key LIMIT @limit`, args)
}
