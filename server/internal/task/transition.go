package task

import (
	"context"
	"slices"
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

// nextStatuses has no way to new or assigned, which only an assignment sets.
var nextStatuses = map[api.TaskStatus][]api.TaskStatus{
	api.TaskStatusNew:        {api.TaskStatusCancelled},
	api.TaskStatusAssigned:   {api.TaskStatusAccepted, api.TaskStatusDeclined, api.TaskStatusCancelled},
	api.TaskStatusAccepted:   {api.TaskStatusInProgress, api.TaskStatusCancelled},
	api.TaskStatusInProgress: {api.TaskStatusPaused, api.TaskStatusCompleted, api.TaskStatusCancelled},
	api.TaskStatusPaused:     {api.TaskStatusInProgress, api.TaskStatusCancelled},
	api.TaskStatusDeclined:   {api.TaskStatusCancelled},
	api.TaskStatusCompleted:  {},
	api.TaskStatusCancelled:  {},
}

// Transition changes a task's status. The member who accepts a crew's task becomes its assignee.
func Transition(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.TaskTransition, now time.Time) (api.Task, error) {
	previous, err := lockVersion(ctx, tx, caller, id, input.Version)
	if err != nil {
		return api.Task{}, err
	}
	input.Note = fieldrecord.OmitBlank(input.Note)
	if err := validateTransition(ctx, tx, caller, previous, input); err != nil {
		return api.Task{}, err
	}
	storeTransition(tx, caller, previous, input, now)
	task, err := Get(ctx, tx, caller, id)
	if err != nil {
		return api.Task{}, err
	}

	switch task.Status {
	case api.TaskStatusAccepted:
		return task, handover.CopyDraftOnAcceptance(ctx, tx, task, now)
	case api.TaskStatusDeclined:
		return task, notifyDeclined(ctx, tx, caller, task, now)
	case api.TaskStatusCancelled:
		return task, notifyCancelled(ctx, tx, caller, previous, *input.Note, now)
	default:
		return task, nil
	}
}

func validateTransition(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, task api.Task, input api.TaskTransition) error {
	isCancellation := input.ToStatus == api.TaskStatusCancelled
	switch {
	case isCancellation && !caller.IsSupervisor():
		return problem.Forbidden("only a supervisor may cancel a task")
	case !isCancellation && !isAssignedTo(task, caller):
		return problem.Forbidden("only the assignee may change the status of a task")
	case !slices.Contains(nextStatuses[task.Status], input.ToStatus):
		return problem.Invalid("to_status", "illegal_transition")
	case isReasonRequired(input.ToStatus) && input.Note == nil:
		return problem.Invalid("note", "required")
	case input.ToStatus == api.TaskStatusCompleted:
		return tx.RequireRow(ctx, problem.Invalid("to_status", "linked_record_required"), `
			SELECT FROM reports WHERE task_id = $1 AND turbine_id = $2 AND status = 'submitted'
			UNION ALL
			SELECT FROM inspections WHERE task_id = $1 AND turbine_id = $2 AND status = 'submitted'`,
			task.ID, task.TurbineID)
	default:
		return nil
	}
}

func storeTransition(tx *changetracking.Transaction, caller access.Caller, task api.Task, input api.TaskTransition, now time.Time) {
	assigneeID := task.AssigneeID
	if input.ToStatus == api.TaskStatusAccepted {
		assigneeID = &caller.UserID
	}
	var reason *string
	if isReasonRequired(input.ToStatus) {
		reason = input.Note
	}
	occurredAt := changetracking.ResolveOccurredAt(input.OccurredAt, now)
	tx.Queue(`
		UPDATE tasks SET
			status = $2, status_reason = $3, assignee_id = $4, escalation_due_at = NULL, escalated_at = NULL,
			updated_at = greatest(updated_at, $5), version = version + 1, change_number = $6
		WHERE id = $1`,
		task.ID, input.ToStatus, reason, assigneeID, occurredAt, tx.NextChangeNumber())
	dispatch.InsertEvent(tx, api.TaskEvent{
		TaskID: task.ID, FromStatus: task.Status, ToStatus: input.ToStatus,
		ByUser: caller.UserID, At: occurredAt, ReceivedAt: now, Note: input.Note,
	})
}

func isAssignedTo(task api.Task, caller access.Caller) bool {
	if task.AssigneeID != nil {
		return *task.AssigneeID == caller.UserID
	}
	return task.CrewID != nil && caller.CrewID != nil && *task.CrewID == *caller.CrewID
}

func isReasonRequired(status api.TaskStatus) bool {
	return status == api.TaskStatusDeclined || status == api.TaskStatusCancelled
}

func isFinalStatus(status api.TaskStatus) bool {
	return len(nextStatuses[status]) == 0
}
