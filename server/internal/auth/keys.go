package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"uptower/internal/database"
	"uptower/internal/secret"
)

// VerifyKeys fails if keys cannot decrypt the stored TOTP secrets, in which case nobody could sign in.
func VerifyKeys(ctx context.Context, querier database.Querier, keys *secret.Keys) error {
	account, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[credentials],
		selectCredentials+` WHERE totp_secret IS NOT NULL LIMIT 1`)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read a TOTP secret: %w", err)
	}
	if _, err := keys.Decrypt(account.TOTPSecret, account.ID.String()); err != nil {
		return errors.New("SECRET_KEY is not the key that encrypted this database's TOTP secrets")
	}
	return nil
}
