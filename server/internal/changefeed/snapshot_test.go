package changefeed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/changetracking"
	"uptower/internal/fieldtest"
)

const beyondRetention = changetracking.RetentionPeriod + 24*time.Hour

func TestFirstPullHasFinishedRecordsFor90Days(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	createdAt := site.Clock.Now()
	fieldtest.TransitionTask(site.Supervisor, site.CreateTask(func(input *api.TaskCreate) { input.AssigneeID = nil }), api.TaskStatusCancelled)
	site.CreateReport()
	site.CreateFailedInspection()
	site.CreateDayLogEntry()
	notice := site.CreateNotice(api.NoticeKindUpdate, "Gate code changed")
	site.Supervisor.Post("/notices/"+notice.ID.String()+"/clearance", api.TimedAction{}).RequireStatus(http.StatusOK)

	for age, expectedCount := range map[time.Duration]int{changetracking.RetentionPeriod: 1, beyondRetention: 0} {
		site.SetTime(createdAt.Add(age))

		changes := site.PullChanges(site.Technician, "")

		require.Len(t, changes.Turbines, 1)
		for _, records := range []any{changes.Tasks, changes.Reports, changes.Inspections, changes.DayLogs, changes.Notices, changes.Notifications} {
			require.Len(t, records, expectedCount, "%T at age %s", records, age)
		}
	}
}

func TestFirstPullHasAnOldUnfinishedTaskWithItsLinkedRecords(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	source := site.CreateFailedInspection()
	task := site.CreateTask(func(input *api.TaskCreate) { input.SourceInspectionID, input.SourceItemKey = &source.ID, new("bolts") })
	report := site.CreateReport(func(input *api.ReportCreate) { input.TaskID = &task.ID })
	inspection := site.CreateInspection(site.CreateTemplate(), func(input *api.InspectionCreate) { input.TaskID = &task.ID })
	site.SetTime(site.Clock.Now().Add(beyondRetention))

	changes := site.PullChanges(site.Colleague, "")

	require.Equal(t, []api.Task{task}, changes.Tasks)
	require.Equal(t, []api.Report{report}, changes.Reports)
	require.Equal(t, []api.Inspection{source, inspection}, changes.Inspections)
}

func TestFirstPullHasOldDraftsWithTheirTasks(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := fieldtest.TransitionTask(site.Supervisor, site.CreateTask(), api.TaskStatusCancelled)
	report, inspection := site.CreateDraftReport(), site.CreateDraftInspection(&task.ID)
	site.SetTime(site.Clock.Now().Add(beyondRetention))

	changes := site.PullChanges(site.Technician, "")

	require.Equal(t, []api.Task{task}, changes.Tasks)
	require.Equal(t, []api.Report{report}, changes.Reports)
	require.Equal(t, []api.Inspection{inspection}, changes.Inspections)
}

func TestFirstPullHasAnOldReportWithChangesRequested(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	review := api.ReportReviewInput{Decision: api.ReviewDecisionChangesRequested, Revision: 1, Note: new("Add the part number")}
	report := apitest.Decode[api.Report](site.Supervisor.Put("/reports/"+site.CreateReport().ID.String()+"/review", review), http.StatusOK)
	site.SetTime(site.Clock.Now().Add(beyondRetention))

	require.Equal(t, []api.Report{report}, site.PullChanges(site.Technician, "").Reports)
}

func TestFirstPullHasAnOldUnclearedNotice(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	notice := site.CreateNotice(api.NoticeKindWeatherHold, "Ice on blades")
	site.SetTime(site.Clock.Now().Add(beyondRetention))

	require.Equal(t, []api.Notice{notice}, site.PullChanges(site.Technician, "").Notices)
}

func TestFirstPullIncludesChangesMadeBetweenItsPages(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft, task := site.CreateDraftReport(), site.CreateTask()
	report := site.CreateReport()
	firstPage := site.PullPage(site.Technician, "", 3)
	require.Equal(t, []api.Task{task}, firstPage.Tasks)
	tombstone := deleteDraft(site, draft)
	accepted := fieldtest.TransitionTask(site.Technician, task, api.TaskStatusAccepted)

	remaining := site.PullChanges(site.Technician, firstPage.Cursor)

	require.Equal(t, []api.Report{report}, remaining.Reports)
	require.Equal(t, []api.Tombstone{tombstone}, remaining.Tombstones)
	require.Equal(t, []api.Task{accepted}, remaining.Tasks)
}
