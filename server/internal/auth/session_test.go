package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
)

func parseClaims(t *testing.T, token string) jwt.MapClaims {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	return claims
}

func TestRefreshDoesNotExtendTheSession(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	expectedExpiry := server.Clock.Now().Add(12 * time.Hour)
	server.Clock.Set(expectedExpiry.Add(-time.Second))

	session := apitest.Decode[api.Session](technician.Post("/auth/refresh", nil), http.StatusOK)

	require.Equal(t, expectedExpiry, session.ExpiresAt)
	server.Clock.Set(expectedExpiry)
	technician.WithToken(session.Token).Post("/auth/refresh", nil).RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestLogOutEndsOnlyItsOwnSession(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	otherDevice := server.SignIn(technician.User)

	technician.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	technician.Post("/auth/refresh", nil).RequireStatus(http.StatusUnauthorized)
	otherDevice.Post("/auth/refresh", nil).RequireStatus(http.StatusOK)
}

func TestOnlyTheTokenOfAFullSignInHasTheSecondFactorClaim(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	pendingClient := technician.PassPasswordStep()

	session := apitest.Decode[api.Session](pendingClient.VerifyTOTP(server.Clock.Now()), http.StatusOK)

	require.Equal(t, false, parseClaims(t, pendingClient.Token)["mfa"])
	require.Equal(t, true, parseClaims(t, session.Token)["mfa"])
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	_, technician := startServerWithTechnician(t)
	claims := parseClaims(t, technician.Token)
	keysByMethod := map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another key"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	}

	for method, key := range keysByMethod {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		technician.WithToken(token).Post("/auth/refresh", nil).RequireStatus(http.StatusUnauthorized)
	}
}

func TestCleanupDeletesOnlyExpiredSessions(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	server.Clock.Advance(12 * time.Hour)
	technician.RenewSession()

	server.RunJobs()

	require.Equal(t, 1, server.CountRows("sessions"))
	technician.Post("/auth/refresh", nil).RequireStatus(http.StatusOK)
}
