package daylog

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/problem"
	"uptower/internal/sitetime"
)

// Create adds an entry to the caller's day log.
func Create(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, input api.DayLogEntryCreate, now time.Time) (api.DayLogEntry, error) {
	if err := tx.LockCallerSite(ctx, caller, input.SiteID); err != nil {
		return api.DayLogEntry{}, err
	}
	if err := tx.ValidateReference(ctx, "turbine_id", api.RecordTypeTurbine, input.TurbineID); err != nil {
		return api.DayLogEntry{}, err
	}
	startedAt, err := calculateStart(ctx, tx, input.Date, input.Time)
	if err != nil {
		return api.DayLogEntry{}, err
	}
	tx.Queue(`
		INSERT INTO day_log_entries (
			id, site_id, user_id, turbine_id, date, time, end_time, started_at, category, note,
			created_at, received_at, change_number
		) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
		input.ID, input.SiteID, caller.UserID, input.TurbineID, input.Date.Time, input.Time, input.EndTime, startedAt,
		input.Category, input.Note, changetracking.ResolveOccurredAt(input.OccurredAt, now), now, tx.NextChangeNumber())
	return Get(ctx, tx, caller, input.ID)
}

// Update edits an entry on the day on which it was written.
func Update(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.DayLogEntryUpdate, now time.Time) (api.DayLogEntry, error) {
	if err := lockEditableEntry(ctx, tx, caller, id, changetracking.ResolveOccurredAt(input.OccurredAt, now)); err != nil {
		return api.DayLogEntry{}, err
	}
	if err := tx.ValidateReference(ctx, "turbine_id", api.RecordTypeTurbine, input.TurbineID); err != nil {
		return api.DayLogEntry{}, err
	}
	startedAt, err := calculateStart(ctx, tx, input.Date, input.Time)
	if err != nil {
		return api.DayLogEntry{}, err
	}
	tx.Queue(`
		UPDATE day_log_entries SET
			turbine_id = $2, date = $3, time = $4, end_time = $5, started_at = $6, category = $7, note = $8,
			received_at = $9, change_number = $10
		WHERE id = $1`,
		id, input.TurbineID, input.Date.Time, input.Time, input.EndTime, startedAt, input.Category, input.Note,
		now, tx.NextChangeNumber())
	return Get(ctx, tx, caller, id)
}

// Delete deletes an entry on the day on which it was written.
func Delete(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, occurredAt *time.Time, now time.Time) (api.Tombstone, error) {
	if err := lockEditableEntry(ctx, tx, caller, id, changetracking.ResolveOccurredAt(occurredAt, now)); err != nil {
		return api.Tombstone{}, err
	}
	return tx.DeleteRecord(api.RecordTypeDayLog, id, caller.UserID), nil
}

func lockEditableEntry(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, occurredAt time.Time) error {
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeDayLog, id); err != nil {
		return err
	}
	entry, err := Get(ctx, tx, caller, id)
	if err != nil {
		return err
	}
	if entry.UserID != caller.UserID {
		return problem.Forbidden("only the author may change a day log entry")
	}
	return sitetime.RequireOpenDay(ctx, tx, entry.SiteID, entry.CreatedAt, occurredAt)
}

// calculateStart converts a date and time at the transaction's site to an instant.
func calculateStart(ctx context.Context, tx *changetracking.Transaction, date api.CalendarDate, timeOfDay api.TimeOfDay) (time.Time, error) {
	location, err := sitetime.LoadLocation(ctx, tx, tx.SiteID())
	if err != nil {
		return time.Time{}, err
	}
	clockTime, err := time.Parse("15:04", timeOfDay)
	if err != nil {
		return time.Time{}, err
	}
	return sitetime.ResolveLocalTime(date.Time, clockTime.Hour()*60+clockTime.Minute(), location), nil
}
