package retrieval

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/internal/access"
	"uptower/internal/assistant/question"
	"uptower/internal/database"
)

// maxNamedTurbineCount is the most turbines that a location lists by name.
const maxNamedTurbineCount = 3

// fleet is the turbines at the caller's sites.
type fleet struct {
	turbines     []question.Turbine
	turbinesByID map[uuid.UUID]*question.Turbine
	tagCounts    map[string]int
	siteNames    map[uuid.UUID]string
}

func loadFleet(ctx context.Context, querier database.Querier, caller access.Caller) (fleet, error) {
	turbines, err := database.QueryAll(ctx, querier, pgx.RowToStructByName[question.Turbine], `
		SELECT turbines.id, tag, model, site_id, sites.name AS site_name, timezone
		FROM turbines JOIN sites ON sites.id = site_id
		WHERE site_id = ANY($1) ORDER BY sites.name, tag`, caller.SiteIDs)
	if err != nil {
		return fleet{}, fmt.Errorf("list turbines of user %s: %w", caller.UserID, err)
	}
	result := fleet{turbines: turbines, turbinesByID: map[uuid.UUID]*question.Turbine{}, tagCounts: map[string]int{}, siteNames: map[uuid.UUID]string{}}
	for index, turbine := range turbines {
		result.turbinesByID[turbine.ID] = &turbines[index]
		result.tagCounts[turbine.Tag]++
		result.siteNames[turbine.SiteID] = turbine.SiteName
	}
	return result, nil
}

// formatTurbineName adds the site to a tag that several of the caller's sites use.
func (f fleet) formatTurbineName(id uuid.UUID) string {
	turbine := f.turbinesByID[id]
	if f.tagCounts[turbine.Tag] > 1 {
		return turbine.Tag + " (" + turbine.SiteName + ")"
	}
	return turbine.Tag
}

func (f fleet) formatLocation(scope question.Scope) string {
	switch {
	case scope.Elsewhere:
		return strings.Join(strings.Fields("on other "+f.turbinesByID[scope.TurbineIDs[0]].Model+" turbines"), " ")
	case len(scope.TurbineIDs) > maxNamedTurbineCount:
		return fmt.Sprintf("on %d turbines", len(scope.TurbineIDs))
	case len(scope.TurbineIDs) > 0:
		names := make([]string, len(scope.TurbineIDs))
		for index, id := range scope.TurbineIDs {
			names[index] = f.formatTurbineName(id)
		}
		return "on " + strings.Join(names, " and ")
	case scope.SiteID != nil:
		return "at " + f.siteNames[*scope.SiteID]
	case len(f.siteNames) == 1:
		return "at " + f.turbines[0].SiteName
	default:
		return "at your sites"
	}
}

// listModels returns the models within scope, in lower case.
func (f fleet) listModels(scope question.Scope) []string {
	var models []string
	for _, turbine := range f.turbines {
		if (scope.SiteID == nil || turbine.SiteID == *scope.SiteID) && (len(scope.TurbineIDs) == 0 || slices.Contains(scope.TurbineIDs, turbine.ID)) {
			models = append(models, strings.ToLower(turbine.Model))
		}
	}
	return slices.Compact(slices.Sorted(slices.Values(models)))
}

// convertToSiteTime uses the turbine's timezone, or the first site's when turbine is nil.
func (f fleet) convertToSiteTime(instant time.Time, turbine *question.Turbine) (time.Time, error) {
	if len(f.turbines) == 0 {
		return instant, nil
	}
	if turbine == nil {
		turbine = &f.turbines[0]
	}
	location, err := time.LoadLocation(turbine.Timezone)
	if err != nil {
		return instant, fmt.Errorf("load timezone of site %s: %w", turbine.SiteID, err)
	}
	return instant.In(location), nil
}
