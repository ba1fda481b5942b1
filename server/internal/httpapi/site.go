package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/site"
)

// ListSites implements GET /sites.
func (h *Handlers) ListSites(c *gin.Context, params api.ListSitesParams) {
	page, err := site.List(c.Request.Context(), h.Pool, getCaller(c), database.NewPageRequest(params.Limit, params.Cursor))
	respond(c, http.StatusOK, page, err)
}

// CreateSite implements POST /sites.
func (h *Handlers) CreateSite(c *gin.Context) {
	if input, ok := bindJSON[api.Site](c); ok {
		h.respondInTransaction(c, http.StatusCreated, func(tx pgx.Tx) (any, error) {
			return site.Create(c.Request.Context(), tx, getCaller(c), input)
		})
	}
}

// UpdateSite implements PUT /sites/{id}.
func (h *Handlers) UpdateSite(c *gin.Context, id api.RecordID) {
	if input, ok := bindJSON[api.SiteUpdate](c); ok {
		h.respondInTransaction(c, http.StatusOK, func(tx pgx.Tx) (any, error) {
			return site.Update(c.Request.Context(), tx, getCaller(c), id, input)
		})
	}
}

// CreateCrew implements POST /crews.
func (h *Handlers) CreateCrew(c *gin.Context) {
	if input, ok := bindJSON[api.Crew](c); ok {
		h.respondInTransaction(c, http.StatusCreated, func(tx pgx.Tx) (any, error) {
			return site.CreateCrew(c.Request.Context(), tx, getCaller(c), input)
		})
	}
}

// UpdateCrew implements PUT /crews/{id}.
func (h *Handlers) UpdateCrew(c *gin.Context, id api.RecordID) {
	if input, ok := bindJSON[api.CrewUpdate](c); ok {
		h.respondInTransaction(c, http.StatusOK, func(tx pgx.Tx) (any, error) {
			return site.UpdateCrew(c.Request.Context(), tx, getCaller(c), id, input)
		})
	}
}

// DeleteCrew implements DELETE /crews/{id}.
func (h *Handlers) DeleteCrew(c *gin.Context, id api.RecordID) {
	h.respondInTransaction(c, http.StatusNoContent, func(tx pgx.Tx) (any, error) {
		return nil, site.DeleteCrew(c.Request.Context(), tx, getCaller(c), id)
	})
}
