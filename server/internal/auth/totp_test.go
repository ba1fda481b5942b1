package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
)

func startServerWithUnenrolledTechnician(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server, technician := startServerWithTechnician(t)
	server.Exec(`UPDATE users SET mfa_enrolled = false, totp_secret = NULL`)
	return server, technician
}

func requestEnrolment(pendingClient *apitest.Client) api.TotpEnrolment {
	return apitest.Decode[api.TotpEnrolment](pendingClient.Post("/auth/2fa/enrol", nil), http.StatusOK)
}

func TestEnrolmentIsCompleteOnlyAfterAValidCode(t *testing.T) {
	server, technician := startServerWithUnenrolledTechnician(t)
	pendingClient := technician.PassPasswordStep()
	requestEnrolment(pendingClient)
	pendingClient.Get("/tasks").RequireStatus(http.StatusUnauthorized)
	require.False(t, apitest.Decode[api.PasswordGrant](technician.LogIn(technician.Password), http.StatusOK).MfaEnrolled)

	enrolledClient := pendingClient.CompleteEnrolment(server.Clock.Now())

	require.True(t, apitest.Decode[api.Session](enrolledClient.Post("/auth/refresh", nil), http.StatusOK).User.MfaEnrolled)
}

func TestUnconfirmedSecretBelongsToOnePasswordToken(t *testing.T) {
	_, technician := startServerWithUnenrolledTechnician(t)
	pendingClient := technician.PassPasswordStep()

	enrolment := requestEnrolment(pendingClient)

	require.Contains(t, enrolment.OtpauthURL, "secret="+enrolment.Secret)
	require.Equal(t, enrolment, requestEnrolment(pendingClient))
	require.NotEqual(t, enrolment.Secret, requestEnrolment(technician.PassPasswordStep()).Secret)
}

func TestTOTPSecretIsEncryptedAtRest(t *testing.T) {
	server, technician := startServerWithUnenrolledTechnician(t)

	enrolment := requestEnrolment(technician.PassPasswordStep())

	var storedSecret []byte
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT totp_secret FROM users`).Scan(&storedSecret))
	require.NotEmpty(t, storedSecret)
	require.NotContains(t, string(storedSecret), enrolment.Secret)
}

func TestEnrolledAccountCannotEnrolAgain(t *testing.T) {
	_, technician := startServerWithTechnician(t)

	technician.PassPasswordStep().Post("/auth/2fa/enrol", nil).RequireProblem(http.StatusConflict, "already_enrolled")
}

func TestCodeIsAcceptedOnce(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	technician.PassPasswordStep().VerifyTOTP(server.Clock.Now()).RequireStatus(http.StatusOK)

	response := technician.PassPasswordStep().VerifyTOTP(server.Clock.Now())

	response.RequireProblem(http.StatusUnauthorized, "invalid_code")
}

func TestCodeIsAcceptedWithinOneTimeStep(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	pendingClient, now := technician.PassPasswordStep(), server.Clock.Now()

	pendingClient.VerifyTOTP(now.Add(-60 * time.Second)).RequireStatus(http.StatusUnauthorized)
	pendingClient.VerifyTOTP(now.Add(60 * time.Second)).RequireStatus(http.StatusUnauthorized)
	pendingClient.VerifyTOTP(now.Add(-30 * time.Second)).RequireStatus(http.StatusOK)
	pendingClient.VerifyTOTP(now.Add(30 * time.Second)).RequireStatus(http.StatusOK)
}

func TestPasswordTokenExpiresAfterFiveMinutes(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	pendingClient := technician.PassPasswordStep()

	server.Clock.Advance(5 * time.Minute)

	pendingClient.VerifyTOTP(server.Clock.Now()).RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestOwnTOTPResetRequiresBothFactors(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	currentCode := technician.GenerateTOTPCode(server.Clock.Now())
	expiredCode := technician.GenerateTOTPCode(server.Clock.Now().Add(-time.Hour))

	technician.Post("/auth/2fa/reset", api.TotpResetInput{Password: "incorrect", Code: currentCode}).
		RequireFieldError("password", "incorrect")
	technician.Post("/auth/2fa/reset", api.TotpResetInput{Password: technician.Password, Code: expiredCode}).
		RequireFieldError("code", "incorrect")
}

func TestOwnTOTPResetEndsSessionsAndForcesEnrolment(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	input := api.TotpResetInput{Password: technician.Password, Code: technician.GenerateTOTPCode(server.Clock.Now())}

	technician.Post("/auth/2fa/reset", input).RequireStatus(http.StatusNoContent)

	technician.Post("/auth/refresh", nil).RequireStatus(http.StatusUnauthorized)
	require.False(t, apitest.Decode[api.PasswordGrant](technician.LogIn(technician.Password), http.StatusOK).MfaEnrolled)
}
