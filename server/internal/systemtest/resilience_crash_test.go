//go:build load

package systemtest

import (
	"context"
	"flag"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	vegeta "github.com/tsenart/vegeta/v12/lib"

	"uptower/api"
	"uptower/internal/loadtest"
)

const (
	// Several writers share each site, so a crash also hits writes that wait for the site's lock.
	writtenSiteCount       = 3
	writeCountBeforeACrash = 100
	retryDelay             = 20 * time.Millisecond
)

var crashCount = flag.Int("crashes", 50, "number of crashes of each of the server and PostgreSQL")

// reportWriters submit reports as an outbox does: each repeats a request until it is acknowledged.
type reportWriters struct {
	// references maps the ID of each acknowledged report to its reference number.
	references                      sync.Map
	acknowledgedCount, retriedCount atomic.Int64
	stop                            func()
}

func TestResilienceToCrashesUnderWriteLoad(t *testing.T) {
	cluster := loadtest.StartCluster(t, "")
	server := loadtest.StartServer(t, cluster.OpenFleet(0))
	site := server.Sites[0]
	phones := loadtest.ConnectPhones(t, server, site.TechnicianIDs[:1], nil)
	writers := startReportWriters(t, server)
	cursor, pulledReferences := "", map[uuid.UUID]string{}
	pullReports := func() {
		cursor = pullChangePages(t, server, site, cursor, func(page api.ChangePage, _ int) {
			for _, report := range page.Reports {
				pulledReferences[report.ID] = report.ReferenceNumber
			}
		})
	}

	for range *crashCount {
		writers.waitForProgress(t)
		server.Kill()
		phones.WaitUntilDisconnected()
		server.Start()
		phones.WaitUntilReady()
		phones.MeasureAssignment(site, site.TechnicianIDs[0])

		// The server stays up, and must find PostgreSQL again by itself.
		readySignalCount := phones.CountRepeatedReadySignals()
		cluster.Crash()
		cluster.Start()
		loadtest.WaitUntil(t, "the phone is told to pull", func() bool { return phones.CountRepeatedReadySignals() > readySignalCount })
		writers.waitForProgress(t)
		phones.MeasureAssignment(site, site.TechnicianIDs[0])
		pullReports()
	}
	writers.stop()
	pullReports()

	server.Pool.Reset()
	const selectReferences = "SELECT json_object_agg(id, reference_number) FROM "
	acknowledgedReferences := writers.listReferences()
	t.Logf("%d reports acknowledged, %d of them after a retry", len(acknowledgedReferences), writers.retriedCount.Load())
	require.Equal(t, acknowledgedReferences, loadtest.QueryValue[map[uuid.UUID]string](t, server.Pool, selectReferences+"reports"))
	require.Equal(t, acknowledgedReferences, loadtest.QueryValue[map[uuid.UUID]string](t, server.Pool, selectReferences+"history_entries WHERE type = 'report'"))
	require.Equal(t, loadtest.QueryValue[map[uuid.UUID]string](t, server.Pool, selectReferences+"reports WHERE site_id = $1", site.ID), pulledReferences)
}

func startReportWriters(t *testing.T, server *loadtest.Server) *reportWriters {
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	writers := &reportWriters{stop: func() {
		cancel()
		group.Wait()
	}}
	t.Cleanup(writers.stop)
	for index := range loadtest.ClientCount {
		group.Go(func() {
			random := newRandom()
			for ctx.Err() == nil {
				writers.submitReport(t, server.BuildSubmission(random, server.Sites[index%writtenSiteCount], uuid.New()))
			}
		})
	}
	return writers
}

func (w *reportWriters) submitReport(t *testing.T, request vegeta.Target) {
	status, body, err := loadtest.Send(request)
	isRetried := false
	for err != nil || status >= http.StatusInternalServerError {
		if t.Context().Err() != nil {
			return
		}
		isRetried = true
		time.Sleep(retryDelay)
		status, body, err = loadtest.Send(request)
	}
	if isRetried {
		w.retriedCount.Add(1)
	}
	if assert.Equal(t, http.StatusCreated, status, "%s", body) {
		report := loadtest.Decode[api.Report](t, body)
		w.references.Store(report.ID, report.ReferenceNumber)
		w.acknowledgedCount.Add(1)
	}
}

func (w *reportWriters) waitForProgress(t *testing.T) {
	expectedCount := w.acknowledgedCount.Load() + writeCountBeforeACrash
	loadtest.WaitUntil(t, "writes succeed", func() bool { return w.acknowledgedCount.Load() >= expectedCount })
}

func (w *reportWriters) listReferences() map[uuid.UUID]string {
	references := map[uuid.UUID]string{}
	for id, reference := range w.references.Range {
		references[id.(uuid.UUID)] = reference.(string)
	}
	return references
}
