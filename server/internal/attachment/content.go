package attachment

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"

	"github.com/gabriel-vasile/mimetype"

	"uptower/api"
	"uptower/internal/problem"
)

const (
	megabyte = 1 << 20
	// MaximumSizeBytes is the limit of the largest kind, video.
	MaximumSizeBytes = 200 * megabyte

	maximumFileNameLength = 150
)

var maximumSizeBytesByKind = map[api.AttachmentKind]int64{
	api.AttachmentKindPhoto: 20 * megabyte,
	api.AttachmentKindVideo: MaximumSizeBytes,
	api.AttachmentKindFile:  25 * megabyte,
}

// SVG is absent because it can contain scripts.
var photoMIMETypes = []string{"image/jpeg", "image/png", "image/webp", "image/gif", "image/heic", "image/heif"}

// describeUpload derives everything but the object key from the upload's content. Content that is
// not the photo or video that it was sent as is kept as a file, so that no work is lost.
func describeUpload(upload Upload) (api.Attachment, error) {
	if err := validateSize(upload.Kind, upload.SizeBytes); err != nil {
		return api.Attachment{}, err
	}
	mimeType, err := mimetype.DetectReader(upload.newReader())
	if err != nil {
		return api.Attachment{}, fmt.Errorf("detect type of attachment %s: %w", upload.ID, err)
	}
	kind := upload.Kind
	if kind != detectKind(mimeType.String()) {
		kind = api.AttachmentKindFile
	}
	if err := validateSize(kind, upload.SizeBytes); err != nil {
		return api.Attachment{}, err
	}
	digest := sha256.New()
	if _, err := io.Copy(digest, upload.newReader()); err != nil {
		return api.Attachment{}, fmt.Errorf("hash attachment %s: %w", upload.ID, err)
	}
	return api.Attachment{
		ID:          upload.ID,
		OwnerType:   upload.OwnerType,
		OwnerID:     upload.OwnerID,
		Kind:        kind,
		FileName:    cmp.Or(sanitizeFileName(upload.FileName), "attachment"+mimeType.Extension()),
		Mime:        mimeType.String(),
		SizeBytes:   upload.SizeBytes,
		Sha256:      hex.EncodeToString(digest.Sum(nil)),
		UploadState: api.UploadStateUploaded,
	}, nil
}

func detectKind(mimeType string) api.AttachmentKind {
	switch {
	case slices.Contains(photoMIMETypes, mimeType):
		return api.AttachmentKindPhoto
	case strings.HasPrefix(mimeType, "video/"):
		return api.AttachmentKindVideo
	default:
		return api.AttachmentKindFile
	}
}

func validateSize(kind api.AttachmentKind, sizeBytes int64) error {
	if sizeBytes == 0 {
		return problem.Invalid("file", "empty")
	}
	if limit := maximumSizeBytesByKind[kind]; sizeBytes > limit {
		return problem.TooLarge(fmt.Sprintf("a %s may have %d MB, and this one has %d bytes", kind, limit/megabyte, sizeBytes))
	}
	return nil
}

// sanitizeFileName removes directories and control characters. It shortens a long name from the
// start, which keeps the extension.
func sanitizeFileName(fileName string) string {
	baseName := fileName[strings.LastIndexAny(fileName, `/\`)+1:]
	characters := slices.DeleteFunc([]rune(baseName), func(character rune) bool { return !unicode.IsGraphic(character) })
	characters = characters[max(0, len(characters)-maximumFileNameLength):]
	return strings.Trim(string(characters), ". ")
}
