// Package provider turns a question and its retrieved evidence into an answer.
package provider

import (
	"context"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/assistant/retrieval"
)

// AssistantProvider writes answers. It has no access to the database, so it can disclose only
// what its Request contains.
type AssistantProvider interface {
	Answer(ctx context.Context, request Request) (Answer, error)
}

// Request is one question.
type Request struct {
	Question string
	// EarlierMessages are the end of the conversation, oldest first.
	EarlierMessages []Message
	Evidence        retrieval.Evidence
}

// Message is an earlier question or answer.
type Message struct {
	Role api.AssistantRole `json:"role"`
	Text string            `json:"text"`
}

// Answer is a provider's result.
type Answer struct {
	// Text is plain: a heading line, then paragraphs, all separated by blank lines.
	Text string
	// CitedIDs are keys of Evidence.Records. Any other ID is dropped.
	CitedIDs []uuid.UUID
}
