package changetracking_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/changetracking"
	"uptower/internal/fieldtest"
)

func TestConcurrentWritesGiveEveryRecordItsOwnChangeNumber(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	responses := fieldtest.SendConcurrently(10, func(int) *apitest.Response { return site.Supervisor.Post("/tasks", site.BuildTask()) })

	require.Equal(t, map[int]int{http.StatusCreated: 10}, fieldtest.CountStatuses(responses))
	changes := site.PullChanges(site.Technician, "")
	changeNumbers := map[int64]bool{}
	for index, task := range changes.Tasks {
		changeNumbers[task.ChangeNumber], changeNumbers[changes.Notifications[index].ChangeNumber] = true, true
	}
	require.Len(t, changeNumbers, 20)
}

func TestFailedWriteChangesNothing(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	failures := map[string]func(tx *changetracking.Transaction) error{
		"returned error": func(*changetracking.Transaction) error { return errors.New("refused") },
		"queued statement that fails at commit": func(tx *changetracking.Transaction) error {
			tx.Queue("UPDATE turbines SET tag = NULL")
			return nil
		},
		"ignored statement error": func(tx *changetracking.Transaction) error {
			_, _ = tx.Exec(t.Context(), "UPDATE turbines SET tag = NULL")
			return nil
		},
	}
	for name, fail := range failures {
		t.Run(name, func(t *testing.T) {
			_, err := changetracking.Transact(t.Context(), site.Pool, func(tx *changetracking.Transaction) (bool, error) {
				_, err := tx.Exec(t.Context(), "UPDATE turbines SET serial = 'changed'")
				require.NoError(t, err)
				return true, fail(tx)
			})

			require.Error(t, err)
			require.Equal(t, site.Turbine, fieldtest.GetRecord[api.Turbine](site.Technician.WithTest(t), "/turbines", site.Turbine.ID))
		})
	}
}

func TestLockedSiteDoesNotBlockAnotherSite(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()

	report, err := changetracking.Transact(t.Context(), site.Pool, func(tx *changetracking.Transaction) (api.Report, error) {
		require.NoError(t, tx.LockSite(t.Context(), site.ID))
		return otherSite.CreateReport(), nil
	})

	require.NoError(t, err)
	require.Equal(t, otherSite.ID, report.SiteID)
}

func TestResolveOccurredAt(t *testing.T) {
	t.Parallel()
	now := time.Date(2026, time.June, 15, 12, 0, 0, 0, time.UTC)
	cases := []struct {
		name       string
		occurredAt *time.Time
		expected   time.Time
	}{
		{"keeps a past time", new(now.Add(-time.Hour)), now.Add(-time.Hour)},
		{"converts to UTC", new(now.In(time.FixedZone("CEST", 7200))), now},
		{"replaces an absent time", nil, now},
		{"replaces a future time", new(now.Add(20 * time.Minute)), now},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			require.Equal(t, testCase.expected, changetracking.ResolveOccurredAt(testCase.occurredAt, now))
		})
	}
}
