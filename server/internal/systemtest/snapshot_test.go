package systemtest

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"uptower/internal/database"
)

// newSnapshotReader returns a function whose result changes with any committed insert, update or
// delete. It ignores the counters, which a refused sign-in is meant to change.
func newSnapshotReader(t *testing.T, querier database.Querier) func(*testing.T) []string {
	t.Helper()
	snapshotSQL, err := database.QueryOne(t.Context(), querier, pgx.RowTo[string], `
		SELECT string_agg(format('SELECT (%1$L, count(*), sum(xmin::text::bigint))::text FROM %1$I', tablename), ' UNION ALL ')
		FROM pg_tables
		WHERE schemaname = 'public' AND tablename NOT IN ('sign_in_failures', 'address_request_counts')`)
	require.NoError(t, err)
	return func(t *testing.T) []string {
		t.Helper()
		snapshot, err := database.QueryAll(t.Context(), querier, pgx.RowTo[string], snapshotSQL+" ORDER BY 1")
		require.NoError(t, err)
		return snapshot
	}
}
