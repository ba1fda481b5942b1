// Package task dispatches work and follows it to completion.
package task

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
)

const selectTasksSQL = `
	SELECT id, reference_number, site_id, turbine_id, title, description, priority, to_json(due_date) AS due_date,
		error_codes, assignee_id, crew_id, template_version_id, source_inspection_id, source_item_key,
		status, status_reason, escalated_at, created_by, created_at, updated_at, version, change_number,
		(
			SELECT coalesce(json_agg(task_events ORDER BY task_events.version), '[]')
			FROM task_events WHERE task_id = tasks.id
		) AS events,
		(
			SELECT coalesce(json_agg(task_comments ORDER BY at, task_comments.id), '[]')
			FROM task_comments WHERE task_id = tasks.id
		) AS comments
	FROM tasks `

type sortKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// Get returns a task of the caller's sites.
func Get(ctx context.Context, querier database.Querier, caller access.Caller, id uuid.UUID) (api.Task, error) {
	return fieldrecord.QueryOne[api.Task](ctx, querier, "task",
		selectTasksSQL+"WHERE id = $1 AND site_id = ANY($2)", id, caller.SiteIDs)
}

// ListByIDs returns the tasks in the order of ids. It checks no access.
func ListByIDs(ctx context.Context, querier database.Querier, ids []uuid.UUID) ([]api.Task, error) {
	return fieldrecord.QueryByIDs[api.Task](ctx, querier, selectTasksSQL, ids)
}

// List pages the tasks of the caller's sites, newest first.
func List(ctx context.Context, querier database.Querier, caller access.Caller, params api.ListTasksParams) (database.Page[api.Task], error) {
	request := database.NewPageRequest(params.Limit, params.Cursor)
	before, err := database.DecodeCursor[sortKey](request.Cursor)
	if err != nil {
		return database.Page[api.Task]{}, err
	}
	conditionSQL, args := buildListCondition(params, before)
	args["site_ids"], args["limit"] = caller.FilterSites(params.SiteID), request.Limit+1
	// An index is ordered only within one site, so each site supplies its own newest rows.
	tasks, err := fieldrecord.QueryAll[api.Task](ctx, querier, selectTasksSQL+`
		WHERE id = ANY(ARRAY(
			SELECT newest.id
			FROM unnest(@site_ids::uuid[]) AS site (id), LATERAL (
				SELECT id, created_at FROM tasks WHERE `+conditionSQL+`
				ORDER BY created_at DESC, id DESC LIMIT @limit
			) AS newest
			ORDER BY newest.created_at DESC, newest.id DESC LIMIT @limit
		))
		ORDER BY created_at DESC, id DESC`, args)
	if err != nil {
		return database.Page[api.Task]{}, err
	}
	return database.BuildPage(tasks, request.Limit, func(task api.Task) sortKey {
		return sortKey{CreatedAt: task.CreatedAt, ID: task.ID}
	})
}

// buildListCondition omits absent filters, so that each combination gets its own query plan.
func buildListCondition(params api.ListTasksParams, before *sortKey) (string, pgx.NamedArgs) {
	conditions := []string{"site_id = site.id"}
	args := pgx.NamedArgs{}
	if params.Status != nil {
		conditions = append(conditions, "status = @status")
		args["status"] = params.Status
	}
	if params.AssigneeID != nil {
		conditions = append(conditions, "assignee_id = @assignee_id")
		args["assignee_id"] = params.AssigneeID
	}
	if params.SourceInspectionID != nil {
		conditions = append(conditions, "source_inspection_id = @source_inspection_id")
		args["source_inspection_id"] = params.SourceInspectionID
	}
	if before != nil {
		conditions = append(conditions, "(created_at, id) < (@created_at, @id)")
		args["created_at"], args["id"] = before.CreatedAt, before.ID
	}
	return strings.Join(conditions, " AND "), args
}
