package config_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"uptower/internal/config"
)

func loadServerSettings(overrides ...string) (config.Server, error) {
	return config.Load[config.Server](append([]string{
		"DATABASE_URL=postgres://127.0.0.1/uptower",
		"SECRET_KEY=0123456789abcdef0123456789abcdef",
		"TLS_CERTIFICATE_FILE=certificate.pem",
		"TLS_KEY_FILE=key.pem",
	}, overrides...))
}

func TestInvalidSettingIsNamed(t *testing.T) {
	cases := []struct {
		name, expectedText string
		overrides          []string
	}{
		{"no database", "DATABASE_URL", []string{"DATABASE_URL="}},
		{"no secret", "SECRET_KEY", []string{"SECRET_KEY="}},
		{"short secret", "SECRET_KEY", []string{"SECRET_KEY=short"}},
		{"certificate without key", "TLS_KEY_FILE", []string{"TLS_KEY_FILE="}},
		{"plain HTTP", "BEHIND_TLS_PROXY=true", []string{"TLS_CERTIFICATE_FILE=", "TLS_KEY_FILE="}},
		{"proxy without its address", "TRUSTED_PROXIES", []string{"BEHIND_TLS_PROXY=true"}},
		{"negative limit", "ADDRESS_REQUEST_LIMIT", []string{"ADDRESS_REQUEST_LIMIT=-1"}},
		{"unknown log level", "LogLevel", []string{"LOG_LEVEL=verbose"}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := loadServerSettings(testCase.overrides...)

			require.ErrorContains(t, err, testCase.expectedText)
		})
	}
}

func TestPlainHTTPIsAllowedBehindATrustedProxy(t *testing.T) {
	settings, err := loadServerSettings("TLS_CERTIFICATE_FILE=", "TLS_KEY_FILE=", "BEHIND_TLS_PROXY=true", "TRUSTED_PROXIES=127.0.0.1,::1")

	require.NoError(t, err)
	require.Equal(t, []string{"127.0.0.1", "::1"}, settings.TrustedProxies)
}
