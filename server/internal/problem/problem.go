// Package problem defines the errors that a client may see. httpapi sends them as RFC 9457 problem
// documents, and any other error as a 500 without details.
package problem

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"uptower/api"
)

// Error is a refused request.
type Error struct {
	Status int
	// Code is stable, and clients choose their message by it.
	Code   string
	Detail string
	Fields []api.FieldError
	// RetryAt is when a lock or a rate limit ends.
	RetryAt *time.Time
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns a problem that has no constructor of its own.
func New(status int, code, detail string) error {
	return &Error{Status: status, Code: code, Detail: detail}
}

// Forbidden is a 403, for a caller who may see the record but not perform the operation.
func Forbidden(detail string) error {
	return New(http.StatusForbidden, "forbidden", detail)
}

// NotFound is a 404, for a record that is missing or that the caller may not see.
func NotFound(resourceName string) error {
	return New(http.StatusNotFound, "not_found", resourceName+" not found")
}

// Conflict is a 409, for a write that is based on stale state.
func Conflict(code, detail string) error {
	return New(http.StatusConflict, code, detail)
}

// TooLarge is a 413.
func TooLarge(detail string) error {
	return New(http.StatusRequestEntityTooLarge, "too_large", detail)
}

// RateLimited is a 429.
func RateLimited(detail string, retryAt time.Time) error {
	return &Error{Status: http.StatusTooManyRequests, Code: "rate_limited", Detail: detail, RetryAt: &retryAt}
}

// Invalid is a 422 for one field.
func Invalid(field, code string) error {
	return FieldErrors{{Field: field, Code: code}}.Err()
}

// FieldErrors collects the broken rules of one request. The zero value is ready to use.
type FieldErrors []api.FieldError

// Add records a broken rule, unless it is already recorded.
func (f *FieldErrors) Add(field, code string) {
	if fieldError := (api.FieldError{Field: field, Code: code}); !slices.Contains(*f, fieldError) {
		*f = append(*f, fieldError)
	}
}

// Err returns a 422, or nil when no rule is broken.
func (f FieldErrors) Err() error {
	if len(f) == 0 {
		return nil
	}
	descriptions := make([]string, len(f))
	for index, fieldError := range f {
		descriptions[index] = fieldError.Field + ": " + fieldError.Code
	}
	return &Error{
		Status: http.StatusUnprocessableEntity,
		Code:   "validation_failed",
		Detail: strings.Join(descriptions, ", "),
		Fields: f,
	}
}
