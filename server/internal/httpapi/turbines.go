package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/turbine"
)

// ListTurbines implements GET /turbines.
func (h *Handlers) ListTurbines(c *gin.Context, params api.ListTurbinesParams) {
	page, err := turbine.List(c.Request.Context(), h.Pool, getCaller(c), params)
	respond(c, http.StatusOK, page, err)
}

// GetTurbine implements GET /turbines/{id}.
func (h *Handlers) GetTurbine(c *gin.Context, id api.RecordID) {
	record, err := turbine.Get(c.Request.Context(), h.Pool, getCaller(c), id)
	respond(c, http.StatusOK, record, err)
}

// CreateTurbine implements POST /turbines.
func (h *Handlers) CreateTurbine(c *gin.Context) {
	if input, ok := bindJSON[api.TurbineCreate](c); ok {
		writeRecord(h, c, http.StatusCreated, nil, func(tx *changetracking.Transaction) (api.Turbine, error) {
			return turbine.Create(c.Request.Context(), tx, getCaller(c), input)
		})
	}
}

// UpdateTurbine implements PUT /turbines/{id}.
func (h *Handlers) UpdateTurbine(c *gin.Context, id api.RecordID) {
	if input, ok := bindJSON[api.TurbineUpdate](c); ok {
		writeRecord(h, c, http.StatusOK, nil, func(tx *changetracking.Transaction) (api.Turbine, error) {
			return turbine.Update(c.Request.Context(), tx, getCaller(c), id, input)
		})
	}
}

// SetTurbineStatus implements PUT /turbines/{id}/status.
func (h *Handlers) SetTurbineStatus(c *gin.Context, id api.RecordID, params api.SetTurbineStatusParams) {
	updateRecord(h, c, id, params.IdempotencyKey, turbine.SetStatus)
}
