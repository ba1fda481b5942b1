// Package dispatch holds what single tasks and service plans share: who can be assigned, and how
// a new task is stored.
package dispatch

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/notification"
	"uptower/internal/problem"
)

// AcceptanceTimeout is how long an urgent assignment waits before it is escalated.
const AcceptanceTimeout = 10 * time.Minute

// Assignment names a person, a crew or nobody.
type Assignment struct {
	AssigneeID *uuid.UUID
	CrewID     *uuid.UUID
}

// TaskStatus returns the status of a task that has just received the assignment.
func (a Assignment) TaskStatus() api.TaskStatus {
	if a.AssigneeID == nil && a.CrewID == nil {
		return api.TaskStatusNew
	}
	return api.TaskStatusAssigned
}

// BuildAudience returns the assignee, or the crew for as long as no member has accepted.
func (a Assignment) BuildAudience(excludedUserIDs ...uuid.UUID) notification.Audience {
	if a.AssigneeID != nil {
		return notification.Audience{UserIDs: []uuid.UUID{*a.AssigneeID}, ExcludedUserIDs: excludedUserIDs}
	}
	return notification.Audience{CrewID: a.CrewID, ExcludedUserIDs: excludedUserIDs}
}

// CalculateEscalationTime returns when an assignment that is issued now is escalated, or nil for
// one that never is.
func (a Assignment) CalculateEscalationTime(priority api.TaskPriority, now time.Time) *time.Time {
	if priority != api.TaskPriorityUrgent || a.TaskStatus() != api.TaskStatusAssigned {
		return nil
	}
	return new(now.Add(AcceptanceTimeout))
}

// Validate returns a 422 unless the assignee or crew can work at the transaction's site.
func (a Assignment) Validate(ctx context.Context, tx *changetracking.Transaction) error {
	switch {
	case a.AssigneeID != nil && a.CrewID != nil:
		return problem.Invalid("crew_id", "conflicts_with_assignee")
	case a.AssigneeID != nil:
		return tx.RequireRow(ctx, problem.Invalid("assignee_id", "unavailable"),
			"SELECT FROM users JOIN user_sites ON user_id = id WHERE id = $1 AND site_id = $2 AND active",
			a.AssigneeID, tx.SiteID())
	case a.CrewID != nil:
		// The row lock keeps the crew from being deleted before the assignment commits.
		return tx.RequireRow(ctx, problem.Invalid("crew_id", "unavailable"),
			"SELECT FROM crews WHERE id = $1 AND site_id = $2 FOR KEY SHARE", a.CrewID, tx.SiteID())
	default:
		return nil
	}
}
