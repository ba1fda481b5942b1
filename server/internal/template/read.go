// Package template stores checklist templates. They belong to the whole installation, and reach
// devices as reference data.
package template

import (
	"context"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
)

const (
	columnsSQL         = "id, template_id, version, name, sections, published, archived, updated_at"
	selectTemplatesSQL = "SELECT " + columnsSQL + " FROM checklist_templates "
)

type sortKey struct {
	TemplateID uuid.UUID
	Version    int
}

// Get returns one version. An unpublished one is visible only to supervisors.
func Get(ctx context.Context, querier database.Querier, caller access.Caller, id uuid.UUID) (api.ChecklistTemplate, error) {
	return queryVersion(ctx, querier, selectTemplatesSQL+"WHERE id = $1 AND (published OR $2)", id, caller.IsSupervisor())
}

// ListPublished returns every published version, including the superseded and archived ones that
// past inspections refer to.
func ListPublished(ctx context.Context, querier database.Querier) ([]api.ChecklistTemplate, error) {
	return fieldrecord.QueryAll[api.ChecklistTemplate](ctx, querier, selectTemplatesSQL+"WHERE published ORDER BY template_id, version")
}

// List pages the versions that the caller may read, by template and version.
func List(ctx context.Context, querier database.Querier, caller access.Caller, request database.PageRequest) (database.Page[api.ChecklistTemplate], error) {
	after, err := database.DecodeCursor[sortKey](request.Cursor)
	if err != nil {
		return database.Page[api.ChecklistTemplate]{}, err
	}
	if after == nil {
		after = &sortKey{}
	}
	versions, err := fieldrecord.QueryAll[api.ChecklistTemplate](ctx, querier, selectTemplatesSQL+`
		WHERE (published OR $1) AND (template_id, version) > ($2, $3::bigint)
		ORDER BY template_id, version LIMIT $4`,
		caller.IsSupervisor(), after.TemplateID, after.Version, request.Limit+1)
	if err != nil {
		return database.Page[api.ChecklistTemplate]{}, err
	}
	return database.BuildPage(versions, request.Limit, func(version api.ChecklistTemplate) sortKey {
		return sortKey{TemplateID: version.TemplateID, Version: version.Version}
	})
}

func queryVersion(ctx context.Context, querier database.Querier, sql string, args ...any) (api.ChecklistTemplate, error) {
	return fieldrecord.QueryOne[api.ChecklistTemplate](ctx, querier, "template", sql, args...)
}
