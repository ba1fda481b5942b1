package handover_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestLateAnswerReachesTheNewAssigneesDevice(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	handOverToColleague(site)
	cursor := site.PullChanges(site.Colleague, "").Cursor

	saveAnswer(site, site.Technician, fieldtest.BuildResult("pressure", api.ItemResultFail))

	drafts := site.PullChanges(site.Colleague, cursor).Inspections
	require.Len(t, drafts, 1)
	require.Equal(t, new(api.ItemResultFail), drafts[0].Results[1].Result)
	require.Equal(t, site.Technician.ID, drafts[0].Results[1].AnsweredBy)
}

func TestLateCorrectionReplacesTheCopiedAnswer(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	handOverToColleague(site)

	saveAnswer(site, site.Technician, fieldtest.BuildResult("bolts", api.ItemResultFail))

	require.Equal(t, new(api.ItemResultFail), getOwnInspection(site, site.Colleague).Results[0].Result)
}

func TestLateAnswerDoesNotReplaceTheNewAssigneesAnswer(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	handOverToColleague(site)
	saveAnswer(site, site.Colleague, fieldtest.BuildResult("bolts", api.ItemResultNa))

	saveAnswer(site, site.Technician, fieldtest.BuildResult("bolts", api.ItemResultFail))

	require.Equal(t, new(api.ItemResultNa), getOwnInspection(site, site.Colleague).Results[0].Result)
}

func TestLateFailureWithoutANoteDoesNotBlockTheCopysSubmission(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	_, copied := handOverToColleague(site)

	for _, itemKey := range []string{"bolts", "pressure"} {
		saveAnswer(site, site.Technician, api.InspectionResultInput{ID: uuid.New(), ItemKey: itemKey, Result: new(api.ItemResultFail)})
	}

	fieldtest.SaveInspection(site.Colleague, copied.ID, api.SubmissionStatusSubmitted).RequireStatus(http.StatusOK)
}

func TestLateAnswerDoesNotChangeASubmittedCopy(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	_, copied := handOverToColleague(site)
	submitted := apitest.Decode[api.Inspection](fieldtest.SaveInspection(site.Colleague, copied.ID, api.SubmissionStatusSubmitted), http.StatusOK)

	saveAnswer(site, site.Technician, fieldtest.BuildResult("bolts", api.ItemResultFail))

	require.Equal(t, submitted, getOwnInspection(site, site.Colleague))
}

func TestLateUploadReachesTheNewAssigneesDevice(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	handOverToColleague(site)
	cursor := site.PullChanges(site.Colleague, "").Cursor
	resultID := getOwnInspection(site, site.Technician).Results[0].ID

	fields := map[string]string{"id": uuid.NewString(), "owner_type": "inspection_item", "owner_id": resultID.String(), "kind": "file"}
	site.Technician.PostMultipart("/attachments", fields, "torque.txt", []byte("850 Nm")).RequireStatus(http.StatusCreated)

	drafts := site.PullChanges(site.Colleague, cursor).Inspections
	require.Len(t, drafts, 1)
	download := site.Colleague.Get("/attachments/" + drafts[0].Results[0].Attachments[0].ID.String())
	require.Equal(t, "850 Nm", string(download.Body))
}

func saveAnswer(site *fieldtest.Site, inspector *apitest.Client, answer api.InspectionResultInput) {
	fieldtest.SaveInspection(inspector, getOwnInspection(site, inspector).ID, api.SubmissionStatusDraft, answer).RequireStatus(http.StatusOK)
}

func getOwnInspection(site *fieldtest.Site, inspector *apitest.Client) api.Inspection {
	inspections := site.PullChanges(inspector, "").Inspections
	return inspections[slices.IndexFunc(inspections, func(inspection api.Inspection) bool { return inspection.InspectorID == inspector.ID })]
}
