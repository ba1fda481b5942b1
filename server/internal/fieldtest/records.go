package fieldtest

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/apitest"
)

// BuildTask returns a valid input for a task assigned to Technician.
func (s *Site) BuildTask(changes ...func(*api.TaskCreate)) api.TaskCreate {
	return ApplyChanges(api.TaskCreate{
		ID: uuid.New(), TurbineID: s.Turbine.ID, Title: "Pitch fault", Priority: api.TaskPriorityNormal,
		DueDate: api.CalendarDate{Time: s.Clock.Now()}, AssigneeID: &s.Technician.ID,
	}, changes)
}

// CreateTask creates the task of BuildTask as Supervisor.
func (s *Site) CreateTask(changes ...func(*api.TaskCreate)) api.Task {
	s.t.Helper()
	return apitest.Decode[api.Task](s.Supervisor.Post("/tasks", s.BuildTask(changes...)), http.StatusCreated)
}

// CreateStartedTask creates a task that Technician has in progress.
func (s *Site) CreateStartedTask() api.Task {
	s.t.Helper()
	return TransitionTask(s.Technician, s.CreateTask(), api.TaskStatusAccepted, api.TaskStatusInProgress)
}

// AssignTask assigns task as Supervisor, at the task's version.
func (s *Site) AssignTask(task api.Task, assignment api.TaskAssignment) api.Task {
	s.t.Helper()
	assignment.Version = task.Version
	return apitest.Decode[api.Task](s.Supervisor.Put("/tasks/"+task.ID.String()+"/assignment", assignment), http.StatusOK)
}

// RequestTransition asks for one transition, with a note.
func RequestTransition(client *apitest.Client, task api.Task, toStatus api.TaskStatus) *apitest.Response {
	input := api.TaskTransition{ToStatus: toStatus, Version: task.Version, Note: new("Wind too high")}
	return client.Post("/tasks/"+task.ID.String()+"/events", input)
}

// TransitionTask moves task through each of the statuses.
func TransitionTask(client *apitest.Client, task api.Task, statuses ...api.TaskStatus) api.Task {
	for _, status := range statuses {
		task = apitest.Decode[api.Task](RequestTransition(client, task, status), http.StatusOK)
	}
	return task
}

// BuildReport returns a valid input for a submitted report.
func (s *Site) BuildReport(changes ...func(*api.ReportCreate)) api.ReportCreate {
	return ApplyChanges(api.ReportCreate{
		ID: uuid.New(), TurbineID: s.Turbine.ID, ErrorCodes: []string{"E-104"},
		StartedAt: s.Clock.Now().Add(-time.Hour), EndedAt: s.Clock.Now(),
		Problem: "Pitch battery voltage low", Solution: "Replaced the battery", Status: api.SubmissionStatusSubmitted,
	}, changes)
}

// CreateReport creates the report of BuildReport as Technician.
func (s *Site) CreateReport(changes ...func(*api.ReportCreate)) api.Report {
	s.t.Helper()
	return apitest.Decode[api.Report](s.Technician.Post("/reports", s.BuildReport(changes...)), http.StatusCreated)
}

// CreateDraftReport creates a draft as Technician.
func (s *Site) CreateDraftReport() api.Report {
	s.t.Helper()
	return s.CreateReport(func(input *api.ReportCreate) { input.Status = api.SubmissionStatusDraft })
}

// BuildDayLogEntry returns a valid input for an entry of today.
func (s *Site) BuildDayLogEntry(changes ...func(*api.DayLogEntryCreate)) api.DayLogEntryCreate {
	return ApplyChanges(api.DayLogEntryCreate{
		ID: uuid.New(), SiteID: s.ID, Date: api.CalendarDate{Time: s.Clock.Now()}, Time: "07:30",
		Category: api.DayLogCategoryTravel, Note: "Drove to site",
	}, changes)
}

// CreateDayLogEntry creates the entry of BuildDayLogEntry as Technician.
func (s *Site) CreateDayLogEntry(changes ...func(*api.DayLogEntryCreate)) api.DayLogEntry {
	s.t.Helper()
	return apitest.Decode[api.DayLogEntry](s.Technician.Post("/day-logs", s.BuildDayLogEntry(changes...)), http.StatusCreated)
}

// CreateNotice posts a notice as Supervisor.
func (s *Site) CreateNotice(kind api.NoticeKind, text string) api.Notice {
	s.t.Helper()
	input := api.NoticeCreate{ID: uuid.New(), SiteID: s.ID, Kind: kind, Text: text}
	return apitest.Decode[api.Notice](s.Supervisor.Post("/notices", input), http.StatusCreated)
}

// GetRecord reads one record of a collection, such as "/tasks".
func GetRecord[Record any](client *apitest.Client, collectionPath string, id uuid.UUID) Record {
	return apitest.Decode[Record](client.Get(collectionPath+"/"+id.String()), http.StatusOK)
}

// ApplyChanges returns input after each of changes has modified it.
func ApplyChanges[Input any](input Input, changes []func(*Input)) Input {
	for _, change := range changes {
		change(&input)
	}
	return input
}
