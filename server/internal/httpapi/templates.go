package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/template"
)

// ListTemplates implements GET /templates.
func (h *Handlers) ListTemplates(c *gin.Context, params api.ListTemplatesParams) {
	page, err := template.List(c.Request.Context(), h.Pool, getCaller(c), database.NewPageRequest(params.Limit, params.Cursor))
	respond(c, http.StatusOK, page, err)
}

// GetTemplate implements GET /templates/{id}.
func (h *Handlers) GetTemplate(c *gin.Context, id api.RecordID) {
	record, err := template.Get(c.Request.Context(), h.Pool, getCaller(c), id)
	respond(c, http.StatusOK, record, err)
}

// CreateTemplate implements POST /templates.
func (h *Handlers) CreateTemplate(c *gin.Context) {
	if input, ok := bindJSON[api.TemplateCreate](c); ok {
		h.respondInTransaction(c, http.StatusCreated, func(tx pgx.Tx) (any, error) {
			return template.Create(c.Request.Context(), tx, getCaller(c), input, h.Now())
		})
	}
}

// UpdateTemplate implements PUT /templates/{id}.
func (h *Handlers) UpdateTemplate(c *gin.Context, id api.RecordID) {
	if input, ok := bindJSON[api.TemplateFields](c); ok {
		h.respondInTransaction(c, http.StatusOK, func(tx pgx.Tx) (any, error) {
			return template.Update(c.Request.Context(), tx, getCaller(c), id, input, h.Now())
		})
	}
}

// SetTemplateArchived implements PUT /templates/{id}/archived.
func (h *Handlers) SetTemplateArchived(c *gin.Context, id api.RecordID) {
	if input, ok := bindJSON[api.TemplateArchiveInput](c); ok {
		h.respondInTransaction(c, http.StatusOK, func(tx pgx.Tx) (any, error) {
			return template.SetArchived(c.Request.Context(), tx, getCaller(c), id, input.Archived)
		})
	}
}

// DeleteTemplate implements DELETE /templates/{id}.
func (h *Handlers) DeleteTemplate(c *gin.Context, id api.RecordID) {
	h.respondInTransaction(c, http.StatusNoContent, func(tx pgx.Tx) (any, error) {
		return nil, template.Delete(c.Request.Context(), tx, getCaller(c), id)
	})
}
