package tableimport

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/fieldrecord"
	"uptower/internal/tablereader"
)

var (
	sectionField = field{label: "section", maxLength: 120, Field: tablereader.Field{
		Name:          "section",
		Synonyms:      []string{"section title", "section name", "section", "chapter"},
		ExactSynonyms: []string{"category", "group", "area", "system", "component", "location", "abschnitt"},
	}}
	textField = field{label: "item", isRequired: true, maxLength: 500, Field: tablereader.Field{
		Name:          "text",
		Synonyms:      []string{"item text", "checklist item", "check item", "inspection item", "checkpoint", "question", "description", "text"},
		ExactSynonyms: []string{"check", "task", "activity", "instruction", "item", "step", "prüfpunkt"},
	}}
	requiredField = field{label: "required mark", maxLength: 20, Field: tablereader.Field{
		Name:          "required",
		Synonyms:      []string{"is required", "required y/n", "required yes/no", "mandatory"},
		ExactSynonyms: []string{"required", "compulsory", "pflicht"},
	}}
	unitField = field{label: "unit", maxLength: 20, Field: tablereader.Field{
		Name:          "unit",
		Synonyms:      []string{"unit", "units"},
		ExactSynonyms: []string{"uom", "einheit"},
	}}
	minimumField = field{label: "minimum", maxLength: 40, Field: tablereader.Field{
		Name:          "minimum",
		Synonyms:      []string{"minimum", "min value", "min limit", "lower limit"},
		ExactSynonyms: []string{"min", "lower", "low"},
	}}
	maximumField = field{label: "maximum", maxLength: 40, Field: tablereader.Field{
		Name:          "maximum",
		Synonyms:      []string{"maximum", "max value", "max limit", "upper limit"},
		ExactSynonyms: []string{"max", "upper", "high"},
	}}
	checklistFields = []field{sectionField, textField, requiredField, unitField, minimumField, maximumField}

	trueValues  = []string{"yes", "y", "true", "t", "1", "x", "✓", "✔", "required", "mandatory", "ja", "wahr", "oui", "vrai", "sí", "si"}
	falseValues = []string{"no", "n", "false", "f", "0", "optional", "nein", "falsch", "non", "faux"}
)

// itemReader converts the rows of one file to checklist items.
type itemReader struct {
	numbers numberFormat
	// isRequiredByDefault is false in a file that has a column in which required items are marked.
	isRequiredByDefault bool
}

func newItemReader(source *source) itemReader {
	return itemReader{
		numbers:             detectNumberFormat(source, minimumField, maximumField),
		isRequiredByDefault: !source.hasColumn(requiredField),
	}
}

// readItem applies the row's non-empty cells to a copy of stored, or to a new item if it is nil.
func (r itemReader) readItem(row *row, stored *api.ChecklistItem) api.ChecklistItem {
	item := api.ChecklistItem{Key: uuid.NewString(), Text: row.readText(textField), Required: r.isRequiredByDefault}
	if stored != nil {
		item = *stored
	}
	item.Required = readRequirement(row, item.Required)
	item.Reading = r.readLimits(row, *cmp.Or(item.Reading, &api.ReadingLimits{}))
	if item.Reading == nil && stored != nil {
		item.Reading = stored.Reading
	}
	return item
}

// readLimits returns nil when neither the row nor stored has a unit or a limit.
func (r itemReader) readLimits(row *row, stored api.ReadingLimits) *api.ReadingLimits {
	limits := api.ReadingLimits{
		Unit:    cmp.Or(row.readText(unitField), stored.Unit),
		Minimum: cmp.Or(r.numbers.readNumber(row, minimumField), stored.Minimum),
		Maximum: cmp.Or(r.numbers.readNumber(row, maximumField), stored.Maximum),
	}
	if limits == (api.ReadingLimits{}) {
		return nil
	}
	if limits.Minimum != nil && limits.Maximum != nil && *limits.Maximum < *limits.Minimum {
		row.reject(maximumField, "below_minimum", "The maximum %s is below the minimum %s.",
			fieldrecord.FormatReading(*limits.Maximum, ""), fieldrecord.FormatReading(*limits.Minimum, ""))
	}
	return &limits
}

func readRequirement(row *row, defaultValue bool) bool {
	text := row.readText(requiredField)
	if text == "" {
		return defaultValue
	}
	isRequired := slices.Contains(trueValues, strings.ToLower(text))
	if !isRequired && !slices.Contains(falseValues, strings.ToLower(text)) {
		row.reject(requiredField, "invalid", "“%s” does not say whether the item is required. Write yes or no.", text)
	}
	return isRequired
}

func describeRequirement(item api.ChecklistItem) string {
	if item.Required {
		return "Required"
	}
	return "Optional"
}

func describeReading(item api.ChecklistItem) string {
	if item.Reading == nil {
		return ""
	}
	return cmp.Or(fieldrecord.FormatLimits(*item.Reading), item.Reading.Unit)
}
