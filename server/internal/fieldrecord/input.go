package fieldrecord

import (
	"slices"
	"strings"
	"time"

	"uptower/internal/problem"
)

// Outside these years a date is a typing error, and near year 0 or 10000 it cannot be encoded.
const (
	minimumYear = 1970
	maximumYear = 2199
)

// IsBlank reports whether text has only white space.
func IsBlank(text string) bool {
	return strings.TrimSpace(text) == ""
}

// OmitBlank returns nil for optional text that has only white space.
func OmitBlank(text *string) *string {
	if text == nil || IsBlank(*text) {
		return nil
	}
	return text
}

// NormalizeErrorCodes returns the codes in upper case and without repeats. It never returns nil.
func NormalizeErrorCodes(codes []string) []string {
	normalizedCodes := make([]string, 0, len(codes))
	for _, code := range codes {
		if normalizedCode := strings.ToUpper(code); !slices.Contains(normalizedCodes, normalizedCode) {
			normalizedCodes = append(normalizedCodes, normalizedCode)
		}
	}
	return normalizedCodes
}

// ValidateRequiredText adds an error on field when text is blank.
func ValidateRequiredText(fieldErrors *problem.FieldErrors, field, text string) {
	if IsBlank(text) {
		fieldErrors.Add(field, "required")
	}
}

// ValidateYear adds an error on field when a date or instant is outside the supported years.
func ValidateYear(fieldErrors *problem.FieldErrors, field string, value time.Time) {
	if year := value.UTC().Year(); year < minimumYear || year > maximumYear {
		fieldErrors.Add(field, "out_of_range")
	}
}

// ValidateNotInFuture adds an error on field when instant is more than 5 minutes after now.
func ValidateNotInFuture(fieldErrors *problem.FieldErrors, field string, instant, now time.Time) {
	const clockTolerance = 5 * time.Minute
	if instant.After(now.Add(clockTolerance)) {
		fieldErrors.Add(field, "in_future")
	}
}
