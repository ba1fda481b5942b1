// Package history searches and aggregates past work. It reads history_entries, which triggers keep
// equal to the tasks, submitted reports, submitted inspections and day log entries.
package history

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/problem"
)

const (
	itemColumns = `entry.id, entry.type, entry.reference_number, entry.site_id, entry.turbine_id,
		entry.user_id, entry.occurred_at, entry.title, entry.summary, entry.error_codes,
		entry.revision, entry.failed_item_count, entry.task_status, entry.category`
	newestFirst = ` ORDER BY entry.occurred_at DESC, entry.id DESC`
)

type sortKey struct {
	OccurredAt time.Time `json:"occurred_at"`
	ID         uuid.UUID `json:"id"`
}

type searchCursor struct {
	// Before excludes the entries at or after it.
	Before *sortKey `json:"before,omitempty"`
	// Offset is the number of ranked text matches already returned from the current batch.
	Offset int `json:"offset,omitempty"`
}

// Search returns one page of entries, newest first, or best match first when params has search
// text. Following the cursor reaches every result.
func Search(ctx context.Context, querier database.Querier, caller access.Caller, params api.SearchHistoryParams) (database.Page[api.HistoryItem], error) {
	request := database.NewPageRequest(params.Limit, params.Cursor)
	cursor, err := database.DecodeCursor[searchCursor](request.Cursor)
	if err != nil {
		return database.Page[api.HistoryItem]{}, err
	}
	if cursor == nil {
		cursor = &searchCursor{}
	}
	if cursor.Offset < 0 {
		return database.Page[api.HistoryItem]{}, problem.Invalid("cursor", "invalid")
	}

	reader, filter := NewReader(querier, caller), buildFilter(params)
	if params.SearchText != nil && strings.TrimSpace(*params.SearchText) != "" {
		return reader.pageMatches(ctx, filter, *params.SearchText, *cursor, request.Limit)
	}
	items, err := reader.listItemsBefore(ctx, filter, cursor.Before, request.Limit+1)
	if err != nil {
		return database.Page[api.HistoryItem]{}, err
	}
	return database.BuildPage(items, request.Limit, func(item api.HistoryItem) searchCursor {
		return searchCursor{Before: getSortKey(item)}
	})
}

// Reader runs queries that are limited to what one caller may read.
type Reader struct {
	querier database.Querier
	caller  access.Caller
}

// NewReader returns a Reader for the caller.
func NewReader(querier database.Querier, caller access.Caller) Reader {
	return Reader{querier: querier, caller: caller}
}

// queryRows scans the rows by column name. It uses an unnamed statement, which PostgreSQL plans
// for the actual arguments: the best index depends on how common a site, code or word is.
func queryRows[Row any](ctx context.Context, reader Reader, operation, sql string, args pgx.NamedArgs) ([]Row, error) {
	rows, err := database.QueryAll(ctx, reader.querier, pgx.RowToStructByName[Row], sql, pgx.QueryExecModeCacheDescribe, args)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", operation, err)
	}
	return rows, nil
}

func buildKeysetCondition(args pgx.NamedArgs, before *sortKey) string {
	if before == nil {
		return ""
	}
	args["before_time"], args["before_id"] = before.OccurredAt, before.ID
	return ` AND (entry.occurred_at, entry.id) < (@before_time, @before_id)`
}

func getSortKey(item api.HistoryItem) *sortKey {
	return &sortKey{OccurredAt: item.OccurredAt, ID: item.ID}
}

func buildFilter(params api.SearchHistoryParams) Filter {
	filter := Filter{
		SiteID:         params.SiteID,
		TaskID:         params.TaskID,
		StartDate:      params.StartDate,
		EndDate:        params.EndDate,
		AwaitingReview: params.AwaitingReview != nil && *params.AwaitingReview,
		IncludeDayLogs: params.IncludeDayLogs != nil && *params.IncludeDayLogs,
	}
	if params.TurbineID != nil {
		filter.TurbineIDs = []uuid.UUID{*params.TurbineID}
	}
	if params.ErrorCode != nil {
		filter.ErrorCode = *params.ErrorCode
	}
	if params.Type != nil {
		filter.Types = []api.HistoryType{*params.Type}
	}
	return filter
}
