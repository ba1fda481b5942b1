package changefeed_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/fieldtest"
)

func TestCursorExpiresWhenTheRoleChanges(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	cursor := site.PullChanges(site.Supervisor, "").Cursor

	site.Exec("UPDATE users SET role = 'technician' WHERE id = $1", site.Supervisor.ID)

	site.RequestChanges(site.Supervisor, cursor, 200).RequireProblem(http.StatusGone, "cursor_expired")
}

func TestCursorFromAfterTheBackupStaysExpiredAsTheCounterCatchesUp(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	restoreBackup := backUpChanges(site)
	site.CreateDayLogEntry()
	cursor := site.PullChanges(site.Technician, "").Cursor

	restoreBackup()

	for range 3 {
		site.RequestChanges(site.Technician, cursor, 200).RequireProblem(http.StatusGone, "cursor_expired")
		site.CreateDayLogEntry()
	}
}

func TestCursorFromBeforeTheBackupSurvivesARestore(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	cursor := site.PullChanges(site.Technician, "").Cursor
	restoreBackup := backUpChanges(site)
	site.CreateDayLogEntry()
	restoreBackup()

	entry := site.CreateDayLogEntry()

	require.Equal(t, []api.DayLogEntry{entry}, site.PullChanges(site.Technician, cursor).DayLogs)
}

func TestCleanupExpiresAnOldCursorAndKeepsTheCurrentOne(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	oldCursor := site.PullChanges(site.Technician, "").Cursor
	site.CreateReport()
	site.Exec("UPDATE change_checkpoints SET created_at = $1 WHERE change_number > 1", site.Clock.Now().Add(-beyondRetention))
	currentCursor := site.PullChanges(site.Technician, "").Cursor

	site.RunJobs()

	site.RequestChanges(site.Technician, oldCursor, 200).RequireProblem(http.StatusGone, "cursor_expired")
	site.RequestChanges(site.Technician, currentCursor, 200).RequireStatus(http.StatusOK)
}

func TestMalformedCursorAndAnotherSitesCursorAreRefused(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()

	for _, cursor := range []string{"not-a-cursor", otherSite.PullChanges(otherSite.Technician, "").Cursor} {
		site.RequestChanges(site.Technician, cursor, 200).RequireFieldError("cursor", "invalid")
	}
}

// backUpChanges copies the tables that a day log entry changes.
func backUpChanges(site *fieldtest.Site) (restoreBackup func()) {
	tableNames := []string{"site_counters", "change_checkpoints", "day_log_entries"}
	for _, tableName := range tableNames {
		site.Exec(fmt.Sprintf("CREATE TABLE %[1]s_backup AS TABLE %[1]s", tableName))
	}
	return func() {
		for _, tableName := range tableNames {
			site.Exec(fmt.Sprintf("DELETE FROM %[1]s; INSERT INTO %[1]s TABLE %[1]s_backup", tableName))
		}
	}
}
