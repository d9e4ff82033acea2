package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":    "postgres://localhost/stowmap",
	"PHOTO_DIRECTORY": "/var/lib/stowmap",
	"SMTP_HOST":       "smtp.example.test",
	"SMTP_FROM":       "no-reply@example.test",
	"TOKEN_SECRET":    "3f9c1b7e5a2d8c4f6e0b9a1d7c3e5f28",
}

func setRequiredVariables(t *testing.T) {
	t.Helper()
	for name, value := range requiredVariables {
		t.Setenv(name, value)
	}
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	for name := range requiredVariables {
		t.Setenv(name, "")
	}

	_, err := config.Load()

	for name := range requiredVariables {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadRefusesWeakSecret(t *testing.T) {
	for _, secret := range []string{"3f9c1b7e5a2d8c4f", strings.Repeat("a", 64), strings.Repeat("changeme", 8)} {
		t.Run(secret, func(t *testing.T) {
			setRequiredVariables(t)
			t.Setenv("TOKEN_SECRET", secret)

			_, err := config.Load()

			assert.ErrorContains(t, err, "TOKEN_SECRET")
		})
	}
}

func TestLoadDefaultsToEncryptedMailAndNoTrustedProxy(t *testing.T) {
	setRequiredVariables(t)

	cfg, err := config.Load()

	require.NoError(t, err)
	assert.Equal(t, "starttls", cfg.SMTP.Security)
	assert.Empty(t, cfg.TrustedProxies)
}

func TestMalformedRedisURLErrorOmitsPassword(t *testing.T) {
	_, err := config.Redis{URL: "redis://:hunter2@localhost:port"}.NewClient()

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}
