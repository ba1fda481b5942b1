package main

import (
	"cmp"
	"context"
	"os"

	"gocloud.dev/blob/memblob"

	"uptower/internal/mediastore"
)

const defaultMediaDirectory = "../.cache/media"

// openMediaStore returns the in-memory stand-in only for a throwaway database, because its
// attachment rows would outlive their files.
func openMediaStore(ctx context.Context, isInMemory bool) (*mediastore.Store, error) {
	if isInMemory {
		return mediastore.New(memblob.OpenBucket(nil)), nil
	}
	return mediastore.Open(ctx, cmp.Or(os.Getenv("MEDIA_STORE"), defaultMediaDirectory))
}
