package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/changefeed"
	"uptower/internal/database"
)

// ListChanges implements GET /sync/changes.
func (h *Handlers) ListChanges(c *gin.Context, params api.ListChangesParams) {
	page, err := database.UseConnection(c.Request.Context(), h.Pool, func(querier database.Querier) (api.ChangePage, error) {
		return changefeed.ReadPage(c.Request.Context(), querier, getCaller(c), params, h.Now())
	})
	respond(c, http.StatusOK, page, err)
}

// StreamSignals implements GET /sync/signals.
func (h *Handlers) StreamSignals(c *gin.Context) {
	if err := h.Hub.ServeWebSocket(c.Writer, c.Request); err != nil {
		respondError(c, err)
	}
}
