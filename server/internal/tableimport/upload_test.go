package tableimport_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"uptower/api"
	"uptower/internal/fieldtest"
)

func TestImportSuggestsMapping(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	for header, expectedMapping := range map[string]map[string]string{
		"Wind Farm,Alternative Title,Title,Identity,Model": {"wind_farm": "Wind Farm", "tag": "Title", "serial": "Identity", "model": "Model"},
		"Wind_turbine_name,Tower type,Site elevation":      {"tag": "Wind_turbine_name"},
		"TURBINE TYPE,TURBINE,S/N":                         {"model": "TURBINE TYPE", "tag": "TURBINE", "serial": "S/N"},
	} {
		assert.Equal(t, expectedMapping, importTurbines(site, header+"\n1,2,3\n", dryRun).ColumnMapping)
	}
}

func TestDryRunListsColumnsAndMissingFields(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	result := importTurbines(site, "Kennung,Model\nA-1,V90\nA-2,V90\n", dryRun)

	assert.Equal(t, []string{"tag"}, result.MissingFields)
	assert.Equal(t, []api.ImportColumn{
		{Header: "Kennung", SampleValues: []string{"A-1", "A-2"}},
		{Header: "Model", SampleValues: []string{"V90"}},
	}, result.Columns)
}

func TestColumnMappingReplacesWholeSuggestion(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	importTurbines(site, "Tag,Kennung,Model\nT-02,A-1,V90\n", formFields{"column_mapping": `{"tag": "Kennung"}`})

	assert.ElementsMatch(t, []string{"T-01|MM92|", "A-1||"}, listRegister(site))
}

func TestImportRefusesInvalidRequest(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	const validContent = "Tag\nT-02\n"
	testCases := []struct {
		expectedField, expectedCode string
		content                     string
		fields                      formFields
	}{
		{"file", "no_rows", "Tag\n", nil},
		{"file", "malformed", "Tag\n\"T-02\nT-03\n", nil},
		{"file", "unsupported_format", "\xd0\xcf\x11\xe0\x00\x00", nil},
		{"file", "too_many_rows", buildCSV("Tag", "N-%d", 50_001), nil},
		{"tag", "required", "Kennung\nA-1\n", nil},
		{"site_id", "invalid", validContent, formFields{"site_id": "north"}},
		{"dry_run", "invalid", validContent, formFields{"dry_run": "yes"}},
		{"column_mapping", "invalid", validContent, formFields{"column_mapping": "[]"}},
		{"column_mapping", "unknown_field", validContent, formFields{"column_mapping": `{"colour": "Tag"}`}},
		{"column_mapping", "unknown_column", validContent, formFields{"column_mapping": `{"tag": "Name"}`}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expectedField+" "+testCase.expectedCode, func(t *testing.T) {
			response := requestTurbineImport(site.WithTest(t), testCase.content, testCase.fields)

			response.RequireFieldError(testCase.expectedField, testCase.expectedCode)
			assert.Equal(t, 1, site.CountRows("turbines"))
		})
	}
}

func TestImportRefusesFileOver10Megabytes(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	requestTurbineImport(site, strings.Repeat("x", 10<<20+1)).RequireProblem(http.StatusRequestEntityTooLarge, "too_large")
}

func TestImportCountsEveryRejectionAndListsFirst1000(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	result := importTurbines(site, buildCSV("Tag,Serial", ",%d", 1001))

	assert.Equal(t, 1001, result.RejectedCount)
	assert.Len(t, result.RejectedRows, 1000)
}

func TestTurbineImportNeedsSupervisorOfSite(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	fields := formFields{"site_id": site.ID.String(), "dry_run": "true"}

	postFile(site.Technician, "/turbines/import", "Tag\nT-02\n", fields, nil).RequireStatus(http.StatusForbidden)
	postFile(site.CreateOtherSite().Supervisor, "/turbines/import", "Tag\nT-02\n", fields, nil).RequireStatus(http.StatusNotFound)
}
