package attachment_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestDownloadIsNeverCompressed(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("submitted")
	upload.kind, upload.fileName, upload.content = "file", "log.txt", bytes.Repeat([]byte("Pitch battery fault\n"), 1000)
	site.storeUpload(upload)

	response := site.Supervisor.WithHeader("Accept-Encoding", "gzip").Get(upload.getPath())

	require.Equal(t, upload.content, response.Body)
}
