package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/errorcode"
)

// CreateErrorCodeDefinition implements POST /error-codes.
func (h *Handlers) CreateErrorCodeDefinition(c *gin.Context) {
	if input, ok := bindJSON[api.ErrorCodeDefinition](c); ok {
		h.respondInTransaction(c, http.StatusCreated, func(tx pgx.Tx) (any, error) {
			return errorcode.CreateDefinition(c.Request.Context(), tx, getCaller(c), input)
		})
	}
}

// UpdateErrorCodeDefinition implements PUT /error-codes/{id}.
func (h *Handlers) UpdateErrorCodeDefinition(c *gin.Context, id api.RecordID) {
	if input, ok := bindJSON[api.ErrorCodeFields](c); ok {
		h.respondInTransaction(c, http.StatusOK, func(tx pgx.Tx) (any, error) {
			return errorcode.UpdateDefinition(c.Request.Context(), tx, getCaller(c), id, input)
		})
	}
}

// DeleteErrorCodeDefinition implements DELETE /error-codes/{id}.
func (h *Handlers) DeleteErrorCodeDefinition(c *gin.Context, id api.RecordID) {
	h.respondInTransaction(c, http.StatusNoContent, func(tx pgx.Tx) (any, error) {
		return nil, errorcode.DeleteDefinition(c.Request.Context(), tx, getCaller(c), id)
	})
}
