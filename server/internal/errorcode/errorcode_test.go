package errorcode_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func listDefinitions(client *apitest.Client) []api.ErrorCodeDefinition {
	return apitest.Decode[api.ReferenceData](client.Get("/reference-data"), http.StatusOK).ErrorCodes
}

func TestStoresCodeInUpperCaseAndTrimsText(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	created := site.DefineErrorCode(" MM92 ", "e-104", " Battery low ")

	expected := api.ErrorCodeDefinition{ID: created.ID, Model: "MM92", Code: "E-104", Description: "Battery low"}
	require.Equal(t, []api.ErrorCodeDefinition{expected}, listDefinitions(site.Supervisor))
}

func TestTechnicianGetsOnlyModelsAtTheirSites(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	ownModel := site.DefineErrorCode("mm92", "20", "Manual stop")
	site.DefineErrorCode("V90", "20", "Generator cut in")

	require.Equal(t, []api.ErrorCodeDefinition{ownModel}, listDefinitions(site.Technician))
}

func TestUpdateSignalsDevices(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	definition := site.DefineErrorCode("MM92", "E-104", "Battery low")
	signals := fieldtest.OpenSignals(t, site.URL, site.Technician.Token)
	definition.Description = "Pitch battery voltage low"

	site.Supervisor.Put("/error-codes/"+definition.ID.String(), definition).RequireStatus(http.StatusOK)

	signals.RequireSignal(api.SignalTypeReferenceChanged)
	require.Equal(t, []api.ErrorCodeDefinition{definition}, listDefinitions(site.Technician))
}

func TestDeletesDefinition(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	definition := site.DefineErrorCode("MM92", "E-104", "Battery low")

	site.Supervisor.Delete("/error-codes/" + definition.ID.String()).RequireStatus(http.StatusNoContent)

	require.Empty(t, listDefinitions(site.Supervisor))
}

func TestRefusesInvalidWrites(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	definition := site.DefineErrorCode("MM92", "E-104", "Battery low")

	t.Run("a code that the model has in another case", func(t *testing.T) {
		duplicate := api.ErrorCodeDefinition{ID: uuid.New(), Model: "mm92", Code: "e-104", Description: "Other"}
		site.Supervisor.WithTest(t).Post("/error-codes", duplicate).RequireFieldError("code", "duplicate")
	})
	t.Run("a blank description", func(t *testing.T) {
		blank := api.ErrorCodeDefinition{ID: uuid.New(), Model: "MM92", Code: "E-105", Description: " "}
		site.Supervisor.WithTest(t).Post("/error-codes", blank).RequireFieldError("description", "required")
	})
	t.Run("an unknown entry", func(t *testing.T) {
		supervisor, path := site.Supervisor.WithTest(t), "/error-codes/"+uuid.NewString()
		supervisor.Put(path, definition).RequireStatus(http.StatusNotFound)
		supervisor.Delete(path).RequireStatus(http.StatusNotFound)
	})
	t.Run("a technician", func(t *testing.T) {
		technician, path := site.Technician.WithTest(t), "/error-codes/"+definition.ID.String()
		technician.Put(path, definition).RequireStatus(http.StatusForbidden)
		technician.Delete(path).RequireStatus(http.StatusForbidden)
	})
}
