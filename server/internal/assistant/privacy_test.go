package assistant_test

import (
	"context"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/apitest"
	"uptower/internal/application"
	"uptower/internal/assistant/provider"
	"uptower/internal/fieldtest"
)

type providerFunc func(ctx context.Context, request provider.Request) (provider.Answer, error)

func (f providerFunc) Answer(ctx context.Context, request provider.Request) (provider.Answer, error) {
	return f(ctx, request)
}

func useProvider(answer providerFunc) func(*application.Options) {
	return func(options *application.Options) { options.AssistantProvider = answer }
}

// echoRequest adds everything that a provider receives to the default answer.
func echoRequest(ctx context.Context, request provider.Request) (provider.Answer, error) {
	encodedRequest, err := json.Marshal(request)
	if err != nil {
		return provider.Answer{}, err
	}
	answer, err := provider.RecordComposer{}.Answer(ctx, request)
	answer.Text += string(encodedRequest)
	return answer, err
}

func TestOtherSitesDraftsAndDayLogsReachNeitherAnswerNorProvider(t *testing.T) {
	t.Parallel()
	const secretText = "Pitch battery classified"
	site := fieldtest.NewSite(t, useProvider(echoRequest))
	otherSite, template := site.CreateOtherSite(), site.CreateTemplate()
	hiddenValues := []string{"classified", "South Bank", otherSite.Turbine.ID.String()}
	for status, author := range map[api.SubmissionStatus]*fieldtest.Site{api.SubmissionStatusDraft: site, api.SubmissionStatusSubmitted: otherSite} {
		report := author.CreateReport(func(input *api.ReportCreate) { input.Status, input.Problem = status, secretText })
		inspection := author.CreateInspection(template, func(input *api.InspectionCreate) {
			input.Status, input.Results[0].Result, input.Results[0].Note = status, new(api.ItemResultFail), new(secretText)
		})
		author.CreateDayLogEntry(func(input *api.DayLogEntryCreate) { input.TurbineID, input.Note = &author.Turbine.ID, secretText })
		hiddenValues = append(hiddenValues, report.ID.String(), inspection.ID.String())
	}
	otherSite.CreateTask(func(input *api.TaskCreate) { input.Title = secretText })
	otherSite.CreateRepair(fieldtest.Repair{Problem: secretText})
	otherSite.CreateRepair(fieldtest.Repair{Problem: secretText})
	readableReport := site.CreateReport()

	for _, text := range []string{
		"What keeps failing?", "What fixed E-104?", "Which turbines had E-104?", "pitch battery", "pitch battery charger",
		"How many pitch battery faults on T-01?", "When were the yaw bolts last checked?", "Open findings on all turbines",
		"RPT-1 RPT-2 TSK-1", "INS-1 INS-2", "Latest work",
	} {
		for _, turbineID := range []*uuid.UUID{nil, &site.Turbine.ID} {
			response := sendQuestion(site.Colleague, turbineID, text)

			response.RequireStatus(http.StatusOK)
			require.Contains(t, string(response.Body), readableReport.ID.String(), text)
			require.NotContains(t, string(response.Body), "2 reports", text)
			for _, hiddenValue := range hiddenValues {
				require.NotContains(t, string(response.Body), hiddenValue, text)
			}
		}
	}
}

func TestRefusesTurbineOfAnotherSite(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)

	sendQuestion(site.Technician, &site.CreateOtherSite().Turbine.ID, "Latest work").RequireStatus(http.StatusNotFound)
}

func TestLosingASiteHidesEarlierMessagesFromUserAndProvider(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t, useProvider(echoRequest))
	lostSite := site.CreateOtherSite()
	lostSite.CreateRepair(fieldtest.Repair{Problem: "classified"})
	technician := site.CreateTechnician(site.ID, lostSite.ID)
	require.Contains(t, string(sendQuestion(technician, nil, "Latest work at South Bank").Body), "classified")

	site.Exec(`DELETE FROM user_sites WHERE user_id = $1 AND site_id = $2`, technician.ID, lostSite.ID)

	require.Empty(t, listMessages(technician, ""))
	answer := apitest.Decode[api.AssistantMessage](sendQuestion(technician, nil, "And before that?"), http.StatusOK)
	require.NotContains(t, answer.Text, "classified")
}

func TestDropsCitationThatTheProviderWasNotGiven(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t, useProvider(func(_ context.Context, request provider.Request) (provider.Answer, error) {
		suppliedID := request.Evidence.RecentIDs[0]
		return provider.Answer{Text: "Answer", CitedIDs: []uuid.UUID{uuid.New(), suppliedID, suppliedID}}, nil
	}))
	report := site.CreateReport()

	require.Equal(t, []uuid.UUID{report.ID}, askQuestion(site, "Latest work").CitedIds)
}
