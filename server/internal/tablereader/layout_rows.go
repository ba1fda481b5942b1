package tablereader

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var (
	totalLabelPattern = regexp.MustCompile(`(?i)^((grand |sub-?)?totals?|sum|summe|gesamt):?$`)
	unitPattern       = regexp.MustCompile(`^([(\[][^()\[\]]*[)\]]|-|%|°|deg|m|m/s|kW|MW)$`)
)

// removeLayoutRows drops the rows that present a table but are not part of its data: units below
// the header, repeats of the header, separator lines and totals. The first of rows is the header.
func removeLayoutRows(rows []Row) []Row {
	keptRows := make([]Row, 0, len(rows))
	for index, row := range rows {
		switch {
		case index == 0:
		case index == 1 && isUnitRow(row), slices.Equal(row.cells, rows[0].cells), isSeparatorRow(row), isTotalRow(row):
			continue
		}
		keptRows = append(keptRows, row)
	}
	return keptRows
}

func isUnitRow(row Row) bool {
	return !slices.ContainsFunc(row.cells, func(cell string) bool { return cell != "" && !unitPattern.MatchString(cell) })
}

func isSeparatorRow(row Row) bool {
	return !slices.ContainsFunc(row.cells, func(cell string) bool { return hasLetter(cell) || strings.ContainsFunc(cell, unicode.IsNumber) })
}

// isTotalRow requires the label to lead the row and to be its only word, because Total also names
// an oil brand and a wind farm owner.
func isTotalRow(row Row) bool {
	labelIndex := slices.IndexFunc(row.cells, func(cell string) bool { return cell != "" })
	return totalLabelPattern.MatchString(row.cells[labelIndex]) && !slices.ContainsFunc(row.cells[labelIndex+1:], hasLetter)
}

func hasLetter(text string) bool {
	return strings.ContainsFunc(text, unicode.IsLetter)
}
