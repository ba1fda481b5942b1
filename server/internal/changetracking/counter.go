package changetracking

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/problem"
)

var tableNames = map[api.RecordType]string{
	api.RecordTypeTurbine:      "turbines",
	api.RecordTypeTask:         "tasks",
	api.RecordTypeReport:       "reports",
	api.RecordTypeInspection:   "inspections",
	api.RecordTypeDayLog:       "day_log_entries",
	api.RecordTypeNotice:       "notices",
	api.RecordTypeNotification: "notifications",
}

// LockSite locks the site's counter until the transaction ends. It checks no access. Every write
// to a site's records takes this lock, so what is read afterwards needs no row lock.
func (t *Transaction) LockSite(ctx context.Context, siteID uuid.UUID) error {
	return t.lockCounter(ctx, "site", "SELECT id, 1 FROM sites WHERE id = $1", siteID)
}

// LockCallerSite is LockSite, with a 404 for a site that the caller does not have.
func (t *Transaction) LockCallerSite(ctx context.Context, caller access.Caller, siteID uuid.UUID) error {
	if err := caller.RequireSite(siteID); err != nil {
		return err
	}
	return t.LockSite(ctx, siteID)
}

// LockRecordSite is LockSite for the site of a record, with a 404 outside the caller's sites.
func (t *Transaction) LockRecordSite(ctx context.Context, caller access.Caller, recordType api.RecordType, id uuid.UUID) error {
	return t.lockCounter(ctx, string(recordType),
		"SELECT site_id, 1 FROM "+tableNames[recordType]+" WHERE id = $1 AND site_id = ANY($2)", id, caller.SiteIDs)
}

func (t *Transaction) lockCounter(ctx context.Context, resourceName, selectSiteSQL string, args ...any) error {
	if t.counterValue != 0 {
		return fmt.Errorf("lock site of %s: the transaction has already locked site %s", resourceName, t.siteID)
	}
	err := t.QueryRow(ctx, `
		WITH counter AS (
			INSERT INTO site_counters (site_id, change_number) `+selectSiteSQL+`
			ON CONFLICT (site_id) DO UPDATE SET change_number = site_counters.change_number + 1
			RETURNING site_id, change_number
		)
		INSERT INTO change_checkpoints (site_id, change_number)
		SELECT site_id, change_number FROM counter
		RETURNING site_id, change_number`, args...).Scan(&t.siteID, &t.counterValue)
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.NotFound(resourceName)
	}
	if err != nil {
		return fmt.Errorf("lock site of %s: %w", resourceName, err)
	}
	return nil
}

// SiteID returns the locked site.
func (t *Transaction) SiteID() uuid.UUID {
	return t.siteID
}

// NextChangeNumber returns the change_number for one changed record of the locked site.
func (t *Transaction) NextChangeNumber() int64 {
	if t.counterValue == 0 {
		panic("changetracking: NextChangeNumber called before the site was locked")
	}
	changeNumber := t.counterValue + t.changeCount
	t.changeCount++
	return changeNumber
}

// Renumber marks a record as changed, for a write that touches only its children.
func (t *Transaction) Renumber(recordType api.RecordType, id uuid.UUID) {
	t.Queue("UPDATE "+tableNames[recordType]+" SET change_number = $2 WHERE id = $1", id, t.NextChangeNumber())
}

// DeleteRecord replaces a record with a tombstone, which reaches ownerID and the site's
// supervisors. The record's attachments remain until their cleanup job runs.
func (t *Transaction) DeleteRecord(recordType api.RecordType, id, ownerID uuid.UUID) api.Tombstone {
	tombstone := api.Tombstone{RecordType: recordType, ID: id, SiteID: t.siteID, ChangeNumber: t.NextChangeNumber()}
	t.Queue("DELETE FROM "+tableNames[recordType]+" WHERE id = $1", id)
	t.Queue("INSERT INTO tombstones (site_id, change_number, record_type, id, owner_id) VALUES ($1, $2, $3, $4, $5)",
		tombstone.SiteID, tombstone.ChangeNumber, recordType, id, ownerID)
	return tombstone
}

// ValidateReference returns a 422 on field unless id is nil or names a record of the locked site.
func (t *Transaction) ValidateReference(ctx context.Context, field string, recordType api.RecordType, id *uuid.UUID) error {
	if id == nil {
		return nil
	}
	return t.RequireRow(ctx, problem.Invalid(field, "unavailable"),
		"SELECT FROM "+tableNames[recordType]+" WHERE id = $1 AND site_id = $2", id, t.siteID)
}

// RequireRow returns missingErr unless the query has a row.
func (t *Transaction) RequireRow(ctx context.Context, missingErr error, sql string, args ...any) error {
	var exists bool
	if err := t.QueryRow(ctx, "SELECT EXISTS ("+sql+")", args...).Scan(&exists); err != nil {
		return fmt.Errorf("check referenced row: %w", err)
	}
	if !exists {
		return missingErr
	}
	return nil
}
