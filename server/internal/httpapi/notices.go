package httpapi

import (
	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/notice"
)

// CreateNotice implements POST /notices.
func (h *Handlers) CreateNotice(c *gin.Context, params api.CreateNoticeParams) {
	createRecord(h, c, params.IdempotencyKey, notice.Create)
}

// AcknowledgeNotice implements POST /notices/{id}/acknowledgements.
func (h *Handlers) AcknowledgeNotice(c *gin.Context, id api.RecordID, params api.AcknowledgeNoticeParams) {
	updateRecord(h, c, id, params.IdempotencyKey, notice.Acknowledge)
}

// ClearNotice implements POST /notices/{id}/clearance.
func (h *Handlers) ClearNotice(c *gin.Context, id api.RecordID, params api.ClearNoticeParams) {
	updateRecord(h, c, id, params.IdempotencyKey, notice.Clear)
}
