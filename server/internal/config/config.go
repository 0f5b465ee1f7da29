// Package config reads and validates the environment variables and the municipality file.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretLength = 32

// Database holds the settings that every command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// Config holds the settings of `belfry serve`. docs/configuration.md describes them.
type Config struct {
	Database Database
	RedisURL string `env:"REDIS_URL,notEmpty"`
	// RedisNamespace prefixes every Redis key, queue and channel.
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"belfry"`
	ListenAddress  string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	// PublicURL has no trailing slash.
	PublicURL        string     `env:"PUBLIC_URL,notEmpty"`
	TokenSecret      string     `env:"TOKEN_SECRET,notEmpty"`
	SMTPURL          string     `env:"SMTP_URL,notEmpty"`
	MailFrom         string     `env:"MAIL_FROM,notEmpty"`
	MediaDirectory   string     `env:"MEDIA_DIRECTORY,notEmpty"`
	MunicipalityFile string     `env:"MUNICIPALITY_FILE,notEmpty"`
	TLSCertFile      string     `env:"TLS_CERT_FILE"`
	TLSKeyFile       string     `env:"TLS_KEY_FILE"`
	TrustedProxies   []string   `env:"TRUSTED_PROXIES"`
	CORSOrigins      []string   `env:"CORS_ORIGINS"`
	RateLimitFactor  int        `env:"RATE_LIMIT_FACTOR" envDefault:"1"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase reads the database settings from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// Load reads the server's settings from environment and reports every invalid one.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, errors.Join(config.validateValues(), config.validateTransport())
}

// IsLoopbackHost reports whether host, a name or an IP address, denotes this machine.
func IsLoopbackHost(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}

func (c Config) validateValues() error {
	var problems []error
	if len(c.TokenSecret) < minTokenSecretLength {
		problems = append(problems, fmt.Errorf("TOKEN_SECRET must have at least %d characters", minTokenSecretLength))
	}
	if c.RateLimitFactor < 1 {
		problems = append(problems, fmt.Errorf("RATE_LIMIT_FACTOR must be at least 1, got %d", c.RateLimitFactor))
	}
	if c.Database.MaxConnections < 2 {
		problems = append(problems, fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least 2, got %d", c.Database.MaxConnections))
	}
	for _, origin := range c.CORSOrigins {
		if parsed, ok := parseHTTPURL(origin); !ok || parsed.Path != "" {
			problems = append(problems, fmt.Errorf("CORS_ORIGINS entry %q must have the form scheme://host[:port]", origin))
		}
	}
	for _, proxy := range c.TrustedProxies {
		_, addressError := netip.ParseAddr(proxy)
		_, prefixError := netip.ParsePrefix(proxy)
		if addressError != nil && prefixError != nil {
			problems = append(problems, fmt.Errorf("TRUSTED_PROXIES entry %q must be an IP address or a CIDR range", proxy))
		}
	}
	return errors.Join(problems...)
}

// validateTransport ensures that no traffic leaves the machine without TLS.
func (c Config) validateTransport() error {
	publicURL, ok := parseHTTPURL(c.PublicURL)
	switch {
	case !ok:
		return fmt.Errorf("PUBLIC_URL must be an absolute http or https URL, got %q", c.PublicURL)
	case (c.TLSCertFile == "") != (c.TLSKeyFile == ""):
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	case publicURL.Scheme == "http" && !IsLoopbackHost(publicURL.Hostname()):
		return fmt.Errorf("PUBLIC_URL must use https unless its host is loopback, got %q", c.PublicURL)
	case publicURL.Scheme == "https" && c.TLSCertFile == "" && len(c.TrustedProxies) == 0:
		return errors.New("an https PUBLIC_URL requires TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES")
	}
	return nil
}

func parseHTTPURL(text string) (*url.URL, bool) {
	parsed, err := url.Parse(text)
	return parsed, err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
