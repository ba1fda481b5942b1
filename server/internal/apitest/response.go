package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"uptower/api"
	"uptower/internal/httpapi"
)

var loadSpecificationRouter = sync.OnceValues(func() (routers.Router, error) {
	specification, err := httpapi.LoadSpecification()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(specification)
})

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires the status and returns the JSON body.
func Decode[Body any](response *Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails the test for any other status.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %.2000s", r.Body)
}

// RequireProblem requires a problem document with the status and code, and returns it.
func (r *Response) RequireProblem(expectedStatus int, expectedCode string) api.Problem {
	r.t.Helper()
	document := Decode[api.Problem](r, expectedStatus)
	require.Equal(r.t, expectedCode, document.Code)
	return document
}

// RequireFieldError requires a 422 whose errors include the field and code.
func (r *Response) RequireFieldError(expectedField, expectedCode string) {
	r.t.Helper()
	document := Decode[api.Problem](r, http.StatusUnprocessableEntity)
	require.Contains(r.t, document.Errors, api.FieldError{Field: expectedField, Code: expectedCode})
}

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadSpecificationRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if route == nil {
		if response.Status == http.StatusNotFound || response.Status == http.StatusMethodNotAllowed {
			return nil
		}
		return err
	}
	isFile := response.Header.Get("Content-Disposition") != "" || !strings.Contains(response.Header.Get("Content-Type"), "json")
	// The body is still compressed only if the test set Accept-Encoding itself.
	isCompressed := response.Header.Get("Content-Encoding") != ""
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: isFile || isCompressed},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
