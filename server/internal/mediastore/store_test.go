package mediastore_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"uptower/internal/mediastore"
)

func TestOpenRejectsALocationThatIsNotSelfHosted(t *testing.T) {
	t.Parallel()
	for _, location := range []string{"s3://media", "gs://media?endpoint=x"} {
		_, err := mediastore.Open(t.Context(), location)

		require.ErrorContains(t, err, "expected a directory or s3://BUCKET?endpoint=URL")
	}
}

type failingReader struct{}

func (failingReader) ReadAt(buffer []byte, _ int64) (int, error) {
	return copy(buffer, "first half"), io.ErrUnexpectedEOF
}

func TestWriteStoresNothingWhenTheContentFails(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	store, err := mediastore.Open(t.Context(), directory)
	require.NoError(t, err)
	content := io.NewSectionReader(failingReader{}, 0, 100)

	err = store.Write(t.Context(), "key", "text/plain", content)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestThumbnailAppliesTheEXIFOrientation(t *testing.T) {
	t.Parallel()
	// An APP1 segment whose only tag is Orientation (0x0112) = 6, a quarter turn.
	exifSegment := []byte("\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01" +
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00")
	photo := slices.Insert(encodeJPEG(t, 1280, 64), 2, exifSegment...)

	thumbnail, err := renderThumbnail(t, photo)

	require.NoError(t, err)
	assert.Equal(t, image.Pt(32, 640), thumbnail.Bounds().Size())
}

func TestThumbnailShowsTransparencyAsWhite(t *testing.T) {
	t.Parallel()
	var photo bytes.Buffer
	require.NoError(t, png.Encode(&photo, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	thumbnail, err := renderThumbnail(t, photo.Bytes())

	require.NoError(t, err)
	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(thumbnail.At(4, 4)))
}

func TestThumbnailRefusesTooManyPixels(t *testing.T) {
	t.Parallel()
	photo := encodeJPEG(t, 8, 8)
	// The height and width follow the start-of-frame marker, its length and the precision.
	sizeOffset := bytes.Index(photo, []byte("\xff\xc0")) + 5
	binary.BigEndian.PutUint16(photo[sizeOffset:], 30000)
	binary.BigEndian.PutUint16(photo[sizeOffset+2:], 30000)

	_, err := renderThumbnail(t, photo)

	require.ErrorIs(t, err, mediastore.ErrNoThumbnail)
}

func encodeJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

func renderThumbnail(t *testing.T, photo []byte) (image.Image, error) {
	t.Helper()
	store, err := mediastore.Open(t.Context(), t.TempDir())
	require.NoError(t, err)
	key := mediastore.CreateKey()
	require.NoError(t, store.Write(t.Context(), key, "application/octet-stream", bytes.NewReader(photo)))

	thumbnail, err := store.ReadThumbnail(t.Context(), key)
	if err != nil {
		return nil, err
	}
	return jpeg.Decode(bytes.NewReader(thumbnail))
}
