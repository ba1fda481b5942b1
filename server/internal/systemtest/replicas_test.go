package systemtest

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/application"
)

// replicaPair is a scenario whose technician also has a session on a second replica.
type replicaPair struct {
	*scenario
	secondReplica *apitest.Server
	// technicianClients has one client for each replica.
	technicianClients [2]*apitest.Client
}

func startReplicaPair(t *testing.T, configure ...func(*application.Options)) replicaPair {
	t.Helper()
	t.Parallel()
	site := createScenario(t, apitest.NewServer(t, configure...))
	secondReplica := site.StartReplica(configure...)
	return replicaPair{site, secondReplica, [2]*apitest.Client{site.technician, secondReplica.SignIn(site.technician.User)}}
}

func (p replicaPair) runJobsConcurrently(t *testing.T) {
	t.Helper()
	var group sync.WaitGroup
	for _, server := range []*apitest.Server{p.Server, p.secondReplica} {
		group.Go(func() { assert.NoError(t, server.Application.Scheduler.RunDueJobs(t.Context())) })
	}
	group.Wait()
}

func TestAssignmentReachesAPhoneOnTheOtherReplica(t *testing.T) {
	pair := startReplicaPair(t)
	socket := openSignalSocket(t, pair.secondReplica, pair.technician.Token)
	waitForSignal(t, socket, api.SignalTypeReady)

	taskID := pair.createTask()

	require.Equal(t, taskID, *waitForSignal(t, socket, api.SignalTypeNotification).Notification.TaskID)
}

func TestRevocationClosesTheSocketOnTheOtherReplica(t *testing.T) {
	revocations := map[string]func(*scenario) *apitest.Response{
		"sign-out": func(s *scenario) *apitest.Response { return s.technician.Post("/auth/logout", nil) },
		"deactivation": func(s *scenario) *apitest.Response {
			user := s.technician
			input := api.UserUpdate{Email: user.Email, DisplayName: user.DisplayName, Role: user.Role, SiteIds: user.SiteIDs, Active: false}
			return s.supervisor.Put("/users/"+user.ID.String(), input)
		},
		"password reset": func(s *scenario) *apitest.Response {
			issued := apitest.Decode[api.AccessCode](s.supervisor.Post("/users/"+s.technician.ID.String()+"/access-code", nil), http.StatusOK)
			return s.technician.Post("/auth/access-code", api.AccessCodeInput{Code: issued.Code, NewPassword: "a different password"})
		},
		"2FA reset": func(s *scenario) *apitest.Response {
			return s.supervisor.Delete("/users/" + s.technician.ID.String() + "/2fa")
		},
	}
	for name, revoke := range revocations {
		t.Run(name, func(t *testing.T) {
			pair := startReplicaPair(t)
			socket := openSignalSocket(t, pair.secondReplica, pair.technician.Token)
			waitForSignal(t, socket, api.SignalTypeReady)

			require.Less(t, revoke(pair.scenario).Status, http.StatusMultipleChoices)

			requireSessionEnded(t, socket)
		})
	}
}

func TestAccountLockCountsFailuresOnBothReplicas(t *testing.T) {
	pair := startReplicaPair(t)
	for index := range 4 {
		pair.technicianClients[index%2].LogIn("incorrect").RequireStatus(http.StatusUnauthorized)
	}

	pair.technician.LogIn("incorrect").RequireStatus(http.StatusLocked)
}

func TestAddressLimitCountsRequestsOnBothReplicas(t *testing.T) {
	pair := startReplicaPair(t, func(options *application.Options) { options.AddressRequestLimit = 2 })
	for _, client := range pair.technicianClients {
		client.PassPasswordStep()
	}

	pair.technician.LogIn(pair.technician.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestAssistantLimitCountsAnswersOnBothReplicas(t *testing.T) {
	pair := startReplicaPair(t)
	question := pair.buildQuestion()
	for index := range 30 {
		pair.technicianClients[index%2].Post("/assistant/ask", question).RequireStatus(http.StatusOK)
	}

	pair.technician.Post("/assistant/ask", question).RequireStatus(http.StatusTooManyRequests)
}

func TestTwoReplicasSendAMailOnce(t *testing.T) {
	var recorder apitest.MailRecorder
	pair := startReplicaPair(t, recorder.Configure)
	pair.technician.Post("/auth/password-reset", api.PasswordResetInput{Email: pair.technician.Email}).RequireStatus(http.StatusOK)

	pair.runJobsConcurrently(t)

	require.Len(t, recorder.ListMessages(), 1)
}

func TestTwoReplicasEscalateAnUnacceptedTaskOnce(t *testing.T) {
	pair := startReplicaPair(t)
	pair.createTask()
	pair.Clock.Advance(11 * time.Minute)

	pair.runJobsConcurrently(t)

	notifications := pair.pullChanges(pair.supervisor).Notifications
	require.Len(t, notifications, 1)
	require.Equal(t, api.NotificationKindTaskUnaccepted, notifications[0].Kind)
}
