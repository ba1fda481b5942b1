package tableimport

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/tablereader"
)

var (
	tagField = field{label: "tag", isRequired: true, maxLength: 60, Field: tablereader.Field{
		Name: "tag",
		Synonyms: []string{
			"turbine tag", "tag", "turbine name", "wtg name", "turbine id", "wtg id",
			"turbine number", "turbine no", "wtg number", "wtg no", "asset name", "asset id",
		},
		ExactSynonyms: []string{"turbine", "wind turbine", "wtg", "wea", "title", "name", "label", "anlage", "unit", "id"},
	}}
	modelField = field{label: "model", maxLength: 120, Field: tablereader.Field{
		Name:          "model",
		Synonyms:      []string{"turbine model", "model", "turbine type", "wtg type"},
		ExactSynonyms: []string{"type", "typ", "modell", "modèle", "modelo"},
	}}
	serialField = field{label: "serial number", maxLength: 120, Field: tablereader.Field{
		Name:          "serial",
		Synonyms:      []string{"serial number", "serial no", "serial", "seriennummer"},
		ExactSynonyms: []string{"s/n", "identity"},
	}}
	windFarmField = field{label: "wind farm", maxLength: 200, Field: tablereader.Field{
		Name:          "wind_farm",
		Synonyms:      []string{"wind farm name", "wind farm", "wind park", "site name", "project name"},
		ExactSynonyms: []string{"site", "farm", "park", "project", "plant"},
	}}
	turbineFields = []field{tagField, modelField, serialField, windFarmField}
)

// turbineRow is the part of the turbines table that an import writes.
type turbineRow struct {
	ID           uuid.UUID `json:"id"`
	Tag          string    `json:"tag"`
	Model        string    `json:"model"`
	Serial       string    `json:"serial"`
	ChangeNumber int64     `json:"change_number"`
}

// ImportTurbines creates and updates a site's turbines by tag. From a file that lists several wind
// farms it takes the rows of windFarm, which defaults to the one that has the site's name.
func ImportTurbines(ctx context.Context, pool *pgxpool.Pool, caller access.Caller, siteID uuid.UUID, windFarm string, upload Upload) (api.ImportResult, error) {
	source, err := readSource(caller, upload, turbineFields)
	if err != nil {
		return api.ImportResult{}, err
	}
	if err := caller.RequireSite(siteID); err != nil {
		return api.ImportResult{}, err
	}
	var siteName string
	if err := pool.QueryRow(ctx, "SELECT name FROM sites WHERE id = $1", siteID).Scan(&siteName); err != nil {
		return api.ImportResult{}, fmt.Errorf("read name of site %s: %w", siteID, err)
	}
	selection, err := selectWindFarm(source, windFarm, siteName)
	if err != nil {
		return api.ImportResult{}, err
	}
	if err := source.validateFields(upload.IsDryRun); err != nil {
		return api.ImportResult{}, err
	}

	result := newResultBuilder(source)
	result.WindFarms, result.WindFarm = selection.listedNames, selection.selectedName
	if upload.IsDryRun {
		_, err := planTurbineChanges(ctx, pool, siteID, source.rows, result)
		return result.ImportResult, err
	}
	return changetracking.Transact(ctx, pool, func(tx *changetracking.Transaction) (api.ImportResult, error) {
		// The lock precedes the read, so the second of two concurrent imports sees the first's turbines.
		if err := tx.LockSite(ctx, siteID); err != nil {
			return api.ImportResult{}, err
		}
		changedTurbines, err := planTurbineChanges(ctx, tx, siteID, source.rows, result)
		if err != nil {
			return api.ImportResult{}, err
		}
		queueTurbineWrites(tx, changedTurbines)
		return result.ImportResult, nil
	})
}

// planTurbineChanges records each row's outcome in result, and returns the turbines to write.
func planTurbineChanges(ctx context.Context, querier database.Querier, siteID uuid.UUID, rows []*row, result *resultBuilder) ([]turbineRow, error) {
	storedTurbines, err := fieldrecord.QueryAll[turbineRow](ctx, querier,
		"SELECT id, tag, model, serial, change_number FROM turbines WHERE site_id = $1", siteID)
	if err != nil {
		return nil, err
	}
	turbinesByTag := make(map[string]turbineRow, len(storedTurbines))
	for _, turbine := range storedTurbines {
		turbinesByTag[foldText(turbine.Tag)] = turbine
	}

	changedTurbines := []turbineRow{}
	duplicates := duplicateDetector[string]{}
	for _, row := range rows {
		tag := row.readIdentifier(tagField)
		stored, exists := turbinesByTag[foldText(tag)]
		turbine := stored
		turbine.Model = cmp.Or(row.readText(modelField), stored.Model)
		turbine.Serial = cmp.Or(trimZeroFraction(row.readIdentifier(serialField)), stored.Serial)
		duplicates.checkRow(row, tagField, foldText(tag))

		switch {
		case row.rejection != nil:
			result.addRejected(row)
		case !exists:
			turbine.ID, turbine.Tag = uuid.New(), tag
			changedTurbines = append(changedTurbines, turbine)
			result.addCreated(row, tag, turbine.Model, turbine.Serial)
		case turbine != stored:
			changedTurbines = append(changedTurbines, turbine)
			result.addUpdated(row, stored.Tag,
				describeChange("Model", stored.Model, turbine.Model), describeChange("Serial", stored.Serial, turbine.Serial))
		default:
			result.addUnchanged()
		}
	}
	return changedTurbines, nil
}

func queueTurbineWrites(tx *changetracking.Transaction, turbines []turbineRow) {
	for index := range turbines {
		turbines[index].ChangeNumber = tx.NextChangeNumber()
	}
	tx.Queue(`
		INSERT INTO turbines (id, site_id, tag, model, serial, change_number)
		SELECT id, $1, tag, model, serial, change_number FROM json_populate_recordset(NULL::turbines, $2)
		ON CONFLICT (id) DO UPDATE
		SET model = excluded.model, serial = excluded.serial, change_number = excluded.change_number`,
		tx.SiteID(), turbines)
}
