// Package apitest runs the real application on loopback, with an isolated database and an injected
// clock. Its client checks every response against openapi.yaml.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob/memblob"
	"golang.org/x/crypto/bcrypt"

	"uptower/internal/application"
	"uptower/internal/databasetest"
	"uptower/internal/mediastore"
	"uptower/internal/secret"
)

// SecretKey is the SECRET_KEY of every test server.
const SecretKey = "test-secret-key-0123456789abcdefghij"

// Server is a running application. It stops when the test ends.
type Server struct {
	URL         string
	DatabaseURL string
	Pool        *pgxpool.Pool
	Clock       *Clock
	Application *application.Application
	// BeginShutdown has the effect of SIGTERM.
	BeginShutdown func()

	t          testing.TB
	keys       *secret.Keys
	httpClient *http.Client
}

// NewServer starts a server on an empty database. Each configure function may change its options.
func NewServer(t testing.TB, configure ...func(*application.Options)) *Server {
	t.Helper()
	return StartServer(t, databasetest.LeaseDatabase(t), NewClock(), configure...)
}

// StartReplica starts another server with the same database and clock.
func (s *Server) StartReplica(configure ...func(*application.Options)) *Server {
	s.t.Helper()
	return StartServer(s.t, s.DatabaseURL, s.Clock, configure...)
}

// StartServer starts a server on an existing, migrated database.
func StartServer(t testing.TB, databaseURL string, clock *Clock, configure ...func(*application.Options)) *Server {
	t.Helper()
	pool := databasetest.OpenPool(t, databaseURL)
	keys, err := secret.DeriveKeys(SecretKey)
	require.NoError(t, err)
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	options := application.NewOptions(pool, keys, logger)
	options.Now = clock.Now
	options.MediaStore = mediastore.New(memblob.OpenBucket(nil))
	options.PasswordHashCost = bcrypt.MinCost
	for _, configureOptions := range configure {
		configureOptions(&options)
	}
	app, err := application.New(options)
	require.NoError(t, err)

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	httpClient := &http.Client{Transport: &http.Transport{}}
	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- app.Serve(ctx, listener) }()
	t.Cleanup(func() {
		httpClient.CloseIdleConnections()
		cancel()
		require.NoError(t, <-serveResult)
	})
	return &Server{
		URL:           "http://" + listener.Addr().String(),
		DatabaseURL:   databaseURL,
		Pool:          pool,
		Clock:         clock,
		Application:   app,
		BeginShutdown: cancel,
		t:             t,
		keys:          keys,
		httpClient:    httpClient,
	}
}

// NewClient returns a client that sends token, or no token if it is empty.
func (s *Server) NewClient(token string) *Client {
	return NewClient(s.t, s.httpClient, s.URL).WithToken(token)
}

// RunJobs runs the periodic jobs that are due by Clock. Nothing else runs them in a test.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.Application.Scheduler.RunDueJobs(s.t.Context()))
}

// Exec runs an SQL statement.
func (s *Server) Exec(sql string, args ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), sql, args...)
	require.NoError(s.t, err)
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(tableName string) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+tableName).Scan(&rowCount))
	return rowCount
}
