package turbine

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
)

// Create adds a turbine to a site's register.
func Create(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, input api.TurbineCreate) (api.Turbine, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.Turbine{}, err
	}
	if err := tx.LockCallerSite(ctx, caller, input.SiteID); err != nil {
		return api.Turbine{}, err
	}
	if fieldrecord.IsBlank(input.Tag) {
		return api.Turbine{}, problem.Invalid("tag", "required")
	}
	tx.Queue(`
		INSERT INTO turbines (id, site_id, tag, model, serial, status, change_number)
		VALUES ($1, $2, $3, $4, $5, coalesce($6, 'operating'), $7)`,
		input.ID, input.SiteID, strings.TrimSpace(input.Tag), strings.TrimSpace(input.Model),
		strings.TrimSpace(input.Serial), input.Status, tx.NextChangeNumber())
	return getSavedTurbine(ctx, tx, caller, input.ID)
}

// Update edits a turbine's tag, model and serial.
func Update(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.TurbineUpdate) (api.Turbine, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.Turbine{}, err
	}
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeTurbine, id); err != nil {
		return api.Turbine{}, err
	}
	if fieldrecord.IsBlank(input.Tag) {
		return api.Turbine{}, problem.Invalid("tag", "required")
	}
	tx.Queue("UPDATE turbines SET tag = $2, model = $3, serial = $4, change_number = $5 WHERE id = $1",
		id, strings.TrimSpace(input.Tag), strings.TrimSpace(input.Model), strings.TrimSpace(input.Serial),
		tx.NextChangeNumber())
	return getSavedTurbine(ctx, tx, caller, id)
}

// SetStatus changes a turbine's status. A change that was made offline does not replace a later
// one, and the response then has the status that remains.
func SetStatus(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.TurbineStatusUpdate, now time.Time) (api.Turbine, error) {
	if err := tx.LockRecordSite(ctx, caller, api.RecordTypeTurbine, id); err != nil {
		return api.Turbine{}, err
	}
	tx.Queue(`
		UPDATE turbines SET status = $2, status_changed_at = $3, change_number = $4
		WHERE id = $1 AND (status_changed_at IS NULL OR status_changed_at <= $3)`,
		id, input.Status, changetracking.ResolveOccurredAt(input.OccurredAt, now), tx.NextChangeNumber())
	return Get(ctx, tx, caller, id)
}

// getSavedTurbine sends the queued write, which is when a duplicate tag is detected.
func getSavedTurbine(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID) (api.Turbine, error) {
	turbine, err := Get(ctx, tx, caller, id)
	if database.IsUniqueViolation(err, "turbines_tag_key") {
		return api.Turbine{}, problem.Invalid("tag", "duplicate")
	}
	return turbine, err
}
