package task_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

type transitionCase struct {
	Name, Assignment, Actor string
	Status                  api.TaskStatus
	ExpectedStatuses        []api.TaskStatus
}

type transitionRules struct {
	StatusesRequiringReason []api.TaskStatus
	Cases                   []transitionCase
}

var allStatuses = []api.TaskStatus{
	api.TaskStatusNew, api.TaskStatusAssigned, api.TaskStatusAccepted, api.TaskStatusInProgress,
	api.TaskStatusPaused, api.TaskStatusCompleted, api.TaskStatusDeclined, api.TaskStatusCancelled,
}

func TestSharedTransitionRules(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	crew := site.CreateCrew(site.ID, "Alpha", site.Technician, site.Colleague)
	actors := map[string]*apitest.Client{
		"assignee": site.Technician, "crewMember": site.Colleague,
		"supervisor": site.Supervisor, "otherTechnician": site.CreateTechnician(site.ID),
	}
	assignments := map[string]api.TaskAssignment{
		"person":        {AssigneeID: &site.Technician.ID},
		"crew":          {CrewID: &crew.ID},
		"crewAndPerson": {AssigneeID: &site.Technician.ID, CrewID: &crew.ID},
	}
	for _, testCase := range fieldtest.ReadRules[transitionRules](t, "taskTransitions.json").Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			site, actor := site.WithTest(t), actors[testCase.Actor].WithTest(t)
			task := createReportedTask(site, testCase.Status, assignments[testCase.Assignment])

			var actualStatuses []api.TaskStatus
			for _, toStatus := range allStatuses {
				response := fieldtest.RequestTransition(actor, task, toStatus)
				require.Contains(t, []int{http.StatusOK, http.StatusForbidden, http.StatusUnprocessableEntity}, response.Status)
				if response.Status == http.StatusOK {
					actualStatuses = append(actualStatuses, toStatus)
					task = createReportedTask(site, testCase.Status, assignments[testCase.Assignment])
				}
			}

			require.ElementsMatch(t, testCase.ExpectedStatuses, actualStatuses)
		})
	}
}

func TestDeclineAndCancellationRequireAndKeepAReason(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	for _, toStatus := range fieldtest.ReadRules[transitionRules](t, "taskTransitions.json").StatusesRequiringReason {
		t.Run(string(toStatus), func(t *testing.T) {
			site := site.WithTest(t)
			task := site.CreateTask(func(input *api.TaskCreate) { input.AssigneeID = &site.Supervisor.ID })
			input := api.TaskTransition{ToStatus: toStatus, Version: task.Version, Note: new(" ")}

			site.Supervisor.Post("/tasks/"+task.ID.String()+"/events", input).RequireFieldError("note", "required")
			require.Equal(t, new("Wind too high"), fieldtest.TransitionTask(site.Supervisor, task, toStatus).StatusReason)
		})
	}
}

func TestCompletionIgnoresDraftsAndRecordsOfOtherTurbinesOrTasks(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task, otherTurbine := site.CreateStartedTask(), site.CreateTurbine("T-02")
	site.CreateReport()
	site.CreateReport(func(input *api.ReportCreate) { input.TaskID, input.Status = &task.ID, api.SubmissionStatusDraft })
	site.CreateReport(func(input *api.ReportCreate) { input.TaskID, input.TurbineID = &task.ID, otherTurbine.ID })
	site.CreateDraftInspection(&task.ID)

	response := fieldtest.RequestTransition(site.Technician, task, api.TaskStatusCompleted)

	response.RequireFieldError("to_status", "linked_record_required")
}

func TestSubmittedInspectionAllowsCompletion(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateStartedTask()
	site.CreateInspection(site.CreateTemplate(), func(input *api.InspectionCreate) { input.TaskID = &task.ID })

	completed := fieldtest.TransitionTask(site.Technician, task, api.TaskStatusCompleted)

	require.Equal(t, api.TaskStatusCompleted, completed.Status)
	require.Equal(t, task.Version+1, completed.Version)
}

func TestOfflineTransitionKeepsDeviceTimeAndTimeOfReceipt(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task, occurredAt := site.CreateTask(), site.Clock.Now().Add(time.Minute)
	site.Clock.Advance(3 * time.Hour)

	response := site.Technician.Post("/tasks/"+task.ID.String()+"/events",
		api.TaskTransition{ToStatus: api.TaskStatusAccepted, Version: task.Version, OccurredAt: &occurredAt})

	event := apitest.Decode[api.Task](response, http.StatusOK).Events[1]
	require.Equal(t, occurredAt, event.At)
	require.Equal(t, site.Clock.Now(), event.ReceivedAt)
}

func TestTransitionOfAReassignedTaskIsAConflict(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateStartedTask()
	site.AssignTask(task, api.TaskAssignment{AssigneeID: &site.Colleague.ID})

	fieldtest.RequestTransition(site.Technician, task, api.TaskStatusCompleted).RequireProblem(http.StatusConflict, "stale_version")
}

func TestOneOfTheCrewMembersWhoAcceptTogetherBecomesTheAssignee(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	members := []*apitest.Client{site.Technician, site.Colleague, site.CreateTechnician(site.ID)}
	task := site.CreateTask(assignToCrew(site.CreateCrew(site.ID, "Alpha", members...)))

	responses := fieldtest.SendConcurrently(len(members), func(index int) *apitest.Response {
		return fieldtest.RequestTransition(members[index], task, api.TaskStatusAccepted)
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, fieldtest.CountStatuses(responses))
	acceptedIndex := slices.IndexFunc(responses, func(response *apitest.Response) bool { return response.Status == http.StatusOK })
	require.Equal(t, &members[acceptedIndex].ID, reloadTask(site, task).AssigneeID)
}

func reloadTask(site *fieldtest.Site, task api.Task) api.Task {
	return fieldtest.GetRecord[api.Task](site.Supervisor, "/tasks", task.ID)
}

func createReportedTask(site *fieldtest.Site, status api.TaskStatus, assignment api.TaskAssignment) api.Task {
	task := site.CreateTask(removeAssignee)
	site.CreateReport(func(input *api.ReportCreate) { input.TaskID = &task.ID })
	site.Exec("UPDATE tasks SET status = $2, assignee_id = $3, crew_id = $4 WHERE id = $1",
		task.ID, status, assignment.AssigneeID, assignment.CrewID)
	return task
}
