package changefeed

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/internal/access"
	"uptower/internal/changetracking"
)

// Authenticator returns a 401 problem for a token whose session has ended.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (access.Caller, error)
}

// Hub forwards the events of every replica to this replica's WebSocket connections.
type Hub struct {
	pool          *pgxpool.Pool
	authenticator Authenticator
	now           func() time.Time
	logger        *slog.Logger
	timeouts      timeouts

	// listening is closed once the hub first receives events, and stopped when Run returns.
	listening     chan struct{}
	listeningOnce sync.Once
	stopped       chan struct{}
	// accessChangeCount shows a connection that it may have missed an event while authenticating.
	accessChangeCount atomic.Int64

	mutex sync.RWMutex
	// subscribers lists each connection under its user, its sites and everyoneTopic.
	subscribers map[topic]map[*signalQueue]struct{}
}

// topic is an audience of events. Clients choose IDs, so a site can have the same ID as a user.
type topic struct {
	scope string
	id    uuid.UUID
}

const (
	userScope = "user"
	siteScope = "site"
)

var everyoneTopic = topic{}

// NewHub returns a hub that serves connections while Run runs.
func NewHub(pool *pgxpool.Pool, authenticator Authenticator, now func() time.Time, logger *slog.Logger) *Hub {
	return &Hub{
		pool:          pool,
		authenticator: authenticator,
		now:           now,
		logger:        logger,
		timeouts:      defaultTimeouts,
		listening:     make(chan struct{}),
		stopped:       make(chan struct{}),
		subscribers:   map[topic]map[*signalQueue]struct{}{},
	}
}

func (h *Hub) dispatchEvent(event changetracking.Event) {
	if event.Reauthenticate {
		h.accessChangeCount.Add(1)
	}
	audience := everyoneTopic
	if event.UserID != nil {
		audience = topic{scope: userScope, id: *event.UserID}
	} else if event.SiteID != nil {
		audience = topic{scope: siteScope, id: *event.SiteID}
	}
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for queue := range h.subscribers[audience] {
		queue.push(event.Signal, event.Reauthenticate)
	}
}

// replaceSubscriptions holds the lock throughout, so a topic in both lists misses no event.
func (h *Hub) replaceSubscriptions(queue *signalQueue, previousTopics, topics []topic) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, topic := range previousTopics {
		delete(h.subscribers[topic], queue)
		if len(h.subscribers[topic]) == 0 {
			delete(h.subscribers, topic)
		}
	}
	for _, topic := range topics {
		if h.subscribers[topic] == nil {
			h.subscribers[topic] = map[*signalQueue]struct{}{}
		}
		h.subscribers[topic][queue] = struct{}{}
	}
}

func listTopics(caller access.Caller) []topic {
	topics := []topic{everyoneTopic, {scope: userScope, id: caller.UserID}}
	for _, siteID := range caller.SiteIDs {
		topics = append(topics, topic{scope: siteScope, id: siteID})
	}
	return topics
}
