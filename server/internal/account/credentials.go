package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/identity"
	"uptower/internal/mail"
	"uptower/internal/problem"
)

// The values of users.reset_factor.
const (
	passwordFactor = "password"
	totpFactor     = "totp"
)

// IssueAccessCode replaces an account's codes with a new invitation or password reset code.
func IssueAccessCode(ctx context.Context, tx pgx.Tx, mailQueue *mail.Queue, caller access.Caller, userID uuid.UUID, now time.Time) (api.AccessCode, error) {
	account, err := lockAdministrable(ctx, tx, caller, userID, now)
	if err != nil {
		return api.AccessCode{}, err
	}
	if !account.User.Active {
		return api.AccessCode{}, problem.Invalid("id", "deactivated")
	}
	if !account.InvitationPending {
		if err := claimFactorReset(ctx, tx, caller, userID, passwordFactor); err != nil {
			return api.AccessCode{}, err
		}
	}
	if err := identity.RevokeAccessCodes(ctx, tx, userID); err != nil {
		return api.AccessCode{}, err
	}
	if err := identity.RecordEvent(ctx, tx, userID, api.AccountEventKindAccessCodeIssued, &caller.UserID, now); err != nil {
		return api.AccessCode{}, err
	}
	return identity.IssueAccessCode(ctx, tx, mailQueue, account.User, now)
}

// ResetTOTP removes an account's enrolment and ends its sessions.
func ResetTOTP(ctx context.Context, tx pgx.Tx, mailQueue *mail.Queue, caller access.Caller, userID uuid.UUID, now time.Time) (api.Account, error) {
	account, err := lockAdministrable(ctx, tx, caller, userID, now)
	if err != nil || !account.User.MfaEnrolled {
		return account, err
	}
	if err := claimFactorReset(ctx, tx, caller, userID, totpFactor); err != nil {
		return api.Account{}, err
	}
	if err := identity.ResetTOTP(ctx, tx, mailQueue, account.User, &caller.UserID, now); err != nil {
		return api.Account{}, err
	}
	return Get(ctx, tx, caller, userID, now)
}

// RevokeSessions ends all of an account's sessions.
func RevokeSessions(ctx context.Context, tx pgx.Tx, caller access.Caller, userID uuid.UUID, now time.Time) (api.Account, error) {
	if _, err := lockAdministrable(ctx, tx, caller, userID, now); err != nil {
		return api.Account{}, err
	}
	if err := identity.RevokeSessions(ctx, tx, userID); err != nil {
		return api.Account{}, err
	}
	if err := identity.RecordEvent(ctx, tx, userID, api.AccountEventKindSessionsRevoked, &caller.UserID, now); err != nil {
		return api.Account{}, err
	}
	return Get(ctx, tx, caller, userID, now)
}

// claimFactorReset allows supervisors to reset only one factor between two full sign-ins, because
// both would let them sign in as the user. The caller's own factors require re-authentication.
func claimFactorReset(ctx context.Context, tx pgx.Tx, caller access.Caller, userID uuid.UUID, factor string) error {
	if userID == caller.UserID {
		return problem.Invalid("id", "own_account")
	}
	claim, err := tx.Exec(ctx,
		`UPDATE users SET reset_factor = $2 WHERE id = $1 AND (reset_factor IS NULL OR reset_factor = $2)`, userID, factor)
	if err != nil {
		return fmt.Errorf("record %s reset of user %s: %w", factor, userID, err)
	}
	if claim.RowsAffected() == 0 {
		return problem.Invalid("id", "sign_in_required")
	}
	return nil
}
