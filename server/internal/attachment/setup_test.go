package attachment_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"io/fs"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/application"
	"uptower/internal/fieldtest"
	"uptower/internal/mediastore"
)

const megabyte = 1 << 20

// videoHeader is the first box of an MP4 file, which is all that type detection reads.
var videoHeader = []byte("\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom")

// testSite is a site whose server keeps media in a directory.
type testSite struct {
	*fieldtest.Site
	t              testing.TB
	mediaDirectory string
}

// testUpload is the form of one POST /attachments.
type testUpload struct {
	id        uuid.UUID
	ownerType string
	ownerID   uuid.UUID
	kind      string
	fileName  string
	content   []byte
}

func newTestSite(t testing.TB) *testSite {
	t.Helper()
	mediaDirectory := t.TempDir()
	store, err := mediastore.Open(t.Context(), mediaDirectory)
	require.NoError(t, err)
	site := fieldtest.NewSite(t, func(options *application.Options) { options.MediaStore = store })
	return &testSite{Site: site, t: t, mediaDirectory: mediaDirectory}
}

func (s *testSite) createReport(status string) api.Report {
	return s.CreateReport(func(input *api.ReportCreate) { input.Status = api.SubmissionStatus(status) })
}

func (s *testSite) getReport(id uuid.UUID) api.Report {
	return fieldtest.GetRecord[api.Report](s.Technician, "/reports", id)
}

// buildReportPhoto returns an upload for a new report with the status.
func (s *testSite) buildReportPhoto(status string) testUpload {
	return s.buildPhoto("report", s.createReport(status).ID)
}

func (s *testSite) buildDayLogPhoto() testUpload {
	return s.buildPhoto("day_log", s.CreateDayLogEntry().ID)
}

// buildInspectionPhoto returns an upload for the one item of a new draft inspection.
func (s *testSite) buildInspectionPhoto(inspectionID uuid.UUID) testUpload {
	draft := s.CreateInspection(s.CreateTemplate(), func(input *api.InspectionCreate) {
		input.ID, input.Status = inspectionID, api.SubmissionStatusDraft
	})
	return s.buildPhoto("inspection_item", draft.Results[0].ID)
}

func (s *testSite) buildPhoto(ownerType string, ownerID uuid.UUID) testUpload {
	var content bytes.Buffer
	require.NoError(s.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 1280, 16)), nil))
	return testUpload{id: uuid.New(), ownerType: ownerType, ownerID: ownerID, kind: "photo", fileName: "flange.jpg", content: content.Bytes()}
}

func (s *testSite) storeUpload(upload testUpload) api.Attachment {
	s.t.Helper()
	return apitest.Decode[api.Attachment](upload.send(s.Technician), http.StatusCreated)
}

func (s *testSite) listMediaFiles() []string {
	return listFiles(s.t, s.mediaDirectory)
}

func listFiles(t testing.TB, directory string) []string {
	t.Helper()
	var paths []string
	require.NoError(t, filepath.WalkDir(directory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

func (u testUpload) buildFields() map[string]string {
	return map[string]string{"id": u.id.String(), "owner_type": u.ownerType, "owner_id": u.ownerID.String(), "kind": u.kind}
}

func (u testUpload) send(client *apitest.Client) *apitest.Response {
	return client.PostMultipart("/attachments", u.buildFields(), u.fileName, u.content)
}

func (u testUpload) getPath() string {
	return "/attachments/" + u.id.String()
}

func (u testUpload) withNewID() testUpload {
	u.id = uuid.New()
	return u
}

// withSize pads the content with zeros.
func (u testUpload) withSize(sizeBytes int) testUpload {
	padded := make([]byte, sizeBytes)
	copy(padded, u.content)
	u.content = padded
	return u
}
