// Package databasetest gives each test a PostgreSQL database that no other running test uses.
package databasetest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"uptower/internal/database"
	"uptower/internal/devdatabase"
	"uptower/migrations"
)

// Parallel tests share PostgreSQL's default limit of 100 connections.
const poolSize = "4"

// NewPool returns a pool on a migrated database without rows.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	return OpenPool(t, LeaseDatabase(t))
}

// OpenPool returns a pool that is closed when the test ends.
func OpenPool(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// CreateDatabase returns the URL of a new, migrated database, for a test that changes the schema.
// The database is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, ensureTemplate(t))
}

// CreateEmptyDatabase returns the URL of a new database without any migration.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, "template0")
}

func cloneDatabase(t testing.TB, templateName string) string {
	t.Helper()
	databaseName := generateDatabaseName()
	executeOnServer(t, "CREATE DATABASE "+databaseName+" ENCODING 'UTF8' TEMPLATE "+templateName)
	t.Cleanup(func() { executeOnServer(t, "DROP DATABASE "+databaseName+" WITH (FORCE)") })
	return buildDatabaseURL(t, databaseName)
}

func buildDatabaseURL(t testing.TB, databaseName string) string {
	t.Helper()
	databaseURL, err := devdatabase.BuildURL(databaseName)
	require.NoError(t, err)
	query := databaseURL.Query()
	query.Set("pool_max_conns", poolSize)
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String()
}

// ensureTemplate returns the name of a migrated database to clone. The name contains the hash of
// the migrations, so every test process reuses it until a migration changes.
func ensureTemplate(t testing.TB) string {
	t.Helper()
	templateName := "uptower_template_" + hashMigrations(t)
	connection := connectToServer(t)
	// Closing the connection releases the advisory lock.
	defer closeConnection(t, connection)
	_, err := connection.Exec(t.Context(), `SELECT pg_advisory_lock(hashtext($1))`, templateName)
	require.NoError(t, err)
	exists, err := devdatabase.HasDatabase(t.Context(), connection, templateName)
	require.NoError(t, err)
	if exists {
		return templateName
	}

	// The rename comes last, so that a failed migration leaves no template behind.
	temporaryName := generateDatabaseName()
	executeOnServer(t, "CREATE DATABASE "+temporaryName+" ENCODING 'UTF8' TEMPLATE template0")
	defer executeOnServer(t, "DROP DATABASE IF EXISTS "+temporaryName+" WITH (FORCE)")
	temporaryURL, err := devdatabase.BuildURL(temporaryName)
	require.NoError(t, err)
	require.NoError(t, migrations.Apply(temporaryURL.String()))
	executeOnServer(t, "ALTER DATABASE "+temporaryName+" RENAME TO "+templateName)
	return templateName
}

func hashMigrations(t testing.TB) string {
	t.Helper()
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:8])
}

func generateDatabaseName() string {
	return "uptower_test_" + strings.ToLower(rand.Text())
}

// These functions also run during cleanup, when t.Context is already cancelled.

func executeOnServer(t testing.TB, statement string) {
	t.Helper()
	connection := connectToServer(t)
	defer closeConnection(t, connection)
	_, err := connection.Exec(context.Background(), statement)
	require.NoError(t, err, statement)
}

func connectToServer(t testing.TB) *pgx.Conn {
	t.Helper()
	connection, err := devdatabase.ConnectToServer(context.Background())
	require.NoError(t, err)
	return connection
}

func closeConnection(t testing.TB, connection *pgx.Conn) {
	t.Helper()
	require.NoError(t, connection.Close(context.Background()))
}
