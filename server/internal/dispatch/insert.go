package dispatch

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/fieldrecord"
)

// InsertTask stores a validated task, with a first event if it is assigned. It notifies nobody.
func InsertTask(tx *changetracking.Transaction, creatorID uuid.UUID, input api.TaskCreate, now time.Time) {
	assignment := Assignment{AssigneeID: input.AssigneeID, CrewID: input.CrewID}
	createdAt := changetracking.ResolveOccurredAt(input.OccurredAt, now)
	tx.Queue(`
		INSERT INTO tasks (
			id, site_id, turbine_id, title, description, priority, due_date, error_codes, assignee_id, crew_id,
			template_version_id, source_inspection_id, source_item_key, status, escalation_due_at,
			created_by, created_at, updated_at, change_number
		) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $17, $18)`,
		input.ID, tx.SiteID(), input.TurbineID, strings.TrimSpace(input.Title), input.Description, input.Priority,
		input.DueDate.Time, fieldrecord.NormalizeErrorCodes(input.ErrorCodes), input.AssigneeID, input.CrewID,
		input.TemplateVersionID, input.SourceInspectionID, input.SourceItemKey, assignment.TaskStatus(),
		assignment.CalculateEscalationTime(input.Priority, now), creatorID, createdAt, tx.NextChangeNumber())
	if assignment.TaskStatus() == api.TaskStatusAssigned {
		InsertEvent(tx, api.TaskEvent{
			TaskID: input.ID, FromStatus: api.TaskStatusNew, ToStatus: api.TaskStatusAssigned,
			AssigneeID: input.AssigneeID, CrewID: input.CrewID, ByUser: creatorID, At: createdAt, ReceivedAt: now,
		})
	}
}

// InsertEvent adds event to the timeline, under a new ID. It must follow the statement that gives
// the task its new version.
func InsertEvent(tx *changetracking.Transaction, event api.TaskEvent) {
	tx.Queue(`
		INSERT INTO task_events (
			task_id, version, from_status, to_status, assignee_id, crew_id, by_user, at, received_at, note
		) VALUES ($1, (SELECT version FROM tasks WHERE id = $1), $2, $3, $4, $5, $6, $7, $8, $9)`,
		event.TaskID, event.FromStatus, event.ToStatus, event.AssigneeID, event.CrewID, event.ByUser,
		event.At, event.ReceivedAt, event.Note)
}
