package attachment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"uptower/api"
	"uptower/internal/database"
	"uptower/internal/mediastore"
	"uptower/internal/problem"
)

// recentUploadAge spans several runs of RenderRecentThumbnails, so a restart skips no photo.
const recentUploadAge = 15 * time.Minute

// ReadThumbnail returns a 404 unless attachment is a photo that the server can decode.
func ReadThumbnail(ctx context.Context, store *mediastore.Store, attachment api.Attachment) ([]byte, error) {
	if attachment.Kind != api.AttachmentKindPhoto {
		return nil, problem.NotFound("thumbnail")
	}
	thumbnail, err := store.ReadThumbnail(ctx, attachment.ObjectKey)
	if errors.Is(err, mediastore.ErrNoThumbnail) {
		return nil, problem.NotFound("thumbnail")
	}
	return thumbnail, err
}

// RenderRecentThumbnails renders the missing thumbnails of new photos. Otherwise the first PDF of
// a long inspection would decode all of its photos while the phone waits.
func RenderRecentThumbnails(ctx context.Context, querier database.Querier, store *mediastore.Store, now time.Time) error {
	objectKeys, err := database.QueryAll(ctx, querier, pgx.RowTo[string], `
		SELECT object_key FROM attachment_objects AS object
		WHERE created_at > $1 AND EXISTS (SELECT FROM attachments WHERE object_key = object.object_key AND kind = 'photo')`,
		now.Add(-recentUploadAge))
	if err != nil {
		return fmt.Errorf("list recent photos: %w", err)
	}
	var renderErrors []error
	for _, objectKey := range objectKeys {
		if _, err := store.ReadThumbnail(ctx, objectKey); !errors.Is(err, mediastore.ErrNoThumbnail) {
			renderErrors = append(renderErrors, err)
		}
	}
	return errors.Join(renderErrors...)
}
