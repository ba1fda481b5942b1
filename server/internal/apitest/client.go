package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/internal/fixture"
)

// Client sends requests, as User if it has a Token.
type Client struct {
	fixture.User
	Token string

	t          testing.TB
	server     *Server
	httpClient *http.Client
	baseURL    string
	header     http.Header
}

// NewClient returns a client, without a token, for a server that apitest did not start.
func NewClient(t testing.TB, httpClient *http.Client, baseURL string) *Client {
	return &Client{t: t, httpClient: httpClient, baseURL: baseURL, header: http.Header{}}
}

// WithHeader returns a copy that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// WithToken returns a copy that sends another bearer token.
func (c *Client) WithToken(token string) *Client {
	clone := *c
	clone.Token = token
	return &clone
}

// WithTest returns a copy that reports failures to t, for a subtest that shares its parent's server.
func (c *Client) WithTest(t testing.TB) *Client {
	clone := *c
	clone.t = t
	return &clone
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send encodes body as JSON, unless it is nil or already a []byte.
func (c *Client) Send(method, path string, body any) *Response {
	c.t.Helper()
	content, isEncoded := body.([]byte)
	if body != nil && !isEncoded {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.t, err)
	}
	return c.SendContent(method, path, "application/json", bytes.NewReader(content))
}

// PostMultipart sends the fields, and then content as the part named "file".
func (c *Client) PostMultipart(path string, fields map[string]string, fileName string, content []byte) *Response {
	c.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(c.t, writer.WriteField(name, value))
	}
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, writer.Close())
	return c.SendContent(http.MethodPost, path, writer.FormDataContentType(), &body)
}

// SendContent sends any body, and fails the test if the response breaks openapi.yaml.
func (c *Client) SendContent(method, path, contentType string, body io.Reader) *Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, body)
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.header)

	httpResponse, err := c.httpClient.Do(request)
	require.NoError(c.t, err)
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)
	require.NoError(c.t, httpResponse.Body.Close())

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content, t: c.t}
	require.NoError(c.t, validateResponse(request, response), "%s %s: response breaks openapi.yaml", method, path)
	return response
}
