package changefeed

import (
	"log/slog"
	"time"

	"uptower/internal/changetracking"
)

// MaximumQueuedSignalCount exposes the limit to the tests in changefeed_test.
const MaximumQueuedSignalCount = maximumQueuedSignalCount

// NewHubWithoutListener returns a hub that gets its events from DispatchEvent.
func NewHubWithoutListener(authenticator Authenticator, now func() time.Time) *Hub {
	hub := NewHub(nil, authenticator, now, slog.New(slog.DiscardHandler))
	close(hub.listening)
	return hub
}

func (h *Hub) DispatchEvent(event changetracking.Event) {
	h.dispatchEvent(event)
}

func (h *Hub) SetPingInterval(interval time.Duration) {
	h.timeouts.pingInterval = interval
}

func (h *Hub) SetPongTimeout(timeout time.Duration) {
	h.timeouts.pong = timeout
}

func (h *Hub) SetAuthenticationTimeout(timeout time.Duration) {
	h.timeouts.authentication = timeout
}

func (h *Hub) CountTopics() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return len(h.subscribers)
}
