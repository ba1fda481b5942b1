package task_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestAssignedTaskStartsWithAnEventAndNormalizedCodes(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	task := site.CreateTask(func(input *api.TaskCreate) { input.ErrorCodes = []string{"e-104"} })

	require.Equal(t, "TSK-1", task.ReferenceNumber)
	require.Equal(t, api.TaskStatusAssigned, task.Status)
	require.Equal(t, 1, task.Version)
	require.Equal(t, "2026-06-15", task.DueDate.String())
	require.Equal(t, []string{"E-104"}, task.ErrorCodes)
	require.Len(t, task.Events, 1)
	require.Equal(t, &site.Technician.ID, task.Events[0].AssigneeID)
}

func TestTaskWithoutAssigneeOrCrewIsNew(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	task := site.CreateTask(removeAssignee)

	require.Equal(t, api.TaskStatusNew, task.Status)
	require.Empty(t, task.Events)
	require.Zero(t, site.CountRows("notifications"))
}

func TestInvalidTaskIsRefused(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	crew, otherCrew := site.CreateCrew(site.ID, "Alpha"), site.CreateCrew(otherSite.ID, "Bravo")
	unpublished := site.CreateTemplate(func(input *api.TemplateCreate) { input.Published = false })
	site.Exec("UPDATE users SET active = false WHERE id = $1", site.Colleague.ID)
	cases := []struct {
		name, expectedField, expectedCode string
		change                            func(*api.TaskCreate)
	}{
		{"blank title", "title", "required", func(input *api.TaskCreate) { input.Title = "  " }},
		{"inactive assignee", "assignee_id", "unavailable", func(input *api.TaskCreate) { input.AssigneeID = &site.Colleague.ID }},
		{"assignee of another site", "assignee_id", "unavailable", func(input *api.TaskCreate) { input.AssigneeID = &otherSite.Technician.ID }},
		{"crew of another site", "crew_id", "unavailable", assignToCrew(otherCrew)},
		{"assignee and crew", "crew_id", "conflicts_with_assignee", func(input *api.TaskCreate) { input.CrewID = &crew.ID }},
		{"unpublished template", "template_version_id", "unavailable", func(input *api.TaskCreate) { input.TemplateVersionID = &unpublished.ID }},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			response := site.Supervisor.WithTest(t).Post("/tasks", site.BuildTask(testCase.change))

			response.RequireFieldError(testCase.expectedField, testCase.expectedCode)
			require.Zero(t, site.CountRows("tasks"))
		})
	}
}

func TestTechnicianCreatesFollowUpThatItsInspectionCanFind(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	inspection := site.CreateFailedInspection()
	site.CreateTask()

	response := site.Technician.Post("/tasks", site.BuildTask(removeAssignee, setSource(inspection, "bolts")))

	followUp := apitest.Decode[api.Task](response, http.StatusCreated)
	require.Equal(t, new("bolts"), followUp.SourceItemKey)
	require.Equal(t, []api.Task{followUp}, fieldtest.ListAll[api.Task](site.Colleague, "/tasks?source_inspection_id="+inspection.ID.String()))
}

func TestTechnicianCreatesNothingButAnUnassignedFollowUp(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	site.Technician.Post("/tasks", site.BuildTask(removeAssignee)).RequireStatus(http.StatusForbidden)
	site.Technician.Post("/tasks", site.BuildTask(setSource(site.CreateFailedInspection(), "bolts"))).RequireStatus(http.StatusForbidden)
}

func TestFollowUpRequiresFailedItemOfSubmittedInspectionOnItsTurbine(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	inspection, otherTurbine := site.CreateFailedInspection(), site.CreateTurbine("T-02")
	cases := []struct {
		name, expectedField, expectedCode string
		change                            func(*api.TaskCreate)
	}{
		{"passed item", "source_item_key", "not_failed", setSource(inspection, "pressure")},
		{"draft inspection", "source_inspection_id", "unavailable", setSource(site.CreateDraftInspection(nil), "bolts")},
		{"another turbine", "source_inspection_id", "unavailable", func(input *api.TaskCreate) { input.TurbineID = otherTurbine.ID }},
		{"no item", "source_item_key", "required", func(input *api.TaskCreate) { input.SourceItemKey = nil }},
		{"no inspection", "source_inspection_id", "required", func(input *api.TaskCreate) { input.SourceInspectionID = nil }},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			input := site.BuildTask(setSource(inspection, "bolts"), testCase.change)

			site.Supervisor.WithTest(t).Post("/tasks", input).RequireFieldError(testCase.expectedField, testCase.expectedCode)
		})
	}
}

func removeAssignee(input *api.TaskCreate) {
	input.AssigneeID = nil
}

func assignToCrew(crew api.Crew) func(*api.TaskCreate) {
	return func(input *api.TaskCreate) { input.AssigneeID, input.CrewID = nil, &crew.ID }
}

func setSource(inspection api.Inspection, itemKey string) func(*api.TaskCreate) {
	return func(input *api.TaskCreate) { input.SourceInspectionID, input.SourceItemKey = &inspection.ID, &itemKey }
}
