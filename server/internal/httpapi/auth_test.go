package httpapi_test

import (
	"crypto/sha256"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/api"
	"stowmap/server/internal/app"
	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/config"
	"stowmap/server/internal/plan"
)

func TestSessionLastsFromSignInToSignOut(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := apptest.NewClient(t, server.URL)
	client.SignInByMail(t, server.SMTP, "ada@example.test")

	response := client.Call(t, http.MethodPost, "/auth/refresh", api.RefreshTokenBody{RefreshToken: client.RefreshToken})
	session := apptest.DecodeBody[api.Session](t, response, http.StatusOK)
	client.AccessToken = session.AccessToken
	assert.Equal(t, http.StatusOK, client.Call(t, http.MethodGet, "/account", nil).Status)

	client.Call(t, http.MethodPost, "/auth/sign-out", api.RefreshTokenBody{RefreshToken: session.RefreshToken})
	assert.Equal(t, apperror.Unauthorized, client.Call(t, http.MethodGet, "/account", nil).ErrorCode())
}

func TestResponsesDoNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	server.SignIn(t, "known@example.test", plan.Free)
	client := apptest.NewClient(t, server.URL)

	for _, path := range []string{"/auth/code/request", "/auth/code/verify"} {
		known := client.Call(t, http.MethodPost, path, apptest.Object{"email": "known@example.test", "code": "0"})
		unknown := client.Call(t, http.MethodPost, path, apptest.Object{"email": "unknown@example.test", "code": "0"})

		assert.Equal(t, known.Status, unknown.Status, path)
		assert.Equal(t, known.Body, unknown.Body, path)
	}
}

func TestNoProviderIsListedByDefault(t *testing.T) {
	t.Parallel()
	client := apptest.NewClient(t, apptest.StartServer(t).URL)

	assert.JSONEq(t, `{"providers": []}`, string(client.Call(t, http.MethodGet, "/auth/providers", nil).Body))
}

func TestForwardedForCountsOnlyFromTrustedProxy(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		trustedProxies  []string
		forwardedFor    string
		expectedSubject string
	}{
		"no trusted proxy":       {nil, "203.0.113.7", "127.0.0.1"},
		"trusted proxy":          {[]string{"127.0.0.0/8"}, "203.0.113.7", "203.0.113.7"},
		"entry set by client":    {[]string{"127.0.0.1"}, "198.51.100.1, 203.0.113.7", "203.0.113.7"},
		"IPv6 subscriber prefix": {[]string{"127.0.0.1"}, "2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apptest.StartServer(t, func(cfg *config.Config, _ *app.Dependencies) { cfg.TrustedProxies = test.trustedProxies })
			client := apptest.NewClient(t, server.URL)
			client.Header.Set("X-Forwarded-For", test.forwardedFor)

			client.Call(t, http.MethodPost, "/auth/code/request", apptest.Object{"email": "ada@example.test"})

			var subjectHash []byte
			require.NoError(t, server.DB.Raw("SELECT subject_hash FROM rate_limit_windows WHERE rule = 'code_requests_per_client'").Row().Scan(&subjectHash))
			assert.Equal(t, sha256.Sum256([]byte(test.expectedSubject)), [sha256.Size]byte(subjectHash))
		})
	}
}
