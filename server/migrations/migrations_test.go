package migrations_test

import (
	"errors"
	"fmt"
	"io/fs"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"uptower/internal/database"
	"uptower/internal/databasetest"
	"uptower/migrations"
)

func listFileNames(t *testing.T, pattern string) []string {
	t.Helper()
	fileNames, err := fs.Glob(migrations.Files, pattern)
	require.NoError(t, err)
	return fileNames
}

// listSchemaObjects omits extensions, which stay installed because an administrator may own them.
func listSchemaObjects(t *testing.T, querier database.Querier) []string {
	t.Helper()
	objectNames, err := database.QueryAll(t.Context(), querier, pgx.RowTo[string], `
		SELECT relname::text FROM pg_class WHERE relnamespace = 'public'::regnamespace
		UNION SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace
			AND oid NOT IN (SELECT objid FROM pg_depend WHERE deptype = 'e')
		UNION SELECT tgname FROM pg_trigger WHERE NOT tgisinternal
		UNION SELECT table_name || '.' || column_name FROM information_schema.columns WHERE table_schema = 'public'
		ORDER BY 1`)
	require.NoError(t, err)
	return objectNames
}

// golang-migrate silently skips a misnamed file.
func TestFilesAreConsecutivelyNumberedPairs(t *testing.T) {
	var expectedNames []string
	for index, upName := range listFileNames(t, "*.up.sql") {
		require.Regexp(t, fmt.Sprintf(`^%04d_[a-z_]+\.up\.sql$`, index+1), upName)
		expectedNames = append(expectedNames, upName, strings.Replace(upName, ".up.", ".down.", 1))
	}

	require.ElementsMatch(t, expectedNames, listFileNames(t, "*"))
}

func TestEachDownMigrationReversesItsUpMigration(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateEmptyDatabase(t)
	pool := databasetest.OpenPool(t, databaseURL)
	migrator, err := migrations.NewMigrator(databaseURL)
	require.NoError(t, err)
	defer func() { require.NoError(t, errors.Join(migrator.Close())) }()

	for _, fileName := range listFileNames(t, "*.down.sql") {
		expectedObjects := listSchemaObjects(t, pool)
		require.NoError(t, migrator.Steps(1))
		require.NoError(t, migrator.Steps(-1))
		require.Equal(t, expectedObjects, listSchemaObjects(t, pool), fileName)
		require.NoError(t, migrator.Steps(1))
	}
}

func TestApplyIsRepeatable(t *testing.T) {
	t.Parallel()

	require.NoError(t, migrations.Apply(databasetest.CreateDatabase(t)))
}

func TestFailedMigrationNamesItsCauseAndTheRecoverySteps(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateEmptyDatabase(t)
	_, err := databasetest.OpenPool(t, databaseURL).Exec(t.Context(), `CREATE TABLE sites ()`)
	require.NoError(t, err)

	firstErr, secondErr := migrations.Apply(databaseURL), migrations.Apply(databaseURL)

	require.ErrorContains(t, firstErr, "(SQLSTATE 42P07): see docs/operations/upgrades.md")
	require.EqualError(t, secondErr, "migration 1 did not finish: see docs/operations/upgrades.md")
}

func TestRequireAppliedRefusesAnOutdatedOrUnfinishedSchema(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateDatabase(t)
	pool := databasetest.OpenPool(t, databaseURL)
	require.NoError(t, migrations.RequireApplied(databaseURL))

	for isDirty, expectedText := range map[bool]string{false: "run `uptower migrate`", true: "migration 1 did not finish"} {
		_, err := pool.Exec(t.Context(), `UPDATE schema_migrations SET version = 1, dirty = $1`, isDirty)
		require.NoError(t, err)
		require.ErrorContains(t, migrations.RequireApplied(databaseURL), expectedText)
	}
}
