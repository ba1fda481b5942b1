package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/identity"
)

const sessionLifetime = 12 * time.Hour

// Authenticate returns the caller of a session token with their current role and sites, or a 401.
func (s *Service) Authenticate(ctx context.Context, token string) (access.Caller, error) {
	claims, err := s.parseToken(token)
	if err != nil || !claims.SecondFactor {
		return access.Caller{}, errUnauthorized
	}
	caller := access.Caller{UserID: claims.UserID, SessionID: claims.TokenID}
	err = s.Pool.QueryRow(ctx, `
		SELECT users.display_name, users.role, users.crew_id, sessions.expires_at,
			ARRAY(SELECT site_id FROM user_sites WHERE user_id = users.id)
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = $1 AND users.id = $2 AND sessions.expires_at > $3 AND users.active`,
		caller.SessionID, caller.UserID, s.Now(),
	).Scan(&caller.DisplayName, &caller.Role, &caller.CrewID, &caller.SessionExpiresAt, &caller.SiteIDs)
	if errors.Is(err, pgx.ErrNoRows) {
		return access.Caller{}, errUnauthorized
	}
	if err != nil {
		return access.Caller{}, fmt.Errorf("read session of user %s: %w", caller.UserID, err)
	}
	return caller, nil
}

// StartSession creates a session. It checks no credential: the caller must have checked both.
func (s *Service) StartSession(ctx context.Context, querier database.Querier, userID uuid.UUID) (api.Session, error) {
	// A JWT's expiry has whole seconds.
	sessionID, expiresAt := uuid.New(), s.Now().Add(sessionLifetime).Truncate(time.Second)
	_, err := querier.Exec(ctx, `INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)`,
		sessionID, userID, expiresAt)
	if err != nil {
		return api.Session{}, fmt.Errorf("create session of user %s: %w", userID, err)
	}
	return s.buildSession(ctx, querier, userID, sessionID, expiresAt)
}

// RefreshSession returns a new token and the current user, with the original expiry.
func (s *Service) RefreshSession(ctx context.Context, caller access.Caller) (api.Session, error) {
	return s.buildSession(ctx, s.Pool, caller.UserID, caller.SessionID, caller.SessionExpiresAt)
}

// LogOut ends the caller's session and closes its WebSocket.
func (s *Service) LogOut(ctx context.Context, caller access.Caller) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, caller.SessionID); err != nil {
			return fmt.Errorf("delete session of user %s: %w", caller.UserID, err)
		}
		return changetracking.SignalAccessChanged(ctx, tx, caller.UserID)
	})
}

func (s *Service) buildSession(ctx context.Context, querier database.Querier, userID, sessionID uuid.UUID, expiresAt time.Time) (api.Session, error) {
	user, err := identity.GetUser(ctx, querier, userID)
	if err != nil {
		return api.Session{}, err
	}
	token, err := s.signToken(tokenClaims{TokenID: sessionID, UserID: userID, SecondFactor: true}, expiresAt)
	return api.Session{Token: token, ExpiresAt: expiresAt, ServerTime: s.Now(), User: user}, err
}
