package history

import (
	"context"

	"github.com/google/uuid"

	"uptower/api"
)

// Detail is an entry with the text that the assistant quotes.
type Detail struct {
	api.HistoryItem
	// Body is the report's solution, the task's description or the inspection's notes.
	Body  string
	Parts string
}

// GetDetails returns the entries among ids that the caller may read, by ID.
func (r Reader) GetDetails(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID]Detail, error) {
	condition, args := Filter{}.buildCondition(r.caller)
	args["ids"] = ids
	details, err := queryRows[Detail](ctx, r, "read history details", `
		SELECT `+itemColumns+`, coalesce(reports.parts, '') AS parts,
			coalesce(reports.solution, tasks.description, (
				SELECT string_agg(note, '; ' ORDER BY result = 'fail' DESC, item_key)
				FROM inspection_results WHERE inspection_id = entry.id
			), '') AS body
		FROM history_entries entry
		LEFT JOIN reports ON reports.id = entry.id AND entry.type = 'report'
		LEFT JOIN tasks ON tasks.id = entry.id AND entry.type = 'task'
		WHERE entry.id = ANY(@ids) AND `+condition, args)
	detailsByID := make(map[uuid.UUID]Detail, len(details))
	for _, detail := range details {
		detailsByID[detail.ID] = detail
	}
	return detailsByID, err
}

// FindReference returns the ID of the entry with a reference such as RPT-871, in a slice that is
// empty when the caller cannot read such an entry.
func (r Reader) FindReference(ctx context.Context, reference string) ([]uuid.UUID, error) {
	condition, args := Filter{}.buildCondition(r.caller)
	args["reference"] = reference
	items, err := queryRows[api.HistoryItem](ctx, r, "find reference "+reference, `
		SELECT `+itemColumns+` FROM history_entries entry
		WHERE search_vector @@ (split_search_words(@reference))[1]::tsquery AND reference_number = @reference AND `+condition, args)
	return ListIDs(items), err
}

// ListIDs returns the IDs of items, in order.
func ListIDs(items []api.HistoryItem) []uuid.UUID {
	ids := make([]uuid.UUID, len(items))
	for index, item := range items {
		ids[index] = item.ID
	}
	return ids
}
