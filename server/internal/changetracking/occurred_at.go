package changetracking

import "time"

// ResolveOccurredAt returns when the user acted. It is now when the device sent no time, or one
// in the future, because a wrong clock must not cost the user their work.
func ResolveOccurredAt(occurredAt *time.Time, now time.Time) time.Time {
	if occurredAt == nil || occurredAt.After(now) {
		return NormalizeInstant(now)
	}
	return NormalizeInstant(*occurredAt)
}

// NormalizeInstant returns instant as PostgreSQL returns it: in UTC, to the microsecond.
func NormalizeInstant(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}
