package tableimport

import (
	"slices"
	"strings"
	"unicode/utf8"

	"uptower/api"
)

const (
	maxRejectedRowCount = 1000
	// Each action has its own limit, so that many creations cannot hide an update.
	maxPreviewRowCountPerAction = 100
	sampleValueCount            = 3
	maxExcerptLength            = 80
)

// resultBuilder counts the outcome of every row, and lists the first rows of each outcome.
type resultBuilder struct {
	api.ImportResult
}

func newResultBuilder(source *source) *resultBuilder {
	columns := make([]api.ImportColumn, len(source.table.Headers))
	for columnIndex, header := range source.table.Headers {
		sampleValues := source.table.SampleValues(columnIndex, sampleValueCount)
		for index, value := range sampleValues {
			sampleValues[index] = truncateText(value)
		}
		columns[columnIndex] = api.ImportColumn{Header: header, SampleValues: sampleValues}
	}
	return &resultBuilder{api.ImportResult{
		Columns:       columns,
		ColumnMapping: source.mapping,
		MissingFields: source.missingFields,
		PreviewRows:   []api.PreviewRow{},
		RejectedRows:  []api.RejectedRow{},
		WindFarms:     []string{},
	}}
}

func (b *resultBuilder) addRejected(row *row) {
	b.RejectedCount++
	if b.RejectedCount <= maxRejectedRowCount {
		b.RejectedRows = append(b.RejectedRows, *row.rejection)
	}
}

func (b *resultBuilder) addUnchanged() {
	b.UnchangedCount++
}

func (b *resultBuilder) addCreated(row *row, title string, details ...string) {
	b.CreatedCount++
	if b.CreatedCount <= maxPreviewRowCountPerAction {
		b.addPreviewRow(row, api.PreviewRowActionCreate, title, joinDetails(details, " · "))
	}
}

func (b *resultBuilder) addUpdated(row *row, title string, changes ...string) {
	b.UpdatedCount++
	if b.UpdatedCount <= maxPreviewRowCountPerAction {
		b.addPreviewRow(row, api.PreviewRowActionUpdate, title, joinDetails(changes, "\n"))
	}
}

func (b *resultBuilder) addPreviewRow(row *row, action api.PreviewRowAction, title, summary string) {
	b.PreviewRows = append(b.PreviewRows, api.PreviewRow{RowNumber: row.RowNumber, Action: action, Title: title, Summary: summary})
}

func joinDetails(details []string, separator string) string {
	return strings.Join(slices.DeleteFunc(details, func(detail string) bool { return detail == "" }), separator)
}

// describeChange returns "Model: MM82 → MM92", or nothing for equal values.
func describeChange(label, storedValue, newValue string) string {
	switch storedValue {
	case newValue:
		return ""
	case "":
		return label + ": " + newValue
	default:
		return label + ": " + storedValue + " → " + newValue
	}
}

func truncateText(text string) string {
	if utf8.RuneCountInString(text) <= maxExcerptLength {
		return text
	}
	return string([]rune(text)[:maxExcerptLength]) + "…"
}
