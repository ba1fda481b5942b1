// Package seed fills a development database with two invented wind farms. Records are written
// through the feature packages, in time order, so they obey every rule of the product.
package seed

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/internal/changetracking"
	"uptower/internal/mail"
	"uptower/internal/secret"
	"uptower/internal/task"
)

// step is one write of the seed.
type step struct {
	at    time.Time
	write writeFunc
}

type writeFunc func(ctx context.Context, tx *changetracking.Transaction) (any, error)

// Load seeds a database that has no user, with history that ends at now. The accounts are those
// of the JSON file at accountsPath.
func Load(ctx context.Context, pool *pgxpool.Pool, keys *secret.Keys, accountsPath string, now time.Time) error {
	var hasUsers bool
	if err := pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users)`).Scan(&hasUsers); err != nil || hasUsers {
		return err
	}
	// The seed takes many transactions, and the next start would not complete an interrupted one.
	ctx = context.WithoutCancel(ctx)

	content, err := readContent(accountsPath)
	if err != nil {
		return err
	}
	harrowFell, err := newSite(harrowFellLayout, content, now)
	if err != nil {
		return err
	}
	coyoteBluff, err := newSite(coyoteBluffLayout, content, now)
	if err != nil {
		return err
	}
	if err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		return createReferenceData(ctx, tx, keys, content, []*site{harrowFell, coyoteBluff})
	}); err != nil {
		return fmt.Errorf("seed reference data: %w", err)
	}

	planHarrowFell(harrowFell)
	planCoyoteBluff(coyoteBluff)
	if err := runSteps(ctx, pool, slices.Concat(harrowFell.steps, coyoteBluff.steps)); err != nil {
		return err
	}
	// The job would otherwise alert the supervisors a few seconds after every first start.
	if err := task.EscalateUnaccepted(ctx, pool, mail.NewQueue(nil, keys, slog.Default()), now); err != nil {
		return err
	}
	_, err = pool.Exec(ctx, `UPDATE notifications SET read_at = created_at WHERE created_at < $1`, now.Add(-time.Hour))
	return err
}

func runSteps(ctx context.Context, pool *pgxpool.Pool, steps []step) error {
	slices.SortStableFunc(steps, func(a, b step) int { return a.at.Compare(b.at) })
	for _, step := range steps {
		if _, err := changetracking.Transact(ctx, pool, func(tx *changetracking.Transaction) (any, error) {
			tx.Queue("SET LOCAL synchronous_commit = off")
			return step.write(ctx, tx)
		}); err != nil {
			return fmt.Errorf("seed the record of %s: %w", step.at.Format(time.RFC3339), err)
		}
	}
	return nil
}
