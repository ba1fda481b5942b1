package main

import (
	"bufio"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/internal/apitest"
	"uptower/internal/databasetest"
)

// With this variable set, the test binary runs as the uptower command.
const runMainVariable = "UPTOWER_TEST_RUN_MAIN"

var accessCodePattern = regexp.MustCompile(`([A-Z2-7]{4}-){3}[A-Z2-7]{4}`)

var createSiteArguments = []string{
	"create-site", "-name", "Harrow Fell", "-timezone", "Europe/London",
	"-supervisor-name", "Ana Reyes", "-supervisor-email", "ana@example.com",
}

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

type installation struct {
	t           *testing.T
	environment []string
	// httpClient trusts the installation's certificate.
	httpClient *http.Client
}

func createInstallation(t *testing.T, createDatabase func(testing.TB) string) *installation {
	t.Helper()
	t.Parallel()
	// httptest provides a certificate for 127.0.0.1, and a client that trusts it.
	certificateSource := httptest.NewUnstartedServer(nil)
	certificateSource.EnableHTTP2 = true
	certificateSource.StartTLS()
	t.Cleanup(certificateSource.Close)
	privateKey, err := x509.MarshalPKCS8PrivateKey(certificateSource.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)

	return &installation{t: t, httpClient: certificateSource.Client(), environment: []string{
		runMainVariable + "=1",
		"GORACE=atexit_sleep_ms=0",
		"DATABASE_URL=" + createDatabase(t),
		"SECRET_KEY=" + rand.Text() + rand.Text(),
		"LISTEN_ADDRESS=127.0.0.1:0",
		"MEDIA_STORE=" + t.TempDir(),
		"TLS_CERTIFICATE_FILE=" + writePEMFile(t, "CERTIFICATE", certificateSource.Certificate().Raw),
		"TLS_KEY_FILE=" + writePEMFile(t, "PRIVATE KEY", privateKey),
	}}
}

func writePEMFile(t *testing.T, blockType string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file.pem")
	require.NoError(t, os.WriteFile(path, pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: content}), 0o600))
	return path
}

func (i *installation) buildCommand(arguments ...string) *exec.Cmd {
	command := exec.CommandContext(i.t.Context(), os.Args[0], arguments...)
	command.Env = i.environment
	return command
}

func (i *installation) runCommand(expectedExitCode int, arguments ...string) (output string) {
	i.t.Helper()
	command := i.buildCommand(arguments...)
	content, _ := command.CombinedOutput()
	require.Equal(i.t, expectedExitCode, command.ProcessState.ExitCode(), string(content))
	return string(content)
}

func (i *installation) startServer() (*exec.Cmd, *apitest.Client) {
	i.t.Helper()
	command := i.buildCommand("serve")
	log, err := command.StderrPipe()
	require.NoError(i.t, err)
	require.NoError(i.t, command.Start())
	// The end of the test kills the process, so Wait reports a signal.
	i.t.Cleanup(func() { _ = command.Wait() })
	firstLine, err := bufio.NewReader(log).ReadBytes('\n')
	require.NoError(i.t, err)
	var entry struct{ Address string }
	require.NoError(i.t, json.Unmarshal(firstLine, &entry), string(firstLine))
	return command, apitest.NewClient(i.t, i.httpClient, "https://"+entry.Address)
}

func signInWithPrintedCode(client *apitest.Client, commandOutput string) *apitest.Client {
	return client.RedeemAccessCode(accessCodePattern.FindString(commandOutput), rand.Text()).CompleteEnrolment(time.Now())
}

func TestFirstSupervisorImportsTurbinesOverTLS(t *testing.T) {
	installation := createInstallation(t, databasetest.CreateEmptyDatabase)
	installation.runCommand(0, "migrate")
	_, client := installation.startServer()

	supervisor := signInWithPrintedCode(client, installation.runCommand(0, createSiteArguments...))

	fields := map[string]string{"site_id": supervisor.SiteIDs[0].String()}
	supervisor.PostMultipart("/turbines/import", fields, "turbines.csv", []byte("tag,model\nT-01,MM92\n")).RequireStatus(http.StatusOK)
}

func TestRecoverAccountPrintsAWorkingCode(t *testing.T) {
	installation := createInstallation(t, databasetest.CreateDatabase)
	_, client := installation.startServer()
	installation.runCommand(0, createSiteArguments...)

	output := installation.runCommand(0, "recover-account", "-email", "Ana@Example.com")

	signInWithPrintedCode(client, output).Get("/users").RequireStatus(http.StatusOK)
}

func TestServeExitsCleanlyOnSIGTERM(t *testing.T) {
	server, client := createInstallation(t, databasetest.CreateDatabase).startServer()
	client.Get("/healthz").RequireStatus(http.StatusOK)

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))

	require.NoError(t, server.Wait())
}

func TestServeRefusesAnUnmigratedDatabase(t *testing.T) {
	installation := createInstallation(t, databasetest.CreateEmptyDatabase)

	require.Contains(t, installation.runCommand(1, "serve"), "run `uptower migrate`")
}

func TestServeRefusesAnotherSecretKey(t *testing.T) {
	installation := createInstallation(t, func(t testing.TB) string {
		server := apitest.NewServer(t)
		server.CreateSupervisor(server.CreateSite("Harrow Fell", "Europe/London").ID)
		return server.DatabaseURL
	})

	require.Contains(t, installation.runCommand(1, "serve"), "SECRET_KEY is not the key")
}

func TestCreateSiteNamesMissingFlags(t *testing.T) {
	err := runCreateSite(t.Context(), []string{"-name", "Harrow Fell", "-timezone", "UTC"})

	require.EqualError(t, err, "missing required flags: -supervisor-email, -supervisor-name")
}
