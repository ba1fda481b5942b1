package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/identity"
	"uptower/internal/mail"
)

// No password matches it. NULL would mark the account as invited.
const unusablePasswordHash = "!"

// InviteAsOperator is like Invite, without a caller to check.
func InviteAsOperator(ctx context.Context, tx pgx.Tx, mailQueue *mail.Queue, input api.UserCreate, now time.Time) (api.AccessCode, error) {
	return createInvitation(ctx, tx, mailQueue, input, nil, now)
}

// Recover removes an account's password, enrolment, sessions and lock, and returns a password reset
// code. Only the operator's command calls it.
func Recover(ctx context.Context, tx pgx.Tx, mailQueue *mail.Queue, email string, now time.Time) (api.AccessCode, error) {
	user, err := identity.GetUserByEmail(ctx, tx, email)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return api.AccessCode{}, fmt.Errorf("no account has the email %q", email)
	case err != nil:
		return api.AccessCode{}, err
	case !user.Active:
		return api.AccessCode{}, fmt.Errorf("account %s is deactivated: a supervisor must reactivate it first", user.Email)
	}
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM sign_in_failures WHERE email = $1`, user.Email)
	batch.Queue(`UPDATE users SET password_hash = $2 WHERE id = $1`, user.ID, unusablePasswordHash)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return api.AccessCode{}, fmt.Errorf("remove password and lock of user %s: %w", user.ID, err)
	}
	if err := identity.ResetTOTP(ctx, tx, mailQueue, user, nil, now); err != nil {
		return api.AccessCode{}, err
	}
	if err := identity.RecordEvent(ctx, tx, user.ID, api.AccountEventKindRecovered, nil, now); err != nil {
		return api.AccessCode{}, err
	}
	return identity.IssueAccessCode(ctx, tx, mailQueue, user, now)
}
