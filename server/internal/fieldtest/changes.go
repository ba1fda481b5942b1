package fieldtest

import (
	"fmt"
	"net/http"

	"uptower/api"
	"uptower/internal/apitest"
)

// PullPage reads one page of changes. An empty cursor starts a first pull.
func (s *Site) PullPage(client *apitest.Client, cursor string, limit int) api.ChangePage {
	s.t.Helper()
	return apitest.Decode[api.ChangePage](s.RequestChanges(client, cursor, limit), http.StatusOK)
}

// RequestChanges is PullPage for a request that may fail.
func (s *Site) RequestChanges(client *apitest.Client, cursor string, limit int) *apitest.Response {
	s.t.Helper()
	return client.Get(fmt.Sprintf("/sync/changes?site_id=%s&limit=%d&cursor=%s", s.ID, limit, cursor))
}

// PullChanges reads every page after cursor, and returns their records with the last cursor.
func (s *Site) PullChanges(client *apitest.Client, cursor string) api.ChangePage {
	s.t.Helper()
	const limit = 200
	changes := s.PullPage(client, cursor, limit)
	for changes.HasMore {
		page := s.PullPage(client, changes.Cursor, limit)
		changes.Turbines = append(changes.Turbines, page.Turbines...)
		changes.Tasks = append(changes.Tasks, page.Tasks...)
		changes.Reports = append(changes.Reports, page.Reports...)
		changes.Inspections = append(changes.Inspections, page.Inspections...)
		changes.DayLogs = append(changes.DayLogs, page.DayLogs...)
		changes.Notices = append(changes.Notices, page.Notices...)
		changes.Notifications = append(changes.Notifications, page.Notifications...)
		changes.Tombstones = append(changes.Tombstones, page.Tombstones...)
		changes.Cursor, changes.HasMore = page.Cursor, page.HasMore
	}
	return changes
}

// ListNotificationKinds returns the kinds of the user's notifications, in change order.
func (s *Site) ListNotificationKinds(client *apitest.Client) []api.NotificationKind {
	s.t.Helper()
	var kinds []api.NotificationKind
	for _, notification := range s.PullChanges(client, "").Notifications {
		kinds = append(kinds, notification.Kind)
	}
	return kinds
}
