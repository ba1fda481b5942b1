package provider

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func FuzzDecodedCompletionIsStorableText(f *testing.F) {
	f.Add([]byte(`{"choices":[{"message":{"content":"{\"heading\":\"E-104\",\"answer\":\"Replace the fuse\"}"}}]}`))
	f.Add([]byte(`{"choices":[{"message":{"content":"{\"answer\":\"\\u0000\\ud800\"}"}}]}`))
	f.Fuzz(func(t *testing.T, responseBody []byte) {
		answer, err := decodeCompletion(responseBody)

		require.Equal(t, err != nil, answer.Answer == "")
		require.True(t, utf8.ValidString(answer.Heading+answer.Answer))
		require.NotContains(t, answer.Heading+answer.Answer, "\x00")
	})
}
