package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"os"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/problem"
)

// respond sends body as JSON, or err as a problem document if it is not nil.
func respond(c *gin.Context, status int, body any, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.PureJSON(status, body)
}

// respondEncoded is respond for a body that is already JSON.
func respondEncoded(c *gin.Context, status int, body []byte, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.Data(status, jsonMediaType+"; charset=utf-8", body)
}

// respondNoContent sends a 204, or err as a problem document if it is not nil.
func respondNoContent(c *gin.Context, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// respondInTransaction responds with the result of write, once its transaction has committed.
func (h *Handlers) respondInTransaction(c *gin.Context, status int, write func(tx pgx.Tx) (any, error)) {
	body, err := database.Transact(c.Request.Context(), h.Pool, write)
	respond(c, status, body, err)
}

// respondError sends an RFC 9457 problem document. An unexpected error is logged and not disclosed.
func respondError(c *gin.Context, err error) {
	refusal, isRefusal := errors.AsType[*problem.Error](translateError(err))
	if !isRefusal {
		_ = c.Error(err)
		refusal = &problem.Error{Status: http.StatusInternalServerError, Code: "internal_error", Detail: "the server log has the cause"}
	}
	if refusal.Status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	if refusal.RetryAt != nil {
		c.Header("Retry-After", refusal.RetryAt.UTC().Format(http.TimeFormat))
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(refusal.Status, api.Problem{
		Type:    "about:blank",
		Title:   http.StatusText(refusal.Status),
		Status:  refusal.Status,
		Code:    refusal.Code,
		Detail:  &refusal.Detail,
		Errors:  refusal.Fields,
		RetryAt: refusal.RetryAt,
	})
}

// translateError converts the library errors that a client causes in any operation.
func translateError(err error) error {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return problem.TooLarge(fmt.Sprintf("the request body exceeds %d bytes", sizeErr.Limit))
	}
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	if ok && pgErr.Code == pgerrcode.UniqueViolation && strings.HasSuffix(pgErr.ConstraintName, "_pkey") {
		return problem.Conflict("duplicate_id", "a record with this id already exists")
	}
	return err
}

// translateBodyReadError converts a failure to read the request body.
func translateBodyReadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return err
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return problem.New(http.StatusRequestTimeout, "request_timeout", "the request body did not arrive in time")
	}
	return problem.New(http.StatusBadRequest, "incomplete_body", "the request body is truncated")
}
