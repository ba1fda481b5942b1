// Package sitetime converts instants to a site's calendar.
package sitetime

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"uptower/internal/database"
	"uptower/internal/problem"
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

// RequireOpenDay returns a 422 unless a change occurred on the site's date of writtenAt. Judging by
// occurredAt accepts, the next morning, an edit that was made offline before midnight.
func RequireOpenDay(ctx context.Context, querier database.Querier, siteID uuid.UUID, writtenAt, occurredAt time.Time) error {
	location, err := LoadLocation(ctx, querier, siteID)
	if err != nil {
		return err
	}
	if !ConvertToDate(writtenAt, location).Equal(ConvertToDate(occurredAt, location)) {
		return problem.Invalid("occurred_at", "day_closed")
	}
	return nil
}

// ResolveLocalTime returns the instant at which the clock in location shows minuteOfDay on date.
// It follows the app at a daylight-saving change: a repeated time is its first occurrence, and a
// skipped time moves forward. time.Date guarantees neither.
func ResolveLocalTime(date time.Time, minuteOfDay int, location *time.Location) time.Time {
	getOffset := func(instant time.Time) time.Duration {
		_, offsetSeconds := instant.In(location).Zone()
		return time.Duration(offsetSeconds) * time.Second
	}
	wallClock := date.Add(time.Duration(minuteOfDay) * time.Minute)
	previousOffset, nextOffset := getOffset(wallClock.AddDate(0, 0, -1)), getOffset(wallClock.AddDate(0, 0, 1))
	isValidOffset := func(offset time.Duration) bool { return getOffset(wallClock.Add(-offset)) == offset }
	if !isValidOffset(previousOffset) && isValidOffset(nextOffset) {
		return wallClock.Add(-nextOffset)
	}
	return wallClock.Add(-previousOffset)
}
