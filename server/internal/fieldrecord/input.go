package fieldrecord

import (
	"slices"
	"strings"

	"uptower/internal/problem"
)

// MaximumAttachmentCount applies to each report, inspection item and day log entry.
const MaximumAttachmentCount = 20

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
