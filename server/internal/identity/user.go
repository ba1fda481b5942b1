// Package identity holds what sign-in and account administration share: users, their audit trail,
// access codes, and the revocation of credentials.
package identity

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/database"
)

// UserColumns selects the fields of api.User from the users table.
const UserColumns = `users.id, users.email, users.display_name, users.role, users.crew_id,
	users.mfa_enrolled, users.active,
	ARRAY(SELECT site_id FROM user_sites WHERE user_id = users.id ORDER BY site_id) AS site_ids`

// NormalizeEmail returns the form in which an address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// GetUser returns a user without any access check. The error wraps pgx.ErrNoRows for an unknown ID.
func GetUser(ctx context.Context, querier database.Querier, userID uuid.UUID) (api.User, error) {
	user, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[api.User],
		`SELECT `+UserColumns+` FROM users WHERE id = $1`, userID)
	if err != nil {
		return user, fmt.Errorf("get user %s: %w", userID, err)
	}
	return user, nil
}

// GetUserByEmail is like GetUser, and normalizes email.
func GetUserByEmail(ctx context.Context, querier database.Querier, email string) (api.User, error) {
	user, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[api.User],
		`SELECT `+UserColumns+` FROM users WHERE email = $1`, NormalizeEmail(email))
	if err != nil {
		return user, fmt.Errorf("get user by email: %w", err)
	}
	return user, nil
}

// RecordEvent adds to an account's audit trail. actorID is nil for the operator's commands.
func RecordEvent(ctx context.Context, querier database.Querier, userID uuid.UUID, kind api.AccountEventKind, actorID *uuid.UUID, now time.Time) error {
	_, err := querier.Exec(ctx,
		`INSERT INTO account_events (user_id, kind, by_user, at) VALUES ($1, $2, $3, $4)`,
		userID, kind, actorID, now)
	if err != nil {
		return fmt.Errorf("record %s event of user %s: %w", kind, userID, err)
	}
	return nil
}
