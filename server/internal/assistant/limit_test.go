package assistant_test

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"uptower/internal/apitest"
	"uptower/internal/application"
	"uptower/internal/assistant/provider"
	"uptower/internal/fieldtest"
)

// sendQuestions spreads concurrent questions over the clients, and counts the response statuses.
func sendQuestions(questionCount int, clients ...*apitest.Client) map[int]int {
	return fieldtest.CountStatuses(fieldtest.SendConcurrently(questionCount, func(index int) *apitest.Response {
		return sendQuestion(clients[index%len(clients)], nil, "help")
	}))
}

func discardLog(options *application.Options) {
	options.Logger = slog.New(slog.DiscardHandler)
}

func TestLimitIsThirtyInAnyHour(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	expectedRetryAt := site.Clock.Now().Add(time.Hour)
	sendQuestions(2, site.Technician)
	site.Clock.Advance(59 * time.Minute)
	sendQuestions(28, site.Technician)

	refusal := sendQuestion(site.Technician, nil, "help").RequireProblem(http.StatusTooManyRequests, "rate_limited")
	site.Clock.Advance(time.Minute)

	require.Equal(t, expectedRetryAt, *refusal.RetryAt)
	require.Equal(t, map[int]int{http.StatusOK: 2, http.StatusTooManyRequests: 1}, sendQuestions(3, site.Technician))
}

func TestLimitHoldsForOneUserAcrossReplicas(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	replicaClient := site.StartReplica().NewClient(site.Technician.Token)

	statusCounts := sendQuestions(40, site.Technician, replicaClient)

	require.Equal(t, map[int]int{http.StatusOK: 30, http.StatusTooManyRequests: 10}, statusCounts)
	require.Equal(t, map[int]int{http.StatusOK: 1}, sendQuestions(1, site.Colleague))
}

func TestLimitSurvivesRestart(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t)
	sendQuestions(30, site.Technician)

	restartedClient := site.StartReplica().NewClient(site.Technician.Token)

	sendQuestion(restartedClient, nil, "help").RequireStatus(http.StatusTooManyRequests)
}

func TestFailedAnswerIsNeitherCountedNorStored(t *testing.T) {
	t.Parallel()
	site := fieldtest.NewSite(t, discardLog, useProvider(func(_ context.Context, request provider.Request) (provider.Answer, error) {
		if request.Question == "help" {
			return provider.Answer{}, errors.New("model is loading")
		}
		return provider.Answer{Text: "Answer"}, nil
	}))

	statusCounts := sendQuestions(30, site.Technician)

	require.Equal(t, map[int]int{http.StatusServiceUnavailable: 30}, statusCounts)
	require.Empty(t, listMessages(site.Technician, ""))
	require.Equal(t, "Answer", askQuestion(site, "Latest work").Text)
}

func TestProviderTimeoutIsServiceUnavailable(t *testing.T) {
	t.Parallel()
	waitForDeadline := func(ctx context.Context, _ provider.Request) (provider.Answer, error) {
		<-ctx.Done()
		return provider.Answer{}, ctx.Err()
	}
	site := fieldtest.NewSite(t, discardLog, useProvider(waitForDeadline), func(options *application.Options) { options.AssistantTimeout = 0 })

	sendQuestion(site.Technician, nil, "help").RequireProblem(http.StatusServiceUnavailable, "assistant_unavailable")
}
