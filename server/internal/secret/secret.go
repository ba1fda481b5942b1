// Package secret derives the server's keys from SECRET_KEY and encrypts stored secrets.
package secret

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"fmt"
)

// MinimumKeyLength is the least number of characters in SECRET_KEY.
const MinimumKeyLength = 32

const derivedKeyBytes = 32

// Keys holds one independent key for each purpose.
type Keys struct {
	// TokenSigningKey signs JWTs.
	TokenSigningKey []byte
	cipher          cipher.AEAD
}

// DeriveKeys derives every key from secretKey with HKDF.
func DeriveKeys(secretKey string) (*Keys, error) {
	if len(secretKey) < MinimumKeyLength {
		return nil, fmt.Errorf("secret key has %d characters, expected at least %d", len(secretKey), MinimumKeyLength)
	}
	keyMaterial, err := hkdf.Key(sha256.New, []byte(secretKey), nil, "uptower", 2*derivedKeyBytes)
	if err != nil {
		return nil, fmt.Errorf("derive keys: %w", err)
	}
	signingKey, encryptionKey := keyMaterial[:derivedKeyBytes], keyMaterial[derivedKeyBytes:]
	block, err := aes.NewCipher(encryptionKey)
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	return &Keys{TokenSigningKey: signingKey, cipher: aead}, nil
}

// Encrypt encrypts with AES-256-GCM. The ciphertext is bound to owner, so that it cannot be copied
// to another owner's row.
func (k *Keys) Encrypt(plaintext, owner string) []byte {
	return k.cipher.Seal(nil, nil, []byte(plaintext), []byte(owner))
}

// Decrypt reverses Encrypt.
func (k *Keys) Decrypt(ciphertext []byte, owner string) (string, error) {
	plaintext, err := k.cipher.Open(nil, nil, ciphertext, []byte(owner))
	if err != nil {
		return "", fmt.Errorf("decrypt with the current SECRET_KEY: %w", err)
	}
	return string(plaintext), nil
}
