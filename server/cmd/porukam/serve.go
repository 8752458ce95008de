package main

import (
	"context"
	"log/slog"
	"net"
	"os"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/urfave/cli/v3"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"porukam/server/internal/app"
	"porukam/server/internal/auth"
	"porukam/server/internal/database"
	"porukam/server/internal/geodata"
	"porukam/server/internal/httpapi"
	"porukam/server/internal/kannel"
	"porukam/server/internal/memory"
	"porukam/server/internal/push"
	"porukam/server/internal/smtp"
	"porukam/server/internal/tbank"
)

func newServeCommand() *cli.Command {
	return &cli.Command{
		Name:   "serve",
		Usage:  "migrate the database, then serve the API, the sockets and the console",
		Action: serve,
	}
}

func serve(ctx context.Context, _ *cli.Command) error {
	config, err := loadServeConfig()
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel})))

	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	server, err := newApp(db, config)
	if err != nil {
		return err
	}
	server.Jobs = append(server.Jobs, memory.ListJobs()...)

	listener, err := net.Listen("tcp", config.HTTPAddress)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	if config.MetricsAddress != "" {
		metricsListener, err := net.Listen("tcp", config.MetricsAddress)
		if err != nil {
			return err
		}
		slog.Info("serving metrics", "address", metricsListener.Addr().String())
		group.Go(func() error {
			return app.ServeHTTP(ctx, metricsListener, promhttp.HandlerFor(server.Metrics, promhttp.HandlerOpts{}))
		})
	}
	slog.Info("serving", "address", listener.Addr().String())
	group.Go(func() error { return server.Serve(ctx, listener, server.Router) })
	group.Go(func() error { server.RunJobs(ctx); return nil })
	return group.Wait()
}

func newApp(db *database.DB, config serveConfig) (*app.App, error) {
	datasets, err := loadDatasets(config.GeodataDirectory)
	if err != nil {
		return nil, err
	}
	smsGateway, err := kannel.NewGateway(config.Kannel)
	if err != nil {
		return nil, err
	}
	mailSender, err := smtp.NewSender(config.SMTP)
	if err != nil {
		return nil, err
	}
	options := app.Options{
		DB: db, Clock: clockwork.NewRealClock(), Datasets: datasets, UploadDirectory: config.UploadDirectory,
		SMS: smsGateway, Mail: mailSender, Push: push.SocketSender{DB: db},
		Auth: auth.Config{SessionSecret: config.SessionSecret, PhoneHashSecret: config.PhoneHashSecret, BcryptCost: bcrypt.DefaultCost},
		HTTP: httpapi.Config{
			SupportEmail: config.SupportEmail, DownloadURL: config.DownloadURL,
			TrustedProxies: config.TrustedProxies, ConsoleDirectory: config.ConsoleDirectory,
		},
	}
	if !config.TBank.IsEnabled() {
		return app.New(options)
	}

	bank, err := tbank.New(config.TBank)
	if err != nil {
		return nil, err
	}
	options.Payments = bank
	server, err := app.New(options)
	if err != nil {
		return nil, err
	}
	server.Router.POST("/webhooks/tbank", gin.WrapH(bank.NewWebhookHandler(server.Payments)))
	return server, nil
}

// loadDatasets leaves a city closed when its dataset is missing or is demo data.
func loadDatasets(directory string) (geodata.Catalog, error) {
	datasets, err := geodata.LoadCatalog(directory)
	if err != nil {
		return nil, err
	}
	for _, area := range geodata.ListAreas() {
		if dataset, exists := datasets[area.CityID]; !exists || dataset.IsDemo {
			delete(datasets, area.CityID)
			slog.Warn("city is not open: GEODATA_DIR has no imported dataset for it", "cityId", area.CityID)
		}
	}
	return datasets, nil
}
