package systemtest

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/internal/apitest"
)

func TestEveryOperationEnforcesAccess(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherSiteID := server.CreateSite("Coyote Bluff", "America/Chicago").ID
	otherSite := &scenario{supervisor: server.CreateSupervisor(otherSiteID), technician: server.CreateTechnician(otherSiteID)}
	readSnapshot := newSnapshotReader(t, server.Pool)

	runForEachOperation(t, func(t *testing.T, operation operation) {
		site := createScenario(t, server)
		validRequest := operation.prepareRequest(site)
		for _, refusal := range listExpectedRefusals(operation, site, otherSite) {
			expectedSnapshot := readSnapshot(t)
			response := operation.sendRequest(refusal.client.WithTest(t), validRequest)
			require.Contains(t, refusal.statuses, response.Status, "%s: %.300s", refusal.name, response.Body)
			require.Equal(t, expectedSnapshot, readSnapshot(t), "%s changed the database", refusal.name)
		}

		// The same request succeeds for the right caller, so nothing else caused the refusals.
		if operation.token == noToken {
			validRequest.client = validRequest.client.WithToken("")
		}
		response := operation.sendRequest(validRequest.client, validRequest)
		require.Less(t, response.Status, http.StatusMultipleChoices, "%.300s", response.Body)

		if operation.site == filtered {
			siteDataPattern := regexp.MustCompile(privateText + "|" + site.siteID.String() + "|" + site.technician.ID.String())
			require.Regexp(t, siteDataPattern, string(response.Body))
			otherResponse := operation.sendRequest(otherSite.supervisor.WithTest(t), validRequest)
			otherResponse.RequireStatus(http.StatusOK)
			require.NotRegexp(t, siteDataPattern, string(otherResponse.Body))
		}
	})
}

type expectedRefusal struct {
	name     string
	client   *apitest.Client
	statuses []int
}

func listExpectedRefusals(operation operation, site, otherSite *scenario) []expectedRefusal {
	var refusals []expectedRefusal
	addRefusal := func(name string, client *apitest.Client, statuses ...int) {
		refusals = append(refusals, expectedRefusal{name, client, statuses})
	}
	if operation.token != noToken {
		addRefusal("no token", site.NewClient(""), http.StatusUnauthorized)
	}
	if operation.token == sessionToken {
		addRefusal("pre-2FA token", site.supervisor.PassPasswordStep(), http.StatusUnauthorized)
	}
	if operation.token == passwordToken {
		addRefusal("session token", site.technician, http.StatusUnauthorized)
	}
	if operation.role == supervisorOnly {
		addRefusal("technician", site.technician, http.StatusForbidden)
	}
	if operation.role == ownerOnly {
		// It is a 404 where the caller may not read the record either.
		addRefusal("colleague", site.CreateTechnician(site.siteID), http.StatusForbidden, http.StatusNotFound)
		addRefusal("supervisor", site.supervisor, http.StatusForbidden, http.StatusNotFound)
	}
	if operation.site == notFound {
		addRefusal("supervisor of another site", otherSite.supervisor, http.StatusNotFound)
	}
	if operation.site == notFound && operation.role != supervisorOnly {
		addRefusal("technician of another site", otherSite.technician, http.StatusNotFound)
	}
	return refusals
}
