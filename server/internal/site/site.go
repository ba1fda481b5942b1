// Package site manages sites and their crews.
package site

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
)

// It excludes names such as "Local", "posix/UTC" and "CET", which Go, PostgreSQL and the phones do
// not all interpret alike.
var timezonePattern = regexp.MustCompile(`^(UTC|[A-Z][A-Za-z]+/.+)$`)

// List pages the caller's sites, by name.
func List(ctx context.Context, querier database.Querier, caller access.Caller, request database.PageRequest) (page database.Page[api.Site], err error) {
	lastID, err := database.DecodeCursor[uuid.UUID](request.Cursor)
	if err != nil {
		return page, err
	}
	sites, err := database.QueryAll(ctx, querier, pgx.RowToStructByName[api.Site], `
		SELECT id, name, timezone FROM sites
		WHERE id = ANY($1) AND ($2::uuid IS NULL OR (lower(name), id) > (SELECT lower(name), id FROM sites WHERE id = $2))
		ORDER BY lower(name), id LIMIT $3`, caller.SiteIDs, lastID, request.Limit+1)
	if err != nil {
		return page, fmt.Errorf("list sites: %w", err)
	}
	return database.BuildPage(sites, request.Limit, func(site api.Site) uuid.UUID { return site.ID })
}

// Create adds a site and grants it to the caller.
func Create(ctx context.Context, tx pgx.Tx, caller access.Caller, input api.Site) (api.Site, error) {
	if err := caller.RequireSupervisor(); err != nil {
		return api.Site{}, err
	}
	site, err := CreateAsOperator(ctx, tx, input)
	if err != nil {
		return site, err
	}
	if _, err := tx.Exec(ctx, `INSERT INTO user_sites (user_id, site_id) VALUES ($1, $2)`, caller.UserID, site.ID); err != nil {
		return site, fmt.Errorf("grant site %s: %w", site.ID, err)
	}
	return site, changetracking.SignalAccessChanged(ctx, tx, caller.UserID)
}

// CreateAsOperator adds a site that nobody has yet.
func CreateAsOperator(ctx context.Context, tx pgx.Tx, input api.Site) (api.Site, error) {
	site, err := validateSite(ctx, tx, input)
	if err != nil {
		return site, err
	}
	if _, err := tx.Exec(ctx, `INSERT INTO sites (id, name, timezone) VALUES ($1, $2, $3)`, site.ID, site.Name, site.Timezone); err != nil {
		return site, fmt.Errorf("create site %s: %w", site.ID, err)
	}
	return site, nil
}

// Update changes a site's name and timezone.
func Update(ctx context.Context, tx pgx.Tx, caller access.Caller, siteID uuid.UUID, input api.SiteUpdate) (api.Site, error) {
	if err := requireSiteSupervisor(caller, siteID); err != nil {
		return api.Site{}, err
	}
	site, err := validateSite(ctx, tx, api.Site{ID: siteID, Name: input.Name, Timezone: input.Timezone})
	if err != nil {
		return site, err
	}
	if _, err := tx.Exec(ctx, `UPDATE sites SET name = $2, timezone = $3 WHERE id = $1`, site.ID, site.Name, site.Timezone); err != nil {
		return site, fmt.Errorf("update site %s: %w", site.ID, err)
	}
	return site, changetracking.SignalReferenceChanged(ctx, tx, site.ID)
}

func requireSiteSupervisor(caller access.Caller, siteID uuid.UUID) error {
	if err := caller.RequireSupervisor(); err != nil {
		return err
	}
	return caller.RequireSite(siteID)
}

// validateSite returns the site as it is stored. Both Go and SQL convert site times, so both must
// know the timezone.
func validateSite(ctx context.Context, querier database.Querier, site api.Site) (api.Site, error) {
	site.Name = strings.TrimSpace(site.Name)
	isKnownToDatabase, err := database.QueryOne(ctx, querier, pgx.RowTo[bool],
		`SELECT EXISTS (SELECT FROM pg_timezone_names WHERE name = $1)`, site.Timezone)
	if err != nil {
		return site, fmt.Errorf("look up timezone %q: %w", site.Timezone, err)
	}
	var fieldErrors problem.FieldErrors
	fieldrecord.ValidateRequiredText(&fieldErrors, "name", site.Name)
	if _, err := time.LoadLocation(site.Timezone); err != nil || !isKnownToDatabase || !timezonePattern.MatchString(site.Timezone) {
		fieldErrors.Add("timezone", "invalid")
	}
	return site, fieldErrors.Err()
}
