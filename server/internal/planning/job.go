package planning

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/internal/changetracking"
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
)

type planKey struct {
	ID     uuid.UUID
	SiteID uuid.UUID
}

// IssueDueTasks creates the tasks of every repeating service that is due, including occurrences
// that were missed during downtime. Tasks and the plan's next date commit together under the
// site's lock, so each occurrence is issued exactly once.
func IssueDueTasks(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	duePlans, err := fieldrecord.QueryAll[planKey](ctx, pool, `
		SELECT service_plans.id, site_id
		FROM service_plans JOIN sites ON sites.id = site_id
		WHERE active AND due_date <= ($1::timestamptz AT TIME ZONE timezone)::date + $2::integer`, now, leadDayCount)
	if err != nil {
		return err
	}
	var planErrors []error
	for _, key := range duePlans {
		_, err := changetracking.Transact(ctx, pool, func(tx *changetracking.Transaction) (int, error) {
			return repeatPlan(ctx, tx, key, now)
		})
		if err != nil {
			planErrors = append(planErrors, fmt.Errorf("repeat service plan %s: %w", key.ID, err))
		}
	}
	return errors.Join(planErrors...)
}

func repeatPlan(ctx context.Context, tx *changetracking.Transaction, key planKey, now time.Time) (int, error) {
	plan, err := lockPlan(ctx, tx, key.SiteID, key.ID)
	if err != nil || !plan.Active {
		return 0, err
	}
	if err := removeUnavailableAssignment(ctx, tx, plan); err != nil {
		return 0, err
	}
	if err := useNewestTemplateVersion(ctx, tx, plan); err != nil {
		return 0, err
	}
	taskCount, err := issueTasks(ctx, tx, plan, now)
	if err != nil {
		return 0, err
	}
	storePlan(tx, plan)
	return taskCount, nil
}

// removeUnavailableAssignment unassigns the plan of someone who has left, so that its tasks appear
// under "Needs attention".
func removeUnavailableAssignment(ctx context.Context, tx *changetracking.Transaction, plan *plan) error {
	err := plan.getAssignment().Validate(ctx, tx)
	if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		plan.AssigneeID, plan.CrewID = nil, nil
		return nil
	}
	return err
}

func useNewestTemplateVersion(ctx context.Context, tx *changetracking.Transaction, plan *plan) error {
	if plan.TemplateVersionID == nil {
		return nil
	}
	err := tx.QueryRow(ctx, `
		SELECT id FROM checklist_templates
		WHERE published AND template_id = (SELECT template_id FROM checklist_templates WHERE id = $1)
		ORDER BY version DESC LIMIT 1`, plan.TemplateVersionID).Scan(plan.TemplateVersionID)
	if err != nil {
		return fmt.Errorf("find newest version of template version %s: %w", plan.TemplateVersionID, err)
	}
	return nil
}
