package planning

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/dispatch"
	"uptower/internal/problem"
	"uptower/internal/sitetime"
)

// Create stores a plan and issues the tasks that are already due. A repeat with the same ID
// returns the stored plan and creates nothing.
func Create(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, input api.ServicePlan, now time.Time) (api.ServicePlanReceipt, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.ServicePlanReceipt{}, err
	}
	if err := tx.LockCallerSite(ctx, caller, input.SiteID); err != nil {
		return api.ServicePlanReceipt{}, err
	}
	existing, err := findPlan(ctx, tx, input.ID)
	if err != nil {
		return api.ServicePlanReceipt{}, err
	}
	if existing != nil && existing.SiteID == input.SiteID {
		return api.ServicePlanReceipt{Plan: existing.ServicePlan, CreatedTaskCount: existing.InitialTaskCount}, nil
	}

	created := &plan{ServicePlan: input, DueDay: input.DueDate.Day(), Active: input.Recurrence != nil, CreatedBy: caller.UserID}
	if err := validatePlan(ctx, tx, created, now); err != nil {
		return api.ServicePlanReceipt{}, err
	}
	if created.InitialTaskCount, err = issueTasks(ctx, tx, created, now, caller.UserID); err != nil {
		return api.ServicePlanReceipt{}, err
	}
	insertPlan(tx, created)
	return api.ServicePlanReceipt{Plan: created.ServicePlan, CreatedTaskCount: created.InitialTaskCount}, nil
}

// Update edits the occurrences of a repeating service that have no tasks yet.
func Update(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, input api.ServicePlanFields, now time.Time) (api.ServicePlanReceipt, error) {
	edited, err := lockActivePlan(ctx, tx, caller, id)
	if err != nil {
		return api.ServicePlanReceipt{}, err
	}
	if input.Recurrence == nil {
		return api.ServicePlanReceipt{}, problem.Invalid("recurrence", "required")
	}
	// A monthly plan that is saved with its date unchanged, such as 28 February, keeps the 31st.
	if !input.DueDate.Equal(edited.DueDate.Time) || edited.Recurrence.Unit != api.RecurrenceUnitMonth {
		edited.DueDay = input.DueDate.Day()
	}
	edited.ServicePlan = api.ServicePlan{
		ID: id, SiteID: edited.SiteID, TurbineIds: input.TurbineIds, Title: input.Title, Description: input.Description,
		Priority: input.Priority, DueDate: input.DueDate, AssigneeID: input.AssigneeID, CrewID: input.CrewID,
		TemplateVersionID: input.TemplateVersionID, Recurrence: input.Recurrence,
	}
	if err := validatePlan(ctx, tx, edited, now); err != nil {
		return api.ServicePlanReceipt{}, err
	}
	taskCount, err := issueTasks(ctx, tx, edited, now, caller.UserID)
	if err != nil {
		return api.ServicePlanReceipt{}, err
	}
	storePlan(tx, edited)
	return api.ServicePlanReceipt{Plan: edited.ServicePlan, CreatedTaskCount: taskCount}, nil
}

// Stop ends a repeating service and returns it. Its tasks remain.
func Stop(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID) (api.ServicePlan, error) {
	stopped, err := lockActivePlan(ctx, tx, caller, id)
	if err != nil {
		return api.ServicePlan{}, err
	}
	tx.Queue("UPDATE service_plans SET active = false WHERE id = $1", id)
	return stopped.ServicePlan, nil
}

func lockActivePlan(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID) (*plan, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return nil, err
	}
	unlocked, err := findPlan(ctx, tx, id)
	if err != nil {
		return nil, err
	}
	if unlocked == nil || !caller.HasSite(unlocked.SiteID) {
		return nil, problem.NotFound(resourceName)
	}
	locked, err := lockPlan(ctx, tx, unlocked.SiteID, id)
	if err != nil {
		return nil, err
	}
	if !locked.Active {
		return nil, problem.NotFound(resourceName)
	}
	return locked, nil
}

// lockPlan locks the site and reads a plan that is known to exist. Plans are never deleted.
func lockPlan(ctx context.Context, tx *changetracking.Transaction, siteID, id uuid.UUID) (*plan, error) {
	if err := tx.LockSite(ctx, siteID); err != nil {
		return nil, err
	}
	return findPlan(ctx, tx, id)
}

func validatePlan(ctx context.Context, tx *changetracking.Transaction, plan *plan, now time.Time) error {
	if err := dispatch.ValidateTaskFields(ctx, tx, plan.Title, plan.TemplateVersionID); err != nil {
		return err
	}
	if err := plan.getAssignment().Validate(ctx, tx); err != nil {
		return err
	}
	today, err := getSiteDate(ctx, tx, now)
	if err != nil {
		return err
	}
	if plan.LastDueDate != nil && !plan.DueDate.After(*plan.LastDueDate) {
		return problem.Invalid("due_date", "already_planned")
	}
	if plan.DueDate.Before(today) {
		return problem.Invalid("due_date", "in_past")
	}
	// Comparing the counts also refuses a turbine that is listed twice.
	return tx.RequireRow(ctx, problem.Invalid("turbine_ids", "unavailable"),
		"SELECT FROM turbines WHERE site_id = $1 AND id = ANY($2) HAVING count(*) = cardinality($2)",
		plan.SiteID, plan.TurbineIds)
}

func getSiteDate(ctx context.Context, tx *changetracking.Transaction, now time.Time) (time.Time, error) {
	location, err := sitetime.LoadLocation(ctx, tx, tx.SiteID())
	if err != nil {
		return time.Time{}, err
	}
	return sitetime.ConvertToDate(now, location), nil
}
