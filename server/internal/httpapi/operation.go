package httpapi

import (
	"cmp"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"uptower/api"
)

const (
	jsonMediaType = "application/json"

	sessionTokenScheme  = "sessionToken"
	passwordTokenScheme = "passwordToken"
	noSecurityScheme    = ""
)

// LoadSpecification parses openapi.yaml once. The result is shared and must not be modified.
var LoadSpecification = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.Specification)
})

// operation is what the middleware needs from one operation of openapi.yaml.
type operation struct {
	securityScheme string
	parameters     openapi3.Parameters
	// bodySchema is nil unless the request body is JSON.
	bodySchema    *openapi3.Schema
	isSignInStep  bool
	returnsJSON   bool
	transfersFile bool
}

type routeKey struct{ method, ginPath string }

type operationContextKey struct{}

func loadOperations() (map[routeKey]*operation, error) {
	specification, err := LoadSpecification()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]*operation{}
	for path, pathItem := range specification.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[routeKey{method, ginPathReplacer.Replace(path)}] = newOperation(specification, definition)
		}
	}
	return operations, nil
}

func newOperation(specification *openapi3.T, definition *openapi3.Operation) *operation {
	result := &operation{parameters: definition.Parameters}
	for _, requirement := range *cmp.Or(definition.Security, &specification.Security) {
		for scheme := range requirement {
			result.securityScheme = scheme
		}
	}
	result.isSignInStep = slices.Contains(definition.Tags, "auth") && result.securityScheme != sessionTokenScheme

	responses := definition.Responses
	if response := cmp.Or(responses.Status(http.StatusOK), responses.Status(http.StatusCreated)); response != nil {
		result.returnsJSON = response.Value.Content[jsonMediaType] != nil
		result.transfersFile = !result.returnsJSON
	}
	if definition.RequestBody != nil {
		if content := definition.RequestBody.Value.Content[jsonMediaType]; content != nil {
			result.bodySchema = content.Schema.Value
		} else {
			result.transfersFile = true
		}
	}
	return result
}

func resolveOperation(operations map[routeKey]*operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Set(operationContextKey{}, operations[routeKey{c.Request.Method, c.FullPath()}])
	}
}

func getOperation(c *gin.Context) *operation {
	return c.MustGet(operationContextKey{}).(*operation)
}
