package apitest

import (
	"sync"
	"time"
)

// Clock changes only when a test sets or advances it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a clock at 2026-06-15 12:00 UTC.
func NewClock() *Clock {
	return &Clock{now: time.Date(2026, time.June, 15, 12, 0, 0, 0, time.UTC)}
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set changes the time.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance adds duration to the time.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
