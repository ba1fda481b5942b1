package task

import (
	"context"
	"time"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/dispatch"
	"uptower/internal/problem"
)

// Create adds a task and notifies whoever it is assigned to.
func Create(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, input api.TaskCreate, now time.Time) (api.Task, error) {
	assignment := dispatch.Assignment{AssigneeID: input.AssigneeID, CrewID: input.CrewID}
	isUnassignedFollowUp := input.SourceInspectionID != nil && assignment.TaskStatus() == api.TaskStatusNew
	if !caller.IsSupervisor() && !isUnassignedFollowUp {
		return api.Task{}, problem.Forbidden("a technician may create only an unassigned follow-up task")
	}
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeTurbine, input.TurbineID); err != nil {
		return api.Task{}, err
	}
	if err := dispatch.ValidateTaskFields(ctx, tx, input.Title, input.TemplateVersionID); err != nil {
		return api.Task{}, err
	}
	if err := assignment.Validate(ctx, tx); err != nil {
		return api.Task{}, err
	}
	if err := validateSource(ctx, tx, input); err != nil {
		return api.Task{}, err
	}

	dispatch.InsertTask(tx, caller.UserID, input, now)
	task, err := Get(ctx, tx, caller, input.ID)
	if err != nil {
		return api.Task{}, err
	}
	return task, notifyAssigned(ctx, tx, caller, task, now)
}

// validateSource requires a follow-up to name a failed item of a submitted inspection of its turbine.
func validateSource(ctx context.Context, tx *changetracking.Transaction, input api.TaskCreate) error {
	switch {
	case input.SourceInspectionID == nil && input.SourceItemKey == nil:
		return nil
	case input.SourceInspectionID == nil:
		return problem.Invalid("source_inspection_id", "required")
	case input.SourceItemKey == nil:
		return problem.Invalid("source_item_key", "required")
	}
	err := tx.RequireRow(ctx, problem.Invalid("source_inspection_id", "unavailable"),
		"SELECT FROM inspections WHERE id = $1 AND turbine_id = $2 AND status = 'submitted'",
		input.SourceInspectionID, input.TurbineID)
	if err != nil {
		return err
	}
	return tx.RequireRow(ctx, problem.Invalid("source_item_key", "not_failed"),
		"SELECT FROM inspection_results WHERE inspection_id = $1 AND item_key = $2 AND result = 'fail'",
		input.SourceInspectionID, input.SourceItemKey)
}
