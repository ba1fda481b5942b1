package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/history"
)

// SearchHistory implements GET /history.
func (h *Handlers) SearchHistory(c *gin.Context, params api.SearchHistoryParams) {
	page, err := history.Search(c.Request.Context(), h.Pool, getCaller(c), params)
	respond(c, http.StatusOK, page, err)
}

// GetTurbineStatistics implements GET /turbines/{id}/statistics.
func (h *Handlers) GetTurbineStatistics(c *gin.Context, id api.RecordID) {
	statistics, err := history.GetTurbineStatistics(c.Request.Context(), h.Pool, getCaller(c), id, h.Now())
	respond(c, http.StatusOK, statistics, err)
}

// GetPastFixes implements GET /turbines/{id}/past-fixes.
func (h *Handlers) GetPastFixes(c *gin.Context, id api.RecordID, params api.GetPastFixesParams) {
	fixes, err := history.GetPastFixes(c.Request.Context(), h.Pool, getCaller(c), id, params.ErrorCode)
	respond(c, http.StatusOK, fixes, err)
}
