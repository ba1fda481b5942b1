// Package sitetime converts instants to a site's calendar.
package sitetime

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"uptower/internal/database"
)

// LoadLocation returns the site's timezone.
func LoadLocation(ctx context.Context, querier database.Querier, siteID uuid.UUID) (*time.Location, error) {
	var timezone string
	if err := querier.QueryRow(ctx, "SELECT timezone FROM sites WHERE id = $1", siteID).Scan(&timezone); err != nil {
		return nil, fmt.Errorf("read timezone of site %s: %w", siteID, err)
	}
	return time.LoadLocation(timezone)
}

// ConvertToDate returns the calendar date of instant in location. Like every date that comes from
// PostgreSQL or from a request, it is midnight in UTC.
func ConvertToDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// IsSameDay reports whether both instants have the same calendar date in location.
func IsSameDay(first, second time.Time, location *time.Location) bool {
	return ConvertToDate(first, location).Equal(ConvertToDate(second, location))
}
