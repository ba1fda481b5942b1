package httpapi

import (
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// boundedFormats have a fixed length, except "binary", which the size limit of its request bounds.
var boundedFormats = []string{"uuid", "date", "date-time", "binary"}

func TestEveryTextAndListOfARequestHasALimit(t *testing.T) {
	specification, err := LoadSpecification()
	require.NoError(t, err)

	for _, pathItem := range specification.Paths.Map() {
		for _, definition := range pathItem.Operations() {
			for _, parameter := range slices.Concat(pathItem.Parameters, definition.Parameters) {
				assertBounded(t, definition.OperationID+"."+parameter.Value.Name, parameter.Value.Schema.Value)
			}
			if definition.RequestBody != nil {
				for _, content := range definition.RequestBody.Value.Content {
					assertBounded(t, definition.OperationID, content.Schema.Value)
				}
			}
		}
	}
}

func assertBounded(t *testing.T, path string, schema *openapi3.Schema) {
	t.Helper()
	switch {
	case schema.Type.Is("string"):
		hasBoundedPattern := schema.Pattern != "" && !strings.ContainsAny(schema.Pattern, "*+")
		if !hasBoundedPattern && len(schema.Enum) == 0 && !slices.Contains(boundedFormats, schema.Format) {
			assert.NotNil(t, schema.MaxLength, "%s has no maxLength", path)
		}
	case schema.Type.Is("array"):
		assert.NotNil(t, schema.MaxItems, "%s has no maxItems", path)
		assertBounded(t, path+"[]", schema.Items.Value)
	case strings.HasSuffix(path, ".limit"):
		assert.NotNil(t, schema.Max, "%s has no maximum", path)
	}
	for name, property := range schema.Properties {
		assertBounded(t, path+"."+name, property.Value)
	}
	for _, part := range schema.AllOf {
		assertBounded(t, path, part.Value)
	}
}
