package task_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/fieldtest"
)

type kinds = []api.NotificationKind

func TestAssignmentNotifiesOnlyTheAssignee(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	task := site.CreateTask(makeUrgent)

	require.Equal(t, 1, site.CountRows("notifications"))
	notification := site.PullChanges(site.Technician, "").Notifications[0]
	require.Equal(t, "Urgent task · T-01", notification.Title)
	require.Equal(t, "Pitch fault", notification.Body)
	require.Equal(t, &task.ID, notification.TaskID)
}

func TestReassignmentFromACrewNotifiesOnlyTheMembersWhoLoseTheTask(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateTask(assignToCrew(site.CreateCrew(site.ID, "Alpha", site.Technician, site.Colleague)))

	site.AssignTask(task, api.TaskAssignment{AssigneeID: &site.Colleague.ID})

	require.Equal(t, kinds{api.NotificationKindTaskAssigned, api.NotificationKindTaskReassigned}, site.ListNotificationKinds(site.Technician))
	require.Equal(t, kinds{api.NotificationKindTaskAssigned, api.NotificationKindTaskAssigned}, site.ListNotificationKinds(site.Colleague))
}

func TestCancellationNotifiesTheAssignee(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	fieldtest.TransitionTask(site.Supervisor, site.CreateStartedTask(), api.TaskStatusCancelled)

	require.Equal(t, kinds{api.NotificationKindTaskAssigned, api.NotificationKindTaskCancelled}, site.ListNotificationKinds(site.Technician))
}

func TestReassignmentDoesNotNotifyWhoeverDeclined(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := fieldtest.TransitionTask(site.Technician, site.CreateTask(), api.TaskStatusDeclined)

	site.AssignTask(task, api.TaskAssignment{AssigneeID: &site.Colleague.ID})

	require.Equal(t, kinds{api.NotificationKindTaskAssigned}, site.ListNotificationKinds(site.Technician))
}

func TestDeclineNotifiesOnlyTheDispatcher(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSupervisor := site.CreateSupervisor(site.ID)

	fieldtest.TransitionTask(site.Technician, site.CreateTask(), api.TaskStatusDeclined)

	require.Equal(t, kinds{api.NotificationKindTaskDeclined}, site.ListNotificationKinds(site.Supervisor))
	require.Empty(t, site.ListNotificationKinds(otherSupervisor))
}

func TestDeclineNotifiesTheOtherSupervisorsOnceTheDispatcherHasLeft(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task, otherSupervisor := site.CreateTask(), site.CreateSupervisor(site.ID)
	site.Exec("UPDATE users SET active = false WHERE id = $1", site.Supervisor.ID)

	fieldtest.TransitionTask(site.Technician, task, api.TaskStatusDeclined)

	require.Equal(t, kinds{api.NotificationKindTaskDeclined}, site.ListNotificationKinds(otherSupervisor))
}

func TestCommentNotifiesTheOtherPeopleOnTheTask(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task, uninvolved := site.CreateTask(), site.CreateTechnician(site.ID)

	addComment(site.Colleague, task, "Spare is in the van").RequireStatus(http.StatusOK)
	addComment(site.Technician, task, "Found it").RequireStatus(http.StatusOK)

	commented := api.NotificationKindTaskCommented
	require.Equal(t, kinds{commented, commented}, site.ListNotificationKinds(site.Supervisor))
	require.Equal(t, kinds{api.NotificationKindTaskAssigned, commented}, site.ListNotificationKinds(site.Technician))
	require.Equal(t, kinds{commented}, site.ListNotificationKinds(site.Colleague))
	require.Empty(t, site.ListNotificationKinds(uninvolved))
}
