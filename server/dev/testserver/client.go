package testserver

import (
	"crypto/rand"
	"net/http"
	"net/http/cookiejar"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
)

// Client calls the API as one caller. It keeps cookies, and it is safe for concurrent use.
type Client struct {
	API apiclient.Client
	// User is set for a client that has signed up.
	User api.User
	t    testing.TB
	// server is nil for a client of another process.
	server *Server
}

// Response is an answer that matched the OpenAPI file.
type Response struct {
	apiclient.Response
	t testing.TB
}

// NewClient returns a client with a session token, or an anonymous one for an empty token.
func (s *Server) NewClient(token string) *Client {
	client := NewClient(s.T, s.URL, token, s.transport)
	client.server = s
	return client
}

// NewClient returns a client of the server at baseURL.
func NewClient(t testing.TB, baseURL, token string, transport http.RoundTripper) *Client {
	jar, _ := cookiejar.New(nil) // Never fails.
	httpClient := &http.Client{Transport: transport, Jar: jar, Timeout: WaitTimeout}
	return &Client{API: apiclient.Client{BaseURL: baseURL, Token: token, HTTP: httpClient}, t: t}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(apiclient.Request{Method: http.MethodGet, Path: path})
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.mutate(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response {
	c.t.Helper()
	return c.mutate(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	c.t.Helper()
	return c.mutate(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	c.t.Helper()
	return c.mutate(http.MethodDelete, path, nil)
}

// mutate sends a new Idempotency-Key, as the app does.
func (c *Client) mutate(method, path string, body any) Response {
	c.t.Helper()
	return c.Send(apiclient.Request{Method: method, Path: path, Body: body, Header: apiclient.NewIdempotencyHeader(rand.Text())})
}

// Send sends a request with exactly the given headers.
func (c *Client) Send(request apiclient.Request) Response {
	c.t.Helper()
	response, err := c.API.Send(c.t.Context(), request)
	if assert.NoError(c.t, err) && !strings.HasPrefix(request.Path, "/dev/") {
		assert.NoError(c.t, c.validateResponse(request, response), "%s %s", request.Method, request.Path)
	}
	return Response{Response: response, t: c.t}
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) { return gorillamux.NewRouter(api.GetSpec()) })

func (c *Client) validateResponse(request apiclient.Request, response apiclient.Response) error {
	router, err := loadSpecRouter()
	if err != nil {
		return err
	}
	httpRequest, err := http.NewRequest(request.Method, request.Path, nil)
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(httpRequest)
	if err != nil {
		return err
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: httpRequest, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}
	return openapi3filter.ValidateResponse(c.t.Context(), input.SetBodyBytes(response.Body))
}

// Decode requires a successful response and returns its body.
func Decode[Result any](response Response) Result {
	response.t.Helper()
	result, err := apiclient.Decode[Result](response.Response)
	require.NoError(response.t, err)
	return result
}

// RequireSuccess requires a 2xx status.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "HTTP %d: %s", r.Status, r.Body)
}

// RequireError requires an error response and returns its body.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.ErrorBody {
	r.t.Helper()
	_, err := apiclient.Decode[any](r.Response)
	var actual *apiclient.StatusError
	require.ErrorAs(r.t, err, &actual, "HTTP %d: %s", r.Status, r.Body)
	require.Equal(r.t, expectedCode, actual.Body.Code, actual.Body.Message)
	require.Equal(r.t, expectedStatus, actual.Status)
	return actual.Body
}

// RequireFieldError requires a 422 response for field and returns the error's params.
func (r Response) RequireFieldError(field string, expectedCode api.FieldErrorCode) map[string]any {
	r.t.Helper()
	fields := r.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed).Fields
	require.NotNil(r.t, fields)
	actual := (*fields)[field]
	require.Equal(r.t, expectedCode, actual.Code, "%s", r.Body)
	if actual.Params == nil {
		return nil
	}
	return *actual.Params
}
