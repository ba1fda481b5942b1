// Package turbine maintains the turbine register.
package turbine

import (
	"context"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
)

const selectTurbinesSQL = `
	SELECT id, site_id, tag, model, serial, status, change_number,
		(
			SELECT coalesce(json_agg(latest_readings ORDER BY template_id, item_key), '[]')
			FROM latest_readings WHERE turbine_id = turbines.id
		) AS latest_readings
	FROM turbines `

type sortKey struct {
	SiteID uuid.UUID
	Tag    string
}

// Get returns a turbine of the caller's sites.
func Get(ctx context.Context, querier database.Querier, caller access.Caller, id uuid.UUID) (api.Turbine, error) {
	return fieldrecord.QueryOne[api.Turbine](ctx, querier, "turbine",
		selectTurbinesSQL+"WHERE id = $1 AND site_id = ANY($2)", id, caller.SiteIDs)
}

// ListByIDs returns the turbines in the order of ids. It checks no access.
func ListByIDs(ctx context.Context, querier database.Querier, ids []uuid.UUID) ([]api.Turbine, error) {
	return fieldrecord.QueryByIDs[api.Turbine](ctx, querier, selectTurbinesSQL, ids)
}

// List pages the caller's turbines by site and tag.
func List(ctx context.Context, querier database.Querier, caller access.Caller, params api.ListTurbinesParams) (database.Page[api.Turbine], error) {
	request := database.NewPageRequest(params.Limit, params.Cursor)
	after, err := database.DecodeCursor[sortKey](request.Cursor)
	if err != nil {
		return database.Page[api.Turbine]{}, err
	}
	if after == nil {
		after = &sortKey{}
	}
	turbines, err := fieldrecord.QueryAll[api.Turbine](ctx, querier, selectTurbinesSQL+`
		WHERE site_id = ANY($1) AND (site_id, lower(tag)) > ($2, lower($3))
		ORDER BY site_id, lower(tag) LIMIT $4`,
		caller.FilterSites(params.SiteID), after.SiteID, after.Tag, request.Limit+1)
	if err != nil {
		return database.Page[api.Turbine]{}, err
	}
	return database.BuildPage(turbines, request.Limit, func(turbine api.Turbine) sortKey {
		return sortKey{SiteID: turbine.SiteID, Tag: turbine.Tag}
	})
}
