package changefeed

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"uptower/api"
	"uptower/internal/changetracking"
)

const (
	reconnectDelay = 500 * time.Millisecond
	// listenerTimeout limits connecting, and the silence after which the connection is tested.
	listenerTimeout = 15 * time.Second
)

// Run receives events until ctx ends, and then closes every WebSocket. It reconnects whenever it
// loses PostgreSQL.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	for {
		err := h.receiveEvents(ctx)
		if ctx.Err() == nil {
			h.logger.WarnContext(ctx, "event listener disconnected", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

// receiveEvents listens on one connection until it fails. The connection is not from the pool, so
// signals flow while requests occupy all of the pool's.
func (h *Hub) receiveEvents(ctx context.Context) error {
	connectCtx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(connectCtx, h.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer func() { _ = connection.Close(ctx) }()
	if _, err := connection.Exec(connectCtx, "LISTEN "+changetracking.EventChannel); err != nil {
		return fmt.Errorf("listen: %w", err)
	}

	// Events are lost while nobody listens, so every open connection starts again: its session is
	// checked, and ready makes its device pull.
	h.dispatchEvent(changetracking.Event{Reauthenticate: true, Signal: api.Signal{Type: api.SignalTypeReady}})
	h.listeningOnce.Do(func() { close(h.listening) })

	for {
		payload, err := waitForPayload(ctx, connection)
		if err != nil {
			return fmt.Errorf("wait for event: %w", err)
		}
		var event changetracking.Event
		if err := json.Unmarshal([]byte(payload), &event); err != nil {
			return fmt.Errorf("decode event: %w", err)
		}
		h.dispatchEvent(event)
	}
}

// waitForPayload pings during silence, because a server that vanished never closes the connection.
func waitForPayload(ctx context.Context, connection *pgx.Conn) (string, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, listenerTimeout)
		notification, err := connection.WaitForNotification(waitCtx)
		cancelWait()
		if err == nil {
			return notification.Payload, nil
		}
		if ctx.Err() != nil || !pgconn.Timeout(err) {
			return "", err
		}
		pingCtx, cancelPing := context.WithTimeout(ctx, listenerTimeout)
		err = connection.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return "", err
		}
	}
}
