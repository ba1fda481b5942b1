package planning

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/dispatch"
	"uptower/internal/notification"
)

// leadDayCount is how many days before its due date a repeating service gets its tasks.
const leadDayCount = 14

// issueTasks creates the tasks of every occurrence that is due, advances plan past them, and
// returns their number. However many there are, each assignee gets one notification.
func issueTasks(ctx context.Context, tx *changetracking.Transaction, plan *plan, now time.Time, unnotifiedUserIDs ...uuid.UUID) (int, error) {
	today, err := getSiteDate(ctx, tx, now)
	if err != nil {
		return 0, err
	}
	dueDates := plan.takeDueDates(today)
	if len(dueDates) == 0 {
		return 0, nil
	}
	var taskIDs []uuid.UUID
	for _, dueDate := range dueDates {
		for _, turbineID := range plan.TurbineIds {
			task := api.TaskCreate{
				ID: uuid.New(), TurbineID: turbineID, Title: plan.Title, Description: plan.Description,
				Priority: plan.Priority, DueDate: api.CalendarDate{Time: dueDate},
				AssigneeID: plan.AssigneeID, CrewID: plan.CrewID, TemplateVersionID: plan.TemplateVersionID,
			}
			dispatch.InsertTask(tx, plan.CreatedBy, task, now)
			taskIDs = append(taskIDs, task.ID)
		}
	}

	content := api.NotificationContent{
		Kind:  api.NotificationKindServicePlanned,
		Title: fmt.Sprintf("Service planned · %d tasks", len(taskIDs)),
		Body:  plan.Title + ", next due " + dueDates[0].Format("2 Jan 2006"),
	}
	if len(taskIDs) == 1 {
		content.Title, content.TaskID = "Service planned", &taskIDs[0]
	}
	return len(taskIDs), notification.Send(ctx, tx, plan.getAssignment().BuildAudience(unnotifiedUserIDs...), content, now)
}

// takeDueDates returns the occurrences whose tasks should exist by today, and advances the plan.
func (p *plan) takeDueDates(today time.Time) []time.Time {
	if p.Recurrence == nil {
		return []time.Time{p.DueDate.Time}
	}
	var dueDates []time.Time
	for !p.DueDate.After(today.AddDate(0, 0, leadDayCount)) {
		dueDates = append(dueDates, p.DueDate.Time)
		p.LastDueDate = new(p.DueDate.Time)
		p.DueDate.Time = p.calculateNextDueDate()
	}
	return dueDates
}

// calculateNextDueDate uses the last day of a month that is too short for DueDay.
func (p *plan) calculateNextDueDate() time.Time {
	const daysPerWeek = 7
	if p.Recurrence.Unit == api.RecurrenceUnitWeek {
		return p.DueDate.AddDate(0, 0, daysPerWeek*p.Recurrence.Interval)
	}
	firstOfMonth := time.Date(p.DueDate.Year(), p.DueDate.Month()+time.Month(p.Recurrence.Interval), 1, 0, 0, 0, 0, time.UTC)
	lastDay := firstOfMonth.AddDate(0, 1, -1).Day()
	return firstOfMonth.AddDate(0, 0, min(p.DueDay, lastDay)-1)
}
