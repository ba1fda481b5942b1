package task

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/mail"
	"uptower/internal/notification"
)

// EscalateUnaccepted marks the urgent tasks that were not accepted in time, emails their assignees
// and notifies their supervisors. Each assignment is escalated once. A person gets one message for
// all of a site's tasks, because a service plan can issue hundreds together.
func EscalateUnaccepted(ctx context.Context, pool *pgxpool.Pool, mailQueue *mail.Queue, now time.Time) error {
	siteIDs, err := database.QueryAll(ctx, pool, pgx.RowTo[uuid.UUID],
		"SELECT DISTINCT site_id FROM tasks WHERE escalation_due_at <= $1", now)
	if err != nil {
		return fmt.Errorf("list sites with unaccepted tasks: %w", err)
	}
	var siteErrors []error
	for _, siteID := range siteIDs {
		_, err := changetracking.Transact(ctx, pool, func(tx *changetracking.Transaction) ([]api.Task, error) {
			return escalateSiteTasks(ctx, tx, mailQueue, siteID, now)
		})
		if err != nil {
			siteErrors = append(siteErrors, fmt.Errorf("escalate tasks of site %s: %w", siteID, err))
		}
	}
	return errors.Join(siteErrors...)
}

func escalateSiteTasks(ctx context.Context, tx *changetracking.Transaction, mailQueue *mail.Queue, siteID uuid.UUID, now time.Time) ([]api.Task, error) {
	if err := tx.LockSite(ctx, siteID); err != nil {
		return nil, err
	}
	tasks, err := fieldrecord.QueryAll[api.Task](ctx, tx,
		selectTasksSQL+"WHERE site_id = $1 AND escalation_due_at <= $2 ORDER BY escalation_due_at, change_number", siteID, now)
	if err != nil {
		return nil, err
	}
	// The version stays, so that an acceptance that is waiting in an outbox still applies.
	for _, task := range tasks {
		tx.Queue("UPDATE tasks SET escalated_at = $2, escalation_due_at = NULL, change_number = $3 WHERE id = $1",
			task.ID, now, tx.NextChangeNumber())
	}
	if err := notifyUnaccepted(ctx, tx, tasks, now); err != nil {
		return nil, err
	}
	return tasks, emailAssignees(ctx, tx, mailQueue, tasks, now)
}

func notifyUnaccepted(ctx context.Context, tx *changetracking.Transaction, tasks []api.Task, now time.Time) error {
	supervisorIDs, err := listSupervisorIDs(ctx, tx)
	if err != nil {
		return err
	}
	tasksBySupervisor := map[uuid.UUID][]api.Task{}
	for _, task := range tasks {
		for _, supervisorID := range selectResponsibleSupervisors(task, supervisorIDs) {
			tasksBySupervisor[supervisorID] = append(tasksBySupervisor[supervisorID], task)
		}
	}
	for supervisorID, supervisorTasks := range tasksBySupervisor {
		err := sendMessage(ctx, tx, supervisorTasks[0], now, message{
			kind:     api.NotificationKindTaskUnaccepted,
			headline: "Urgent task not accepted",
			body:     summarizeTasks(supervisorTasks),
			audience: notification.Audience{UserIDs: []uuid.UUID{supervisorID}},
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func emailAssignees(ctx context.Context, tx *changetracking.Transaction, mailQueue *mail.Queue, tasks []api.Task, now time.Time) error {
	tasksByEmail := map[string][]api.Task{}
	for _, task := range tasks {
		recipients, err := notification.ListRecipients(ctx, tx, buildAssigneeAudience(task))
		if err != nil {
			return err
		}
		for _, recipient := range recipients {
			tasksByEmail[recipient.Email] = append(tasksByEmail[recipient.Email], task)
		}
	}
	for email, assignedTasks := range tasksByEmail {
		descriptions, err := describeTasks(ctx, tx, assignedTasks)
		if err != nil {
			return err
		}
		err = mailQueue.Enqueue(ctx, tx, mail.Message{
			Recipient: email,
			Subject:   "Urgent task waiting: " + summarizeTasks(assignedTasks),
			Body: "Urgent work is waiting for you:\n\n" + strings.Join(descriptions, "\n") +
				"\n\nOpen Uptower to accept or decline it.\n",
		}, now)
		if err != nil {
			return err
		}
	}
	return nil
}

// describeTasks returns one line for each task, such as "TSK-12, Harrow Fell T-07: Pitch fault".
func describeTasks(ctx context.Context, querier database.Querier, tasks []api.Task) ([]string, error) {
	ids := make([]uuid.UUID, len(tasks))
	for index, task := range tasks {
		ids[index] = task.ID
	}
	return database.QueryAll(ctx, querier, pgx.RowTo[string], `
		SELECT format('%s, %s %s: %s', reference_number, sites.name, tag, title)
		FROM tasks JOIN turbines ON turbines.id = turbine_id JOIN sites ON sites.id = tasks.site_id
		WHERE tasks.id = ANY($1) ORDER BY tag`, ids)
}

// summarizeTasks returns a single line, which is safe as a mail subject.
func summarizeTasks(tasks []api.Task) string {
	firstTitle := strings.Join(strings.Fields(tasks[0].Title), " ")
	if len(tasks) == 1 {
		return firstTitle
	}
	return fmt.Sprintf("%s, and %d more", firstTitle, len(tasks)-1)
}
