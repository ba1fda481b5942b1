package systemtest

import (
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"uptower/internal/apitest"
	"uptower/internal/httpapi"
)

// roleRule says who, within the site, may perform an operation.
type roleRule int

const (
	anyRole roleRule = iota
	supervisorOnly
	// ownerOnly admits only the record's author, assignee or recipient.
	ownerOnly
)

// siteRule says what a user of another site gets.
type siteRule int

const (
	notFound siteRule = iota
	// filtered is a response without any of the site's data.
	filtered
	// notSiteScoped concerns the caller's own account or the whole installation.
	notSiteScoped
)

// tokenRule says which token an operation requires.
type tokenRule int

const (
	sessionToken tokenRule = iota
	passwordToken
	noToken
)

// operationCase states an operation's access rules, independently of openapi.yaml. The zero value
// of each rule is the most common one.
type operationCase struct {
	token tokenRule
	role  roleRule
	site  siteRule
	// prepare creates the records that the operation needs, and returns a request that succeeds.
	prepare func(s *scenario) request
}

type request struct {
	// id fills the path's {id}.
	id    uuid.UUID
	query map[string]string
	body  any
	// A request with formFields is multipart.
	formFields  map[string]string
	fileContent string
	// client replaces the scenario's supervisor or technician.
	client *apitest.Client
}

// operation joins an operation of openapi.yaml with its case.
type operation struct {
	operationCase
	method     string
	path       string
	definition *openapi3.Operation
}

// The WebSocket authenticates with its first message, which signals_test.go covers.
const webSocketOperationID = "streamSignals"

func runForEachOperation(t *testing.T, test func(t *testing.T, operation operation)) {
	t.Helper()
	for _, operation := range listOperations(t) {
		t.Run(operation.definition.OperationID, func(t *testing.T) { test(t, operation) })
	}
}

// listOperations fails the test for an operation without a case.
func listOperations(t testing.TB) []operation {
	t.Helper()
	specification, err := httpapi.LoadSpecification()
	require.NoError(t, err)
	cases := maps.Clone(accountCases)
	maps.Copy(cases, recordCases)
	maps.Copy(cases, catalogueAndSearchCases)
	var operations []operation
	for _, path := range slices.Sorted(maps.Keys(specification.Paths.Map())) {
		for method, definition := range specification.Paths.Value(path).Operations() {
			if definition.OperationID == webSocketOperationID {
				continue
			}
			testCase, hasCase := cases[definition.OperationID]
			require.True(t, hasCase, "%s %s has no operationCase", method, path)
			operations = append(operations, operation{testCase, method, path, definition})
		}
	}
	return operations
}

// prepareRequest returns the valid request, with the client that may send it.
func (o operation) prepareRequest(s *scenario) request {
	result := o.prepare(s)
	switch {
	case result.client != nil:
	case o.role == supervisorOnly:
		result.client = s.supervisor
	default:
		result.client = s.technician
	}
	return result
}

func (o operation) sendRequest(client *apitest.Client, r request) *apitest.Response {
	path := o.buildPath(r.id.String(), r.query)
	if r.formFields != nil {
		return client.PostMultipart(path, r.formFields, "upload.csv", []byte(r.fileContent))
	}
	return client.Send(o.method, path, r.body)
}

func (o operation) buildPath(id string, query map[string]string) string {
	values := url.Values{}
	for name, value := range query {
		values.Set(name, value)
	}
	return strings.Replace(o.path, "{id}", url.PathEscape(id), 1) + "?" + values.Encode()
}
