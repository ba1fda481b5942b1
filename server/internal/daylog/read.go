// Package daylog stores what each person did during the day.
package daylog

import (
	"context"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
)

var selectEntriesSQL = `
	SELECT id, site_id, user_id, turbine_id, to_json(date) AS date,
		to_char(time, 'HH24:MI') AS time, to_char(end_time, 'HH24:MI') AS end_time,
		category, note, created_at, received_at, change_number,
		` + fieldrecord.BuildAttachmentsSQL(api.AttachmentOwnerTypeDayLog, "day_log_entries.id") + ` AS attachments
	FROM day_log_entries `

type sortKey struct {
	Time string
	ID   uuid.UUID
}

// Get returns an entry of the caller's sites. It is visible to its author and to supervisors.
func Get(ctx context.Context, querier database.Querier, caller access.Caller, id uuid.UUID) (api.DayLogEntry, error) {
	return fieldrecord.QueryOne[api.DayLogEntry](ctx, querier, string(api.RecordTypeDayLog),
		selectEntriesSQL+"WHERE id = $1 AND site_id = ANY($2) AND (user_id = $3 OR $4)",
		id, caller.SiteIDs, caller.UserID, caller.IsSupervisor())
}

// ListByIDs returns the entries in the order of ids. It checks no access.
func ListByIDs(ctx context.Context, querier database.Querier, ids []uuid.UUID) ([]api.DayLogEntry, error) {
	return fieldrecord.QueryByIDs[api.DayLogEntry](ctx, querier, selectEntriesSQL, ids)
}

// List pages the entries of one person and date that the caller may read, earliest first.
func List(ctx context.Context, querier database.Querier, caller access.Caller, params api.ListDayLogEntriesParams) (database.Page[api.DayLogEntry], error) {
	request := database.NewPageRequest(params.Limit, params.Cursor)
	after, err := database.DecodeCursor[sortKey](request.Cursor)
	if err != nil {
		return database.Page[api.DayLogEntry]{}, err
	}
	if after == nil {
		after = &sortKey{}
	}
	entries, err := fieldrecord.QueryAll[api.DayLogEntry](ctx, querier, selectEntriesSQL+`
		WHERE user_id = $1 AND date = $2 AND site_id = ANY($3) AND (user_id = $4 OR $5)
			AND (to_char(time, 'HH24:MI'), id) > ($6, $7)
		ORDER BY time, id LIMIT $8`,
		params.UserID, params.Date.Time, caller.SiteIDs, caller.UserID, caller.IsSupervisor(),
		after.Time, after.ID, request.Limit+1)
	if err != nil {
		return database.Page[api.DayLogEntry]{}, err
	}
	return database.BuildPage(entries, request.Limit, func(entry api.DayLogEntry) sortKey {
		return sortKey{Time: entry.Time, ID: entry.ID}
	})
}
