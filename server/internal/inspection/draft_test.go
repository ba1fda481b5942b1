package inspection_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestDraftIsVisibleToSupervisorsAndNotToColleagues(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft := site.CreateDraftInspection(nil)

	site.Supervisor.Get(buildPath(draft.ID)).RequireStatus(http.StatusOK)
	site.Colleague.Get(buildPath(draft.ID)).RequireStatus(http.StatusNotFound)
}

func TestOnlyTheInspectorChangesADraft(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft := site.CreateDraftInspection(nil)

	fieldtest.SaveInspection(site.Supervisor, draft.ID, api.SubmissionStatusSubmitted).RequireStatus(http.StatusForbidden)
	site.Supervisor.Delete(buildPath(draft.ID)).RequireStatus(http.StatusForbidden)
}

func TestDeletingADraftDeletesItsResults(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft := site.CreateDraftInspection(nil)

	site.Technician.Delete(buildPath(draft.ID)).RequireStatus(http.StatusOK)

	require.Zero(t, site.CountRows("inspection_results"))
}

func TestAnswerFromASecondDeviceReplacesTheResultAndKeepsItsAttachments(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft := site.CreateDraftInspection(nil)
	site.InsertAttachment(api.AttachmentOwnerTypeInspectionItem, draft.Results[0].ID)
	answer := fieldtest.BuildResult("bolts", api.ItemResultFail)

	response := fieldtest.SaveInspection(site.Technician, draft.ID, api.SubmissionStatusDraft, answer)

	results := apitest.Decode[api.Inspection](response, http.StatusOK).Results
	require.Len(t, results, 1)
	require.Equal(t, answer.ID, results[0].ID)
	require.Equal(t, answer.Result, results[0].Result)
	require.Len(t, results[0].Attachments, 1)
}

func TestResultCannotTakeTheIDOfAnotherInspectionsResult(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	answer := fieldtest.BuildResult("bolts", api.ItemResultPass)
	answer.ID = site.CreateFailedInspection().Results[0].ID

	response := fieldtest.SaveInspection(site.Technician, site.CreateDraftInspection(nil).ID, api.SubmissionStatusDraft, answer)

	response.RequireProblem(http.StatusConflict, "duplicate_id")
}
