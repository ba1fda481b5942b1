// Package config reads and validates the production entry's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"uptower/internal/mail"
	"uptower/internal/secret"
)

// Database is all that `uptower migrate` needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Base is what every other command needs.
type Base struct {
	Database
	SecretKey string     `env:"SECRET_KEY,notEmpty"`
	LogLevel  slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SMTP      mail.SMTPSettings
}

// Server is what `uptower serve` needs.
type Server struct {
	Base
	ListenAddress       string   `env:"LISTEN_ADDRESS" envDefault:":8443"`
	TLSCertificateFile  string   `env:"TLS_CERTIFICATE_FILE"`
	TLSKeyFile          string   `env:"TLS_KEY_FILE"`
	BehindTLSProxy      bool     `env:"BEHIND_TLS_PROXY"`
	TrustedProxies      []string `env:"TRUSTED_PROXIES"`
	AddressRequestLimit int      `env:"ADDRESS_REQUEST_LIMIT"`
	MediaStore          string   `env:"MEDIA_STORE" envDefault:"media"`
	AssistantURL        string   `env:"ASSISTANT_URL"`
	AssistantModel      string   `env:"ASSISTANT_MODEL"`
	AssistantAPIKey     string   `env:"ASSISTANT_API_KEY"`
}

// Load parses settings from environment, which has the form of os.Environ, and validates them.
func Load[Settings interface{ validate() error }](environment []string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return settings, err
	}
	return settings, settings.validate()
}

// The URL is checked when it is opened.
func (Database) validate() error {
	return nil
}

func (b Base) validate() error {
	if len(b.SecretKey) < secret.MinimumKeyLength {
		return fmt.Errorf("SECRET_KEY must have at least %d characters: generate it with `openssl rand -base64 32`", secret.MinimumKeyLength)
	}
	return nil
}

func (s Server) validate() error {
	var limitErr error
	if s.AddressRequestLimit < 0 {
		limitErr = fmt.Errorf("ADDRESS_REQUEST_LIMIT is %d, expected a positive number", s.AddressRequestLimit)
	}
	return errors.Join(s.Base.validate(), s.validateTransport(), limitErr)
}

func (s Server) validateTransport() error {
	switch {
	case (s.TLSCertificateFile == "") != (s.TLSKeyFile == ""):
		return errors.New("TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together")
	case s.TLSCertificateFile == "" && !s.BehindTLSProxy:
		return errors.New("set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or BEHIND_TLS_PROXY=true if a proxy terminates TLS")
	case s.BehindTLSProxy && len(s.TrustedProxies) == 0:
		return errors.New("BEHIND_TLS_PROXY requires TRUSTED_PROXIES, or every client would share the proxy's sign-in limit")
	default:
		return nil
	}
}
