package inspection_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

type submissionRules struct {
	Sections []api.ChecklistSection
	Cases    []struct {
		Name           string
		Status         api.SubmissionStatus
		Results        []api.InspectionResultInput
		ExpectedErrors []api.FieldError
	}
}

func TestSharedSubmissionRules(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	rules := fieldtest.ReadRules[submissionRules](t, "inspectionSubmission.json")
	template := site.CreateTemplate(func(input *api.TemplateCreate) { input.Sections = rules.Sections })
	for _, testCase := range rules.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			technician, input := site.Technician.WithTest(t), site.BuildInspection(template)
			input.Status, input.Results = testCase.Status, testCase.Results
			for index := range input.Results {
				input.Results[index].ID = uuid.New()
			}

			response := technician.Post("/inspections", input)

			if len(testCase.ExpectedErrors) == 0 {
				response.RequireStatus(http.StatusCreated)
				return
			}
			require.Equal(t, testCase.ExpectedErrors, apitest.Decode[api.Problem](response, http.StatusUnprocessableEntity).Errors)
			technician.Get(buildPath(input.ID)).RequireStatus(http.StatusNotFound)
		})
	}
}

func TestResultMustFitAnItem(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft := site.CreateDraftInspection(nil)
	cases := []struct {
		expectedField, expectedCode string
		results                     []api.InspectionResultInput
	}{
		{"results.ladder", "unknown_item", []api.InspectionResultInput{{ID: uuid.New(), ItemKey: "ladder"}}},
		{"results.bolts", "duplicate", []api.InspectionResultInput{{ID: uuid.New(), ItemKey: "bolts"}, {ID: uuid.New(), ItemKey: "bolts"}}},
		{"results.bolts", "reading_unexpected", []api.InspectionResultInput{{ID: uuid.New(), ItemKey: "bolts", Reading: new(1.5)}}},
	}
	for _, testCase := range cases {
		t.Run(testCase.expectedCode, func(t *testing.T) {
			response := fieldtest.SaveInspection(site.Technician.WithTest(t), draft.ID, api.SubmissionStatusDraft, testCase.results...)

			response.RequireFieldError(testCase.expectedField, testCase.expectedCode)
		})
	}
}

func TestRunIsValidatedAgainstTheVersionOnWhichItStarted(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	first := site.CreateTemplate()
	site.CreateTemplate(func(input *api.TemplateCreate) {
		input.TemplateID, input.Sections[0].Items[1].Required = &first.TemplateID, true
	})

	inspection := site.CreateInspection(first)

	require.Equal(t, first.ID, inspection.TemplateVersionID)
	require.Equal(t, api.SubmissionStatusSubmitted, inspection.Status)
}

func TestUnpublishedVersionCannotBeRun(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	template := site.CreateTemplate(func(input *api.TemplateCreate) { input.Published = false })

	site.Technician.Post("/inspections", site.BuildInspection(template)).RequireFieldError("template_version_id", "unavailable")
}

func TestSubmissionIncludesTheResultsOfEarlierSaves(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft := site.CreateDraftInspection(nil)

	response := fieldtest.SaveInspection(site.Technician, draft.ID, api.SubmissionStatusSubmitted, fieldtest.BuildResult("pressure", api.ItemResultNa))

	submitted := apitest.Decode[api.Inspection](response, http.StatusOK)
	require.Len(t, submitted.Results, 2)
	require.Equal(t, new(site.Clock.Now()), submitted.SubmittedAt)
}

func TestRefusedSubmissionLeavesTheDraftUnchanged(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft := site.CreateDraftInspection(nil)
	clearedAnswer := api.InspectionResultInput{ID: draft.Results[0].ID, ItemKey: "bolts"}

	response := fieldtest.SaveInspection(site.Technician, draft.ID, api.SubmissionStatusSubmitted, clearedAnswer)

	response.RequireFieldError("results.bolts", "result_required")
	require.Equal(t, draft, fieldtest.GetRecord[api.Inspection](site.Technician, "/inspections", draft.ID))
}

func TestSubmissionIsAcceptedAfterItsTaskWasCancelled(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := fieldtest.TransitionTask(site.Supervisor, site.CreateTask(), api.TaskStatusCancelled)

	inspection := site.CreateInspection(site.CreateTemplate(), func(input *api.InspectionCreate) { input.TaskID = &task.ID })

	require.Equal(t, &task.ID, inspection.TaskID)
}

func TestColleagueReadsASubmittedInspectionWithItsReferenceNumber(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	inspection := fieldtest.GetRecord[api.Inspection](site.Colleague, "/inspections", site.CreateFailedInspection().ID)

	require.Equal(t, "INS-1", inspection.ReferenceNumber)
}

func TestSubmittedInspectionIsImmutable(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	inspection := site.CreateFailedInspection()

	fieldtest.SaveInspection(site.Technician, inspection.ID, api.SubmissionStatusDraft).RequireProblem(http.StatusConflict, "already_submitted")
	site.Technician.Delete(buildPath(inspection.ID)).RequireProblem(http.StatusConflict, "already_submitted")
}

func TestFirstReviewRemains(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	inspection := site.CreateFailedInspection()
	reviewInspection(site.Supervisor, inspection).RequireStatus(http.StatusOK)

	reviewed := apitest.Decode[api.Inspection](reviewInspection(site.CreateSupervisor(site.ID), inspection), http.StatusOK)

	require.Equal(t, site.Supervisor.ID, reviewed.Review.ByUser)
}

func TestReviewRequiresASupervisorAndASubmission(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	reviewInspection(site.Colleague, site.CreateFailedInspection()).RequireStatus(http.StatusForbidden)
	reviewInspection(site.Supervisor, site.CreateDraftInspection(nil)).RequireFieldError("status", "not_submitted")
}

func buildPath(id uuid.UUID) string {
	return "/inspections/" + id.String()
}

func reviewInspection(client *apitest.Client, inspection api.Inspection) *apitest.Response {
	return client.Put(buildPath(inspection.ID)+"/review", api.TimedAction{})
}
