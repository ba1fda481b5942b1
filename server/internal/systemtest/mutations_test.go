package systemtest

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const (
	// encoding/json cannot emit invalid UTF-8, so this is replaced after encoding.
	invalidUTF8Placeholder = "INVALID_UTF8"
	invalidUTF8            = "\xff\xfe"
)

// omitted is the replacement that removes a field.
type omitted struct{}

// repeated is the replacement that repeats an array's first item this many times.
type repeated int

// mutation replaces one value of a valid request.
type mutation struct {
	// path holds object keys, and "0" for an array's first item.
	path        []string
	replacement any
}

func (m mutation) String() string {
	return fmt.Sprintf("%s = %.80s", strings.Join(m.path, "."), fmt.Sprintf("%T %#[1]v", m.replacement))
}

var replacementsForAnyType = []any{omitted{}, nil, true, -1, "text", []any{}, map[string]any{}}

var replacementsForText = []any{
	"", " \t\n", "a\x00b", invalidUTF8Placeholder, json.RawMessage(`"\ud800"`), "a\r\nb", `%_\'"&|!():*`, "İß\u202e🌀",
}

var replacementsForNumbers = []any{0, 0.5, json.RawMessage("1.0"), json.RawMessage("1e400"), json.RawMessage("1e-320"), 1 << 62}

var replacementsByFormat = map[string][]any{
	"uuid": {uuid.Nil.String(), uuid.Max.String(), "urn:uuid:" + uuid.Max.String(), "1234"},
	"date": {"0000-01-01", "1970-01-01", "2199-12-31", "9999-12-31", "2026-02-30"},
	"date-time": {
		"0000-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "2199-12-31T23:59:59.999999999Z", "9999-12-31T23:59:59-23:59",
		"2026-06-15T00:00:00+24:00", "2026-06-15T23:59:60Z",
	},
}

// replacementsByName covers the strings that the server parses further.
var replacementsByName = map[string][]any{
	"cursor":         {encodeCursor(`{}`), encodeCursor(`null`), encodeCursor(`-1`), encodeCursor(`9223372036854775807`), encodeCursor(`"\u0000"`)},
	"column_mapping": {`{}`, `null`, `[]`, `{"tag":1}`, `{"tag":"\u0000"}`, `{"unknown":"tag"}`},
}

// listMutations derives malformed, oversized and boundary values for schema and all its children.
func listMutations(schema *openapi3.Schema, path ...string) []mutation {
	var mutations []mutation
	for _, replacement := range slices.Concat(listReplacements(schema), replacementsByName[path[len(path)-1]]) {
		mutations = append(mutations, mutation{path, replacement})
	}
	return append(mutations, listChildMutations(schema, path)...)
}

func listChildMutations(schema *openapi3.Schema, path []string) []mutation {
	var mutations []mutation
	for _, part := range schema.AllOf {
		mutations = append(mutations, listChildMutations(part.Value, path)...)
	}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		mutations = append(mutations, listMutations(schema.Properties[name].Value, append(slices.Clip(path), name)...)...)
	}
	if schema.Items != nil {
		mutations = append(mutations, listMutations(schema.Items.Value, append(slices.Clip(path), "0")...)...)
	}
	return mutations
}

func listReplacements(schema *openapi3.Schema) []any {
	replacements := slices.Concat(replacementsForAnyType, replacementsByFormat[schema.Format], schema.Enum)
	if schema.Type.Is(openapi3.TypeString) {
		replacements = append(replacements, replacementsForText...)
	}
	if schema.Type.Is(openapi3.TypeInteger) || schema.Type.Is(openapi3.TypeNumber) {
		replacements = append(replacements, replacementsForNumbers...)
	}
	if schema.MaxLength != nil {
		maximumLength := int(*schema.MaxLength)
		replacements = append(replacements, generateText(maximumLength), generateText(maximumLength+1), strings.Repeat("a", maximumLength))
	}
	if schema.Min != nil {
		replacements = append(replacements, *schema.Min, *schema.Min-1)
	}
	if schema.Max != nil {
		replacements = append(replacements, *schema.Max, *schema.Max+1)
	}
	if schema.MaxItems != nil {
		replacements = append(replacements, repeated(2), repeated(*schema.MaxItems), repeated(*schema.MaxItems+1))
	}
	return replacements
}

// generateText returns one word of distinct four-byte letters, the largest index entry of its length.
func generateText(characterCount int) string {
	const firstLetter, letterCount, stride = 0x20000, 42_000, 7919
	characters := make([]rune, characterCount)
	for index := range characters {
		characters[index] = rune(firstLetter + index*stride%letterCount)
	}
	return string(characters)
}

// applyMutation returns the decoded JSON value with the replacement at path, creating missing parents.
func applyMutation(value any, path []string, replacement any) any {
	var firstItem any
	if items, _ := value.([]any); len(items) > 0 {
		firstItem = items[0]
	}
	if len(path) == 0 {
		if itemCount, isRepeated := replacement.(repeated); isRepeated {
			return slices.Repeat([]any{firstItem}, int(itemCount))
		}
		return replacement
	}
	key := path[0]
	if key == "0" {
		return []any{applyMutation(firstItem, path[1:], replacement)}
	}
	original, _ := value.(map[string]any)
	object := map[string]any{}
	maps.Copy(object, original)
	object[key] = applyMutation(object[key], path[1:], replacement)
	if _, isOmitted := object[key].(omitted); isOmitted {
		delete(object, key)
	}
	return object
}

func encodeCursor(content string) string {
	return base64.RawURLEncoding.EncodeToString([]byte(content))
}
