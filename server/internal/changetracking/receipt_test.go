package changetracking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/fieldtest"
)

func TestKeyOfAnOfflineWriteStoresItsTimeOfReceipt(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	notice, occurredAt := site.CreateNotice(api.NoticeKindUpdate, "Road closed"), site.Clock.Now()
	site.Clock.Advance(time.Hour)

	site.Supervisor.WithHeader(keyHeader, "key-1").
		Post("/notices/"+notice.ID.String()+"/clearance", api.TimedAction{OccurredAt: &occurredAt}).RequireStatus(http.StatusOK)

	var receivedAt time.Time
	require.NoError(t, site.Pool.QueryRow(t.Context(), "SELECT created_at FROM idempotency_keys").Scan(&receivedAt))
	require.Equal(t, site.Clock.Now(), receivedAt.UTC())
}
