// Package apiclient calls the API as the app does, for tests, simulators and benchmarks.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"

	"porukam/server/api"
)

// Client sends requests as one caller.
type Client struct {
	BaseURL string
	// Token is empty for an anonymous caller.
	Token string
	HTTP  *http.Client
}

// Request is a call. Body is sent as it is when it is a []byte, and as JSON otherwise.
type Request struct {
	Method string
	Path   string
	Body   any
	Header http.Header
}

// Response is an answer with any status.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// StatusError is a response with a status of 400 or above.
type StatusError struct {
	Status int
	Body   api.ErrorBody
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("HTTP %d %s: %s", e.Status, e.Body.Code, e.Body.Message)
}

// Send returns an error only when no response arrives.
func (c Client) Send(ctx context.Context, request Request) (Response, error) {
	body, isRaw := request.Body.([]byte)
	if !isRaw && request.Body != nil {
		var err error
		if body, err = json.Marshal(request.Body); err != nil {
			return Response{}, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, c.BaseURL+request.Path, bytes.NewReader(body))
	if err != nil {
		return Response{}, err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(httpRequest.Header, request.Header)

	httpResponse, err := c.HTTP.Do(httpRequest)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	return Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody}, err
}

// Call sends a request and decodes its response.
func Call[Result any](ctx context.Context, client Client, request Request) (Result, error) {
	response, err := client.Send(ctx, request)
	if err != nil {
		var zero Result
		return zero, err
	}
	return Decode[Result](response)
}

// Decode returns the JSON body, the zero value for 204, or a *StatusError.
func Decode[Result any](response Response) (Result, error) {
	var result Result
	if response.Status >= http.StatusBadRequest {
		statusError := &StatusError{Status: response.Status}
		if err := json.Unmarshal(response.Body, &statusError.Body); err != nil {
			statusError.Body.Message = string(response.Body)
		}
		return result, statusError
	}
	if response.Status == http.StatusNoContent {
		return result, nil
	}
	err := json.Unmarshal(response.Body, &result)
	return result, err
}

// NewIdempotencyHeader returns the header that makes a repeated request take effect once.
func NewIdempotencyHeader(key string) http.Header {
	return http.Header{"Idempotency-Key": {key}}
}
