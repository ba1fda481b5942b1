package mediastore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"

	"github.com/kovidgoyal/imaging"
	"gocloud.dev/gcerrors"
)

const (
	// ThumbnailMIMEType is the type of every thumbnail.
	ThumbnailMIMEType = "image/jpeg"

	// Large enough for a third of a printed page's width.
	thumbnailEdgePixels = 640
	thumbnailQuality    = 75
	thumbnailKeySuffix  = ".thumbnail"
	// A small file can declare a huge image, and decoding takes up to 8 bytes per pixel.
	maximumPixelCount = 65_000_000
)

// ErrNoThumbnail means that an object is not a decodable image, or has too many pixels.
var ErrNoThumbnail = errors.New("the object has no thumbnail")

// ReadThumbnail returns an upright JPEG of the photo under key, at most 640 pixels on each edge.
// The first call renders and stores it, so an upload never waits for a decoder.
func (s *Store) ReadThumbnail(ctx context.Context, key string) ([]byte, error) {
	thumbnailKey := key + thumbnailKeySuffix
	thumbnail, err := s.bucket.ReadAll(ctx, thumbnailKey)
	if gcerrors.Code(err) != gcerrors.NotFound {
		return thumbnail, err
	}
	photo, err := s.OpenReader(ctx, key)
	if err != nil {
		return nil, err
	}
	thumbnail, err = s.renderThumbnail(ctx, photo)
	if err := errors.Join(err, photo.Close()); err != nil {
		return nil, fmt.Errorf("render thumbnail of object %s: %w", key, err)
	}
	return thumbnail, s.Write(ctx, thumbnailKey, ThumbnailMIMEType, bytes.NewReader(thumbnail))
}

func (s *Store) renderThumbnail(ctx context.Context, photo io.ReadSeeker) ([]byte, error) {
	config, _, err := image.DecodeConfig(photo)
	pixelCount := int64(config.Width) * int64(config.Height)
	if err != nil || pixelCount <= 0 || pixelCount > maximumPixelCount {
		return nil, errors.Join(ErrNoThumbnail, err)
	}
	if err := s.decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer s.decodedPixels.Release(pixelCount)

	if _, err := photo.Seek(0, io.SeekStart); err != nil {
		return nil, err
	}
	// The default backends include ImageMagick, which must not be run on uploaded content.
	decoded, err := imaging.Decode(photo, imaging.AutoOrientation(true), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return nil, errors.Join(ErrNoThumbnail, err)
	}
	resized := imaging.Fit(decoded, thumbnailEdgePixels, thumbnailEdgePixels, imaging.Box)
	// JPEG has no transparency, which would otherwise become black.
	background := imaging.New(resized.Bounds().Dx(), resized.Bounds().Dy(), color.White)

	var thumbnail bytes.Buffer
	err = jpeg.Encode(&thumbnail, imaging.OverlayCenter(background, resized, 1), &jpeg.Options{Quality: thumbnailQuality})
	return thumbnail.Bytes(), err
}
