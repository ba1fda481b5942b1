package fieldtest

import (
	"encoding/json"
	"io/fs"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// ReadRules decodes a file of the cases that the app's tests also run. The caller must be a test
// of a package directly under server/internal.
func ReadRules[Rules any](t testing.TB, fileName string) Rules {
	t.Helper()
	content, err := fs.ReadFile(os.DirFS("../../../rules"), fileName)
	require.NoError(t, err)
	var rules Rules
	require.NoError(t, json.Unmarshal(content, &rules))
	return rules
}
