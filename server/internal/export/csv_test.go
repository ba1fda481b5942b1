package export

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestCSVWriterRefusesRowPastItsLimits(t *testing.T) {
	testCases := map[string][]string{
		"row count": make([]string, maxCSVRowCount),
		"size":      slices.Repeat([]string{strings.Repeat("x", maxCSVBytes/8)}, 8),
	}
	for name, rows := range testCases {
		t.Run(name, func(t *testing.T) {
			writer, err := newCSVWriter([]column[string]{{"Text", func(row string) string { return row }}})
			require.NoError(t, err)
			require.NoError(t, writer.writeRows(rows))

			require.ErrorContains(t, writer.writeRows([]string{"x"}), "export_too_large")
		})
	}
}
