package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/identity"
)

const passwordTokenLifetime = 5 * time.Minute

const selectCredentials = `
	SELECT id, email, coalesce(password_hash, '') AS password_hash, credential_version,
		mfa_enrolled, totp_secret, totp_enrolment_id, totp_last_step
	FROM users`

type credentials struct {
	ID                uuid.UUID
	Email             string
	PasswordHash      string
	CredentialVersion int
	MFAEnrolled       bool
	TOTPSecret        []byte
	TOTPEnrolmentID   uuid.NullUUID
	TOTPLastStep      int64
}

// PendingSignIn is a sign-in that has passed the password step only.
type PendingSignIn struct {
	tokenID           uuid.UUID
	userID            uuid.UUID
	email             string
	credentialVersion int
}

// LogIn checks a password. An unknown, inactive or invited account behaves like a wrong password.
func (s *Service) LogIn(ctx context.Context, input api.LoginInput) (api.PasswordGrant, error) {
	email := identity.NormalizeEmail(input.Email)
	account, err := database.QueryOne(ctx, s.Pool, pgx.RowToStructByName[credentials],
		selectCredentials+` WHERE email = $1 AND active`, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return api.PasswordGrant{}, fmt.Errorf("read credentials: %w", err)
	}
	if err := s.verifyPassword(ctx, email, account.PasswordHash, input.Password, errInvalidCredentials); err != nil {
		return api.PasswordGrant{}, err
	}
	return s.issuePasswordGrant(account)
}

// AuthenticatePasswordToken accepts only a current token from LogIn or RedeemAccessCode.
func (s *Service) AuthenticatePasswordToken(ctx context.Context, token string) (PendingSignIn, error) {
	claims, err := s.parseToken(token)
	if err != nil || claims.SecondFactor {
		return PendingSignIn{}, errUnauthorized
	}
	signIn := PendingSignIn{tokenID: claims.TokenID, userID: claims.UserID, credentialVersion: claims.CredentialVersion}
	account, err := lockCredentials(ctx, s.Pool, signIn.userID, signIn.credentialVersion)
	signIn.email = account.Email
	return signIn, err
}

func (s *Service) issuePasswordGrant(account credentials) (api.PasswordGrant, error) {
	claims := tokenClaims{TokenID: uuid.New(), UserID: account.ID, CredentialVersion: account.CredentialVersion}
	token, err := s.signToken(claims, s.Now().Add(passwordTokenLifetime))
	return api.PasswordGrant{Token: token, MfaEnrolled: account.MFAEnrolled}, err
}

func getCredentials(ctx context.Context, querier database.Querier, userID uuid.UUID) (credentials, error) {
	account, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[credentials],
		selectCredentials+` WHERE id = $1`, userID)
	if err != nil {
		return account, fmt.Errorf("read credentials of user %s: %w", userID, err)
	}
	return account, nil
}

// lockCredentials locks the user's row. It returns a 401 if the credentials were revoked after
// credentialVersion was read.
func lockCredentials(ctx context.Context, querier database.Querier, userID uuid.UUID, credentialVersion int) (credentials, error) {
	account, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[credentials],
		selectCredentials+` WHERE id = $1 AND credential_version = $2 AND active FOR NO KEY UPDATE`,
		userID, credentialVersion)
	if errors.Is(err, pgx.ErrNoRows) {
		return account, errUnauthorized
	}
	if err != nil {
		return account, fmt.Errorf("lock credentials of user %s: %w", userID, err)
	}
	return account, nil
}
