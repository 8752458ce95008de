package realtime_test

import (
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/dev/testserver"
	"porukam/server/internal/app"
)

const validQuery = "EIO=4&transport=websocket"

func requestUpgrade(t *testing.T, server *testserver.Server, query string, header http.Header) (status int, body string) {
	t.Helper()
	url := strings.Replace(server.URL, "http", "ws", 1) + "/socket.io/?" + query
	connection, response, err := new(websocket.Dialer).DialContext(t.Context(), url, header)
	require.NotNil(t, response, err)
	defer response.Body.Close()
	if connection != nil {
		defer connection.Close()
	}
	text, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(text)
}

func TestUnsupportedQueryIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	messagesByQuery := map[string]string{
		validQuery + "&sid=any":     "sid is not supported",
		"EIO=3&transport=websocket": "EIO must be 4",
		"EIO=4&transport=polling":   "transport must be websocket",
	}
	for query, expectedMessage := range messagesByQuery {
		t.Run(query, func(t *testing.T) {
			status, body := requestUpgrade(t, server, query, nil)

			assert.Equal(t, http.StatusBadRequest, status)
			assert.Contains(t, body, expectedMessage)
		})
	}
}

// The origins in these tests are local, because the dev entry itself refuses others.
func TestBrowserMustBeOnTheOriginOfTheServer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(options *app.Options) { options.SocketOrigins = nil })

	ownStatus, _ := requestUpgrade(t, server, validQuery, http.Header{"Origin": {server.URL}})
	foreignStatus, _ := requestUpgrade(t, server, validQuery, http.Header{"Origin": {"http://localhost:2"}})

	assert.Equal(t, http.StatusSwitchingProtocols, ownStatus)
	assert.Equal(t, http.StatusForbidden, foreignStatus)
}

func TestSocketOriginsSelectsTheAllowedBrowsers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(options *app.Options) { options.SocketOrigins = regexp.MustCompile(`^http://localhost:1$`) })

	allowedStatus, _ := requestUpgrade(t, server, validQuery, http.Header{"Origin": {"http://localhost:1"}})
	foreignStatus, _ := requestUpgrade(t, server, validQuery, http.Header{"Origin": {"http://localhost:2"}})

	assert.Equal(t, http.StatusSwitchingProtocols, allowedStatus)
	assert.Equal(t, http.StatusForbidden, foreignStatus)
}
