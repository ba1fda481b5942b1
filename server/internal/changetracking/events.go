package changetracking

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/database"
)

// EventChannel is the NOTIFY channel that carries an Event to every replica.
const EventChannel = "uptower_events"

const publishEventsSQL = "SELECT pg_notify('" + EventChannel + "', event::text) FROM json_array_elements($1) AS event"

// Event addresses a signal to one user, to one site, or with neither to everyone. PostgreSQL
// delivers it when its transaction commits, and limits its JSON to 7,999 bytes.
type Event struct {
	UserID *uuid.UUID `json:"user_id,omitempty"`
	SiteID *uuid.UUID `json:"site_id,omitempty"`
	// Reauthenticate makes each addressed connection check its session before it gets the signal.
	Reauthenticate bool       `json:"reauthenticate,omitempty"`
	Signal         api.Signal `json:"signal"`
}

// SignalUser sends signal to the user's devices after the signal for the transaction's changes.
func (t *Transaction) SignalUser(userID uuid.UUID, signal api.Signal) {
	t.events = append(t.events, Event{UserID: &userID, Signal: signal})
}

// SignalAccessChanged closes the user's connections whose session has ended. The others take the
// user's current sites and reload their reference data.
func SignalAccessChanged(ctx context.Context, querier database.Querier, userID uuid.UUID) error {
	signal := api.Signal{Type: api.SignalTypeReferenceChanged}
	return publishEvents(ctx, querier, []Event{{UserID: &userID, Reauthenticate: true, Signal: signal}})
}

// SignalReferenceChanged makes the devices of the sites reload their reference data. Without
// siteIDs it reaches every device.
func SignalReferenceChanged(ctx context.Context, querier database.Querier, siteIDs ...uuid.UUID) error {
	signal := api.Signal{Type: api.SignalTypeReferenceChanged}
	if len(siteIDs) == 0 {
		return publishEvents(ctx, querier, []Event{{Signal: signal}})
	}
	events := make([]Event, len(siteIDs))
	for index, siteID := range siteIDs {
		events[index] = Event{SiteID: &siteID, Signal: signal}
	}
	return publishEvents(ctx, querier, events)
}

func publishEvents(ctx context.Context, querier database.Querier, events []Event) error {
	if _, err := querier.Exec(ctx, publishEventsSQL, events); err != nil {
		return fmt.Errorf("publish %d events: %w", len(events), err)
	}
	return nil
}
