package export

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
	"uptower/internal/sitetime"
)

const maxPeriodDayCount = 366

// entryGroup is the day log entries of one person, date and category.
type entryGroup struct {
	SiteName   string
	PersonName string
	Date       time.Time
	Category   api.DayLogCategory
	Entries    []loggedEntry
}

// loggedEntry has its times as minutes after midnight on the site's clock.
type loggedEntry struct {
	StartMinute int       `json:"start_minute"`
	EndMinute   *int      `json:"end_minute"`
	ReceivedAt  time.Time `json:"received_at"`
}

type hoursRow struct {
	entryGroup
	duration       time.Duration
	openEntryCount int
	lateEntryCount int
	lastReceivedAt time.Time
}

var hoursColumns = []column[hoursRow]{
	{"Site", func(row hoursRow) string { return row.SiteName }},
	{"Person", func(row hoursRow) string { return row.PersonName }},
	{"Date", func(row hoursRow) string { return row.Date.Format(time.DateOnly) }},
	{"Category", func(row hoursRow) string { return categoryLabels[row.Category] }},
	{"Hours", func(row hoursRow) string { return strconv.FormatFloat(row.duration.Hours(), 'f', 2, 64) }},
	{"Minutes", func(row hoursRow) string { return strconv.Itoa(countMinutes(row.duration)) }},
	{"Entries", func(row hoursRow) string { return strconv.Itoa(len(row.Entries)) }},
	{"Entries without end time", func(row hoursRow) string { return strconv.Itoa(row.openEntryCount) }},
	{"Entries received late", func(row hoursRow) string { return strconv.Itoa(row.lateEntryCount) }},
	{"Last received", func(row hoursRow) string { return row.lastReceivedAt.Format(csvTimeLayout) }},
}

// BuildHoursCSV totals a site's day logs by person, date and category. A technician gets only their
// own. An overnight entry counts in full on the date on which it starts, as in the app.
func BuildHoursCSV(ctx context.Context, querier database.Querier, caller access.Caller, params api.ExportHoursCsvParams) (File, error) {
	if err := caller.RequireSite(params.SiteID); err != nil {
		return File{}, err
	}
	if err := validatePeriod(params.StartDate.Time, params.EndDate.Time); err != nil {
		return File{}, err
	}
	location, err := sitetime.LoadLocation(ctx, querier, params.SiteID)
	if err != nil {
		return File{}, err
	}
	groups, err := loadEntryGroups(ctx, querier, caller, params)
	if err != nil {
		return File{}, err
	}
	rows := make([]hoursRow, len(groups))
	for index, group := range groups {
		rows[index] = sumEntries(group, location)
	}

	writer, err := newCSVWriter(hoursColumns)
	if err != nil {
		return File{}, err
	}
	if err := writer.writeRows(rows); err != nil {
		return File{}, err
	}
	return writer.buildFile(fmt.Sprintf("Hours %s to %s.csv", params.StartDate, params.EndDate))
}

func validatePeriod(startDate, endDate time.Time) error {
	switch {
	case endDate.Before(startDate):
		return problem.Invalid("end_date", "before_start")
	case !endDate.Before(startDate.AddDate(0, 0, maxPeriodDayCount)):
		return problem.Invalid("end_date", "out_of_range")
	default:
		return nil
	}
}

func loadEntryGroups(ctx context.Context, querier database.Querier, caller access.Caller, params api.ExportHoursCsvParams) ([]entryGroup, error) {
	return fieldrecord.QueryAll[entryGroup](ctx, querier, `
		SELECT sites.name AS site_name, display_name AS person_name, date, category,
			json_agg(json_build_object(
				'start_minute', extract(epoch FROM time)::integer / 60,
				'end_minute', extract(epoch FROM end_time)::integer / 60,
				'received_at', received_at
			)) AS entries
		FROM day_log_entries entry
		JOIN users ON users.id = entry.user_id
		JOIN sites ON sites.id = entry.site_id
		WHERE entry.site_id = $1 AND date BETWEEN $2 AND $3 AND (entry.user_id = $4 OR $5)
		GROUP BY sites.id, users.id, date, category
		ORDER BY display_name, users.id, date, category
		LIMIT $6`,
		params.SiteID, params.StartDate.Time, params.EndDate.Time, caller.UserID, caller.IsSupervisor(), maxCSVRowCount+1)
}

func sumEntries(group entryGroup, location *time.Location) hoursRow {
	row := hoursRow{entryGroup: group}
	for _, entry := range group.Entries {
		endDate := group.Date
		if entry.EndMinute == nil {
			row.openEntryCount++
		} else {
			if *entry.EndMinute < entry.StartMinute {
				endDate = endDate.AddDate(0, 0, 1)
			}
			start := sitetime.ResolveLocalTime(group.Date, entry.StartMinute, location)
			end := sitetime.ResolveLocalTime(endDate, *entry.EndMinute, location)
			row.duration += max(0, end.Sub(start))
		}
		if sitetime.ConvertToDate(entry.ReceivedAt, location).After(endDate) {
			row.lateEntryCount++
		}
		if entry.ReceivedAt.After(row.lastReceivedAt) {
			row.lastReceivedAt = entry.ReceivedAt.In(location)
		}
	}
	return row
}
