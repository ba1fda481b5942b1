package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"uptower/api"
	"uptower/internal/apitest"
)

const newPassword = "a different password"

func startServerWithResetCode(t *testing.T) (server *apitest.Server, technician *apitest.Client, code string) {
	t.Helper()
	var recorder apitest.MailRecorder
	server, technician = startServerWithTechnician(t, recorder.Configure)
	technician.RequestPasswordReset()
	server.RunJobs()
	require.Len(t, recorder.ListMessages(), 1)
	return server, technician, recorder.ListAccessCodes()[0]
}

func changePassword(client *apitest.Client, currentPassword, newPassword string) *apitest.Response {
	return client.Put("/auth/password", api.PasswordChangeInput{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func TestPasswordChangeEndsOtherSessions(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	otherDevice, pendingClient := server.SignIn(technician.User), technician.PassPasswordStep()

	changePassword(technician, technician.Password, newPassword).RequireStatus(http.StatusNoContent)

	technician.Post("/auth/refresh", nil).RequireStatus(http.StatusOK)
	otherDevice.Post("/auth/refresh", nil).RequireStatus(http.StatusUnauthorized)
	pendingClient.VerifyTOTP(server.Clock.Now()).RequireProblem(http.StatusUnauthorized, "unauthorized")
	technician.LogIn(newPassword).RequireStatus(http.StatusOK)
}

func TestPasswordIsStoredAsABcryptHash(t *testing.T) {
	server, technician := startServerWithTechnician(t)

	changePassword(technician, technician.Password, newPassword).RequireStatus(http.StatusNoContent)

	var passwordHash string
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT password_hash FROM users WHERE id = $1", technician.ID).Scan(&passwordHash))
	require.NoError(t, bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(newPassword)))
}

func TestIncorrectCurrentPasswordCountsTowardsTheLock(t *testing.T) {
	_, technician := startServerWithTechnician(t)
	for range 4 {
		changePassword(technician, "incorrect", newPassword).RequireFieldError("current_password", "incorrect")
	}

	changePassword(technician, "incorrect", newPassword).RequireStatus(http.StatusLocked)
}

func TestNewPasswordIsLimitedTo72Bytes(t *testing.T) {
	_, technician := startServerWithTechnician(t)

	changePassword(technician, technician.Password, strings.Repeat("ü", 37)).RequireFieldError("new_password", "too_long")
}

func TestPasswordWithASuffixAfter72BytesIsRefused(t *testing.T) {
	_, technician := startServerWithTechnician(t)
	password := strings.Repeat("a", 72)
	changePassword(technician, technician.Password, password).RequireStatus(http.StatusNoContent)

	technician.LogIn(password + "b").RequireStatus(http.StatusUnauthorized)
}

func TestPasswordResetEndsSessionsAndKeepsTheSecondFactor(t *testing.T) {
	server, technician, code := startServerWithResetCode(t)

	pendingClient := technician.RedeemAccessCode(code, newPassword)

	technician.Post("/auth/refresh", nil).RequireStatus(http.StatusUnauthorized)
	pendingClient.Post("/auth/refresh", nil).RequireStatus(http.StatusUnauthorized)
	pendingClient.Post("/auth/2fa/enrol", nil).RequireStatus(http.StatusConflict)
	pendingClient.VerifyTOTP(server.Clock.Now()).RequireStatus(http.StatusOK)
}

func TestAccessCodeIgnoresCaseAndSeparators(t *testing.T) {
	_, technician, code := startServerWithResetCode(t)

	technician.RedeemAccessCode(strings.ToLower(strings.ReplaceAll(code, "-", " "))+"\n", newPassword)

	technician.LogIn(newPassword).RequireStatus(http.StatusOK)
}

func TestAccessCodeWorksOnce(t *testing.T) {
	_, technician, code := startServerWithResetCode(t)
	technician.RedeemAccessCode(code, newPassword)

	technician.Post("/auth/access-code", api.AccessCodeInput{Code: code, NewPassword: newPassword}).RequireFieldError("code", "invalid")
}

func TestResetCodeExpiresAfterAnHour(t *testing.T) {
	server, technician, code := startServerWithResetCode(t)

	server.Clock.Advance(time.Hour)

	technician.Post("/auth/access-code", api.AccessCodeInput{Code: code, NewPassword: newPassword}).RequireFieldError("code", "invalid")
}

func TestResetRequestsRevealNothingAndSendAtMostThreeMails(t *testing.T) {
	var recorder apitest.MailRecorder
	server, technician := startServerWithTechnician(t, recorder.Configure)
	expectedBody := technician.Post("/auth/password-reset", api.PasswordResetInput{Email: "unknown@example.com"}).Body

	for range 5 {
		require.Equal(t, expectedBody, technician.Post("/auth/password-reset", api.PasswordResetInput{Email: technician.Email}).Body)
	}
	server.RunJobs()

	require.Len(t, recorder.ListMessages(), 3)
}

func TestResetRequestWithoutSMTPIssuesNoCode(t *testing.T) {
	server, technician := startServerWithTechnician(t)

	response := technician.Post("/auth/password-reset", api.PasswordResetInput{Email: technician.Email})

	require.False(t, apitest.Decode[api.PasswordResetReceipt](response, http.StatusOK).MailEnabled)
	require.Zero(t, server.CountRows("access_codes"))
}
