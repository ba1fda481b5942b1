// Package tablereader reads the table in a CSV or xlsx file as spreadsheet programs save it, and
// maps its columns to the fields that an importer expects.
package tablereader

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Limits of one file. MaxRowCount counts the non-empty rows below the header.
const (
	MaxFileBytes   = 10 << 20
	MaxRowCount    = 50_000
	MaxColumnCount = 500
)

// Errors that Read returns, possibly wrapped, for a file that it rejects.
var (
	ErrFileTooLarge      = fmt.Errorf("file exceeds %d bytes", MaxFileBytes)
	ErrTooManyRows       = fmt.Errorf("table exceeds %d rows", MaxRowCount)
	ErrTooManyColumns    = fmt.Errorf("table exceeds %d columns", MaxColumnCount)
	ErrUnsupportedFormat = errors.New("file is neither CSV nor xlsx")
	ErrMalformedFile     = errors.New("file is malformed")
	ErrNoRows            = errors.New("table has no rows below its header")
)

// Table is the content of a file without its title rows, empty rows and layout rows.
type Table struct {
	// Headers has one unique, non-empty name for each column.
	Headers []string
	Rows    []Row
	// IsWorkbook means that numeric cells have a decimal point, whatever the author's locale.
	IsWorkbook bool
}

// Row is one non-empty row.
type Row struct {
	// Number is the 1-based row number that a spreadsheet program shows for the source file.
	Number int
	// cells omits trailing empty cells, so it can be shorter than Table.Headers.
	cells []string
}

// Cell returns the trimmed text at columnIndex.
func (row Row) Cell(columnIndex int) string {
	if columnIndex >= len(row.cells) {
		return ""
	}
	return row.cells[columnIndex]
}

var zipSignature = []byte("PK\x03\x04")

// Read parses source, whose format is determined from its content. The synonyms of fields identify
// the header row, and the delimiter or worksheet that contains it.
func Read(source io.Reader, fields []Field) (Table, error) {
	content, err := io.ReadAll(io.LimitReader(source, MaxFileBytes+1))
	if err != nil {
		return Table{}, fmt.Errorf("read file: %w", err)
	}
	if len(content) > MaxFileBytes {
		return Table{}, ErrFileTooLarge
	}

	readRows, isWorkbook := readCSVRows, bytes.HasPrefix(content, zipSignature)
	if isWorkbook {
		readRows = readWorkbookRows
	}
	// One row past the limit is enough to reject the file, so the rest is never parsed.
	rows, err := readRows(content, fields, headerSearchRowCount+MaxRowCount+1)
	if err != nil {
		return Table{}, err
	}

	rows = trimToHeader(rows, fields)
	if len(rows)-1 > MaxRowCount {
		return Table{}, ErrTooManyRows
	}
	rows = removeLayoutRows(rows)
	if len(rows) <= 1 {
		return Table{}, ErrNoRows
	}
	return Table{Headers: nameColumns(rows), Rows: rows[1:], IsWorkbook: isWorkbook}, nil
}

// appendRow normalizes cells in place and appends them to rows, unless all are empty.
func appendRow(rows []Row, rowNumber int, cells []string) ([]Row, error) {
	cellCount := 0
	for index, cell := range cells {
		cells[index] = normalizeCell(cell)
		if cells[index] != "" {
			cellCount = index + 1
		}
	}
	if cellCount == 0 {
		return rows, nil
	}
	if cellCount > MaxColumnCount {
		return rows, fmt.Errorf("row %d: %w", rowNumber, ErrTooManyColumns)
	}
	// The copy releases the trailing empty cells.
	return append(rows, Row{Number: rowNumber, cells: append([]string(nil), cells[:cellCount]...)}), nil
}

// normalizeCell makes equal-looking cells equal: macOS saves decomposed accents, and text pasted
// into a spreadsheet carries no-break spaces and invisible characters.
func normalizeCell(cell string) string {
	visibleText := strings.Map(func(character rune) rune {
		switch {
		case character == '\n':
			return character
		case unicode.IsSpace(character):
			return ' '
		case unicode.IsControl(character), character == '\u200b', character == '\ufeff':
			return -1
		default:
			return character
		}
	}, cell)
	return unwrapTextFormula(strings.TrimSpace(norm.NFC.String(visibleText)))
}

// unwrapTextFormula converts ="007", with which CSV exporters protect leading zeros, to 007.
func unwrapTextFormula(cell string) string {
	text, hasPrefix := strings.CutPrefix(cell, `="`)
	text, hasSuffix := strings.CutSuffix(text, `"`)
	if hasPrefix && hasSuffix {
		return text
	}
	return cell
}
