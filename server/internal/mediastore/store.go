// Package mediastore keeps attachment content in a directory or an S3-compatible store.
package mediastore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"os"
	"strings"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/blob/s3blob"
	"golang.org/x/sync/semaphore"
)

const (
	// The S3 client buffers one part per concurrent request. These are its smallest values.
	uploadPartBytes       = 5 << 20
	uploadPartConcurrency = 1

	// Even so it needs about 35 MB for each large object, so they are written one at a time.
	largeObjectBytes             = 10 << 20
	maximumConcurrentLargeWrites = 1
)

// Content is a reader that knows its size, such as *bytes.Reader or *io.SectionReader.
type Content interface {
	io.Reader
	Size() int64
}

// Store holds immutable objects and their thumbnails.
type Store struct {
	bucket *blob.Bucket
	// decodedPixels bounds the memory of the photos that are being decoded at once.
	decodedPixels *semaphore.Weighted
	largeWrites   *semaphore.Weighted
}

// New returns a store on bucket, which Close closes.
func New(bucket *blob.Bucket) *Store {
	return &Store{
		bucket:        bucket,
		decodedPixels: semaphore.NewWeighted(maximumPixelCount),
		largeWrites:   semaphore.NewWeighted(maximumConcurrentLargeWrites),
	}
}

// Open opens location, which is a directory (created if missing) or an s3:// URL with an endpoint.
func Open(ctx context.Context, location string) (*Store, error) {
	bucket, err := openBucket(ctx, location)
	if err != nil {
		return nil, err
	}
	return New(bucket), nil
}

func openBucket(ctx context.Context, location string) (*blob.Bucket, error) {
	if !strings.Contains(location, "://") {
		// NoTempDir keeps the temporary file on the same file system, so that its rename is atomic.
		return fileblob.OpenBucket(location, &fileblob.Options{
			CreateDir: true, DirFileMode: 0o700, NoTempDir: true, Metadata: fileblob.MetadataDontWrite,
		})
	}
	// Without an endpoint the SDK would send the files to Amazon.
	parsedURL, err := url.Parse(location)
	if err != nil || parsedURL.Scheme != s3blob.Scheme || parsedURL.Query().Get("endpoint") == "" {
		return nil, errors.New("expected a directory or s3://BUCKET?endpoint=URL")
	}
	// The SDK would otherwise log a line for every download that has no checksum header.
	return blob.OpenBucket(ctx, location+"&response_checksum_validation=when_required")
}

// Close releases the store's resources.
func (s *Store) Close() error {
	return s.bucket.Close()
}

// CreateKey returns an unused object key. Its prefix spreads objects over 256 directories.
func CreateKey() string {
	id := uuid.NewString()
	return id[:2] + "/" + id
}

// Write stores all of content under key, or nothing.
func (s *Store) Write(ctx context.Context, key, mimeType string, content Content) error {
	if content.Size() >= largeObjectBytes {
		if err := s.largeWrites.Acquire(ctx, 1); err != nil {
			return fmt.Errorf("wait to write object %s: %w", key, err)
		}
		defer s.largeWrites.Release(1)
	}
	// Cancelling before Close makes the writer discard what it has received.
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	var temporaryFile *os.File
	writer, err := s.bucket.NewWriter(ctx, key, &blob.WriterOptions{
		ContentType:    mimeType,
		BufferSize:     uploadPartBytes,
		MaxConcurrency: uploadPartConcurrency,
		BeforeWrite: func(as func(any) bool) error {
			as(&temporaryFile)
			return nil
		},
	})
	if err != nil {
		return fmt.Errorf("create object %s: %w", key, err)
	}
	_, err = io.Copy(writer, content)
	// fileblob does not call fsync, and a phone deletes its copy once the upload is confirmed.
	if err == nil && temporaryFile != nil {
		err = temporaryFile.Sync()
	}
	if err != nil {
		cancel()
	}
	if err := errors.Join(err, writer.Close()); err != nil {
		return fmt.Errorf("write object %s: %w", key, err)
	}
	return nil
}

// OpenReader opens an object. The caller closes it.
func (s *Store) OpenReader(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	reader, err := s.bucket.NewReader(ctx, key, nil)
	if err != nil {
		return nil, fmt.Errorf("open object %s: %w", key, err)
	}
	return reader, nil
}

// Delete removes an object, its thumbnail, and the temporary file of a write that crashed. All of
// their keys begin with key. A missing object is not an error.
func (s *Store) Delete(ctx context.Context, key string) error {
	objects := s.bucket.List(&blob.ListOptions{Prefix: key})
	for {
		object, err := objects.Next(ctx)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("list objects with prefix %s: %w", key, err)
		}
		if err := s.bucket.Delete(ctx, object.Key); err != nil {
			return fmt.Errorf("delete object %s: %w", object.Key, err)
		}
	}
}
