package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"uptower/internal/access"
	"uptower/internal/auth"
)

// Enough for a 200 MB video at 250 kbit/s.
const fileTransferTimeout = 2 * time.Hour

type (
	callerContextKey        struct{}
	pendingSignInContextKey struct{}
)

// logRequest logs the route and not the URL, because a query string can hold users' text.
func (h *Handlers) logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
		slog.String("client_address", c.ClientIP()),
	}
	if _, isAuthenticated := c.Get(callerContextKey{}); isAuthenticated {
		attributes = append(attributes, slog.String("user_id", getCaller(c).UserID.String()))
	}
	if err := c.Errors.Last(); err != nil && c.Request.Context().Err() == nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

// recoverFromPanic differs from gin.Recovery in passing http.ErrAbortHandler on, so that net/http
// closes the connection and an aborted download does not look complete.
func recoverFromPanic(c *gin.Context) {
	defer func() {
		recovered := recover()
		if err, isError := recovered.(error); isError && errors.Is(err, http.ErrAbortHandler) {
			panic(err)
		}
		if recovered != nil {
			respondError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func (h *Handlers) limitAddress(c *gin.Context) error {
	if !getOperation(c).isSignInStep {
		return nil
	}
	return h.Auth.LimitAddress(c.Request.Context(), c.ClientIP())
}

// authenticateRequest requires a session unless openapi.yaml says otherwise.
func (h *Handlers) authenticateRequest(c *gin.Context) error {
	switch getOperation(c).securityScheme {
	case noSecurityScheme:
	case passwordTokenScheme:
		signIn, err := h.Auth.AuthenticatePasswordToken(c.Request.Context(), getBearerToken(c))
		if err != nil {
			return err
		}
		c.Set(pendingSignInContextKey{}, signIn)
	default:
		caller, err := h.Auth.Authenticate(c.Request.Context(), getBearerToken(c))
		if err != nil {
			return err
		}
		c.Set(callerContextKey{}, caller)
	}
	return nil
}

// extendTransferDeadlines runs after authentication, so that an anonymous client cannot hold a
// connection beyond the server's ordinary timeouts.
func extendTransferDeadlines(c *gin.Context) error {
	if !getOperation(c).transfersFile {
		return nil
	}
	controller := http.NewResponseController(c.Writer)
	deadline := time.Now().Add(fileTransferTimeout)
	return errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline))
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getCaller returns the caller of an operation that requires a session.
func getCaller(c *gin.Context) access.Caller {
	return c.MustGet(callerContextKey{}).(access.Caller)
}

func getPendingSignIn(c *gin.Context) auth.PendingSignIn {
	return c.MustGet(pendingSignInContextKey{}).(auth.PendingSignIn)
}
