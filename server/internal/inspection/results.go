package inspection

import (
	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/fieldrecord"
)

// storeResults inserts or replaces results by item key. An answer that is sent again unchanged
// keeps answered_by, so a handed-over draft still shows who checked each item.
func storeResults(tx *changetracking.Transaction, inspectionID, inspectorID uuid.UUID, inputs []api.InspectionResultInput) {
	results := make([]api.InspectionResultInput, len(inputs))
	for index, result := range inputs {
		result.Note = fieldrecord.OmitBlank(result.Note)
		results[index] = result
	}
	// Two devices can give one item different IDs. The sender's wins, because its uploads follow.
	tx.Queue(`
		UPDATE attachments SET owner_id = input.id
		FROM json_to_recordset($2) AS input (id uuid, item_key text)
		JOIN inspection_results AS stored ON stored.inspection_id = $1 AND stored.item_key = input.item_key
		WHERE stored.id <> input.id AND owner_type = 'inspection_item' AND owner_id = stored.id`,
		inspectionID, results)
	tx.Queue(`
		INSERT INTO inspection_results AS stored (id, inspection_id, item_key, result, note, reading, answered_by)
		SELECT id, $1, item_key, result, note, reading, $3
		FROM json_to_recordset($2) AS input (id uuid, item_key text, result text, note text, reading double precision)
		ON CONFLICT (inspection_id, item_key) DO UPDATE SET
			id = excluded.id, result = excluded.result, note = excluded.note, reading = excluded.reading,
			answered_by = excluded.answered_by
		WHERE (stored.id, stored.result, stored.note, stored.reading)
			IS DISTINCT FROM (excluded.id, excluded.result, excluded.note, excluded.reading)`,
		inspectionID, results, inspectorID)
}

// storeLatestReadings copies a submitted inspection's readings to its turbine, except where an
// inspection that was submitted later has already arrived.
func storeLatestReadings(tx *changetracking.Transaction, inspection api.Inspection, checklist checklist) {
	var readings []api.LatestReading
	for _, result := range inspection.Results {
		if result.Reading != nil {
			readings = append(readings, api.LatestReading{
				TemplateID: checklist.templateID,
				ItemKey:    result.ItemKey,
				Value:      *result.Reading,
				Unit:       checklist.itemsByKey[result.ItemKey].Reading.Unit,
				RecordedAt: *inspection.SubmittedAt,
			})
		}
	}
	if len(readings) == 0 {
		return
	}
	tx.Queue(`
		INSERT INTO latest_readings AS stored (turbine_id, template_id, item_key, value, unit, recorded_at)
		SELECT $1, template_id, item_key, value, unit, recorded_at
		FROM json_populate_recordset(NULL::latest_readings, $2)
		ON CONFLICT (turbine_id, template_id, item_key) DO UPDATE SET
			value = excluded.value, unit = excluded.unit, recorded_at = excluded.recorded_at
		WHERE stored.recorded_at <= excluded.recorded_at`,
		inspection.TurbineID, readings)
	tx.Renumber(api.RecordTypeTurbine, inspection.TurbineID)
}
