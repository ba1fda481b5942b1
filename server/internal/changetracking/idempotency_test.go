package changetracking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/changetracking"
	"uptower/internal/fieldtest"
)

const keyHeader = "Idempotency-Key"

func TestRepeatedRequestReturnsFirstResponseAndWritesOnce(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	client, input := site.Technician.WithHeader(keyHeader, "key-1"), site.BuildReport()
	first := client.Post("/reports", input)

	repeat := client.Post("/reports", input)

	repeat.RequireStatus(http.StatusCreated)
	require.Equal(t, first.Body, repeat.Body)
	require.Equal(t, 1, site.CountRows("reports"))
}

func TestConcurrentRetriesAllReceiveTheOneResponse(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	client, input := site.Supervisor.WithHeader(keyHeader, "key-1"), site.BuildTask()

	responses := fieldtest.SendConcurrently(8, func(int) *apitest.Response { return client.Post("/tasks", input) })

	for _, response := range responses {
		response.RequireStatus(http.StatusCreated)
		require.Equal(t, responses[0].Body, response.Body)
	}
	require.Equal(t, 1, site.CountRows("notifications"))
}

func TestRepeatedTransitionSucceedsAfterTheTaskChangedAgain(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	client, task := site.Technician.WithHeader(keyHeader, "key-1"), site.CreateTask()
	accepted := fieldtest.TransitionTask(client, task, api.TaskStatusAccepted)
	site.AssignTask(accepted, api.TaskAssignment{AssigneeID: &site.Colleague.ID})

	replayed := fieldtest.TransitionTask(client, task, api.TaskStatusAccepted)

	require.Equal(t, accepted, replayed)
	require.Equal(t, api.TaskStatusAssigned, fieldtest.GetRecord[api.Task](client, "/tasks", task.ID).Status)
}

func TestRepeatedDeleteReturnsTheTombstone(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	client, path := site.Technician.WithHeader(keyHeader, "key-1"), "/reports/"+site.CreateDraftReport().ID.String()
	first := client.Delete(path)

	repeat := client.Delete(path)

	repeat.RequireStatus(http.StatusOK)
	require.Equal(t, first.Body, repeat.Body)
}

func TestRepeatedRequestSucceedsAfterTheCallerLostTheRole(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	client, input := site.Supervisor.WithHeader(keyHeader, "key-1"), site.BuildTask()
	client.Post("/tasks", input).RequireStatus(http.StatusCreated)
	site.Exec("UPDATE users SET role = 'technician' WHERE id = $1", client.ID)

	client.Post("/tasks", input).RequireStatus(http.StatusCreated)
}

func TestKeyReusedWithAnotherBodyIsRefused(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	client := site.Technician.WithHeader(keyHeader, "key-1")
	client.Post("/reports", site.BuildReport()).RequireStatus(http.StatusCreated)

	client.Post("/reports", site.BuildReport()).RequireFieldError(keyHeader, "reused")

	require.Equal(t, 1, site.CountRows("reports"))
}

func TestKeyReusedWithAnotherPathIsRefused(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	client := site.Technician.WithHeader(keyHeader, "key-1")
	client.Delete("/reports/" + site.CreateDraftReport().ID.String()).RequireStatus(http.StatusOK)

	client.Delete("/reports/"+site.CreateDraftReport().ID.String()).RequireFieldError(keyHeader, "reused")
}

func TestKeyIsScopedToItsUser(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	input := site.BuildReport()
	site.Technician.WithHeader(keyHeader, "key-1").Post("/reports", input).RequireStatus(http.StatusCreated)

	site.Colleague.WithHeader(keyHeader, "key-1").Post("/reports", input).RequireProblem(http.StatusConflict, "duplicate_id")
}

func TestRefusedRequestDoesNotConsumeItsKey(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	client, task := site.Technician.WithHeader(keyHeader, "key-1"), site.BuildTask()
	input := site.BuildReport(func(input *api.ReportCreate) { input.TaskID = &task.ID })
	client.Post("/reports", input).RequireFieldError("task_id", "unavailable")
	site.Supervisor.Post("/tasks", task).RequireStatus(http.StatusCreated)

	client.Post("/reports", input).RequireStatus(http.StatusCreated)
}

func TestCleanupDeletesOnlyKeysOlderThan90Days(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.Technician.WithHeader(keyHeader, "expired").Post("/reports", site.BuildReport()).RequireStatus(http.StatusCreated)
	site.Clock.Advance(time.Hour)
	input := site.BuildReport()
	site.Technician.WithHeader(keyHeader, "retained").Post("/reports", input).RequireStatus(http.StatusCreated)
	site.SetTime(site.Clock.Now().Add(changetracking.RetentionPeriod))

	site.RunJobs()

	require.Equal(t, 1, site.CountRows("idempotency_keys"))
	site.Technician.WithHeader(keyHeader, "retained").Post("/reports", input).RequireStatus(http.StatusCreated)
}
