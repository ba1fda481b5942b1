// Package notification creates the notifications of every feature. Each is a synchronised record,
// so a device that missed the signal still receives it.
package notification

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/changetracking"
	"uptower/internal/fieldrecord"
)

// maximumBodyLength keeps the signal inside the size limit of NOTIFY.
const maximumBodyLength = 300

// Audience selects among the active users of the transaction's site.
type Audience struct {
	UserIDs []uuid.UUID
	// CrewID adds the members of a crew.
	CrewID *uuid.UUID
	// Roles adds everyone who has one of these roles.
	Roles []api.Role
	// ExcludedUserIDs overrides the other fields. It usually holds the user who acted.
	ExcludedUserIDs []uuid.UUID
}

// Recipient is a member of an Audience.
type Recipient struct {
	ID    uuid.UUID
	Email string
}

// ListRecipients returns each member of audience once.
func ListRecipients(ctx context.Context, tx *changetracking.Transaction, audience Audience) ([]Recipient, error) {
	if len(audience.UserIDs) == 0 && audience.CrewID == nil && len(audience.Roles) == 0 {
		return nil, nil
	}
	return fieldrecord.QueryAll[Recipient](ctx, tx, `
		SELECT id, email
		FROM users JOIN user_sites ON user_id = id
		WHERE site_id = $1 AND active
			AND (id = ANY($2) OR crew_id = $3 OR role = ANY($4))
			AND (id = ANY($5)) IS NOT TRUE
		ORDER BY id`,
		tx.SiteID(), audience.UserIDs, audience.CrewID, audience.Roles, audience.ExcludedUserIDs)
}

// Send notifies each member of audience.
func Send(ctx context.Context, tx *changetracking.Transaction, audience Audience, content api.NotificationContent, now time.Time) error {
	recipients, err := ListRecipients(ctx, tx, audience)
	if err != nil {
		return err
	}
	for _, recipient := range recipients {
		SendToUser(tx, recipient.ID, content, now)
	}
	return nil
}

// SendToUser stores content under a new ID, and signals the user's devices on commit.
func SendToUser(tx *changetracking.Transaction, userID uuid.UUID, content api.NotificationContent, now time.Time) {
	content.ID = uuid.New()
	if characters := []rune(content.Body); len(characters) > maximumBodyLength {
		content.Body = string(characters[:maximumBodyLength-1]) + "…"
	}
	tx.Queue(`
		INSERT INTO notifications (
			id, site_id, user_id, kind, title, body, task_id, report_id, notice_id, created_at, change_number
		) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		content.ID, tx.SiteID(), userID, content.Kind, content.Title, content.Body,
		content.TaskID, content.ReportID, content.NoticeID, now, tx.NextChangeNumber())
	tx.SignalUser(userID, api.Signal{Type: api.SignalTypeNotification, SiteID: new(tx.SiteID()), Notification: &content})
}
