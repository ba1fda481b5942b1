package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/inspection"
)

// GetInspection implements GET /inspections/{id}.
func (h *Handlers) GetInspection(c *gin.Context, id api.RecordID) {
	record, err := inspection.Get(c.Request.Context(), h.Pool, getCaller(c), id)
	respond(c, http.StatusOK, record, err)
}

// CreateInspection implements POST /inspections.
func (h *Handlers) CreateInspection(c *gin.Context, params api.CreateInspectionParams) {
	createRecord(h, c, params.IdempotencyKey, inspection.Create)
}

// UpdateInspection implements PUT /inspections/{id}.
func (h *Handlers) UpdateInspection(c *gin.Context, id api.RecordID, params api.UpdateInspectionParams) {
	updateRecord(h, c, id, params.IdempotencyKey, inspection.Update)
}

// DeleteInspection implements DELETE /inspections/{id}.
func (h *Handlers) DeleteInspection(c *gin.Context, id api.RecordID, params api.DeleteInspectionParams) {
	writeRecord(h, c, http.StatusOK, params.IdempotencyKey, func(tx *changetracking.Transaction) (api.Tombstone, error) {
		return inspection.Delete(c.Request.Context(), tx, getCaller(c), id)
	})
}

// ReviewInspection implements PUT /inspections/{id}/review.
func (h *Handlers) ReviewInspection(c *gin.Context, id api.RecordID, params api.ReviewInspectionParams) {
	updateRecord(h, c, id, params.IdempotencyKey, inspection.Review)
}
