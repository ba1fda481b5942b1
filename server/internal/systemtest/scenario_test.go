package systemtest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/apitest"
)

// privateText is in every record of a scenario, so a response that leaks one contains it.
const privateText = "Zeppelin"

// scenario is one site with a supervisor and a technician. Its methods create records through the API.
type scenario struct {
	*apitest.Server
	siteID     uuid.UUID
	turbineID  uuid.UUID
	supervisor *apitest.Client
	technician *apitest.Client
}

func createScenario(t testing.TB, server *apitest.Server) *scenario {
	t.Helper()
	s := &scenario{Server: server, siteID: server.CreateSite(privateText, "Europe/London").ID}
	s.supervisor = server.CreateSupervisor(s.siteID).WithTest(t)
	s.technician = server.CreateTechnician(s.siteID).WithTest(t)
	s.turbineID = createRecord(s.supervisor, "/turbines", s.buildTurbine("T-01"))
	return s
}

func createRecord(client *apitest.Client, path string, input any) uuid.UUID {
	return apitest.Decode[struct{ ID uuid.UUID }](client.Post(path, input), http.StatusCreated).ID
}

func (s *scenario) getToday() api.CalendarDate {
	return api.CalendarDate{Time: s.Clock.Now()}
}

func (s *scenario) buildTurbine(tag string) api.TurbineCreate {
	return api.TurbineCreate{
		ID: uuid.New(), SiteID: s.siteID, Tag: tag, Model: "MM92", Serial: privateText, Status: new(api.TurbineStatusStopped),
	}
}

func (s *scenario) buildTask() api.TaskCreate {
	return api.TaskCreate{
		ID: uuid.New(), TurbineID: s.turbineID, Title: privateText, Priority: api.TaskPriorityUrgent,
		DueDate: s.getToday(), AssigneeID: &s.technician.ID, ErrorCodes: []string{"E-104"},
	}
}

func (s *scenario) createTask() uuid.UUID {
	return createRecord(s.supervisor, "/tasks", s.buildTask())
}

func (s *scenario) createNotification() uuid.UUID {
	s.createTask()
	return s.pullChanges(s.technician).Notifications[0].ID
}

func (s *scenario) pullChanges(client *apitest.Client) api.ChangePage {
	return apitest.Decode[api.ChangePage](client.Get("/sync/changes?site_id="+s.siteID.String()), http.StatusOK)
}

func (s *scenario) buildReport(status api.SubmissionStatus) api.ReportCreate {
	return api.ReportCreate{
		ID: uuid.New(), TurbineID: s.turbineID, ErrorCodes: []string{"E-104"}, Status: status,
		StartedAt: s.Clock.Now().Add(-time.Hour), EndedAt: s.Clock.Now(), Problem: privateText, Solution: privateText,
	}
}

func (s *scenario) createReport() uuid.UUID {
	return createRecord(s.technician, "/reports", s.buildReport(api.SubmissionStatusSubmitted))
}

func (s *scenario) createDraftReport() uuid.UUID {
	return createRecord(s.technician, "/reports", s.buildReport(api.SubmissionStatusDraft))
}

func (s *scenario) buildDayLogEntry() api.DayLogEntryCreate {
	return api.DayLogEntryCreate{
		ID: uuid.New(), SiteID: s.siteID, TurbineID: &s.turbineID, Date: s.getToday(),
		Time: "08:00", EndTime: new("09:00"), Category: api.DayLogCategoryWork, Note: privateText,
	}
}

func (s *scenario) createDayLogEntry() uuid.UUID {
	return createRecord(s.technician, "/day-logs", s.buildDayLogEntry())
}

func buildTemplate(isPublished bool) api.TemplateCreate {
	item := api.ChecklistItem{Key: "pressure", Text: "Pressure", Required: true, Reading: &api.ReadingLimits{Unit: "bar"}}
	return api.TemplateCreate{
		ID: uuid.New(), Name: "Annual service", Published: isPublished,
		Sections: []api.ChecklistSection{{Title: "Hydraulics", Items: []api.ChecklistItem{item}}},
	}
}

func (s *scenario) createTemplate() uuid.UUID {
	return createRecord(s.supervisor, "/templates", buildTemplate(true))
}

func (s *scenario) createUnpublishedTemplate() uuid.UUID {
	return createRecord(s.supervisor, "/templates", buildTemplate(false))
}

func (s *scenario) buildInspection(status api.SubmissionStatus) api.InspectionCreate {
	result := api.InspectionResultInput{
		ID: uuid.New(), ItemKey: "pressure", Result: new(api.ItemResultFail), Note: new(privateText), Reading: new(1.5),
	}
	return api.InspectionCreate{
		ID: uuid.New(), TurbineID: s.turbineID, TemplateVersionID: s.createTemplate(),
		StartedAt: s.Clock.Now(), Status: status, Results: []api.InspectionResultInput{result},
	}
}

func (s *scenario) createInspection() uuid.UUID {
	return createRecord(s.technician, "/inspections", s.buildInspection(api.SubmissionStatusSubmitted))
}

func (s *scenario) createDraftInspection() uuid.UUID {
	return createRecord(s.technician, "/inspections", s.buildInspection(api.SubmissionStatusDraft))
}

func (s *scenario) buildAttachmentFields() map[string]string {
	return map[string]string{"id": uuid.NewString(), "owner_type": "report", "owner_id": s.createDraftReport().String(), "kind": "file"}
}

func (s *scenario) createAttachment() uuid.UUID {
	response := s.technician.PostMultipart("/attachments", s.buildAttachmentFields(), "log.txt", []byte(privateText))
	return apitest.Decode[api.Attachment](response, http.StatusCreated).ID
}

func (s *scenario) buildServicePlan() api.ServicePlan {
	return api.ServicePlan{
		ID: uuid.New(), SiteID: s.siteID, TurbineIds: []uuid.UUID{s.turbineID}, Title: privateText, Priority: api.TaskPriorityNormal,
		DueDate:    api.CalendarDate{Time: s.Clock.Now().AddDate(0, 1, 0)},
		Recurrence: &api.Recurrence{Interval: 6, Unit: api.RecurrenceUnitMonth},
	}
}

func (s *scenario) createServicePlan() uuid.UUID {
	plan := s.buildServicePlan()
	s.supervisor.Post("/service-plans", plan).RequireStatus(http.StatusCreated)
	return plan.ID
}

func (s *scenario) buildNotice() api.NoticeCreate {
	return api.NoticeCreate{ID: uuid.New(), SiteID: s.siteID, Kind: api.NoticeKindWeatherHold, Text: privateText}
}

func (s *scenario) createNotice() uuid.UUID {
	return createRecord(s.supervisor, "/notices", s.buildNotice())
}

func buildErrorCodeDefinition() api.ErrorCodeDefinition {
	return api.ErrorCodeDefinition{ID: uuid.New(), Model: uuid.NewString(), Code: "E-104", Description: "Pitch battery fault"}
}

func (s *scenario) createErrorCodeDefinition() uuid.UUID {
	return createRecord(s.supervisor, "/error-codes", buildErrorCodeDefinition())
}

func (s *scenario) createCrew() uuid.UUID {
	return s.CreateCrew(s.siteID, privateText).ID
}

func (s *scenario) buildQuestion() api.AssistantQuestion {
	s.createReport()
	return api.AssistantQuestion{Question: "How was E-104 fixed?"}
}
