package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/problem"
)

const healthCheckTimeout = 5 * time.Second

// GetHealth implements GET /healthz.
func (h *Handlers) GetHealth(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), healthCheckTimeout)
	defer cancel()
	if err := h.Pool.Ping(ctx); err != nil {
		h.Logger.WarnContext(ctx, "health check failed", "error", err)
		respondError(c, problem.New(http.StatusServiceUnavailable, "database_unavailable", "the database is unreachable"))
		return
	}
	c.JSON(http.StatusOK, api.Health{Service: api.HealthServiceUptower})
}
