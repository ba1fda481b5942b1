package attachment

import (
	"context"
	"time"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/problem"
	"uptower/internal/sitetime"
)

// Delete removes an attachment from a draft, or from a day log entry on the day on which it was
// written. A missing attachment counts as removed. DeleteUnused deletes its object later.
func Delete(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, id uuid.UUID, occurredAt time.Time) error {
	attachments, err := fieldrecord.QueryAll[api.Attachment](ctx, tx, selectAttachmentSQL+"WHERE id = $1", id)
	if err != nil || len(attachments) == 0 {
		return err
	}
	owner, err := getAuthoredOwner(ctx, tx, caller, attachments[0])
	if err != nil {
		return err
	}
	if err := tx.LockSite(ctx, owner.SiteID); err != nil {
		return err
	}
	// The record may have been submitted before the lock was granted.
	if owner, err = getAuthoredOwner(ctx, tx, caller, attachments[0]); err != nil {
		return err
	}
	if err := validateEditable(ctx, tx, owner, occurredAt); err != nil {
		return err
	}
	tx.Queue("DELETE FROM attachments WHERE id = $1", id)
	tx.Renumber(owner.Type, owner.ID)
	return nil
}

func validateEditable(ctx context.Context, querier database.Querier, owner ownerRecord, occurredAt time.Time) error {
	if owner.IsSubmitted {
		return problem.Conflict("already_submitted", "the attachments of a submitted record cannot be removed")
	}
	if owner.Type != api.RecordTypeDayLog {
		return nil
	}
	return sitetime.RequireOpenDay(ctx, querier, owner.SiteID, owner.CreatedAt, occurredAt)
}
