package systemtest

import (
	"bytes"
	"encoding/json"
	"flag"
	"math"
	"math/rand/v2"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/net/http/httpguts"

	"uptower/internal/apitest"
	"uptower/internal/application"
)

var (
	mutationLimit = flag.Int("mutations", 12, "number of mutations per operation, or 0 for all")
	mutationSeed  = flag.Uint64("mutation-seed", 1, "seed that selects the mutations")
)

func TestMalformedInputCausesNoServerErrorOrPartialWrite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *application.Options) { options.AddressRequestLimit = math.MaxInt32 })
	readSnapshot := newSnapshotReader(t, server.Pool)
	requestCount := 0

	runForEachOperation(t, func(t *testing.T, operation operation) {
		validRequest := operation.prepareRequest(createScenario(t, server))
		expectedSnapshot := readSnapshot(t)
		for _, mutation := range selectMutations(operation.definition) {
			response := sendMutatedRequest(t, operation, validRequest, mutation)
			requestCount++

			assert.Less(t, response.Status, http.StatusInternalServerError, mutation.String())
			if response.Status >= http.StatusBadRequest {
				require.Equal(t, expectedSnapshot, readSnapshot(t), mutation.String())
			} else if operation.method != http.MethodGet {
				// The write has used up the request's ID or version.
				validRequest = operation.prepareRequest(createScenario(t, server))
				expectedSnapshot = readSnapshot(t)
			}
		}
	})
	t.Logf("sent %d mutated requests", requestCount)
}

func TestOversizedOrTruncatedBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	site := createScenario(t, server)
	oversizedBody := bytes.Repeat([]byte(" "), 4<<20+1)

	runForEachOperation(t, func(t *testing.T, operation operation) {
		client, path := site.supervisor.WithTest(t), operation.buildPath(site.siteID.String(), nil)
		if operation.token == passwordToken {
			client = client.PassPasswordStep()
		}
		switch requestBody := operation.definition.RequestBody; {
		case requestBody == nil:
			t.Skip("the operation has no body")
		case requestBody.Value.Content["application/json"] != nil:
			client.Send(operation.method, path, oversizedBody).RequireProblem(http.StatusRequestEntityTooLarge, "too_large")
			client.Send(operation.method, path, []byte(`{"id":`)).RequireFieldError("body", "invalid_json")
			client.Send(operation.method, path, bytes.Repeat([]byte("["), 15_000)).RequireFieldError("body", "invalid_json")
		default:
			truncatedBody := strings.NewReader("--x\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.csv\"\r\n\r\ntag")
			response := client.SendContent(operation.method, path, "multipart/form-data; boundary=x", truncatedBody)
			require.Contains(t, []int{http.StatusBadRequest, http.StatusUnprocessableEntity}, response.Status)
		}
	})
}

// selectMutations addresses a document with the keys "path", "query", "header", "body" and "file_name".
func selectMutations(definition *openapi3.Operation) []mutation {
	var mutations []mutation
	for _, parameter := range definition.Parameters {
		mutations = append(mutations, listMutations(parameter.Value.Schema.Value, parameter.Value.In, parameter.Value.Name)...)
	}
	if definition.RequestBody != nil {
		for mediaType, content := range definition.RequestBody.Value.Content {
			mutations = append(mutations, listMutations(content.Schema.Value, "body")...)
			if mediaType == "multipart/form-data" {
				mutations = append(mutations, listMutations(openapi3.NewStringSchema().WithMaxLength(1000), "file_name")...)
			}
		}
	}
	if *mutationLimit == 0 {
		return mutations
	}
	rand.New(rand.NewPCG(*mutationSeed, uint64(len(definition.OperationID)))).Shuffle(len(mutations), func(i, j int) {
		mutations[i], mutations[j] = mutations[j], mutations[i]
	})
	return mutations[:min(*mutationLimit, len(mutations))]
}

func sendMutatedRequest(t *testing.T, operation operation, validRequest request, mutation mutation) *apitest.Response {
	t.Helper()
	document, _ := applyMutation(convertToDocument(t, validRequest), mutation.path, mutation.replacement).(map[string]any)
	client := validRequest.client
	for name, value := range formatFields(t, document["header"]) {
		// Go's client refuses to send any other value.
		if httpguts.ValidHeaderFieldValue(value) {
			client = client.WithHeader(name, value)
		}
	}
	path := operation.buildPath(formatFields(t, document["path"])["id"], formatFields(t, document["query"]))
	if validRequest.formFields != nil {
		fields := formatFields(t, document["body"])
		fileContent := fields["file"]
		delete(fields, "file")
		return client.PostMultipart(path, fields, formatValue(t, document["file_name"]), []byte(fileContent))
	}
	if _, hasBody := document["body"]; !hasBody {
		return client.Send(operation.method, path, nil)
	}
	return client.Send(operation.method, path, encodeJSON(t, document["body"]))
}

func convertToDocument(t *testing.T, r request) any {
	t.Helper()
	parts := map[string]any{"path": map[string]any{"id": r.id}, "query": r.query, "file_name": "upload.csv"}
	if r.body != nil {
		parts["body"] = r.body
	} else if r.formFields != nil {
		parts["body"] = r.formFields
	}
	var document any
	require.NoError(t, json.Unmarshal(encodeJSON(t, parts), &document))
	if r.formFields != nil {
		return applyMutation(document, []string{"body", "file"}, r.fileContent)
	}
	return document
}

func formatFields(t *testing.T, value any) map[string]string {
	t.Helper()
	object, _ := value.(map[string]any)
	fields := map[string]string{}
	for name, fieldValue := range object {
		fields[name] = formatValue(t, fieldValue)
	}
	return fields
}

func formatValue(t *testing.T, value any) string {
	t.Helper()
	if text, isText := value.(string); isText {
		return strings.ReplaceAll(text, invalidUTF8Placeholder, invalidUTF8)
	}
	return string(encodeJSON(t, value))
}

func encodeJSON(t *testing.T, value any) []byte {
	t.Helper()
	content, err := json.Marshal(value)
	require.NoError(t, err)
	return bytes.ReplaceAll(content, []byte(invalidUTF8Placeholder), []byte(invalidUTF8))
}
