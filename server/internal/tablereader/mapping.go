package tablereader

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"unicode"
)

// Field is a value that an importer takes from each row.
type Field struct {
	Name string
	// Synonyms are the headers that files use for the field, most specific first. Case, spacing
	// and punctuation are ignored.
	Synonyms []string
	// ExactSynonyms rank below Synonyms and never match part of a header: "Type" names a
	// turbine's model, but "Tower type" does not.
	ExactSynonyms []string
}

// Mapping assigns a column header to a field name.
type Mapping map[string]string

// Record is a row reduced to the mapped fields.
type Record struct {
	RowNumber int
	// Values is keyed by field name, and has no key for an unmapped field.
	Values map[string]string
}

// UnknownColumnError reports a Mapping entry whose header is not in the table.
type UnknownColumnError struct {
	FieldName string
	Header    string
}

func (err *UnknownColumnError) Error() string {
	return fmt.Sprintf("field %q is mapped to unknown column %q", err.FieldName, err.Header)
}

// SuggestMapping assigns each column to at most one field. A header that equals a synonym is
// preferred to one that only contains it. A field without a matching header is omitted.
func (table Table) SuggestMapping(fields []Field) Mapping {
	columnIndexes := map[string]int{}
	assignColumns(columnIndexes, table.Headers, fields, exactMatch)
	assignColumns(columnIndexes, table.Headers, fields, partialMatch)

	mapping := make(Mapping, len(columnIndexes))
	for fieldName, columnIndex := range columnIndexes {
		mapping[fieldName] = table.Headers[columnIndex]
	}
	return mapping
}

// MapRecords applies mapping to every row. A field mapped to the empty header is unmapped.
func (table Table) MapRecords(mapping Mapping) ([]Record, error) {
	columnIndexes := make(map[string]int, len(mapping))
	for _, fieldName := range slices.Sorted(maps.Keys(mapping)) {
		header := mapping[fieldName]
		if header == "" {
			continue
		}
		columnIndex := slices.Index(table.Headers, header)
		if columnIndex < 0 {
			return nil, &UnknownColumnError{FieldName: fieldName, Header: header}
		}
		columnIndexes[fieldName] = columnIndex
	}

	records := make([]Record, len(table.Rows))
	for rowIndex, row := range table.Rows {
		values := make(map[string]string, len(columnIndexes))
		for fieldName, columnIndex := range columnIndexes {
			values[fieldName] = row.Cell(columnIndex)
		}
		records[rowIndex] = Record{RowNumber: row.Number, Values: values}
	}
	return records, nil
}

// SampleValues returns the first distinct, non-empty values at columnIndex, at most maxCount.
func (table Table) SampleValues(columnIndex, maxCount int) []string {
	values := make([]string, 0, maxCount)
	for _, row := range table.Rows {
		if len(values) == maxCount {
			break
		}
		if value := row.Cell(columnIndex); value != "" && !slices.Contains(values, value) {
			values = append(values, value)
		}
	}
	return values
}

type matchMode int

const (
	exactMatch matchMode = iota
	partialMatch
)

// assignColumns adds to columnIndexes, for each field not yet in it, the first unassigned column
// that matches the field's earliest matching synonym.
func assignColumns(columnIndexes map[string]int, headers []string, fields []Field, mode matchMode) {
	unassignedHeaders := make([][]string, len(headers))
	for columnIndex, header := range headers {
		unassignedHeaders[columnIndex] = splitWords(header)
	}
	for _, columnIndex := range columnIndexes {
		unassignedHeaders[columnIndex] = nil
	}

	for _, field := range fields {
		synonyms, matches := field.Synonyms, containsSynonym
		if mode == exactMatch {
			synonyms, matches = slices.Concat(field.Synonyms, field.ExactSynonyms), equalsSynonym
		}
		for _, synonym := range synonyms {
			if _, isAssigned := columnIndexes[field.Name]; isAssigned {
				break
			}
			synonymWords := splitWords(synonym)
			columnIndex := slices.IndexFunc(unassignedHeaders, func(headerWords []string) bool {
				return len(headerWords) > 0 && matches(headerWords, synonymWords)
			})
			if columnIndex >= 0 {
				columnIndexes[field.Name], unassignedHeaders[columnIndex] = columnIndex, nil
			}
		}
	}
}

func equalsSynonym(headerWords, synonymWords []string) bool {
	return strings.Join(headerWords, "") == strings.Join(synonymWords, "")
}

func containsSynonym(headerWords, synonymWords []string) bool {
	return strings.Contains(" "+strings.Join(headerWords, " ")+" ", " "+strings.Join(synonymWords, " ")+" ")
}

func splitWords(text string) []string {
	return strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}
