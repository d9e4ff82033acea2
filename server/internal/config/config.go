// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"
	"slices"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes         = 32
	minSecretDistinctBytes = 10
)

// Config is everything that a serving instance needs.
type Config struct {
	Database Database
	Redis    Redis
	SMTP     SMTP

	ListenAddress   string     `env:"LISTEN_ADDRESS"           envDefault:":8080"`
	LogLevel        slog.Level `env:"LOG_LEVEL"                envDefault:"info"`
	PhotoDirectory  string     `env:"PHOTO_DIRECTORY,notEmpty"`
	TokenSecret     string     `env:"TOKEN_SECRET,notEmpty"`
	TrustedProxies  []string   `env:"TRUSTED_PROXIES"`
	AppleClientIDs  []string   `env:"APPLE_CLIENT_IDS"`
	GoogleClientIDs []string   `env:"GOOGLE_CLIENT_IDS"`
}

// Database configures the PostgreSQL connection pool.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// SMTP configures outgoing mail.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT"          envDefault:"587"`
	Security string `env:"SMTP_SECURITY"      envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// Load reads the Config. Its error names every missing variable.
func Load() (Config, error) {
	cfg, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	if !isStrongSecret(cfg.TokenSecret) {
		return Config{}, fmt.Errorf(
			"TOKEN_SECRET must be at least %d random characters; generate one with `openssl rand -hex 32`", minSecretBytes)
	}
	return cfg, nil
}

// LoadSection reads one section of the Config, for a command that needs no other setting.
func LoadSection[Section Database | Redis]() (Section, error) {
	return env.ParseAs[Section]()
}

func isStrongSecret(secret string) bool {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	return len(secret) >= minSecretBytes && len(distinctBytes) >= minSecretDistinctBytes
}
