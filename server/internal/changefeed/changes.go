package changefeed

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
)

// change identifies a changed or deleted record.
type change struct {
	RecordType   api.RecordType
	ID           uuid.UUID
	ChangeNumber int64
	IsDeleted    bool
}

// source describes one table of the feed. In its SQL, $2 is the caller's ID and $3 is true for a
// supervisor.
type source struct {
	// selectSQL yields the fields of change.
	selectSQL string
	// accessSQL is true for the rows of the site that the caller may read.
	accessSQL string
	// snapshotSQL has the conditions of which any one puts a row in a first pull. They are separate
	// queries, so that each uses its own index. $7 is the snapshot's cutoff.
	snapshotSQL []string
}

var sources = []source{
	{
		selectSQL:   "SELECT 'turbine', id, change_number, false FROM turbines",
		accessSQL:   "true",
		snapshotSQL: []string{"true"},
	},
	{
		selectSQL: "SELECT 'task', id, change_number, false FROM tasks",
		accessSQL: "true",
		snapshotSQL: []string{
			"updated_at >= $7",
			"id = ANY(ARRAY(SELECT id FROM unfinished_tasks UNION ALL SELECT task_id FROM drafts))",
		},
	},
	{
		selectSQL: "SELECT 'report', id, change_number, false FROM reports",
		accessSQL: "status = 'submitted' OR author_id = $2 OR $3",
		snapshotSQL: []string{
			"updated_at >= $7",
			"status = 'draft'",
			"review ->> 'decision' = 'changes_requested'",
			"task_id = ANY(ARRAY(SELECT id FROM unfinished_tasks))",
		},
	},
	{
		selectSQL: "SELECT 'inspection', id, change_number, false FROM inspections",
		accessSQL: "status = 'submitted' OR inspector_id = $2 OR $3",
		snapshotSQL: []string{
			"updated_at >= $7",
			"status = 'draft'",
			"task_id = ANY(ARRAY(SELECT id FROM unfinished_tasks))",
			"id = ANY(ARRAY(SELECT source_inspection_id FROM unfinished_tasks))",
		},
	},
	{
		selectSQL:   "SELECT 'day_log', id, change_number, false FROM day_log_entries",
		accessSQL:   "user_id = $2 OR $3",
		snapshotSQL: []string{"date >= $7::timestamptz::date"},
	},
	{
		selectSQL:   "SELECT 'notice', id, change_number, false FROM notices",
		accessSQL:   "true",
		snapshotSQL: []string{"cleared_at IS NULL", "cleared_at >= $7"},
	},
	{
		selectSQL:   "SELECT 'notification', id, change_number, false FROM notifications",
		accessSQL:   "user_id = $2",
		snapshotSQL: []string{"created_at >= $7"},
	},
	{
		selectSQL: "SELECT record_type, id, change_number, true FROM tombstones",
		accessSQL: "owner_id = $2 OR $3",
	},
}

const pageSQL = " change_number > $4 AND change_number <= $5 ORDER BY change_number LIMIT $6"

var (
	selectChangesSQL  = buildChangesSQL()
	selectSnapshotSQL = buildSnapshotSQL()
)

func (s source) buildQuery(conditionSQL string) string {
	return "(" + s.selectSQL + " WHERE site_id = $1 AND (" + s.accessSQL + ") AND " + conditionSQL + ")"
}

// buildChangesSQL merges the change number indexes, so a page costs the same at any history size.
func buildChangesSQL() string {
	queries := make([]string, len(sources))
	for index, source := range sources {
		queries[index] = source.buildQuery(pageSQL)
	}
	return strings.Join(queries, " UNION ALL ") + " ORDER BY change_number LIMIT $6"
}

// buildSnapshotSQL selects the snapshot before it pages it. Without MATERIALIZED the planner can
// scan a site's whole history in change order to find its last 90 days.
func buildSnapshotSQL() string {
	var queries []string
	for _, source := range sources {
		for _, conditionSQL := range source.snapshotSQL {
			queries = append(queries, source.buildQuery(conditionSQL))
		}
	}
	return `
		WITH unfinished_tasks AS (
			SELECT id, source_inspection_id FROM tasks
			WHERE site_id = $1 AND ` + fieldrecord.UnfinishedTaskSQL + `
		), drafts AS (
			SELECT task_id FROM reports WHERE site_id = $1 AND status = 'draft' AND (author_id = $2 OR $3)
			UNION ALL
			SELECT task_id FROM inspections WHERE site_id = $1 AND status = 'draft' AND (inspector_id = $2 OR $3)
		), snapshot AS MATERIALIZED (` + strings.Join(queries, " UNION ") + `)
		SELECT * FROM snapshot WHERE` + pageSQL
}

// listChanges returns up to limit changes after the cursor and up to endPosition, in order.
func listChanges(ctx context.Context, querier database.Querier, caller access.Caller, after cursor, endPosition int64, limit int) ([]change, error) {
	if after.Position >= endPosition {
		return nil, nil
	}
	sql := selectChangesSQL
	args := []any{after.SiteID, caller.UserID, caller.IsSupervisor(), after.Position, endPosition, limit}
	if after.Snapshot != nil {
		sql, args = selectSnapshotSQL, append(args, after.Snapshot.Cutoff)
	}
	changes, err := database.QueryAll(ctx, querier, pgx.RowToStructByPos[change], sql, args...)
	if err != nil {
		return nil, fmt.Errorf("list changes of site %s after %d: %w", after.SiteID, after.Position, err)
	}
	return changes, nil
}
