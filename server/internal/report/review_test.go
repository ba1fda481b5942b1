package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestReviewChangesNeitherStatusNorRevision(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport()

	reviewReport(site.Supervisor, report, api.ReviewDecisionReviewed, "").RequireStatus(http.StatusOK)

	reviewed := fieldtest.GetRecord[api.Report](site.Technician, "/reports", report.ID)
	require.Equal(t, &api.Review{Decision: api.ReviewDecisionReviewed, ByUser: site.Supervisor.ID, At: site.Clock.Now()}, reviewed.Review)
	require.Equal(t, report.Status, reviewed.Status)
	require.Equal(t, report.Revision, reviewed.Revision)
}

func TestRequestForChangesNotifiesTheAuthor(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport()

	reviewReport(site.Supervisor, report, api.ReviewDecisionChangesRequested, "Add the part number").RequireStatus(http.StatusOK)

	notification := site.PullChanges(site.Technician, "").Notifications[0]
	require.Equal(t, "Changes requested · RPT-1", notification.Title)
	require.Equal(t, "Add the part number", notification.Body)
	require.Equal(t, &report.ID, notification.ReportID)
}

func TestAmendmentReturnsAReportToTheReviewQueue(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport()
	reviewReport(site.Supervisor, report, api.ReviewDecisionChangesRequested, "Add the part number").RequireStatus(http.StatusOK)

	amended := apitest.Decode[api.Report](updateReport(site.Technician, report), http.StatusOK)

	require.Nil(t, amended.Review)
	require.Len(t, fieldtest.ListAll[api.HistoryItem](site.Supervisor, "/history?awaiting_review=true"), 1)
}

func TestReviewOfASupersededRevisionIsAConflict(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport()
	updateReport(site.Technician, report).RequireStatus(http.StatusOK)

	reviewReport(site.Supervisor, report, api.ReviewDecisionReviewed, "").RequireProblem(http.StatusConflict, "stale_revision")
}

func TestRequestForChangesRequiresANote(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	reviewReport(site.Supervisor, site.CreateReport(), api.ReviewDecisionChangesRequested, " ").RequireFieldError("note", "required")
}

func TestDraftCannotBeReviewed(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	reviewReport(site.Supervisor, site.CreateDraftReport(), api.ReviewDecisionReviewed, "").RequireFieldError("status", "not_submitted")
}

func TestTechnicianCannotReview(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	reviewReport(site.Colleague, site.CreateReport(), api.ReviewDecisionReviewed, "").RequireStatus(http.StatusForbidden)
}

func reviewReport(client *apitest.Client, report api.Report, decision api.ReviewDecision, note string) *apitest.Response {
	return client.Put(buildPath(report)+"/review", api.ReportReviewInput{Decision: decision, Revision: report.Revision, Note: &note})
}
