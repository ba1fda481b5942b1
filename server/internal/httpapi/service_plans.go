package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/planning"
)

// ListServicePlans implements GET /service-plans.
func (h *Handlers) ListServicePlans(c *gin.Context, params api.ListServicePlansParams) {
	page, err := planning.List(c.Request.Context(), h.Pool, getCaller(c), database.NewPageRequest(params.Limit, params.Cursor))
	respond(c, http.StatusOK, page, err)
}

// CreateServicePlan implements POST /service-plans.
func (h *Handlers) CreateServicePlan(c *gin.Context) {
	createRecord(h, c, nil, planning.Create)
}

// UpdateServicePlan implements PUT /service-plans/{id}.
func (h *Handlers) UpdateServicePlan(c *gin.Context, id api.RecordID) {
	updateRecord(h, c, id, nil, planning.Update)
}

// DeleteServicePlan implements DELETE /service-plans/{id}.
func (h *Handlers) DeleteServicePlan(c *gin.Context, id api.RecordID) {
	_, err := changetracking.Transact(c.Request.Context(), h.Pool, func(tx *changetracking.Transaction) (api.ServicePlan, error) {
		return planning.Stop(c.Request.Context(), tx, getCaller(c), id)
	})
	respondNoContent(c, err)
}
