package inspection

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/problem"
)

// checklist is the template version that an inspection is frozen on.
type checklist struct {
	templateID uuid.UUID
	// items are in the order in which the inspector sees them.
	items      []api.ChecklistItem
	itemsByKey map[string]api.ChecklistItem
}

// loadChecklist accepts any published version, because a run can start offline before its version
// is superseded or archived.
func loadChecklist(ctx context.Context, querier database.Querier, templateVersionID uuid.UUID) (checklist, error) {
	loaded := checklist{itemsByKey: map[string]api.ChecklistItem{}}
	var sections []api.ChecklistSection
	err := querier.QueryRow(ctx, "SELECT template_id, sections FROM checklist_templates WHERE id = $1 AND published",
		templateVersionID).Scan(&loaded.templateID, &sections)
	if errors.Is(err, pgx.ErrNoRows) {
		return checklist{}, problem.Invalid("template_version_id", "unavailable")
	}
	if err != nil {
		return checklist{}, fmt.Errorf("read template version %s: %w", templateVersionID, err)
	}
	for _, section := range sections {
		for _, item := range section.Items {
			loaded.items = append(loaded.items, item)
			loaded.itemsByKey[item.Key] = item
		}
	}
	return loaded, nil
}

// validateResults checks that each result of one request fits an item.
func (c checklist) validateResults(results []api.InspectionResultInput) error {
	var fieldErrors problem.FieldErrors
	usedKeys, usedIDs := map[string]bool{}, map[uuid.UUID]bool{}
	for _, result := range results {
		item, isKnown := c.itemsByKey[result.ItemKey]
		switch {
		case !isKnown:
			fieldErrors.Add("results."+result.ItemKey, "unknown_item")
		case usedKeys[result.ItemKey] || usedIDs[result.ID]:
			fieldErrors.Add("results."+result.ItemKey, "duplicate")
		case result.Reading != nil && item.Reading == nil:
			fieldErrors.Add("results."+result.ItemKey, "reading_unexpected")
		}
		usedKeys[result.ItemKey], usedIDs[result.ID] = true, true
	}
	return fieldErrors.Err()
}

// validateSubmission checks all of an inspection's stored results.
func (c checklist) validateSubmission(results []api.InspectionItemResult) error {
	resultsByKey := make(map[string]api.InspectionItemResult, len(results))
	for _, result := range results {
		resultsByKey[result.ItemKey] = result
	}
	var fieldErrors problem.FieldErrors
	for _, item := range c.items {
		answer := resultsByKey[item.Key]
		if answer.Result == nil && item.Required {
			fieldErrors.Add("results."+item.Key, "result_required")
		}
		if answer.Result != nil && *answer.Result == api.ItemResultFail && answer.Note == nil {
			fieldErrors.Add("results."+item.Key, "note_required")
		}
	}
	return fieldErrors.Err()
}
