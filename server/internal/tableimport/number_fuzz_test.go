package tableimport

import (
	"math"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParsedNumberIsFiniteAndRoundTrips(f *testing.F) {
	for _, text := range []string{"1,500", "1.234,5", "−０.５", "1e999", "NaN", "."} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		pointValue, commaValue := parseNumber(text)
		for _, value := range []*float64{pointValue, commaValue} {
			if value == nil {
				continue
			}
			require.False(t, math.IsNaN(*value) || math.IsInf(*value, 0))
			reparsedValue, _ := parseNumber(strconv.FormatFloat(*value, 'f', -1, 64))
			require.Equal(t, value, reparsedValue)
		}
	})
}
