package identity

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/mail"
)

const (
	invitationLifetime    = 7 * 24 * time.Hour
	passwordResetLifetime = time.Hour
)

// Base32 has no 0, 1 or 8, so a user who types one means the similar letter.
var accessCodeNormalizer = strings.NewReplacer("-", "", " ", "", "\n", "", "0", "O", "1", "I", "8", "B")

// IssueAccessCode stores and mails a single-use code that sets the user's password. It is an
// invitation while the user has no password, and a password reset otherwise.
func IssueAccessCode(ctx context.Context, tx pgx.Tx, mailQueue *mail.Queue, user api.User, now time.Time) (api.AccessCode, error) {
	hasPassword, err := database.QueryOne(ctx, tx, pgx.RowTo[bool],
		`SELECT password_hash IS NOT NULL FROM users WHERE id = $1`, user.ID)
	if err != nil {
		return api.AccessCode{}, fmt.Errorf("read password state of user %s: %w", user.ID, err)
	}
	purpose, lifetime, composeMail := api.AccessCodePurposeInvitation, invitationLifetime, composeInvitationMail
	if hasPassword {
		purpose, lifetime, composeMail = api.AccessCodePurposePasswordReset, passwordResetLifetime, composePasswordResetMail
	}
	accessCode := api.AccessCode{
		UserID:      user.ID,
		Purpose:     purpose,
		Code:        generateAccessCode(),
		ExpiresAt:   now.Add(lifetime),
		MailEnabled: mailQueue.IsEnabled(),
	}
	_, err = tx.Exec(ctx,
		`INSERT INTO access_codes (code_hash, user_id, expires_at) VALUES ($1, $2, $3)`,
		HashAccessCode(accessCode.Code), user.ID, accessCode.ExpiresAt)
	if err != nil {
		return api.AccessCode{}, fmt.Errorf("store access code of user %s: %w", user.ID, err)
	}
	return accessCode, mailQueue.Enqueue(ctx, tx, composeMail(user, accessCode.Code), now)
}

// RevokeAccessCodes deletes all of a user's access codes.
func RevokeAccessCodes(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM access_codes WHERE user_id = $1`, userID); err != nil {
		return fmt.Errorf("revoke access codes of user %s: %w", userID, err)
	}
	return nil
}

// HashAccessCode returns the stored form of a code, ignoring case and separators. A code has 80
// random bits, so a fast, unsalted hash suffices.
func HashAccessCode(code string) []byte {
	hash := sha256.Sum256([]byte(accessCodeNormalizer.Replace(strings.ToUpper(strings.TrimSpace(code)))))
	return hash[:]
}

func generateAccessCode() string {
	text := rand.Text()
	return strings.Join([]string{text[0:4], text[4:8], text[8:12], text[12:16]}, "-")
}
