// Package devdatabase locates the PostgreSQL server that the dev entry and the tests share.
package devdatabase

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"os"

	"github.com/jackc/pgx/v5"
)

// The role exists in Docker's image, Postgres.app and Debian's package. A server with trust
// authentication ignores the password.
const defaultURL = "postgres://postgres:postgres@127.0.0.1:5432/uptower_dev?sslmode=disable"

// GetURL returns DATABASE_URL, or the localhost default.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// BuildURL returns the URL of another database on the same server.
func BuildURL(databaseName string) (*url.URL, error) {
	databaseURL, err := url.Parse(GetURL())
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + databaseName
	return databaseURL, nil
}

// ConnectToServer connects to the maintenance database, from which others are created and dropped.
func ConnectToServer(ctx context.Context) (*pgx.Conn, error) {
	maintenanceURL, err := BuildURL("postgres")
	if err != nil {
		return nil, err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL.String())
	if err != nil {
		return nil, fmt.Errorf("start PostgreSQL on %s or set DATABASE_URL: %w", maintenanceURL.Host, err)
	}
	return connection, nil
}

// HasDatabase reports whether the server has a database with this name.
func HasDatabase(ctx context.Context, connection *pgx.Conn, databaseName string) (bool, error) {
	var exists bool
	err := connection.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, databaseName).Scan(&exists)
	return exists, err
}
