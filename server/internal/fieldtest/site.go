// Package fieldtest adds a working site to apitest: a turbine, a team and their records.
package fieldtest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/application"
)

// Site is a site in Europe/London with one turbine and three signed-in users.
type Site struct {
	*apitest.Server
	ID         uuid.UUID
	Turbine    api.Turbine
	Supervisor *apitest.Client
	Technician *apitest.Client
	// Colleague is a second technician.
	Colleague *apitest.Client

	t testing.TB
}

// NewSite starts a server with one site.
func NewSite(t testing.TB, configure ...func(*application.Options)) *Site {
	t.Helper()
	return createSite(t, apitest.NewServer(t, configure...), "North Ridge")
}

// CreateOtherSite adds a site that shares only the server.
func (s *Site) CreateOtherSite() *Site {
	s.t.Helper()
	return createSite(s.t, s.Server, "South Bank")
}

// WithTest returns a copy whose users report failures to t, for a subtest that shares the site.
func (s *Site) WithTest(t testing.TB) *Site {
	clone := *s
	clone.t = t
	clone.Supervisor = s.Supervisor.WithTest(t)
	clone.Technician = s.Technician.WithTest(t)
	clone.Colleague = s.Colleague.WithTest(t)
	return &clone
}

// SetTime sets the clock and renews the users' sessions.
func (s *Site) SetTime(now time.Time) {
	s.t.Helper()
	s.Clock.Set(now)
	for _, client := range []*apitest.Client{s.Supervisor, s.Technician, s.Colleague} {
		client.RenewSession()
	}
}

// SetTimezone changes the site's timezone.
func (s *Site) SetTimezone(timezone string) {
	s.t.Helper()
	s.Exec("UPDATE sites SET timezone = $2 WHERE id = $1", s.ID, timezone)
}

// CreateTurbine adds a turbine.
func (s *Site) CreateTurbine(tag string) api.Turbine {
	s.t.Helper()
	input := api.TurbineCreate{ID: uuid.New(), SiteID: s.ID, Tag: tag, Model: "MM92"}
	return apitest.Decode[api.Turbine](s.Supervisor.Post("/turbines", input), http.StatusCreated)
}

func createSite(t testing.TB, server *apitest.Server, name string) *Site {
	t.Helper()
	siteID := server.CreateSite(name, "Europe/London").ID
	site := &Site{
		Server:     server,
		ID:         siteID,
		Supervisor: server.CreateSupervisor(siteID),
		Technician: server.CreateTechnician(siteID),
		Colleague:  server.CreateTechnician(siteID),
		t:          t,
	}
	site.Turbine = site.CreateTurbine("T-01")
	return site
}
