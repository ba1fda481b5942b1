package export

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/gcerrors"
	"golang.org/x/sync/errgroup"

	"uptower/api"
	"uptower/internal/export/pdf"
	"uptower/internal/mediastore"
)

const (
	// Every embedded photo stays in memory until the document is encoded.
	maxPhotoCount            = 200
	concurrentPhotoReadCount = 4
)

var attachmentKindLabels = map[api.AttachmentKind]string{
	api.AttachmentKindPhoto: "Photo",
	api.AttachmentKindVideo: "Video",
	api.AttachmentKindFile:  "File",
}

// photoSet holds a document's photos by attachment ID.
type photoSet map[uuid.UUID]pdf.Photo

// loadPhotos reads the first maxPhotoCount photos among attachments, and numbers them in that
// order. It omits a photo that can never be read, and fails if the media store is unavailable.
func (e *PDFExporter) loadPhotos(ctx context.Context, attachments []api.Attachment) (photoSet, error) {
	var candidates []api.Attachment
	for _, attachment := range attachments {
		if attachment.Kind == api.AttachmentKindPhoto && len(candidates) < maxPhotoCount {
			candidates = append(candidates, attachment)
		}
	}

	thumbnails := make([][]byte, len(candidates))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(concurrentPhotoReadCount)
	for index, attachment := range candidates {
		group.Go(func() (err error) {
			thumbnails[index], err = e.readThumbnail(ctx, attachment.ObjectKey)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}

	photos := photoSet{}
	for index, attachment := range candidates {
		if thumbnails[index] != nil {
			photos[attachment.ID] = pdf.Photo{ID: attachment.ObjectKey, Content: thumbnails[index], Caption: fmt.Sprintf("Photo %d", len(photos)+1)}
		}
	}
	return photos, nil
}

// readThumbnail returns nil for an object that is missing or is no decodable image.
func (e *PDFExporter) readThumbnail(ctx context.Context, objectKey string) (thumbnail []byte, err error) {
	// This runs outside the request's goroutine, where a decoder's panic would end the process.
	defer func() {
		if panicValue := recover(); panicValue != nil {
			err = fmt.Errorf("read thumbnail of object %s: panic: %v", objectKey, panicValue)
		}
	}()
	thumbnail, err = e.mediaStore.ReadThumbnail(ctx, objectKey)
	if errors.Is(err, mediastore.ErrNoThumbnail) || gcerrors.Code(err) == gcerrors.NotFound {
		return nil, nil
	}
	return thumbnail, err
}

// splitAttachments returns the photos to show, and a line that names each other attachment.
func (s photoSet) splitAttachments(attachments []api.Attachment) (photos []pdf.Photo, omissions []string) {
	for _, attachment := range attachments {
		if photo, isLoaded := s[attachment.ID]; isLoaded {
			photos = append(photos, photo)
		} else {
			omissions = append(omissions, fmt.Sprintf("%s not included: %s", attachmentKindLabels[attachment.Kind], attachment.FileName))
		}
	}
	return photos, omissions
}
