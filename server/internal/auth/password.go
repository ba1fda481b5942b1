package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/identity"
	"uptower/internal/problem"
)

// bcrypt ignores the rest of a longer password when it compares.
const maximumPasswordBytes = 72

// ChangePassword sets the caller's password and ends their other sessions.
func (s *Service) ChangePassword(ctx context.Context, caller access.Caller, input api.PasswordChangeInput) error {
	account, err := s.reauthenticate(ctx, caller, "current_password", input.CurrentPassword)
	if err != nil {
		return err
	}
	passwordHash, err := s.hashNewPassword(input.NewPassword)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := lockCredentials(ctx, tx, account.ID, account.CredentialVersion); err != nil {
			return err
		}
		return s.storePassword(ctx, tx, account, passwordHash, caller.SessionID)
	})
}

// reauthenticate reports a wrong password as a 422 on fieldName, because a 401 would sign the app out.
func (s *Service) reauthenticate(ctx context.Context, caller access.Caller, fieldName, password string) (credentials, error) {
	account, err := getCredentials(ctx, s.Pool, caller.UserID)
	if err != nil {
		return account, err
	}
	return account, s.verifyPassword(ctx, account.Email, account.PasswordHash, password, problem.Invalid(fieldName, "incorrect"))
}

// verifyPassword compares before its transaction, so that bcrypt holds no database connection.
func (s *Service) verifyPassword(ctx context.Context, email, passwordHash, password string, incorrectErr error) error {
	isCorrect := s.comparePassword(passwordHash, password)
	return s.enforceLockout(ctx, email, incorrectErr, func(pgx.Tx) (bool, error) { return isCorrect, nil })
}

func (s *Service) comparePassword(passwordHash, password string) bool {
	if len(password) > maximumPasswordBytes {
		return false
	}
	if passwordHash == "" {
		// This takes as long as a comparison, so the response time does not reveal which accounts exist.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.PasswordHashCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}

func (s *Service) hashNewPassword(password string) (string, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.PasswordHashCost)
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return "", problem.Invalid("new_password", "too_long")
	}
	return string(passwordHash), err
}

func (s *Service) storePassword(ctx context.Context, tx pgx.Tx, account credentials, passwordHash string, keptSessionID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE users SET password_hash = $2 WHERE id = $1`, account.ID, passwordHash); err != nil {
		return fmt.Errorf("store password of user %s: %w", account.ID, err)
	}
	if err := identity.RevokeAccessCodes(ctx, tx, account.ID); err != nil {
		return err
	}
	if err := identity.RevokeOtherSessions(ctx, tx, account.ID, keptSessionID); err != nil {
		return err
	}
	kind := api.AccountEventKindPasswordChanged
	if account.PasswordHash == "" {
		kind = api.AccountEventKindInvitationAccepted
	}
	return identity.RecordEvent(ctx, tx, account.ID, kind, &account.ID, s.Now())
}
