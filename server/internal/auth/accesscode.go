package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/identity"
	"uptower/internal/problem"
)

// Anyone can request a reset, so this bounds the mail that one account receives.
const maximumUnexpiredCodeCount = 3

var errInvalidAccessCode = problem.Invalid("code", "invalid")

// RequestPasswordReset mails an access code. The response never reveals whether the account exists.
func (s *Service) RequestPasswordReset(ctx context.Context, input api.PasswordResetInput) (api.PasswordResetReceipt, error) {
	receipt := api.PasswordResetReceipt{MailEnabled: s.MailQueue.IsEnabled()}
	if !receipt.MailEnabled {
		return receipt, nil
	}
	user, err := identity.GetUserByEmail(ctx, s.Pool, input.Email)
	if errors.Is(err, pgx.ErrNoRows) {
		return receipt, nil
	}
	if err != nil || !user.Active {
		return receipt, err
	}
	return receipt, pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// After a 2FA reset, the mailbox alone would give both factors.
		isTOTPReset, err := database.QueryOne(ctx, tx, pgx.RowTo[bool],
			`SELECT reset_factor IS NOT DISTINCT FROM 'totp' FROM users WHERE id = $1 FOR NO KEY UPDATE`, user.ID)
		if err != nil || isTOTPReset {
			return err
		}
		codeCount, err := database.QueryOne(ctx, tx, pgx.RowTo[int],
			`SELECT count(*) FROM access_codes WHERE user_id = $1 AND expires_at > $2`, user.ID, s.Now())
		if err != nil || codeCount >= maximumUnexpiredCodeCount {
			return err
		}
		_, err = identity.IssueAccessCode(ctx, tx, s.MailQueue, user, s.Now())
		return err
	})
}

// RedeemAccessCode sets the password and ends every session. Like LogIn, it grants only the
// password step.
func (s *Service) RedeemAccessCode(ctx context.Context, input api.AccessCodeInput) (api.PasswordGrant, error) {
	passwordHash, err := s.hashNewPassword(input.NewPassword)
	if err != nil {
		return api.PasswordGrant{}, err
	}
	account, err := database.Transact(ctx, s.Pool, func(tx pgx.Tx) (credentials, error) {
		account, err := s.consumeAccessCode(ctx, tx, input.Code)
		if err != nil {
			return account, err
		}
		if err := s.storePassword(ctx, tx, account, passwordHash, uuid.Nil); err != nil {
			return account, err
		}
		// A mailed code also counts as a reset, because a supervisor chose the account's email.
		if _, err := tx.Exec(ctx, `UPDATE users SET reset_factor = 'password' WHERE id = $1 AND mfa_enrolled`, account.ID); err != nil {
			return account, fmt.Errorf("record password reset of user %s: %w", account.ID, err)
		}
		return getCredentials(ctx, tx, account.ID)
	})
	if err != nil {
		return api.PasswordGrant{}, fmt.Errorf("redeem access code: %w", err)
	}
	return s.issuePasswordGrant(account)
}

// consumeAccessCode locks the user before it deletes the code, in the order of every other write.
func (s *Service) consumeAccessCode(ctx context.Context, tx pgx.Tx, code string) (credentials, error) {
	codeHash := identity.HashAccessCode(code)
	account, err := database.QueryOne(ctx, tx, pgx.RowToStructByName[credentials], selectCredentials+`
		WHERE active AND id = (SELECT user_id FROM access_codes WHERE code_hash = $1 AND expires_at > $2)
		FOR NO KEY UPDATE`, codeHash, s.Now())
	if errors.Is(err, pgx.ErrNoRows) {
		return account, errInvalidAccessCode
	}
	if err != nil {
		return account, err
	}
	result, err := tx.Exec(ctx, `DELETE FROM access_codes WHERE code_hash = $1`, codeHash)
	if err == nil && result.RowsAffected() == 0 {
		return account, errInvalidAccessCode
	}
	return account, err
}
