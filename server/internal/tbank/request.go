package tbank

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
)

// refusalError is an answer with HTTP status 200 and Success false.
type refusalError struct {
	method  string
	code    string
	message string
}

func (e *refusalError) Error() string {
	return fmt.Sprintf("T-Bank refused %s with ErrorCode %s: %s", e.method, e.code, e.message)
}

// ignoreRefusal returns nil if err is a refusal with one of codes, and err otherwise.
func ignoreRefusal(err error, codes ...string) error {
	if refusal, isRefusal := errors.AsType[*refusalError](err); isRefusal && slices.Contains(codes, refusal.code) {
		return nil
	}
	return err
}

// call returns the response together with a refusalError, because a refusal may still carry a Status.
func (g *Gateway) call(ctx context.Context, method string, request Message) (Message, error) {
	var response Message
	if err := g.post(ctx, method, request, &response); err != nil {
		return nil, err
	}
	if response["Success"] != true {
		return response, &refusalError{method: method, code: response.GetText("ErrorCode"), message: response.GetText("Message")}
	}
	return response, nil
}

// post signs and sends request once. Init and Charge have no idempotency key, so only the caller may repeat a call.
func (g *Gateway) post(ctx context.Context, method string, request Message, response any) error {
	request["TerminalKey"] = g.config.TerminalKey
	request.Sign(g.config.Password)
	body, err := json.Marshal(request)
	if err != nil {
		return err
	}
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodPost, strings.TrimSuffix(g.config.URL, "/")+"/"+method, bytes.NewReader(body))
	if err != nil {
		return err
	}
	httpRequest.Header.Set("Content-Type", "application/json")

	httpResponse, err := g.client.Do(httpRequest)
	if err != nil {
		return err
	}
	defer httpResponse.Body.Close()
	if httpResponse.StatusCode != http.StatusOK {
		return fmt.Errorf("T-Bank answered %s with HTTP status %d", method, httpResponse.StatusCode)
	}
	if err := DecodeJSON(httpResponse.Body, response); err != nil {
		return fmt.Errorf("decode the response to %s: %w", method, err)
	}
	return nil
}
