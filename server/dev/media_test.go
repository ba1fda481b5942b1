package main

import (
	"io"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestInMemoryStoreKeepsFilesOffTheDisk(t *testing.T) {
	mediaDirectory := filepath.Join(t.TempDir(), "media")
	t.Setenv("MEDIA_STORE", mediaDirectory)
	store, err := openMediaStore(t.Context(), true)
	require.NoError(t, err)

	require.NoError(t, store.Write(t.Context(), "key", "text/plain", strings.NewReader("flange")))

	reader, err := store.OpenReader(t.Context(), "key")
	require.NoError(t, err)
	defer reader.Close()
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	require.Equal(t, "flange", string(content))
	require.NoDirExists(t, mediaDirectory)
}
