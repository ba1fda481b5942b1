package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/account"
	"uptower/internal/database"
)

// ListAccounts implements GET /users.
func (h *Handlers) ListAccounts(c *gin.Context, params api.ListAccountsParams) {
	request := database.NewPageRequest(params.Limit, params.Cursor)
	page, err := account.List(c.Request.Context(), h.Pool, getCaller(c), request, h.Now())
	respond(c, http.StatusOK, page, err)
}

// GetAccount implements GET /users/{id}.
func (h *Handlers) GetAccount(c *gin.Context, id api.RecordID) {
	result, err := account.Get(c.Request.Context(), h.Pool, getCaller(c), id, h.Now())
	respond(c, http.StatusOK, result, err)
}

// ListAccountEvents implements GET /users/{id}/events.
func (h *Handlers) ListAccountEvents(c *gin.Context, id api.RecordID, params api.ListAccountEventsParams) {
	request := database.NewPageRequest(params.Limit, params.Cursor)
	page, err := account.ListEvents(c.Request.Context(), h.Pool, getCaller(c), id, request, h.Now())
	respond(c, http.StatusOK, page, err)
}

// InviteUser implements POST /users.
func (h *Handlers) InviteUser(c *gin.Context) {
	if input, ok := bindJSON[api.UserCreate](c); ok {
		h.respondInTransaction(c, http.StatusCreated, func(tx pgx.Tx) (any, error) {
			return account.Invite(c.Request.Context(), tx, h.MailQueue, getCaller(c), input, h.Now())
		})
	}
}

// UpdateUser implements PUT /users/{id}.
func (h *Handlers) UpdateUser(c *gin.Context, id api.RecordID) {
	if input, ok := bindJSON[api.UserUpdate](c); ok {
		h.respondInTransaction(c, http.StatusOK, func(tx pgx.Tx) (any, error) {
			return account.Update(c.Request.Context(), tx, getCaller(c), id, input, h.Now())
		})
	}
}

// IssueAccessCode implements POST /users/{id}/access-code.
func (h *Handlers) IssueAccessCode(c *gin.Context, id api.RecordID) {
	h.respondInTransaction(c, http.StatusOK, func(tx pgx.Tx) (any, error) {
		return account.IssueAccessCode(c.Request.Context(), tx, h.MailQueue, getCaller(c), id, h.Now())
	})
}

// ResetUserTotp implements DELETE /users/{id}/2fa.
func (h *Handlers) ResetUserTotp(c *gin.Context, id api.RecordID) {
	h.respondInTransaction(c, http.StatusOK, func(tx pgx.Tx) (any, error) {
		return account.ResetTOTP(c.Request.Context(), tx, h.MailQueue, getCaller(c), id, h.Now())
	})
}

// RevokeUserSessions implements DELETE /users/{id}/sessions.
func (h *Handlers) RevokeUserSessions(c *gin.Context, id api.RecordID) {
	h.respondInTransaction(c, http.StatusOK, func(tx pgx.Tx) (any, error) {
		return account.RevokeSessions(c.Request.Context(), tx, getCaller(c), id, h.Now())
	})
}
