package changefeed_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/changetracking"
	"uptower/internal/fieldtest"
)

func TestPullReturnsOnlyWhatChangedSinceTheCursor(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	task := site.CreateTask()
	site.CreateReport()
	cursor := site.PullChanges(site.Colleague, "").Cursor
	accepted := fieldtest.TransitionTask(site.Technician, task, api.TaskStatusAccepted)

	changes := site.PullChanges(site.Colleague, cursor)

	require.Equal(t, []api.Task{accepted}, changes.Tasks)
	require.Empty(t, changes.Reports)
	require.Empty(t, changes.Turbines)
}

func TestPullWithoutChangesIsUnderOneKilobyte(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateTask()
	cursor := site.PullChanges(site.Technician, "").Cursor

	response := site.RequestChanges(site.Technician, cursor, 200)

	require.Less(t, len(response.Body), 1024)
	require.Equal(t, cursor, apitest.Decode[api.ChangePage](response, http.StatusOK).Cursor)
}

func TestPageEndsAfter20Inspections(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	template := site.CreateTemplate()
	for range 21 {
		site.CreateInspection(template)
	}

	page := site.PullPage(site.Colleague, "", 200)

	require.Len(t, page.Inspections, 20)
	require.True(t, page.HasMore)
	require.Len(t, site.PullChanges(site.Colleague, page.Cursor).Inspections, 1)
}

func TestDraftsAndDayLogsReachOnlyTheirAuthorAndSupervisors(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	expectedCounts := map[*apitest.Client]int{site.Technician: 1, site.Supervisor: 1, site.Colleague: 0}
	cursors := pullCursors(site)
	site.CreateDraftReport()
	site.CreateDraftInspection(nil)
	site.CreateDayLogEntry()

	for client, expectedCount := range expectedCounts {
		for _, cursor := range []string{"", cursors[client]} {
			changes := site.PullChanges(client, cursor)

			require.Len(t, changes.Reports, expectedCount)
			require.Len(t, changes.Inspections, expectedCount)
			require.Len(t, changes.DayLogs, expectedCount)
		}
	}
}

func TestTombstoneReachesOnlyDevicesThatCouldHaveTheRecord(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	draft, cursors := site.CreateDraftReport(), pullCursors(site)

	expected := []api.Tombstone{deleteDraft(site, draft)}

	require.Equal(t, expected, site.PullChanges(site.Technician, cursors[site.Technician]).Tombstones)
	require.Equal(t, expected, site.PullChanges(site.Supervisor, cursors[site.Supervisor]).Tombstones)
	require.Empty(t, site.PullChanges(site.Colleague, cursors[site.Colleague]).Tombstones)
	require.Empty(t, site.PullChanges(site.Technician, "").Tombstones)
}

func TestPullIsLimitedToOneOfTheCallersSites(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()

	otherSite.RequestChanges(site.Supervisor, "", 200).RequireStatus(http.StatusNotFound)
	require.Equal(t, []api.Turbine{site.Turbine}, site.PullChanges(site.CreateSupervisor(site.ID, otherSite.ID), "").Turbines)
}

func TestUncommittedWriteIsNotSkipped(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	cursor := site.PullChanges(site.Technician, "").Cursor

	cursor, err := changetracking.Transact(t.Context(), site.Pool, func(tx *changetracking.Transaction) (string, error) {
		require.NoError(t, tx.LockSite(t.Context(), site.ID))
		tx.Renumber(api.RecordTypeTurbine, site.Turbine.ID)
		return site.PullChanges(site.Technician, cursor).Cursor, nil
	})

	require.NoError(t, err)
	require.Len(t, site.PullChanges(site.Technician, cursor).Turbines, 1)
}

func TestPagingDuringConcurrentWritesEndsWithTheServersRecords(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	const writerCount = 4
	var finishedWriterCount atomic.Int64
	for range writerCount {
		go func() {
			defer finishedWriterCount.Add(1)
			for range 8 {
				task, draft := site.CreateTask(), site.CreateDraftReport()
				site.CreateReport()
				fieldtest.TransitionTask(site.Technician, task, api.TaskStatusAccepted)
				deleteDraft(site, draft)
			}
		}()
	}

	actual, cursor := deviceCache{}, ""
	for finishedWriterCount.Load() < writerCount {
		cursor = actual.applyPage(site.PullPage(site.Technician, cursor, 3))
	}
	actual.applyPage(site.PullChanges(site.Technician, cursor))

	expected := deviceCache{}
	expected.applyPage(site.PullChanges(site.Technician, ""))
	require.Len(t, expected, site.CountRows("tasks")+site.CountRows("reports"))
	require.Equal(t, expected, actual)
}

// deviceCache holds the change number of each task and report.
type deviceCache map[uuid.UUID]int64

func (c deviceCache) applyPage(page api.ChangePage) (cursor string) {
	for _, task := range page.Tasks {
		c[task.ID] = task.ChangeNumber
	}
	for _, report := range page.Reports {
		c[report.ID] = report.ChangeNumber
	}
	for _, tombstone := range page.Tombstones {
		delete(c, tombstone.ID)
	}
	return page.Cursor
}

func pullCursors(site *fieldtest.Site) map[*apitest.Client]string {
	cursors := map[*apitest.Client]string{}
	for _, client := range []*apitest.Client{site.Technician, site.Supervisor, site.Colleague} {
		cursors[client] = site.PullChanges(client, "").Cursor
	}
	return cursors
}

func deleteDraft(site *fieldtest.Site, draft api.Report) api.Tombstone {
	return apitest.Decode[api.Tombstone](site.Technician.Delete("/reports/"+draft.ID.String()), http.StatusOK)
}
