package apitest

import (
	"crypto/rand"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/pquerna/otp/totp"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"uptower/api"
	"uptower/internal/fixture"
)

// Test users share one password, because even the cheapest hash is slow under the race detector.
var (
	userPassword     = rand.Text()
	hashUserPassword = sync.OnceValues(func() ([]byte, error) {
		return bcrypt.GenerateFromPassword([]byte(userPassword), bcrypt.MinCost)
	})
)

// CreateSite inserts a site.
func (s *Server) CreateSite(name, timezone string) api.Site {
	s.t.Helper()
	site := api.Site{ID: uuid.New(), Name: name, Timezone: timezone}
	s.Exec(`INSERT INTO sites (id, name, timezone) VALUES ($1, $2, $3)`, site.ID, name, timezone)
	return site
}

// CreateCrew inserts a crew and moves members into it.
func (s *Server) CreateCrew(siteID uuid.UUID, name string, members ...*Client) api.Crew {
	s.t.Helper()
	crew := api.Crew{ID: uuid.New(), SiteID: siteID, Name: name}
	s.Exec(`INSERT INTO crews (id, site_id, name) VALUES ($1, $2, $3)`, crew.ID, siteID, name)
	for _, member := range members {
		s.Exec(`UPDATE users SET crew_id = $2 WHERE id = $1`, member.ID, crew.ID)
		member.CrewID = &crew.ID
	}
	return crew
}

// CreateSupervisor returns the signed-in client of a new, enrolled supervisor.
func (s *Server) CreateSupervisor(siteIDs ...uuid.UUID) *Client {
	s.t.Helper()
	return s.createUser(api.RoleSupervisor, siteIDs)
}

// CreateTechnician returns the signed-in client of a new, enrolled technician.
func (s *Server) CreateTechnician(siteIDs ...uuid.UUID) *Client {
	s.t.Helper()
	return s.createUser(api.RoleTechnician, siteIDs)
}

// SignIn returns a client of this server with a new session, without the sign-in requests.
func (s *Server) SignIn(user fixture.User) *Client {
	s.t.Helper()
	client := s.NewClient("")
	client.User, client.server = user, s
	client.RenewSession()
	return client
}

// RenewSession replaces Token with that of a session that starts at the clock's current time.
func (c *Client) RenewSession() {
	c.t.Helper()
	session, err := c.server.Application.Auth.StartSession(c.t.Context(), c.server.Pool, c.ID)
	require.NoError(c.t, err)
	c.Token = session.Token
}

// GenerateTOTPCode returns the code that the user's authenticator shows at instant.
func (c *Client) GenerateTOTPCode(instant time.Time) string {
	c.t.Helper()
	code, err := totp.GenerateCode(c.TOTPSecret, instant)
	require.NoError(c.t, err)
	return code
}

func (s *Server) createUser(role api.Role, siteIDs []uuid.UUID) *Client {
	s.t.Helper()
	userID := uuid.New()
	user := fixture.User{
		ID:          userID,
		Email:       fmt.Sprintf("%s-%.8s@example.com", role, userID),
		DisplayName: fmt.Sprintf("Test %s %.8s", role, userID),
		Role:        role,
		SiteIDs:     siteIDs,
		Password:    userPassword,
		TOTPSecret:  rand.Text(),
	}
	passwordHash, err := hashUserPassword()
	require.NoError(s.t, err)
	require.NoError(s.t, fixture.InsertUser(s.t.Context(), s.Pool, s.keys, user, passwordHash))
	return s.SignIn(user)
}
