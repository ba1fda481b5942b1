//go:build load

package systemtest

import (
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/loadtest"
)

type serverPair [2]*loadtest.Server

// attachTestServer returns a test server that only creates accounts: its clients send their
// requests to the binary.
func attachTestServer(t testing.TB, server *loadtest.Server) *apitest.Server {
	testServer := apitest.StartServer(t, server.DatabaseURL, apitest.NewClock())
	testServer.URL = server.URL
	testServer.Clock.Set(time.Now())
	return testServer
}

// pullChangePages pulls as the site's supervisor, who also gets everyone's day logs.
func pullChangePages(
	t testing.TB, server *loadtest.Server, site loadtest.Site, cursor string, handlePage func(page api.ChangePage, byteCount int),
) (lastCursor string) {
	page := api.ChangePage{Cursor: cursor, HasMore: true}
	for page.HasMore {
		body := loadtest.RequireSuccess(t, server.BuildRequest(site.SupervisorID, http.MethodGet, buildChangesPath(site, page.Cursor), nil))
		page = loadtest.Decode[api.ChangePage](t, body)
		handlePage(page, len(body))
	}
	return page.Cursor
}

func pullAllChanges(t testing.TB, server *loadtest.Server, site loadtest.Site, cursor string) (lastCursor string, totalBytes int) {
	lastCursor = pullChangePages(t, server, site, cursor, func(_ api.ChangePage, byteCount int) { totalBytes += byteCount })
	return lastCursor, totalBytes
}

func buildChangesPath(site loadtest.Site, cursor string) string {
	return "/sync/changes?site_id=" + site.ID.String() + "&cursor=" + cursor
}

func newRandom() *rand.Rand {
	return rand.New(rand.NewPCG(rand.Uint64(), rand.Uint64()))
}

func convertToMilliseconds(duration time.Duration) float64 {
	return duration.Seconds() * 1000
}
