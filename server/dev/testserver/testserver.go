// Package testserver starts the real server on its own database for a test, with fakes and a stopped clock.
// Every response and socket event that a test receives through it is validated against the OpenAPI file.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"path/filepath"
	"runtime"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/dev/democity"
	"porukam/server/dev/devserver"
	"porukam/server/internal/app"
	"porukam/server/internal/database"
	"porukam/server/internal/geodata"
)

const (
	// CityID is the only open city of a test server. It has a demo dataset.
	CityID = "ryazan"
	// WaitTimeout bounds every wait for something that is expected to happen.
	WaitTimeout = 20 * time.Second

	minPollInterval = time.Millisecond
	maxPollInterval = 50 * time.Millisecond
	poolSize        = 5
)

// StartTime is what the clock of a new server shows: a Wednesday, noon in Ryazan.
var StartTime = time.Date(2027, time.March, 10, 9, 0, 0, 0, time.UTC)

// GetDemoDirectory returns the cache of demo datasets that tests share with the dev entry.
func GetDemoDirectory() string {
	_, sourceFile, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourceFile), "..", "..", ".data", "demo-cities")
}

var loadDatasets = sync.OnceValues(func() (geodata.Catalog, error) {
	return democity.LoadCatalog(GetDemoDirectory(), "", CityID)
})

// Server is a running server. Its jobs run only when the test calls RunJobs or AdvanceClock.
type Server struct {
	*devserver.Server
	T               testing.TB
	DatabaseURL     string
	UploadDirectory string

	transport *http.Transport
}

// Start starts a server that stops with the test. customize changes its options, such as an adapter.
func Start(t testing.TB, customize ...func(*app.Options)) *Server {
	t.Helper()
	return start(t, leaseDatabase(t), clockwork.NewFakeClockAt(StartTime), t.TempDir(), customize)
}

// StartPeer starts a second server on the same database, clock and upload directory.
func (s *Server) StartPeer(customize ...func(*app.Options)) *Server {
	s.T.Helper()
	return start(s.T, s.DatabaseURL, s.Clock, s.UploadDirectory, customize)
}

func start(t testing.TB, databaseURL string, clock devserver.Clock, uploadDirectory string, customize []func(*app.Options)) *Server {
	t.Helper()
	datasets, err := loadDatasets()
	require.NoError(t, err)
	db, err := database.Open(t.Context(), databaseURL, poolSize)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	assembled, err := devserver.New(devserver.Options{
		DB: db, Clock: clock, Datasets: datasets, Listener: listener, UploadDirectory: uploadDirectory,
		Customize: func(options *app.Options) {
			for _, apply := range customize {
				apply(options)
			}
		},
	})
	require.NoError(t, err)
	server := &Server{Server: assembled, T: t, DatabaseURL: databaseURL, UploadDirectory: uploadDirectory, transport: &http.Transport{}}

	ctx, stop := context.WithCancel(context.Background())
	serveResult := make(chan error)
	go func() { serveResult <- assembled.Serve(ctx) }()
	t.Cleanup(func() {
		server.transport.CloseIdleConnections()
		stop()
		assert.NoError(t, <-serveResult)
		assert.NoError(t, db.Close())
	})

	server.WaitUntilReady()
	return server
}

// WaitUntilReady waits until the server relays events.
func (s *Server) WaitUntilReady() {
	s.T.Helper()
	anonymous := s.NewClient("")
	WaitUntil(s.T, "the server is ready", func() bool { return anonymous.Get("/healthz").Status == http.StatusOK })
}

// AdvanceClock moves the clock and runs every job once.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.T.Helper()
	require.NoError(s.T, s.Server.AdvanceClock(s.T.Context(), duration))
}

// RunJobs runs every job once.
func (s *Server) RunJobs() {
	s.T.Helper()
	s.AdvanceClock(0)
}

// WaitUntil polls isMet, at a growing interval, and fails the test after WaitTimeout.
func WaitUntil(t testing.TB, condition string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(WaitTimeout)
	for interval := minPollInterval; !isMet(); interval = min(2*interval, maxPollInterval) {
		if time.Now().After(deadline) {
			t.Fatalf("timeout while waiting until %s", condition)
		}
		time.Sleep(interval)
	}
}

func init() {
	slog.SetLogLoggerLevel(slog.LevelError)
}
