package history

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"uptower/internal/database"
)

// ListKnownCodes returns the candidates that the catalogue or a readable record contains.
func (r Reader) ListKnownCodes(ctx context.Context, candidates []string) ([]string, error) {
	if len(candidates) == 0 {
		return nil, nil
	}
	condition, args := Filter{}.buildCondition(r.caller)
	args["candidates"] = candidates
	// count makes the planner use the code index. With EXISTS it expects an early hit, and reads
	// the whole table for a code that nobody has reported.
	codes, err := database.QueryAll(ctx, r.querier, pgx.RowTo[string], `
		SELECT candidate FROM unnest(@candidates::text[]) candidate
		WHERE EXISTS (SELECT FROM error_code_definitions WHERE code = candidate)
			OR (SELECT count(*) FROM history_entries entry WHERE error_codes @> ARRAY[candidate] AND `+condition+`) > 0`, args)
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
