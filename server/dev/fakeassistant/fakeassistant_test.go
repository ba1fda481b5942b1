package fakeassistant_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/dev/fakeassistant"
	"uptower/internal/apitest"
	"uptower/internal/application"
	"uptower/internal/fieldtest"
)

func TestCitesTheNewestReports(t *testing.T) {
	site := fieldtest.NewSite(t, func(options *application.Options) { options.AssistantProvider = fakeassistant.Provider{} })
	olderID, newerID := site.CreateRepair(fieldtest.Repair{DaysAgo: 2}), site.CreateRepair(fieldtest.Repair{DaysAgo: 1})
	site.CreateFailedInspection()

	response := site.Technician.Post("/assistant/ask", api.AssistantQuestion{Question: "Anything?"})

	require.Equal(t, []uuid.UUID{newerID, olderID}, apitest.Decode[api.AssistantMessage](response, http.StatusOK).CitedIds)
}
