//go:build load

package systemtest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	vegeta "github.com/tsenart/vegeta/v12/lib"

	"uptower/internal/loadtest"
)

// maximumLoadSeconds bounds the load that fills the socket buffers of a phone that never reads.
const maximumLoadSeconds = 90

func TestResilienceToEveryPhoneReconnectingTogether(t *testing.T) {
	server := loadtest.StartServer(t, loadtest.StartCluster(t, "").OpenFleet(0))
	changesPaths := map[uuid.UUID]string{}
	for _, site := range server.Sites {
		for _, userIDs := range [][]uuid.UUID{{site.SupervisorID}, site.TechnicianIDs} {
			// A cursor is valid for every user of its site and role.
			firstPull := server.BuildRequest(userIDs[0], http.MethodGet, buildChangesPath(site, ""), nil)
			cursor := loadtest.Decode[struct{ Cursor string }](t, loadtest.RequireSuccess(t, firstPull)).Cursor
			for _, userID := range userIDs {
				changesPaths[userID] = buildChangesPath(site, cursor)
			}
		}
	}
	phones := loadtest.ConnectPhones(t, server, server.ListSiteUserIDs(), func(userID uuid.UUID) {
		for _, path := range []string{"/reference-data", changesPaths[userID]} {
			status, _, err := loadtest.Send(server.BuildRequest(userID, http.MethodGet, path, nil))
			assert.Equal(t, http.StatusOK, status, "GET %s: %v", path, err)
		}
	})

	server.Kill()
	phones.WaitUntilDisconnected()
	server.Start()
	restartedAt := time.Now()
	phones.WaitUntilReady()

	t.Logf("5,000 phones reconnected and pulled in %.1f s, peak memory %.0f MB", time.Since(restartedAt).Seconds(), server.ReadPeakMegabytes())
	for _, site := range server.Sites {
		phones.MeasureAssignment(site, site.TechnicianIDs[0])
	}
}

func TestResilienceToAPhoneThatNeverReads(t *testing.T) {
	server := loadtest.StartServer(t, loadtest.StartCluster(t, "").OpenFleet(0))
	site := server.Sites[0]
	phones := loadtest.ConnectPhones(t, server, server.ListSiteUserIDs(), nil)
	stalledSocket, err := server.OpenSocket(t.Context(), site.TechnicianIDs[0])
	require.NoError(t, err)
	defer stalledSocket.Close()
	// The pongs rule out the pong timeout as the reason for the disconnection.
	isConnected := func() bool { return stalledSocket.WriteControl(websocket.PongMessage, nil, time.Time{}) == nil }

	var metrics vegeta.Metrics
	var slowestDelivery time.Duration
	for second := 0; second < maximumLoadSeconds && isConnected(); second++ {
		loadtest.RunLoad(t, &metrics, 2, time.Second, func() vegeta.Target {
			return server.BuildAssignment(site, site.TechnicianIDs[0], uuid.New())
		})
		slowestDelivery = max(slowestDelivery, phones.MeasureAssignment(site, site.TechnicianIDs[1]))
	}

	require.False(t, isConnected(), "the server kept the connection after %d notifications", metrics.Requests)
	t.Logf("disconnected after %d notifications, slowest delivery to a colleague %.0f ms, peak memory %.0f MB",
		metrics.Requests, convertToMilliseconds(slowestDelivery), server.ReadPeakMegabytes())
}
