package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/errorcode"
)

func (h *Handlers) CreateErrorCodeDefinition(c *gin.Context) {
	input, ok := bindJSON[api.ErrorCodeDefinition](c)
	if !ok {
		return
	}
	ctx := c.Request.Context()
	definition, err := database.Transact(ctx, h.Pool, func(tx pgx.Tx) (api.ErrorCodeDefinition, error) {
		return errorcode.CreateDefinition(ctx, tx, getCaller(c), input)
	})
	respond(c, http.StatusCreated, definition, err)
}

func (h *Handlers) UpdateErrorCodeDefinition(c *gin.Context, id api.RecordID) {
	input, ok := bindJSON[api.ErrorCodeFields](c)
	if !ok {
		return
	}
	ctx := c.Request.Context()
	definition, err := database.Transact(ctx, h.Pool, func(tx pgx.Tx) (api.ErrorCodeDefinition, error) {
		return errorcode.UpdateDefinition(ctx, tx, getCaller(c), id, input)
	})
	respond(c, http.StatusOK, definition, err)
}

func (h *Handlers) DeleteErrorCodeDefinition(c *gin.Context, id api.RecordID) {
	ctx := c.Request.Context()
	respondNoContent(c, pgx.BeginFunc(ctx, h.Pool, func(tx pgx.Tx) error {
		return errorcode.DeleteDefinition(ctx, tx, getCaller(c), id)
	}))
}
