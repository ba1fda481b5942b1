package systemtest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
)

const sessionEndedCloseCode = 4401

func openSignalSocket(t *testing.T, server *apitest.Server, token string) *websocket.Conn {
	t.Helper()
	socket, response, err := (&websocket.Dialer{}).Dial(strings.Replace(server.URL, "http", "ws", 1)+"/sync/signals", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { require.NoError(t, socket.Close()) })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(time.Minute)))
	require.NoError(t, socket.WriteJSON(api.SignalAuthentication{Token: token}))
	return socket
}

// waitForSignal skips the signals of any other type.
func waitForSignal(t *testing.T, socket *websocket.Conn, expectedType api.SignalType) api.Signal {
	t.Helper()
	for {
		var signal api.Signal
		require.NoError(t, socket.ReadJSON(&signal))
		if signal.Type == expectedType {
			return signal
		}
	}
}

func requireSessionEnded(t *testing.T, socket *websocket.Conn) {
	t.Helper()
	_, message, err := socket.ReadMessage()
	require.True(t, websocket.IsCloseError(err, sessionEndedCloseCode), "message %q, error %v", message, err)
}

func TestSignalsRequireASession(t *testing.T) {
	t.Parallel()
	site := createScenario(t, apitest.NewServer(t))

	for _, token := range []string{"", "a\x00b", site.supervisor.PassPasswordStep().Token} {
		requireSessionEnded(t, openSignalSocket(t, site.Server, token))
	}
}

func TestSignalsOmitOtherSites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	site, otherSite := createScenario(t, server), createScenario(t, server)
	socket := openSignalSocket(t, server, site.supervisor.Token)
	waitForSignal(t, socket, api.SignalTypeReady)

	otherSite.createTask()
	site.createTask()

	require.Equal(t, site.siteID, *waitForSignal(t, socket, api.SignalTypeSiteChanged).SiteID)
}
