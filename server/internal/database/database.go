// Package database holds the PostgreSQL plumbing that every feature shares.
package database

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

// defaultPoolSize replaces pgx's default of the CPU count, at which a few exports or fleet-wide
// questions would make every other request wait.
const defaultPoolSize = 16

// Querier is implemented by both *pgxpool.Pool and pgx.Tx.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// Open returns a connected pool that reads timestamps in UTC, both as columns and inside JSON.
// The pool_max_conns parameter of databaseURL sets its size.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultPoolSize
	}
	config.ConnConfig.RuntimeParams["timezone"] = "UTC"
	// Compiling costs more than it saves on queries this short.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	// A fleet-wide count then occupies one core, and leaves the others to writes and pulls.
	config.ConnConfig.RuntimeParams["max_parallel_workers_per_gather"] = "0"
	// With the default 4 MB, a search for a common word loses track of its rows and rereads whole pages.
	config.ConnConfig.RuntimeParams["work_mem"] = "32MB"
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		connection.TypeMap().RegisterType(&pgtype.Type{
			Name:  "timestamptz",
			OID:   pgtype.TimestamptzOID,
			Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
		})
		connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return pool, nil
}

// Transact calls run in a transaction, which commits unless run returns an error.
func Transact[Result any](ctx context.Context, pool *pgxpool.Pool, run func(tx pgx.Tx) (Result, error)) (Result, error) {
	var result Result
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}

// UseConnection calls run with one connection, so that its queries wait for the pool only once.
// Otherwise a burst of requests advances in step, and each holds its partial result until the end.
func UseConnection[Result any](ctx context.Context, pool *pgxpool.Pool, run func(querier Querier) (Result, error)) (Result, error) {
	var result Result
	err := pool.AcquireFunc(ctx, func(connection *pgxpool.Conn) (err error) {
		result, err = run(connection)
		return err
	})
	return result, err
}

// QueryAll returns every row. The slice is never nil, so it encodes as a JSON array.
func QueryAll[Row any](ctx context.Context, querier Querier, scan pgx.RowToFunc[Row], sql string, args ...any) ([]Row, error) {
	rows, err := querier.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scan)
}

// QueryOne returns the first row, or pgx.ErrNoRows.
func QueryOne[Row any](ctx context.Context, querier Querier, scan pgx.RowToFunc[Row], sql string, args ...any) (Row, error) {
	rows, err := querier.Query(ctx, sql, args...)
	if err != nil {
		var zero Row
		return zero, err
	}
	return pgx.CollectOneRow(rows, scan)
}

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == pgerrcode.UniqueViolation && pgErr.ConstraintName == constraintName
}
