package attachment

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/api"
	"uptower/internal/access"
	"uptower/internal/changetracking"
	"uptower/internal/database"
	"uptower/internal/fieldrecord"
	"uptower/internal/handover"
	"uptower/internal/mediastore"
	"uptower/internal/problem"
)

// Upload is a completely received file.
type Upload struct {
	ID        uuid.UUID
	OwnerType api.AttachmentOwnerType
	OwnerID   uuid.UUID
	Kind      api.AttachmentKind
	FileName  string
	SizeBytes int64
	Content   io.ReaderAt
}

func (u Upload) newReader() *io.SectionReader {
	return io.NewSectionReader(u.Content, 0, u.SizeBytes)
}

// Create stores an upload, or returns the attachment that an earlier attempt stored. A record
// syncs without waiting for its files, so they are accepted after its submission too.
func Create(ctx context.Context, pool *pgxpool.Pool, store *mediastore.Store, caller access.Caller, upload Upload, now time.Time) (api.Attachment, error) {
	attachment, err := describeUpload(upload)
	if err != nil {
		return api.Attachment{}, err
	}
	owner, err := getAuthoredOwner(ctx, pool, caller, attachment)
	if err != nil {
		return api.Attachment{}, err
	}

	attachment.ObjectKey = mediastore.CreateKey()
	_, err = pool.Exec(ctx, "INSERT INTO attachment_objects (object_key, created_at) VALUES ($1, $2)", attachment.ObjectKey, now)
	if err != nil {
		return api.Attachment{}, fmt.Errorf("register object %s: %w", attachment.ObjectKey, err)
	}
	// The object is complete before its row exists, and the site is not locked while it is written.
	var stored api.Attachment
	if err = store.Write(ctx, attachment.ObjectKey, attachment.Mime, upload.newReader()); err == nil {
		stored, err = changetracking.Transact(ctx, pool, func(tx *changetracking.Transaction) (api.Attachment, error) {
			if err := tx.LockSite(ctx, owner.SiteID); err != nil {
				return api.Attachment{}, err
			}
			return insertAttachment(ctx, tx, caller, attachment)
		})
	}
	if stored.ObjectKey != attachment.ObjectKey {
		err = errors.Join(err, deleteObjectIfUnused(context.WithoutCancel(ctx), pool, store, attachment.ObjectKey))
	}
	return stored, err
}

// insertAttachment requires the site's lock, which makes its checks hold for concurrent uploads.
func insertAttachment(ctx context.Context, tx *changetracking.Transaction, caller access.Caller, attachment api.Attachment) (api.Attachment, error) {
	// The record may have been deleted while the object was written.
	owner, err := getAuthoredOwner(ctx, tx, caller, attachment)
	if err != nil {
		return api.Attachment{}, err
	}
	existingAttachments, err := listByOwner(ctx, tx, attachment.OwnerType, attachment.OwnerID)
	if err != nil {
		return api.Attachment{}, err
	}
	for _, existing := range existingAttachments {
		if existing.ID == attachment.ID && existing.Sha256 == attachment.Sha256 {
			return existing, nil
		}
	}
	if len(existingAttachments) >= fieldrecord.MaximumAttachmentCount {
		return api.Attachment{}, problem.Invalid("file", "too_many")
	}

	// An ID that is reused for other content or another owner violates the primary key: a 409.
	tx.Queue(`
		INSERT INTO attachments (id, owner_type, owner_id, kind, file_name, object_key, mime, size_bytes, sha256)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
		attachment.ID, attachment.OwnerType, attachment.OwnerID, attachment.Kind, attachment.FileName,
		attachment.ObjectKey, attachment.Mime, attachment.SizeBytes, attachment.Sha256)
	tx.Renumber(owner.Type, owner.ID)
	if owner.Type == api.RecordTypeInspection {
		return attachment, handover.ForwardAttachment(ctx, tx, owner.ID, attachment.ID)
	}
	return attachment, nil
}

func listByOwner(ctx context.Context, querier database.Querier, ownerType api.AttachmentOwnerType, ownerID uuid.UUID) ([]api.Attachment, error) {
	return fieldrecord.QueryAll[api.Attachment](ctx, querier,
		selectAttachmentSQL+"WHERE owner_type = $1 AND owner_id = $2", ownerType, ownerID)
}
