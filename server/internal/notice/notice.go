// Package notice stores the updates and weather holds that supervisors post to a site.
package notice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/notification"
	"uptower/internal/problem"
)

const selectNoticesSQL = `
	SELECT id, site_id, kind, text, created_by, created_at, cleared_by, cleared_at, change_number,
		(
			SELECT coalesce(json_agg(notice_acknowledgements ORDER BY at, user_id), '[]')
			FROM notice_acknowledgements WHERE notice_id = notices.id
		) AS acknowledgements
	FROM notices `

// ListByIDs returns the notices in the order of ids. It checks no access.
func ListByIDs(ctx context.Context, querier database.Querier, ids []uuid.UUID) ([]api.Notice, error) {
	return fieldrecord.QueryByIDs[api.Notice](ctx, querier, selectNoticesSQL, ids)
}

// Create posts a notice and notifies everyone else at the site.
func Create(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, input api.NoticeCreate, now time.Time) (api.Notice, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.Notice{}, err
	}
	if err := tx.LockCallerSite(ctx, caller, input.SiteID); err != nil {
		return api.Notice{}, err
	}
	if fieldrecord.IsBlank(input.Text) {
		return api.Notice{}, problem.Invalid("text", "required")
	}
	tx.Queue("INSERT INTO notices (id, site_id, kind, text, created_by, created_at, change_number) VALUES ($1, $2, $3, $4, $5, $6, $7)",
		input.ID, input.SiteID, input.Kind, input.Text, caller.UserID,
		changetracking.ResolveOccurredAt(input.OccurredAt, now), tx.NextChangeNumber())

	content := api.NotificationContent{Kind: api.NotificationKindNoticePosted, Title: "Site update", Body: input.Text, NoticeID: &input.ID}
	if input.Kind == api.NoticeKindWeatherHold {
		content.Kind, content.Title = api.NotificationKindWeatherHold, "Weather hold"
	}
	if err := notifySite(ctx, tx, caller, content, now); err != nil {
		return api.Notice{}, err
	}
	return getNotice(ctx, tx, input.ID)
}

// Acknowledge records when the caller first read a notice, even if it has since been cleared.
func Acknowledge(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.TimedAction, now time.Time) (api.Notice, error) {
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeNotice, id); err != nil {
		return api.Notice{}, err
	}
	tx.Queue("INSERT INTO notice_acknowledgements (notice_id, user_id, at, received_at) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING",
		id, caller.UserID, changetracking.ResolveOccurredAt(input.OccurredAt, now), now)
	tx.Renumber(api.RecordTypeNotice, id)
	return getNotice(ctx, tx, id)
}

// Clear takes a notice down, and gives the all-clear for a weather hold. A repeat changes nothing.
func Clear(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.TimedAction, now time.Time) (api.Notice, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.Notice{}, err
	}
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeNotice, id); err != nil {
		return api.Notice{}, err
	}
	notice, err := getNotice(ctx, tx, id)
	if err != nil || notice.ClearedAt != nil {
		return notice, err
	}
	tx.Queue("UPDATE notices SET cleared_by = $2, cleared_at = greatest(created_at, $3), change_number = $4 WHERE id = $1",
		id, caller.UserID, changetracking.ResolveOccurredAt(input.OccurredAt, now), tx.NextChangeNumber())
	if notice.Kind == api.NoticeKindWeatherHold {
		if err := notifyAllClear(ctx, tx, caller, id, now); err != nil {
			return api.Notice{}, err
		}
	}
	return getNotice(ctx, tx, id)
}

// notifyAllClear sends nothing while another hold is in force, because crews would resume work.
func notifyAllClear(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, noticeID uuid.UUID, now time.Time) error {
	var isOnHold bool
	err := tx.QueryRow(ctx, "SELECT EXISTS (SELECT FROM notices WHERE site_id = $1 AND kind = 'weather_hold' AND cleared_at IS NULL)",
		tx.SiteID()).Scan(&isOnHold)
	if err != nil {
		return fmt.Errorf("find weather holds of site %s: %w", tx.SiteID(), err)
	}
	if isOnHold {
		return nil
	}
	return notifySite(ctx, tx, caller, api.NotificationContent{
		Kind:     api.NotificationKindAllClear,
		Title:    "All clear",
		Body:     caller.DisplayName + " lifted the weather hold.",
		NoticeID: &noticeID,
	}, now)
}

// notifySite adds the site's name to the title, because a recipient can have several sites.
func notifySite(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, content api.NotificationContent, now time.Time) error {
	var siteName string
	if err := tx.QueryRow(ctx, "SELECT name FROM sites WHERE id = $1", tx.SiteID()).Scan(&siteName); err != nil {
		return fmt.Errorf("read name of site %s: %w", tx.SiteID(), err)
	}
	content.Title += " · " + siteName
	return notification.Send(ctx, tx, notification.Audience{
		Roles:           []api.Role{api.RoleTechnician, api.RoleSupervisor},
		ExcludedUserIDs: []uuid.UUID{caller.UserID},
	}, content, now)
}

func getNotice(ctx context.Context, querier database.Querier, id uuid.UUID) (api.Notice, error) {
	return fieldrecord.QueryOne[api.Notice](ctx, querier, "notice", selectNoticesSQL+"WHERE id = $1", id)
}
