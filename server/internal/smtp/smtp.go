// Package smtp delivers mail to the operators through an SMTP server.
package smtp

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// Security is how the connection is encrypted.
type Security string

// The values of SMTP_SECURITY.
const (
	// SecuritySTARTTLS refuses a server that does not offer STARTTLS.
	SecuritySTARTTLS Security = "starttls"
	// SecurityTLS is implicit TLS, usually on port 465.
	SecurityTLS Security = "tls"
	// SecurityNone is for a relay on the same host.
	SecurityNone Security = "none"
)

// Config is the SMTP server and the addresses of every message.
type Config struct {
	Host     string   `env:"SMTP_HOST,notEmpty"`
	Port     int      `env:"SMTP_PORT" envDefault:"587"`
	Security Security `env:"SMTP_SECURITY" envDefault:"starttls"`
	// Username is empty for a server that needs no authentication.
	Username string   `env:"SMTP_USERNAME"`
	Password string   `env:"SMTP_PASSWORD"`
	From     string   `env:"MAIL_FROM,notEmpty"`
	To       []string `env:"OPERATOR_EMAIL,notEmpty"`
	// RootCAs replaces the system's certificate authorities. It may be nil.
	RootCAs *x509.CertPool
}

// Sender implements mail.Sender.
type Sender struct {
	config Config
	client *gomail.Client
}

// NewSender checks config. It does not connect.
func NewSender(config Config) (*Sender, error) {
	options := []gomail.Option{
		gomail.WithPort(config.Port),
		gomail.WithTLSConfig(&tls.Config{ServerName: config.Host, RootCAs: config.RootCAs}),
	}
	switch config.Security {
	case SecuritySTARTTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case SecurityTLS:
		options = append(options, gomail.WithSSL())
	case SecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q; expected starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST or SMTP_PORT is invalid: %w", err)
	}

	sender := &Sender{config: config, client: client}
	if _, err := sender.newAddressedMessage(); err != nil {
		return nil, err
	}
	return sender, nil
}

// Send delivers a plain-text message on a new connection.
func (s *Sender) Send(ctx context.Context, subject, body string) error {
	message, err := s.newAddressedMessage()
	if err != nil {
		return err
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)
	return s.client.DialAndSendWithContext(ctx, message)
}

func (s *Sender) newAddressedMessage() (*gomail.Msg, error) {
	message := gomail.NewMsg()
	if err := message.From(s.config.From); err != nil {
		return nil, fmt.Errorf("MAIL_FROM is invalid: %w", err)
	}
	if err := message.To(s.config.To...); err != nil {
		return nil, fmt.Errorf("OPERATOR_EMAIL is invalid: %w", err)
	}
	return message, nil
}
