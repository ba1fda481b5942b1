// Package access describes the authenticated caller and checks their role and sites.
package access

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/problem"
)

// Caller is read from the database for every request, never from the token.
type Caller struct {
	UserID           uuid.UUID
	DisplayName      string
	Role             api.Role
	CrewID           *uuid.UUID
	SiteIDs          []uuid.UUID
	SessionID        uuid.UUID
	SessionExpiresAt time.Time
}

// IsSupervisor reports whether the caller has the supervisor role.
func (c Caller) IsSupervisor() bool {
	return c.Role == api.RoleSupervisor
}

// HasSite reports whether the caller has access to the site.
func (c Caller) HasSite(siteID uuid.UUID) bool {
	return slices.Contains(c.SiteIDs, siteID)
}

// HasAllSites reports whether the caller has access to each of the sites.
func (c Caller) HasAllSites(siteIDs []uuid.UUID) bool {
	return !slices.ContainsFunc(siteIDs, func(siteID uuid.UUID) bool { return !c.HasSite(siteID) })
}

// RequireSupervisor returns a 403 for any other role.
func (c Caller) RequireSupervisor() error {
	if !c.IsSupervisor() {
		return problem.Forbidden("the operation requires the supervisor role")
	}
	return nil
}

// RequireSite returns a 404 for another site, so that its existence stays hidden.
func (c Caller) RequireSite(siteID uuid.UUID) error {
	if !c.HasSite(siteID) {
		return problem.NotFound("site")
	}
	return nil
}

// FilterSites applies an optional site_id filter to the caller's sites. The result is empty for
// another site.
func (c Caller) FilterSites(siteID *uuid.UUID) []uuid.UUID {
	switch {
	case siteID == nil:
		return c.SiteIDs
	case c.HasSite(*siteID):
		return []uuid.UUID{*siteID}
	default:
		return []uuid.UUID{}
	}
}
