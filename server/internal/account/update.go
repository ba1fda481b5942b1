package account

import (
	"context"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/identity"
	"uptower/internal/problem"
)

// Update edits, deactivates or reactivates an account.
func Update(ctx context.Context, tx pgx.Tx, caller access.Caller, userID uuid.UUID, input api.UserUpdate, now time.Time) (api.Account, error) {
	previous, err := lockAdministrable(ctx, tx, caller, userID, now)
	if err != nil {
		return api.Account{}, err
	}
	if err := requireGrantableSites(caller, input.SiteIds); err != nil {
		return api.Account{}, err
	}
	if err := storeUpdate(ctx, tx, previous, input); err != nil {
		return api.Account{}, err
	}
	if err := requireRemainingSupervisor(ctx, tx, previous.User, input); err != nil {
		return api.Account{}, err
	}
	current, err := identity.GetUser(ctx, tx, userID)
	if err != nil {
		return api.Account{}, err
	}
	for _, kind := range listChanges(previous.User, current) {
		if err := identity.RecordEvent(ctx, tx, userID, kind, &caller.UserID, now); err != nil {
			return api.Account{}, err
		}
	}
	if err := propagateUpdate(ctx, tx, previous.User, current); err != nil {
		return api.Account{}, err
	}
	return Get(ctx, tx, caller, userID, now)
}

func storeUpdate(ctx context.Context, tx pgx.Tx, previous api.Account, input api.UserUpdate) error {
	fields, err := validateFields(ctx, tx, api.UserFields{
		Email: input.Email, DisplayName: input.DisplayName, Role: input.Role, CrewID: input.CrewID, SiteIds: input.SiteIds,
	})
	if err != nil {
		return err
	}
	// Otherwise a supervisor could redirect the account's password reset mail.
	if fields.Email != previous.User.Email && !previous.InvitationPending {
		return problem.Invalid("email", "immutable")
	}
	userID := previous.User.ID
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE users SET email = $2, display_name = $3, role = $4, crew_id = $5, active = $6 WHERE id = $1`,
		userID, fields.Email, fields.DisplayName, fields.Role, fields.CrewID, input.Active)
	batch.Queue(grantSitesSQL, userID, fields.SiteIds)
	batch.Queue(`
		WITH removed AS (DELETE FROM user_sites WHERE user_id = $1 AND site_id <> ALL($2) RETURNING site_id, user_id)
		INSERT INTO former_user_sites (site_id, user_id) SELECT site_id, user_id FROM removed ON CONFLICT DO NOTHING`,
		userID, fields.SiteIds)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return translateWriteError(err, userID)
	}
	return nil
}

func propagateUpdate(ctx context.Context, tx pgx.Tx, previous, current api.User) error {
	// The invitation went to the previous address.
	if current.Email != previous.Email || !current.Active {
		if err := identity.RevokeAccessCodes(ctx, tx, current.ID); err != nil {
			return err
		}
	}
	if err := revokeUnauthorizedInvitations(ctx, tx); err != nil {
		return err
	}
	if err := changetracking.SignalReferenceChanged(ctx, tx, slices.Concat(previous.SiteIds, current.SiteIds)...); err != nil {
		return err
	}
	if !current.Active {
		return identity.RevokeSessions(ctx, tx, current.ID)
	}
	return changetracking.SignalAccessChanged(ctx, tx, current.ID)
}

func listChanges(previous, current api.User) []api.AccountEventKind {
	var kinds []api.AccountEventKind
	addIf := func(hasChanged bool, kind api.AccountEventKind) {
		if hasChanged {
			kinds = append(kinds, kind)
		}
	}
	addIf(current.Email != previous.Email || current.DisplayName != previous.DisplayName, api.AccountEventKindDetailsChanged)
	addIf(current.Role != previous.Role, api.AccountEventKindRoleChanged)
	addIf(!reflect.DeepEqual(current.CrewID, previous.CrewID), api.AccountEventKindCrewChanged)
	addIf(!slices.Equal(current.SiteIds, previous.SiteIds), api.AccountEventKindSitesChanged)
	addIf(previous.Active && !current.Active, api.AccountEventKindDeactivated)
	addIf(!previous.Active && current.Active, api.AccountEventKindReactivated)
	return kinds
}
