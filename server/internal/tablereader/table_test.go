package tablereader_test

import (
	"bytes"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"uptower/internal/tablereader"
)

var turbineFields = []tablereader.Field{
	{Name: "tag", Synonyms: []string{"tag", "turbine name", "turbine", "name"}},
	{Name: "serial", Synonyms: []string{"serial number", "serial"}},
}

func readTable(t *testing.T, content string) tablereader.Table {
	t.Helper()
	table, err := tablereader.Read(strings.NewReader(content), turbineFields)
	require.NoError(t, err)
	return table
}

func readRecords(t *testing.T, content string) []tablereader.Record {
	t.Helper()
	table := readTable(t, content)
	records, err := table.MapRecords(table.SuggestMapping(turbineFields))
	require.NoError(t, err)
	return records
}

func encodeText(t *testing.T, target encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := target.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestReadTreatsVariantsLikeCleanFile(t *testing.T) {
	utf16 := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM)
	longTitle := strings.Repeat("x", 2000)
	variants := map[string]string{
		"clean":                    "tag,serial\nSüd-07,0041\n",
		"semicolons":               "tag;height;serial\nSüd-07;78,5;0041\n",
		"separator hint":           "sep=;\ntag;serial\nSüd-07;0041\n",
		"byte order mark":          "\ufeff\"tag\",serial\nSüd-07,0041\n",
		"Windows-1252":             encodeText(t, charmap.Windows1252, "Tag;Serial\r\nSüd-07;0041\r\n"),
		"UTF-16 with tabs":         encodeText(t, utf16, "tag\tnote\tserial\r\nSüd-07\t\t0041\r\n"),
		"UTF-8 after 1,024 bytes":  longTitle + "\ntag,serial\nSüd-07,0041\n",
		"carriage returns":         "tag,serial\rSüd-07,0041\r",
		"decomposed accent":        "tag,serial\nSu\u0308d-07,0041\n",
		"title rows":               "Register, north, south, east\nTurbine:;all\ntag;serial\nSüd-07;0041\n",
		"empty rows":               "\n,,\ntag,serial\n,\nSüd-07,0041\n\n , \n",
		"header case and spacing":  "TURBINE_NAME, SerialNumber \nSüd-07,0041\n",
		"header with extra words":  "Wind turbine name,Nacelle serial (OEM)\nSüd-07,0041\n",
		"extra, reordered columns": "Height,Serial,,Tag\n80,0041,x,Süd-07,y\n",
		"padded cells":             "tag,serial\n\u00a0Süd-07\u200b , \"0041\"\n",
		"inch mark":                "tag,flange,serial\nSüd-07,3/4\" bolts,0041\n",
	}
	for name, content := range variants {
		t.Run(name, func(t *testing.T) {
			records := readRecords(t, content)

			require.Len(t, records, 1)
			assert.Equal(t, map[string]string{"tag": "Süd-07", "serial": "0041"}, records[0].Values)
		})
	}
}

func TestReadKeepsAccentAtEndOfFile(t *testing.T) {
	assert.Equal(t, "Montbé", readTable(t, "tag\nMontbé").Rows[0].Cell(0))
}

func TestReadNumbersRowsAsSpreadsheetDoes(t *testing.T) {
	records := readRecords(t, "Register\n\ntag,note\nT-01,\"two\nlines\"\n\nT-02,\n")

	assert.Equal(t, []int{4, 6}, []int{records[0].RowNumber, records[1].RowNumber})
}

func TestReadTakesFirstWidestRowAsHeaderWithoutSynonyms(t *testing.T) {
	table := readTable(t, "Anlagenliste\nAnlage;Nummer\nTurbine 1;41\n")

	assert.Equal(t, []string{"Anlage", "Nummer"}, table.Headers)
}

func TestReadKeepsEveryRowOfAFileWithoutHeader(t *testing.T) {
	contentByFirstCell := map[string]string{
		"T-01":                "T-01;MM92;41\nT-02;MM92;42\n",
		"T-03":                "T-03,MM92\nT-04,MM92,44\n",
		"104":                 "104,Serial link lost\n105,Pitch fault\n",
		"Check the oil level": "Check the oil level\nGrease the yaw ring\n",
	}
	for expectedFirstCell, content := range contentByFirstCell {
		t.Run(expectedFirstCell, func(t *testing.T) {
			table := readTable(t, content)

			require.Len(t, table.Rows, 2)
			assert.Equal(t, expectedFirstCell, table.Rows[0].Cell(0))
			assert.Equal(t, "Column 1", table.Headers[0])
		})
	}
}

func TestReadNamesBlankAndRepeatedColumns(t *testing.T) {
	table := readTable(t, "tag,,tag\na,b,c,d\n")

	assert.Equal(t, []string{"tag", "Column 2", "tag (2)", "Column 4"}, table.Headers)
}

func TestReadAcceptsMaxRowCount(t *testing.T) {
	table := readTable(t, "Register\ntag\n"+strings.Repeat("T\n", tablereader.MaxRowCount))

	assert.Len(t, table.Rows, tablereader.MaxRowCount)
}

func TestReadRejectsInvalidFile(t *testing.T) {
	testCases := map[string]struct {
		content     string
		expectedErr error
	}{
		"empty":            {"", tablereader.ErrNoRows},
		"header only":      {"tag,serial\n", tablereader.ErrNoRows},
		"too large":        {strings.Repeat("x", tablereader.MaxFileBytes+1), tablereader.ErrFileTooLarge},
		"too many rows":    {"tag\n" + strings.Repeat("T\n", tablereader.MaxRowCount+1), tablereader.ErrTooManyRows},
		"too many columns": {"tag,serial\n" + strings.Repeat("x,", tablereader.MaxColumnCount+1), tablereader.ErrTooManyColumns},
		"binary":           {"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", tablereader.ErrUnsupportedFormat},
		"unclosed quote":   {"tag,serial\n\"T-01,1\nT-02,2\n", tablereader.ErrMalformedFile},
		"truncated xlsx":   {"PK\x03\x04\x14\x00", tablereader.ErrMalformedFile},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := tablereader.Read(strings.NewReader(testCase.content), turbineFields)

			assert.ErrorIs(t, err, testCase.expectedErr)
		})
	}
}

func FuzzRead(f *testing.F) {
	f.Add([]byte("Register\ntag;serial\nS\xfcd-07;\"00\n41\"\n"))
	f.Add([]byte("\xff\xfet\x00a\x00g\x00\n\x00T\x00"))
	f.Add([]byte("tag,,tag,Column 2\n1,2,3,4,5\n"))
	f.Add([]byte(serializeWorkbook(f, createWorkbook(f, []any{"tag"}, []any{"T-01"}))))

	f.Fuzz(func(t *testing.T, content []byte) {
		table, err := tablereader.Read(bytes.NewReader(content), turbineFields)
		if err != nil {
			require.Empty(t, table.Rows)
			return
		}

		_, err = table.MapRecords(table.SuggestMapping(turbineFields))
		require.NoError(t, err)
		for columnIndex, header := range table.Headers {
			require.NotEmpty(t, header)
			require.NotContains(t, table.Headers[:columnIndex], header)
		}
		previousRowNumber := 0
		for _, row := range table.Rows {
			require.Greater(t, row.Number, previousRowNumber)
			previousRowNumber = row.Number
			for columnIndex := range table.Headers {
				require.True(t, utf8.ValidString(row.Cell(columnIndex)))
				require.NotContains(t, row.Cell(columnIndex), "\x00")
			}
		}
	})
}
