package attachment

import (
	"context"

	"github.com/google/uuid"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
)

const selectAttachmentSQL = `
	SELECT id, owner_type, owner_id, kind, file_name, object_key, mime, size_bytes, sha256, upload_state
	FROM attachments `

// Get returns an attachment whose record the caller may read.
func Get(ctx context.Context, querier database.Querier, caller access.Caller, id uuid.UUID) (api.Attachment, error) {
	attachment, err := fieldrecord.QueryOne[api.Attachment](ctx, querier, "attachment", selectAttachmentSQL+"WHERE id = $1", id)
	if err != nil {
		return api.Attachment{}, err
	}
	if _, err := getReadableOwner(ctx, querier, caller, attachment); err != nil {
		return api.Attachment{}, err
	}
	return attachment, nil
}
