package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"strings"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
)

// Client sends requests as one user, and checks every response against the contract. It is safe
// for concurrent use.
type Client struct {
	// User is the account as it was at sign-in, or the zero value for an anonymous client.
	User account.User

	server  *Server
	session *clientSession
	header  http.Header
}

// WithHeader returns a copy of the client that also sends a header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// WithServer returns a copy of the client that talks to another instance.
func (c *Client) WithServer(server *Server) *Client {
	clone := *c
	clone.server = server
	return &clone
}

// Get requests path, which may also be an absolute URL under the server's PUBLIC_URL.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete requests the deletion of path.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	return c.Send(method, path, "application/json", bytes.NewReader(c.encodeJSON(body)))
}

// Upload posts content as the multipart part "file".
func (c *Client) Upload(path, fileName string, content []byte) *Response {
	c.server.t.Helper()
	return c.UploadWithOptions(path, fileName, content, nil)
}

// UploadWithOptions is Upload with a JSON part "options", unless options is nil.
func (c *Client) UploadWithOptions(path, fileName string, content []byte, options any) *Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	if options != nil {
		require.NoError(t, form.WriteField("options", string(c.encodeJSON(options))))
	}
	require.NoError(t, form.Close())
	return c.Send(http.MethodPost, path, form.FormDataContentType(), &body)
}

// Send sends body as it is.
func (c *Client) Send(method, path, contentType string, body io.Reader) *Response {
	t := c.server.t
	t.Helper()
	request := c.BuildRequest(method, path, contentType, body)
	received, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	content, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	require.NoError(t, received.Body.Close())
	response := &Response{Status: received.StatusCode, Header: received.Header, Body: content, t: t}
	require.NoError(t, validateResponse(request, response), "the response to %s %s violates the contract", method, path)
	return response
}

// BuildRequest returns a request with the client's headers, for a test that expects no response.
func (c *Client) BuildRequest(method, path, contentType string, body io.Reader) *http.Request {
	t := c.server.t
	t.Helper()
	url := c.server.URL + strings.TrimPrefix(path, c.server.Config.PublicURL)
	request, err := http.NewRequestWithContext(t.Context(), method, url, body)
	require.NoError(t, err)
	request.Header = c.header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.session != nil {
		request.Header.Set("Authorization", "Bearer "+c.GetAccessToken())
	}
	return request
}

func (c *Client) encodeJSON(value any) []byte {
	c.server.t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(c.server.t, err)
	return encoded
}
