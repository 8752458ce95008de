// Package tbank implements payment.Gateway with T-Bank's acquiring API, version 2.
package tbank

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"slices"
	"strings"
	"time"
)

var (
	taxationSystems = []string{"osn", "usn_income", "usn_income_outcome", "esn", "patent"}
	vatRates        = []string{"none", "vat0", "vat5", "vat7", "vat10", "vat22"}
)

// Config holds the terminal's settings.
type Config struct {
	// URL has no default, so that nothing reaches the bank unless it is configured to.
	URL         string `env:"TBANK_URL"`
	TerminalKey string `env:"TBANK_TERMINAL_KEY"`
	Password    string `env:"TBANK_PASSWORD"`
	// RootCAFile is a PEM file with the Russian Trusted Root CA. Only this client trusts it.
	RootCAFile string        `env:"TBANK_ROOT_CA_FILE"`
	Timeout    time.Duration `env:"TBANK_TIMEOUT" envDefault:"10s"`
	// ReceiptTaxation and ReceiptVAT turn on fiscal receipts.
	ReceiptTaxation string `env:"TBANK_RECEIPT_TAXATION"`
	ReceiptVAT      string `env:"TBANK_RECEIPT_VAT"`
}

// IsEnabled is false for a cash-only service. A partial configuration counts as enabled, so that New reports what it lacks.
func (c Config) IsEnabled() bool {
	return c.URL != "" || c.TerminalKey != "" || c.Password != ""
}

func (c Config) validate() error {
	address, err := url.Parse(c.URL)
	hasReceipts := c.ReceiptTaxation != "" || c.ReceiptVAT != ""
	switch {
	case err != nil || address.Host == "" || (address.Scheme != "https" && address.Scheme != "http"):
		return errors.New("TBANK_URL must be the address of the API, such as https://securepay.tinkoff.ru/v2")
	case c.TerminalKey == "":
		return errors.New("TBANK_TERMINAL_KEY is required for card payments")
	case c.Password == "":
		return errors.New("TBANK_PASSWORD is required for card payments")
	case c.Timeout <= 0:
		return errors.New("TBANK_TIMEOUT must be positive, such as 10s")
	case hasReceipts && !slices.Contains(taxationSystems, c.ReceiptTaxation):
		return fmt.Errorf("TBANK_RECEIPT_TAXATION must be one of %s", strings.Join(taxationSystems, ", "))
	case hasReceipts && !slices.Contains(vatRates, c.ReceiptVAT):
		return fmt.Errorf("TBANK_RECEIPT_VAT must be one of %s", strings.Join(vatRates, ", "))
	}
	return nil
}

// Gateway calls one terminal.
type Gateway struct {
	config Config
	client *http.Client
}

// New checks config and returns its gateway. It sends nothing.
func New(config Config) (*Gateway, error) {
	if err := config.validate(); err != nil {
		return nil, err
	}
	transport := http.DefaultTransport.(*http.Transport).Clone()
	if config.RootCAFile != "" {
		roots, err := loadRootCAs(config.RootCAFile)
		if err != nil {
			return nil, fmt.Errorf("TBANK_ROOT_CA_FILE: %w", err)
		}
		transport.TLSClientConfig = &tls.Config{RootCAs: roots}
	}
	return &Gateway{config: config, client: &http.Client{Transport: transport, Timeout: config.Timeout}}, nil
}

// loadRootCAs returns a copy of the system's roots with the certificates in path added.
func loadRootCAs(path string) (*x509.CertPool, error) {
	certificates, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	roots, err := x509.SystemCertPool()
	if err != nil {
		return nil, err
	}
	if !roots.AppendCertsFromPEM(certificates) {
		return nil, fmt.Errorf("%s holds no certificate in PEM format", path)
	}
	return roots, nil
}
