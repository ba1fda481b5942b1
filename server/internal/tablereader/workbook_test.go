package tablereader_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"uptower/internal/tablereader"
)

const defaultSheetName = "Sheet1"

func createWorkbook(tb testing.TB, rows ...[]any) *excelize.File {
	tb.Helper()
	workbook := excelize.NewFile()
	tb.Cleanup(func() { assert.NoError(tb, workbook.Close()) })
	writeSheet(tb, workbook, defaultSheetName, rows...)
	return workbook
}

func writeSheet(tb testing.TB, workbook *excelize.File, sheetName string, rows ...[]any) {
	tb.Helper()
	_, err := workbook.NewSheet(sheetName)
	require.NoError(tb, err)
	for index, row := range rows {
		require.NoError(tb, workbook.SetSheetRow(sheetName, fmt.Sprintf("A%d", index+1), &row))
	}
}

func serializeWorkbook(tb testing.TB, workbook *excelize.File) string {
	tb.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(tb, err)
	return buffer.String()
}

func TestReadWorkbookSkipsTitleAndEmptyRows(t *testing.T) {
	workbook := createWorkbook(t, []any{"Register"}, nil, []any{"Tag", "Serial"}, nil, []any{"Süd-07", 41})

	records := readRecords(t, serializeWorkbook(t, workbook))

	expectedValues := map[string]string{"tag": "Süd-07", "serial": "41"}
	assert.Equal(t, []tablereader.Record{{RowNumber: 5, Values: expectedValues}}, records)
}

func TestReadWorkbookKeepsSerialsExact(t *testing.T) {
	testCases := map[string]struct {
		value        any
		numberFormat string
		expected     string
	}{
		"15 digits":           {123456789012345, "General", "123456789012345"},
		"18 digits":           {123456789012345678, "General", "123456789012345678"},
		"scientific format":   {123456789012, "0.00E+00", "123456789012"},
		"grouped format":      {100070, "#,##0", "100070"},
		"rounding format":     {2.45, "0", "2.45"},
		"text like a decimal": {"1.10", "@", "1.10"},
		"zero-padded format":  {41, "00000", "00041"},
		"numeric text":        {"1E5", "@", "1E5"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			workbook := createWorkbook(t, []any{"Tag", "Serial"}, []any{"T-01", testCase.value})
			styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &testCase.numberFormat})
			require.NoError(t, err)
			require.NoError(t, workbook.SetCellStyle(defaultSheetName, "B2", "B2", styleID))

			records := readRecords(t, serializeWorkbook(t, workbook))

			assert.Equal(t, testCase.expected, records[0].Values["serial"])
		})
	}
}

func TestReadWorkbookSelectsVisibleSheetWithHeader(t *testing.T) {
	workbook := createWorkbook(t, []any{"Cover", "page", "2026"})
	writeSheet(t, workbook, "Archive", []any{"Tag", "Serial"}, []any{"OLD-01", 1})
	writeSheet(t, workbook, "Register", []any{"Tag", "Serial"}, []any{"T-01", 2})
	require.NoError(t, workbook.SetSheetVisible("Archive", false))

	records := readRecords(t, serializeWorkbook(t, workbook))

	assert.Equal(t, "T-01", records[0].Values["tag"])
}

func TestReadRejectsArchiveWithoutWorkbook(t *testing.T) {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	_, err := writer.Create("content.xml")
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	_, err = tablereader.Read(&archive, turbineFields)

	assert.ErrorIs(t, err, tablereader.ErrUnsupportedFormat)
}
