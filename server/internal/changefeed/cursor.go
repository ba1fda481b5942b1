package changefeed

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/problem"
)

// cursor is a device's position in one site's changes.
type cursor struct {
	SiteID uuid.UUID `json:"site"`
	// Role decides what was sent so far, so a change of role invalidates the device's cache.
	Role api.Role `json:"role"`
	// Position is the change number up to which the device has everything.
	Position   int64      `json:"position"`
	Checkpoint checkpoint `json:"checkpoint"`
	// Snapshot is set until a pull that started without a cursor has sent the existing records.
	Snapshot *snapshot `json:"snapshot,omitempty"`
}

// checkpoint is a row of change_checkpoints. It is zero for a site that has none.
type checkpoint struct {
	ChangeNumber int64     `json:"change_number"`
	CreatedAt    time.Time `json:"created_at"`
}

// snapshot fixes the bounds of a first pull at its first page. A record that changes while the
// device is paging gets a number above EndPosition, and follows as an ordinary change.
type snapshot struct {
	EndPosition int64     `json:"end"`
	Cutoff      time.Time `json:"cutoff"`
}

// resumeCursor validates encodedCursor, or starts a snapshot if it is empty. It also returns the
// site's counter: every change up to that number has committed.
func resumeCursor(
	ctx context.Context, querier database.Querier, caller access.Caller, siteID uuid.UUID, encodedCursor string, now time.Time,
) (current cursor, counterValue int64, err error) {
	previous, err := database.DecodeCursor[cursor](encodedCursor)
	if err != nil {
		return cursor{}, 0, err
	}
	current = cursor{SiteID: siteID, Role: caller.Role}
	if previous != nil {
		current = *previous
	}
	if current.SiteID != siteID {
		return cursor{}, 0, problem.Invalid("cursor", "invalid")
	}
	if current.Role != caller.Role {
		return cursor{}, 0, newExpiredCursorError("the caller's role has changed since the cursor was issued")
	}

	var hasCheckpoint bool
	var newestCheckpoint *checkpoint
	err = querier.QueryRow(ctx, `
		SELECT
			coalesce((SELECT change_number FROM site_counters WHERE site_id = $1), 0),
			EXISTS (SELECT FROM change_checkpoints WHERE site_id = $1 AND change_number = $2 AND created_at = $3) OR $2 = 0,
			(SELECT to_json(change_checkpoints) FROM change_checkpoints WHERE site_id = $1 ORDER BY change_number DESC LIMIT 1)`,
		siteID, current.Checkpoint.ChangeNumber, current.Checkpoint.CreatedAt).Scan(&counterValue, &hasCheckpoint, &newestCheckpoint)
	if err != nil {
		return cursor{}, 0, fmt.Errorf("read counter of site %s: %w", siteID, err)
	}
	if !hasCheckpoint || current.Position > counterValue {
		return cursor{}, 0, newExpiredCursorError("the cursor is over 90 days old or from before a database restore")
	}

	if newestCheckpoint != nil {
		current.Checkpoint = *newestCheckpoint
	}
	if previous == nil {
		current.Snapshot = &snapshot{EndPosition: counterValue, Cutoff: now.Add(-changetracking.RetentionPeriod).UTC()}
	}
	return current, counterValue, nil
}

func newExpiredCursorError(detail string) error {
	return problem.New(http.StatusGone, "cursor_expired", detail)
}
