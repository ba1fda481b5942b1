package export

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/export/pdf"
	"uptower/internal/fieldrecord"
	"uptower/internal/inspection"
	"uptower/internal/template"
)

// ExportInspection renders a submitted inspection: its failed items first, then the whole checklist.
func (e *PDFExporter) ExportInspection(ctx context.Context, caller access.Caller, id uuid.UUID, now time.Time) (File, error) {
	stored, err := inspection.Get(ctx, e.querier, caller, id)
	if err != nil {
		return File{}, err
	}
	checklist, err := template.Get(ctx, e.querier, caller, stored.TemplateVersionID)
	if err != nil {
		return File{}, err
	}
	header := recordHeader{
		documentTitle: "Inspection report", referenceNumber: stored.ReferenceNumber, status: stored.Status,
		turbineID: stored.TurbineID, taskID: stored.TaskID, review: stored.Review, userIDs: []uuid.UUID{stored.InspectorID},
	}
	for _, result := range stored.Results {
		header.userIDs = append(header.userIDs, result.AnsweredBy)
	}
	sections := joinAnswers(checklist.Sections, stored.Results)
	items := slices.Concat(sections...)

	return e.renderRecord(ctx, header, now, func(document *pdf.Document, record recordContext) error {
		photos, err := e.loadPhotos(ctx, listAttachmentsInDocumentOrder(items))
		if err != nil {
			return err
		}
		followUps, err := e.loadFollowUps(ctx, id)
		if err != nil {
			return err
		}
		rows := itemRowBuilder{inspectorID: stored.InspectorID, userNames: record.UserNames, photos: photos, followUps: followUps}
		writeInspectionFacts(document, record, stored, checklist)
		document.WriteCounts(countResults(items)...)
		writeFailedItems(document, rows, items)
		writeChecklist(document, rows, checklist, sections)
		return nil
	})
}

func writeInspectionFacts(document *pdf.Document, record recordContext, stored api.Inspection, checklist api.ChecklistTemplate) {
	document.WriteFacts(
		pdf.Fact{Label: "Checklist", Value: fmt.Sprintf("%s, version %d", checklist.Name, checklist.Version)},
		pdf.Fact{Label: "Started", Value: record.formatInstant(stored.StartedAt)},
		pdf.Fact{Label: "Submitted", Value: record.formatInstant(*stored.SubmittedAt)},
		pdf.Fact{Label: "Inspector", Value: record.UserNames[stored.InspectorID]},
		record.describeReview(stored.Review),
		pdf.Fact{Label: "Task", Value: record.TaskLabel},
	)
}

func countResults(items []answeredItem) []pdf.Count {
	itemCounts := map[api.ItemResult]int{}
	for _, item := range items {
		itemCounts[item.getResult()]++
	}
	failedCount := pdf.Count{Label: "Failed", Value: itemCounts[api.ItemResultFail]}
	if failedCount.Value > 0 {
		failedCount.Tone = pdf.ToneDanger
	}
	counts := []pdf.Count{
		{Label: "Passed", Value: itemCounts[api.ItemResultPass], Tone: pdf.ToneSuccess},
		failedCount,
		{Label: "Not applicable", Value: itemCounts[api.ItemResultNa]},
	}
	if itemCounts[noResult] > 0 {
		counts = append(counts, pdf.Count{Label: "Not answered", Value: itemCounts[noResult]})
	}
	return counts
}

func writeFailedItems(document *pdf.Document, rows itemRowBuilder, items []answeredItem) {
	if slices.ContainsFunc(items, answeredItem.isFailed) {
		document.WriteHeading("Failed items")
	}
	for _, item := range items {
		if item.isFailed() {
			row := rows.buildDetailedRow(item)
			// Sections repeat items: "Leading edge" needs its "Blade B".
			row.Text = item.sectionTitle + ": " + row.Text
			document.WriteRow(row)
		}
	}
}

func writeChecklist(document *pdf.Document, rows itemRowBuilder, checklist api.ChecklistTemplate, sections [][]answeredItem) {
	document.WriteHeading("All items")
	for sectionIndex, items := range sections {
		if len(items) > 0 {
			document.WriteSubheading(fmt.Sprintf("%d. %s", sectionIndex+1, checklist.Sections[sectionIndex].Title))
		}
		for _, item := range items {
			if item.isFailed() {
				row := buildSummaryRow(item)
				row.Captions = []string{"Details are under “Failed items”."}
				document.WriteRow(row)
			} else {
				document.WriteRow(rows.buildDetailedRow(item))
			}
		}
	}
}

// listAttachmentsInDocumentOrder also gives the photos of failed items priority under maxPhotoCount.
func listAttachmentsInDocumentOrder(items []answeredItem) []api.Attachment {
	var failedItemAttachments, otherAttachments []api.Attachment
	for _, item := range items {
		if item.isFailed() {
			failedItemAttachments = append(failedItemAttachments, item.answer.Attachments...)
		} else {
			otherAttachments = append(otherAttachments, item.answer.Attachments...)
		}
	}
	return append(failedItemAttachments, otherAttachments...)
}

// loadFollowUps returns a line for each follow-up task, by item key.
func (e *PDFExporter) loadFollowUps(ctx context.Context, inspectionID uuid.UUID) (map[string][]string, error) {
	type followUp struct {
		SourceItemKey   string
		ReferenceNumber string
		Status          api.TaskStatus
	}
	tasks, err := fieldrecord.QueryAll[followUp](ctx, e.querier,
		"SELECT source_item_key, reference_number, status FROM tasks WHERE source_inspection_id = $1 ORDER BY created_at", inspectionID)
	lines := map[string][]string{}
	for _, task := range tasks {
		line := fmt.Sprintf("Follow-up task %s: %s", task.ReferenceNumber, taskStatusLabels[task.Status])
		lines[task.SourceItemKey] = append(lines[task.SourceItemKey], line)
	}
	return lines, err
}
