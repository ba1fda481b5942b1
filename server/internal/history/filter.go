package history

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/fieldrecord"
)

// Filter selects history entries. The zero value selects every task, submitted report and
// submitted inspection at the caller's sites.
type Filter struct {
	SiteID     *uuid.UUID
	TurbineIDs []uuid.UUID
	// SameModel replaces TurbineIDs by the other turbines of their models.
	SameModel bool
	// Model matches ignoring case. An empty one selects the turbines whose model is unknown.
	Model  *string
	TaskID *uuid.UUID
	// ErrorCode matches exactly, ignoring case.
	ErrorCode string
	Types     []api.HistoryType
	// StartDate and EndDate are inclusive dates in the timezone of each entry's site.
	StartDate      *api.CalendarDate
	EndDate        *api.CalendarDate
	AwaitingReview bool
	// Unfinished selects the tasks that are neither completed nor cancelled.
	Unfinished bool
	// IncludeDayLogs has no effect when Types is set.
	IncludeDayLogs bool
}

const siteDateSQL = `(entry.occurred_at AT TIME ZONE (SELECT timezone FROM sites WHERE id = entry.site_id))::date`

const countedEntriesSQL = `(SELECT *, 1 AS entry_count FROM history_entries) entry`

// An unknown model is empty, and matches no other turbine.
const sameModelSQL = `id <> ALL(@turbine_ids)
	AND lower(model) IN (SELECT lower(model) FROM turbines WHERE id = ANY(@turbine_ids) AND model <> '')`

// An index on task_status would make every transition rewrite the entry's other index rows too.
const unfinishedSQL = `entry.id = ANY(ARRAY(
	SELECT id FROM tasks WHERE site_id = ANY(@caller_site_ids) AND ` + fieldrecord.UnfinishedTaskSQL + `))`

// buildCondition returns a SQL condition on "history_entries entry" and its arguments. Every query
// of this package uses it, so it is the one place that enforces what the caller may read.
func (f Filter) buildCondition(caller access.Caller) (string, pgx.NamedArgs) {
	args := pgx.NamedArgs{}
	conditions := []string{f.buildSiteAndDateCondition(caller, args)}
	addCondition := func(condition, name string, value any) {
		conditions = append(conditions, condition)
		args[name] = value
	}
	// IS TRUE makes the subquery a hashed filter. As a join, the planner takes a model to be rare
	// and reads the whole history of each of its turbines.
	addTurbineCondition := func(condition, name string, value any) {
		args["caller_site_ids"] = caller.SiteIDs
		addCondition(`(entry.turbine_id IN (SELECT id FROM turbines WHERE site_id = ANY(@caller_site_ids) AND `+condition+`)) IS TRUE`, name, value)
	}

	if !caller.IsSupervisor() && (slices.Contains(f.Types, api.HistoryTypeDayLog) || (f.IncludeDayLogs && len(f.Types) == 0)) {
		addCondition(`(entry.type <> 'day_log' OR entry.user_id = @user_id)`, "user_id", caller.UserID)
	}
	if len(f.Types) > 0 {
		conditions = append(conditions, buildMembership(args, "type", f.Types))
	} else if !f.IncludeDayLogs {
		conditions = append(conditions, `entry.type <> 'day_log'`)
	}
	if f.SameModel {
		addTurbineCondition(sameModelSQL, "turbine_ids", f.TurbineIDs)
	} else if len(f.TurbineIDs) > 0 {
		conditions = append(conditions, buildMembership(args, "turbine_id", f.TurbineIDs))
	}
	if f.Model != nil {
		addTurbineCondition(`lower(model) = lower(@model)`, "model", f.Model)
	}
	if f.Unfinished {
		addCondition(unfinishedSQL, "caller_site_ids", caller.SiteIDs)
	}
	if f.TaskID != nil {
		addCondition(`entry.task_id = @task_id`, "task_id", f.TaskID)
	}
	if f.ErrorCode != "" {
		addCondition(`entry.error_codes @> @error_codes`, "error_codes", []string{strings.ToUpper(f.ErrorCode)})
	}
	if f.AwaitingReview {
		conditions = append(conditions, `entry.awaiting_review`)
	}
	return strings.Join(conditions, " AND "), args
}

// buildSiteAndDateCondition uses only the columns site_id and occurred_at, and adds to args.
func (f Filter) buildSiteAndDateCondition(caller access.Caller, args pgx.NamedArgs) string {
	condition := buildMembership(args, "site_id", caller.FilterSites(f.SiteID))
	// The first comparison is wide enough for any timezone, and bounds the index scan. The second
	// spares all but the entries near that bound the lookup of their timezone.
	if f.StartDate != nil {
		args["start_date"] = f.StartDate.Time
		condition += ` AND entry.occurred_at >= @start_date::date - 1
			AND (entry.occurred_at >= @start_date + 1 OR ` + siteDateSQL + ` >= @start_date)`
	}
	if f.EndDate != nil {
		args["end_date"] = f.EndDate.Time
		condition += ` AND entry.occurred_at < @end_date::date + 2
			AND (entry.occurred_at < @end_date OR ` + siteDateSQL + ` <= @end_date)`
	}
	return condition
}

// selectCountSource returns the smallest relation that has entry_count and every column of the
// filter's condition.
func (f Filter) selectCountSource() string {
	if slices.Equal(f.Types, []api.HistoryType{api.HistoryTypeReport}) &&
		f.StartDate == nil && f.EndDate == nil && f.TaskID == nil && !f.AwaitingReview && !f.Unfinished {
		return `report_totals entry`
	}
	return countedEntriesSQL
}

// buildMembership uses equality for a single value, because an index scan for "= ANY" does not
// return rows in the order of the index's later columns.
func buildMembership[Value any](args pgx.NamedArgs, column string, values []Value) string {
	if len(values) == 1 {
		args[column] = values[0]
		return "entry." + column + " = @" + column
	}
	args[column] = values
	return "entry." + column + " = ANY(@" + column + ")"
}

// WithTypes returns a copy of the filter that selects the given types.
func (f Filter) WithTypes(types ...api.HistoryType) Filter {
	f.Types = types
	return f
}
