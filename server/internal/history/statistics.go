package history

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/turbine"
)

const (
	chartedCodeCount  = 5
	chartedPointCount = 24
)

// GetTurbineStatistics returns the figures and charts of Turbine detail.
func GetTurbineStatistics(ctx context.Context, querier database.Querier, caller access.Caller, turbineID uuid.UUID, now time.Time) (api.TurbineStatistics, error) {
	var statistics api.TurbineStatistics
	subject, err := turbine.Get(ctx, querier, caller, turbineID)
	if err != nil {
		return statistics, err
	}
	reader := NewReader(querier, caller)
	filter := Filter{SiteID: &subject.SiteID, TurbineIDs: []uuid.UUID{turbineID}, IncludeDayLogs: true}

	entryCounts, err := reader.CountByTurbine(ctx, filter, TextQuery{})
	if err != nil {
		return statistics, err
	}
	statistics.HistoryCount = SumEntryCounts(entryCounts)
	statistics.ErrorCodeCounts, statistics.CountedSince, err = reader.countRecentCodes(ctx, filter, now)
	if err != nil {
		return statistics, err
	}
	statistics.ReadingSeries, err = reader.listReadingSeries(ctx, filter)
	return statistics, err
}

// countRecentCodes counts the last 12 months and returns their start. When they have no coded
// report, it counts all time and returns nil.
func (r Reader) countRecentCodes(ctx context.Context, filter Filter, now time.Time) ([]api.ErrorCodeCount, *time.Time, error) {
	countedSince := new(now.AddDate(-1, 0, 0))
	recentFilter := filter
	recentFilter.StartDate = &api.CalendarDate{Time: *countedSince}
	counts, err := r.CountCodes(ctx, recentFilter, chartedCodeCount)
	if err == nil && len(counts) == 0 {
		countedSince = nil
		counts, err = r.CountCodes(ctx, filter, chartedCodeCount)
	}
	codeCounts := make([]api.ErrorCodeCount, len(counts))
	for index, count := range counts {
		codeCounts[index] = api.ErrorCodeCount{Code: count.Code, Description: count.Description, ReportCount: count.ReportCount}
	}
	return codeCounts, countedSince, err
}

// listReadingSeries returns the series in checklist order. Text and limits are those of the newest
// reading, and readings in an earlier unit are left out because they are not comparable.
func (r Reader) listReadingSeries(ctx context.Context, filter Filter) ([]api.ReadingSeries, error) {
	condition, args := filter.WithTypes(api.HistoryTypeInspection).buildCondition(r.caller)
	args["point_limit"] = chartedPointCount
	return queryRows[api.ReadingSeries](ctx, r, "list reading series", `
		WITH readings AS (
			SELECT template_id, template.name, item_key, item, item_index, inspection_id, reading,
				inspection.submitted_at AS recorded_at,
				row_number() OVER (PARTITION BY template_id, item_key ORDER BY inspection.submitted_at DESC) AS recency
			FROM history_entries entry
			JOIN inspections inspection USING (id)
			JOIN checklist_templates template ON template.id = template_version_id
			CROSS JOIN jsonb_path_query(sections, '$[*].items[*] ? (exists(@.reading))') WITH ORDINALITY AS items (item, item_index)
			JOIN inspection_results ON inspection_id = entry.id AND item_key = item ->> 'key'
			WHERE `+condition+` AND reading IS NOT NULL AND result IS DISTINCT FROM 'na'
		)
		SELECT template_id, item_key, newest.item ->> 'text' AS text, newest.item -> 'reading' AS limits,
			json_agg(json_build_object('inspection_id', point.inspection_id, 'value', point.reading,
				'recorded_at', point.recorded_at) ORDER BY point.recorded_at) AS points
		FROM readings newest JOIN readings point USING (template_id, item_key)
		WHERE newest.recency = 1 AND point.recency <= @point_limit
			AND point.item #> '{reading,unit}' = newest.item #> '{reading,unit}'
		GROUP BY template_id, item_key, newest.item, newest.name, newest.item_index
		ORDER BY newest.name, template_id, newest.item_index`, args)
}
