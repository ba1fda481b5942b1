// Package changetracking is the write path of every synchronised record. A write locks its
// idempotency key, then its site's counter, then its records, and signals the site on commit.
package changetracking

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/api"
)

// Transaction changes the records of one site. It implements database.Querier.
//
// It does not wrap pgx.Tx, whose BEGIN and COMMIT each take a round trip. Here they travel with
// the first and last statements, which shortens the time for which the site is locked.
type Transaction struct {
	connection *pgxpool.Conn
	queued     pgx.Batch
	events     []Event

	siteID uuid.UUID
	// counterValue is the stored value of the site's counter, or 0 before the site is locked.
	counterValue int64
	changeCount  int64
}

// Transact calls write in a transaction, which commits unless write returns an error.
func Transact[Result any](ctx context.Context, pool *pgxpool.Pool, write func(tx *Transaction) (Result, error)) (Result, error) {
	var zero Result
	connection, err := pool.Acquire(ctx)
	if err != nil {
		return zero, fmt.Errorf("acquire connection: %w", err)
	}
	// The pool closes a connection that is released inside a transaction, as after a panic.
	defer connection.Release()

	tx := &Transaction{connection: connection}
	tx.Queue("BEGIN")
	result, err := write(tx)
	if err == nil {
		err = tx.commit(ctx)
	}
	if err != nil {
		return zero, errors.Join(err, tx.rollBack(ctx))
	}
	return result, nil
}

func (t *Transaction) commit(ctx context.Context) error {
	// Locking the site has already counted the first change.
	if t.changeCount > 1 {
		t.Queue("UPDATE site_counters SET change_number = change_number + $2 WHERE site_id = $1",
			t.siteID, t.changeCount-1)
	}
	if t.changeCount > 0 {
		siteChanged := Event{SiteID: &t.siteID, Signal: api.Signal{Type: api.SignalTypeSiteChanged, SiteID: &t.siteID}}
		t.Queue(publishEventsSQL, append([]Event{siteChanged}, t.events...))
	}
	commandTag, err := t.Exec(ctx, "COMMIT")
	if err != nil {
		return fmt.Errorf("commit changes of site %s: %w", t.siteID, err)
	}
	if commandTag.String() != "COMMIT" {
		return pgx.ErrTxCommitRollback
	}
	return nil
}

func (t *Transaction) rollBack(ctx context.Context) error {
	const idleStatus = 'I'
	connection := t.connection.Conn()
	if connection.IsClosed() || connection.PgConn().TxStatus() == idleStatus {
		return nil
	}
	_, err := connection.Exec(ctx, "ROLLBACK")
	return err
}
