package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/config"
)

type variables = map[string]string

func buildEnvironment(overrides variables) variables {
	environment := variables{
		"DATABASE_URL":      "postgres:///belfry",
		"REDIS_URL":         "redis://127.0.0.1",
		"PUBLIC_URL":        "http://localhost:8080",
		"TOKEN_SECRET":      "a-secret-that-only-the-tests-use",
		"SMTP_URL":          "smtp://127.0.0.1:2525",
		"MAIL_FROM":         "belfry@example.org",
		"MEDIA_DIRECTORY":   "media",
		"MUNICIPALITY_FILE": "municipality.yaml",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestLoad_ListensOnLoopbackByDefault(t *testing.T) {
	actual, err := config.Load(buildEnvironment(nil))

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
}

func TestLoad_TrimsTrailingSlashOfPublicURL(t *testing.T) {
	actual, err := config.Load(buildEnvironment(variables{"PUBLIC_URL": "https://example.org/", "TRUSTED_PROXIES": "127.0.0.1,::1/128"}))

	require.NoError(t, err)
	require.Equal(t, "https://example.org", actual.PublicURL)
}

func TestLoad_NamesInvalidSetting(t *testing.T) {
	for name, testCase := range map[string]struct {
		overrides variables
		expected  string
	}{
		"missing secret":          {variables{"TOKEN_SECRET": ""}, "TOKEN_SECRET"},
		"short secret":            {variables{"TOKEN_SECRET": "short"}, "TOKEN_SECRET must have at least 32"},
		"public http":             {variables{"PUBLIC_URL": "http://example.org"}, "PUBLIC_URL must use https"},
		"relative URL":            {variables{"PUBLIC_URL": "example.org"}, "PUBLIC_URL must be an absolute"},
		"https without TLS":       {variables{"PUBLIC_URL": "https://example.org"}, "or TRUSTED_PROXIES"},
		"certificate without key": {variables{"TLS_CERT_FILE": "cert.pem"}, "must be set together"},
		"proxy host name":         {variables{"TRUSTED_PROXIES": "proxy"}, "TRUSTED_PROXIES"},
		"wildcard origin":         {variables{"CORS_ORIGINS": "*"}, "CORS_ORIGINS"},
		"zero factor":             {variables{"RATE_LIMIT_FACTOR": "0"}, "RATE_LIMIT_FACTOR"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := config.Load(buildEnvironment(testCase.overrides))

			require.ErrorContains(t, err, testCase.expected)
		})
	}
}
