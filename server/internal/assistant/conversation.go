package assistant

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/assistant/question"
	"uptower/internal/database"
	"uptower/internal/history"
)

const disclaimer = "Check this guidance against the manufacturer’s procedures."

// conversation is one user's messages about one turbine, or about none.
type conversation struct {
	caller    access.Caller
	turbineID *uuid.UUID
}

type storedMessage struct {
	ID             uuid.UUID
	SequenceNumber int64
	Role           api.AssistantRole
	Text           string
	CitedIDs       []uuid.UUID
	Subject        question.Subject
	At             time.Time
}

// ListMessages returns one page of the caller's conversation, newest first.
func ListMessages(ctx context.Context, querier database.Querier, caller access.Caller, params api.ListAssistantMessagesParams) (api.AssistantMessageList, error) {
	request := database.NewPageRequest(params.Limit, params.Cursor)
	before, err := database.DecodeCursor[int64](request.Cursor)
	if err != nil {
		return api.AssistantMessageList{}, err
	}
	conversation := conversation{caller: caller, turbineID: params.TurbineID}
	messages, err := conversation.listNewest(ctx, querier, before, request.Limit+1)
	if err != nil {
		return api.AssistantMessageList{}, err
	}
	page, err := database.BuildPage(messages, request.Limit, func(message storedMessage) int64 { return message.SequenceNumber })
	if err != nil {
		return api.AssistantMessageList{}, err
	}
	items, err := conversation.addCitations(ctx, querier, page.Items)
	return api.AssistantMessageList{Items: items, NextCursor: page.NextCursor}, err
}

// listNewest leaves out the messages that may quote a site which the caller no longer has.
func (c conversation) listNewest(ctx context.Context, querier database.Querier, beforeSequenceNumber *int64, limit int) ([]storedMessage, error) {
	// IS NOT DISTINCT FROM would cover both cases, but cannot use the index.
	condition := `turbine_id = @turbine_id`
	if c.turbineID == nil {
		condition = `turbine_id IS NULL`
	}
	if beforeSequenceNumber != nil {
		condition += ` AND sequence_number < @before`
	}
	messages, err := database.QueryAll(ctx, querier, pgx.RowToStructByName[storedMessage], `
		SELECT id, sequence_number, role, text, cited_ids, subject, at
		FROM assistant_messages
		WHERE user_id = @user_id AND site_ids <@ @site_ids AND `+condition+`
		ORDER BY turbine_id DESC, sequence_number DESC LIMIT @limit`,
		pgx.NamedArgs{"user_id": c.caller.UserID, "site_ids": c.caller.SiteIDs, "turbine_id": c.turbineID, "before": beforeSequenceNumber, "limit": limit})
	if err != nil {
		return nil, fmt.Errorf("list assistant messages of user %s: %w", c.caller.UserID, err)
	}
	return messages, nil
}

func (c conversation) insertMessage(ctx context.Context, tx pgx.Tx, message storedMessage) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO assistant_messages (id, user_id, turbine_id, site_ids, role, text, cited_ids, subject, at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
		message.ID, c.caller.UserID, c.turbineID, c.caller.SiteIDs, message.Role, message.Text, message.CitedIDs, message.Subject, message.At)
	if err != nil {
		return fmt.Errorf("insert assistant message %s: %w", message.ID, err)
	}
	return nil
}

// addCitations converts messages, with the current state of the records that they cite.
func (c conversation) addCitations(ctx context.Context, querier database.Querier, messages []storedMessage) ([]api.AssistantMessage, error) {
	var citedIDs []uuid.UUID
	for _, message := range messages {
		citedIDs = append(citedIDs, message.CitedIDs...)
	}
	details, err := history.NewReader(querier, c.caller).GetDetails(ctx, citedIDs)
	if err != nil {
		return nil, err
	}

	items := make([]api.AssistantMessage, len(messages))
	for index, message := range messages {
		item := api.AssistantMessage{
			ID: message.ID, UserID: c.caller.UserID, TurbineID: c.turbineID, Role: message.Role, Text: message.Text,
			CitedIds: message.CitedIDs, Citations: []api.HistoryItem{}, At: message.At,
		}
		if message.Role == api.AssistantRoleAssistant {
			item.Disclaimer = new(disclaimer)
		}
		// Tasks and submitted records are never deleted, and never change site.
		for _, id := range message.CitedIDs {
			item.Citations = append(item.Citations, details[id].HistoryItem)
		}
		items[index] = item
	}
	return items, nil
}
