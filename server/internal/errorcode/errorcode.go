// Package errorcode maintains the catalogue of error codes for each turbine model. The catalogue
// belongs to the whole installation, because a code means the same at every site.
package errorcode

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
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
)

// ListDefinitions returns the catalogue in order of model and code. A technician gets only the
// models at their sites.
func ListDefinitions(ctx context.Context, querier database.Querier, caller access.Caller) ([]api.ErrorCodeDefinition, error) {
	definitions, err := database.QueryAll(ctx, querier, pgx.RowToStructByName[api.ErrorCodeDefinition], `
		SELECT id, model, code, description
		FROM error_code_definitions
		WHERE $1 OR lower(model) IN (SELECT lower(model) FROM turbines WHERE site_id = ANY($2))
		ORDER BY lower(model), code`, caller.IsSupervisor(), caller.SiteIDs)
	if err != nil {
		return nil, fmt.Errorf("list error code definitions: %w", err)
	}
	return definitions, nil
}

// FindDefinitions returns what code means on each of models, which are in lower case.
func FindDefinitions(ctx context.Context, querier database.Querier, code string, models []string) ([]api.ErrorCodeDefinition, error) {
	definitions, err := database.QueryAll(ctx, querier, pgx.RowToStructByName[api.ErrorCodeDefinition], `
		SELECT id, model, code, description FROM error_code_definitions
		WHERE lower(model) = ANY($1) AND code = $2 ORDER BY lower(model)`, models, code)
	if err != nil {
		return nil, fmt.Errorf("find definitions of error code %s: %w", code, err)
	}
	return definitions, nil
}

// CreateDefinition adds a code to a model's catalogue.
func CreateDefinition(ctx context.Context, tx pgx.Tx, caller access.Caller, input api.ErrorCodeDefinition) (api.ErrorCodeDefinition, error) {
	return writeDefinition(ctx, tx, caller, input,
		`INSERT INTO error_code_definitions (id, model, code, description) VALUES ($1, $2, $3, $4)`)
}

// UpdateDefinition replaces the fields of a catalogue entry.
func UpdateDefinition(ctx context.Context, tx pgx.Tx, caller access.Caller, id uuid.UUID, input api.ErrorCodeFields) (api.ErrorCodeDefinition, error) {
	definition := api.ErrorCodeDefinition{ID: id, Model: input.Model, Code: input.Code, Description: input.Description}
	return writeDefinition(ctx, tx, caller, definition,
		`UPDATE error_code_definitions SET model = $2, code = $3, description = $4 WHERE id = $1`)
}

// DeleteDefinition removes a catalogue entry. Reports keep the code.
func DeleteDefinition(ctx context.Context, tx pgx.Tx, caller access.Caller, id uuid.UUID) error {
	if err := caller.RequireSupervisor(); err != nil {
		return err
	}
	result, err := tx.Exec(ctx, `DELETE FROM error_code_definitions WHERE id = $1`, id)
	if err != nil {
		return fmt.Errorf("delete error code definition %s: %w", id, err)
	}
	if result.RowsAffected() == 0 {
		return problem.NotFound("error code")
	}
	return changetracking.SignalReferenceChanged(ctx, tx)
}

// writeDefinition validates input and runs statement with its id, model, code and description.
func writeDefinition(ctx context.Context, tx pgx.Tx, caller access.Caller, input api.ErrorCodeDefinition, statement string) (api.ErrorCodeDefinition, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.ErrorCodeDefinition{}, err
	}
	model, description := strings.TrimSpace(input.Model), strings.TrimSpace(input.Description)
	var fieldErrors problem.FieldErrors
	fieldrecord.ValidateRequiredText(&fieldErrors, "model", model)
	fieldrecord.ValidateRequiredText(&fieldErrors, "description", description)
	if err := fieldErrors.Err(); err != nil {
		return api.ErrorCodeDefinition{}, err
	}

	definition, err := database.QueryOne(ctx, tx, pgx.RowToStructByName[api.ErrorCodeDefinition],
		statement+` RETURNING id, model, code, description`, input.ID, model, strings.ToUpper(input.Code), description)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return definition, problem.NotFound("error code")
	case database.IsUniqueViolation(err, "error_code_definitions_code_key"):
		return definition, problem.Invalid("code", "duplicate")
	case err != nil:
		return definition, fmt.Errorf("write error code definition %s: %w", input.ID, err)
	}
	return definition, changetracking.SignalReferenceChanged(ctx, tx)
}
