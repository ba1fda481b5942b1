package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/application"
)

func startServerWithTechnician(t *testing.T, configure ...func(*application.Options)) (*apitest.Server, *apitest.Client) {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t, configure...)
	return server, server.CreateTechnician(server.CreateSite("Harrow Fell", "Europe/London").ID)
}

func failPasswordStep(client *apitest.Client, failureCount int) {
	for range failureCount {
		client.LogIn("incorrect").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	}
}

func TestSignInIgnoresEmailCaseAndSpaces(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	technician.Email = " " + strings.ToUpper(technician.Email) + " "

	session := apitest.Decode[api.Session](technician.PassPasswordStep().VerifyTOTP(server.Clock.Now()), http.StatusOK)

	require.Equal(t, technician.ID, session.User.ID)
	require.Equal(t, server.Clock.Now().Add(12*time.Hour), session.ExpiresAt)
}

func TestFifthFailureLocksForFifteenMinutes(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	failPasswordStep(technician, 4)

	lock := technician.LogIn("incorrect").RequireProblem(http.StatusLocked, "account_locked")

	require.Equal(t, server.Clock.Now().Add(15*time.Minute), *lock.RetryAt)
	server.Clock.Advance(15*time.Minute - time.Second)
	technician.LogIn(technician.Password).RequireStatus(http.StatusLocked)
	server.Clock.Advance(time.Second)
	technician.LogIn(technician.Password).RequireStatus(http.StatusOK)
}

func TestUnknownEmailGetsTheSameResponsesAsAKnownOne(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	unknownUser := server.NewClient("")
	unknownUser.Email = "unknown@example.com"

	for range 6 {
		require.JSONEq(t, string(technician.LogIn("incorrect").Body), string(unknownUser.LogIn("incorrect").Body))
	}
}

func TestIncorrectPasswordsAndCodesShareOneCounter(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	failPasswordStep(technician, 4)
	pendingClient := technician.PassPasswordStep()

	pendingClient.VerifyTOTP(server.Clock.Now().Add(time.Hour)).RequireStatus(http.StatusLocked)

	pendingClient.VerifyTOTP(server.Clock.Now()).RequireStatus(http.StatusLocked)
}

func TestFullSignInResetsTheFailureCount(t *testing.T) {
	server, technician := startServerWithTechnician(t)
	failPasswordStep(technician, 4)

	technician.PassPasswordStep().VerifyTOTP(server.Clock.Now()).RequireStatus(http.StatusOK)

	failPasswordStep(technician, 4)
}

func TestConcurrentGuessesCannotExceedTheLimit(t *testing.T) {
	_, technician := startServerWithTechnician(t)
	statuses := make([]int, 8)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = technician.LogIn("incorrect").Status })
	}
	group.Wait()

	require.ElementsMatch(t, []int{401, 401, 401, 401, 423, 423, 423, 423}, statuses)
}

func TestLockSendsOneNotice(t *testing.T) {
	var recorder apitest.MailRecorder
	server, technician := startServerWithTechnician(t, recorder.Configure)

	for range 7 {
		technician.LogIn("incorrect")
	}
	server.RunJobs()

	require.Len(t, recorder.ListMessages(), 1)
	require.Equal(t, technician.Email, recorder.ListMessages()[0].Recipient)
	require.Contains(t, recorder.ListMessages()[0].Body, "locked for 15 minutes")
}

func TestAddressLimitCoversOnlySignInAndEndsWithItsWindow(t *testing.T) {
	server, technician := startServerWithTechnician(t, func(options *application.Options) { options.AddressRequestLimit = 1 })
	technician.LogIn(technician.Password).RequireStatus(http.StatusOK)

	limit := technician.LogIn(technician.Password).RequireProblem(http.StatusTooManyRequests, "rate_limited")

	technician.Post("/auth/refresh", nil).RequireStatus(http.StatusOK)
	technician.Get("/healthz").RequireStatus(http.StatusOK)
	server.Clock.Set(*limit.RetryAt)
	technician.LogIn(technician.Password).RequireStatus(http.StatusOK)
}

func TestAddressLimitReadsForwardedForOnlyFromATrustedProxy(t *testing.T) {
	cases := []struct {
		name                        string
		trustedProxies              []string
		firstAddress, secondAddress string
		expectedStatus              int
	}{
		{"no trusted proxy", nil, "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		{"trusted proxy", []string{"127.0.0.1"}, "192.0.2.1", "192.0.2.2", http.StatusOK},
		{"one IPv6 network", []string{"127.0.0.1"}, "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			_, technician := startServerWithTechnician(t, func(options *application.Options) {
				options.AddressRequestLimit, options.TrustedProxies = 1, testCase.trustedProxies
			})
			technician.WithHeader("X-Forwarded-For", testCase.firstAddress).PassPasswordStep()

			response := technician.WithHeader("X-Forwarded-For", testCase.secondAddress).LogIn(technician.Password)

			response.RequireStatus(testCase.expectedStatus)
		})
	}
}
