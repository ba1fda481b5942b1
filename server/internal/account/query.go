// Package account lets supervisors and the operator administer accounts.
package account

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/identity"
	"uptower/internal/problem"
)

// selectAccounts takes the caller's sites as $1 and the current time as $2.
const selectAccounts = `
	SELECT ` + identity.UserColumns + `, password_hash IS NULL AS invitation_pending, last_signed_in_at,
		(SELECT count(*) FROM sessions WHERE user_id = users.id AND expires_at > $2) AS session_count,
		(SELECT locked_until FROM sign_in_failures WHERE email = users.email AND locked_until > $2) AS locked_until
	FROM users
	WHERE users.id IN (SELECT user_id FROM user_sites WHERE site_id = ANY($1))`

type accountRow struct {
	api.User
	InvitationPending bool
	LastSignedInAt    *time.Time
	SessionCount      int
	LockedUntil       *time.Time
}

// List pages the accounts that share a site with the caller, by name.
func List(ctx context.Context, querier database.Querier, caller access.Caller, request database.PageRequest, now time.Time) (page database.Page[api.Account], err error) {
	if err := caller.RequireSupervisor(); err != nil {
		return page, err
	}
	// The cursor holds no name, because an encoded name could exceed its length limit.
	lastID, err := database.DecodeCursor[uuid.UUID](request.Cursor)
	if err != nil {
		return page, err
	}
	accounts, err := database.QueryAll(ctx, querier, newAccountScanner(caller), selectAccounts+`
		AND ($3::uuid IS NULL OR (lower(display_name), id) > (SELECT lower(display_name), id FROM users WHERE id = $3))
		ORDER BY lower(display_name), id LIMIT $4`, caller.SiteIDs, now, lastID, request.Limit+1)
	if err != nil {
		return page, fmt.Errorf("list accounts: %w", err)
	}
	return database.BuildPage(accounts, request.Limit, func(account api.Account) uuid.UUID { return account.User.ID })
}

// Get returns an account that shares a site with the caller.
func Get(ctx context.Context, querier database.Querier, caller access.Caller, userID uuid.UUID, now time.Time) (api.Account, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.Account{}, err
	}
	account, err := database.QueryOne(ctx, querier, newAccountScanner(caller),
		selectAccounts+` AND id = $3`, caller.SiteIDs, now, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return account, problem.NotFound("account")
	}
	if err != nil {
		return account, fmt.Errorf("get account %s: %w", userID, err)
	}
	return account, nil
}

// ListEvents pages an account's audit trail, newest first.
func ListEvents(ctx context.Context, querier database.Querier, caller access.Caller, userID uuid.UUID, request database.PageRequest, now time.Time) (page database.Page[api.AccountEvent], err error) {
	if _, err := Get(ctx, querier, caller, userID, now); err != nil {
		return page, err
	}
	lastID, err := database.DecodeCursor[uuid.UUID](request.Cursor)
	if err != nil {
		return page, err
	}
	events, err := database.QueryAll(ctx, querier, pgx.RowToStructByName[api.AccountEvent], `
		SELECT events.id, kind, at, users.display_name AS by_user_name
		FROM account_events AS events LEFT JOIN users ON users.id = events.by_user
		WHERE user_id = $1
			AND ($2::uuid IS NULL OR sequence_number < (SELECT sequence_number FROM account_events WHERE id = $2))
		ORDER BY sequence_number DESC LIMIT $3`, userID, lastID, request.Limit+1)
	if err != nil {
		return page, fmt.Errorf("list events of account %s: %w", userID, err)
	}
	return database.BuildPage(events, request.Limit, func(event api.AccountEvent) uuid.UUID { return event.ID })
}

// newAccountScanner omits the sites that the caller does not have.
func newAccountScanner(caller access.Caller) pgx.RowToFunc[api.Account] {
	return func(collectableRow pgx.CollectableRow) (api.Account, error) {
		row, err := pgx.RowToStructByName[accountRow](collectableRow)
		isAdministrable := caller.HasAllSites(row.SiteIds)
		row.SiteIds = slices.DeleteFunc(row.SiteIds, func(siteID uuid.UUID) bool { return !caller.HasSite(siteID) })
		return api.Account{
			User:              row.User,
			Administrable:     isAdministrable,
			InvitationPending: row.InvitationPending,
			LastSignedInAt:    row.LastSignedInAt,
			SessionCount:      row.SessionCount,
			LockedUntil:       row.LockedUntil,
		}, err
	}
}
