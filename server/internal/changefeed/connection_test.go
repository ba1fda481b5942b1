package changefeed_test

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/apitest"
	"uptower/internal/changefeed"
	"uptower/internal/changetracking"
	"uptower/internal/fieldtest"
)

var testClock = apitest.NewClock()

type fakeAuthenticator func() (access.Caller, error)

func (f fakeAuthenticator) Authenticate(context.Context, string) (access.Caller, error) {
	return f()
}

func acceptSession(lifetime time.Duration) fakeAuthenticator {
	return func() (access.Caller, error) {
		return access.Caller{UserID: uuid.New(), SessionExpiresAt: testClock.Now().Add(lifetime)}, nil
	}
}

func TestIdleConnectionClosesWhenItsSessionExpires(t *testing.T) {
	t.Parallel()
	hub := changefeed.NewHubWithoutListener(acceptSession(time.Millisecond), testClock.Now)

	fieldtest.OpenSignals(t, serveHub(t, hub), "token").RequireClose(sessionEndedCode)
}

func TestDatabaseFailureDoesNotSignTheDeviceOut(t *testing.T) {
	t.Parallel()
	var authenticator fakeAuthenticator = func() (access.Caller, error) { return access.Caller{}, errors.New("connection refused") }
	stream := fieldtest.DialSignals(t, serveHub(t, changefeed.NewHubWithoutListener(authenticator, testClock.Now)))

	require.NoError(t, stream.WriteJSON(api.SignalAuthentication{Token: "token"}))

	stream.RequireClose(websocket.CloseTryAgainLater)
}

func TestConnectionThatNeverAuthenticatesIsClosed(t *testing.T) {
	t.Parallel()
	hub := changefeed.NewHubWithoutListener(acceptSession(time.Hour), testClock.Now)
	hub.SetAuthenticationTimeout(time.Millisecond)

	fieldtest.DialSignals(t, serveHub(t, hub)).RequireClose(websocket.ClosePolicyViolation)
}

func TestIdleConnectionIsPinged(t *testing.T) {
	t.Parallel()
	hub := changefeed.NewHubWithoutListener(acceptSession(time.Hour), testClock.Now)
	hub.SetPingInterval(time.Millisecond)
	stream := fieldtest.OpenSignals(t, serveHub(t, hub), "token")
	errPinged := errors.New("received a ping")
	stream.SetPingHandler(func(string) error { return errPinged })

	_, _, err := stream.ReadMessage()

	require.ErrorIs(t, err, errPinged)
}

func TestConnectionWithoutPongsIsDroppedAndUnsubscribed(t *testing.T) {
	t.Parallel()
	hub := changefeed.NewHubWithoutListener(acceptSession(time.Hour), testClock.Now)
	hub.SetPongTimeout(time.Millisecond)

	fieldtest.OpenSignals(t, serveHub(t, hub), "token").RequireClose(websocket.CloseAbnormalClosure)

	require.Zero(t, hub.CountTopics())
}

func TestStalledConnectionIsDroppedWithoutBlockingTheHub(t *testing.T) {
	t.Parallel()
	hub, stream, resume := openStalledConnection(t)

	for range changefeed.MaximumQueuedSignalCount + 1 {
		hub.DispatchEvent(changetracking.Event{Signal: api.Signal{Type: api.SignalTypeNotification}})
	}
	resume()

	stream.RequireClose(websocket.ClosePolicyViolation)
}

func TestQueuedChangesOfOneSiteBecomeOneSignal(t *testing.T) {
	t.Parallel()
	hub, stream, resume := openStalledConnection(t)
	firstSiteID, secondSiteID := uuid.New(), uuid.New()

	for _, siteID := range []uuid.UUID{firstSiteID, firstSiteID, secondSiteID} {
		hub.DispatchEvent(changetracking.Event{Signal: api.Signal{Type: api.SignalTypeSiteChanged, SiteID: &siteID}})
	}
	resume()

	require.Equal(t, &firstSiteID, stream.RequireSignal(api.SignalTypeSiteChanged).SiteID)
	require.Equal(t, &secondSiteID, stream.RequireSignal(api.SignalTypeSiteChanged).SiteID)
}

// openStalledConnection blocks the write loop inside a session check. A full socket buffer blocks
// it in the same way, but at a point that depends on the operating system.
func openStalledConnection(t *testing.T) (hub *changefeed.Hub, stream *fieldtest.SignalStream, resume func()) {
	t.Helper()
	stalled, resumed := make(chan struct{}), make(chan struct{})
	var callCount atomic.Int64
	var authenticator fakeAuthenticator = func() (access.Caller, error) {
		if callCount.Add(1) == 2 {
			close(stalled)
			<-resumed
		}
		return acceptSession(time.Hour)()
	}
	hub = changefeed.NewHubWithoutListener(authenticator, testClock.Now)
	stream = fieldtest.OpenSignals(t, serveHub(t, hub), "token")
	hub.DispatchEvent(changetracking.Event{Reauthenticate: true, Signal: api.Signal{Type: api.SignalTypeReady}})
	<-stalled
	return hub, stream, func() {
		close(resumed)
		stream.RequireSignal(api.SignalTypeReady)
	}
}

func serveHub(t *testing.T, hub *changefeed.Hub) (baseURL string) {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, hub.ServeWebSocket(writer, request))
	}))
	t.Cleanup(server.Close)
	return server.URL
}
