//go:build unix

package attachment_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// These tests change the process's TMPDIR and resource limits, so none of them is parallel.

func TestInterruptedUploadLeavesNothing(t *testing.T) {
	site := newTestSite(t)
	temporaryDirectory := isolateTemporaryFiles(t)
	contentType, body := buildStreamedBody(t, site.buildReportPhoto("draft"), 8*megabyte)
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(site.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, connection.Close()) })

	_, err = fmt.Fprintf(connection,
		"POST /attachments HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n",
		site.Technician.Token, contentType, 8*megabyte)
	require.NoError(t, err)
	_, err = io.CopyN(connection, body, 4*megabyte)
	require.NoError(t, err)
	// Closing only the write side lets the response show that the server has finished.
	require.NoError(t, connection.(*net.TCPConn).CloseWrite())
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())

	assert.Equal(t, http.StatusBadRequest, response.StatusCode)
	assertNothingStored(t, site, temporaryDirectory)
}

func TestFullDiskLeavesNothingAndTheRetrySucceeds(t *testing.T) {
	// A body of up to 1 MB is buffered in memory, so its first write to disk is the media store's.
	for name, sizeBytes := range map[string]int{"media directory": megabyte / 2, "temporary directory": megabyte + 4096} {
		t.Run(name, func(t *testing.T) {
			site := newTestSite(t)
			temporaryDirectory := isolateTemporaryFiles(t)
			upload := site.buildReportPhoto("draft").withSize(sizeBytes)

			restoreFileSizeLimit := limitFileSize(t, megabyte/4)
			response := upload.send(site.Technician)
			restoreFileSizeLimit()

			response.RequireStatus(http.StatusInternalServerError)
			assertNothingStored(t, site, temporaryDirectory)
			assert.EqualValues(t, sizeBytes, site.storeUpload(upload).SizeBytes)
		})
	}
}

// limitFileSize makes a write fail partway, as it does on a full disk.
func limitFileSize(t *testing.T, sizeBytes uint64) (restore func()) {
	t.Helper()
	var original syscall.Rlimit
	require.NoError(t, syscall.Getrlimit(syscall.RLIMIT_FSIZE, &original))
	require.NoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &syscall.Rlimit{Cur: sizeBytes, Max: original.Max}))
	restore = func() { require.NoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &original)) }
	t.Cleanup(restore)
	return restore
}

func isolateTemporaryFiles(t *testing.T) string {
	t.Helper()
	directory := t.TempDir()
	t.Setenv("TMPDIR", directory)
	return directory
}

func assertNothingStored(t *testing.T, site *testSite, temporaryDirectory string) {
	t.Helper()
	assert.Empty(t, site.listMediaFiles())
	assert.Empty(t, listFiles(t, temporaryDirectory))
	assert.Zero(t, site.CountRows("attachments"))
	assert.Zero(t, site.CountRows("attachment_objects"))
}
