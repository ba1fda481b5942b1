package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/task"
)

// job is one technician's work on one turbine. Its methods must be called in time order.
type job struct {
	site          *site
	turbineNumber int
	technician    access.Caller
	// taskID is nil for work that was recorded without a task.
	taskID  *uuid.UUID
	version int
}

func (s *site) newJob(turbineNumber int, technician access.Caller) *job {
	return &job{site: s, turbineNumber: turbineNumber, technician: technician}
}

// createTask leaves the task unassigned, unless input names an assignee or a crew.
func (j *job) createTask(input api.TaskCreate, at time.Time, dueInDays int) *job {
	input.ID, input.TurbineID = uuid.New(), j.site.turbineIDs[j.turbineNumber]
	input.DueDate = j.site.getDate(at.AddDate(0, 0, dueInDays))
	j.taskID, j.version = &input.ID, 1
	j.site.addStep(at, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return task.Create(ctx, tx, j.site.supervisor, input, at)
	})
	return j
}

func (j *job) assignTask(input api.TaskCreate, at time.Time, dueInDays int) *job {
	input.AssigneeID = &j.technician.UserID
	return j.createTask(input, at, dueInDays)
}

func (j *job) startTask(acceptedAt, startedAt time.Time) *job {
	return j.moveTask(api.TaskStatusAccepted, acceptedAt, "").moveTask(api.TaskStatusInProgress, startedAt, "")
}

func (j *job) moveTask(status api.TaskStatus, at time.Time, note string) *job {
	actor := j.technician
	if status == api.TaskStatusCancelled {
		actor = j.site.supervisor
	}
	input := api.TaskTransition{ToStatus: status, Version: j.version, Note: &note}
	j.version++
	j.site.addStep(at, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return task.Transition(ctx, tx, actor, *j.taskID, input, at)
	})
	return j
}

func (j *job) addComment(author access.Caller, text string, at time.Time) *job {
	j.site.addStep(at, func(ctx context.Context, tx *changetracking.Transaction) (any, error) {
		return task.AddComment(ctx, tx, author, *j.taskID, api.TaskCommentCreate{ID: uuid.New(), Text: text}, at)
	})
	return j
}

func describeTask(priority api.TaskPriority, title, description string, errorCodes ...string) api.TaskCreate {
	return api.TaskCreate{Priority: priority, Title: title, Description: description, ErrorCodes: errorCodes}
}

func describeChecklistTask(checklist checklist) api.TaskCreate {
	input := describeTask(api.TaskPriorityNormal, checklist.Name, checklist.Description)
	input.TemplateVersionID = &checklist.versionID
	return input
}
