package export

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"net/http"
	"regexp"

	"uptower/internal/problem"
)

const (
	maxCSVRowCount = 50_000
	maxCSVBytes    = 32 << 20
	// Spreadsheet programs parse this as a date and time in every locale.
	csvTimeLayout = "2006-01-02 15:04"
	// Without a byte order mark, Excel reads UTF-8 in the system's legacy encoding.
	byteOrderMark = "\ufeff"
)

var (
	formulaPattern = regexp.MustCompile(`^([\t\r]|[\s\p{Z}]*[-=+@＝＋－＠])`)
	// Excel turns 007 into 7, 1E5 into 100000, and 2-1 or MAR-01 into a date.
	convertiblePattern = regexp.MustCompile(
		`(?i)^(0\d+|\d{12,}|\d+e-?\d+|\d+([-/.:]\d+)+|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[- ]?\d+)$`)
)

// column is one column of a table of Row values.
type column[Row any] struct {
	header   string
	getValue func(Row) string
}

// csvWriter builds an RFC 4180 file in memory, up to maxCSVRowCount and maxCSVBytes.
type csvWriter[Row any] struct {
	columns  []column[Row]
	content  *bytes.Buffer
	encoder  *csv.Writer
	rowCount int
}

func newCSVWriter[Row any](columns []column[Row]) (*csvWriter[Row], error) {
	content := bytes.NewBufferString(byteOrderMark)
	writer := &csvWriter[Row]{columns: columns, content: content, encoder: csv.NewWriter(content)}
	writer.encoder.UseCRLF = true
	headers := make([]string, len(columns))
	for index, column := range columns {
		headers[index] = column.header
	}
	return writer, writer.encoder.Write(headers)
}

func (w *csvWriter[Row]) writeRows(rows []Row) error {
	cells := make([]string, len(w.columns))
	for _, row := range rows {
		if w.rowCount++; w.rowCount > maxCSVRowCount || w.content.Len() > maxCSVBytes {
			return problem.New(http.StatusUnprocessableEntity, "export_too_large",
				fmt.Sprintf("the export exceeds %d rows or %d bytes", maxCSVRowCount, maxCSVBytes))
		}
		for index, column := range w.columns {
			cells[index] = escapeFormula(column.getValue(row))
		}
		if err := w.encoder.Write(cells); err != nil {
			return fmt.Errorf("write CSV row %d: %w", w.rowCount, err)
		}
	}
	return nil
}

func (w *csvWriter[Row]) buildFile(name string) (File, error) {
	w.encoder.Flush()
	return File{Name: name, MIMEType: "text/csv; charset=utf-8", Content: w.content.Bytes()}, w.encoder.Error()
}

// escapeFormula keeps a spreadsheet program from evaluating a cell.
func escapeFormula(cell string) string {
	if formulaPattern.MatchString(cell) {
		return "'" + cell
	}
	return cell
}

// escapeIdentifier keeps a spreadsheet program from converting a tag or code to a number or date.
func escapeIdentifier(identifier string) string {
	if convertiblePattern.MatchString(identifier) {
		return "'" + identifier
	}
	return identifier
}
