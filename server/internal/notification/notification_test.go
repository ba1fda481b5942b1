package notification_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/changetracking"
	"uptower/internal/fieldtest"
)

func TestFirstReadTimeReachesTheRecipientsOtherDevices(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateTask()
	unread, readAt := site.PullChanges(site.Technician, ""), site.Clock.Now()

	markRead(site.Technician, unread.Notifications[0]).RequireStatus(http.StatusOK)
	site.Clock.Advance(time.Minute)
	markRead(site.Technician, unread.Notifications[0]).RequireStatus(http.StatusOK)

	require.Equal(t, &readAt, site.PullChanges(site.Technician, unread.Cursor).Notifications[0].ReadAt)
}

func TestNotificationIsPrivateToItsRecipient(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateTask()

	markRead(site.Supervisor, site.PullChanges(site.Technician, "").Notifications[0]).RequireStatus(http.StatusNotFound)
	require.Empty(t, site.PullChanges(site.Supervisor, "").Notifications)
}

func TestLongBodyIsShortened(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	site.CreateNotice(api.NoticeKindUpdate, strings.Repeat("ø", 1000))

	require.Equal(t, strings.Repeat("ø", 299)+"…", site.PullChanges(site.Technician, "").Notifications[0].Body)
}

func TestCleanupDeletesOnlyNotificationsOlderThan90Days(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	site.CreateTask()
	site.Clock.Advance(time.Hour)
	site.CreateTask()
	site.Clock.Advance(changetracking.RetentionPeriod)

	site.RunJobs()

	require.Equal(t, 1, site.CountRows("notifications"))
}

func markRead(client *apitest.Client, notification api.UserNotification) *apitest.Response {
	return client.Put("/notifications/"+notification.ID.String()+"/read", api.TimedAction{})
}
