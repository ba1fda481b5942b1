package export_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"uptower/api"
	"uptower/internal/fieldtest"
)

// createLongInspection submits 15 items for each section. Every tenth item fails with failureNote.
func createLongInspection(site *fieldtest.Site, sectionCount int, failureNote string) (api.Inspection, []api.InspectionResultInput) {
	sections := make([]api.ChecklistSection, sectionCount)
	var results []api.InspectionResultInput
	for itemIndex := range sectionCount * 15 {
		section, key := &sections[itemIndex/15], fmt.Sprint(itemIndex)
		section.Title = fmt.Sprintf("Section %d", itemIndex/15)
		section.Items = append(section.Items, api.ChecklistItem{Key: key, Text: "Check <" + key + "> " + strings.Repeat("for wear ", itemIndex%20)})
		result := fieldtest.BuildResult(key, api.ItemResultPass)
		if itemIndex%10 == 9 {
			result.Result, result.Note = new(api.ItemResultFail), &failureNote
		}
		results = append(results, result)
	}
	template := site.CreateTemplate(func(input *api.TemplateCreate) { input.Sections = sections })
	return site.CreateInspection(template, func(input *api.InspectionCreate) { input.Results = results }), results
}

func TestInspectionPDFLeadsWithFailedItems(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	inspection := site.CreateFailedInspection()
	site.CreateTask(func(input *api.TaskCreate) {
		input.SourceInspectionID, input.SourceItemKey = &inspection.ID, new("bolts")
	})

	text := downloadPDF(t, site, "/inspections", inspection.ID).extractText()

	assert.Contains(t, text, "1 Passed 1 Failed 0 Not applicable "+
		"Failed items 1.1 Nacelle: Yaw bolts are tight Fail Needs repair Follow-up task TSK-1: Assigned All items")
}

func TestInspectionPDFShowsReadingWithItsLimits(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	template := site.CreateTemplate()

	for reading, expectedText := range map[float64]string{
		200:   "Hydraulic pressure 200 bar 160 to 200 bar Pass",
		159.5: "Hydraulic pressure 159.5 bar Out of range: 160 to 200 bar Pass",
	} {
		inspection := site.CreateInspection(template, func(input *api.InspectionCreate) {
			input.Results = append(input.Results, fieldtest.BuildResult("pressure", api.ItemResultPass))
			input.Results[1].Reading = &reading
		})

		assert.Contains(t, downloadPDF(t, site, "/inspections", inspection.ID).extractText(), expectedText)
	}
}

func TestInspectionPDFListsUnansweredOptionalItem(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	inspection := site.CreateInspection(site.CreateTemplate())

	assert.Contains(t, downloadPDF(t, site, "/inspections", inspection.ID).extractText(), "1.2 Hydraulic pressure No reading Not answered")
}

func TestInspectionPDFNamesPreviousInspectorAfterHandover(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	renameUser(site, site.Colleague, "Søren Łukasiewicz")
	inspection := site.CreateInspection(site.CreateTemplate())
	site.Exec("UPDATE inspection_results SET answered_by = $1", site.Colleague.ID)

	assert.Contains(t, downloadPDF(t, site, "/inspections", inspection.ID).extractText(), "Pass Answered by Søren Łukasiewicz")
}

func TestLongInspectionPDF(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	inspection, results := createLongInspection(site, 10, strings.Repeat("Crack along the weld. ", 80))
	for index := range 20 {
		photo := testAttachment{api.AttachmentKindPhoto, "weld.jpg", encodeJPEG(t, 8+index*8, 32)}
		uploadAttachment(site, api.AttachmentOwnerTypeInspectionItem, results[index/4*9].ID, photo)
	}

	document := downloadPDF(t, site, "/inspections", inspection.ID)
	text, pageCount, imageSizes := document.extractText(), len(document.listWordBounds()), document.listImageSizes()

	t.Run("has every item, note and photo", func(t *testing.T) {
		for itemIndex := range 150 {
			assert.Contains(t, text, fmt.Sprintf("Check <%d>", itemIndex))
		}
		assert.Equal(t, 15*80, strings.Count(text, "Crack"))
		assert.Len(t, imageSizes, 20)
	})
	t.Run("numbers every page", func(t *testing.T) {
		assert.Greater(t, pageCount, 1)
		for pageIndex := range pageCount {
			assert.Contains(t, text, fmt.Sprintf("Page %d of %d", pageIndex+1, pageCount))
		}
	})
	t.Run("clips and overlaps nothing", func(t *testing.T) {
		renderedPDF{t: t, content: document.content}.requireLegibleLayout()
	})
}

func TestInspectionPDFOmitsPhotosOfPassedItemsPastLimit(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	inspection, results := createLongInspection(site, 1, "Cracked")
	ownerType, content := api.AttachmentOwnerTypeInspectionItem, encodeJPEG(t, 8, 8)
	uploadAttachment(site, ownerType, results[0].ID, testAttachment{api.AttachmentKindPhoto, "passed.jpg", content})
	failurePhoto := uploadAttachment(site, ownerType, results[9].ID, testAttachment{api.AttachmentKindPhoto, "failed.jpg", content})
	site.Exec(`
		INSERT INTO attachments (id, owner_type, owner_id, kind, file_name, object_key, mime, size_bytes, sha256)
		SELECT gen_random_uuid(), owner_type, owner_id, kind, file_name, object_key, mime, size_bytes, sha256
		FROM attachments, generate_series(1, 199) WHERE id = $1`, failurePhoto.ID)

	document := downloadPDF(t, site, "/inspections", inspection.ID)

	assert.Len(t, document.listImageSizes(), 200)
	assert.Contains(t, document.extractText(), "Photo not included: passed.jpg")
}
