package task

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/dispatch"
	"uptower/internal/fieldrecord"
	"uptower/internal/handover"
	"uptower/internal/problem"
)

// Update edits an unfinished task.
func Update(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.TaskUpdate, now time.Time) (api.Task, error) {
	previous, err := lockForSupervisor(ctx, tx, caller, id, input.Version)
	if err != nil {
		return api.Task{}, err
	}
	if err := dispatch.ValidateTaskFields(ctx, tx, input.Title, input.TemplateVersionID); err != nil {
		return api.Task{}, err
	}
	if previous.SourceInspectionID != nil && input.TurbineID != previous.TurbineID {
		return api.Task{}, problem.Invalid("turbine_id", "fixed_by_source")
	}
	if err := tx.ValidateReference(ctx, "turbine_id", api.RecordTypeTurbine, &input.TurbineID); err != nil {
		return api.Task{}, err
	}

	tx.Queue(`
		UPDATE tasks SET
			turbine_id = $2, title = $3, description = $4, priority = $5, due_date = $6, error_codes = $7,
			template_version_id = $8, updated_at = greatest(updated_at, $9), version = version + 1, change_number = $10
		WHERE id = $1`,
		id, input.TurbineID, strings.TrimSpace(input.Title), input.Description, input.Priority, input.DueDate.Time,
		fieldrecord.NormalizeErrorCodes(input.ErrorCodes), input.TemplateVersionID,
		changetracking.ResolveOccurredAt(input.OccurredAt, now), tx.NextChangeNumber())

	// An unaccepted task that becomes urgent is issued again, with a full acceptance timeout.
	isReprioritized := previous.Status == api.TaskStatusAssigned && input.Priority != previous.Priority
	if isReprioritized {
		tx.Queue("UPDATE tasks SET escalation_due_at = $2, escalated_at = NULL WHERE id = $1",
			id, getAssignment(previous).CalculateEscalationTime(input.Priority, now))
	}
	task, err := Get(ctx, tx, caller, id)
	if err != nil {
		return api.Task{}, err
	}
	if isReprioritized && task.Priority == api.TaskPriorityUrgent {
		return task, notifyAssigned(ctx, tx, caller, task, now)
	}
	return task, nil
}

// Assign gives an unfinished task to a person, to a crew or to nobody.
func Assign(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.TaskAssignment, now time.Time) (api.Task, error) {
	previous, err := lockForSupervisor(ctx, tx, caller, id, input.Version)
	if err != nil {
		return api.Task{}, err
	}
	assignment := dispatch.Assignment{AssigneeID: input.AssigneeID, CrewID: input.CrewID}
	if err := assignment.Validate(ctx, tx); err != nil {
		return api.Task{}, err
	}

	occurredAt := changetracking.ResolveOccurredAt(input.OccurredAt, now)
	tx.Queue(`
		UPDATE tasks SET
			assignee_id = $2, crew_id = $3, status = $4, status_reason = NULL, escalation_due_at = $5, escalated_at = NULL,
			updated_at = greatest(updated_at, $6), version = version + 1, change_number = $7
		WHERE id = $1`,
		id, input.AssigneeID, input.CrewID, assignment.TaskStatus(),
		assignment.CalculateEscalationTime(previous.Priority, now), occurredAt, tx.NextChangeNumber())
	dispatch.InsertEvent(tx, api.TaskEvent{
		TaskID: id, FromStatus: previous.Status, ToStatus: assignment.TaskStatus(),
		AssigneeID: input.AssigneeID, CrewID: input.CrewID, ByUser: caller.UserID, At: occurredAt, ReceivedAt: now,
	})
	task, err := Get(ctx, tx, caller, id)
	if err != nil {
		return api.Task{}, err
	}
	if err := handover.CopyDraft(ctx, tx, task, now); err != nil {
		return api.Task{}, err
	}
	if err := notifyAssigned(ctx, tx, caller, task, now); err != nil {
		return api.Task{}, err
	}
	return task, notifyReassigned(ctx, tx, caller, previous, task, now)
}

func getAssignment(task api.Task) dispatch.Assignment {
	return dispatch.Assignment{AssigneeID: task.AssigneeID, CrewID: task.CrewID}
}

// lockVersion locks the task's site and returns the task, or a 409 unless it has expectedVersion.
func lockVersion(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, expectedVersion int) (api.Task, error) {
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeTask, id); err != nil {
		return api.Task{}, err
	}
	task, err := Get(ctx, tx, caller, id)
	if err != nil {
		return api.Task{}, err
	}
	if task.Version != expectedVersion {
		return api.Task{}, problem.Conflict("stale_version",
			fmt.Sprintf("version is %d, but the task has version %d", expectedVersion, task.Version))
	}
	return task, nil
}

// lockForSupervisor is lockVersion for the changes that a supervisor makes to an unfinished task.
func lockForSupervisor(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, expectedVersion int) (api.Task, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.Task{}, err
	}
	task, err := lockVersion(ctx, tx, caller, id, expectedVersion)
	if err != nil {
		return api.Task{}, err
	}
	if isFinalStatus(task.Status) {
		return api.Task{}, problem.Invalid("status", "task_finished")
	}
	return task, nil
}
