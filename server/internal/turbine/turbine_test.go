package turbine_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func TestNewTurbineIsTrimmedAndOperating(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	turbine := site.CreateTurbine(" Süd-07 ")

	require.Equal(t, "Süd-07", turbine.Tag)
	require.Equal(t, api.TurbineStatusOperating, turbine.Status)
}

func TestTagIsRequiredAndUniqueWithinItsSite(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	secondPath := "/turbines/" + site.CreateTurbine("T-02").ID.String()
	for tag, expectedCode := range map[string]string{"t-01": "duplicate", " ": "required"} {
		t.Run(expectedCode, func(t *testing.T) {
			supervisor := site.Supervisor.WithTest(t)

			supervisor.Post("/turbines", api.TurbineCreate{ID: uuid.New(), SiteID: site.ID, Tag: tag}).RequireFieldError("tag", expectedCode)
			supervisor.Put(secondPath, api.TurbineUpdate{Tag: tag}).RequireFieldError("tag", expectedCode)
		})
	}
}

func TestSupervisorEditsTurbine(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	response := site.Supervisor.Put("/turbines/"+site.Turbine.ID.String(), api.TurbineUpdate{Tag: "T-01", Model: "V90", Serial: "41877"})

	edited := apitest.Decode[api.Turbine](response, http.StatusOK)
	require.Equal(t, []string{"V90", "41877"}, []string{edited.Model, edited.Serial})
	require.Greater(t, edited.ChangeNumber, site.Turbine.ChangeNumber)
}

func TestTechnicianCannotChangeTheRegister(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	site.Technician.Post("/turbines", api.TurbineCreate{ID: uuid.New(), SiteID: site.ID, Tag: "T-02"}).RequireStatus(http.StatusForbidden)
	site.Technician.Put("/turbines/"+site.Turbine.ID.String(), api.TurbineUpdate{Tag: "T-02"}).RequireStatus(http.StatusForbidden)
}

func TestStatusSetOfflineDoesNotReplaceALaterOne(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	path := "/turbines/" + site.Turbine.ID.String() + "/status"
	site.Colleague.Put(path, api.TurbineStatusUpdate{Status: api.TurbineStatusStopped}).RequireStatus(http.StatusOK)

	response := site.Technician.Put(path, api.TurbineStatusUpdate{Status: api.TurbineStatusOperating, OccurredAt: new(site.Clock.Now().Add(-time.Hour))})

	require.Equal(t, api.TurbineStatusStopped, apitest.Decode[api.Turbine](response, http.StatusOK).Status)
}

func TestListPagesOnlyTheCallersTurbinesByTag(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	otherSite := site.CreateOtherSite()
	third, second := site.CreateTurbine("T-03"), site.CreateTurbine("t-02")

	require.Equal(t, []api.Turbine{site.Turbine, second, third}, fieldtest.ListAll[api.Turbine](site.Technician, "/turbines?limit=2"))
	require.Empty(t, fieldtest.ListAll[api.Turbine](site.Technician, "/turbines?site_id="+otherSite.ID.String()))
}
