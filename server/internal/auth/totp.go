package auth

import (
	"context"
	"crypto/rand"
	"encoding/base32"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/pquerna/otp/hotp"
	"github.com/pquerna/otp/totp"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/identity"
	"uptower/internal/problem"
)

const (
	totpIssuer        = "Uptower"
	totpPeriodSeconds = 30
	totpSecretBytes   = 20
	// A code is accepted this many time steps before and after the current one.
	totpSkewSteps = 1
)

// EnrolTOTP returns the secret that VerifyTOTP then confirms. Repeating the request returns the same
// secret, but another password token gets a new one, so that nobody can read a secret in advance.
func (s *Service) EnrolTOTP(ctx context.Context, signIn PendingSignIn) (api.TotpEnrolment, error) {
	encodedSecret, err := database.Transact(ctx, s.Pool, func(tx pgx.Tx) (string, error) {
		return s.ensureTOTPSecret(ctx, tx, signIn)
	})
	if err != nil {
		return api.TotpEnrolment{}, fmt.Errorf("enrol user %s: %w", signIn.userID, err)
	}
	totpSecret, err := base32.StdEncoding.DecodeString(encodedSecret)
	if err != nil {
		return api.TotpEnrolment{}, fmt.Errorf("decode TOTP secret: %w", err)
	}
	key, err := totp.Generate(totp.GenerateOpts{Issuer: totpIssuer, AccountName: signIn.email, Secret: totpSecret})
	if err != nil {
		return api.TotpEnrolment{}, fmt.Errorf("build otpauth URL: %w", err)
	}
	return api.TotpEnrolment{Secret: key.Secret(), OtpauthURL: key.URL()}, nil
}

// VerifyTOTP completes a sign-in, and a pending enrolment with it.
func (s *Service) VerifyTOTP(ctx context.Context, signIn PendingSignIn, input api.TotpInput) (api.Session, error) {
	var session api.Session
	err := s.enforceLockout(ctx, signIn.email, errInvalidTOTPCode, func(tx pgx.Tx) (bool, error) {
		account, err := lockCredentials(ctx, tx, signIn.userID, signIn.credentialVersion)
		if err != nil {
			return false, err
		}
		if isCorrect, err := s.consumeTOTPCode(ctx, tx, account, input.Code); err != nil || !isCorrect {
			return false, err
		}
		if err := s.recordSignIn(ctx, tx, account); err != nil {
			return false, err
		}
		session, err = s.StartSession(ctx, tx, account.ID)
		return true, err
	})
	return session, err
}

// ResetOwnTOTP removes the caller's enrolment after checking both factors again.
func (s *Service) ResetOwnTOTP(ctx context.Context, caller access.Caller, input api.TotpResetInput) error {
	account, err := s.reauthenticate(ctx, caller, "password", input.Password)
	if err != nil {
		return err
	}
	return s.enforceLockout(ctx, account.Email, problem.Invalid("code", "incorrect"), func(tx pgx.Tx) (bool, error) {
		lockedAccount, err := lockCredentials(ctx, tx, account.ID, account.CredentialVersion)
		if err != nil {
			return false, err
		}
		if isCorrect, err := s.consumeTOTPCode(ctx, tx, lockedAccount, input.Code); err != nil || !isCorrect {
			return false, err
		}
		user, err := identity.GetUser(ctx, tx, account.ID)
		if err != nil {
			return false, err
		}
		return true, identity.ResetTOTP(ctx, tx, s.MailQueue, user, &caller.UserID, s.Now())
	})
}

func (s *Service) ensureTOTPSecret(ctx context.Context, tx pgx.Tx, signIn PendingSignIn) (string, error) {
	account, err := lockCredentials(ctx, tx, signIn.userID, signIn.credentialVersion)
	switch {
	case err != nil:
		return "", err
	case account.MFAEnrolled:
		return "", errAlreadyEnrolled
	case account.TOTPEnrolmentID.UUID == signIn.tokenID:
		return s.Keys.Decrypt(account.TOTPSecret, account.ID.String())
	}
	totpSecret := make([]byte, totpSecretBytes)
	rand.Read(totpSecret)
	encodedSecret := base32.StdEncoding.EncodeToString(totpSecret)
	_, err = tx.Exec(ctx, `UPDATE users SET totp_secret = $2, totp_enrolment_id = $3 WHERE id = $1`,
		account.ID, s.Keys.Encrypt(encodedSecret, account.ID.String()), signIn.tokenID)
	return encodedSecret, err
}

// consumeTOTPCode accepts only a time step after the last accepted one. account must be locked.
func (s *Service) consumeTOTPCode(ctx context.Context, tx pgx.Tx, account credentials, code string) (bool, error) {
	if account.TOTPSecret == nil {
		return false, nil
	}
	encodedSecret, err := s.Keys.Decrypt(account.TOTPSecret, account.ID.String())
	if err != nil {
		return false, fmt.Errorf("read TOTP secret of user %s: %w", account.ID, err)
	}
	currentStep := s.Now().Unix() / totpPeriodSeconds
	for step := max(currentStep-totpSkewSteps, account.TOTPLastStep+1); step <= currentStep+totpSkewSteps; step++ {
		if hotp.Validate(code, uint64(step), encodedSecret) {
			_, err := tx.Exec(ctx, `UPDATE users SET totp_last_step = $2, mfa_enrolled = true WHERE id = $1`, account.ID, step)
			return true, err
		}
	}
	return false, nil
}

// recordSignIn lets supervisors reset either factor again, so it must also revoke any password
// reset code that one of them still has.
func (s *Service) recordSignIn(ctx context.Context, tx pgx.Tx, account credentials) error {
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE users SET last_signed_in_at = $2, reset_factor = NULL WHERE id = $1`, account.ID, s.Now())
	batch.Queue(`DELETE FROM sign_in_failures WHERE email = $1`, account.Email)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("record sign-in of user %s: %w", account.ID, err)
	}
	return identity.RevokeAccessCodes(ctx, tx, account.ID)
}
