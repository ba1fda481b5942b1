package systemtest

import (
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/internal/apitest"
	"uptower/internal/application"
)

// startLoggedScenario writes the server's log to a file, which the test can read without a lock.
func startLoggedScenario(t *testing.T, configure ...func(*application.Options)) (site *scenario, readLog func() string) {
	t.Helper()
	t.Parallel()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logFile.Close()) })
	server := apitest.NewServer(t, append(configure, func(options *application.Options) {
		options.Logger = slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})...)
	return createScenario(t, server), func() string {
		content, err := os.ReadFile(logFile.Name())
		require.NoError(t, err)
		return string(content)
	}
}

func TestLogHasNoCredentialsOrUserText(t *testing.T) {
	site, readLog := startLoggedScenario(t)
	technician := site.technician

	technician.PassPasswordStep().VerifyTOTP(site.Clock.Now()).RequireStatus(http.StatusOK)
	technician.Get("/history?search_text=" + privateText).RequireStatus(http.StatusOK)

	require.Contains(t, readLog(), `"route":"/history"`)
	for _, secretText := range []string{technician.Password, technician.Token, technician.TOTPSecret, technician.Email, privateText} {
		require.NotContains(t, readLog(), secretText)
	}
}

func TestPanicIsLoggedAndSentAsA500WithoutDetails(t *testing.T) {
	site, readLog := startLoggedScenario(t, func(options *application.Options) { options.AssistantProvider = nil })

	response := site.technician.Post("/assistant/ask", site.buildQuestion())

	response.RequireProblem(http.StatusInternalServerError, "internal_error")
	require.NotContains(t, string(response.Body), "nil pointer")
	require.Contains(t, readLog(), "nil pointer")
}
