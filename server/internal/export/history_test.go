package export_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

// csvRow maps a header to a cell.
type csvRow = map[string]string

func downloadCSV(t *testing.T, client *apitest.Client, path string) []csvRow {
	t.Helper()
	response := client.WithTest(t).Get(path)
	response.RequireStatus(http.StatusOK)
	records, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(response.Body, []byte("\ufeff")))).ReadAll()
	require.NoError(t, err)
	rows := make([]csvRow, len(records)-1)
	for rowIndex, cells := range records[1:] {
		rows[rowIndex] = csvRow{}
		for columnIndex, header := range records[0] {
			rows[rowIndex][header] = cells[columnIndex]
		}
	}
	return rows
}

func listCells(rows []csvRow, header string) []string {
	cells := make([]string, len(rows))
	for index, row := range rows {
		cells[index] = row[header]
	}
	return cells
}

// insertHistoryEntries adds search results that have no source record, which is much faster.
func insertHistoryEntries(site *fieldtest.Site, entryCount int) {
	site.Exec(`
		INSERT INTO history_entries (id, type, reference_number, site_id, turbine_id, occurred_at, title, summary, error_codes, awaiting_review, search_vector)
		SELECT gen_random_uuid(), 'task', 'TSK-' || number, $1, $2, now(), '', '', '{}', false, ''
		FROM generate_series(1, $3::integer) AS number`, site.ID, site.Turbine.ID, entryCount)
	site.Exec("ANALYZE history_entries")
}

func TestCSVHasByteOrderMarkAndWindowsLineEndings(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	response := site.Supervisor.Get("/history/csv")

	assert.Regexp(t, "^\ufeffReference,.*\r\n$", string(response.Body))
	assert.Equal(t, "attachment; filename=History.csv", response.Header.Get("Content-Disposition"))
}

func TestHistoryCSVHasCompleteReport(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	solution := strings.Repeat("Replaced the \"B\" pack, twice.\n", 20) + "Søren checked it."
	report := site.CreateReport(func(input *api.ReportCreate) {
		input.Solution, input.Parts, input.ErrorCodes = solution, new("Battery pack"), []string{"E-104", "20"}
	})

	rows := downloadCSV(t, site.Supervisor, "/history/csv")

	assert.Equal(t, []csvRow{{
		"Reference": report.ReferenceNumber, "Type": "Report", "Status": "Submitted", "Site": "North Ridge", "Turbine": "T-01",
		"Person": site.Technician.DisplayName, "Start": "2026-06-15 12:00", "End": "2026-06-15 13:00", "Timezone": "BST",
		"Minutes": "60", "Error codes": "E-104; 20", "Title or problem": report.Problem, "Details or solution": solution,
		"Parts used": "Battery pack", "Failed items": "", "Revision": "1",
	}}, rows)
}

func TestHistoryCSVListsFailedItemsOfInspection(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateFailedInspection()

	rows := downloadCSV(t, site.Supervisor, "/history/csv")

	assert.Subset(t, rows[0], csvRow{"Failed items": "1", "Details or solution": "Yaw bolts are tight: Needs repair"})
}

func TestHistoryCSVKeepsFormulaAsText(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	for _, problem := range []string{"=1+1", "+24 V missing", "-5 bar", "@hub", " =1+1", "a=b"} {
		site.CreateReport(func(input *api.ReportCreate) { input.Problem = problem })
	}

	cells := listCells(downloadCSV(t, site.Supervisor, "/history/csv"), "Title or problem")

	assert.ElementsMatch(t, []string{"'=1+1", "'+24 V missing", "'-5 bar", "'@hub", "' =1+1", "a=b"}, cells)
}

func TestHistoryCSVKeepsCodeThatExcelWouldConvertAsText(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	for _, code := range []string{"2-1", "007", "1E5", "MAR-01", "100070"} {
		site.CreateReport(func(input *api.ReportCreate) { input.ErrorCodes = []string{code} })
	}

	cells := listCells(downloadCSV(t, site.Supervisor, "/history/csv"), "Error codes")

	assert.ElementsMatch(t, []string{"'2-1", "'007", "'1E5", "'MAR-01", "100070"}, cells)
}

func TestHistoryCSVAppliesFilters(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	turbine := site.CreateTurbine("T-02")
	report := site.CreateReport().ReferenceNumber
	task := site.CreateTask(func(input *api.TaskCreate) { input.TurbineID, input.Title = turbine.ID, "Grease yaw gear" }).ReferenceNumber

	for query, expectedReferences := range map[string][]string{
		"type=task":                         {task},
		"turbine_id=" + turbine.ID.String(): {task},
		"error_code=E-104":                  {report},
		"search_text=battery":               {report},
		"start_date=2026-06-16":             {},
		"end_date=2026-06-14":               {},
	} {
		assert.Equal(t, expectedReferences, listCells(downloadCSV(t, site.Supervisor, "/history/csv?"+query), "Reference"), query)
	}
}

func TestHistoryCSVOmitsOtherSitesAndDrafts(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateDraftReport()
	site.CreateOtherSite().CreateReport()

	assert.Empty(t, downloadCSV(t, site.Supervisor, "/history/csv"))
}

func TestHistoryCSVHasEveryPage(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	insertHistoryEntries(site, 2001)

	assert.Len(t, downloadCSV(t, site.Supervisor, "/history/csv"), 2001)
}
