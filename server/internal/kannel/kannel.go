// Package kannel sends text messages through the HTTP interface of a Kannel gateway.
package kannel

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
)

const (
	// Without the coding and the charset, Kannel accepts a Cyrillic text and corrupts it.
	codingUCS2 = "2"
	charset    = "UTF-8"
	// A sign-in code is useless after this many minutes.
	validityMin = "5"
)

// Config is the address of the gateway and the credentials of one sendsms-user.
type Config struct {
	// URL is the full address of the sendsms interface, such as http://127.0.0.1:13013/cgi-bin/sendsms.
	URL      string `env:"KANNEL_URL,notEmpty"`
	Username string `env:"KANNEL_USERNAME,notEmpty"`
	Password string `env:"KANNEL_PASSWORD,notEmpty"`
	// Sender is the name or number that the SMS provider has registered.
	Sender string `env:"KANNEL_SENDER,notEmpty"`
}

// Gateway implements auth.SMSGateway.
type Gateway struct {
	config   Config
	endpoint url.URL
}

// NewGateway checks config. It does not connect.
func NewGateway(config Config) (*Gateway, error) {
	endpoint, err := url.Parse(config.URL)
	if err != nil || endpoint.Host == "" || endpoint.Scheme != "http" && endpoint.Scheme != "https" {
		return nil, errors.New("KANNEL_URL must have the form http://HOST:PORT/cgi-bin/sendsms")
	}
	return &Gateway{config: config, endpoint: *endpoint}, nil
}

// Send returns once Kannel has accepted or queued the message. The request's URL holds the password,
// the phone number and the text, so no error includes it or the response body, which may repeat it.
func (g *Gateway) Send(ctx context.Context, phone, text string) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, g.buildURL(phone, text), nil)
	if err != nil {
		return describeRequestError(err)
	}
	// The transport would repeat a GET that fails on a reused connection, and so send the message twice.
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return describeRequestError(err)
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusAccepted:
		return nil
	case http.StatusForbidden:
		return errors.New("kannel: HTTP 403; check KANNEL_USERNAME and KANNEL_PASSWORD")
	default:
		return fmt.Errorf("kannel: HTTP %d; expected 202", response.StatusCode)
	}
}

func (g *Gateway) buildURL(phone, text string) string {
	endpoint := g.endpoint
	query := endpoint.Query()
	query.Set("username", g.config.Username)
	query.Set("password", g.config.Password)
	query.Set("from", g.config.Sender)
	query.Set("to", phone)
	query.Set("text", text)
	query.Set("coding", codingUCS2)
	query.Set("charset", charset)
	query.Set("validity", validityMin)
	endpoint.RawQuery = query.Encode()
	return endpoint.String()
}

// describeRequestError drops the *url.Error in which net/http wraps the cause with the URL.
func describeRequestError(err error) error {
	return fmt.Errorf("kannel: request failed: %w", errors.Unwrap(err))
}
