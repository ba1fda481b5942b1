package attachment

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func FuzzSanitizedFileNameIsAShortBaseName(f *testing.F) {
	for _, fileName := range []string{"photo.jpg", `..\..\log.txt`, "a/..", "a\r\n\x00b", "\xff"} {
		f.Add(fileName)
	}
	f.Fuzz(func(t *testing.T, fileName string) {
		sanitizedName := sanitizeFileName(fileName)

		require.True(t, utf8.ValidString(sanitizedName))
		require.LessOrEqual(t, utf8.RuneCountInString(sanitizedName), maximumFileNameLength)
		require.NotRegexp(t, `^\.|[/\\[:cntrl:]]`, sanitizedName)
	})
}
