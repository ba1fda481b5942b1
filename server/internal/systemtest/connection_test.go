package systemtest

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/internal/apitest"
	"uptower/internal/application"
)

// unfinishedRequest has sent its headers, and none of its body.
type unfinishedRequest struct {
	net.Conn
	reader *bufio.Reader
}

func startRequest(t *testing.T, server *apitest.Server, path string, contentLength int, headerLines ...string) unfinishedRequest {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, connection.Close()) })
	require.NoError(t, connection.SetDeadline(time.Now().Add(time.Minute)))
	headerLines = append(headerLines, "Host: localhost", fmt.Sprintf("Content-Length: %d", contentLength))
	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\n%s\r\n\r\n", path, strings.Join(headerLines, "\r\n"))
	require.NoError(t, err)
	return unfinishedRequest{connection, bufio.NewReader(connection)}
}

func (r unfinishedRequest) sendBody(t *testing.T, body string) {
	t.Helper()
	_, err := io.WriteString(r, body)
	require.NoError(t, err)
}

func (r unfinishedRequest) readStatus(t *testing.T) int {
	t.Helper()
	response, err := http.ReadResponse(r.reader, nil)
	require.NoError(t, err)
	_, err = io.Copy(io.Discard, response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func shortenReadTimeout(options *application.Options) {
	options.ReadTimeout = time.Second
}

func TestStalledBodiesHoldNoDatabaseConnectionOrLock(t *testing.T) {
	t.Parallel()
	site := createScenario(t, apitest.NewServer(t))

	for range site.Pool.Config().MaxConns {
		for _, path := range []string{"/tasks", "/attachments", "/turbines/import"} {
			// The server sends 100 Continue when the handler starts to read the body.
			request := startRequest(t, site.Server, path, 1000, "Expect: 100-continue",
				"Authorization: Bearer "+site.supervisor.Token, "Content-Type: multipart/form-data; boundary=x")
			require.Equal(t, http.StatusContinue, request.readStatus(t))
		}
	}

	site.supervisor.Post("/tasks", site.buildTask()).RequireStatus(http.StatusCreated)
}

func TestSlowBodyTimesOutAndClosesTheConnection(t *testing.T) {
	t.Parallel()
	request := startRequest(t, apitest.NewServer(t, shortenReadTimeout), "/auth/login", 1000)

	request.sendBody(t, `{"email":`)

	require.Equal(t, http.StatusRequestTimeout, request.readStatus(t))
	_, err := request.reader.ReadByte()
	require.ErrorIs(t, err, io.EOF)
}

func TestAuthenticatedUploadOutlastsTheReadTimeout(t *testing.T) {
	t.Parallel()
	site := createScenario(t, apitest.NewServer(t))
	server := site.StartReplica(shortenReadTimeout)
	body := "--x\r\nContent-Disposition: form-data; name=\"site_id\"\r\n\r\n" + site.siteID.String() + "\r\n" +
		"--x\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.csv\"\r\n\r\ntag,model\nT-02,MM92\r\n--x--\r\n"
	upload := startRequest(t, server, "/turbines/import", len(body), "Expect: 100-continue",
		"Authorization: Bearer "+site.supervisor.Token, "Content-Type: multipart/form-data; boundary=x")
	require.Equal(t, http.StatusContinue, upload.readStatus(t))
	// The timeout of a later request shows that the upload's ordinary deadline has passed.
	require.Equal(t, http.StatusRequestTimeout, startRequest(t, server, "/auth/login", 1000).readStatus(t))

	upload.sendBody(t, body)

	require.Equal(t, http.StatusOK, upload.readStatus(t))
}

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	body := `{"email":"ana@example.com"}`
	request := startRequest(t, server, "/auth/password-reset", len(body), "Expect: 100-continue")
	require.Equal(t, http.StatusContinue, request.readStatus(t))
	idleConnection := startRequest(t, server, "/auth/logout", 0)
	require.Equal(t, http.StatusUnauthorized, idleConnection.readStatus(t))

	server.BeginShutdown()

	_, err := idleConnection.reader.ReadByte()
	require.ErrorIs(t, err, io.EOF)
	request.sendBody(t, body)
	require.Equal(t, http.StatusOK, request.readStatus(t))
}

func TestLargeJSONResponseIsCompressed(t *testing.T) {
	t.Parallel()
	site := createScenario(t, apitest.NewServer(t))
	task := site.buildTask()
	task.Description = strings.Repeat("Check the pitch battery. ", 100) + privateText

	response := site.supervisor.WithHeader("Accept-Encoding", "gzip").Post("/tasks", task)

	require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	require.Contains(t, string(content), task.Description)
}
