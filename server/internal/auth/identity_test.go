package auth_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"fmt"
	"maps"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/auth"
)

const (
	clientID = "app.stowmap"
	keyID    = "key-1"
	nonce    = "nonce-from-the-device"
)

// identityFixture has a local OpenID Connect issuer configured as Apple.
type identityFixture struct {
	fixture

	issuerURL  string
	signingKey *rsa.PrivateKey
}

func newIdentityFixture(t *testing.T) identityFixture {
	t.Helper()
	signingKey := generateKey(t)
	issuer := httptest.NewServer(&oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: signingKey.Public(), KeyID: keyID, Algorithm: oidc.RS256}},
	})
	t.Cleanup(issuer.Close)

	f := newFixture(t)
	f.IdentityVerifiers[auth.ProviderApple] = auth.NewOIDCVerifier(
		auth.Issuer{URL: issuer.URL, KeySetURL: issuer.URL + "/keys"}, []string{"app.stowmap.beta", clientID})
	return identityFixture{fixture: f, issuerURL: issuer.URL, signingKey: signingKey}
}

func generateKey(t *testing.T) *rsa.PrivateKey {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

// submitIDToken signs in with a token whose claims are valid, except for overrides.
func (f identityFixture) submitIDToken(t *testing.T, overrides jwt.MapClaims) (auth.Session, error) {
	t.Helper()
	claims := jwt.MapClaims{
		"iss":            f.issuerURL,
		"aud":            clientID,
		"sub":            "subject-1",
		"exp":            time.Now().Add(time.Hour).Unix(),
		"nonce":          fmt.Sprintf("%x", sha256.Sum256([]byte(nonce))),
		"email":          "Ada@example.test",
		"email_verified": true,
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = keyID
	idToken, err := token.SignedString(f.signingKey)
	require.NoError(t, err)
	return f.VerifyIdentity(t.Context(), clientKey, auth.IdentityCredential{Provider: auth.ProviderApple, IDToken: idToken, Nonce: nonce})
}

func TestVerifiedAddressLinksExistingAccount(t *testing.T) {
	t.Parallel()
	f := newIdentityFixture(t)
	existing := f.signIn(t)

	for subject, emailVerified := range map[string]any{"boolean claim": true, "string claim": "true"} {
		session, err := f.submitIDToken(t, jwt.MapClaims{"sub": subject, "email_verified": emailVerified})

		require.NoError(t, err, subject)
		assert.Equal(t, existing.User.ID, session.User.ID, subject)
	}
}

func TestSubjectKeepsAccountWhenAddressChanges(t *testing.T) {
	t.Parallel()
	f := newIdentityFixture(t)
	first, err := f.submitIDToken(t, nil)
	require.NoError(t, err)

	second, err := f.submitIDToken(t, jwt.MapClaims{"email": "renamed@example.test"})

	require.NoError(t, err)
	assert.Equal(t, first.User.ID, second.User.ID)
}

func TestIDTokenWithInvalidClaimIsRefused(t *testing.T) {
	t.Parallel()
	f := newIdentityFixture(t)
	f.signIn(t)

	for name, overrides := range map[string]jwt.MapClaims{
		"another issuer":               {"iss": "https://issuer.example.test"},
		"another audience":             {"aud": "another.app"},
		"no audience":                  {"aud": []string{}},
		"expired":                      {"exp": time.Now().Add(-time.Minute).Unix()},
		"nonce in place of its digest": {"nonce": nonce},
		"no nonce":                     {"nonce": nil},
		"unverified address":           {"email_verified": false},
		"unverified address as string": {"email_verified": "false"},
		"no verification claim":        {"email_verified": nil},
		"no address":                   {"email": nil},
	} {
		_, err := f.submitIDToken(t, overrides)

		assert.Equal(t, apperror.InvalidIdentityToken, apperror.CodeOf(err), name)
	}
}

func TestIDTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	t.Parallel()
	f := newIdentityFixture(t)
	f.signingKey = generateKey(t)

	_, err := f.submitIDToken(t, nil)

	assert.Equal(t, apperror.InvalidIdentityToken, apperror.CodeOf(err))
}

func TestOnlyConfiguredProviderIsAvailable(t *testing.T) {
	t.Parallel()
	f := newIdentityFixture(t)

	_, err := f.VerifyIdentity(t.Context(), clientKey, auth.IdentityCredential{Provider: auth.ProviderGoogle})

	assert.Equal(t, apperror.ProviderNotConfigured, apperror.CodeOf(err))
	assert.Equal(t, []auth.Provider{auth.ProviderApple}, f.ListProviders())
}
