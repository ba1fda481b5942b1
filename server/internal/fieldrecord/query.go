// Package fieldrecord holds the queries and input rules that the field record types share.
package fieldrecord

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/problem"
)

// QueryOne maps the first row to Record by column name. No row is a 404 that names resourceName.
func QueryOne[Record any](ctx context.Context, querier database.Querier, resourceName, sql string, args ...any) (Record, error) {
	record, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[Record], sql, args...)
	if errors.Is(err, pgx.ErrNoRows) {
		return record, problem.NotFound(resourceName)
	}
	if err != nil {
		return record, fmt.Errorf("query %s: %w", resourceName, err)
	}
	return record, nil
}

// QueryAll maps every row to Record by column name.
func QueryAll[Record any](ctx context.Context, querier database.Querier, sql string, args ...any) ([]Record, error) {
	records, err := database.QueryAll(ctx, querier, pgx.RowToStructByName[Record], sql, args...)
	if err != nil {
		return nil, fmt.Errorf("query %T: %w", records, err)
	}
	return records, nil
}

// QueryByIDs completes selectSQL to return the records in the order of ids, omitting missing ones.
func QueryByIDs[Record any](ctx context.Context, querier database.Querier, selectSQL string, ids []uuid.UUID) ([]Record, error) {
	if len(ids) == 0 {
		return []Record{}, nil
	}
	return QueryAll[Record](ctx, querier, selectSQL+"WHERE id = ANY($1) ORDER BY array_position($1, id)", ids)
}

// BuildAttachmentsSQL returns the SQL expression for the JSON array of one owner's attachments.
func BuildAttachmentsSQL(ownerType api.AttachmentOwnerType, ownerIDColumn string) string {
	return `(
		SELECT coalesce(json_agg(attachments ORDER BY attachments.created_at, attachments.id), '[]')
		FROM attachments WHERE owner_type = '` + string(ownerType) + `' AND owner_id = ` + ownerIDColumn + `
	)`
}
