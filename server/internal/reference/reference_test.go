package reference_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
)

func TestETagMatchesUntilTheDataChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	site := server.CreateSite("Harrow Fell", "Europe/London")
	technician := server.CreateTechnician(site.ID)
	conditionalClient := technician.WithHeader("If-None-Match", technician.Get("/reference-data").Header.Get("ETag"))
	conditionalClient.Get("/reference-data").RequireStatus(http.StatusNotModified)

	crew := server.CreateCrew(site.ID, "Blades")

	data := apitest.Decode[api.ReferenceData](conditionalClient.Get("/reference-data"), http.StatusOK)
	require.Equal(t, []api.Crew{crew}, data.Crews)
}

func TestPeopleIncludeSomeoneWhoHasLeftTheSite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	site, otherSite := server.CreateSite("Harrow Fell", "Europe/London"), server.CreateSite("Coyote Bluff", "America/Chicago")
	formerColleague := server.CreateTechnician(site.ID)
	server.CreateSupervisor(site.ID, otherSite.ID).Put("/users/"+formerColleague.ID.String(), api.UserUpdate{
		Email: formerColleague.Email, DisplayName: "Ana Reyes", Role: api.RoleTechnician, SiteIds: []uuid.UUID{otherSite.ID}, Active: true,
	}).RequireStatus(http.StatusOK)

	data := apitest.Decode[api.ReferenceData](server.CreateTechnician(site.ID).Get("/reference-data"), http.StatusOK)

	require.Contains(t, data.People, api.Person{
		ID: formerColleague.ID, DisplayName: "Ana Reyes", Role: api.RoleTechnician, SiteIds: []uuid.UUID{}, Active: true,
	})
}
