package assistant_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/fieldtest"
)

func listMessages(client *apitest.Client, query string) []api.AssistantMessage {
	return fieldtest.ListAll[api.AssistantMessage](client, "/assistant/messages?"+query)
}

func TestListsStoredConversationNewestFirst(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	report := site.CreateReport()
	firstAnswer := askQuestion(site, "Latest work")
	secondAnswer := askQuestion(site, "Open findings")

	messages := listMessages(site.Technician, "limit=3&turbine_id="+site.Turbine.ID.String())

	require.Len(t, messages, 4)
	require.Equal(t, []api.AssistantMessage{secondAnswer, firstAnswer}, []api.AssistantMessage{messages[0], messages[2]})
	require.Equal(t, []string{"Open findings", "Latest work"}, []string{messages[1].Text, messages[3].Text})
	require.Equal(t, &report.ReferenceNumber, messages[2].Citations[0].ReferenceNumber)
}

func TestConversationBelongsToOneUserAndTurbine(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	askQuestion(site, "Latest work")

	require.Empty(t, listMessages(site.Technician, ""))
	require.Empty(t, listMessages(site.Supervisor, "turbine_id="+site.Turbine.ID.String()))
}
