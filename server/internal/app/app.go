// Package app assembles the server from the adapters that an entry point passes in.
package app

import (
	"context"
	"regexp"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
	"porukam/server/internal/city"
	"porukam/server/internal/database"
	"porukam/server/internal/driver"
	"porukam/server/internal/earnings"
	"porukam/server/internal/event"
	"porukam/server/internal/geodata"
	"porukam/server/internal/httpapi"
	"porukam/server/internal/idempotency"
	"porukam/server/internal/job"
	"porukam/server/internal/mail"
	"porukam/server/internal/operator"
	"porukam/server/internal/order"
	"porukam/server/internal/payment"
	"porukam/server/internal/push"
	"porukam/server/internal/rating"
	"porukam/server/internal/realtime"
	"porukam/server/internal/referral"
	"porukam/server/internal/user"
)

// Options are the dependencies and settings of a server.
type Options struct {
	DB       *database.DB
	Clock    clockwork.Clock
	Datasets geodata.Catalog
	SMS      auth.SMSGateway
	Push     push.Sender
	Mail     mail.Sender
	// Payments is nil for a cash-only service.
	Payments        payment.Gateway
	UploadDirectory string
	Auth            auth.Config
	HTTP            httpapi.Config
	// SocketOrigins matches the browser origins that may open a socket. When it is nil, only the server's own may.
	SocketOrigins *regexp.Regexp
}

// App is an assembled server.
type App struct {
	httpapi.Services
	Router  *gin.Engine
	Metrics *prometheus.Registry
	Jobs    []job.Job

	db       *database.DB
	hub      *realtime.Hub
	listener *event.Listener
}

// New assembles a server. It starts nothing.
func New(options Options) (*App, error) {
	outbox := &mail.Service{DB: options.DB, Clock: options.Clock, Sender: options.Mail}
	services := newServices(options)
	hub := realtime.NewHub(services.Auth, services.Orders, options.SocketOrigins)
	app := &App{
		Services: services,
		Metrics:  newMetrics(options.DB, hub),
		Jobs: slices.Concat(services.Orders.ListJobs(), services.Payments.ListJobs(), outbox.ListJobs(),
			services.Auth.ListJobs(), services.Drivers.ListJobs(), services.Operators.ListJobs(), services.Idempotency.ListJobs()),
		db:       options.DB,
		hub:      hub,
		listener: &event.Listener{DB: options.DB, Subscriber: hub},
	}

	handlers := &httpapi.Handlers{Services: services, Config: options.HTTP, Clock: options.Clock, CheckReadiness: app.checkReadiness}
	var err error
	app.Router, err = httpapi.NewRouter(handlers, hub, app.Metrics)
	return app, err
}

func newServices(options Options) httpapi.Services {
	db, clock := options.DB, options.Clock
	notifier := &push.Notifier{Sender: options.Push}

	var s httpapi.Services
	s.Auth = &auth.Service{DB: db, Clock: clock, SMS: options.SMS, Config: options.Auth}
	s.Cities = &city.Service{DB: db, Datasets: options.Datasets}
	s.Idempotency = &idempotency.Service{DB: db, Clock: clock}
	s.Referrals = &referral.Service{DB: db, Clock: clock, Push: notifier}
	s.Orders = &order.Service{DB: db, Clock: clock, Cities: s.Cities, Referrals: s.Referrals, Push: notifier, AreCardsEnabled: options.Payments != nil}
	s.Payments = &payment.Service{DB: db, Clock: clock, Orders: s.Orders, Push: notifier, Gateway: options.Payments}
	s.Ratings = &rating.Service{DB: db, Clock: clock, Orders: s.Orders}
	s.Earnings = &earnings.Service{DB: db, Clock: clock, Cities: s.Cities}
	s.Drivers = &driver.Service{DB: db, Clock: clock, Orders: s.Orders, Push: notifier, UploadDirectory: options.UploadDirectory}
	s.Users = &user.Service{
		DB: db, Clock: clock, Drivers: s.Drivers, Orders: s.Orders, Payments: s.Payments, Referrals: s.Referrals,
	}
	s.Operators = &operator.Service{
		DB: db, Clock: clock, Cities: s.Cities, Drivers: s.Drivers, Earnings: s.Earnings, Orders: s.Orders, AuthConfig: options.Auth,
	}
	return s
}

func newMetrics(db *database.DB, hub *realtime.Hub) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(db.Pool, "porukam"),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "porukam_sockets", Help: "Connected sockets."},
			func() float64 { return float64(hub.CountSockets()) },
		),
	)
	return registry
}

// CountSockets returns the number of sockets connected to this process.
func (a *App) CountSockets() int {
	return a.hub.CountSockets()
}

func (a *App) checkReadiness(ctx context.Context) error {
	if !a.listener.IsConnected() {
		return apperror.New(api.ErrorCodeServiceUnavailable, "the event listener is not connected")
	}
	return a.db.Pool.PingContext(ctx)
}
