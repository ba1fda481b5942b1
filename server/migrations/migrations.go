// Package migrations embeds the SQL migrations and applies them with golang-migrate.
package migrations

import (
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/database"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
)

// Files holds every up and down migration.
//
//go:embed *.sql
var Files embed.FS

// Apply brings the database to the newest version. Concurrent calls wait for each other.
func Apply(databaseURL string) error {
	migrator, err := newMigrator(databaseURL)
	if err != nil {
		return err
	}
	migrationErr := migrator.Up()
	closeErr := errors.Join(migrator.Close())
	if migrationErr != nil && !errors.Is(migrationErr, migrate.ErrNoChange) {
		return translateMigrationError(migrationErr)
	}
	return closeErr
}

// translateMigrationError replaces the library's messages, which quote a whole migration file or
// refer to a "force" command that uptower does not have.
func translateMigrationError(err error) error {
	if dirtyErr, ok := errors.AsType[migrate.ErrDirty](err); ok {
		return newUnfinishedError(uint(dirtyErr.Version))
	}
	if statementErr, ok := errors.AsType[database.Error](err); ok {
		return fmt.Errorf("apply migrations: %w: see docs/operations/upgrades.md", statementErr.OrigErr)
	}
	return fmt.Errorf("apply migrations: %w", err)
}

func newUnfinishedError(version uint) error {
	return fmt.Errorf("migration %d did not finish: see docs/operations/upgrades.md", version)
}

// RequireApplied fails unless the database has every embedded migration. A newer database is
// accepted, so that a replica can restart during a rolling upgrade.
func RequireApplied(databaseURL string) error {
	migrator, err := newMigrator(databaseURL)
	if err != nil {
		return err
	}
	version, isDirty, versionErr := migrator.Version()
	closeErr := errors.Join(migrator.Close())
	switch {
	case versionErr != nil && !errors.Is(versionErr, migrate.ErrNilVersion):
		return fmt.Errorf("read schema version: %w", versionErr)
	case isDirty:
		return newUnfinishedError(version)
	case version < getLatestVersion():
		return fmt.Errorf("schema version is %d, expected %d: run `uptower migrate`", version, getLatestVersion())
	default:
		return closeErr
	}
}

// getLatestVersion relies on consecutive numbering, which a test enforces.
func getLatestVersion() uint {
	// Glob fails only for a malformed pattern.
	fileNames, _ := fs.Glob(Files, "*.up.sql")
	return uint(len(fileNames))
}

func newMigrator(databaseURL string) (*migrate.Migrate, error) {
	source, err := iofs.New(Files, ".")
	if err != nil {
		return nil, fmt.Errorf("read embedded migrations: %w", err)
	}
	// The pool's parser removes the pool_* parameters, which PostgreSQL would reject.
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	db := stdlib.OpenDB(*config.ConnConfig)
	driver, err := migratepgx.WithInstance(db, &migratepgx.Config{})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), db.Close())
	}
	return migrate.NewWithInstance("iofs", source, "pgx5", driver)
}
