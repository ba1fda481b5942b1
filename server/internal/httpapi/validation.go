package httpapi

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"uptower/internal/problem"
)

const (
	maximumJSONBodyBytes   = 4 << 20
	maximumSignInBodyBytes = 16 << 10
	// A larger body reports only its first schema error, because it could contain millions.
	maximumFullyReportedBodyBytes = 64 << 10
)

type bodyContextKey struct{}

// bindJSON decodes the validated request body. If it returns false, it has sent the response.
func bindJSON[Input any](c *gin.Context) (Input, bool) {
	var input Input
	err := json.Unmarshal(getJSONBody(c), &input)
	if err == nil {
		return input, true
	}
	// The schema accepts 1.0 as an integer, and encoding/json does not.
	field := wholeBodyField
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		field = cmp.Or(typeErr.Field, field)
	}
	respondError(c, problem.Invalid(field, "invalid"))
	return input, false
}

// getJSONBody returns the validated request body, or nil if the operation takes no JSON.
func getJSONBody(c *gin.Context) []byte {
	return c.GetUint8Slice(bodyContextKey{})
}

// validateRequest checks the parameters and a JSON body against openapi.yaml. An upload's handler
// limits and checks its own multipart body, which the validator would read into memory.
func validateRequest(c *gin.Context) error {
	operation := getOperation(c)
	if err := validateParameters(c, operation.parameters); err != nil || operation.bodySchema == nil {
		return err
	}
	var maximumBytes int64 = maximumJSONBodyBytes
	if operation.isSignInStep {
		maximumBytes = maximumSignInBodyBytes
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maximumBytes))
	if err != nil {
		return translateBodyReadError(err)
	}
	validatedBody, err := validateJSONBody(operation.bodySchema, body)
	c.Set(bodyContextKey{}, validatedBody)
	return err
}

func validateParameters(c *gin.Context, parameters openapi3.Parameters) error {
	// A client sends a cleared filter as an empty value.
	query := c.Request.URL.Query()
	maps.DeleteFunc(query, func(_ string, values []string) bool { return slices.Equal(values, []string{""}) })
	c.Request.URL.RawQuery = query.Encode()

	input := &openapi3filter.RequestValidationInput{
		Request:     c.Request,
		QueryParams: query,
		PathParams:  map[string]string{},
		Options:     &openapi3filter.Options{SchemaValidationOptions: []openapi3.SchemaValidationOption{formatValidators}},
	}
	for _, pathParameter := range c.Params {
		input.PathParams[pathParameter.Key] = pathParameter.Value
	}
	var fieldErrors problem.FieldErrors
	for _, reference := range parameters {
		parameter := reference.Value
		values := query[parameter.Name]
		if parameter.In == openapi3.ParameterInHeader {
			values = c.Request.Header.Values(parameter.Name)
		}
		if len(values) > 1 || slices.ContainsFunc(values, isUnstorableText) {
			fieldErrors.Add(parameter.Name, "invalid")
		} else if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter); err != nil {
			fieldErrors.Add(parameter.Name, getValidationCode(err))
		}
	}
	return fieldErrors.Err()
}

// validateJSONBody returns the value that it validated, encoded again. Of a repeated key in body it
// sees only the last value, whereas binding body would merge the earlier ones into a struct.
func validateJSONBody(schema *openapi3.Schema, body []byte) ([]byte, error) {
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, problem.Invalid(wholeBodyField, "invalid_json")
	}
	if !utf8.Valid(body) {
		// Decoding has replaced each invalid byte.
		path, _ := findCharacter(value, utf8.RuneError)
		return nil, problem.Invalid(formatFieldPath(path), "invalid")
	}
	if bytes.Contains(body, []byte(`\u0000`)) {
		if path, isFound := findCharacter(value, 0); isFound {
			return nil, problem.Invalid(formatFieldPath(path), "invalid")
		}
	}
	if key, isFound := findMiscasedKey(schema, value); isFound {
		return nil, problem.Invalid(key, "unknown_field")
	}
	options := []openapi3.SchemaValidationOption{formatValidators}
	if len(body) <= maximumFullyReportedBodyBytes {
		options = append(options, openapi3.MultiErrors())
	}
	var fieldErrors problem.FieldErrors
	if err := schema.VisitJSON(value, options...); err != nil {
		collectSchemaErrors(&fieldErrors, err)
	}
	if err := fieldErrors.Err(); err != nil {
		return nil, err
	}
	return json.Marshal(value)
}

// isUnstorableText reports whether PostgreSQL would reject text.
func isUnstorableText(text string) bool {
	return !utf8.ValidString(text) || strings.ContainsRune(text, 0)
}

// findCharacter returns the path of a string inside the decoded JSON value that contains character.
func findCharacter(value any, character rune) (path []string, isFound bool) {
	switch value := value.(type) {
	case string:
		return nil, strings.ContainsRune(value, character)
	case []any:
		for index, item := range value {
			if path, isFound := findCharacter(item, character); isFound {
				return slices.Insert(path, 0, strconv.Itoa(index)), true
			}
		}
	case map[string]any:
		for key, item := range value {
			if path, isFound := findCharacter(item, character); isFound {
				return slices.Insert(path, 0, key), true
			}
		}
	}
	return nil, false
}

// findMiscasedKey returns a key that differs from a property's name only by case. The schema
// ignores such a key, but encoding/json would bind its unvalidated value.
func findMiscasedKey(schema *openapi3.Schema, value any) (key string, isFound bool) {
	for _, part := range schema.AllOf {
		if key, isFound := findMiscasedKey(part.Value, value); isFound {
			return key, true
		}
	}
	if items, isArray := value.([]any); isArray && schema.Items != nil {
		for _, item := range items {
			if key, isFound := findMiscasedKey(schema.Items.Value, item); isFound {
				return key, true
			}
		}
	}
	object, _ := value.(map[string]any)
	for key, item := range object {
		if property := schema.Properties[key]; property != nil {
			if key, isFound := findMiscasedKey(property.Value, item); isFound {
				return key, true
			}
		} else if schema.Properties[strings.ToLower(strings.ToUpper(key))] != nil {
			return key, true
		}
	}
	return "", false
}
