package tablereader

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html/charset"
)

var (
	delimiters = []rune{',', ';', '\t', '|'}
	// Excel's "CSV (Macintosh)" ends lines with a bare carriage return.
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readCSVRows(content []byte, fields []Field, rowLimit int) ([]Row, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, err
	}
	return readBestVariant(delimiters, fields, rowLimit, func(delimiter rune, rowLimit int) ([]Row, error) {
		rows, err := parseCSV(text, csvDialect{delimiter: delimiter}, rowLimit)
		// An inch mark in an unquoted cell is harmless. Lazy quotes are not the default, because
		// they let an unclosed quote absorb the remaining rows.
		if errors.Is(err, csv.ErrBareQuote) {
			return parseCSV(text, csvDialect{delimiter: delimiter, hasLazyQuotes: true}, rowLimit)
		}
		return rows, err
	})
}

// decodeText converts UTF-8, UTF-16 with a byte order mark, or Windows-1252 to UTF-8.
func decodeText(content []byte) (string, error) {
	// DetermineEncoding inspects 1,024 bytes and ignores a multibyte character that ends its input,
	// so the sample starts at the first non-ASCII byte and ends with a line feed.
	sampleStart := max(0, slices.IndexFunc(content, func(value byte) bool { return value >= utf8.RuneSelf }))
	encoding, _, _ := charset.DetermineEncoding(slices.Concat(content[sampleStart:], []byte("\n")), "text/csv")
	decoded, err := encoding.NewDecoder().Bytes(content)
	if err != nil {
		return "", fmt.Errorf("%w: %w", ErrMalformedFile, err)
	}
	if bytes.IndexByte(decoded, 0) >= 0 {
		return "", ErrUnsupportedFormat
	}
	return lineEndingReplacer.Replace(strings.TrimPrefix(string(decoded), "\ufeff")), nil
}

type csvDialect struct {
	delimiter     rune
	hasLazyQuotes bool
}

// parseCSV returns up to rowLimit non-empty rows. With an error, it returns the rows before it.
func parseCSV(text string, dialect csvDialect, rowLimit int) ([]Row, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = dialect.delimiter
	reader.LazyQuotes = dialect.hasLazyQuotes
	reader.TrimLeadingSpace = dialect.delimiter != '\t'
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true

	var rows []Row
	// A line break inside a quoted cell starts a new line, but no new row.
	quotedLineBreakCount := 0
	for len(rows) < rowLimit {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return rows, fmt.Errorf("%w: %w", ErrMalformedFile, err)
		}
		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - quotedLineBreakCount
		for _, cell := range cells {
			quotedLineBreakCount += strings.Count(cell, "\n")
		}
		if rows, err = appendRow(rows, rowNumber, cells); err != nil {
			return rows, err
		}
	}
	return rows, nil
}
