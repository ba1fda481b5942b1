package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/report"
)

// GetReport implements GET /reports/{id}.
func (h *Handlers) GetReport(c *gin.Context, id api.RecordID) {
	record, err := report.Get(c.Request.Context(), h.Pool, getCaller(c), id)
	respond(c, http.StatusOK, record, err)
}

// ListReportRevisions implements GET /reports/{id}/revisions.
func (h *Handlers) ListReportRevisions(c *gin.Context, id api.RecordID, params api.ListReportRevisionsParams) {
	page, err := report.ListRevisions(c.Request.Context(), h.Pool, getCaller(c), id, database.NewPageRequest(params.Limit, params.Cursor))
	respond(c, http.StatusOK, page, err)
}

// CreateReport implements POST /reports.
func (h *Handlers) CreateReport(c *gin.Context, params api.CreateReportParams) {
	createRecord(h, c, params.IdempotencyKey, report.Create)
}

// UpdateReport implements PUT /reports/{id}.
func (h *Handlers) UpdateReport(c *gin.Context, id api.RecordID, params api.UpdateReportParams) {
	updateRecord(h, c, id, params.IdempotencyKey, report.Update)
}

// DeleteReport implements DELETE /reports/{id}.
func (h *Handlers) DeleteReport(c *gin.Context, id api.RecordID, params api.DeleteReportParams) {
	writeRecord(h, c, http.StatusOK, params.IdempotencyKey, func(tx *changetracking.Transaction) (api.Tombstone, error) {
		return report.Delete(c.Request.Context(), tx, getCaller(c), id)
	})
}

// ReviewReport implements PUT /reports/{id}/review.
func (h *Handlers) ReviewReport(c *gin.Context, id api.RecordID, params api.ReviewReportParams) {
	updateRecord(h, c, id, params.IdempotencyKey, report.Review)
}
