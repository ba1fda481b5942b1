package database

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"uptower/internal/problem"
)

const defaultPageLimit = 50

// PageRequest selects one page of a keyset-paginated list.
type PageRequest struct {
	Limit int
	// Cursor is empty for the first page.
	Cursor string
}

// Page has the JSON shape of every list in openapi.yaml.
type Page[Item any] struct {
	Items      []Item  `json:"items"`
	NextCursor *string `json:"next_cursor"`
}

// NewPageRequest applies the defaults to the optional limit and cursor parameters.
func NewPageRequest(limit *int, cursor *string) PageRequest {
	request := PageRequest{Limit: defaultPageLimit}
	if limit != nil {
		request.Limit = *limit
	}
	if cursor != nil {
		request.Cursor = *cursor
	}
	return request
}

// BuildPage makes a page from the result of a query with LIMIT limit+1. The extra item shows that
// another page follows, and getKey returns the sort key that the cursor carries.
func BuildPage[Item, Key any](items []Item, limit int, getKey func(Item) Key) (Page[Item], error) {
	if len(items) <= limit {
		return Page[Item]{Items: items}, nil
	}
	cursor, err := EncodeCursor(getKey(items[limit-1]))
	return Page[Item]{Items: items[:limit], NextCursor: &cursor}, err
}

// EncodeCursor returns key as an opaque, URL-safe string.
func EncodeCursor(key any) (string, error) {
	encodedKey, err := json.Marshal(key)
	if err != nil {
		return "", fmt.Errorf("encode cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(encodedKey), nil
}

// DecodeCursor reverses EncodeCursor. It returns nil for an empty cursor, and a validation problem
// for a malformed one.
func DecodeCursor[Key any](cursor string) (*Key, error) {
	if cursor == "" {
		return nil, nil
	}
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	// PostgreSQL rejects a text parameter that contains NUL.
	if err != nil || bytes.Contains(encodedKey, []byte(`\u0000`)) || json.Unmarshal(encodedKey, &key) != nil {
		return nil, problem.Invalid("cursor", "invalid")
	}
	return &key, nil
}
