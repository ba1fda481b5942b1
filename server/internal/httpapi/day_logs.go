package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/daylog"
)

// ListDayLogEntries implements GET /day-logs.
func (h *Handlers) ListDayLogEntries(c *gin.Context, params api.ListDayLogEntriesParams) {
	page, err := daylog.List(c.Request.Context(), h.Pool, getCaller(c), params)
	respond(c, http.StatusOK, page, err)
}

// GetDayLogEntry implements GET /day-logs/{id}.
func (h *Handlers) GetDayLogEntry(c *gin.Context, id api.RecordID) {
	record, err := daylog.Get(c.Request.Context(), h.Pool, getCaller(c), id)
	respond(c, http.StatusOK, record, err)
}

// CreateDayLogEntry implements POST /day-logs.
func (h *Handlers) CreateDayLogEntry(c *gin.Context, params api.CreateDayLogEntryParams) {
	createRecord(h, c, params.IdempotencyKey, daylog.Create)
}

// UpdateDayLogEntry implements PUT /day-logs/{id}.
func (h *Handlers) UpdateDayLogEntry(c *gin.Context, id api.RecordID, params api.UpdateDayLogEntryParams) {
	updateRecord(h, c, id, params.IdempotencyKey, daylog.Update)
}

// DeleteDayLogEntry implements DELETE /day-logs/{id}.
func (h *Handlers) DeleteDayLogEntry(c *gin.Context, id api.RecordID, params api.DeleteDayLogEntryParams) {
	writeRecord(h, c, http.StatusOK, params.IdempotencyKey, func(tx *changetracking.Transaction) (api.Tombstone, error) {
		return daylog.Delete(c.Request.Context(), tx, getCaller(c), id, params.OccurredAt, h.Now())
	})
}
