package history

import (
	"context"
	"fmt"
	"strconv"

	"github.com/jackc/pgx/v5"

	"uptower/api"
)

// ListNewest returns up to limit entries, newest first.
func (r Reader) ListNewest(ctx context.Context, filter Filter, limit int) ([]api.HistoryItem, error) {
	return r.listItemsBefore(ctx, filter, nil, limit)
}

func (r Reader) listItemsBefore(ctx context.Context, filter Filter, before *sortKey, limit int) ([]api.HistoryItem, error) {
	condition, args := filter.buildCondition(r.caller)
	keysetCondition := buildKeysetCondition(args, before)
	source := `history_entries entry WHERE ` + condition + keysetCondition + newestFirst
	if filter.ErrorCode != "" && len(filter.TurbineIDs) == 0 {
		// OFFSET 0 makes the planner follow the code's entries in order, and so stop at the limit.
		args["code"] = filter.ErrorCode
		source = `(
				SELECT id, occurred_at FROM history_codes entry
				WHERE code = upper(@code) AND ` + filter.buildSiteAndDateCondition(r.caller, args) + keysetCondition + newestFirst + `
			) coded, LATERAL (SELECT * FROM history_entries WHERE id = coded.id OFFSET 0) entry
			WHERE ` + condition + ` ORDER BY coded.occurred_at DESC, coded.id DESC`
	}
	// Unless the matching entries may be rare, one plan suits all arguments. The limit is a literal,
	// because PostgreSQL does not reuse a plan whose limit is a parameter.
	mode := pgx.QueryExecModeCacheStatement
	if len(filter.Types) > 0 || filter.ErrorCode != "" || filter.AwaitingReview {
		mode = pgx.QueryExecModeCacheDescribe
	}
	rows, err := r.querier.Query(ctx, `SELECT `+itemColumns+` FROM `+source+` LIMIT `+strconv.Itoa(limit), mode, args)
	if err != nil {
		return nil, fmt.Errorf("list history entries: %w", err)
	}
	return collectItems(rows, limit)
}

// collectItems scans itemColumns. It avoids the reflection of scanning by name on the most common read.
func collectItems(rows pgx.Rows, maximumCount int) ([]api.HistoryItem, error) {
	items := make([]api.HistoryItem, 0, maximumCount)
	var item api.HistoryItem
	_, err := pgx.ForEachRow(rows, []any{
		&item.ID, &item.Type, &item.ReferenceNumber, &item.SiteID, &item.TurbineID,
		&item.UserID, &item.OccurredAt, &item.Title, &item.Summary, &item.ErrorCodes,
		&item.Revision, &item.FailedItemCount, &item.TaskStatus, &item.Category,
	}, func() error {
		items = append(items, item)
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read history entries: %w", err)
	}
	return items, nil
}
