package site

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/problem"
)

// CreateCrew adds a crew. Its name is unique within the site, ignoring case.
func CreateCrew(ctx context.Context, tx pgx.Tx, caller access.Caller, input api.Crew) (api.Crew, error) {
	if err := requireSiteSupervisor(caller, input.SiteID); err != nil {
		return api.Crew{}, err
	}
	return writeCrew(ctx, tx, input, `INSERT INTO crews (id, site_id, name) VALUES ($1, $2, $3)`)
}

// UpdateCrew renames a crew.
func UpdateCrew(ctx context.Context, tx pgx.Tx, caller access.Caller, crewID uuid.UUID, input api.CrewUpdate) (api.Crew, error) {
	crew, err := lockCrew(ctx, tx, caller, crewID)
	if err != nil {
		return crew, err
	}
	crew.Name = input.Name
	return writeCrew(ctx, tx, crew, `UPDATE crews SET name = $3 WHERE id = $1 AND site_id = $2`)
}

// DeleteCrew deletes a crew that has no active member, unfinished task or service plan.
func DeleteCrew(ctx context.Context, tx pgx.Tx, caller access.Caller, crewID uuid.UUID) error {
	crew, err := lockCrew(ctx, tx, caller, crewID)
	if err != nil {
		return err
	}
	refusalCode, err := database.QueryOne(ctx, tx, pgx.RowTo[*string], `
		SELECT CASE
			WHEN EXISTS (SELECT FROM users WHERE crew_id = $1 AND active) THEN 'has_members'
			WHEN EXISTS (SELECT FROM tasks WHERE crew_id = $1 AND status NOT IN ('completed', 'cancelled')) THEN 'has_tasks'
			WHEN EXISTS (SELECT FROM service_plans WHERE crew_id = $1 AND active) THEN 'has_service_plans'
		END`, crewID)
	if err != nil {
		return fmt.Errorf("find references to crew %s: %w", crewID, err)
	}
	if refusalCode != nil {
		return problem.Invalid("id", *refusalCode)
	}
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE users SET crew_id = NULL WHERE crew_id = $1`, crewID)
	batch.Queue(`DELETE FROM crews WHERE id = $1`, crewID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete crew %s: %w", crewID, err)
	}
	return changetracking.SignalReferenceChanged(ctx, tx, crew.SiteID)
}

func lockCrew(ctx context.Context, tx pgx.Tx, caller access.Caller, crewID uuid.UUID) (api.Crew, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.Crew{}, err
	}
	crew, err := database.QueryOne(ctx, tx, pgx.RowToStructByName[api.Crew],
		`SELECT id, site_id, name FROM crews WHERE id = $1 AND site_id = ANY($2) FOR UPDATE`, crewID, caller.SiteIDs)
	if errors.Is(err, pgx.ErrNoRows) {
		return crew, problem.NotFound("crew")
	}
	if err != nil {
		return crew, fmt.Errorf("lock crew %s: %w", crewID, err)
	}
	return crew, nil
}

// writeCrew validates crew and runs statement with its id, site_id and name.
func writeCrew(ctx context.Context, tx pgx.Tx, crew api.Crew, statement string) (api.Crew, error) {
	crew.Name = strings.TrimSpace(crew.Name)
	if crew.Name == "" {
		return crew, problem.Invalid("name", "required")
	}
	_, err := tx.Exec(ctx, statement, crew.ID, crew.SiteID, crew.Name)
	if database.IsUniqueViolation(err, "crews_site_name_key") {
		return crew, problem.Invalid("name", "duplicate")
	}
	if err != nil {
		return crew, fmt.Errorf("write crew %s: %w", crew.ID, err)
	}
	return crew, changetracking.SignalReferenceChanged(ctx, tx, crew.SiteID)
}
