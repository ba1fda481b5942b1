package httpapi

import (
	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/notification"
)

// MarkNotificationRead implements PUT /notifications/{id}/read.
func (h *Handlers) MarkNotificationRead(c *gin.Context, id api.RecordID, params api.MarkNotificationReadParams) {
	updateRecord(h, c, id, params.IdempotencyKey, notification.MarkRead)
}
