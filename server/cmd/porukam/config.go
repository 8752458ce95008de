package main

import (
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"porukam/server/internal/kannel"
	"porukam/server/internal/smtp"
	"porukam/server/internal/tbank"
)

const minSecretLength = 32

// serveConfig is documented in docs/deployment.md.
type serveConfig struct {
	Database         databaseConfig
	Kannel           kannel.Config
	SMTP             smtp.Config
	TBank            tbank.Config
	HTTPAddress      string     `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	MetricsAddress   string     `env:"METRICS_ADDR"`
	TrustedProxies   []string   `env:"TRUSTED_PROXIES"`
	GeodataDirectory string     `env:"GEODATA_DIR,notEmpty"`
	UploadDirectory  string     `env:"UPLOAD_DIR,notEmpty"`
	ConsoleDirectory string     `env:"CONSOLE_DIR,notEmpty"`
	SessionSecret    string     `env:"SESSION_SECRET,notEmpty"`
	PhoneHashSecret  string     `env:"PHONE_HASH_SECRET,notEmpty"`
	SupportEmail     string     `env:"SUPPORT_EMAIL,notEmpty"`
	DownloadURL      string     `env:"APP_DOWNLOAD_URL,notEmpty"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// loadServeConfig names every missing variable in one error.
func loadServeConfig() (serveConfig, error) {
	config, err := env.ParseAs[serveConfig]()
	if err != nil {
		return config, err
	}
	for name, secret := range map[string]string{"SESSION_SECRET": config.SessionSecret, "PHONE_HASH_SECRET": config.PhoneHashSecret} {
		if len(secret) < minSecretLength {
			return config, fmt.Errorf("%s must have at least %d characters; generate it with `openssl rand -hex 32`", name, minSecretLength)
		}
	}
	return config, nil
}
