package httpapi

import (
	"cmp"
	"errors"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"uptower/internal/problem"
)

const (
	wholeBodyField         = "body"
	maximumFieldErrorCount = 100

	minimumYear = 1970
	maximumYear = 2199
)

var errDateOutOfRange = errors.New("year is outside 1970 to 2199")

var formatValidators = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
})

var validationCodesByKeyword = map[string]string{
	"required":  "required",
	"minLength": "too_short",
	"maxLength": "too_long",
	"minItems":  "too_few",
	"maxItems":  "too_many",
	"minimum":   "out_of_range",
	"maximum":   "out_of_range",
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		instant, err := time.Parse(layout, text)
		if year := instant.UTC().Year(); err == nil && (year < minimumYear || year > maximumYear) {
			return errDateOutOfRange
		}
		return err
	})
}

// collectSchemaErrors flattens kin-openapi's tree of errors.
func collectSchemaErrors(fieldErrors *problem.FieldErrors, err error) {
	if len(*fieldErrors) >= maximumFieldErrorCount {
		return
	}
	if causes, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, cause := range causes {
			collectSchemaErrors(fieldErrors, cause)
		}
		return
	}
	var path []string
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		path = schemaErr.JSONPointer()
	}
	fieldErrors.Add(formatFieldPath(path), getValidationCode(err))
}

func getValidationCode(err error) string {
	schemaErr, isSchemaErr := errors.AsType[*openapi3.SchemaError](err)
	switch {
	case errors.Is(err, errDateOutOfRange):
		return "out_of_range"
	case errors.Is(err, openapi3filter.ErrInvalidRequired):
		return "required"
	case !isSchemaErr:
		return "invalid"
	case schemaErr.SchemaField == "minLength" && schemaErr.Value == "":
		return "required"
	default:
		return cmp.Or(validationCodesByKeyword[schemaErr.SchemaField], "invalid")
	}
}

func formatFieldPath(path []string) string {
	return cmp.Or(strings.Join(path, "."), wholeBodyField)
}
