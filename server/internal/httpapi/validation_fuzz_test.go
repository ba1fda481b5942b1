package httpapi

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/problem"
)

// The validator and the binder parse the body separately, and must agree on what it says.
func FuzzValidatedBodyBindsToValidValues(f *testing.F) {
	specification, err := LoadSpecification()
	require.NoError(f, err)
	schema := specification.Components.Schemas["TemplateCreate"].Value
	const start = `{"id":"0b9f5c1e-58b1-4f0c-9d52-3f4a1c7e2d10","name":"Service","published":true,`
	const sections = `"sections":[{"title":"Hub","items":[{"key":"a","text":"b","required":true}]}]}`
	f.Add([]byte(start + sections))
	f.Add([]byte(start + `"NAME":"\u0000",` + sections))
	f.Add([]byte(start + `"sections":[{"items":[{"reading":{"unit":"\u0000"}}]}],` + sections))

	f.Fuzz(func(t *testing.T, body []byte) {
		validatedBody, err := validateJSONBody(schema, body)
		if err != nil {
			require.ErrorAs(t, err, new(*problem.Error))
			return
		}
		var input api.TemplateCreate
		if json.Unmarshal(validatedBody, &input) != nil {
			return
		}
		boundBody, err := json.Marshal(input)
		require.NoError(t, err)
		_, err = validateJSONBody(schema, boundBody)
		require.NoError(t, err, "bound as %s", boundBody)
	})
}
