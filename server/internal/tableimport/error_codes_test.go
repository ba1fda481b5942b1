package tableimport_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func importErrorCodes(site *fieldtest.Site, rows string, fields ...formFields) api.ImportResult {
	response := postFile(site.Supervisor, "/error-codes/import", "Alarm Code,Description\n"+rows, formFields{"model": "MM92"}, fields)
	return apitest.Decode[api.ImportResult](response, http.StatusOK)
}

// listCatalogue returns "model|code|description" of each definition.
func listCatalogue(site *fieldtest.Site) []string {
	var entries []string
	for _, definition := range apitest.Decode[api.ReferenceData](site.Supervisor.Get("/reference-data"), http.StatusOK).ErrorCodes {
		entries = append(entries, definition.Model+"|"+definition.Code+"|"+definition.Description)
	}
	return entries
}

func TestImportErrorCodesChangesOnlyItsModel(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.DefineErrorCode("MM92", "20", "Stop")
	site.DefineErrorCode("V90", "20", "Cut-in")

	result := importErrorCodes(site, "20,Manual stop\n0,System OK\n", formFields{"model": "mm92"})

	assert.Equal(t, outcomeCounts{created: 1, updated: 1}, countOutcomes(result))
	assert.Equal(t, []string{"MM92|0|System OK", "MM92|20|Manual stop", "V90|20|Cut-in"}, listCatalogue(site))
}

func TestImportErrorCodesStoresCodesAsAppDoes(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	importErrorCodes(site, "e-104,A\n2:1,B\n30.0,C\n007,D\n")

	assert.ElementsMatch(t, []string{"MM92|E-104|A", "MM92|2-1|B", "MM92|30|C", "MM92|007|D"}, listCatalogue(site))
}

func TestImportErrorCodesRejectsInvalidRows(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	result := importErrorCodes(site, "2-1,Valid\n2:1,Repeated\nE 104,Spaced\n30,\n")

	assert.Equal(t, []api.RejectedRow{
		{RowNumber: 3, Field: "code", Code: "duplicate", Message: "“2:1” is already in row 2."},
		{RowNumber: 4, Field: "code", Code: "invalid", Message: "The code “E 104” can have only letters, digits, - and _."},
		{RowNumber: 5, Field: "description", Code: "required", Message: "The description is empty."},
	}, result.RejectedRows)
	assert.Equal(t, []string{"MM92|2-1|Valid"}, listCatalogue(site))
}

func TestRepeatedErrorCodeImportChangesNothing(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	importErrorCodes(site, "20,Manual stop\n")

	assert.Equal(t, outcomeCounts{unchanged: 1}, countOutcomes(importErrorCodes(site, "20,Manual stop\n")))
}

func TestErrorCodeDryRunWritesNothing(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	result := importErrorCodes(site, "20,Manual stop\n", dryRun)

	assert.Equal(t, 1, result.CreatedCount)
	assert.Empty(t, listCatalogue(site))
}
