package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// tokenClaims serves both kinds of token. SecondFactor distinguishes them.
type tokenClaims struct {
	jwt.RegisteredClaims
	// TokenID is the session ID in a session token.
	TokenID           uuid.UUID `json:"jti"`
	UserID            uuid.UUID `json:"sub"`
	SecondFactor      bool      `json:"mfa"`
	CredentialVersion int       `json:"credential_version,omitempty"`
}

func (s *Service) signToken(claims tokenClaims, expiresAt time.Time) (string, error) {
	claims.IssuedAt = jwt.NewNumericDate(s.Now())
	claims.ExpiresAt = jwt.NewNumericDate(expiresAt)
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Keys.TokenSigningKey)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

func (s *Service) parseToken(token string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.Keys.TokenSigningKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now))
	return claims, err
}
