package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"uptower/api"
)

// LogIn implements POST /auth/login.
func (h *Handlers) LogIn(c *gin.Context) {
	if input, ok := bindJSON[api.LoginInput](c); ok {
		grant, err := h.Auth.LogIn(c.Request.Context(), input)
		respond(c, http.StatusOK, grant, err)
	}
}

// EnrolTotp implements POST /auth/2fa/enrol.
func (h *Handlers) EnrolTotp(c *gin.Context) {
	enrolment, err := h.Auth.EnrolTOTP(c.Request.Context(), getPendingSignIn(c))
	respond(c, http.StatusOK, enrolment, err)
}

// VerifyTotp implements POST /auth/2fa/verify.
func (h *Handlers) VerifyTotp(c *gin.Context) {
	if input, ok := bindJSON[api.TotpInput](c); ok {
		session, err := h.Auth.VerifyTOTP(c.Request.Context(), getPendingSignIn(c), input)
		respond(c, http.StatusOK, session, err)
	}
}

// ResetOwnTotp implements POST /auth/2fa/reset.
func (h *Handlers) ResetOwnTotp(c *gin.Context) {
	if input, ok := bindJSON[api.TotpResetInput](c); ok {
		respondNoContent(c, h.Auth.ResetOwnTOTP(c.Request.Context(), getCaller(c), input))
	}
}

// RefreshSession implements POST /auth/refresh.
func (h *Handlers) RefreshSession(c *gin.Context) {
	session, err := h.Auth.RefreshSession(c.Request.Context(), getCaller(c))
	respond(c, http.StatusOK, session, err)
}

// LogOut implements POST /auth/logout.
func (h *Handlers) LogOut(c *gin.Context) {
	respondNoContent(c, h.Auth.LogOut(c.Request.Context(), getCaller(c)))
}

// ChangePassword implements PUT /auth/password.
func (h *Handlers) ChangePassword(c *gin.Context) {
	if input, ok := bindJSON[api.PasswordChangeInput](c); ok {
		respondNoContent(c, h.Auth.ChangePassword(c.Request.Context(), getCaller(c), input))
	}
}

// RequestPasswordReset implements POST /auth/password-reset.
func (h *Handlers) RequestPasswordReset(c *gin.Context) {
	if input, ok := bindJSON[api.PasswordResetInput](c); ok {
		receipt, err := h.Auth.RequestPasswordReset(c.Request.Context(), input)
		respond(c, http.StatusOK, receipt, err)
	}
}

// RedeemAccessCode implements POST /auth/access-code.
func (h *Handlers) RedeemAccessCode(c *gin.Context) {
	if input, ok := bindJSON[api.AccessCodeInput](c); ok {
		grant, err := h.Auth.RedeemAccessCode(c.Request.Context(), input)
		respond(c, http.StatusOK, grant, err)
	}
}
