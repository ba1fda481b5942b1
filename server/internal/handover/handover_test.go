package handover_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestReassignmentCopiesDraftAnswersAndAttachments(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateStartedTask()
	original := site.CreateDraftInspection(&task.ID)
	objectKey := site.InsertAttachment(api.AttachmentOwnerTypeInspectionItem, original.Results[0].ID)

	site.AssignTask(task, api.TaskAssignment{AssigneeID: &site.Colleague.ID})

	drafts := site.PullChanges(site.Colleague, "").Inspections
	require.Len(t, drafts, 1)
	require.NotEqual(t, original.ID, drafts[0].ID)
	require.Equal(t, original.TemplateVersionID, drafts[0].TemplateVersionID)
	require.Equal(t, &task.ID, drafts[0].TaskID)
	answer := drafts[0].Results[0]
	require.Equal(t, new(api.ItemResultPass), answer.Result)
	require.Equal(t, site.Technician.ID, answer.AnsweredBy)
	require.Equal(t, objectKey, answer.Attachments[0].ObjectKey)
}

func TestOriginalDraftCanBeSubmittedAfterHandover(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateStartedTask()
	original := site.CreateDraftInspection(&task.ID)
	site.AssignTask(task, api.TaskAssignment{AssigneeID: &site.Colleague.ID})

	fieldtest.SaveInspection(site.Technician, original.ID, api.SubmissionStatusSubmitted).RequireStatus(http.StatusOK)
}

func TestUnchangedAnswerKeepsItsAuthorWhenTheCopyIsSubmitted(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	_, copied := handOverToColleague(site)
	unchanged := api.InspectionResultInput{ID: copied.Results[0].ID, ItemKey: "bolts", Result: copied.Results[0].Result}

	response := fieldtest.SaveInspection(site.Colleague, copied.ID, api.SubmissionStatusSubmitted,
		unchanged, fieldtest.BuildResult("pressure", api.ItemResultPass))

	results := apitest.Decode[api.Inspection](response, http.StatusOK).Results
	require.Equal(t, site.Technician.ID, results[0].AnsweredBy)
	require.Equal(t, site.Colleague.ID, results[1].AnsweredBy)
}

func TestCrewMemberReceivesTheDraftOnAcceptance(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateStartedTask()
	site.CreateDraftInspection(&task.ID)
	task = site.AssignTask(task, api.TaskAssignment{CrewID: new(site.CreateCrew(site.ID, "Alpha", site.Colleague).ID)})
	require.Empty(t, site.PullChanges(site.Colleague, "").Inspections)

	fieldtest.TransitionTask(site.Colleague, task, api.TaskStatusAccepted)

	require.Len(t, site.PullChanges(site.Colleague, "").Inspections, 1)
}

func TestDraftThatArrivesAfterReassignmentIsCopiedOnAcceptance(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.AssignTask(site.CreateStartedTask(), api.TaskAssignment{AssigneeID: &site.Colleague.ID})
	site.CreateDraftInspection(&task.ID)

	fieldtest.TransitionTask(site.Colleague, task, api.TaskStatusAccepted)

	require.Len(t, site.PullChanges(site.Colleague, "").Inspections, 1)
}

func TestRepeatedReassignmentWithoutNewAnswersMakesOneCopy(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task, _ := handOverToColleague(site)

	task = fieldtest.TransitionTask(site.Colleague, task, api.TaskStatusAccepted)
	task = site.AssignTask(task, api.TaskAssignment{AssigneeID: &site.Technician.ID})
	site.AssignTask(task, api.TaskAssignment{AssigneeID: &site.Colleague.ID})

	require.Equal(t, 2, site.CountRows("inspections"))
}

func TestFirstAssigneeReceivesTheAnswersAddedSinceHandover(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task, copied := handOverToColleague(site)
	fieldtest.SaveInspection(site.Colleague, copied.ID, api.SubmissionStatusDraft, fieldtest.BuildResult("pressure", api.ItemResultPass)).
		RequireStatus(http.StatusOK)

	site.AssignTask(task, api.TaskAssignment{AssigneeID: &site.Technician.ID})

	drafts := site.PullChanges(site.Technician, "").Inspections
	require.Len(t, drafts, 2)
	require.Len(t, drafts[1].Results, 2)
}

func TestNothingIsCopiedOnceTheInspectionIsSubmitted(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task, copied := handOverToColleague(site)
	fieldtest.SaveInspection(site.Colleague, copied.ID, api.SubmissionStatusSubmitted).RequireStatus(http.StatusOK)

	site.AssignTask(task, api.TaskAssignment{AssigneeID: &site.CreateTechnician(site.ID).ID})

	require.Equal(t, 2, site.CountRows("inspections"))
}

func handOverToColleague(site *fieldtest.Site) (api.Task, api.Inspection) {
	task := site.CreateStartedTask()
	site.CreateDraftInspection(&task.ID)
	task = site.AssignTask(task, api.TaskAssignment{AssigneeID: &site.Colleague.ID})
	return task, site.PullChanges(site.Colleague, "").Inspections[0]
}
