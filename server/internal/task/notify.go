package task

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/notification"
)

// message is a notification about one task. Its title is the headline and the turbine's tag.
type message struct {
	kind     api.NotificationKind
	headline string
	body     string
	audience notification.Audience
}

func notifyAssigned(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, task api.Task, now time.Time) error {
	headline := "New task"
	if task.Priority == api.TaskPriorityUrgent {
		headline = "Urgent task"
	}
	return sendMessage(ctx, tx, task, now, message{
		kind:     api.NotificationKindTaskAssigned,
		headline: headline,
		body:     task.Title,
		audience: buildAssigneeAudience(task, caller.UserID),
	})
}

// notifyReassigned notifies those who had the task and no longer have it.
func notifyReassigned(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, previous, task api.Task, now time.Time) error {
	assignees, err := notification.ListRecipients(ctx, tx, buildAssigneeAudience(task))
	if err != nil {
		return err
	}
	return sendMessage(ctx, tx, task, now, message{
		kind:     api.NotificationKindTaskReassigned,
		headline: "Task reassigned",
		body:     task.Title,
		audience: buildAssigneeAudience(previous, append(listRecipientIDs(assignees), caller.UserID)...),
	})
}

func notifyCancelled(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, previous api.Task, reason string, now time.Time) error {
	return sendMessage(ctx, tx, previous, now, message{
		kind:     api.NotificationKindTaskCancelled,
		headline: "Task cancelled",
		body:     previous.Title + ": " + reason,
		audience: buildAssigneeAudience(previous, caller.UserID),
	})
}

func notifyDeclined(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, task api.Task, now time.Time) error {
	supervisorIDs, err := listSupervisorIDs(ctx, tx)
	if err != nil {
		return err
	}
	return sendMessage(ctx, tx, task, now, message{
		kind:     api.NotificationKindTaskDeclined,
		headline: caller.DisplayName + " declined",
		body:     task.Title + ": " + *task.StatusReason,
		audience: notification.Audience{
			UserIDs:         selectResponsibleSupervisors(task, supervisorIDs),
			ExcludedUserIDs: []uuid.UUID{caller.UserID},
		},
	})
}

// notifyCommented notifies the task's assignee or crew, creator, dispatcher and other commenters.
func notifyCommented(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, task api.Task, text string, now time.Time) error {
	audience := getAssignment(task).BuildAudience(caller.UserID)
	audience.UserIDs = append(audience.UserIDs, task.CreatedBy, findDispatcherID(task))
	for _, comment := range task.Comments {
		audience.UserIDs = append(audience.UserIDs, comment.ByUser)
	}
	return sendMessage(ctx, tx, task, now, message{
		kind:     api.NotificationKindTaskCommented,
		headline: caller.DisplayName + " commented",
		body:     text,
		audience: audience,
	})
}

func sendMessage(ctx context.Context, tx *changetracking.Transaction, task api.Task, now time.Time, message message) error {
	var turbineTag string
	if err := tx.QueryRow(ctx, "SELECT tag FROM turbines WHERE id = $1", task.TurbineID).Scan(&turbineTag); err != nil {
		return fmt.Errorf("read tag of turbine %s: %w", task.TurbineID, err)
	}
	return notification.Send(ctx, tx, message.audience, api.NotificationContent{
		Kind:   message.kind,
		Title:  message.headline + " · " + turbineTag,
		Body:   message.body,
		TaskID: &task.ID,
	}, now)
}

// buildAssigneeAudience returns those who are expected to do the task: nobody, once it is declined.
func buildAssigneeAudience(task api.Task, excludedUserIDs ...uuid.UUID) notification.Audience {
	if task.Status == api.TaskStatusDeclined {
		return notification.Audience{}
	}
	return getAssignment(task).BuildAudience(excludedUserIDs...)
}

// findDispatcherID returns who last assigned the task, or else its creator.
func findDispatcherID(task api.Task) uuid.UUID {
	for _, event := range slices.Backward(task.Events) {
		if event.ToStatus == api.TaskStatusAssigned {
			return event.ByUser
		}
	}
	return task.CreatedBy
}

// selectResponsibleSupervisors returns the task's dispatcher, or all of supervisorIDs once the
// dispatcher is no longer among them.
func selectResponsibleSupervisors(task api.Task, supervisorIDs []uuid.UUID) []uuid.UUID {
	if dispatcherID := findDispatcherID(task); slices.Contains(supervisorIDs, dispatcherID) {
		return []uuid.UUID{dispatcherID}
	}
	return supervisorIDs
}

func listSupervisorIDs(ctx context.Context, tx *changetracking.Transaction) ([]uuid.UUID, error) {
	supervisors, err := notification.ListRecipients(ctx, tx, notification.Audience{Roles: []api.Role{api.RoleSupervisor}})
	return listRecipientIDs(supervisors), err
}

func listRecipientIDs(recipients []notification.Recipient) []uuid.UUID {
	ids := make([]uuid.UUID, len(recipients))
	for index, recipient := range recipients {
		ids[index] = recipient.ID
	}
	return ids
}
