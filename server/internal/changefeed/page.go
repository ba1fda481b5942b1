// Package changefeed keeps devices up to date: it pages a site's changes, and signals over
// WebSockets when there are new ones.
package changefeed

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/daylog"
	"uptower/internal/inspection"
	"uptower/internal/notice"
	"uptower/internal/notification"
	"uptower/internal/report"
	"uptower/internal/task"
	"uptower/internal/turbine"
)

const (
	defaultPageLimit = 200
	// maximumPageInspectionCount bounds a page's size, because an inspection has up to 2,000 results.
	maximumPageInspectionCount = 20
)

// ReadPage returns the next changes of one site that the caller may read.
//
// It needs no transaction. Every change up to the counter has committed, and a record that changes
// between the queries gets a number above the counter, so a later page sends it again.
func ReadPage(ctx context.Context, querier database.Querier, caller access.Caller, params api.ListChangesParams, now time.Time) (api.ChangePage, error) {
	if err := caller.RequireSite(params.SiteID); err != nil {
		return api.ChangePage{}, err
	}
	request := database.NewPageRequest(cmp.Or(params.Limit, new(defaultPageLimit)), params.Cursor)
	cursor, counterValue, err := resumeCursor(ctx, querier, caller, params.SiteID, request.Cursor, now)
	if err != nil {
		return api.ChangePage{}, err
	}
	endPosition := counterValue
	if cursor.Snapshot != nil {
		endPosition = min(cursor.Snapshot.EndPosition, counterValue)
	}
	changes, err := listChanges(ctx, querier, caller, cursor, endPosition, request.Limit+1)
	if err != nil {
		return api.ChangePage{}, err
	}
	if pageLength := calculatePageLength(changes, request.Limit); pageLength < len(changes) {
		changes = changes[:pageLength]
		cursor.Position = changes[pageLength-1].ChangeNumber
	} else {
		cursor.Position, cursor.Snapshot = endPosition, nil
	}

	page, err := loadRecords(ctx, querier, params.SiteID, changes)
	if err != nil {
		return api.ChangePage{}, err
	}
	page.HasMore, page.ServerTime = cursor.Position < counterValue, now.UTC()
	page.Cursor, err = database.EncodeCursor(cursor)
	return page, err
}

func calculatePageLength(changes []change, limit int) int {
	inspectionCount := 0
	for index, change := range changes {
		if change.RecordType == api.RecordTypeInspection {
			inspectionCount++
		}
		if index == limit || inspectionCount > maximumPageInspectionCount {
			return index
		}
	}
	return len(changes)
}

// loadRecords takes one query for each record type that has changes.
func loadRecords(ctx context.Context, querier database.Querier, siteID uuid.UUID, changes []change) (page api.ChangePage, err error) {
	page.Tombstones = []api.Tombstone{}
	ids := map[api.RecordType][]uuid.UUID{}
	for _, change := range changes {
		if change.IsDeleted {
			page.Tombstones = append(page.Tombstones, api.Tombstone{
				RecordType: change.RecordType, ID: change.ID, SiteID: siteID, ChangeNumber: change.ChangeNumber,
			})
		} else {
			ids[change.RecordType] = append(ids[change.RecordType], change.ID)
		}
	}
	if page.Turbines, err = turbine.ListByIDs(ctx, querier, ids[api.RecordTypeTurbine]); err != nil {
		return page, err
	}
	if page.Tasks, err = task.ListByIDs(ctx, querier, ids[api.RecordTypeTask]); err != nil {
		return page, err
	}
	if page.Reports, err = report.ListByIDs(ctx, querier, ids[api.RecordTypeReport]); err != nil {
		return page, err
	}
	if page.Inspections, err = inspection.ListByIDs(ctx, querier, ids[api.RecordTypeInspection]); err != nil {
		return page, err
	}
	if page.DayLogs, err = daylog.ListByIDs(ctx, querier, ids[api.RecordTypeDayLog]); err != nil {
		return page, err
	}
	if page.Notices, err = notice.ListByIDs(ctx, querier, ids[api.RecordTypeNotice]); err != nil {
		return page, err
	}
	page.Notifications, err = notification.ListByIDs(ctx, querier, ids[api.RecordTypeNotification])
	return page, err
}
