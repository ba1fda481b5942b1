package seed_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/dev/seed"
	"uptower/internal/databasetest"
	"uptower/internal/secret"
)

const accountsPath = "../../../dev/accounts.json"

func TestSeedsABusyDayJustAfterMidnight(t *testing.T) {
	pool := databasetest.NewPool(t)
	keys, err := secret.DeriveKeys(strings.Repeat("k", 32))
	require.NoError(t, err)
	// 00:02 on 15 June at Harrow Fell.
	now := time.Date(2026, time.June, 14, 23, 2, 0, 0, time.UTC)
	queryCount := func(t *testing.T, sql string, args ...any) (count int) {
		require.NoError(t, pool.QueryRow(t.Context(), sql, args...).Scan(&count))
		return count
	}

	require.NoError(t, seed.Load(t.Context(), pool, keys, accountsPath, now))

	t.Run("has a task in every status", func(t *testing.T) {
		require.Equal(t, 8, queryCount(t, `SELECT count(DISTINCT status) FROM tasks`))
	})
	t.Run("has nothing in the future", func(t *testing.T) {
		require.Zero(t, queryCount(t, `
			SELECT count(*) FROM (
				SELECT at FROM task_events UNION ALL SELECT updated_at FROM reports
				UNION ALL SELECT updated_at FROM inspections UNION ALL SELECT created_at FROM day_log_entries
			) writes WHERE at > $1`, now))
	})
	t.Run("has today's day log of each Harrow Fell technician", func(t *testing.T) {
		require.Equal(t, 4, queryCount(t, `SELECT count(DISTINCT user_id) FROM day_log_entries WHERE date = '2026-06-15'`))
	})
	t.Run("leaves a seeded database alone", func(t *testing.T) {
		require.NoError(t, seed.Load(t.Context(), pool, keys, accountsPath, now))
		require.Equal(t, 2, queryCount(t, `SELECT count(*) FROM sites`))
	})
}
