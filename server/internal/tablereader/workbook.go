package tablereader

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"math/big"
	"regexp"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

// maxUnzippedBytes bounds the decompressed size of a workbook. The library's default is 16 GB.
const maxUnzippedBytes = 128 << 20

var (
	displayedNumberPattern = regexp.MustCompile(`^-?\d+(,\d{3})*(\.\d+)?(E[+-]\d{2})?$`)
	storedNumberPattern    = regexp.MustCompile(`^-?\d+(\.\d+)?([Ee][+-]?\d{1,3})?$`)
)

func readWorkbookRows(content []byte, fields []Field, rowLimit int) (rows []Row, err error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		UnzipSizeLimit: maxUnzippedBytes,
		// Equal limits keep worksheets in memory, so no temporary file is written.
		UnzipXMLSizeLimit: maxUnzippedBytes,
	})
	// The library reports an archive without a workbook part, such as an ods file, as io.EOF.
	if errors.Is(err, io.EOF) {
		return nil, ErrUnsupportedFormat
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrMalformedFile, err)
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	var visibleSheetNames []string
	for _, sheetName := range workbook.GetSheetList() {
		isVisible, err := workbook.GetSheetVisible(sheetName)
		if err != nil {
			return nil, wrapSheetError(sheetName, err)
		}
		if isVisible {
			visibleSheetNames = append(visibleSheetNames, sheetName)
		}
	}
	return readBestVariant(visibleSheetNames, fields, rowLimit, func(sheetName string, rowLimit int) ([]Row, error) {
		return readSheetRows(workbook, sheetName, rowLimit)
	})
}

// readSheetRows returns up to rowLimit non-empty rows as they are displayed, which keeps the
// leading zeros of a number format. A second iterator supplies the stored value of long numbers.
func readSheetRows(workbook *excelize.File, sheetName string, rowLimit int) (rows []Row, err error) {
	displayedRows, displayedErr := workbook.Rows(sheetName)
	storedRows, storedErr := workbook.Rows(sheetName)
	if err := errors.Join(displayedErr, storedErr); err != nil {
		return nil, wrapSheetError(sheetName, err)
	}
	defer func() { err = errors.Join(err, displayedRows.Close(), storedRows.Close()) }()

	for rowNumber := 1; len(rows) < rowLimit && displayedRows.Next() && storedRows.Next(); rowNumber++ {
		if rowNumber > excelize.TotalRows {
			return rows, wrapSheetError(sheetName, excelize.ErrMaxRows)
		}
		cells, displayedErr := displayedRows.Columns()
		storedCells, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		if err := errors.Join(displayedErr, storedErr); err != nil {
			return rows, wrapSheetError(sheetName, err)
		}
		for index := range min(len(cells), len(storedCells)) {
			cells[index] = restoreNumber(cells[index], storedCells[index])
		}
		if rows, err = appendRow(rows, rowNumber, cells); err != nil {
			return rows, err
		}
	}
	if err := displayedRows.Error(); err != nil {
		return rows, wrapSheetError(sheetName, err)
	}
	return rows, nil
}

// restoreNumber undoes a number format that rounds or groups digits, as in 1.23457E+14, 2 for 2.45
// or 1,500. The result has a decimal point.
func restoreNumber(displayedValue, storedValue string) string {
	if !displayedNumberPattern.MatchString(displayedValue) || !storedNumberPattern.MatchString(storedValue) {
		return displayedValue
	}
	storedNumber, isNumber := new(big.Rat).SetString(storedValue)
	switch {
	case !isNumber, isExactDecimal(displayedValue, storedNumber):
		return displayedValue
	case storedNumber.IsInt():
		return storedNumber.Num().String()
	default:
		// Excel stores 17 digits, of which 15 are significant.
		value, _ := storedNumber.Float64()
		return strconv.FormatFloat(value, 'g', 15, 64)
	}
}

// isExactDecimal reports whether text is number with only zeros added, as in 00041 or 1.10.
func isExactDecimal(text string, number *big.Rat) bool {
	parsedNumber, isNumber := new(big.Rat).SetString(text)
	return isNumber && !strings.Contains(text, "E") && parsedNumber.Cmp(number) == 0
}

func wrapSheetError(sheetName string, err error) error {
	return fmt.Errorf("%w: worksheet %q: %w", ErrMalformedFile, sheetName, err)
}
