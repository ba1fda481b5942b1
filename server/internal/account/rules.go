package account

import (
	"context"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/identity"
	"uptower/internal/problem"
)

// lockAdministrable returns an account that the caller may change. Changes are rare, so one lock
// serializes them all. It stops two supervisors from removing each other, or from resetting one
// factor each, at the same time.
func lockAdministrable(ctx context.Context, tx pgx.Tx, caller access.Caller, userID uuid.UUID, now time.Time) (api.Account, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.Account{}, err
	}
	batch := &pgx.Batch{}
	batch.Queue(`SELECT pg_advisory_xact_lock(hashtext('account administration'))`)
	batch.Queue(`SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return api.Account{}, fmt.Errorf("lock account %s: %w", userID, err)
	}
	account, err := Get(ctx, tx, caller, userID, now)
	if err == nil && !account.Administrable {
		return account, problem.Forbidden("the account has a site that the caller does not have")
	}
	return account, err
}

// validateFields returns the fields as they are stored.
func validateFields(ctx context.Context, tx pgx.Tx, fields api.UserFields) (api.UserFields, error) {
	fields.Email = identity.NormalizeEmail(fields.Email)
	fields.DisplayName = strings.Join(strings.Fields(fields.DisplayName), " ")

	var fieldErrors problem.FieldErrors
	fieldrecord.ValidateRequiredText(&fieldErrors, "display_name", fields.DisplayName)
	if address, err := mail.ParseAddress(fields.Email); err != nil || address.Address != fields.Email {
		fieldErrors.Add("email", "invalid")
	}
	if fields.CrewID != nil {
		// The row lock excludes a concurrent deletion of the crew.
		crew, err := tx.Exec(ctx, `SELECT FROM crews WHERE id = $1 AND site_id = ANY($2) FOR KEY SHARE`, fields.CrewID, fields.SiteIds)
		if err != nil {
			return fields, fmt.Errorf("lock crew %s: %w", fields.CrewID, err)
		}
		if crew.RowsAffected() == 0 {
			fieldErrors.Add("crew_id", "unavailable")
		}
	}
	return fields, fieldErrors.Err()
}

func requireGrantableSites(caller access.Caller, siteIDs []uuid.UUID) error {
	if !caller.HasAllSites(siteIDs) {
		return problem.NotFound("site")
	}
	return nil
}

// requireRemainingSupervisor runs after the update. An invited supervisor does not count, because
// they may never accept.
func requireRemainingSupervisor(ctx context.Context, tx pgx.Tx, previous api.User, input api.UserUpdate) error {
	hasUnsupervisedSite, err := database.QueryOne(ctx, tx, pgx.RowTo[bool], `
		SELECT EXISTS (
			SELECT unnest($1::uuid[])
			EXCEPT
			SELECT site_id FROM user_sites JOIN users ON users.id = user_id
			WHERE site_id = ANY($1) AND role = 'supervisor' AND active AND password_hash IS NOT NULL
		)`, previous.SiteIds)
	switch {
	case err != nil:
		return fmt.Errorf("count remaining supervisors: %w", err)
	case !hasUnsupervisedSite:
		return nil
	case !input.Active:
		return problem.Invalid("active", "last_supervisor")
	case input.Role != api.RoleSupervisor:
		return problem.Invalid("role", "last_supervisor")
	default:
		return problem.Invalid("site_ids", "last_supervisor")
	}
}

func translateWriteError(err error, userID uuid.UUID) error {
	if database.IsUniqueViolation(err, "users_email_key") {
		return problem.Invalid("email", "duplicate")
	}
	return fmt.Errorf("write user %s: %w", userID, err)
}
