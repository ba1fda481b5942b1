package changefeed

import (
	"slices"
	"sync"

	"uptower/api"
)

// maximumQueuedSignalCount bounds the memory of a connection that does not read.
const maximumQueuedSignalCount = 1000

// signalBatch is what one connection has yet to send.
type signalBatch struct {
	signals        []api.Signal
	reauthenticate bool
	overflowed     bool
}

// signalQueue passes signals from the hub to one connection, and never blocks the hub.
type signalQueue struct {
	// ready has a value while there may be a batch to take.
	ready chan struct{}
	mutex sync.Mutex
	batch signalBatch
}

func newSignalQueue() *signalQueue {
	return &signalQueue{ready: make(chan struct{}, 1)}
}

func (q *signalQueue) push(signal api.Signal, reauthenticate bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.batch.reauthenticate = q.batch.reauthenticate || reauthenticate
	switch {
	case slices.ContainsFunc(q.batch.signals, func(queued api.Signal) bool { return isSameSiteChange(queued, signal) }):
		// One pull covers both changes.
	case len(q.batch.signals) == maximumQueuedSignalCount:
		q.batch.overflowed = true
	default:
		q.batch.signals = append(q.batch.signals, signal)
	}
	select {
	case q.ready <- struct{}{}:
	default:
	}
}

func (q *signalQueue) takeBatch() signalBatch {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	batch := q.batch
	q.batch = signalBatch{}
	return batch
}

func isSameSiteChange(first, second api.Signal) bool {
	return first.Type == api.SignalTypeSiteChanged && second.Type == api.SignalTypeSiteChanged &&
		*first.SiteID == *second.SiteID
}
