package task_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestUrgentTaskIsEscalatedOnceAfterTenMinutes(t *testing.T) {
	t.Parallel()
	var mailRecorder apitest.MailRecorder
	site := fieldtest.NewSite(t, mailRecorder.Configure)
	task := site.CreateTask(makeUrgent)

	runJobsAfter(site, 9*time.Minute)
	runJobsAfter(site, time.Minute)
	runJobsAfter(site, 20*time.Minute)

	require.Equal(t, new(task.CreatedAt.Add(10*time.Minute)), reloadTask(site, task).EscalatedAt)
	require.Equal(t, kinds{api.NotificationKindTaskUnaccepted}, site.ListNotificationKinds(site.Supervisor))
	messages := mailRecorder.ListMessages()
	require.Len(t, messages, 1)
	require.Equal(t, site.Technician.Email, messages[0].Recipient)
	require.Contains(t, messages[0].Body, "TSK-1, North Ridge T-01: Pitch fault")
}

func TestTasksEscalatedTogetherSendEachPersonOneMessage(t *testing.T) {
	t.Parallel()
	var mailRecorder apitest.MailRecorder
	site := fieldtest.NewSite(t, mailRecorder.Configure)
	crew := site.CreateCrew(site.ID, "Alpha", site.Technician, site.Colleague)
	for range 3 {
		site.CreateTask(makeUrgent, assignToCrew(crew), func(input *api.TaskCreate) { input.Title = "Check\r\nblades" })
	}

	runJobsAfter(site, 10*time.Minute)

	require.Len(t, site.ListNotificationKinds(site.Supervisor), 1)
	messages := mailRecorder.ListMessages()
	require.Len(t, messages, 2)
	require.Equal(t, "Urgent task waiting: Check blades, and 2 more", messages[0].Subject)
}

func TestOnlyUrgentTasksThatAwaitAcceptanceAreEscalated(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateTask()
	site.CreateTask(makeUrgent, removeAssignee)
	fieldtest.TransitionTask(site.Technician, site.CreateTask(makeUrgent), api.TaskStatusAccepted)
	editTask(site.Supervisor, site.CreateTask(makeUrgent), setPriority(api.TaskPriorityHigh)).RequireStatus(http.StatusOK)
	cursor := site.PullChanges(site.Supervisor, "").Cursor

	runJobsAfter(site, time.Hour)

	require.Empty(t, site.PullChanges(site.Supervisor, cursor).Tasks)
}

func TestAcceptanceQueuedBeforeEscalationStillApplies(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateTask(makeUrgent)
	runJobsAfter(site, 10*time.Minute)

	accepted := fieldtest.TransitionTask(site.Technician, task, api.TaskStatusAccepted)

	require.Nil(t, accepted.EscalatedAt)
}

func TestReassignmentRestartsTheAcceptanceTimeout(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateTask(makeUrgent)
	runJobsAfter(site, 10*time.Minute)

	site.AssignTask(task, api.TaskAssignment{AssigneeID: &site.Colleague.ID})

	requireEscalationInTenMinutes(t, site, task)
}

func TestTaskRaisedToUrgentIsIssuedAgain(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateTask()
	site.Clock.Advance(time.Hour)

	editTask(site.Supervisor, task, setPriority(api.TaskPriorityUrgent)).RequireStatus(http.StatusOK)

	require.Len(t, site.ListNotificationKinds(site.Technician), 2)
	requireEscalationInTenMinutes(t, site, task)
}

func requireEscalationInTenMinutes(t *testing.T, site *fieldtest.Site, task api.Task) {
	t.Helper()
	runJobsAfter(site, 9*time.Minute)
	require.Nil(t, reloadTask(site, task).EscalatedAt)
	runJobsAfter(site, time.Minute)
	require.NotNil(t, reloadTask(site, task).EscalatedAt)
}

func makeUrgent(input *api.TaskCreate) {
	input.Priority = api.TaskPriorityUrgent
}

func runJobsAfter(site *fieldtest.Site, duration time.Duration) {
	site.Clock.Advance(duration)
	site.RunJobs()
}
