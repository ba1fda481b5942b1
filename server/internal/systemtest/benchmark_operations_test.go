//go:build load

package systemtest

import (
	"net/http"
	"net/http/httputil"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	vegeta "github.com/tsenart/vegeta/v12/lib"

	"uptower/internal/apitest"
)

const operationSampleCount = 9

// timingTransport leaves out the time in which apitest validates a response.
type timingTransport struct {
	http.Transport
	lastLatency time.Duration
}

func (t *timingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	startedAt := time.Now()
	response, err := t.Transport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	// DumpResponse reads the whole body, and leaves a copy in the response.
	_, err = httputil.DumpResponse(response, true)
	t.lastLatency = time.Since(startedAt)
	return response, err
}

// measureOperations times the valid request of every operation's case. Many requests succeed only
// once, so each sample has a new site in the fleet's database.
func measureOperations(b *testing.B, servers serverPair) {
	testServers := []*apitest.Server{attachTestServer(b, servers[0]), attachTestServer(b, servers[1])}
	transport := &timingTransport{}
	results := newTable("Operation", "Small median, ms", "Large median, ms", "Ratio")
	defer results.print()
	for _, operation := range listOperations(b) {
		var latencies [2]vegeta.LatencyMetrics
		for range operationSampleCount {
			for index, server := range testServers {
				server.Clock.Set(time.Now())
				request := operation.prepareRequest(createScenario(b, server))
				client := apitest.NewClient(b, &http.Client{Transport: transport}, server.URL).WithToken(request.client.Token)
				response := operation.sendRequest(client, request)
				require.Less(b, response.Status, http.StatusMultipleChoices, "%s: %s", operation.definition.OperationID, response.Body)
				latencies[index].Add(transport.lastLatency)
			}
		}
		small, large := convertToMilliseconds(latencies[0].Quantile(0.5)), convertToMilliseconds(latencies[1].Quantile(0.5))
		results.addRow("%s %s\t%.1f\t%.1f\t%.2f", operation.method, operation.path, small, large, large/small)
	}
}
