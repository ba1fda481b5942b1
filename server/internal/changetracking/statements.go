package changetracking

import (
	"context"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// Queue defers a statement to the next round trip: the next query, or the commit. Statements run
// in order, and the call that sends a queued statement returns its error.
func (t *Transaction) Queue(sql string, args ...any) {
	t.queued.Queue(sql, args...).Exec(func(pgconn.CommandTag) error { return nil })
}

// QueueScan is Queue for a query that always returns one value. The next round trip stores that
// value in destination.
func (t *Transaction) QueueScan(destination any, sql string, args ...any) {
	t.queued.Queue(sql, args...).QueryRow(func(row pgx.Row) error { return row.Scan(destination) })
}

// SendBatch sends the queued statements and batch in one round trip.
func (t *Transaction) SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults {
	statements := t.queued.QueuedQueries
	t.queued = pgx.Batch{}
	results := t.connection.SendBatch(ctx, &pgx.Batch{QueuedQueries: slices.Concat(statements, batch.QueuedQueries)})
	for _, statement := range statements {
		// results keeps its first error and returns it from every later call.
		if statement.Fn(results) != nil {
			break
		}
	}
	return results
}

// Exec sends the queued statements and sql in one round trip.
func (t *Transaction) Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error) {
	results := t.sendStatement(ctx, sql, args)
	commandTag, err := results.Exec()
	return commandTag, closeResults(results, err)
}

// Query sends the queued statements and sql in one round trip. The caller must close the rows,
// even after reading them all.
func (t *Transaction) Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error) {
	results := t.sendStatement(ctx, sql, args)
	rows, err := results.Query()
	if err != nil {
		return rows, closeResults(results, err)
	}
	return batchRows{Rows: rows, results: results}, nil
}

// QueryRow sends the queued statements and sql in one round trip.
func (t *Transaction) QueryRow(ctx context.Context, sql string, args ...any) pgx.Row {
	return batchRow{results: t.sendStatement(ctx, sql, args)}
}

func (t *Transaction) sendStatement(ctx context.Context, sql string, args []any) pgx.BatchResults {
	var batch pgx.Batch
	batch.Queue(sql, args...)
	return t.SendBatch(ctx, &batch)
}

// closeResults frees the connection, and returns readErr or else the error of closing.
func closeResults(results pgx.BatchResults, readErr error) error {
	if err := results.Close(); readErr == nil {
		return err
	}
	return readErr
}

type batchRows struct {
	pgx.Rows
	results pgx.BatchResults
}

func (r batchRows) Close() {
	r.Rows.Close()
	// Rows.Err reports a failed query, and the next statement reports a failed connection.
	_ = r.results.Close()
}

type batchRow struct {
	results pgx.BatchResults
}

func (r batchRow) Scan(destinations ...any) error {
	return closeResults(r.results, r.results.QueryRow().Scan(destinations...))
}
