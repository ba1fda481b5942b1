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
	"uptower/internal/mediastore"
)

const megabyte = 1 << 20

// videoHeader is the first box of an MP4 file, which is all that type detection reads.
var videoHeader = []byte("\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom")

type jsonObject = map[string]any

// testSite is a server with directory media, one site, one turbine and two people.
type testSite struct {
	*apitest.Server
	t              testing.TB
	mediaDirectory string
	siteID         uuid.UUID
	turbineID      uuid.UUID
	author         *apitest.Client
	supervisor     *apitest.Client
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
	server := apitest.NewServer(t, func(options *application.Options) { options.MediaStore = store })
	siteID := server.CreateSite("Harrow Fell", "Europe/London").ID
	site := &testSite{
		Server: server, t: t, mediaDirectory: mediaDirectory, siteID: siteID, turbineID: uuid.New(),
		author: server.CreateTechnician(siteID), supervisor: server.CreateSupervisor(siteID),
	}
	site.supervisor.Post("/turbines", jsonObject{
		"id": site.turbineID, "site_id": siteID, "tag": "T-07", "model": "MM92", "serial": "41207",
	}).RequireStatus(http.StatusCreated)
	return site
}

func (s *testSite) createReport(status string) api.Report {
	return apitest.Decode[api.Report](s.author.Post("/reports", jsonObject{
		"id": uuid.New(), "turbine_id": s.turbineID, "error_codes": []string{"E-104"}, "status": status,
		"started_at": s.Clock.Now(), "ended_at": s.Clock.Now(), "problem": "Pitch fault", "solution": "Replaced the fuse",
	}), http.StatusCreated)
}

func (s *testSite) getReport(id uuid.UUID) api.Report {
	return apitest.Decode[api.Report](s.author.Get("/reports/"+id.String()), http.StatusOK)
}

// buildReportPhoto returns an upload for a new report with the status.
func (s *testSite) buildReportPhoto(status string) testUpload {
	return s.buildPhoto("report", s.createReport(status).ID)
}

func (s *testSite) buildDayLogPhoto() testUpload {
	entryID := uuid.New()
	s.author.Post("/day-logs", jsonObject{
		"id": entryID, "site_id": s.siteID, "date": "2026-06-15", "time": "08:00", "category": "work", "note": "Yaw brake",
	}).RequireStatus(http.StatusCreated)
	return s.buildPhoto("day_log", entryID)
}

// buildInspectionPhoto returns an upload for the one item of a new draft inspection.
func (s *testSite) buildInspectionPhoto(inspectionID uuid.UUID) testUpload {
	templateID, resultID := uuid.New(), uuid.New()
	s.supervisor.Post("/templates", jsonObject{
		"id": templateID, "name": "Service", "published": true,
		"sections": []jsonObject{{"title": "Gearbox", "items": []jsonObject{{"key": "oil", "text": "Oil level", "required": true}}}},
	}).RequireStatus(http.StatusCreated)
	s.author.Post("/inspections", jsonObject{
		"id": inspectionID, "turbine_id": s.turbineID, "template_version_id": templateID, "started_at": s.Clock.Now(),
		"status": "draft", "results": []jsonObject{{"id": resultID, "item_key": "oil"}},
	}).RequireStatus(http.StatusCreated)
	return s.buildPhoto("inspection_item", resultID)
}

func (s *testSite) buildPhoto(ownerType string, ownerID uuid.UUID) testUpload {
	var content bytes.Buffer
	require.NoError(s.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 1280, 16)), nil))
	return testUpload{id: uuid.New(), ownerType: ownerType, ownerID: ownerID, kind: "photo", fileName: "flange.jpg", content: content.Bytes()}
}

func (s *testSite) storeUpload(upload testUpload) api.Attachment {
	s.t.Helper()
	return apitest.Decode[api.Attachment](upload.send(s.author), http.StatusCreated)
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
