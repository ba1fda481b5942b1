package tablereader

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode"
)

// headerSearchRowCount is the number of leading non-empty rows that can be the header.
const headerSearchRowCount = 50

// headerCandidate is a row that may be the header, with the evidence for it.
type headerCandidate struct {
	rowIndex          int
	matchedFieldCount int
	filledCellCount   int
}

func (candidate headerCandidate) outranks(other headerCandidate) bool {
	return cmp.Or(
		cmp.Compare(candidate.matchedFieldCount, other.matchedFieldCount),
		cmp.Compare(candidate.filledCellCount, other.filledCellCount),
	) > 0
}

// findHeader returns the first row that names the most fields. Among equals the widest wins,
// because a title row has fewer cells than the table below it.
func findHeader(rows []Row, fields []Field) headerCandidate {
	var best headerCandidate
	for rowIndex, row := range rows[:min(len(rows), headerSearchRowCount)] {
		// A partial match is no evidence: the data cell "Turbine 1" contains a synonym too.
		columnIndexes := map[string]int{}
		assignColumns(columnIndexes, row.cells, fields, exactMatch)
		candidate := headerCandidate{rowIndex: rowIndex, matchedFieldCount: len(columnIndexes)}
		for _, cell := range row.cells {
			if cell != "" {
				candidate.filledCellCount++
			}
		}
		if candidate.outranks(best) {
			best = candidate
		}
	}
	return best
}

// trimToHeader returns rows from their header on. A file without one gets an empty header, so that
// its first row stays data.
func trimToHeader(rows []Row, fields []Field) []Row {
	candidate := findHeader(rows, fields)
	tableRows := rows[candidate.rowIndex:]
	if len(rows) == 0 || candidate.matchedFieldCount > 0 || isProbableHeader(tableRows[0], tableRows[1:], fields) {
		return tableRows
	}
	return slices.Insert(rows, 0, Row{})
}

// isProbableHeader judges a row in which no cell equals a synonym. In doubt the row is data, because
// the preview shows a header that was taken for data, and nothing shows the reverse.
func isProbableHeader(row Row, followingRows []Row, fields []Field) bool {
	partialMatches := map[string]int{}
	assignColumns(partialMatches, row.cells, fields, partialMatch)
	if row.hasDigit() {
		return len(partialMatches) > 1
	}
	digitRowCount := 0
	for _, followingRow := range followingRows {
		if followingRow.hasDigit() {
			digitRowCount++
		}
	}
	return len(partialMatches) > 0 || 2*digitRowCount > len(followingRows)
}

func (row Row) hasDigit() bool {
	return slices.ContainsFunc(row.cells, func(cell string) bool { return strings.ContainsFunc(cell, unicode.IsDigit) })
}

// readBestVariant reads up to rowLimit rows with the variant, a delimiter or a worksheet, whose
// leading rows have the best header. The first variant wins a tie.
func readBestVariant[Variant any](
	variants []Variant, fields []Field, rowLimit int, readRows func(Variant, int) ([]Row, error),
) ([]Row, error) {
	if len(variants) == 0 {
		return nil, ErrNoRows
	}
	bestVariant, bestHeader := variants[0], headerCandidate{}
	for _, variant := range variants {
		// The rows before an error still count. If this variant wins, the full read reports it.
		leadingRows, _ := readRows(variant, headerSearchRowCount)
		if header := findHeader(leadingRows, fields); header.outranks(bestHeader) {
			bestVariant, bestHeader = variant, header
		}
	}
	return readRows(bestVariant, rowLimit)
}

// nameColumns returns a unique name for each column of rows, the first of which is the header.
func nameColumns(rows []Row) []string {
	columnCount := 0
	for _, row := range rows {
		columnCount = max(columnCount, len(row.cells))
	}
	headers := make([]string, columnCount)
	isUsed := make(map[string]bool, columnCount)
	for columnIndex := range headers {
		baseName := cmp.Or(rows[0].Cell(columnIndex), fmt.Sprintf("Column %d", columnIndex+1))
		name := baseName
		for occurrence := 2; isUsed[name]; occurrence++ {
			name = fmt.Sprintf("%s (%d)", baseName, occurrence)
		}
		headers[columnIndex], isUsed[name] = name, true
	}
	return headers
}
