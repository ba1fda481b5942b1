package task_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestEditIncrementsTheVersionWithoutAnEvent(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateTask()

	response := editTask(site.Supervisor, task, func(input *api.TaskUpdate) { input.Title = "Yaw fault" })

	edited := apitest.Decode[api.Task](response, http.StatusOK)
	require.Equal(t, "Yaw fault", edited.Title)
	require.Equal(t, task.Version+1, edited.Version)
	require.Equal(t, task.Events, edited.Events)
}

func TestEditOfAStaleVersionIsAConflict(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateTask()
	fieldtest.TransitionTask(site.Technician, task, api.TaskStatusAccepted)

	editTask(site.Supervisor, task, setPriority(api.TaskPriorityLow)).RequireProblem(http.StatusConflict, "stale_version")
}

func TestTaskCannotMoveToAnotherSite(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	supervisor := site.CreateSupervisor(site.ID, otherSite.ID)

	response := editTask(supervisor, site.CreateTask(), func(input *api.TaskUpdate) { input.TurbineID = otherSite.Turbine.ID })

	response.RequireFieldError("turbine_id", "unavailable")
}

func TestFollowUpStaysOnItsInspectionsTurbine(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task, otherTurbine := site.CreateTask(setSource(site.CreateFailedInspection(), "bolts")), site.CreateTurbine("T-02")

	response := editTask(site.Supervisor, task, func(input *api.TaskUpdate) { input.TurbineID = otherTurbine.ID })

	response.RequireFieldError("turbine_id", "fixed_by_source")
}

func TestTechnicianCannotEditOrAssign(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateTask()

	editTask(site.Technician, task, setPriority(api.TaskPriorityLow)).RequireStatus(http.StatusForbidden)
	site.Technician.Put("/tasks/"+task.ID.String()+"/assignment", api.TaskAssignment{Version: task.Version}).RequireStatus(http.StatusForbidden)
}

func TestFinishedTaskCannotBeEditedOrAssigned(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := fieldtest.TransitionTask(site.Supervisor, site.CreateTask(), api.TaskStatusCancelled)

	editTask(site.Supervisor, task, setPriority(api.TaskPriorityLow)).RequireFieldError("status", "task_finished")
	site.Supervisor.Put("/tasks/"+task.ID.String()+"/assignment", api.TaskAssignment{Version: task.Version}).RequireFieldError("status", "task_finished")
}

func TestReassignmentReturnsADeclinedTaskToAssigned(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	declined := fieldtest.TransitionTask(site.Technician, site.CreateTask(), api.TaskStatusDeclined)

	task := site.AssignTask(declined, api.TaskAssignment{AssigneeID: &site.Colleague.ID})

	require.Equal(t, api.TaskStatusAssigned, task.Status)
	require.Nil(t, task.StatusReason)
	require.Equal(t, declined.Version+1, task.Version)
	require.Equal(t, api.TaskStatusDeclined, task.Events[2].FromStatus)
}

func TestAssignmentToNobodyReturnsATaskToNew(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	task := site.AssignTask(site.CreateStartedTask(), api.TaskAssignment{})

	require.Equal(t, api.TaskStatusNew, task.Status)
	require.Nil(t, task.AssigneeID)
}

func TestCommentRenumbersTheTaskAndKeepsItsVersion(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateTask()

	commented := apitest.Decode[api.Task](addComment(site.Colleague, task, "Spare is in the van"), http.StatusOK)

	require.Equal(t, "Spare is in the van", commented.Comments[0].Text)
	require.Equal(t, task.Version, commented.Version)
	require.Greater(t, commented.ChangeNumber, task.ChangeNumber)
}

func TestBlankCommentIsRefused(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	addComment(site.Technician, site.CreateTask(), " ").RequireFieldError("text", "required")
}

func TestCommentBeyondTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateTask()
	site.Exec(`INSERT INTO task_comments (id, task_id, text, by_user, at)
		SELECT gen_random_uuid(), $1, 'Earlier', $2, now() FROM generate_series(1, 300)`, task.ID, site.Technician.ID)

	addComment(site.Technician, task, "One more").RequireFieldError("comments", "too_many")

	require.Equal(t, 300, site.CountRows("task_comments"))
}

func editTask(client *apitest.Client, task api.Task, change func(*api.TaskUpdate)) *apitest.Response {
	input := api.TaskUpdate{TurbineID: task.TurbineID, Title: task.Title, Priority: task.Priority, DueDate: task.DueDate, Version: task.Version}
	change(&input)
	return client.Put("/tasks/"+task.ID.String(), input)
}

func setPriority(priority api.TaskPriority) func(*api.TaskUpdate) {
	return func(input *api.TaskUpdate) { input.Priority = priority }
}

func addComment(client *apitest.Client, task api.Task, text string) *apitest.Response {
	return client.Post("/tasks/"+task.ID.String()+"/comments", api.TaskCommentCreate{ID: uuid.New(), Text: text})
}
