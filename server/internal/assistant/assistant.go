// Package assistant answers questions from the records that the caller may read, within an hourly
// limit, and stores the conversation.
package assistant

import (
	"context"
	"log/slog"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/assistant/provider"
	"uptower/internal/assistant/retrieval"
	"uptower/internal/database"
	"uptower/internal/problem"
)

const (
	// DefaultAnswerTimeout is shorter than the app's timeout for a question, and than the 60 s
	// after which reverse proxies usually give up.
	DefaultAnswerTimeout = 55 * time.Second
	// earlierMessageCount is how much of the conversation a provider gets.
	earlierMessageCount = 4
)

// Service answers questions.
type Service struct {
	Pool          *pgxpool.Pool
	Provider      provider.AssistantProvider
	AnswerTimeout time.Duration
	Now           func() time.Time
	Logger        *slog.Logger

	buckets tokenBuckets
}

// Ask returns the stored answer. When it fails, nothing is stored and the question does not count
// towards the limit.
func (s *Service) Ask(ctx context.Context, caller access.Caller, input api.AssistantQuestion) (api.AssistantMessage, error) {
	if input.Question = strings.TrimSpace(input.Question); input.Question == "" {
		return api.AssistantMessage{}, problem.Invalid("question", "required")
	}
	now := s.Now()
	reservationID, err := s.reserveQuestion(ctx, caller.UserID, now)
	if err != nil {
		return api.AssistantMessage{}, err
	}
	message, err := s.answerQuestion(ctx, caller, input, reservationID, now)
	if err != nil {
		// The cause can be that the client has disconnected, which cancels ctx.
		s.releaseReservation(context.WithoutCancel(ctx), reservationID)
		return api.AssistantMessage{}, err
	}
	s.buckets.spendToken(caller.UserID, now)
	return message, nil
}

func (s *Service) answerQuestion(ctx context.Context, caller access.Caller, input api.AssistantQuestion, reservationID uuid.UUID, now time.Time) (api.AssistantMessage, error) {
	request, err := s.buildRequest(ctx, caller, input, now)
	if err != nil {
		return api.AssistantMessage{}, err
	}
	answer, err := s.callProvider(ctx, request)
	if err != nil {
		return api.AssistantMessage{}, err
	}

	subject := request.Evidence.GetFollowUpSubject()
	messages := []storedMessage{
		{ID: uuid.New(), Role: api.AssistantRoleUser, Text: input.Question, CitedIDs: []uuid.UUID{}, Subject: subject, At: now},
		{ID: uuid.New(), Role: api.AssistantRoleAssistant, Text: answer.Text, CitedIDs: answer.CitedIDs, Subject: subject, At: now},
	}
	conversation := conversation{caller: caller, turbineID: input.TurbineID}
	return database.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.AssistantMessage, error) {
		for _, message := range messages {
			if err := conversation.insertMessage(ctx, tx, message); err != nil {
				return api.AssistantMessage{}, err
			}
		}
		items, err := conversation.addCitations(ctx, tx, messages)
		if err != nil {
			return api.AssistantMessage{}, err
		}
		return items[1], confirmReservation(ctx, tx, reservationID, now)
	})
}

// buildRequest ends its transaction before the provider runs, so a slow model holds no connection.
func (s *Service) buildRequest(ctx context.Context, caller access.Caller, input api.AssistantQuestion, now time.Time) (provider.Request, error) {
	request := provider.Request{Question: input.Question}
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, s.Pool, options, func(tx pgx.Tx) error {
		messages, err := conversation{caller: caller, turbineID: input.TurbineID}.listNewest(ctx, tx, nil, earlierMessageCount)
		if err != nil {
			return err
		}
		retrievalInput := retrieval.Input{Question: input.Question, TurbineID: input.TurbineID, Now: now}
		for _, message := range slices.Backward(messages) {
			request.EarlierMessages = append(request.EarlierMessages, provider.Message{Role: message.Role, Text: message.Text})
			retrievalInput.Previous = message.Subject
		}
		request.Evidence, err = retrieval.Retrieve(ctx, tx, caller, retrievalInput)
		return err
	})
	return request, err
}

func (s *Service) callProvider(ctx context.Context, request provider.Request) (provider.Answer, error) {
	ctx, cancel := context.WithTimeout(ctx, s.AnswerTimeout)
	defer cancel()
	answer, err := s.Provider.Answer(ctx, request)
	if err != nil {
		s.Logger.ErrorContext(ctx, "assistant provider failed", "error", err)
		return answer, problem.New(http.StatusServiceUnavailable, "assistant_unavailable", "the assistant provider failed; the server log has the cause")
	}
	citedIDs := []uuid.UUID{}
	for _, id := range answer.CitedIDs {
		if _, isSupplied := request.Evidence.Records[id]; isSupplied && !slices.Contains(citedIDs, id) {
			citedIDs = append(citedIDs, id)
		}
	}
	answer.CitedIDs = citedIDs
	return answer, nil
}
