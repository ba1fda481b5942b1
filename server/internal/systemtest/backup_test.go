package systemtest

import (
	"net/http"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/internal/apitest"
	"uptower/internal/application"
	"uptower/internal/databasetest"
	"uptower/internal/mediastore"
	"uptower/migrations"
)

const backupManualPath = "../../../docs/operations/backup-and-restore.md"

// runDocumentedCommands runs the first shell block under a heading of the manual, in backupDirectory.
func runDocumentedCommands(t *testing.T, heading, backupDirectory, databaseURL, mediaDirectory string) {
	t.Helper()
	manual, err := os.ReadFile(backupManualPath)
	require.NoError(t, err)
	match := regexp.MustCompile("(?s)\n## " + heading + "\n.*?```sh\n(.*?)```").FindSubmatch(manual)
	require.NotNil(t, match, "%s has no shell block under %q", backupManualPath, heading)

	// PostgreSQL's own tools reject the pool parameter.
	toolURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := toolURL.Query()
	query.Del("pool_max_conns")
	toolURL.RawQuery = query.Encode()

	command := exec.CommandContext(t.Context(), "sh", "-ec", string(match[1]))
	command.Dir = backupDirectory
	command.Env = append(os.Environ(), "DATABASE_URL="+toolURL.String(), "MEDIA_STORE="+mediaDirectory)
	output, err := command.CombinedOutput()
	require.NoError(t, err, string(output))
}

func configureMediaDirectory(t *testing.T, mediaDirectory string) func(*application.Options) {
	t.Helper()
	store, err := mediastore.Open(t.Context(), mediaDirectory)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, store.Close()) })
	return func(options *application.Options) { options.MediaStore = store }
}

func createBackup(t *testing.T, server *apitest.Server, mediaDirectory string) (backupDirectory string) {
	t.Helper()
	backupDirectory = t.TempDir()
	runDocumentedCommands(t, "Back up", backupDirectory, server.DatabaseURL, mediaDirectory)
	return backupDirectory
}

func restoreBackup(t *testing.T, backupDirectory string, clock *apitest.Clock) *apitest.Server {
	t.Helper()
	databaseURL, mediaDirectory := databasetest.CreateEmptyDatabase(t), filepath.Join(t.TempDir(), "media")
	runDocumentedCommands(t, "Restore", backupDirectory, databaseURL, mediaDirectory)
	require.NoError(t, migrations.RequireApplied(databaseURL))
	return apitest.StartServer(t, databaseURL, clock, configureMediaDirectory(t, mediaDirectory))
}

func TestRestoredBackupServesTheSameRecordsAndFiles(t *testing.T) {
	t.Parallel()
	mediaDirectory := t.TempDir()
	site := createScenario(t, apitest.NewServer(t, configureMediaDirectory(t, mediaDirectory)))
	paths := []string{
		"/tasks/" + site.createTask().String(),
		"/reports/" + site.createReport().String(),
		"/inspections/" + site.createInspection().String(),
		"/day-logs/" + site.createDayLogEntry().String(),
		"/attachments/" + site.createAttachment().String(),
		"/history?search_text=" + privateText,
		"/sync/changes?site_id=" + site.siteID.String(),
		"/reference-data",
	}

	restoredServer := restoreBackup(t, createBackup(t, site.Server, mediaDirectory), site.Clock)

	restoredClient := restoredServer.SignIn(site.technician.User)
	for _, path := range paths {
		response := restoredClient.Get(path)
		response.RequireStatus(http.StatusOK)
		require.Equal(t, string(site.technician.Get(path).Body), string(response.Body), path)
	}
	restoredClient.PassPasswordStep().VerifyTOTP(site.Clock.Now()).RequireStatus(http.StatusOK)
}

func TestOnlyACursorAheadOfTheRestoredBackupExpires(t *testing.T) {
	t.Parallel()
	mediaDirectory := t.TempDir()
	site := createScenario(t, apitest.NewServer(t, configureMediaDirectory(t, mediaDirectory)))
	changesPath := "/sync/changes?site_id=" + site.siteID.String() + "&cursor="
	earlierCursor := site.pullChanges(site.supervisor).Cursor
	backupDirectory := createBackup(t, site.Server, mediaDirectory)
	site.createTask()
	laterCursor := site.pullChanges(site.supervisor).Cursor

	supervisor := restoreBackup(t, backupDirectory, site.Clock).SignIn(site.supervisor.User)

	supervisor.Get(changesPath + earlierCursor).RequireStatus(http.StatusOK)
	supervisor.Get(changesPath + laterCursor).RequireStatus(http.StatusGone)
	// New writes reuse the lost change numbers, which must not make the cursor valid again.
	for range 2 {
		supervisor.Post("/tasks", site.buildTask()).RequireStatus(http.StatusCreated)
		supervisor.Get(changesPath + laterCursor).RequireStatus(http.StatusGone)
	}
}
