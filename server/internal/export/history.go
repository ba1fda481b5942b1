package export

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/history"
)

const historyPageSize = 1000

// historyRow is a history item with its names and its complete text, which the item abbreviates.
type historyRow struct {
	Type            api.HistoryType
	ReferenceNumber string
	SiteName        string
	Timezone        string
	Tag             string
	PersonName      string
	StartedAt       time.Time
	EndedAt         *time.Time
	TaskStatus      *api.TaskStatus
	Category        *api.DayLogCategory
	ReviewDecision  *api.ReviewDecision
	ErrorCodes      []string
	Title           string
	Details         string
	Parts           string
	Revision        string
	FailedItemCount string
}

var historyColumns = []column[historyRow]{
	{"Reference", func(row historyRow) string { return row.ReferenceNumber }},
	{"Type", func(row historyRow) string { return historyTypeLabels[row.Type] }},
	{"Status", historyRow.describeStatus},
	{"Site", func(row historyRow) string { return row.SiteName }},
	{"Turbine", func(row historyRow) string { return escapeIdentifier(row.Tag) }},
	{"Person", func(row historyRow) string { return row.PersonName }},
	{"Start", func(row historyRow) string { return row.StartedAt.Format(csvTimeLayout) }},
	{"End", historyRow.formatEnd},
	{"Timezone", historyRow.formatZones},
	{"Minutes", historyRow.formatMinutes},
	{"Error codes", func(row historyRow) string { return escapeIdentifier(strings.Join(row.ErrorCodes, "; ")) }},
	{"Title or problem", func(row historyRow) string { return row.Title }},
	{"Details or solution", func(row historyRow) string { return row.Details }},
	{"Parts used", func(row historyRow) string { return row.Parts }},
	{"Failed items", func(row historyRow) string { return row.FailedItemCount }},
	{"Revision", func(row historyRow) string { return row.Revision }},
}

// BuildHistoryCSV writes every result of a history search, in the order of the search.
func BuildHistoryCSV(ctx context.Context, querier database.Querier, caller access.Caller, params api.ExportHistoryCsvParams) (File, error) {
	writer, err := newCSVWriter(historyColumns)
	if err != nil {
		return File{}, err
	}
	search := api.SearchHistoryParams{
		SiteID: params.SiteID, TurbineID: params.TurbineID, ErrorCode: params.ErrorCode, Type: params.Type,
		StartDate: params.StartDate, EndDate: params.EndDate, SearchText: params.SearchText, Limit: new(historyPageSize),
	}
	for {
		page, err := history.Search(ctx, querier, caller, search)
		if err != nil {
			return File{}, err
		}
		rows, err := loadHistoryRows(ctx, querier, history.ListIDs(page.Items))
		if err != nil {
			return File{}, err
		}
		if err := writer.writeRows(rows); err != nil {
			return File{}, err
		}
		if page.NextCursor == nil {
			return writer.buildFile("History.csv")
		}
		search.Cursor = page.NextCursor
	}
}

// loadHistoryRows returns the entries in the order of ids, in site time. It checks no access.
func loadHistoryRows(ctx context.Context, querier database.Querier, ids []uuid.UUID) ([]historyRow, error) {
	rows, err := fieldrecord.QueryAll[historyRow](ctx, querier, `
		SELECT entry.type, coalesce(entry.reference_number, '') AS reference_number,
			sites.name AS site_name, sites.timezone, turbines.tag, coalesce(users.display_name, '') AS person_name,
			entry.occurred_at AS started_at, coalesce(reports.ended_at, inspections.submitted_at) AS ended_at,
			entry.task_status, entry.category, coalesce(reports.review, inspections.review) ->> 'decision' AS review_decision,
			entry.error_codes, coalesce(reports.problem, day_log_entries.note, entry.title) AS title,
			coalesce(reports.solution, tasks.description, (
				SELECT string_agg(concat_ws(': ', item ->> 'text', note), E'\n' ORDER BY item_index)
				FROM checklist_templates template,
					jsonb_path_query(sections, '$[*].items[*]') WITH ORDINALITY AS items (item, item_index),
					inspection_results
				WHERE entry.failed_item_count > 0 AND template.id = inspections.template_version_id
					AND inspection_id = inspections.id AND item_key = item ->> 'key' AND result = 'fail'
			), '') AS details,
			coalesce(reports.parts, '') AS parts, coalesce(entry.revision::text, '') AS revision,
			coalesce(entry.failed_item_count::text, '') AS failed_item_count
		FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, id_index)
		JOIN history_entries entry ON entry.id = requested.id
		JOIN sites ON sites.id = entry.site_id
		JOIN turbines ON turbines.id = entry.turbine_id
		LEFT JOIN users ON users.id = entry.user_id
		LEFT JOIN reports ON reports.id = entry.id AND entry.type = 'report'
		LEFT JOIN inspections ON inspections.id = entry.id AND entry.type = 'inspection'
		LEFT JOIN tasks ON tasks.id = entry.id AND entry.type = 'task'
		LEFT JOIN day_log_entries ON day_log_entries.id = entry.id AND entry.type = 'day_log'
		ORDER BY id_index`, ids)
	if err != nil {
		return nil, err
	}
	return rows, convertToSiteTime(rows)
}

func convertToSiteTime(rows []historyRow) (err error) {
	locations := map[string]*time.Location{}
	for index, row := range rows {
		if locations[row.Timezone] == nil {
			if locations[row.Timezone], err = time.LoadLocation(row.Timezone); err != nil {
				return fmt.Errorf("load timezone of site %q: %w", row.SiteName, err)
			}
		}
		rows[index].StartedAt = row.StartedAt.In(locations[row.Timezone])
		if row.EndedAt != nil {
			rows[index].EndedAt = new(row.EndedAt.In(locations[row.Timezone]))
		}
	}
	return nil
}

func (r historyRow) describeStatus() string {
	switch {
	case r.TaskStatus != nil:
		return taskStatusLabels[*r.TaskStatus]
	case r.Category != nil:
		return categoryLabels[*r.Category]
	case r.ReviewDecision != nil:
		return reviewDecisionLabels[*r.ReviewDecision]
	default:
		return "Submitted"
	}
}

func (r historyRow) formatEnd() string {
	if r.EndedAt == nil {
		return ""
	}
	return r.EndedAt.Format(csvTimeLayout)
}

func (r historyRow) formatMinutes() string {
	if r.EndedAt == nil {
		return ""
	}
	return strconv.Itoa(countMinutes(r.EndedAt.Sub(r.StartedAt)))
}

// formatZones returns "BST", or "BST to GMT" for a record that spans a daylight-saving change.
func (r historyRow) formatZones() string {
	if r.EndedAt == nil || formatZone(*r.EndedAt) == formatZone(r.StartedAt) {
		return formatZone(r.StartedAt)
	}
	return formatZone(r.StartedAt) + " to " + formatZone(*r.EndedAt)
}
