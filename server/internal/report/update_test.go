package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestSavingADraftKeepsRevisionZero(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	saved := apitest.Decode[api.Report](updateReport(site.Technician, site.CreateDraftReport(), saveAsDraft), http.StatusOK)

	require.Equal(t, updatedSolution, saved.Solution)
	require.Zero(t, saved.Revision)
	require.Nil(t, saved.SubmittedAt)
}

func TestSubmittingADraftMakesRevisionOne(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	submitted := apitest.Decode[api.Report](updateReport(site.Technician, site.CreateDraftReport()), http.StatusOK)

	require.Equal(t, 1, submitted.Revision)
	require.Empty(t, submitted.Revisions)
	require.Equal(t, new(site.Clock.Now()), submitted.SubmittedAt)
}

func TestAmendmentKeepsThePreviousRevision(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	original := site.CreateReport()
	site.Clock.Advance(time.Hour)

	amended := apitest.Decode[api.Report](updateReport(site.Technician, original), http.StatusOK)

	require.Equal(t, 2, amended.Revision)
	require.Equal(t, updatedSolution, amended.Solution)
	require.Equal(t, original.SubmittedAt, amended.SubmittedAt)
	require.Len(t, amended.Revisions, 1)
	require.Equal(t, 1, amended.Revisions[0].Revision)
	require.Equal(t, original.Solution, amended.Revisions[0].Snapshot.Solution)
	require.Equal(t, site.Clock.Now(), amended.Revisions[0].At)
}

func TestRevisionsArePagedOldestFirst(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := amendRepeatedly(site, 3)

	revisions := fieldtest.ListAll[api.ReportRevision](site.Colleague, buildPath(report)+"/revisions?limit=2")

	require.Len(t, revisions, 3)
	for index, revision := range revisions {
		require.Equal(t, index+1, revision.Revision)
	}
}

func TestAmendmentBeyondTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	updateReport(site.Technician, amendRepeatedly(site, 49)).RequireFieldError("revision", "too_many")
}

func TestInvalidAmendmentChangesNothing(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report, otherSite := site.CreateReport(), site.CreateOtherSite()

	updateReport(site.Technician, report, func(input *api.ReportUpdate) { input.Solution = "" }).RequireFieldError("solution", "required")
	updateReport(site.Technician, report, func(input *api.ReportUpdate) { input.TurbineID = otherSite.Turbine.ID }).
		RequireFieldError("turbine_id", "unavailable")

	require.Equal(t, report, fieldtest.GetRecord[api.Report](site.Technician, "/reports", report.ID))
}

func TestAmendmentOfAStaleRevisionIsAConflict(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport()
	updateReport(site.Technician, report).RequireStatus(http.StatusOK)

	updateReport(site.Technician, report).RequireProblem(http.StatusConflict, "stale_revision")
}

func TestOneOfSeveralConcurrentAmendmentsSucceeds(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport()

	responses := fieldtest.SendConcurrently(4, func(int) *apitest.Response { return updateReport(site.Technician, report) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, fieldtest.CountStatuses(responses))
}

func TestDraftWritesAfterSubmissionAreConflicts(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft := site.CreateDraftReport()
	submitted := apitest.Decode[api.Report](updateReport(site.Technician, draft), http.StatusOK)

	updateReport(site.Technician, draft).RequireProblem(http.StatusConflict, "already_submitted")
	updateReport(site.Technician, submitted, saveAsDraft).RequireProblem(http.StatusConflict, "already_submitted")
	site.Technician.Delete(buildPath(draft)).RequireProblem(http.StatusConflict, "already_submitted")
}

func TestOnlyTheAuthorChangesAReport(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	updateReport(site.Colleague, site.CreateReport()).RequireStatus(http.StatusForbidden)
	updateReport(site.Supervisor, site.CreateReport()).RequireStatus(http.StatusForbidden)
	site.Supervisor.Delete(buildPath(site.CreateDraftReport())).RequireStatus(http.StatusForbidden)
}

func TestDeletingADraftLeavesItsFilesForTheCleanupJob(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft := site.CreateDraftReport()
	site.InsertAttachment(api.AttachmentOwnerTypeReport, draft.ID)

	site.Technician.Delete(buildPath(draft)).RequireStatus(http.StatusOK)

	site.Technician.Get(buildPath(draft)).RequireStatus(http.StatusNotFound)
	require.Equal(t, 1, site.CountRows("attachments"))
}

const updatedSolution = "Replaced the charger"

// updateReport submits report with another solution, at the report's revision.
func updateReport(client *apitest.Client, report api.Report, changes ...func(*api.ReportUpdate)) *apitest.Response {
	input := api.ReportUpdate{
		TurbineID: report.TurbineID, ErrorCodes: report.ErrorCodes, StartedAt: report.StartedAt, EndedAt: report.EndedAt,
		Problem: report.Problem, Solution: updatedSolution, Status: api.SubmissionStatusSubmitted, Revision: report.Revision,
	}
	return client.Put(buildPath(report), fieldtest.ApplyChanges(input, changes))
}

func saveAsDraft(input *api.ReportUpdate) {
	input.Status = api.SubmissionStatusDraft
}

func amendRepeatedly(site *fieldtest.Site, amendmentCount int) api.Report {
	report := site.CreateReport()
	for range amendmentCount {
		report = apitest.Decode[api.Report](updateReport(site.Technician, report), http.StatusOK)
	}
	return report
}
