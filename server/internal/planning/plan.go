// Package planning turns a service plan into one task per turbine, once or repeatedly.
package planning

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/dispatch"
	"uptower/internal/fieldrecord"
)

const (
	resourceName = "service plan"
	columnsSQL   = `id, site_id, turbine_ids, title, description, priority, to_json(due_date) AS due_date,
		assignee_id, crew_id, template_version_id, recurrence`
)

// plan is a row of service_plans, whose migration describes the columns.
type plan struct {
	api.ServicePlan
	DueDay           int
	LastDueDate      *time.Time
	Active           bool
	InitialTaskCount int
	CreatedBy        uuid.UUID
}

type sortKey struct {
	DueDate time.Time
	ID      uuid.UUID
}

// List pages the repeating services of the caller's sites, by their next due date.
func List(ctx context.Context, querier database.Querier, caller access.Caller, request database.PageRequest) (database.Page[api.ServicePlan], error) {
	if err := caller.RequireSupervisor(); err != nil {
		return database.Page[api.ServicePlan]{}, err
	}
	after, err := database.DecodeCursor[sortKey](request.Cursor)
	if err != nil {
		return database.Page[api.ServicePlan]{}, err
	}
	if after == nil {
		after = &sortKey{}
	}
	plans, err := fieldrecord.QueryAll[api.ServicePlan](ctx, querier, "SELECT "+columnsSQL+`
		FROM service_plans WHERE active AND site_id = ANY($1) AND (due_date, id) > ($2, $3)
		ORDER BY service_plans.due_date, id LIMIT $4`,
		caller.SiteIDs, after.DueDate, after.ID, request.Limit+1)
	if err != nil {
		return database.Page[api.ServicePlan]{}, err
	}
	return database.BuildPage(plans, request.Limit, func(plan api.ServicePlan) sortKey {
		return sortKey{DueDate: plan.DueDate.Time, ID: plan.ID}
	})
}

// findPlan returns nil for an unknown id. It checks no access.
func findPlan(ctx context.Context, querier database.Querier, id uuid.UUID) (*plan, error) {
	plans, err := fieldrecord.QueryAll[plan](ctx, querier, "SELECT "+columnsSQL+`,
		due_day, last_due_date, active, initial_task_count, created_by
		FROM service_plans WHERE id = $1`, id)
	if err != nil || len(plans) == 0 {
		return nil, err
	}
	return &plans[0], nil
}

func storePlan(tx *changetracking.Transaction, plan *plan) {
	tx.Queue(`
		UPDATE service_plans SET
			turbine_ids = $2, title = $3, description = $4, priority = $5, due_date = $6, due_day = $7,
			last_due_date = $8, assignee_id = $9, crew_id = $10, template_version_id = $11, recurrence = $12
		WHERE id = $1`,
		plan.ID, plan.TurbineIds, plan.Title, plan.Description, plan.Priority, plan.DueDate.Time, plan.DueDay,
		plan.LastDueDate, plan.AssigneeID, plan.CrewID, plan.TemplateVersionID, plan.Recurrence)
}

func insertPlan(tx *changetracking.Transaction, plan *plan) {
	tx.Queue(`
		INSERT INTO service_plans (
			id, turbine_ids, title, description, priority, due_date, due_day, last_due_date, assignee_id, crew_id,
			template_version_id, recurrence, site_id, active, initial_task_count, created_by
		) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)`,
		plan.ID, plan.TurbineIds, plan.Title, plan.Description, plan.Priority, plan.DueDate.Time, plan.DueDay,
		plan.LastDueDate, plan.AssigneeID, plan.CrewID, plan.TemplateVersionID, plan.Recurrence,
		plan.SiteID, plan.Active, plan.InitialTaskCount, plan.CreatedBy)
}

func (p *plan) getAssignment() dispatch.Assignment {
	return dispatch.Assignment{AssigneeID: p.AssigneeID, CrewID: p.CrewID}
}
