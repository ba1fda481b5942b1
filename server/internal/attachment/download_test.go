package attachment_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"uptower/internal/apitest"
)

func TestDownloadReturnsTheUploadedBytes(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("submitted")
	site.storeUpload(upload)

	response := site.Supervisor.Get(upload.getPath())

	assert.Equal(t, upload.content, response.Body)
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
}

func TestDownloadReturnsTheRequestedRange(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("submitted")
	site.storeUpload(upload)

	response := site.Supervisor.WithHeader("Range", "bytes=10-99").Get(upload.getPath())

	response.RequireStatus(http.StatusPartialContent)
	assert.Equal(t, upload.content[10:100], response.Body)
}

func TestDownloadStopsABrowserFromRunningTheFile(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("submitted")
	upload.kind, upload.fileName, upload.content = "file", "Süd log.html", []byte("<html><p>Controller log</p></html>")
	site.storeUpload(upload)

	header := site.Supervisor.Get(upload.getPath()).Header

	assert.Equal(t, "attachment; filename*=utf-8''S%C3%BCd%20log.html", header.Get("Content-Disposition"))
	assert.Equal(t, "default-src 'none'; sandbox", header.Get("Content-Security-Policy"))
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
}

func TestDownloadAccessFollowsTheRecord(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	colleague := site.CreateTechnician(site.ID)
	outsider := site.CreateSupervisor(site.CreateSite("Coyote Bluff", "America/Chicago").ID)
	tests := []struct {
		name           string
		upload         testUpload
		reader         *apitest.Client
		expectedStatus int
	}{
		{"colleague reads a submitted report", site.buildReportPhoto("submitted"), colleague, http.StatusOK},
		{"supervisor reads a draft", site.buildReportPhoto("draft"), site.Supervisor, http.StatusOK},
		{"supervisor reads a day log", site.buildDayLogPhoto(), site.Supervisor, http.StatusOK},
		{"colleague cannot read a draft report", site.buildReportPhoto("draft"), colleague, http.StatusNotFound},
		{"colleague cannot read a draft inspection", site.buildInspectionPhoto(uuid.New()), colleague, http.StatusNotFound},
		{"colleague cannot read a day log", site.buildDayLogPhoto(), colleague, http.StatusNotFound},
		{"another site reads nothing", site.buildReportPhoto("submitted"), outsider, http.StatusNotFound},
		{"a token is required", site.buildReportPhoto("submitted"), site.NewClient(""), http.StatusUnauthorized},
	}
	for _, test := range tests {
		site.storeUpload(test.upload)
		t.Run(test.name, func(t *testing.T) {
			test.reader.WithTest(t).Get(test.upload.getPath()).RequireStatus(test.expectedStatus)
			test.reader.WithTest(t).Get(test.upload.getPath() + "?variant=thumbnail").RequireStatus(test.expectedStatus)
		})
	}
}

func TestThumbnailIsASmallJPEG(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("submitted")
	site.storeUpload(upload)

	response := site.Technician.Get(upload.getPath() + "?variant=thumbnail")

	config, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, 640, config.Width)
}

func TestJobRendersThumbnailsBeforeTheyAreRequested(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("submitted")
	site.storeUpload(upload.withNewID().withSize(20))
	photo := site.storeUpload(upload)

	site.RunJobs()

	require.FileExists(t, filepath.Join(site.mediaDirectory, photo.ObjectKey+".thumbnail"))
}

func TestDamagedPhotoHasNoThumbnail(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("submitted").withSize(20)
	site.storeUpload(upload)

	site.Technician.Get(upload.getPath()+"?variant=thumbnail").RequireProblem(http.StatusNotFound, "not_found")
}
