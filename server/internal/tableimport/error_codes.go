package tableimport

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/tablereader"
)

var (
	codeField = field{label: "code", isRequired: true, maxLength: 20, Field: tablereader.Field{
		Name: "code",
		Synonyms: []string{
			"error code", "alarm code", "fault code", "code", "status code", "event code",
			"error number", "error no", "alarm number", "alarm no", "alarm id",
		},
		ExactSynonyms: []string{"fehlercode", "number", "no", "nr", "id", "error", "alarm", "fault"},
	}}
	descriptionField = field{label: "description", isRequired: true, maxLength: 500, Field: tablereader.Field{
		Name:          "description",
		Synonyms:      []string{"description", "message", "meaning", "text", "error name", "alarm name"},
		ExactSynonyms: []string{"beschreibung", "name", "title", "error", "alarm", "fault"},
	}}
	errorCodeFields = []field{codeField, descriptionField}

	errorCodePattern = regexp.MustCompile(`^[A-Za-z0-9_-]+$`)
)

// ImportErrorCodes creates and updates the catalogue of one turbine model, by code.
func ImportErrorCodes(ctx context.Context, pool *pgxpool.Pool, caller access.Caller, model string, upload Upload) (api.ImportResult, error) {
	source, err := readSource(caller, upload, errorCodeFields)
	if err != nil {
		return api.ImportResult{}, err
	}
	if err := source.validateFields(upload.IsDryRun); err != nil {
		return api.ImportResult{}, err
	}
	result := newResultBuilder(source)
	changedDefinitions, err := planErrorCodeChanges(ctx, pool, model, source.rows, result)
	if err != nil || upload.IsDryRun || len(changedDefinitions) == 0 {
		return result.ImportResult, err
	}
	return result.ImportResult, pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		// The fixed order keeps concurrent imports from deadlocking.
		_, err := tx.Exec(ctx, `
			INSERT INTO error_code_definitions (id, model, code, description)
			SELECT id, model, code, description FROM json_populate_recordset(NULL::error_code_definitions, $1) ORDER BY code
			ON CONFLICT (lower(model), code) DO UPDATE SET description = excluded.description`, changedDefinitions)
		if err != nil {
			return fmt.Errorf("write %d error codes of model %q: %w", len(changedDefinitions), model, err)
		}
		return changetracking.SignalReferenceChanged(ctx, tx)
	})
}

// planErrorCodeChanges records each row's outcome in result, and returns the definitions to write.
func planErrorCodeChanges(ctx context.Context, querier database.Querier, model string, rows []*row, result *resultBuilder) ([]api.ErrorCodeDefinition, error) {
	storedDefinitions, err := fieldrecord.QueryAll[api.ErrorCodeDefinition](ctx, querier,
		"SELECT id, model, code, description FROM error_code_definitions WHERE lower(model) = lower($1)", model)
	if err != nil {
		return nil, err
	}
	// The catalogue keeps one spelling of the model.
	if len(storedDefinitions) > 0 {
		model = storedDefinitions[0].Model
	}
	descriptionsByCode := make(map[string]string, len(storedDefinitions))
	for _, definition := range storedDefinitions {
		descriptionsByCode[definition.Code] = definition.Description
	}

	var changedDefinitions []api.ErrorCodeDefinition
	duplicates := duplicateDetector[string]{}
	for _, row := range rows {
		definition := api.ErrorCodeDefinition{ID: uuid.New(), Model: model, Code: readErrorCode(row), Description: row.readText(descriptionField)}
		storedDescription, exists := descriptionsByCode[definition.Code]
		duplicates.checkRow(row, codeField, definition.Code)

		switch {
		case row.rejection != nil:
			result.addRejected(row)
		case !exists:
			changedDefinitions = append(changedDefinitions, definition)
			result.addCreated(row, definition.Code, definition.Description)
		case definition.Description != storedDescription:
			changedDefinitions = append(changedDefinitions, definition)
			result.addUpdated(row, definition.Code, describeChange("Description", storedDescription, definition.Description))
		default:
			result.addUnchanged()
		}
	}
	return changedDefinitions, nil
}

// readErrorCode returns the code as the app stores a typed one: "e-104" is E-104, and "2:1" is 2-1.
func readErrorCode(row *row) string {
	text := row.readIdentifier(codeField)
	code := strings.ReplaceAll(trimZeroFraction(text), ":", "-")
	if !errorCodePattern.MatchString(code) {
		row.reject(codeField, "invalid", "The code “%s” can have only letters, digits, - and _.", text)
	}
	return strings.ToUpper(code)
}
