package attachment_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDeleteRemovesAnAttachmentFromADraft(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("draft")
	site.storeUpload(upload)
	original := site.getReport(upload.ownerID)

	site.Technician.Delete(upload.getPath()).RequireStatus(http.StatusOK)

	updated := site.getReport(upload.ownerID)
	assert.Empty(t, updated.Attachments)
	assert.Greater(t, updated.ChangeNumber, original.ChangeNumber)
}

func TestDeleteSucceedsForAMissingAttachment(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)

	site.Technician.Delete("/attachments/" + uuid.NewString()).RequireStatus(http.StatusOK)
}

func TestDeleteRefusesASubmittedReport(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("submitted")
	site.storeUpload(upload)

	site.Technician.Delete(upload.getPath()).RequireProblem(http.StatusConflict, "already_submitted")
}

func TestDeleteRefusesAnyoneButTheAuthor(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildReportPhoto("draft")
	site.storeUpload(upload)

	site.Supervisor.Delete(upload.getPath()).RequireStatus(http.StatusForbidden)
}

func TestDeleteFromADayLogIsJudgedByOccurredAt(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	upload := site.buildDayLogPhoto()
	site.storeUpload(upload)
	sameDay := site.Clock.Now().Format(time.RFC3339)
	site.Clock.Advance(24 * time.Hour)
	site.Technician.RenewSession()

	site.Technician.Delete(upload.getPath()).RequireFieldError("occurred_at", "day_closed")
	site.Technician.Delete(upload.getPath() + "?occurred_at=" + sameDay).RequireStatus(http.StatusOK)
}

func TestCleanupDeletesOnlyTheFilesOfDeletedRecords(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	site.storeUpload(site.buildReportPhoto("draft"))
	site.storeUpload(site.buildDayLogPhoto())
	site.storeUpload(site.buildInspectionPhoto(uuid.New()))
	expectedFiles := site.listMediaFiles()
	upload := site.buildReportPhoto("draft")
	site.storeUpload(upload)
	site.Technician.Get(upload.getPath() + "?variant=thumbnail").RequireStatus(http.StatusOK)
	site.Technician.Delete("/reports/" + upload.ownerID.String()).RequireStatus(http.StatusOK)

	site.Clock.Advance(time.Hour)
	site.RunJobs()

	assert.Equal(t, expectedFiles, site.listMediaFiles())
	assert.Equal(t, 3, site.CountRows("attachments"))
}

func TestCleanupKeepsAnObjectThatAHandoverCopyShares(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	originalInspectionID := uuid.New()
	original := site.storeUpload(site.buildInspectionPhoto(originalInspectionID))
	handoverCopy := site.buildInspectionPhoto(uuid.New())
	site.Exec(`
		INSERT INTO attachments (id, owner_type, owner_id, kind, file_name, object_key, mime, size_bytes, sha256)
		SELECT $2, owner_type, $3, kind, file_name, object_key, mime, size_bytes, sha256 FROM attachments WHERE id = $1`,
		original.ID, handoverCopy.id, handoverCopy.ownerID)
	site.Technician.Delete("/inspections/" + originalInspectionID.String()).RequireStatus(http.StatusOK)

	site.Clock.Advance(time.Hour)
	site.RunJobs()

	assert.Equal(t, 1, site.CountRows("attachments"))
	assert.Equal(t, handoverCopy.content, site.Technician.Get(handoverCopy.getPath()).Body)
}

func TestCleanupDeletesThePartialFileOfACrashAfterAnHour(t *testing.T) {
	t.Parallel()
	site := newTestSite(t)
	site.Exec("INSERT INTO attachment_objects (object_key, created_at) VALUES ('crashed', $1)", site.Clock.Now())
	require.NoError(t, os.WriteFile(filepath.Join(site.mediaDirectory, "crashed.18c2.tmp"), []byte("partial"), 0o600))

	site.RunJobs()
	require.Len(t, site.listMediaFiles(), 1)
	site.Clock.Advance(time.Hour)
	site.RunJobs()

	assert.Empty(t, site.listMediaFiles())
}
