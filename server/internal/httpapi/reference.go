package httpapi

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/reference"
)

// GetReferenceData implements GET /reference-data.
func (h *Handlers) GetReferenceData(c *gin.Context, params api.GetReferenceDataParams) {
	data, err := database.UseConnection(c.Request.Context(), h.Pool, func(querier database.Querier) (api.ReferenceData, error) {
		return reference.Load(c.Request.Context(), querier, getCaller(c))
	})
	if err != nil {
		respondError(c, err)
		return
	}
	body, err := json.Marshal(data)
	if err != nil {
		respondError(c, fmt.Errorf("encode reference data: %w", err))
		return
	}
	// The tag is weak, because the same content is sent with and without compression.
	opaqueTag := fmt.Sprintf(`"%.16x"`, sha256.Sum256(body))
	c.Header("ETag", "W/"+opaqueTag)
	if params.IfNoneMatch != nil && strings.Contains(*params.IfNoneMatch, opaqueTag) {
		c.Status(http.StatusNotModified)
		return
	}
	respondEncoded(c, http.StatusOK, body, nil)
}
