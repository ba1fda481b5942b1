package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"uptower/api"
	"uptower/internal/assistant"
)

// AskAssistant implements POST /assistant/ask.
func (h *Handlers) AskAssistant(c *gin.Context) {
	input, ok := bindJSON[api.AssistantQuestion](c)
	if !ok {
		return
	}
	message, err := h.Assistant.Ask(c.Request.Context(), getCaller(c), input)
	respond(c, http.StatusOK, message, err)
}

// ListAssistantMessages implements GET /assistant/messages.
func (h *Handlers) ListAssistantMessages(c *gin.Context, params api.ListAssistantMessagesParams) {
	page, err := assistant.ListMessages(c.Request.Context(), h.Pool, getCaller(c), params)
	respond(c, http.StatusOK, page, err)
}
