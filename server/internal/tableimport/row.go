package tableimport

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/width"

	"uptower/api"
	"uptower/internal/tablereader"
)

var (
	formulaErrorPattern = regexp.MustCompile(`^#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|SPILL!|##+)$`)
	// Excel saves a number of 12 or more digits to CSV as it displays it: 1.23457E+14.
	roundedNumberPattern = regexp.MustCompile(`^\d([.,]\d+)?[Ee]\+\d+$`)
	// Excel converts a typed 2-1 to a date, which it displays as 02-Jan.
	convertedDatePattern = regexp.MustCompile(`^\d{1,2}-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(-\d+)?$`)
	zeroFractionPattern  = regexp.MustCompile(`^(\d+)[.,]00?$`)
	nullMarkers          = []string{"-", "--", "–", "—", "?", "n/a", "na", "n.a.", "nan", "none", "null", "unknown"}
)

// row is one record of the file. Its read methods keep the first broken rule in rejection, so an
// importer reads every cell and then checks once.
type row struct {
	tablereader.Record
	rejection *api.RejectedRow
}

// reject records a broken rule. The message is shown to the user.
func (r *row) reject(field field, code, messageFormat string, args ...any) {
	if r.rejection == nil {
		r.rejection = &api.RejectedRow{RowNumber: r.RowNumber, Field: field.Name, Code: code, Message: fmt.Sprintf(messageFormat, args...)}
	}
}

// getText returns the cell on one line. An optional field's null marker, such as "n/a", is empty.
func (r *row) getText(field field) string {
	text := strings.Join(strings.Fields(r.Values[field.Name]), " ")
	if !field.isRequired && slices.Contains(nullMarkers, strings.ToLower(text)) {
		return ""
	}
	return text
}

// readText is getText with validation.
func (r *row) readText(field field) string {
	text := r.getText(field)
	switch {
	case text == "" && field.isRequired:
		r.reject(field, "required", "The %s is empty.", field.label)
	case utf8.RuneCountInString(text) > field.maxLength:
		r.reject(field, "too_long", "The %s is longer than %d characters.", field.label, field.maxLength)
	case formulaErrorPattern.MatchString(text):
		r.reject(field, "formula_error", "The %s shows the spreadsheet error %s.", field.label, text)
	case strings.ContainsRune(text, utf8.RuneError):
		r.reject(field, "invalid_encoding", "The %s “%s” has an unreadable character. Retype it, and save the file as xlsx.", field.label, text)
	}
	return text
}

// readIdentifier is readText for a value in which every digit matters.
func (r *row) readIdentifier(field field) string {
	text := r.readText(field)
	if roundedNumberPattern.MatchString(text) {
		r.reject(field, "digits_lost", "The spreadsheet shortened the %s to %s. Import the xlsx file, or format the column as text.", field.label, text)
	}
	if convertedDatePattern.MatchString(text) {
		r.reject(field, "converted_to_date", "The spreadsheet turned the %s into the date %s. Format the column as text, and retype it.", field.label, text)
	}
	return text
}

// trimZeroFraction converts 20.0, which data tools write for a whole number, to 20.
func trimZeroFraction(identifier string) string {
	return zeroFractionPattern.ReplaceAllString(identifier, "$1")
}

// duplicateDetector holds the number of the first valid row with each key.
type duplicateDetector[Key comparable] map[Key]int

// checkRow rejects a valid row whose key, read from field, is that of an earlier row.
func (d duplicateDetector[Key]) checkRow(row *row, field field, key Key) {
	if firstRowNumber, isDuplicate := d[key]; isDuplicate {
		row.reject(field, "duplicate", "“%s” is already in row %d.", truncateText(row.getText(field)), firstRowNumber)
	} else if row.rejection == nil {
		d[key] = row.RowNumber
	}
}

// foldText returns a key that ignores case, character width and repeated white space.
func foldText(text string) string {
	return strings.ToLower(strings.ToUpper(strings.Join(strings.Fields(width.Fold.String(text)), " ")))
}
