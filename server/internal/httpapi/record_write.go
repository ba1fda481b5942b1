package httpapi

import (
	"context"
	"crypto/sha256"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"uptower/internal/access"
	"uptower/internal/changetracking"
)

// writeRecord runs write on the write path and responds with its result. With an idempotencyKey, a
// repeat of the request gets the first successful response.
func writeRecord[Record any](h *Handlers, c *gin.Context, status int, idempotencyKey *string, write func(tx *changetracking.Transaction) (Record, error)) {
	response, err := changetracking.TransactOnce(c.Request.Context(), h.Pool, buildIdempotencyKey(c, idempotencyKey), h.Now(), write)
	respondEncoded(c, status, response, err)
}

// createRecord is writeRecord for a feature function that creates a record from the JSON body.
func createRecord[Input, Record any](
	h *Handlers, c *gin.Context, idempotencyKey *string,
	create func(context.Context, *changetracking.Transaction, access.Caller, Input, time.Time) (Record, error),
) {
	if input, ok := bindJSON[Input](c); ok {
		writeRecord(h, c, http.StatusCreated, idempotencyKey, func(tx *changetracking.Transaction) (Record, error) {
			return create(c.Request.Context(), tx, getCaller(c), input, h.Now())
		})
	}
}

// updateRecord is writeRecord for a feature function that applies the JSON body to a record.
func updateRecord[Input, Record any](
	h *Handlers, c *gin.Context, id uuid.UUID, idempotencyKey *string,
	update func(context.Context, *changetracking.Transaction, access.Caller, uuid.UUID, Input, time.Time) (Record, error),
) {
	if input, ok := bindJSON[Input](c); ok {
		writeRecord(h, c, http.StatusOK, idempotencyKey, func(tx *changetracking.Transaction) (Record, error) {
			return update(c.Request.Context(), tx, getCaller(c), id, input, h.Now())
		})
	}
}

func buildIdempotencyKey(c *gin.Context, value *string) *changetracking.IdempotencyKey {
	if value == nil {
		return nil
	}
	requestLine := c.Request.Method + " " + c.Request.URL.RequestURI() + "\n"
	requestHash := sha256.Sum256(append([]byte(requestLine), getJSONBody(c)...))
	return &changetracking.IdempotencyKey{UserID: getCaller(c).UserID, Value: *value, RequestHash: requestHash[:]}
}
