// Command dev runs the server with fakes, test logins, demo cities and simulated drivers.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"porukam/server/dev/democity"
	"porukam/server/dev/devdb"
	"porukam/server/dev/devserver"
	"porukam/server/dev/fake"
	"porukam/server/dev/seed"
	"porukam/server/dev/simulator"
	"porukam/server/internal/database"
	"porukam/server/migrations"
)

const poolSize = 16

// Relative paths start at server/, where `go -C server run ./dev` runs.
type config struct {
	HTTPAddress      string `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	GeodataDirectory string `env:"GEODATA_DIR"`
	DataDirectory    string `env:"DATA_DIR" envDefault:".data"`
	ConsoleDirectory string `env:"CONSOLE_DIR" envDefault:"../apps/console/out"`
	PreviewDirectory string `env:"PREVIEW_DIR"`
	// SimulatedDriverCount is per city. 0 also turns simulated passengers off.
	SimulatedDriverCount int `env:"SIMULATED_DRIVERS" envDefault:"6"`
	// IsDatabaseDisposable empties the database at start and drops it on exit.
	IsDatabaseDisposable bool       `env:"DISPOSABLE_DATABASE"`
	LogLevel             slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	settings, err := env.ParseAs[config]()
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(settings.LogLevel)

	databaseURL := devdb.GetURL()
	if settings.IsDatabaseDisposable {
		if err := devdb.Drop(ctx, databaseURL); err != nil {
			return err
		}
		defer devdb.Drop(context.WithoutCancel(ctx), databaseURL) //nolint:errcheck // The next start drops it again.
	}
	db, err := openDatabase(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer db.Close()

	server, err := newServer(db, settings)
	if err != nil {
		return err
	}
	if err := seed.CreateLogins(ctx, server.App); err != nil {
		return err
	}
	printAddresses(server.URL)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Serve(ctx) })
	group.Go(func() error { server.RunJobs(ctx); return nil })
	if settings.SimulatedDriverCount > 0 {
		group.Go(func() error { return simulator.Run(ctx, server, settings.SimulatedDriverCount) })
	}
	return group.Wait()
}

func openDatabase(ctx context.Context, url string) (*database.DB, error) {
	if err := devdb.Create(ctx, url); err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, url, poolSize)
	if err != nil {
		return nil, err
	}
	return db, migrations.Apply(ctx, db.Pool)
}

func newServer(db *database.DB, settings config) (*devserver.Server, error) {
	datasets, err := democity.LoadCatalog(filepath.Join(settings.DataDirectory, "demo-cities"), settings.GeodataDirectory)
	if err != nil {
		return nil, err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return nil, fmt.Errorf("%w; set HTTP_ADDR to a free address", err)
	}
	return devserver.New(devserver.Options{
		DB: db, Clock: fake.NewRunningClock(), Datasets: datasets, Listener: listener,
		UploadDirectory:  filepath.Join(settings.DataDirectory, "uploads"),
		ConsoleDirectory: settings.ConsoleDirectory,
		PreviewDirectory: settings.PreviewDirectory,
	})
}

func printAddresses(url string) {
	fmt.Printf("API      %s\nConsole  %s/console/\nTest logins (the preview shows each sign-in code, and so does this log):\n", url, url)
	for _, login := range seed.Logins {
		credentials := login.Phone
		if credentials == "" {
			credentials = login.Login + " / " + login.Password
		}
		fmt.Printf("  %-10s %s\n", login.Role, credentials)
	}
}
