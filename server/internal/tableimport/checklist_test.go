package tableimport_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

// draftChecklist is an unpublished version with the two items of fieldtest.BuildTemplate.
type draftChecklist struct {
	site    *fieldtest.Site
	version api.ChecklistTemplate
}

func createDraftChecklist(site *fieldtest.Site) draftChecklist {
	return draftChecklist{site, site.CreateTemplate(func(input *api.TemplateCreate) { input.Published = false })}
}

func (d draftChecklist) requestImport(content string, fields ...formFields) *apitest.Response {
	return postFile(d.site.Supervisor, "/templates/import", content, formFields{"template_version_id": d.version.ID.String()}, fields)
}

func (d draftChecklist) importItems(content string, fields ...formFields) api.ImportResult {
	return apitest.Decode[api.ImportResult](d.requestImport(content, fields...), http.StatusOK)
}

func (d draftChecklist) getSections() []api.ChecklistSection {
	return fieldtest.GetRecord[api.ChecklistTemplate](d.site.Supervisor, "/templates", d.version.ID).Sections
}

func listSummaries(result api.ImportResult) []string {
	var summaries []string
	for _, row := range result.PreviewRows {
		summaries = append(summaries, row.Summary)
	}
	return summaries
}

func TestImportChecklistItemsAppendsToSections(t *testing.T) {
	t.Parallel()
	draft := createDraftChecklist(fieldtest.NewSite(t))

	draft.importItems("Section,Item,Required,Unit,Min,Max\nnacelle,Lights work,x,,,\nGearbox,Oil pressure,,bar,1.8,3.5\n")

	sections := draft.getSections()
	require.Len(t, sections, 2)
	assert.Equal(t, api.ChecklistItem{Key: sections[0].Items[2].Key, Text: "Lights work", Required: true}, sections[0].Items[2])
	assert.Equal(t, api.ChecklistSection{Title: "Gearbox", Items: []api.ChecklistItem{
		{Key: sections[1].Items[0].Key, Text: "Oil pressure", Reading: &api.ReadingLimits{Unit: "bar", Minimum: new(1.8), Maximum: new(3.5)}},
	}}, sections[1])
}

func TestUpdatedItemKeepsItsKeyAndOtherValues(t *testing.T) {
	t.Parallel()
	draft := createDraftChecklist(fieldtest.NewSite(t))

	result := draft.importItems("Section,Item,Min,Max\nNacelle,hydraulic pressure,,210\n")

	assert.Equal(t, []string{"Nacelle\nReading: 160 to 200 bar → 160 to 210 bar"}, listSummaries(result))
	expectedLimits := &api.ReadingLimits{Unit: "bar", Minimum: new(160.0), Maximum: new(210.0)}
	assert.Equal(t, api.ChecklistItem{Key: "pressure", Text: "Hydraulic pressure", Reading: expectedLimits}, draft.getSections()[0].Items[1])
}

func TestRepeatedChecklistImportChangesNothing(t *testing.T) {
	t.Parallel()
	draft := createDraftChecklist(fieldtest.NewSite(t))
	const content = "Section,Item,Max\nBlade A,Erosion,2\nBlade B,Erosion,2\n"
	draft.importItems(content)
	expectedSections := draft.getSections()

	result := draft.importItems(content)

	assert.Equal(t, outcomeCounts{unchanged: 2}, countOutcomes(result))
	assert.Equal(t, expectedSections, draft.getSections())
}

func TestChecklistDryRunWritesNothing(t *testing.T) {
	t.Parallel()
	draft := createDraftChecklist(fieldtest.NewSite(t))

	draft.importItems("Item\nLights work\n", dryRun)

	assert.Equal(t, draft.version.Sections, draft.getSections())
}

func TestEmptySectionCellContinuesPreviousSection(t *testing.T) {
	t.Parallel()
	draft := createDraftChecklist(fieldtest.NewSite(t))

	result := draft.importItems("Section,Item\n,Radio check\nTower,Ladder\n,Lift\nHub,\n,Pitch gear\n")

	assert.Equal(t, []string{"General · Required", "Tower · Required", "Tower · Required", "Hub · Required"}, listSummaries(result))
	assert.Empty(t, result.RejectedRows)
}

func TestImportChecklistItemsReadsNumberFormats(t *testing.T) {
	t.Parallel()
	draft := createDraftChecklist(fieldtest.NewSite(t))

	for cells, expectedLimits := range map[string]string{
		"1,5;2":          "1.5 to 2",
		"0,125;1,250":    "0.125 to 1.25",
		"1,5;2.800":      "1.5 to 2800",
		"1.5;2,800":      "1.5 to 2800",
		"1 500;2.800,5":  "1500 to 2800.5",
		"−10;+1,000,000": "-10 to 1000000",
		"1.5E-03;１２":     "0.0015 to 12",
		"n/a;0":          "max 0",
	} {
		result := draft.importItems("Item;Min;Max\nTorque;"+cells, dryRun)

		assert.Equal(t, []string{"General · Required · " + expectedLimits}, listSummaries(result), cells)
	}
}

func TestNumberCellOfWorkbookIsNeverAmbiguous(t *testing.T) {
	t.Parallel()
	draft := createDraftChecklist(fieldtest.NewSite(t))

	result := draft.importItems(buildWorkbook(t, []any{"Item", "Required", "Max"}, []any{"Gap", false, 1.125}))

	assert.Equal(t, []string{"General · Optional · max 1.125"}, listSummaries(result))
}

func TestImportChecklistItemsRejectsRowWithItsCause(t *testing.T) {
	t.Parallel()
	draft := createDraftChecklist(fieldtest.NewSite(t))

	for row, expectedMessage := range map[string]string{
		";yes;1;2":         "The item is empty.",
		"Torque;maybe;;":   "“maybe” does not say whether the item is required. Write yes or no.",
		"Torque;;about 2;": "The minimum “about 2” is not a number.",
		"Torque;;1,500;":   "The minimum “1,500” can be read in two ways. Write 1500, or 1,5000 for a decimal.",
		"Torque;;;1e13":    "The maximum “1e13” is too large.",
		"Torque;;3;2":      "The maximum 2 is below the minimum 3.",
	} {
		result := draft.importItems("Item;Required;Min;Max\n" + row)

		require.Len(t, result.RejectedRows, 1, row)
		assert.Equal(t, expectedMessage, result.RejectedRows[0].Message)
	}
}

func TestImportChecklistItemsStopsAtTemplateLimits(t *testing.T) {
	t.Parallel()
	draft := createDraftChecklist(fieldtest.NewSite(t))

	assert.Equal(t, outcomeCounts{created: 1998, rejected: 2}, countOutcomes(draft.importItems(buildCSV("Item", "Bolt %d", 2000), dryRun)))
	assert.Equal(t, outcomeCounts{created: 199, rejected: 1}, countOutcomes(draft.importItems(buildCSV("Section,Item", "Flange %d,Bolts", 200))))
}

func TestImportChecklistItemsRefusesPublishedVersion(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	draftChecklist{site, site.CreateTemplate()}.requestImport("Item\nLights work\n").RequireProblem(http.StatusConflict, "template_published")
}
