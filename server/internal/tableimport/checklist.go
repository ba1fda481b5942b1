package tableimport

import (
	"cmp"
	"context"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/template"
)

const (
	maxSectionCount     = 200
	defaultSectionTitle = "General"
)

// ImportChecklistItems creates and updates the items of an unpublished template version, by
// section and text. An updated item keeps its key, and so its series of readings.
func ImportChecklistItems(ctx context.Context, pool *pgxpool.Pool, caller access.Caller, versionID uuid.UUID, upload Upload, now time.Time) (api.ImportResult, error) {
	source, err := readSource(caller, upload, checklistFields)
	if err != nil {
		return api.ImportResult{}, err
	}
	if err := source.validateFields(upload.IsDryRun); err != nil {
		return api.ImportResult{}, err
	}
	return database.Transact(ctx, pool, func(tx pgx.Tx) (api.ImportResult, error) {
		version, err := template.LockUnpublishedVersion(ctx, tx, caller, versionID)
		if err != nil {
			return api.ImportResult{}, err
		}
		result := newResultBuilder(source)
		sections := mergeChecklistRows(version.Sections, source, result)
		if !upload.IsDryRun && result.CreatedCount+result.UpdatedCount > 0 {
			_, err = template.Update(ctx, tx, caller, versionID, api.TemplateFields{Name: version.Name, Sections: sections}, now)
		}
		return result.ImportResult, err
	})
}

// mergeChecklistRows applies the rows to sections, and records each row's outcome in result.
func mergeChecklistRows(sections []api.ChecklistSection, source *source, result *resultBuilder) []api.ChecklistSection {
	checklist := newChecklist(sections)
	reader := newItemReader(source)
	duplicates := duplicateDetector[itemIdentity]{}
	sectionTitle := defaultSectionTitle
	for _, row := range source.rows {
		// Files name a section once: in a merged cell, or in a heading row above its items.
		if title := row.readText(sectionField); row.rejection == nil {
			sectionTitle = cmp.Or(title, sectionTitle)
			if isHeadingRow(row) {
				continue
			}
		}
		identity := identifyItem(sectionTitle, row.getText(textField))
		stored := checklist.findItem(identity)
		item := reader.readItem(row, stored)
		if stored == nil {
			checklist.checkCapacity(row, sectionTitle)
		}
		duplicates.checkRow(row, textField, identity)

		switch {
		case row.rejection != nil:
			result.addRejected(row)
		case stored == nil:
			checklist.appendItem(sectionTitle, item)
			result.addCreated(row, item.Text, sectionTitle, describeRequirement(item), describeReading(item))
		case !reflect.DeepEqual(item, *stored):
			result.addUpdated(row, item.Text, sectionTitle,
				describeChange("Answer", describeRequirement(*stored), describeRequirement(item)),
				describeChange("Reading", describeReading(*stored), describeReading(item)))
			*stored = item
		default:
			result.addUnchanged()
		}
	}
	return checklist.sections
}

// isHeadingRow reports whether the section is the row's only value.
func isHeadingRow(row *row) bool {
	return !slices.ContainsFunc(checklistFields, func(field field) bool {
		hasValue := row.getText(field) != ""
		return hasValue != (field.Name == sectionField.Name)
	})
}

type itemIdentity struct{ foldedSectionTitle, foldedText string }

func identifyItem(sectionTitle, text string) itemIdentity {
	return itemIdentity{foldText(sectionTitle), foldText(text)}
}

type itemPosition struct{ sectionIndex, itemIndex int }

// checklist is a version's sections, indexed by title and item text.
type checklist struct {
	sections       []api.ChecklistSection
	sectionIndexes map[string]int
	itemPositions  map[itemIdentity]itemPosition
	itemCount      int
}

func newChecklist(sections []api.ChecklistSection) *checklist {
	c := &checklist{sections: sections, sectionIndexes: map[string]int{}, itemPositions: map[itemIdentity]itemPosition{}}
	for sectionIndex, section := range sections {
		c.sectionIndexes[foldText(section.Title)] = sectionIndex
		c.itemCount += len(section.Items)
		for itemIndex, item := range section.Items {
			c.itemPositions[identifyItem(section.Title, item.Text)] = itemPosition{sectionIndex, itemIndex}
		}
	}
	return c
}

func (c *checklist) findItem(identity itemIdentity) *api.ChecklistItem {
	position, exists := c.itemPositions[identity]
	if !exists {
		return nil
	}
	return &c.sections[position.sectionIndex].Items[position.itemIndex]
}

// checkCapacity rejects a row whose item or section would exceed the limits of a template.
func (c *checklist) checkCapacity(row *row, sectionTitle string) {
	if c.itemCount >= template.MaximumItemCount {
		row.reject(textField, "too_many", "A checklist has at most %d items.", template.MaximumItemCount)
	}
	if _, exists := c.sectionIndexes[foldText(sectionTitle)]; !exists && len(c.sections) >= maxSectionCount {
		row.reject(sectionField, "too_many", "A checklist has at most %d sections.", maxSectionCount)
	}
}

func (c *checklist) appendItem(sectionTitle string, item api.ChecklistItem) {
	sectionIndex, exists := c.sectionIndexes[foldText(sectionTitle)]
	if !exists {
		sectionIndex = len(c.sections)
		c.sectionIndexes[foldText(sectionTitle)] = sectionIndex
		c.sections = append(c.sections, api.ChecklistSection{Title: sectionTitle})
	}
	c.sections[sectionIndex].Items = append(c.sections[sectionIndex].Items, item)
	c.itemCount++
}
