package tableimport

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/text/width"
)

const maxReadingMagnitude = 1e12

var (
	decimalPointPattern = regexp.MustCompile(`^[+-]?([1-9]\d{0,2}([, '’]\d{3})+|\d*)(\.\d*)?([Ee][+-]?\d+)?$`)
	separatorSwapper    = strings.NewReplacer(",", ".", ".", ",")
	groupingRemover     = strings.NewReplacer(",", "", " ", "", "'", "", "’", "")
)

// numberFormat says which decimal separators a file is known to use. It decides whether "1,500"
// is 1.5 or 1500.
type numberFormat struct {
	hasDecimalPoint bool
	hasDecimalComma bool
}

// detectNumberFormat examines the cells of fields that have only one possible value, such as "1,5".
func detectNumberFormat(source *source, fields ...field) numberFormat {
	format := numberFormat{hasDecimalPoint: source.table.IsWorkbook}
	for _, row := range source.rows {
		for _, field := range fields {
			pointValue, commaValue := parseNumber(row.getText(field))
			format.hasDecimalPoint = format.hasDecimalPoint || (pointValue != nil && commaValue == nil)
			format.hasDecimalComma = format.hasDecimalComma || (commaValue != nil && pointValue == nil)
		}
	}
	return format
}

// readNumber returns nil for an empty cell. It rejects a row rather than guess at its value.
func (f numberFormat) readNumber(row *row, field field) *float64 {
	text := row.readText(field)
	if text == "" {
		return nil
	}
	pointValue, commaValue := parseNumber(text)
	value := pointValue
	switch {
	case pointValue == nil && commaValue == nil:
		row.reject(field, "invalid", "The %s “%s” is not a number.", field.label, text)
		return nil
	case pointValue == nil:
		value = commaValue
	case commaValue == nil || *commaValue == *pointValue:
	case f.hasDecimalPoint == f.hasDecimalComma:
		row.reject(field, "ambiguous", "The %s “%s” can be read in two ways. Write %.0f, or %s0 for a decimal.",
			field.label, text, math.Copysign(max(math.Abs(*pointValue), math.Abs(*commaValue)), *pointValue), text)
	case f.hasDecimalComma:
		value = commaValue
	}
	if math.Abs(*value) > maxReadingMagnitude {
		row.reject(field, "out_of_range", "The %s “%s” is too large.", field.label, text)
	}
	return value
}

// parseNumber returns the value of text under each decimal separator, or nil where it is invalid.
func parseNumber(text string) (pointValue, commaValue *float64) {
	text = strings.Replace(width.Fold.String(text), "−", "-", 1)
	return parseWithDecimalPoint(text), parseWithDecimalPoint(separatorSwapper.Replace(text))
}

func parseWithDecimalPoint(text string) *float64 {
	if !decimalPointPattern.MatchString(text) {
		return nil
	}
	value, err := strconv.ParseFloat(groupingRemover.Replace(text), 64)
	if err != nil {
		return nil
	}
	return &value
}
