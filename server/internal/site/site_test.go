package site_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
)

func startServerWithSupervisor(t *testing.T) (*apitest.Server, api.Site, *apitest.Client) {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	site := server.CreateSite("Harrow Fell", "Europe/London")
	return server, site, server.CreateSupervisor(site.ID)
}

func TestCreatedSiteIsGrantedToItsCreator(t *testing.T) {
	_, existingSite, supervisor := startServerWithSupervisor(t)
	newSite := api.Site{ID: uuid.New(), Name: "Coyote Bluff", Timezone: "America/Chicago"}

	supervisor.Post("/sites", newSite).RequireStatus(http.StatusCreated)

	firstPage := apitest.Decode[api.SiteList](supervisor.Get("/sites?limit=1"), http.StatusOK)
	secondPage := apitest.Decode[api.SiteList](supervisor.Get("/sites?cursor="+*firstPage.NextCursor), http.StatusOK)
	require.Equal(t, []api.Site{newSite, existingSite}, append(firstPage.Items, secondPage.Items...))
}

func TestUpdateChangesNameAndTimezone(t *testing.T) {
	_, site, supervisor := startServerWithSupervisor(t)

	supervisor.Put("/sites/"+site.ID.String(), api.SiteUpdate{Name: " Süd ", Timezone: "Europe/Berlin"}).RequireStatus(http.StatusOK)

	sites := apitest.Decode[api.SiteList](supervisor.Get("/sites"), http.StatusOK).Items
	require.Equal(t, []api.Site{{ID: site.ID, Name: "Süd", Timezone: "Europe/Berlin"}}, sites)
}

func TestTimezoneMustBeAnIANAName(t *testing.T) {
	_, site, supervisor := startServerWithSupervisor(t)

	for _, timezone := range []string{"Europe/Atlantis", "Local", "CET", "+02:00", "Europe/../UTC"} {
		supervisor.Put("/sites/"+site.ID.String(), api.SiteUpdate{Name: site.Name, Timezone: timezone}).
			RequireFieldError("timezone", "invalid")
	}
}

func TestCrewNameIsUniqueWithinItsSiteIgnoringCase(t *testing.T) {
	server, site, supervisor := startServerWithSupervisor(t)
	server.CreateCrew(site.ID, "Blades")
	otherCrew := server.CreateCrew(site.ID, "Gearbox")

	supervisor.Post("/crews", api.Crew{ID: uuid.New(), SiteID: site.ID, Name: "blades "}).RequireFieldError("name", "duplicate")
	supervisor.Put("/crews/"+otherCrew.ID.String(), api.CrewUpdate{Name: "BLADES"}).RequireFieldError("name", "duplicate")
}

func TestOnlyAnActiveMemberBlocksDeletingACrew(t *testing.T) {
	server, site, supervisor := startServerWithSupervisor(t)
	member := server.CreateTechnician(site.ID)
	path := "/crews/" + server.CreateCrew(site.ID, "Blades", member).ID.String()
	supervisor.Delete(path).RequireFieldError("id", "has_members")

	server.Exec(`UPDATE users SET active = false WHERE id = $1`, member.ID)

	supervisor.Delete(path).RequireStatus(http.StatusNoContent)
	require.Zero(t, server.CountRows("crews"))
}

func TestUnfinishedTaskBlocksDeletingACrew(t *testing.T) {
	server, site, supervisor := startServerWithSupervisor(t)
	crew, turbineID := server.CreateCrew(site.ID, "Blades"), uuid.New()
	supervisor.Post("/turbines", api.TurbineCreate{ID: turbineID, SiteID: site.ID, Tag: "T-01"}).RequireStatus(http.StatusCreated)
	supervisor.Post("/tasks", api.TaskCreate{
		ID: uuid.New(), TurbineID: turbineID, CrewID: &crew.ID, Title: "Inspect blades",
		Priority: api.TaskPriorityNormal, DueDate: api.CalendarDate{Time: server.Clock.Now()},
	}).RequireStatus(http.StatusCreated)

	supervisor.Delete("/crews/"+crew.ID.String()).RequireFieldError("id", "has_tasks")
}
