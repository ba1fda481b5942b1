// Package attachment stores the photos, videos and files of reports, inspection items and day log
// entries. An attachment is readable by whoever may read its record.
package attachment

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
)

// ownerRecord is the synchronised record that carries an attachment. For an inspection item that
// is the inspection.
type ownerRecord struct {
	Type      api.RecordType
	ID        uuid.UUID
	SiteID    uuid.UUID
	AuthorID  uuid.UUID
	CreatedAt time.Time
	// A day log entry is never submitted: like a draft, only its author and supervisors read it.
	IsSubmitted bool
}

var selectOwnerSQL = map[api.AttachmentOwnerType]string{
	api.AttachmentOwnerTypeReport: `
		SELECT 'report' AS type, id, site_id, author_id, created_at, status = 'submitted' AS is_submitted
		FROM reports WHERE id = $1 AND site_id = ANY($2)`,
	api.AttachmentOwnerTypeInspectionItem: `
		SELECT 'inspection' AS type, id, site_id, inspector_id AS author_id, started_at AS created_at,
			status = 'submitted' AS is_submitted
		FROM inspections
		WHERE id = (SELECT inspection_id FROM inspection_results WHERE id = $1) AND site_id = ANY($2)`,
	api.AttachmentOwnerTypeDayLog: `
		SELECT 'day_log' AS type, id, site_id, user_id AS author_id, created_at, false AS is_submitted
		FROM day_log_entries WHERE id = $1 AND site_id = ANY($2)`,
}

// getReadableOwner returns a 404 for a record that the caller may not read.
func getReadableOwner(ctx context.Context, querier database.Querier, caller access.Caller, attachment api.Attachment) (ownerRecord, error) {
	const resourceName = "record"
	owner, err := fieldrecord.QueryOne[ownerRecord](ctx, querier, resourceName,
		selectOwnerSQL[attachment.OwnerType], attachment.OwnerID, caller.SiteIDs)
	if err != nil {
		return ownerRecord{}, err
	}
	if !owner.IsSubmitted && owner.AuthorID != caller.UserID && !caller.IsSupervisor() {
		return ownerRecord{}, problem.NotFound(resourceName)
	}
	return owner, nil
}

// getAuthoredOwner is getReadableOwner, with a 403 for anyone but the record's author.
func getAuthoredOwner(ctx context.Context, querier database.Querier, caller access.Caller, attachment api.Attachment) (ownerRecord, error) {
	owner, err := getReadableOwner(ctx, querier, caller, attachment)
	if err == nil && owner.AuthorID != caller.UserID {
		return ownerRecord{}, problem.Forbidden("only the record's author may change its attachments")
	}
	return owner, err
}
