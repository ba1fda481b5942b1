// Package httpapi serves openapi.yaml with Gin. Its middleware authenticates and validates every
// request from the specification, so a handler only decodes, calls one function and responds.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"uptower/internal/assistant"
	"uptower/internal/auth"
	"uptower/internal/changefeed"
	"uptower/internal/export"
	"uptower/internal/mail"
	"uptower/internal/mediastore"
	"uptower/internal/problem"
)

// A smaller response fits in one packet, so compressing it only costs time.
const minimumCompressedBytes = 1400

// Gin's mode is global, and its default prints debugging output.
func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Handlers implements every operation, in one file per resource.
type Handlers struct {
	Pool        *pgxpool.Pool
	Now         func() time.Time
	Logger      *slog.Logger
	Auth        *auth.Service
	MailQueue   *mail.Queue
	Hub         *changefeed.Hub
	MediaStore  *mediastore.Store
	PDFExporter *export.PDFExporter
	Assistant   *assistant.Service
}

// NewRouter returns the API's handler. X-Forwarded-For is believed only from trustedProxies.
func NewRouter(handlers *Handlers, trustedProxies []string) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.RedirectTrailingSlash = false
	router.HandleMethodNotAllowed = true
	// Larger uploads are buffered on disk.
	router.MaxMultipartMemory = 1 << 20
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(handlers.logRequest, recoverFromPanic, setSecurityHeaders)
	router.NoRoute(func(c *gin.Context) { respondError(c, problem.NotFound("endpoint")) })
	router.NoMethod(func(c *gin.Context) {
		respondError(c, problem.New(http.StatusMethodNotAllowed, "method_not_allowed", "the endpoint does not support this method"))
	})

	routes := router.Group("",
		resolveOperation(operations),
		abortOnError(handlers.limitAddress),
		abortOnError(handlers.authenticateRequest),
		abortOnError(extendTransferDeadlines),
		abortOnError(validateRequest),
		excludeFilesFromCompression,
	)
	RegisterHandlersWithOptions(routes, handlers, GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { respondError(c, problem.Invalid("parameters", "invalid")) },
	})
	compress, err := gzhttp.NewWrapper(gzhttp.MinSize(minimumCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return compress(router), nil
}

func abortOnError(middleware func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := middleware(c); err != nil {
			respondError(c, err)
		}
	}
}

// excludeFilesFromCompression keeps the length and the byte ranges of a download.
func excludeFilesFromCompression(c *gin.Context) {
	if !getOperation(c).returnsJSON {
		c.Header(gzhttp.HeaderNoCompression, "true")
	}
}
