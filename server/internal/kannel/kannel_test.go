package kannel_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/kannel"
)

const (
	password = "p&ss=word"
	phone    = "+79000000001"
	text     = "482913 — код для входа"
)

func startMock(t *testing.T, handle http.HandlerFunc) *kannel.Gateway {
	t.Helper()
	mock := httptest.NewServer(handle)
	t.Cleanup(mock.Close)
	gateway, err := kannel.NewGateway(kannel.Config{URL: mock.URL + "/cgi-bin/sendsms", Username: "porukam", Password: password, Sender: "Porukam"})
	require.NoError(t, err)
	return gateway
}

func assertNoSecret(t *testing.T, err error) {
	t.Helper()
	for _, secret := range []string{"sendsms", password, url.QueryEscape(password), "9000000001", "482913"} {
		assert.NotContains(t, err.Error(), secret)
	}
}

func TestSendRequestsUCS2ForCyrillicText(t *testing.T) {
	requests := make(chan *http.Request, 1)
	gateway := startMock(t, func(writer http.ResponseWriter, request *http.Request) {
		requests <- request
		writer.WriteHeader(http.StatusAccepted)
	})

	require.NoError(t, gateway.Send(t.Context(), phone, text))

	actual := <-requests
	expectedQuery := url.Values{
		"username": {"porukam"}, "password": {password}, "from": {"Porukam"}, "to": {phone},
		"text": {text}, "coding": {"2"}, "charset": {"UTF-8"}, "validity": {"5"},
	}
	assert.Equal(t, "GET /cgi-bin/sendsms", actual.Method+" "+actual.URL.Path)
	assert.Equal(t, expectedQuery, actual.URL.Query())
}

func TestSendReportsARefusalWithoutSecrets(t *testing.T) {
	for status, expectedMessage := range map[int]string{
		http.StatusOK:                 "HTTP 200",
		http.StatusBadRequest:         "HTTP 400",
		http.StatusForbidden:          "check KANNEL_USERNAME and KANNEL_PASSWORD",
		http.StatusServiceUnavailable: "HTTP 503",
	} {
		gateway := startMock(t, func(writer http.ResponseWriter, request *http.Request) {
			http.Error(writer, request.URL.String(), status)
		})

		err := gateway.Send(t.Context(), phone, text)

		require.ErrorContains(t, err, expectedMessage)
		assertNoSecret(t, err)
	}
}

func TestSendReportsADroppedConnectionWithoutSecrets(t *testing.T) {
	gateway := startMock(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	err := gateway.Send(t.Context(), phone, text)

	require.ErrorContains(t, err, "request failed")
	assertNoSecret(t, err)
}

func TestSendEndsWithItsContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	gateway := startMock(t, func(_ http.ResponseWriter, request *http.Request) {
		cancel()
		<-request.Context().Done()
	})

	err := gateway.Send(ctx, phone, text)

	require.ErrorIs(t, err, context.Canceled)
	assertNoSecret(t, err)
}

func TestNewGatewayRefusesAnInvalidURL(t *testing.T) {
	for _, address := range []string{"127.0.0.1:13013", "localhost:13013/cgi-bin/sendsms", "ftp://127.0.0.1", "http://"} {
		_, err := kannel.NewGateway(kannel.Config{URL: address})

		assert.ErrorContains(t, err, "KANNEL_URL", address)
	}
}
