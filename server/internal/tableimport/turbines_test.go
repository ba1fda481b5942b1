package tableimport_test

import (
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

type formFields = map[string]string

var dryRun = formFields{"dry_run": "true"}

func postFile(client *apitest.Client, path, content string, fields formFields, extraFields []formFields) *apitest.Response {
	for _, extra := range extraFields {
		maps.Copy(fields, extra)
	}
	return client.PostMultipart(path, fields, "table.csv", []byte(content))
}

func requestTurbineImport(site *fieldtest.Site, content string, fields ...formFields) *apitest.Response {
	return postFile(site.Supervisor, "/turbines/import", content, formFields{"site_id": site.ID.String()}, fields)
}

func importTurbines(site *fieldtest.Site, content string, fields ...formFields) api.ImportResult {
	return apitest.Decode[api.ImportResult](requestTurbineImport(site, content, fields...), http.StatusOK)
}

// listRegister returns "tag|model|serial" of each turbine. Every test site starts with "T-01|MM92|".
func listRegister(site *fieldtest.Site) []string {
	var entries []string
	for _, turbine := range fieldtest.ListAll[api.Turbine](site.Supervisor, "/turbines?site_id="+site.ID.String()) {
		entries = append(entries, turbine.Tag+"|"+turbine.Model+"|"+turbine.Serial)
	}
	return entries
}

type outcomeCounts struct{ created, updated, unchanged, rejected int }

func countOutcomes(result api.ImportResult) outcomeCounts {
	return outcomeCounts{result.CreatedCount, result.UpdatedCount, result.UnchangedCount, result.RejectedCount}
}

func buildWorkbook(tb testing.TB, rows ...[]any) string {
	tb.Helper()
	workbook := excelize.NewFile()
	for index, row := range rows {
		require.NoError(tb, workbook.SetSheetRow("Sheet1", fmt.Sprintf("A%d", index+1), &row))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(tb, err)
	require.NoError(tb, workbook.Close())
	return content.String()
}

// buildCSV formats rowFormat with each index below rowCount.
func buildCSV(header, rowFormat string, rowCount int) string {
	lines := []string{header}
	for index := range rowCount {
		lines = append(lines, fmt.Sprintf(rowFormat, index))
	}
	return strings.Join(lines, "\n") + "\n"
}

func TestImportTurbinesCreatesAndUpdatesByTag(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	result := importTurbines(site, "Tag,Model,Serial\nt-01,MM82,91\nT-02,V90,92\n")

	assert.Equal(t, []api.PreviewRow{
		{RowNumber: 2, Action: api.PreviewRowActionUpdate, Title: "T-01", Summary: "Model: MM92 → MM82\nSerial: 91"},
		{RowNumber: 3, Action: api.PreviewRowActionCreate, Title: "T-02", Summary: "V90 · 92"},
	}, result.PreviewRows)
	assert.ElementsMatch(t, []string{"T-01|MM82|91", "T-02|V90|92"}, listRegister(site))
}

func TestImportTurbinesKeepsTagOfWindowsSemicolonFileIntact(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	importTurbines(site, "Tag;Model;Serial\r\nS\xfcd-07;E-82;\r\n")

	assert.Contains(t, listRegister(site), "Süd-07|E-82|")
}

func TestConcurrentImportsCreateOneTurbinePerTag(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	responses := fieldtest.SendConcurrently(4, func(int) *apitest.Response {
		return requestTurbineImport(site, "Tag\nT-02\nT-03\n")
	})

	assert.Equal(t, map[int]int{http.StatusOK: 4}, fieldtest.CountStatuses(responses))
	assert.ElementsMatch(t, []string{"T-01|MM92|", "T-02||", "T-03||"}, listRegister(site))
}

func TestImportedTurbinesReachDevices(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	cursor := site.PullChanges(site.Technician, "").Cursor

	importTurbines(site, "Tag,Serial\nT-01,91\nT-02,92\nT-03,93\n")

	assert.Len(t, site.PullChanges(site.Technician, cursor).Turbines, 3)
}

func TestRepeatedTurbineImportChangesNothing(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	const content = "Tag,Serial\nT-01,91\nT-02,92\n"
	importTurbines(site, content)
	cursor := site.PullChanges(site.Technician, "").Cursor

	result := importTurbines(site, content)

	assert.Equal(t, outcomeCounts{unchanged: 2}, countOutcomes(result))
	assert.Empty(t, site.PullChanges(site.Technician, cursor).Turbines)
}

func TestTurbineDryRunPredictsImportAndWritesNothing(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	const content = "Tag,Serial\nT-01,91\nT-02,92\n,93\n"

	preview := importTurbines(site, content, dryRun)

	assert.Equal(t, []string{"T-01|MM92|"}, listRegister(site))
	assert.Equal(t, importTurbines(site, content), preview)
}

func TestEmptyCellKeepsStoredModel(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	for _, cell := range []string{"", "n/a", "-"} {
		assert.Equal(t, outcomeCounts{unchanged: 1}, countOutcomes(importTurbines(site, "Tag,Model\nT-01,"+cell+"\n")), "cell %q", cell)
	}
}

func TestImportTurbinesKeepsLongSerialOfWorkbookExact(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	importTurbines(site, buildWorkbook(t, []any{"WTG", "Serial No."}, []any{"T-02", 123456789012345}))

	assert.Contains(t, listRegister(site), "T-02||123456789012345")
}

func TestImportTurbinesRejectsRowWithItsCause(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	testCases := map[string]struct{ row, expectedField, expectedMessage string }{
		"required":          {",V90,1", "tag", "The tag is empty."},
		"too_long":          {strings.Repeat("ü", 61) + ",V90,1", "tag", "The tag is longer than 60 characters."},
		"duplicate":         {"t-02,V90,1", "tag", "“t-02” is already in row 2."},
		"formula_error":     {"T-03,#N/A,1", "model", "The model shows the spreadsheet error #N/A."},
		"digits_lost":       {"T-03,V90,1.23457E+14", "serial", "The spreadsheet shortened the serial number to 1.23457E+14. Import the xlsx file, or format the column as text."},
		"converted_to_date": {"02-Jan,V90,1", "tag", "The spreadsheet turned the tag into the date 02-Jan. Format the column as text, and retype it."},
		"invalid_encoding":  {"S\ufffdd,V90,1", "tag", "The tag “S\ufffdd” has an unreadable character. Retype it, and save the file as xlsx."},
	}
	for expectedCode, testCase := range testCases {
		t.Run(expectedCode, func(t *testing.T) {
			result := importTurbines(site.WithTest(t), "Tag,Model,Serial\nT-02,V90,2\n"+testCase.row+"\n", dryRun)

			assert.Equal(t, outcomeCounts{created: 1, rejected: 1}, countOutcomes(result))
			expected := api.RejectedRow{RowNumber: 3, Field: testCase.expectedField, Code: expectedCode, Message: testCase.expectedMessage}
			assert.Equal(t, []api.RejectedRow{expected}, result.RejectedRows)
		})
	}
}

func TestPreviewListsUpdateAfterManyCreations(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	result := importTurbines(site, buildCSV("Tag,Model", "N-%d,V90", 300)+"T-01,V90\n", dryRun)

	assert.Equal(t, outcomeCounts{created: 300, updated: 1}, countOutcomes(result))
	require.Len(t, result.PreviewRows, 101)
	assert.Equal(t, "T-01", result.PreviewRows[100].Title)
}

func TestImportTurbinesFromSeveralWindFarms(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	const content = "Wind farm,Tag\nAlder,A-1\nBirch,B-1\nBIRCH,B-2\n"

	t.Run("asks for a choice in a dry run", func(t *testing.T) {
		result := importTurbines(site.WithTest(t), content, dryRun)

		assert.Equal(t, []string{"Alder", "Birch"}, result.WindFarms)
		assert.Equal(t, []string{"wind_farm"}, result.MissingFields)
		assert.Zero(t, countOutcomes(result))
	})
	t.Run("refuses an import without a choice", func(t *testing.T) {
		requestTurbineImport(site.WithTest(t), content).RequireFieldError("wind_farm", "required")
	})
	t.Run("refuses a wind farm that is not listed", func(t *testing.T) {
		requestTurbineImport(site.WithTest(t), content, formFields{"wind_farm": "Cedar"}).RequireFieldError("wind_farm", "unavailable")
	})
	t.Run("takes the rows of the chosen one", func(t *testing.T) {
		result := importTurbines(site.WithTest(t), content, dryRun, formFields{"wind_farm": "Birch"})

		assert.Equal(t, outcomeCounts{created: 2}, countOutcomes(result))
	})
	t.Run("defaults to the one with the site's name", func(t *testing.T) {
		result := importTurbines(site.WithTest(t), content+"north ridge,N-1\n", dryRun)

		assert.Equal(t, new("north ridge"), result.WindFarm)
		assert.Equal(t, outcomeCounts{created: 1}, countOutcomes(result))
	})
	t.Run("rejects a row that names none", func(t *testing.T) {
		result := importTurbines(site.WithTest(t), content+",X-1\n", dryRun, formFields{"wind_farm": "Alder"})

		assert.Equal(t, outcomeCounts{created: 1, rejected: 1}, countOutcomes(result))
	})
}

func BenchmarkImport10000Turbines(b *testing.B) {
	const turbineCount = 10_000
	workbookRows := [][]any{{"Tag", "Model", "Serial"}}
	for index := range turbineCount {
		workbookRows = append(workbookRows, []any{fmt.Sprintf("WTG-%d", index), "MM92", 93_000_000 + index})
	}
	for format, content := range map[string]string{
		"csv":  buildCSV("Tag,Model,Serial", "WTG-%[1]d,MM92,SEN %[1]d", turbineCount),
		"xlsx": buildWorkbook(b, workbookRows...),
	} {
		b.Run(format, func(b *testing.B) {
			site := fieldtest.NewSite(b)
			for b.Loop() {
				require.Equal(b, turbineCount, importTurbines(site, content).CreatedCount)

				b.StopTimer()
				site.Exec("TRUNCATE turbines CASCADE")
				b.StartTimer()
			}
		})
	}
}
