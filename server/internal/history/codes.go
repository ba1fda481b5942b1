package history

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"uptower/internal/database"
)

// ListKnownCodes returns the candidates that are catalogued, or have been used at the caller's sites.
func (r Reader) ListKnownCodes(ctx context.Context, candidates []string) ([]string, error) {
	if len(candidates) == 0 {
		return nil, nil
	}
	codes, err := database.QueryAll(ctx, r.querier, pgx.RowTo[string], `
		SELECT code FROM error_code_definitions WHERE code = ANY($1)
		UNION
		SELECT code FROM unnest($1) candidate,
			LATERAL (SELECT code FROM history_codes WHERE code = candidate AND site_id = ANY($2) LIMIT 1) used`,
		candidates, r.caller.SiteIDs)
	if err != nil {
		return nil, fmt.Errorf("list known error codes: %w", err)
	}
	return codes, nil
}

// FindCataloguedCodes returns the codes whose description has every term of query. models are in
// lower case.
func (r Reader) FindCataloguedCodes(ctx context.Context, query TextQuery, models []string) ([]string, error) {
	if len(query.terms) == 0 {
		return nil, nil
	}
	codes, err := database.QueryAll(ctx, r.querier, pgx.RowTo[string], `
		SELECT DISTINCT code FROM error_code_definitions
		WHERE lower(model) = ANY($1) AND build_search_vector(description) @@ $2::tsquery`,
		models, query.formatConjunction())
	if err != nil {
		return nil, fmt.Errorf("find catalogued codes: %w", err)
	}
	return codes, nil
}
