package databasetest

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"uptower/internal/devdatabase"
)

// resetSQL undoes a test. One statement deletes from every table, so foreign keys impose no order.
const resetSQL = `DO $$
BEGIN
	PERFORM pg_terminate_backend(pid, 5000) FROM pg_stat_activity
	WHERE datname = current_database() AND usename = current_user AND xact_start IS NOT NULL AND pid <> pg_backend_pid();

	-- A table that is newer than its database was created by a test.
	EXECUTE (
		SELECT coalesce(string_agg(format('DROP TABLE %s;', oid::regclass), ''), '') FROM pg_class
		WHERE relkind = 'r' AND oid > (SELECT oid FROM pg_database WHERE datname = current_database())
	);
	EXECUTE (
		SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM public.%1$I)', tablename), ', ') || ' SELECT'
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'
	);
	PERFORM setval(oid, 1, false) FROM pg_class WHERE relkind = 'S';
END $$`

// LeaseDatabase returns the URL of a migrated database without rows, which is the test's alone
// until it ends. Later tests reuse it, because creating and dropping one costs more than most tests.
func LeaseDatabase(t testing.TB) string {
	t.Helper()
	// Dead rows and asynchronous commits would distort a measurement.
	if _, isBenchmark := t.(*testing.B); isBenchmark {
		return CreateDatabase(t)
	}
	connection := connectToServer(t)
	t.Cleanup(func() { closeConnection(t, connection) })
	databaseName := lockDatabaseName(t, connection)

	exists, err := devdatabase.HasDatabase(t.Context(), connection, databaseName)
	require.NoError(t, err)
	if exists {
		resetDatabase(t, databaseName)
	} else {
		executeOnServer(t, "CREATE DATABASE "+databaseName+" TEMPLATE "+ensureTemplate(t))
		executeOnServer(t, "ALTER DATABASE "+databaseName+" SET synchronous_commit = off")
	}
	return buildDatabaseURL(t, databaseName)
}

// lockDatabaseName returns the first name that no test of any process holds. Closing connection
// releases it.
func lockDatabaseName(t testing.TB, connection *pgx.Conn) string {
	t.Helper()
	migrationsHash := hashMigrations(t)
	for index := 0; ; index++ {
		databaseName := fmt.Sprintf("uptower_test_%s_%d", migrationsHash, index)
		var hasLock bool
		require.NoError(t, connection.QueryRow(t.Context(), `SELECT pg_try_advisory_lock(hashtext($1))`, databaseName).Scan(&hasLock))
		if hasLock {
			return databaseName
		}
	}
}

func resetDatabase(t testing.TB, databaseName string) {
	t.Helper()
	databaseURL, err := devdatabase.BuildURL(databaseName)
	require.NoError(t, err)
	connection, err := pgx.Connect(t.Context(), databaseURL.String())
	require.NoError(t, err)
	defer closeConnection(t, connection)
	_, err = connection.Exec(t.Context(), resetSQL)
	require.NoError(t, err)
}
