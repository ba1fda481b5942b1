package identity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/mail"
)

// RevokeSessions ends all of a user's sessions, WebSockets and unfinished sign-ins.
func RevokeSessions(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	return RevokeOtherSessions(ctx, tx, userID, uuid.Nil)
}

// RevokeOtherSessions is like RevokeSessions, but keeps one session.
func RevokeOtherSessions(ctx context.Context, tx pgx.Tx, userID, keptSessionID uuid.UUID) error {
	// The UPDATE comes first: it waits for a concurrent sign-in, whose session the DELETE then sees.
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE users SET credential_version = credential_version + 1 WHERE id = $1`, userID)
	batch.Queue(`DELETE FROM sessions WHERE user_id = $1 AND id <> $2`, userID, keptSessionID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("revoke sessions of user %s: %w", userID, err)
	}
	return changetracking.SignalAccessChanged(ctx, tx, userID)
}

// ResetTOTP removes a user's enrolment, ends their sessions and mails them a notice. It also
// revokes their access codes, because a code would now replace both factors.
func ResetTOTP(ctx context.Context, tx pgx.Tx, mailQueue *mail.Queue, user api.User, actorID *uuid.UUID, now time.Time) error {
	_, err := tx.Exec(ctx, `
		UPDATE users
		SET totp_secret = NULL, totp_enrolment_id = NULL, totp_last_step = 0, mfa_enrolled = false, reset_factor = 'totp'
		WHERE id = $1`, user.ID)
	if err != nil {
		return fmt.Errorf("reset TOTP of user %s: %w", user.ID, err)
	}
	if err := RevokeSessions(ctx, tx, user.ID); err != nil {
		return err
	}
	if err := RevokeAccessCodes(ctx, tx, user.ID); err != nil {
		return err
	}
	if err := RecordEvent(ctx, tx, user.ID, api.AccountEventKindTotpReset, actorID, now); err != nil {
		return err
	}
	return mailQueue.Enqueue(ctx, tx, composeTOTPResetMail(user), now)
}
