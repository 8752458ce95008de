// Package devserver assembles the server with fakes and the /dev routes, for the dev entry and for tests.
package devserver

import (
	"context"
	"net"
	"regexp"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"porukam/server/dev/fake"
	"porukam/server/dev/fakebank"
	"porukam/server/internal/app"
	"porukam/server/internal/auth"
	"porukam/server/internal/database"
	"porukam/server/internal/geodata"
	"porukam/server/internal/httpapi"
	"porukam/server/internal/push"
)

// A browser on this computer or on the local network, and a phone on that network.
var localOriginPattern = regexp.MustCompile(`^http://(localhost|\[::1\]|(127|10|172\.(1[6-9]|2\d|3[01])|192\.168)(\.\d+)+)(:\d+)?$`)

// Clock is a clock that /dev/clock/advance can move.
type Clock interface {
	clockwork.Clock
	Advance(duration time.Duration)
}

// Options are the parts that differ between a dev run and a test.
type Options struct {
	DB               *database.DB
	Clock            Clock
	Datasets         geodata.Catalog
	Listener         net.Listener
	UploadDirectory  string
	ConsoleDirectory string
	// PreviewDirectory holds an exported preview to serve at the root. It may be empty.
	PreviewDirectory string
	// Customize changes the dev defaults. It may be nil.
	Customize func(options *app.Options)
}

// Server is the app with its fakes.
type Server struct {
	*app.App
	// URL reaches the server from this computer.
	URL      string
	DB       *database.DB
	Clock    Clock
	Datasets geodata.Catalog
	SMS      *fake.SMSGateway
	Push     *fake.PushSender
	Mail     *fake.MailSender
	Bank     *fakebank.Gateway

	listener net.Listener
}

// New assembles a server. It starts nothing.
func New(options Options) (*Server, error) {
	url := formatURL(options.Listener.Addr().(*net.TCPAddr))
	server := &Server{
		URL: url, DB: options.DB, Clock: options.Clock, Datasets: options.Datasets, listener: options.Listener,
		SMS:  &fake.SMSGateway{},
		Push: &fake.PushSender{Next: push.SocketSender{DB: options.DB}},
		Mail: &fake.MailSender{},
		Bank: fakebank.New(url),
	}
	appOptions := app.Options{
		DB: options.DB, Clock: options.Clock, Datasets: options.Datasets, UploadDirectory: options.UploadDirectory,
		SMS: server.SMS, Push: server.Push, Mail: server.Mail, Payments: server.Bank,
		Auth: auth.Config{
			SessionSecret: "dev-session-secret", PhoneHashSecret: "dev-phone-hash-secret",
			BcryptCost: bcrypt.MinCost, IsIPLimitDisabled: true,
		},
		HTTP: httpapi.Config{
			SupportEmail: "support@porukam.example", DownloadURL: "https://porukam.example/app",
			ConsoleDirectory: options.ConsoleDirectory, IsCookieInsecure: true,
		},
		SocketOrigins: localOriginPattern,
	}
	if options.Customize != nil {
		options.Customize(&appOptions)
	}

	var err error
	if server.App, err = app.New(appOptions); err != nil {
		return nil, err
	}
	server.registerRoutes(options.PreviewDirectory)
	return server, nil
}

// Serve answers requests until ctx ends.
func (s *Server) Serve(ctx context.Context) error {
	return s.App.Serve(ctx, s.listener, allowLocalOrigins(s.Router))
}

func formatURL(address *net.TCPAddr) string {
	if address.IP.IsUnspecified() {
		address = &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1), Port: address.Port}
	}
	return "http://" + address.String()
}
