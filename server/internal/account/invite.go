package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/identity"
	"uptower/internal/mail"
)

const grantSitesSQL = `INSERT INTO user_sites (user_id, site_id) SELECT $1, unnest($2::uuid[]) ON CONFLICT DO NOTHING`

// Invite creates an account without a password, and returns its invitation code.
func Invite(ctx context.Context, tx pgx.Tx, mailQueue *mail.Queue, caller access.Caller, input api.UserCreate, now time.Time) (api.AccessCode, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.AccessCode{}, err
	}
	if err := requireGrantableSites(caller, input.SiteIds); err != nil {
		return api.AccessCode{}, err
	}
	return createInvitation(ctx, tx, mailQueue, input, &caller.UserID, now)
}

func createInvitation(ctx context.Context, tx pgx.Tx, mailQueue *mail.Queue, input api.UserCreate, actorID *uuid.UUID, now time.Time) (api.AccessCode, error) {
	fields, err := validateFields(ctx, tx, api.UserFields{
		Email: input.Email, DisplayName: input.DisplayName, Role: input.Role, CrewID: input.CrewID, SiteIds: input.SiteIds,
	})
	if err != nil {
		return api.AccessCode{}, err
	}
	batch := &pgx.Batch{}
	batch.Queue(`INSERT INTO users (id, email, display_name, role, crew_id) VALUES ($1, $2, $3, $4, $5)`,
		input.ID, fields.Email, fields.DisplayName, fields.Role, fields.CrewID)
	batch.Queue(grantSitesSQL, input.ID, fields.SiteIds)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return api.AccessCode{}, translateWriteError(err, input.ID)
	}
	if err := identity.RecordEvent(ctx, tx, input.ID, api.AccountEventKindInvited, actorID, now); err != nil {
		return api.AccessCode{}, err
	}
	if err := changetracking.SignalReferenceChanged(ctx, tx, fields.SiteIds...); err != nil {
		return api.AccessCode{}, err
	}
	user, err := identity.GetUser(ctx, tx, input.ID)
	if err != nil {
		return api.AccessCode{}, err
	}
	return identity.IssueAccessCode(ctx, tx, mailQueue, user, now)
}

// revokeUnauthorizedInvitations deletes the codes of each unenrolled account that their issuer may
// no longer administer. The issuer has seen the code, and could use it to sign in as that account.
func revokeUnauthorizedInvitations(ctx context.Context, tx pgx.Tx) error {
	_, err := tx.Exec(ctx, `
		DELETE FROM access_codes USING users AS invitee, users AS issuer
		WHERE invitee.id = access_codes.user_id AND NOT invitee.mfa_enrolled
			AND issuer.id = (
				SELECT by_user FROM account_events
				WHERE user_id = invitee.id AND kind IN ('invited', 'access_code_issued', 'recovered')
				ORDER BY sequence_number DESC LIMIT 1
			)
			AND (NOT issuer.active OR issuer.role <> 'supervisor' OR EXISTS (
				SELECT site_id FROM user_sites WHERE user_id = invitee.id
				EXCEPT
				SELECT site_id FROM user_sites WHERE user_id = issuer.id
			))`)
	if err != nil {
		return fmt.Errorf("revoke unauthorized invitations: %w", err)
	}
	return nil
}
