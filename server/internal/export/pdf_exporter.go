package export

import (
	"context"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/export/pdf"
	"uptower/internal/fieldrecord"
	"uptower/internal/mediastore"
	"uptower/internal/problem"
)

// With maxPhotoCount, this bounds the memory that PDFs take. Further requests wait.
const maxConcurrentRenderCount = 2

// PDFExporter renders reports and inspections.
type PDFExporter struct {
	querier     database.Querier
	mediaStore  *mediastore.Store
	renderSlots *semaphore.Weighted
}

// NewPDFExporter returns an exporter that reads photos from mediaStore.
func NewPDFExporter(querier database.Querier, mediaStore *mediastore.Store) *PDFExporter {
	return &PDFExporter{querier: querier, mediaStore: mediaStore, renderSlots: semaphore.NewWeighted(maxConcurrentRenderCount)}
}

// recordHeader is what a report and an inspection have in common.
type recordHeader struct {
	documentTitle   string
	referenceNumber string
	status          api.SubmissionStatus
	turbineID       uuid.UUID
	taskID          *uuid.UUID
	review          *api.Review
	// userIDs are the people whom the document names, besides the reviewer.
	userIDs []uuid.UUID
}

// recordContext resolves the IDs of a recordHeader.
type recordContext struct {
	SiteName  string
	Timezone  string
	Tag       string
	Model     string
	Serial    string
	TaskLabel string
	UserNames map[uuid.UUID]string

	location *time.Location
}

// renderRecord writes the opening that both documents share, and lets writeBody add the rest.
func (e *PDFExporter) renderRecord(ctx context.Context, header recordHeader, now time.Time, writeBody func(*pdf.Document, recordContext) error) (File, error) {
	if header.status != api.SubmissionStatusSubmitted {
		return File{}, problem.Invalid("status", "not_submitted")
	}
	if err := e.renderSlots.Acquire(ctx, 1); err != nil {
		return File{}, err
	}
	defer e.renderSlots.Release(1)

	record, err := e.loadRecordContext(ctx, header)
	if err != nil {
		return File{}, err
	}
	document, err := pdf.NewDocument(pdf.Metadata{
		Title:     header.documentTitle + " " + header.referenceNumber + " · " + record.Tag + " · " + record.SiteName,
		Footer:    header.referenceNumber + " · Exported from Uptower on " + record.formatInstant(now) + " · Times are local to the site",
		CreatedAt: now,
	})
	if err != nil {
		return File{}, err
	}
	document.WriteHero(pdf.Hero{Overline: header.referenceNumber, Title: header.documentTitle, Subtitle: record.Tag + " · " + record.SiteName})
	document.WriteFacts(
		pdf.Fact{Label: "Turbine", Value: record.Tag},
		pdf.Fact{Label: "Model", Value: record.Model},
		pdf.Fact{Label: "Serial number", Value: record.Serial},
	)
	if err := writeBody(document, record); err != nil {
		return File{}, err
	}
	content, err := document.Encode()
	return File{Name: header.referenceNumber + ".pdf", MIMEType: "application/pdf", Content: content}, err
}

func (e *PDFExporter) loadRecordContext(ctx context.Context, header recordHeader) (recordContext, error) {
	userIDs := header.userIDs
	if header.review != nil {
		userIDs = append(userIDs, header.review.ByUser)
	}
	record, err := fieldrecord.QueryOne[recordContext](ctx, e.querier, "turbine", `
		SELECT sites.name AS site_name, timezone, tag, model, serial,
			coalesce((SELECT reference_number || ' · ' || title FROM tasks WHERE id = $2), '') AS task_label,
			(SELECT json_object_agg(id, display_name) FROM users WHERE id = ANY($3)) AS user_names
		FROM turbines JOIN sites ON sites.id = site_id
		WHERE turbines.id = $1`, header.turbineID, header.taskID, userIDs)
	if err != nil {
		return record, err
	}
	record.location, err = time.LoadLocation(record.Timezone)
	return record, err
}

// formatInstant names the zone, which tells the two occurrences of a repeated hour apart.
func (r recordContext) formatInstant(instant time.Time) string {
	localTime := instant.In(r.location)
	return localTime.Format("2 Jan 2006, 15:04 ") + formatZone(localTime)
}

// describeReview omits the reviewer's note, which is addressed to the author.
func (r recordContext) describeReview(review *api.Review) pdf.Fact {
	if review == nil {
		return pdf.Fact{Label: "Review", Value: "Not reviewed yet"}
	}
	return pdf.Fact{
		Label: reviewDecisionLabels[review.Decision] + " by",
		Value: r.UserNames[review.ByUser] + ", " + review.At.In(r.location).Format("2 Jan 2006"),
	}
}
