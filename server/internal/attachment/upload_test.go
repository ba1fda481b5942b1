package attachment_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestUploadDescribesTheContent(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("draft")

	stored := site.storeUpload(upload)

	assert.Equal(t, api.Attachment{
		ID: upload.id, OwnerType: "report", OwnerID: upload.ownerID, Kind: "photo", FileName: "flange.jpg",
		ObjectKey: stored.ObjectKey, Mime: "image/jpeg", SizeBytes: int64(len(upload.content)),
		Sha256: fmt.Sprintf("%x", sha256.Sum256(upload.content)), UploadState: "uploaded",
	}, stored)
}

func TestUploadRenumbersASubmittedReportWithoutANewRevision(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	original := site.createReport("submitted")

	stored := site.storeUpload(site.buildPhoto("report", original.ID))

	updated := site.getReport(original.ID)
	assert.Equal(t, []api.Attachment{stored}, updated.Attachments)
	assert.Greater(t, updated.ChangeNumber, original.ChangeNumber)
	assert.Equal(t, original.Revision, updated.Revision)
}

func TestUploadAppearsInItsInspectionItem(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	inspectionID := uuid.New()

	stored := site.storeUpload(site.buildInspectionPhoto(inspectionID))

	inspection := apitest.Decode[api.Inspection](site.Technician.Get("/inspections/"+inspectionID.String()), http.StatusOK)
	assert.Equal(t, []api.Attachment{stored}, inspection.Results[0].Attachments)
}

func TestUploadIsAcceptedAfterItsInspectionWasSubmitted(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildPhoto("inspection_item", site.CreateFailedInspection().Results[0].ID)

	upload.send(site.Technician).RequireStatus(http.StatusCreated)
}

func TestUploadToADayLogIsAcceptedAfterMidnight(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildDayLogPhoto()
	site.SetTime(site.Clock.Now().Add(24 * time.Hour))

	upload.send(site.Technician).RequireStatus(http.StatusCreated)
}

func TestRepeatedUploadStoresOneFile(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("draft")

	statusCounts := sendConcurrently(site, 6, func() testUpload { return upload })

	assert.Equal(t, map[int]int{http.StatusCreated: 6}, statusCounts)
	assert.Len(t, site.getReport(upload.ownerID).Attachments, 1)
	assert.Len(t, site.listMediaFiles(), 1)
}

func TestUploadRejectsAnIDThatHasOtherContent(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("draft")
	site.storeUpload(upload)

	upload.withSize(4096).send(site.Technician).RequireProblem(http.StatusConflict, "duplicate_id")

	assert.Equal(t, upload.content, site.Technician.Get(upload.getPath()).Body)
	assert.Len(t, site.listMediaFiles(), 1)
}

func TestCountLimitHoldsForConcurrentUploads(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("draft")

	statusCounts := sendConcurrently(site, 30, upload.withNewID)

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusUnprocessableEntity: 10}, statusCounts)
	assert.Len(t, site.listMediaFiles(), 20)
}

func TestCountLimitAppliesToEachInspectionItemAndDayLogEntry(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	results := site.CreateFailedInspection().Results
	uploads := []testUpload{
		site.buildPhoto("inspection_item", results[0].ID), site.buildPhoto("inspection_item", results[1].ID), site.buildDayLogPhoto(),
	}

	for _, upload := range uploads {
		for range 19 {
			site.InsertAttachment(api.AttachmentOwnerType(upload.ownerType), upload.ownerID)
		}
		upload.send(site.Technician).RequireStatus(http.StatusCreated)
		upload.withNewID().send(site.Technician).RequireFieldError("file", "too_many")
	}
}

func TestRepeatedUploadSucceedsAtTheCountLimit(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("draft")
	sendConcurrently(site, 19, upload.withNewID)
	stored := site.storeUpload(upload)

	assert.Equal(t, stored, site.storeUpload(upload))
}

func TestSizeLimitDependsOnTheKind(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	photo := site.buildReportPhoto("draft")
	tests := []struct {
		name           string
		kind           string
		header         []byte
		sizeBytes      int64
		expectedStatus int
	}{
		{"photo at the limit", "photo", photo.content, 20 * megabyte, http.StatusCreated},
		{"photo over the limit", "photo", photo.content, 20*megabyte + 1, http.StatusRequestEntityTooLarge},
		{"file over the limit", "file", nil, 25*megabyte + 1, http.StatusRequestEntityTooLarge},
		{"video over the file limit", "video", videoHeader, 25*megabyte + 1, http.StatusCreated},
		{"video over the limit", "video", videoHeader, 200*megabyte + 1, http.StatusRequestEntityTooLarge},
		{"large file sent as a video", "video", nil, 25*megabyte + 1, http.StatusRequestEntityTooLarge},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			upload := photo.withNewID()
			upload.kind, upload.content = test.kind, test.header

			streamUpload(t, site.Technician.WithTest(t), upload, test.sizeBytes).RequireStatus(test.expectedStatus)
		})
	}
}

func TestContentThatIsNotAPhotoIsKeptAsAFile(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("draft")
	upload.content = []byte("%PDF-1.7\n")

	stored := site.storeUpload(upload)

	assert.Equal(t, api.AttachmentKindFile, stored.Kind)
	assert.Equal(t, "application/pdf", stored.Mime)
}

func TestUploadSanitizesTheFileName(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	photo := site.buildReportPhoto("draft")
	tests := []struct{ name, fileName, expectedFileName string }{
		{"keeps letters", "Süd-07 Ölstand.jpg", "Süd-07 Ölstand.jpg"},
		{"removes directories", `C:\photos\hub.jpg`, "hub.jpg"},
		{"removes invisible characters", "hub\u202e.jpg", "hub.jpg"},
		{"replaces a name of dots", "..", "attachment.jpg"},
		{"keeps the extension of a long name", strings.Repeat("a", 300) + ".jpg", strings.Repeat("a", 146) + ".jpg"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			upload := photo.withNewID()
			upload.fileName = test.fileName

			stored := apitest.Decode[api.Attachment](upload.send(site.Technician.WithTest(t)), http.StatusCreated)

			assert.Equal(t, test.expectedFileName, stored.FileName)
		})
	}
}

func TestUploadNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("draft")
	for field := range upload.buildFields() {
		for value, expectedCode := range map[string]string{"": "required", "turbine": "invalid"} {
			t.Run(field+" "+expectedCode, func(t *testing.T) {
				fields := upload.buildFields()
				fields[field] = value

				response := site.Technician.WithTest(t).PostMultipart("/attachments", fields, upload.fileName, upload.content)

				response.RequireFieldError(field, expectedCode)
			})
		}
	}
	t.Run("file empty", func(t *testing.T) {
		upload.withSize(0).send(site.Technician.WithTest(t)).RequireFieldError("file", "empty")
	})
}

func TestOnlyTheAuthorUploads(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("submitted")
	outsider := site.CreateTechnician(site.CreateSite("Coyote Bluff", "America/Chicago").ID)

	upload.send(site.Supervisor).RequireStatus(http.StatusForbidden)
	upload.send(outsider).RequireStatus(http.StatusNotFound)

	assert.Empty(t, site.listMediaFiles())
}

// sendConcurrently returns how many responses had each status.
func sendConcurrently(site *testSite, uploadCount int, buildUpload func() testUpload) map[int]int {
	return fieldtest.CountStatuses(fieldtest.SendConcurrently(uploadCount, func(int) *apitest.Response {
		return buildUpload().send(site.Technician)
	}))
}
