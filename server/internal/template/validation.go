package template

import (
	"fmt"

	"uptower/api"
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
)

// MaximumItemCount applies to all sections of a version together.
const MaximumItemCount = 2000

func validateFields(fields api.TemplateFields) error {
	var fieldErrors problem.FieldErrors
	fieldrecord.ValidateRequiredText(&fieldErrors, "name", fields.Name)
	itemCount := 0
	for _, section := range fields.Sections {
		itemCount += len(section.Items)
	}
	switch {
	case itemCount > MaximumItemCount:
		fieldErrors.Add("sections", "too_many")
	case itemCount == 0 && fields.Published:
		fieldErrors.Add("sections", "required")
	default:
		validateSections(&fieldErrors, fields.Sections)
	}
	return fieldErrors.Err()
}

func validateSections(fieldErrors *problem.FieldErrors, sections []api.ChecklistSection) {
	usedKeys := map[string]bool{}
	for sectionIndex, section := range sections {
		fieldrecord.ValidateRequiredText(fieldErrors, fmt.Sprintf("sections.%d.title", sectionIndex), section.Title)
		for itemIndex, item := range section.Items {
			itemPath := fmt.Sprintf("sections.%d.items.%d", sectionIndex, itemIndex)
			fieldrecord.ValidateRequiredText(fieldErrors, itemPath+".text", item.Text)
			if usedKeys[item.Key] {
				fieldErrors.Add(itemPath+".key", "duplicate")
			}
			usedKeys[item.Key] = true
			if hasInvertedLimits(item.Reading) {
				fieldErrors.Add(itemPath+".reading.maximum", "below_minimum")
			}
		}
	}
}

func hasInvertedLimits(limits *api.ReadingLimits) bool {
	return limits != nil && limits.Minimum != nil && limits.Maximum != nil && *limits.Maximum < *limits.Minimum
}
