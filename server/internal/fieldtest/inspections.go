package fieldtest

import (
	"net/http"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/apitest"
)

// BuildTemplate returns a valid input for a published template with the required item "bolts" and
// the optional reading "pressure".
func BuildTemplate(changes ...func(*api.TemplateCreate)) api.TemplateCreate {
	return ApplyChanges(api.TemplateCreate{
		ID: uuid.New(), Name: "6-month service", Published: true,
		Sections: []api.ChecklistSection{{Title: "Nacelle", Items: []api.ChecklistItem{
			{Key: "bolts", Text: "Yaw bolts are tight", Required: true},
			{Key: "pressure", Text: "Hydraulic pressure", Reading: &api.ReadingLimits{Unit: "bar", Minimum: new(160.0), Maximum: new(200.0)}},
		}}},
	}, changes)
}

// CreateTemplate creates the template of BuildTemplate as Supervisor.
func (s *Site) CreateTemplate(changes ...func(*api.TemplateCreate)) api.ChecklistTemplate {
	s.t.Helper()
	return apitest.Decode[api.ChecklistTemplate](s.Supervisor.Post("/templates", BuildTemplate(changes...)), http.StatusCreated)
}

// BuildResult returns an answer, with the note that a failure requires.
func BuildResult(itemKey string, result api.ItemResult) api.InspectionResultInput {
	input := api.InspectionResultInput{ID: uuid.New(), ItemKey: itemKey, Result: &result}
	if result == api.ItemResultFail {
		input.Note = new("Needs repair")
	}
	return input
}

// BuildInspection returns a valid input for a submitted inspection in which "bolts" passed.
func (s *Site) BuildInspection(template api.ChecklistTemplate, changes ...func(*api.InspectionCreate)) api.InspectionCreate {
	return ApplyChanges(api.InspectionCreate{
		ID: uuid.New(), TurbineID: s.Turbine.ID, TemplateVersionID: template.ID, StartedAt: s.Clock.Now(),
		Status: api.SubmissionStatusSubmitted, Results: []api.InspectionResultInput{BuildResult("bolts", api.ItemResultPass)},
	}, changes)
}

// CreateInspection creates the inspection of BuildInspection as Technician.
func (s *Site) CreateInspection(template api.ChecklistTemplate, changes ...func(*api.InspectionCreate)) api.Inspection {
	s.t.Helper()
	return apitest.Decode[api.Inspection](s.Technician.Post("/inspections", s.BuildInspection(template, changes...)), http.StatusCreated)
}

// CreateDraftInspection creates a draft as Technician, with a new template. taskID can be nil.
func (s *Site) CreateDraftInspection(taskID *uuid.UUID) api.Inspection {
	s.t.Helper()
	return s.CreateInspection(s.CreateTemplate(), func(input *api.InspectionCreate) {
		input.Status, input.TaskID = api.SubmissionStatusDraft, taskID
	})
}

// CreateFailedInspection submits an inspection in which "bolts" failed and "pressure" passed.
func (s *Site) CreateFailedInspection() api.Inspection {
	s.t.Helper()
	return s.CreateInspection(s.CreateTemplate(), func(input *api.InspectionCreate) {
		input.Results = []api.InspectionResultInput{BuildResult("bolts", api.ItemResultFail), BuildResult("pressure", api.ItemResultPass)}
	})
}

// SaveInspection sends results for a draft, and submits it if status says so.
func SaveInspection(client *apitest.Client, id uuid.UUID, status api.SubmissionStatus, results ...api.InspectionResultInput) *apitest.Response {
	input := api.InspectionUpdate{Status: status, Results: append([]api.InspectionResultInput{}, results...)}
	return client.Put("/inspections/"+id.String(), input)
}

// InsertAttachment adds an attachment's rows without a file, and returns its object key.
func (s *Site) InsertAttachment(ownerType api.AttachmentOwnerType, ownerID uuid.UUID) string {
	s.t.Helper()
	objectKey := uuid.NewString()
	s.Exec("INSERT INTO attachment_objects (object_key, created_at) VALUES ($1, $2)", objectKey, s.Clock.Now())
	s.Exec(`
		INSERT INTO attachments (id, owner_type, owner_id, kind, file_name, object_key, mime, size_bytes, sha256)
		VALUES ($1, $2, $3, 'photo', 'bolts.jpg', $4, 'image/jpeg', 1, '')`, uuid.New(), ownerType, ownerID, objectKey)
	return objectKey
}
