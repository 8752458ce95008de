package realtime_test

import (
	"crypto/rand"
	"net/http"
	"runtime"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/testserver"
	"porukam/server/internal/event"
)

func publishMessage(server *testserver.Server, recipient *testserver.Client, body string) {
	message := api.PushMessage{Body: body, Data: api.PushData{Kind: api.PushKindDriverArrived}}
	require.NoError(server.T, event.Publish(server.DB.WithContext(server.T.Context()),
		event.New(event.PushMessage, message, recipient.User.ID)))
}

func TestHandshakeWithAnInvalidTokenIsUnauthorized(t *testing.T) {
	t.Parallel()

	_, err := testserver.Start(t).NewClient("invalid").TryOpenSocket()

	assert.EqualError(t, err, "unauthorized")
}

func TestHandshakeBeforeSignUpIsRefused(t *testing.T) {
	t.Parallel()

	_, err := testserver.Start(t).SignIn(testserver.NewPhone()).TryOpenSocket()

	assert.EqualError(t, err, "sign_up_required")
}

func TestHandshakeDuringADatabaseFailureIsNotUnauthorized(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	require.NoError(t, server.DB.Close())

	_, err := passenger.TryOpenSocket()

	assert.EqualError(t, err, "service_unavailable")
}

func TestSixthSocketOfAUserIsRefused(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	for range 5 {
		passenger.OpenSocket()
	}

	_, err := passenger.TryOpenSocket()

	assert.EqualError(t, err, "rate_limited")
}

func TestSignOutDuringAHandshakeLeavesNoSocket(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 20 {
		passenger := server.CreatePassenger()
		var signingOut sync.WaitGroup
		signingOut.Go(func() { assert.Equal(t, http.StatusNoContent, passenger.Post("/auth/sign-out", nil).Status) })

		_, _ = passenger.TryOpenSocket() // The handshake may be rejected.
		signingOut.Wait()

		testserver.WaitUntil(t, "no socket is connected", func() bool { return server.CountSockets() == 0 })
	}
}

func TestEventReachesOnlyItsUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	recipient := server.CreatePassenger()
	recipientSocket, otherSocket := recipient.OpenSocket(), server.CreatePassenger().OpenSocket()

	publishMessage(server, recipient, "")

	assert.Equal(t, []event.Name{event.PushMessage}, server.TakeEventNames(recipientSocket))
	assert.Empty(t, server.TakeEventNames(otherSocket))
}

func TestEventAboveTheNotifyLimitReachesASocketOnAnotherServer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	recipient := server.CreatePassenger()
	socket := server.StartPeer().NewClient(recipient.API.Token).OpenSocket()
	var expected string
	for range 1000 { // Random text stays above the limit when it is compressed.
		expected += rand.Text()
	}

	publishMessage(server, recipient, expected)

	assert.Equal(t, expected, testserver.WaitForEvent[api.PushMessage](socket, event.PushMessage).Body)
}

func TestEventOfARolledBackTransactionIsNotSent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	recipient := server.CreatePassenger()
	socket := recipient.OpenSocket()

	err := server.DB.Transact(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, event.Publish(tx, event.NewAccountChanged(recipient.User.ID, api.AccountResourceCards)))
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.Empty(t, server.TakeEventNames(socket))
}

func TestLostListenConnectionMakesClientsReconnect(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	recipient := server.CreatePassenger()
	socket := recipient.OpenSocket()

	require.NoError(t, server.DB.WithContext(t.Context()).Exec(
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen %'").Error)

	socket.WaitForDisconnect()
	server.WaitUntilReady()
	reopened := recipient.OpenSocket()
	publishMessage(server, recipient, "")
	assert.Equal(t, []event.Name{event.PushMessage}, server.TakeEventNames(reopened))
}

func TestUndecodableBatchMakesClientsReconnect(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreatePassenger().OpenSocket()

	require.NoError(t, server.DB.WithContext(t.Context()).Exec("NOTIFY porukam_events, '1 end not base64'").Error)

	socket.WaitForDisconnect()
}

func TestMalformedEventDisconnects(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	cases := map[string][]any{
		"unknown event":         {"driver:pong", api.Position{}},
		"no payload":            {"driver:ping"},
		"payload is not object": {"driver:ping", "54,39"},
		"missing longitude":     {"driver:ping", map[string]any{"lat": 54}},
		"latitude is text":      {"driver:ping", map[string]any{"lat": "54", "lon": 39}},
		"latitude out of range": {"driver:ping", api.Position{Lat: 91}},
		"negative heading":      {"driver:ping", api.Position{Lat: 54, Lon: 39, Heading: new(-1.0)}},
		"oversized payload":     {"driver:ping", map[string]any{"lat": 54, "lon": 39, "padding": strings.Repeat("x", 3000)}},
	}
	for name, arguments := range cases {
		t.Run(name, func(t *testing.T) {
			socket := server.CreateApprovedDriver().OpenSocket()

			require.NoError(t, socket.Emit(arguments[0].(string), arguments[1:]...))

			socket.WaitForDisconnect()
		})
	}
}

// openStalledSocket connects a socket that stops reading at its first event.
func openStalledSocket(t *testing.T, client *testserver.Client) {
	t.Helper()
	socket, err := client.API.OpenSocket(t.Context(), apiclient.SocketHandlers{
		OnEvent: func(event.Name, string) { <-t.Context().Done() }, OnDisconnect: func() {},
	})
	require.NoError(t, err)
	t.Cleanup(socket.Close)
}

func TestClientThatStopsReadingDelaysNoOther(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	stalled, other := server.CreatePassenger(), server.CreatePassenger()
	openStalledSocket(t, stalled)
	otherSocket := other.OpenSocket()
	for range 16 { // More than the kernel buffers for one connection.
		publishMessage(server, stalled, strings.Repeat("x", 1<<20))
	}

	publishMessage(server, other, "")

	assert.Equal(t, []event.Name{event.PushMessage}, server.TakeEventNames(otherSocket))
}

func TestClientThatFallsTooFarBehindIsDisconnected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	stalled := server.CreatePassenger()
	openStalledSocket(t, stalled)
	testserver.WaitUntil(t, "the server has the socket", func() bool { return server.CountSockets() == 1 })
	message := event.New(event.PushMessage, api.PushMessage{Body: strings.Repeat("x", 4000)}, stalled.User.ID)

	for range 8 { // More than the kernel buffers, the frames being written and the queue together.
		require.NoError(t, event.Publish(server.DB.WithContext(t.Context()), slices.Repeat([]event.Event{message}, 1000)...))
	}

	testserver.WaitUntil(t, "the server drops the socket", func() bool { return server.CountSockets() == 0 })
}

func TestDisconnectPacketClosesTheConnection(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateApprovedDriver().OpenSocket()

	require.NoError(t, socket.SendDisconnect())

	socket.WaitForDisconnect()
	testserver.WaitUntil(t, "the server drops the socket", func() bool { return server.CountSockets() == 0 })
}

func TestPingFloodDisconnects(t *testing.T) {
	t.Parallel()
	socket := testserver.Start(t).CreateApprovedDriver().OpenSocket()

	for range 200 {
		_ = socket.SendPing(api.Position{Lat: 54, Lon: 39}) // Fails once the server has disconnected.
	}

	socket.WaitForDisconnect()
}

// Not parallel: it counts the goroutines of the whole process.
func TestIdleSocketHoldsOneGoroutine(t *testing.T) {
	const socketCount, goroutinesPerClient, tolerance = 50, 1, 25
	server := testserver.Start(t)
	baselineCount := runtime.NumGoroutine()

	for range socketCount {
		server.CreatePassenger().OpenSocket()
	}

	testserver.WaitUntil(t, "only the readers remain", func() bool {
		return runtime.NumGoroutine() <= baselineCount+socketCount*(1+goroutinesPerClient)+tolerance
	})
}

// Not parallel: it counts the goroutines of the whole process.
func TestThousandConnectionsLeaveNoGoroutineOrMemory(t *testing.T) {
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	reconnect := func(count int) {
		for range count {
			socket, err := passenger.API.OpenSocket(t.Context(), apiclient.SocketHandlers{OnEvent: func(event.Name, string) {}, OnDisconnect: func() {}})
			require.NoError(t, err)
			socket.Close()
			testserver.WaitUntil(t, "the server drops the socket", func() bool { return server.CountSockets() == 0 })
		}
	}
	reconnect(10)
	baselineGoroutines, baselineHeapSize := goleak.IgnoreCurrent(), measureHeapSize()

	reconnect(1000)

	testserver.WaitUntil(t, "the goroutines have ended", func() bool { return goleak.Find(baselineGoroutines) == nil })
	const allowedGrowth = 2 << 20 // A leaked socket holds about 50 KB.
	assert.Less(t, measureHeapSize(), baselineHeapSize+allowedGrowth)
}

func measureHeapSize() uint64 {
	runtime.GC()
	runtime.GC() // The second cycle empties the sync.Pool caches.
	var statistics runtime.MemStats
	runtime.ReadMemStats(&statistics)
	return statistics.HeapAlloc
}
