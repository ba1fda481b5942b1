// Package fakeassistant is the assistant of "go run ./dev -fake-assistant".
package fakeassistant

import (
	"context"
	"fmt"

	"uptower/api"
	"uptower/internal/assistant/provider"
)

// Provider gives the same kind of answer to every question: it cites the newest reports in scope.
type Provider struct{}

// Answer implements provider.AssistantProvider.
func (Provider) Answer(_ context.Context, request provider.Request) (provider.Answer, error) {
	answer := provider.Answer{Text: "Newest reports " + request.Evidence.Location + "\n\nThis answer is from the fake assistant."}
	for _, id := range request.Evidence.RecentIDs {
		if record := request.Evidence.Records[id]; record.Type == api.HistoryTypeReport {
			answer.Text += fmt.Sprintf("\n• %s: %s", *record.ReferenceNumber, record.Title)
			answer.CitedIDs = append(answer.CitedIDs, id)
		}
	}
	return answer, nil
}
