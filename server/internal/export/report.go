package export

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/export/pdf"
	"uptower/internal/fieldrecord"
	"uptower/internal/report"
)

// ExportReport renders the current revision of a submitted report.
func (e *PDFExporter) ExportReport(ctx context.Context, caller access.Caller, id uuid.UUID, now time.Time) (File, error) {
	stored, err := report.Get(ctx, e.querier, caller, id)
	if err != nil {
		return File{}, err
	}
	header := recordHeader{
		documentTitle: "Service report", referenceNumber: stored.ReferenceNumber, status: stored.Status,
		turbineID: stored.TurbineID, taskID: stored.TaskID, review: stored.Review, userIDs: []uuid.UUID{stored.AuthorID},
	}
	return e.renderRecord(ctx, header, now, func(document *pdf.Document, record recordContext) error {
		writeReportFacts(document, record, stored)
		if err := e.writeErrorCodes(ctx, document, record.Model, stored.ErrorCodes); err != nil {
			return err
		}
		writeTextSection(document, "Problem", &stored.Problem)
		writeTextSection(document, "Solution applied", &stored.Solution)
		writeTextSection(document, "Parts used", stored.Parts)
		return e.writeReportAttachments(ctx, document, stored.Attachments)
	})
}

func writeReportFacts(document *pdf.Document, record recordContext, stored api.Report) {
	revision := fmt.Sprintf("%d, original", stored.Revision)
	if len(stored.Revisions) > 0 {
		amendedAt := stored.Revisions[len(stored.Revisions)-1].At
		revision = fmt.Sprintf("%d, amended %s", stored.Revision, amendedAt.In(record.location).Format("2 Jan 2006"))
	}
	document.WriteFacts(
		pdf.Fact{Label: "Start", Value: record.formatInstant(stored.StartedAt)},
		pdf.Fact{Label: "End", Value: record.formatInstant(stored.EndedAt)},
		pdf.Fact{Label: "Duration", Value: formatDuration(stored.EndedAt.Sub(stored.StartedAt))},
		pdf.Fact{Label: "Written by", Value: record.UserNames[stored.AuthorID]},
		record.describeReview(stored.Review),
		pdf.Fact{Label: "Revision", Value: revision},
		pdf.Fact{Label: "Task", Value: record.TaskLabel},
	)
}

func (e *PDFExporter) writeErrorCodes(ctx context.Context, document *pdf.Document, model string, codes []string) error {
	definitions, err := fieldrecord.QueryAll[struct{ Code, Description string }](ctx, e.querier, `
		SELECT reported.code, coalesce(description, '') AS description
		FROM unnest($2::text[]) WITH ORDINALITY AS reported (code, code_index)
		LEFT JOIN error_code_definitions definition ON lower(model) = lower($1) AND definition.code = reported.code
		ORDER BY code_index`, model, codes)
	if err != nil {
		return err
	}
	document.WriteHeading("Error codes")
	if len(definitions) == 0 {
		document.WriteParagraph("No code")
	}
	for _, definition := range definitions {
		document.WriteDefinition(definition.Code, definition.Description)
	}
	return nil
}

func writeTextSection(document *pdf.Document, heading string, text *string) {
	if fieldrecord.OmitBlank(text) != nil {
		document.WriteHeading(heading)
		document.WriteParagraph(*text)
	}
}

func (e *PDFExporter) writeReportAttachments(ctx context.Context, document *pdf.Document, attachments []api.Attachment) error {
	loadedPhotos, err := e.loadPhotos(ctx, attachments)
	if err != nil {
		return err
	}
	photos, omissions := loadedPhotos.splitAttachments(attachments)
	if len(photos) > 0 {
		document.WriteHeading("Photos")
		document.WritePhotos(photos)
	}
	writeTextSection(document, "Other attachments", new(strings.Join(omissions, "\n")))
	return nil
}
