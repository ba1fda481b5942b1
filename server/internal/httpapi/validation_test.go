package httpapi

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/problem"
)

func TestValidateJSONBodyNamesFieldAndCause(t *testing.T) {
	specification, err := LoadSpecification()
	require.NoError(t, err)
	cases := []struct{ name, schemaName, body, expectedField, expectedCode string }{
		{"missing field", "TaskCreate", `{}`, "title", "required"},
		{"missing field in another allOf part", "TaskCreate", `{}`, "id", "required"},
		{"empty text", "TaskCreate", `{"title":""}`, "title", "required"},
		{"long text", "TaskCreate", `{"title":"` + strings.Repeat("a", 201) + `"}`, "title", "too_long"},
		{"short password", "AccessCodeInput", `{"new_password":"short"}`, "new_password", "too_short"},
		{"unknown enum value", "TaskCreate", `{"priority":"soon"}`, "priority", "invalid"},
		{"malformed UUID", "TaskCreate", `{"id":"7"}`, "id", "invalid"},
		{"impossible date", "TaskCreate", `{"due_date":"2026-02-30"}`, "due_date", "invalid"},
		{"date after 2199", "TaskCreate", `{"due_date":"9999-01-01"}`, "due_date", "out_of_range"},
		{"instant before 1970", "TimedAction", `{"occurred_at":"0001-01-01T00:00:00Z"}`, "occurred_at", "out_of_range"},
		{"array item", "TaskCreate", `{"error_codes":["E-1","E 2"]}`, "error_codes.1", "invalid"},
		{"nested missing field", "TemplateCreate", `{"sections":[{"items":[{}]}]}`, "sections.0.items.0.key", "required"},
		{"NUL", "TaskCreate", `{"title":"a\u0000b"}`, "title", "invalid"},
		{"invalid UTF-8", "TaskCreate", "{\"title\":\"a\xffb\"}", "title", "invalid"},
		{"key in another case", "TaskCreate", `{"Priority":"soon"}`, "Priority", "unknown_field"},
		{"large body", "TaskCreate", `{"title":"` + strings.Repeat("a", 100_000) + `"}`, "title", "too_long"},
		{"truncated JSON", "TaskCreate", `{"title":`, "body", "invalid_json"},
		{"null", "TaskCreate", `null`, "body", "invalid"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			schema := specification.Components.Schemas[testCase.schemaName].Value

			_, err := validateJSONBody(schema, []byte(testCase.body))

			refusal, isRefusal := errors.AsType[*problem.Error](err)
			require.True(t, isRefusal)
			require.Contains(t, refusal.Fields, api.FieldError{Field: testCase.expectedField, Code: testCase.expectedCode})
		})
	}
}

func TestValidateJSONBodyAcceptsTextThatSpellsAnEscape(t *testing.T) {
	specification, err := LoadSpecification()
	require.NoError(t, err)

	_, err = validateJSONBody(specification.Components.Schemas["CrewUpdate"].Value, []byte(`{"name":"C:\\u0000"}`))

	require.NoError(t, err)
}
