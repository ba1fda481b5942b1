package export_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestReportPDFHasEveryField(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	renameUser(site, site.Technician, "Søren Łukasiewicz")
	site.DefineErrorCode("mm92", "E-104", "Pitch battery fault")
	site.DefineErrorCode("V90", "E-104", "Meaning on another model")
	task := site.CreateTask()
	report := site.CreateReport(func(input *api.ReportCreate) { input.TaskID, input.Parts = &task.ID, new(`1 × pack (24 V) \ {nb}`) })

	text := downloadPDF(t, site, "/reports", report.ID).extractText()

	assert.Equal(t, strings.Join([]string{
		"RPT-1 Service report T-01 · North Ridge", "Turbine T-01 Model MM92",
		"Start 15 Jun 2026, 12:00 BST End 15 Jun 2026, 13:00 BST Duration 1 h",
		"Written by Søren Łukasiewicz Review Not reviewed yet Revision 1, original", "Task TSK-1 · Pitch fault",
		"Error codes E-104 Pitch battery fault", "Problem Pitch battery voltage low",
		"Solution applied Replaced the battery", `Parts used 1 × pack (24 V) \ {nb}`,
		"RPT-1 · Exported from Uptower on 15 Jun 2026, 13:00 BST · Times are local to the site Page 1 of 1",
	}, " "), text)
}

func TestReportPDFShowsCurrentRevisionAndReviewer(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport()
	path := "/reports/" + report.ID.String()
	site.Technician.Put(path, api.ReportUpdate{
		TurbineID: report.TurbineID, ErrorCodes: report.ErrorCodes, StartedAt: report.StartedAt, EndedAt: report.EndedAt,
		Solution: "Replaced the charger", Status: report.Status, Revision: 1,
	}).RequireStatus(http.StatusOK)
	site.Supervisor.Put(path+"/review", map[string]any{"decision": "reviewed", "revision": 2}).RequireStatus(http.StatusOK)

	text := downloadPDF(t, site, "/reports", report.ID).extractText()

	assert.Contains(t, text, "Reviewed by "+site.Supervisor.DisplayName+", 15 Jun 2026 Revision 2, amended 15 Jun 2026")
	assert.Contains(t, text, "Solution applied Replaced the charger")
}

func TestPDFAndCSVAgreeAcrossDaylightSavingChange(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		timezone     string
		startedAt    time.Time
		expectedText string
		expectedRow  csvRow
	}{
		"clocks go back": {
			"Europe/London", time.Date(2025, 10, 26, 0, 45, 0, 0, time.UTC),
			"Start 26 Oct 2025, 01:45 BST End 26 Oct 2025, 01:15 GMT Duration 30 min",
			csvRow{"Start": "2025-10-26 01:45", "End": "2025-10-26 01:15", "Timezone": "BST to GMT", "Minutes": "30"},
		},
		"clocks go forward in a zone without abbreviations": {
			"America/Santiago", time.Date(2025, 9, 7, 3, 45, 0, 0, time.UTC),
			"Start 6 Sep 2025, 23:45 UTC-04:00 End 7 Sep 2025, 01:15 UTC-03:00 Duration 30 min",
			csvRow{"Start": "2025-09-06 23:45", "End": "2025-09-07 01:15", "Timezone": "UTC-04:00 to UTC-03:00", "Minutes": "30"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			site := fieldtest.NewSite(t)
			site.SetTimezone(testCase.timezone)
			report := site.CreateReport(func(input *api.ReportCreate) {
				input.StartedAt, input.EndedAt = testCase.startedAt, testCase.startedAt.Add(30*time.Minute)
			})

			assert.Contains(t, downloadPDF(t, site, "/reports", report.ID).extractText(), testCase.expectedText)
			assert.Subset(t, downloadCSV(t, site.Supervisor, "/history/csv")[0], testCase.expectedRow)
		})
	}
}

func TestReportPDFSpellsOutCharactersThatFontLacks(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport(func(input *api.ReportCreate) { input.Solution = "Δp 0.2 µm Привет 👍 風" })

	text := downloadPDF(t, site, "/reports", report.ID).extractText()

	assert.Contains(t, text, "Δp 0.2 µm Привет [thumbs up sign] [U+98A8]")
	assert.Contains(t, text, "Characters that this document’s font lacks are shown in square brackets")
}

func TestReportPDFKeepsLongestValuesInsideMargins(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	renameUser(site, site.Technician, strings.Repeat("W", 120))
	site.Exec("UPDATE sites SET name = repeat('W', 120)")
	site.Exec("UPDATE turbines SET tag = repeat('W', 60), model = repeat('W', 120), serial = repeat('W', 120)")
	report := site.CreateReport(func(input *api.ReportCreate) {
		input.Problem, input.Solution = strings.Repeat("Q", 4000), strings.Repeat("Tightened.\n", 200)
	})

	document := downloadPDF(t, site, "/reports", report.ID)

	document.requireLegibleLayout()
	assert.Equal(t, 4000, strings.Count(document.extractText(), "Q"))
	assert.Equal(t, 200, strings.Count(document.extractText(), "Tightened."))
}

func TestReportPDFShowsPhotoUprightAndDownscaled(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport()
	// An APP1 segment whose only tag is Orientation (0x0112) = 8, a quarter turn anticlockwise.
	const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x08\x00\x00\x00\x00\x00\x00"
	photo := slices.Insert(encodeJPEG(t, 1280, 320), 2, []byte(exifSegment)...)
	uploadAttachment(site, api.AttachmentOwnerTypeReport, report.ID, testAttachment{api.AttachmentKindPhoto, "hub.jpg", photo})

	assert.Equal(t, []string{"160x640"}, downloadPDF(t, site, "/reports", report.ID).listImageSizes())
}

func TestReportPDFNamesAttachmentsThatItCannotShow(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport()
	uploadAttachment(site, api.AttachmentOwnerTypeReport, report.ID, testAttachment{api.AttachmentKindFile, "alarms.txt", []byte("E-104")})
	uploadAttachment(site, api.AttachmentOwnerTypeReport, report.ID, testAttachment{api.AttachmentKindPhoto, "truncated.jpg", encodeJPEG(t, 64, 64)[:200]})
	site.InsertAttachment(api.AttachmentOwnerTypeReport, report.ID)

	text := downloadPDF(t, site, "/reports", report.ID).extractText()

	assert.Contains(t, text, "File not included: alarms.txt")
	assert.Contains(t, text, "Photo not included: truncated.jpg")
	assert.Contains(t, text, "Photo not included: bolts.jpg")
}

func TestConcurrentPDFRequestsAllSucceed(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	path := "/reports/" + site.CreateReport().ID.String() + "/pdf"

	responses := fieldtest.SendConcurrently(4, func(int) *apitest.Response { return site.Colleague.Get(path) })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, fieldtest.CountStatuses(responses))
}

func TestDraftHasNoPDF(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	site.Technician.Get("/reports/"+site.CreateDraftReport().ID.String()+"/pdf").RequireFieldError("status", "not_submitted")
	site.Technician.Get("/inspections/"+site.CreateDraftInspection(nil).ID.String()+"/pdf").RequireFieldError("status", "not_submitted")
}

func TestPDFOfOtherSiteIsNotFound(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSupervisor := site.CreateOtherSite().Supervisor

	otherSupervisor.Get("/reports/" + site.CreateReport().ID.String() + "/pdf").RequireStatus(http.StatusNotFound)
	otherSupervisor.Get("/inspections/" + site.CreateFailedInspection().ID.String() + "/pdf").RequireStatus(http.StatusNotFound)
}
