package history

import (
	"context"

	"github.com/google/uuid"

	"uptower/api"
)

// CodeCount is the number of reports with one error code on one turbine model.
type CodeCount struct {
	Code  string
	Model string
	// Description is from the catalogue, or else the newest report's problem.
	Description    string
	ReportCount    int
	NewestReportID uuid.UUID
}

// TurbineCount is the number of entries on one turbine.
type TurbineCount struct {
	TurbineID  uuid.UUID
	EntryCount int
}

// ReportCount is a number of reports, with the newest of them.
type ReportCount struct {
	Count     int
	NewestIDs []uuid.UUID
}

// CountReports counts the reports, and lists up to limit of them.
func (r Reader) CountReports(ctx context.Context, filter Filter, limit int) (ReportCount, error) {
	filter = filter.WithTypes(api.HistoryTypeReport)
	condition, args := filter.buildCondition(r.caller)
	args["limit"] = limit
	// The newest reports are on the turbines that reported last, so only their entries are read.
	// IS TRUE keeps the planner from also reading the code index for the whole fleet.
	counts, err := queryRows[ReportCount](ctx, r, "count reports", `
		WITH totals AS (
			SELECT turbine_id, sum(entry_count) AS entry_count, max(occurred_at) AS newest_at
			FROM `+filter.selectCountSource()+` WHERE `+condition+` GROUP BY turbine_id
		), candidates AS MATERIALIZED (
			SELECT id, occurred_at FROM history_entries entry
			WHERE turbine_id = ANY(ARRAY(SELECT turbine_id FROM totals ORDER BY newest_at DESC LIMIT @limit))
				AND occurred_at >= coalesce((SELECT newest_at FROM totals ORDER BY newest_at DESC OFFSET @limit LIMIT 1), '-infinity')
				AND (`+condition+`) IS TRUE
		)
		SELECT coalesce(sum(entry_count), 0)::integer AS count,
			ARRAY(SELECT id FROM candidates entry`+newestFirst+` LIMIT @limit) AS newest_ids
		FROM totals`, args)
	if err != nil {
		return ReportCount{}, err
	}
	return counts[0], nil
}

// CountCodes returns the most reported codes, or only the filter's code if it has one. Models are
// counted apart, because a code means something else on another model.
func (r Reader) CountCodes(ctx context.Context, filter Filter, limit int) ([]CodeCount, error) {
	filter = filter.WithTypes(api.HistoryTypeReport)
	condition, args := filter.buildCondition(r.caller)
	args["code"], args["limit"] = filter.ErrorCode, limit
	return queryRows[CodeCount](ctx, r, "count error codes", `
		SELECT totals.code, totals.model, report_count, newest.id AS newest_report_id,
			coalesce(definition.description, newest.title) AS description
		FROM (
			SELECT code, min(model) AS model, sum(report_count)::integer AS report_count, max(newest_at) AS newest_at
			FROM (
				SELECT model, error_codes, sum(entry_count) AS report_count, max(occurred_at) AS newest_at
				FROM `+filter.selectCountSource()+` JOIN turbines ON turbines.id = turbine_id
				WHERE `+condition+` GROUP BY model, error_codes
			) model_totals, unnest(error_codes) code
			WHERE upper(@code) IN ('', code)
			GROUP BY code, lower(model)
			ORDER BY report_count DESC, newest_at DESC, code LIMIT @limit
		) totals
		CROSS JOIN LATERAL (
			SELECT id, title FROM history_entries entry
			WHERE `+condition+` AND occurred_at = newest_at AND totals.code = ANY(error_codes) LIMIT 1
		) newest
		LEFT JOIN error_code_definitions definition
			ON lower(definition.model) = lower(totals.model) AND definition.code = totals.code
		ORDER BY report_count DESC, newest_at DESC, totals.code`, args)
}

// CountByTurbine counts the entries that have every term of query, which may be the zero value.
// The turbine with the most entries is first.
func (r Reader) CountByTurbine(ctx context.Context, filter Filter, query TextQuery) ([]TurbineCount, error) {
	condition, args := filter.buildCondition(r.caller)
	source := filter.selectCountSource()
	if len(query.terms) > 0 {
		source = countedEntriesSQL
		condition += ` AND search_vector @@ @all_terms::tsquery`
		args["all_terms"] = query.formatConjunction()
	}
	return queryRows[TurbineCount](ctx, r, "count entries by turbine", `
		SELECT turbine_id, sum(entry_count) AS entry_count FROM `+source+` WHERE `+condition+`
		GROUP BY turbine_id ORDER BY entry_count DESC, max(occurred_at) DESC`, args)
}

// SumEntryCounts returns the total over all turbines.
func SumEntryCounts(counts []TurbineCount) int {
	total := 0
	for _, count := range counts {
		total += count.EntryCount
	}
	return total
}
