package database_test

import (
	"encoding/base64"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"uptower/internal/database"
	"uptower/internal/problem"
)

func FuzzDecodedCursorIsStorableText(f *testing.F) {
	for _, content := range []string{`{"Tag":"T-01"}`, `{"Tag":"\u0000"}`, `{"Tag":"\ud800"}`, "{\"Tag\":\"\xff\"}", "null"} {
		f.Add([]byte(content))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		key, err := database.DecodeCursor[struct{ Tag string }](base64.RawURLEncoding.EncodeToString(content))
		if err != nil {
			require.ErrorAs(t, err, new(*problem.Error))
		} else if len(content) > 0 {
			require.True(t, utf8.ValidString(key.Tag))
			require.NotContains(t, key.Tag, "\x00")
		}
	})
}
