//go:build load

package systemtest

import (
	"math/rand/v2"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	vegeta "github.com/tsenart/vegeta/v12/lib"

	"uptower/api"
	"uptower/internal/loadtest"
)

const (
	sampledSiteCount   = 20
	pendingChangeCount = 10
	// A case stops at the sample count, or once it has both the minimum count and the duration.
	readSampleCount        = 500
	minimumReadSampleCount = 20
	readCaseDuration       = 2 * time.Second
)

// sampledSite is a site with the cursors of its supervisor's phone.
type sampledSite struct {
	loadtest.Site
	server                       *loadtest.Server
	earlierCursor, currentCursor string
}

func measureReads(b *testing.B, servers serverPair, targets targetTable) {
	sites := [2][]sampledSite{sampleSites(b, servers[0]), sampleSites(b, servers[1])}
	results := newTable("Request or question", "Caller", "Small p95, ms", "Large p95, ms", "Ratio")
	defer results.print()
	worstListRatio, worstSearchMilliseconds := 0.0, map[callerScope]float64{}
	for _, read := range readCases {
		for _, scope := range read.scopes {
			small, large := measureRead(b, sites, scope, read.template)
			results.addRow("%s\t%s\t%.1f\t%.1f\t%.2f", read.template, scope, small, large, large/small)
			switch read.kind {
			case listRead:
				worstListRatio = max(worstListRatio, large/small)
			case searchRead:
				worstSearchMilliseconds[scope] = max(worstSearchMilliseconds[scope], large)
			}
		}
	}
	targets.addMaximum("Worst list, code search or change pull, p95 large against small", worstListRatio, 1.5, "%.2f×")
	for _, scope := range bothScopes {
		targets.addMaximum("Slowest text search or question, p95, "+string(scope), worstSearchMilliseconds[scope], 300, "%.0f ms")
	}
}

// measureRead returns the p95 in milliseconds of one client. It alternates between the fleets, so
// a change in the machine's load affects both alike.
func measureRead(b *testing.B, sites [2][]sampledSite, scope callerScope, template string) (small, large float64) {
	random, deadline := newRandom(), time.Now().Add(readCaseDuration)
	var latencies [2]vegeta.LatencyMetrics
	for sampleIndex := range readSampleCount {
		if sampleIndex >= minimumReadSampleCount && time.Now().After(deadline) {
			break
		}
		for index := range sites {
			request := sites[index][sampleIndex%sampledSiteCount].prepareRead(b, random, scope, template)
			latencies[index].Add(measureRequest(b, request))
		}
	}
	return convertToMilliseconds(latencies[0].Quantile(0.95)), convertToMilliseconds(latencies[1].Quantile(0.95))
}

func measureRequest(b *testing.B, request vegeta.Target) time.Duration {
	startedAt := time.Now()
	loadtest.RequireSuccess(b, request)
	return time.Since(startedAt)
}

func sampleSites(b *testing.B, server *loadtest.Server) []sampledSite {
	random, sites := newRandom(), make([]sampledSite, sampledSiteCount)
	for index, site := range server.Sites[:sampledSiteCount] {
		earlierCursor, _ := pullAllChanges(b, server, site, "")
		for range pendingChangeCount {
			loadtest.RequireSuccess(b, server.BuildSubmission(random, site, uuid.New()))
		}
		currentCursor, _ := pullAllChanges(b, server, site, earlierCursor)
		sites[index] = sampledSite{site, server, earlierCursor, currentCursor}
	}
	return sites
}

func (s sampledSite) prepareRead(b *testing.B, random *rand.Rand, scope callerScope, template string) vegeta.Target {
	text := strings.NewReplacer(
		"{site}", s.ID.String(),
		"{turbine}", loadtest.ChooseItem(random, s.TurbineIDs).String(),
		"{technician}", loadtest.ChooseItem(random, s.TechnicianIDs).String(),
		"{date}", time.Now().AddDate(0, 0, -random.IntN(300)).Format(time.DateOnly),
		"{code}", loadtest.GenerateErrorCode(random),
		"{words}", loadtest.GenerateSearchText(random),
		"{earlier_cursor}", s.earlierCursor,
		"{current_cursor}", s.currentCursor,
	).Replace(template)
	userID := s.SupervisorID
	if scope == allSites {
		userID = s.server.SupervisorID
	}
	if strings.HasPrefix(text, "/") {
		return s.server.BuildRequest(userID, http.MethodGet, strings.ReplaceAll(text, " ", "+"), nil)
	}
	// The samples exceed the hourly limit on questions.
	_, err := s.server.Pool.Exec(b.Context(), "DELETE FROM assistant_reservations WHERE user_id = $1", userID)
	require.NoError(b, err)
	return s.server.BuildRequest(userID, http.MethodPost, "/assistant/ask", api.AssistantQuestion{Question: text})
}
