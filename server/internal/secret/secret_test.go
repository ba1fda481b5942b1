package secret_test

import (
	"crypto/rand"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/internal/secret"
)

func deriveRandomKeys(t *testing.T) *secret.Keys {
	t.Helper()
	keys, err := secret.DeriveKeys(rand.Text() + rand.Text())
	require.NoError(t, err)
	return keys
}

func TestDecryptRequiresTheSameKeyAndOwner(t *testing.T) {
	keys := deriveRandomKeys(t)
	ciphertext := keys.Encrypt("plaintext", "owner")

	plaintext, err := keys.Decrypt(ciphertext, "owner")
	_, otherOwnerErr := keys.Decrypt(ciphertext, "other owner")
	_, otherKeyErr := deriveRandomKeys(t).Decrypt(ciphertext, "owner")

	require.NoError(t, err)
	require.Equal(t, "plaintext", plaintext)
	require.Error(t, otherOwnerErr)
	require.Error(t, otherKeyErr)
}
