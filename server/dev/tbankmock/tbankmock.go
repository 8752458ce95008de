// Package tbankmock is a loopback HTTP server that follows T-Bank's acquiring protocol as the bank's
// OpenAPI file describes it. Tests can fail or hold any call, and they deliver the webhooks themselves.
package tbankmock

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"path"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"porukam/server/dev/testserver"
	"porukam/server/internal/tbank"
)

// The credentials that the mock accepts.
const (
	TerminalKey = "MockTerminal"
	Password    = "mock-password"
)

// Bank is a running mock.
type Bank struct {
	// URL is the value for TBANK_URL.
	URL string
	t   testing.TB

	mutex            sync.Mutex
	requestsByMethod map[string][]tbank.Message
	faults           map[faultKey]fault
	customerKeys     map[string]bool
	sessionsByKey    map[string]*cardSession
	cards            []*linkedCard
	payments         []*Payment
	lastID           int64
}

// Start starts a mock that stops with the test.
func Start(t testing.TB) *Bank {
	bank := &Bank{
		t: t, requestsByMethod: map[string][]tbank.Message{}, faults: map[faultKey]fault{},
		customerKeys: map[string]bool{}, sessionsByKey: map[string]*cardSession{}, lastID: 8_742_591_000,
	}
	server := httptest.NewServer(bank)
	t.Cleanup(server.Close)
	bank.URL = server.URL + "/v2"
	return bank
}

// GetConfig returns the settings of an adapter that calls this mock.
func (b *Bank) GetConfig() tbank.Config {
	return tbank.Config{URL: b.URL, TerminalKey: TerminalKey, Password: Password, Timeout: testserver.WaitTimeout}
}

// ListRequests returns the correctly signed requests that the mock has executed for method.
func (b *Bank) ListRequests(method string) []tbank.Message {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.requestsByMethod[method]
}

// Notify posts a notification to webhookURL and returns the status and the body of the answer.
func (b *Bank) Notify(webhookURL string, notification tbank.Message) (int, string) {
	b.t.Helper()
	encoded, err := json.Marshal(notification)
	require.NoError(b.t, err)
	response, err := http.Post(webhookURL, "application/json", bytes.NewReader(encoded))
	require.NoError(b.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(b.t, err)
	return response.StatusCode, string(body)
}

// ServeHTTP implements http.Handler.
func (b *Bank) ServeHTTP(writer http.ResponseWriter, httpRequest *http.Request) {
	var request tbank.Message
	if err := tbank.DecodeJSON(httpRequest.Body, &request); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	method := path.Base(httpRequest.URL.Path)
	if b.applyFault(method, BeforeExecution, writer) {
		return
	}
	response := b.execute(method, request)
	if b.applyFault(method, AfterExecution, writer) {
		return
	}
	writeJSON(writer, response)
}

func (b *Bank) execute(method string, request tbank.Message) any {
	if request.GetText("TerminalKey") != TerminalKey || !request.IsSignedWith(Password) {
		return newRefusal("204")
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.requestsByMethod[method] = append(b.requestsByMethod[method], request)

	handle, exists := map[string]func(tbank.Message) any{
		"AddCustomer": b.addCustomer, "RemoveCustomer": b.removeCustomer,
		"AddCard": b.addCard, "GetAddCardState": b.getAddCardState, "GetCardList": b.getCardList, "RemoveCard": b.removeCard,
		"Init": b.initPayment, "Charge": b.charge, "GetState": b.getState,
	}[method]
	if !exists {
		return newRefusal("9999")
	}
	return handle(request)
}

func (b *Bank) newID() int64 {
	b.lastID++
	return b.lastID
}

func newSuccess(fields tbank.Message) tbank.Message {
	fields["TerminalKey"], fields["Success"], fields["ErrorCode"] = TerminalKey, true, "0"
	return fields
}

func newRefusal(errorCode string) tbank.Message {
	return tbank.Message{"Success": false, "ErrorCode": errorCode, "Message": "Refused by the mock"}
}

func writeJSON(writer http.ResponseWriter, body any) {
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(body) // The client may have gone.
}
