package notice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestWeatherHoldNotifiesEveryoneElseAtItsSite(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateOtherSite()

	notice := site.CreateNotice(api.NoticeKindWeatherHold, "Lightning within 30 km")

	require.Equal(t, 2, site.CountRows("notifications"))
	notification := site.PullChanges(site.Colleague, "").Notifications[0]
	require.Equal(t, "Weather hold · North Ridge", notification.Title)
	require.Equal(t, &notice.ID, notification.NoticeID)
}

func TestBlankNoticeIsRefused(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	response := site.Supervisor.Post("/notices", api.NoticeCreate{ID: uuid.New(), SiteID: site.ID, Kind: api.NoticeKindUpdate, Text: " "})

	response.RequireFieldError("text", "required")
}

func TestTechnicianCannotPostOrClear(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	input := api.NoticeCreate{ID: uuid.New(), SiteID: site.ID, Kind: api.NoticeKindUpdate, Text: "Gate code changed"}

	site.Technician.Post("/notices", input).RequireStatus(http.StatusForbidden)
	clearNotice(site.Technician, site.CreateNotice(api.NoticeKindWeatherHold, "Lightning")).RequireStatus(http.StatusForbidden)
}

func TestSupervisorReceivesEachPersonsFirstAcknowledgement(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	notice := site.CreateNotice(api.NoticeKindWeatherHold, "Lightning")
	cursor := site.PullChanges(site.Supervisor, "").Cursor

	for range 2 {
		site.Clock.Advance(time.Minute)
		site.Technician.Post("/notices/"+notice.ID.String()+"/acknowledgements", api.TimedAction{}).RequireStatus(http.StatusOK)
	}

	expected := []api.NoticeAcknowledgement{{UserID: site.Technician.ID, At: notice.CreatedAt.Add(time.Minute)}}
	require.Equal(t, expected, site.PullChanges(site.Supervisor, cursor).Notices[0].Acknowledgements)
}

func TestRepeatedClearanceGivesOneAllClear(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	notice := site.CreateNotice(api.NoticeKindWeatherHold, "Lightning")
	clearNotice(site.Supervisor, notice).RequireStatus(http.StatusOK)

	cleared := apitest.Decode[api.Notice](clearNotice(site.CreateSupervisor(site.ID), notice), http.StatusOK)

	require.Equal(t, &site.Supervisor.ID, cleared.ClearedBy)
	require.Equal(t, []api.NotificationKind{api.NotificationKindWeatherHold, api.NotificationKindAllClear}, site.ListNotificationKinds(site.Technician))
}

func TestNoAllClearWhileAnotherHoldIsInForce(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateNotice(api.NoticeKindWeatherHold, "Ice on blades")

	clearNotice(site.Supervisor, site.CreateNotice(api.NoticeKindWeatherHold, "Lightning")).RequireStatus(http.StatusOK)

	require.NotContains(t, site.ListNotificationKinds(site.Technician), api.NotificationKindAllClear)
}

func TestTakingAnUpdateDownNotifiesNobody(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	clearNotice(site.Supervisor, site.CreateNotice(api.NoticeKindUpdate, "Gate code changed")).RequireStatus(http.StatusOK)

	require.Equal(t, []api.NotificationKind{api.NotificationKindNoticePosted}, site.ListNotificationKinds(site.Technician))
}

func clearNotice(client *apitest.Client, notice api.Notice) *apitest.Response {
	return client.Post("/notices/"+notice.ID.String()+"/clearance", api.TimedAction{})
}
