// Package application wires the server's parts together, for both entries and for the tests.
package application

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/internal/assistant"
	"uptower/internal/assistant/provider"
	"uptower/internal/auth"
	"uptower/internal/changefeed"
	"uptower/internal/export"
	"uptower/internal/httpapi"
	"uptower/internal/jobs"
	"uptower/internal/mail"
	"uptower/internal/mediastore"
	"uptower/internal/secret"
)

// Options holds the dependencies and settings that differ between entries. Start from NewOptions.
type Options struct {
	Pool   *pgxpool.Pool
	Keys   *secret.Keys
	Logger *slog.Logger
	Now    func() time.Time
	// MediaStore is required, and has no default.
	MediaStore *mediastore.Store
	// MailSender is nil when the server sends no mail.
	MailSender       mail.Sender
	PasswordHashCost int
	// AddressRequestLimit is the number of sign-in requests that one address may make in 10 minutes.
	AddressRequestLimit int
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []string
	// ReadTimeout limits the time to receive a request, except for an authenticated upload.
	ReadTimeout       time.Duration
	AssistantProvider provider.AssistantProvider
	// AssistantTimeout limits the time that AssistantProvider may take for one answer.
	AssistantTimeout time.Duration
}

// Application is a wired server.
type Application struct {
	Handler   http.Handler
	Auth      *auth.Service
	Scheduler *jobs.Scheduler
	hub       *changefeed.Hub
	options   Options
}

// NewOptions returns the production defaults.
func NewOptions(pool *pgxpool.Pool, keys *secret.Keys, logger *slog.Logger) Options {
	return Options{
		Pool:                pool,
		Keys:                keys,
		Logger:              logger,
		Now:                 getCurrentTime,
		PasswordHashCost:    12,
		AddressRequestLimit: 1000,
		ReadTimeout:         2 * time.Minute,
		AssistantProvider:   provider.RecordComposer{},
		AssistantTimeout:    assistant.DefaultAnswerTimeout,
	}
}

// New wires an application. Nothing runs until Run or Serve is called.
func New(options Options) (*Application, error) {
	mailQueue := mail.NewQueue(options.MailSender, options.Keys, options.Logger)
	authService := &auth.Service{
		Pool:                options.Pool,
		Keys:                options.Keys,
		MailQueue:           mailQueue,
		Now:                 options.Now,
		PasswordHashCost:    options.PasswordHashCost,
		AddressRequestLimit: options.AddressRequestLimit,
	}
	assistantService := &assistant.Service{
		Pool:          options.Pool,
		Provider:      options.AssistantProvider,
		AnswerTimeout: options.AssistantTimeout,
		Now:           options.Now,
		Logger:        options.Logger,
	}
	hub := changefeed.NewHub(options.Pool, authService, options.Now, options.Logger)
	handler, err := httpapi.NewRouter(&httpapi.Handlers{
		Pool:        options.Pool,
		Now:         options.Now,
		Logger:      options.Logger,
		Auth:        authService,
		MediaStore:  options.MediaStore,
		MailQueue:   mailQueue,
		Hub:         hub,
		Assistant:   assistantService,
		PDFExporter: export.NewPDFExporter(options.Pool, options.MediaStore),
	}, options.TrustedProxies)
	if err != nil {
		return nil, err
	}
	scheduler := &jobs.Scheduler{
		Pool:   options.Pool,
		Now:    options.Now,
		Logger: options.Logger,
		Jobs:   jobs.ListJobs(mailQueue, options.MediaStore),
	}
	return &Application{Handler: handler, Auth: authService, Scheduler: scheduler, hub: hub, options: options}, nil
}

// getCurrentTime has PostgreSQL's precision, so that a time is the same before and after storage.
func getCurrentTime() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
