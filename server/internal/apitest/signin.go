package apitest

import (
	"net/http"
	"time"

	"uptower/api"
)

// LogIn sends the password step with the user's email.
func (c *Client) LogIn(password string) *Response {
	c.t.Helper()
	return c.Post("/auth/login", api.LoginInput{Email: c.Email, Password: password})
}

// PassPasswordStep returns a copy that has the user's pre-2FA token.
func (c *Client) PassPasswordStep() *Client {
	c.t.Helper()
	return c.WithToken(Decode[api.PasswordGrant](c.LogIn(c.Password), http.StatusOK).Token)
}

// RequestPasswordReset asks for a password reset mail to the user's email.
func (c *Client) RequestPasswordReset() api.PasswordResetReceipt {
	c.t.Helper()
	return Decode[api.PasswordResetReceipt](c.Post("/auth/password-reset", api.PasswordResetInput{Email: c.Email}), http.StatusOK)
}

// RedeemAccessCode returns a copy that has the new password and a pre-2FA token.
func (c *Client) RedeemAccessCode(code, newPassword string) *Client {
	c.t.Helper()
	response := c.Post("/auth/access-code", api.AccessCodeInput{Code: code, NewPassword: newPassword})
	client := c.WithToken(Decode[api.PasswordGrant](response, http.StatusOK).Token)
	client.Password = newPassword
	return client
}

// VerifyTOTP sends the code that the user's authenticator shows at instant.
func (c *Client) VerifyTOTP(instant time.Time) *Response {
	c.t.Helper()
	return c.Post("/auth/2fa/verify", api.TotpInput{Code: c.GenerateTOTPCode(instant)})
}

// CompleteEnrolment enrols with a pre-2FA token, and returns a signed-in copy.
func (c *Client) CompleteEnrolment(now time.Time) *Client {
	c.t.Helper()
	client := c.WithToken(c.Token)
	client.TOTPSecret = Decode[api.TotpEnrolment](c.Post("/auth/2fa/enrol", nil), http.StatusOK).Secret
	session := Decode[api.Session](client.VerifyTOTP(now), http.StatusOK)
	client.Token, client.ID, client.Email, client.SiteIDs = session.Token, session.User.ID, session.User.Email, session.User.SiteIds
	return client
}
