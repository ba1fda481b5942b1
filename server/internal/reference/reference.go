// Package reference assembles the rarely changing data that every device caches.
package reference

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/errorcode"
	"uptower/internal/identity"
	"uptower/internal/template"
)

const selectPeople = `
	SELECT id, display_name, role, active,
		(SELECT id FROM crews WHERE id = users.crew_id AND site_id = ANY($1)) AS crew_id,
		ARRAY(SELECT site_id FROM user_sites WHERE user_id = users.id AND site_id = ANY($1) ORDER BY site_id) AS site_ids
	FROM users
	WHERE id IN (
		SELECT user_id FROM user_sites WHERE site_id = ANY($1)
		UNION ALL
		SELECT user_id FROM former_user_sites WHERE site_id = ANY($1)
	)
	ORDER BY lower(display_name), id`

// Load returns the caller's reference data. Every list has a stable order, so that its ETag changes
// only with its content.
func Load(ctx context.Context, querier database.Querier, caller access.Caller) (data api.ReferenceData, err error) {
	batch := &pgx.Batch{}
	queueList(batch, &data.Sites, `SELECT id, name, timezone FROM sites WHERE id = ANY($1) ORDER BY lower(name), id`, caller)
	queueList(batch, &data.Crews, `SELECT id, name, site_id FROM crews WHERE site_id = ANY($1) ORDER BY lower(name), id`, caller)
	queueList(batch, &data.People, selectPeople, caller)
	if err := querier.SendBatch(ctx, batch).Close(); err != nil {
		return data, fmt.Errorf("list sites, crews and people: %w", err)
	}
	if data.User, err = identity.GetUser(ctx, querier, caller.UserID); err != nil {
		return data, err
	}
	if data.Templates, err = template.ListPublished(ctx, querier); err != nil {
		return data, err
	}
	data.ErrorCodes, err = errorcode.ListDefinitions(ctx, querier, caller)
	return data, err
}

func queueList[Item any](batch *pgx.Batch, destination *[]Item, sql string, caller access.Caller) {
	batch.Queue(sql, caller.SiteIDs).Query(func(rows pgx.Rows) (err error) {
		*destination, err = pgx.CollectRows(rows, pgx.RowToStructByName[Item])
		return err
	})
}
