package report_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

type validationRules struct {
	Now    time.Time
	Report map[string]any
	Cases  []struct {
		Name               string
		Changes            map[string]any
		ExpectedErrors     []api.FieldError
		ExpectedErrorCodes []string
	}
}

func TestSharedValidationRules(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	rules := fieldtest.ReadRules[validationRules](t, "reportValidation.json")
	site.SetTime(rules.Now)
	for _, testCase := range rules.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			technician, id := site.Technician.WithTest(t), uuid.NewString()
			input := maps.Clone(rules.Report)
			input["id"], input["turbine_id"] = id, site.Turbine.ID
			maps.Copy(input, testCase.Changes)
			maps.DeleteFunc(input, func(_ string, value any) bool { return value == nil })

			response := technician.Post("/reports", input)

			if len(testCase.ExpectedErrors) > 0 {
				require.ElementsMatch(t, testCase.ExpectedErrors, listTopLevelErrors(response))
				technician.Get("/reports/" + id).RequireStatus(http.StatusNotFound)
				return
			}
			report := apitest.Decode[api.Report](response, http.StatusCreated)
			if testCase.ExpectedErrorCodes != nil {
				require.Equal(t, testCase.ExpectedErrorCodes, report.ErrorCodes)
			}
		})
	}
}

func TestCreationResponseEqualsTheStoredReport(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	for status, expectedRevision := range map[api.SubmissionStatus]int{api.SubmissionStatusDraft: 0, api.SubmissionStatusSubmitted: 1} {
		t.Run(string(status), func(t *testing.T) {
			site := site.WithTest(t)

			report := site.CreateReport(func(input *api.ReportCreate) {
				input.Status, input.Parts, input.TaskID = status, new("Battery pack"), new(site.CreateTask().ID)
				input.StartedAt = time.Date(2026, time.June, 15, 9, 0, 0, 123456789, time.FixedZone("CEST", 7200))
			})

			require.Equal(t, expectedRevision, report.Revision)
			require.Equal(t, report, fieldtest.GetRecord[api.Report](site.Technician, "/reports", report.ID))
		})
	}
}

func TestReportIsAcceptedAfterItsTaskWasCancelled(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := fieldtest.TransitionTask(site.Supervisor, site.CreateTask(), api.TaskStatusCancelled)

	report := site.CreateReport(func(input *api.ReportCreate) { input.TaskID = &task.ID })

	require.Equal(t, &task.ID, report.TaskID)
}

func TestReportCannotReferToAnotherSite(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	withOtherTask := site.BuildReport(func(input *api.ReportCreate) { input.TaskID = new(otherSite.CreateTask().ID) })

	site.Technician.Post("/reports", otherSite.BuildReport()).RequireStatus(http.StatusNotFound)
	site.Technician.Post("/reports", withOtherTask).RequireFieldError("task_id", "unavailable")
}

func TestReportVisibility(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft, submitted := site.CreateDraftReport(), site.CreateReport()
	cases := []struct {
		name           string
		reader         *apitest.Client
		report         api.Report
		expectedStatus int
	}{
		{"a colleague reads a submitted report", site.Colleague, submitted, http.StatusOK},
		{"a colleague cannot read a draft", site.Colleague, draft, http.StatusNotFound},
		{"a supervisor reads a draft", site.Supervisor, draft, http.StatusOK},
		{"another site's supervisor reads nothing", site.CreateOtherSite().Supervisor, submitted, http.StatusNotFound},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			reader := testCase.reader.WithTest(t)

			reader.Get(buildPath(testCase.report)).RequireStatus(testCase.expectedStatus)
			reader.Get(buildPath(testCase.report) + "/revisions").RequireStatus(testCase.expectedStatus)
		})
	}
}

func TestReportCarriesOnlyItsOwnAttachments(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport()
	objectKey := site.InsertAttachment(api.AttachmentOwnerTypeReport, report.ID)
	site.InsertAttachment(api.AttachmentOwnerTypeDayLog, report.ID)

	attachments := fieldtest.GetRecord[api.Report](site.Colleague, "/reports", report.ID).Attachments

	require.Len(t, attachments, 1)
	require.Equal(t, objectKey, attachments[0].ObjectKey)
}

func buildPath(report api.Report) string {
	return "/reports/" + report.ID.String()
}

func listTopLevelErrors(response *apitest.Response) []api.FieldError {
	fieldErrors := apitest.Decode[api.Problem](response, http.StatusUnprocessableEntity).Errors
	for index := range fieldErrors {
		fieldErrors[index].Field, _, _ = strings.Cut(fieldErrors[index].Field, ".")
	}
	return fieldErrors
}
