package changefeed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/changetracking"
	"uptower/internal/fieldtest"
)

const sessionEndedCode = 4401

func TestAssignmentIsSignalledThroughAnotherReplica(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	stream := fieldtest.OpenSignals(t, site.StartReplica().URL, site.Technician.Token)

	task := site.CreateTask()

	require.Equal(t, &site.ID, stream.RequireSignal(api.SignalTypeSiteChanged).SiteID)
	content := stream.RequireSignal(api.SignalTypeNotification).Notification
	require.Equal(t, &task.ID, content.TaskID)
	require.Equal(t, site.PullChanges(site.Technician, "").Notifications[0].ID, content.ID)
}

func TestSignalsOfOtherSitesAndUsersAreNotSent(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	stream := fieldtest.OpenSignals(t, site.StartReplica().URL, site.Colleague.Token)

	otherSite.CreateTask()
	site.CreateTask()
	site.CreateTemplate()

	require.Equal(t, &site.ID, stream.RequireSignal(api.SignalTypeSiteChanged).SiteID)
	stream.RequireSignal(api.SignalTypeReferenceChanged)
}

func TestGrantedSiteIsSignalledWithoutReconnecting(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	stream := fieldtest.OpenSignals(t, site.StartReplica().URL, site.Colleague.Token)
	site.Exec("UPDATE user_sites SET site_id = $2 WHERE user_id = $1", site.Colleague.ID, otherSite.ID)
	require.NoError(t, changetracking.SignalAccessChanged(t.Context(), site.Pool, site.Colleague.ID))
	stream.RequireSignal(api.SignalTypeReferenceChanged)

	site.CreateReport()
	otherSite.CreateReport()

	require.Equal(t, &otherSite.ID, stream.RequireSignal(api.SignalTypeSiteChanged).SiteID)
}

func TestInvalidTokenIsClosedWith4401(t *testing.T) {
	t.Parallel()
	stream := fieldtest.DialSignals(t, apitest.NewServer(t).URL)

	require.NoError(t, stream.WriteJSON(api.SignalAuthentication{Token: "invalid"}))

	stream.RequireClose(sessionEndedCode)
}

func TestRequestWithoutUpgradeIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewClient("").Get("/sync/signals").RequireProblem(http.StatusBadRequest, "websocket_required")
}

func TestSignOutClosesOnlyThatSessionsConnection(t *testing.T) {
	t.Parallel()
	server, technician, stream := connectTechnician(t)
	otherDeviceStream := fieldtest.OpenSignals(t, server.URL, server.SignIn(technician.User).Token)

	technician.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	stream.RequireClose(sessionEndedCode)
	otherDeviceStream.RequireSignal(api.SignalTypeReferenceChanged)
}

func TestExpiredSessionReceivesNoSignal(t *testing.T) {
	t.Parallel()
	server, _, stream := connectTechnician(t)
	server.Clock.Advance(12 * time.Hour)

	require.NoError(t, changetracking.SignalReferenceChanged(t.Context(), server.Pool))

	stream.RequireClose(sessionEndedCode)
}

func TestSignalsResumeWithReadyAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	server, _, stream := connectTechnician(t)

	disconnectListener(server)

	stream.RequireSignal(api.SignalTypeReady)
	require.NoError(t, changetracking.SignalReferenceChanged(t.Context(), server.Pool))
	stream.RequireSignal(api.SignalTypeReferenceChanged)
}

func TestRevocationMissedByTheListenerStillClosesTheConnection(t *testing.T) {
	t.Parallel()
	server, _, stream := connectTechnician(t)
	server.Exec("DELETE FROM sessions")

	disconnectListener(server)

	stream.RequireClose(sessionEndedCode)
}

// connectTechnician writes no record, so no signal is in transit when the stream opens. The tests
// that need records connect to a replica that starts afterwards, for the same reason.
func connectTechnician(t *testing.T) (*apitest.Server, *apitest.Client, *fieldtest.SignalStream) {
	t.Helper()
	server := apitest.NewServer(t)
	technician := server.CreateTechnician(server.CreateSite("North Ridge", "Europe/London").ID)
	return server, technician, fieldtest.OpenSignals(t, server.URL, technician.Token)
}

func disconnectListener(server *apitest.Server) {
	server.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'")
}
