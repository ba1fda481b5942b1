package fieldtest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"uptower/api"
)

// signalTimeout only ends a test that would otherwise hang.
const signalTimeout = 30 * time.Second

// SignalStream is the client side of /sync/signals.
type SignalStream struct {
	*websocket.Conn
	t testing.TB
}

// DialSignals connects to the server at baseURL without authenticating.
func DialSignals(t testing.TB, baseURL string) *SignalStream {
	t.Helper()
	url := "ws" + strings.TrimPrefix(baseURL, "http") + "/sync/signals"
	socket, response, err := (&websocket.Dialer{}).DialContext(t.Context(), url, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(signalTimeout)))
	return &SignalStream{Conn: socket, t: t}
}

// OpenSignals connects, authenticates with token and waits for the ready signal.
func OpenSignals(t testing.TB, baseURL, token string) *SignalStream {
	t.Helper()
	stream := DialSignals(t, baseURL)
	require.NoError(t, stream.WriteJSON(api.SignalAuthentication{Token: token}))
	stream.RequireSignal(api.SignalTypeReady)
	return stream
}

// RequireSignal requires the type of the next message, and returns it.
func (s *SignalStream) RequireSignal(expectedType api.SignalType) api.Signal {
	s.t.Helper()
	var signal api.Signal
	require.NoError(s.t, s.ReadJSON(&signal))
	require.Equal(s.t, expectedType, signal.Type)
	return signal
}

// RequireClose requires the server to close the connection before it sends another message.
func (s *SignalStream) RequireClose(expectedCode int) {
	s.t.Helper()
	_, message, err := s.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "expected close code %d, got message %q and error %v", expectedCode, message, err)
}
