package auth

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
)

const keySetTimeout = 8 * time.Second

// Issuer locates an OpenID Connect provider. Naming the key set avoids discovery, so the server
// starts while a provider is unreachable.
type Issuer struct {
	URL       string
	KeySetURL string
}

// The issuers of the supported providers.
var (
	AppleIssuer  = Issuer{URL: "https://appleid.apple.com", KeySetURL: "https://appleid.apple.com/auth/keys"}
	GoogleIssuer = Issuer{URL: "https://accounts.google.com", KeySetURL: "https://www.googleapis.com/oauth2/v3/certs"}
)

// OIDCVerifier is the IdentityVerifier for an OpenID Connect issuer.
type OIDCVerifier struct {
	verifier  *oidc.IDTokenVerifier
	clientIDs []string
}

// NewOIDCVerifier accepts tokens of issuer whose audience is one of clientIDs.
func NewOIDCVerifier(issuer Issuer, clientIDs []string) *OIDCVerifier {
	keySetContext := oidc.ClientContext(context.Background(), &http.Client{Timeout: keySetTimeout})
	keySet := oidc.NewRemoteKeySet(keySetContext, issuer.KeySetURL)
	// go-oidc compares the audience with a single client id, so VerifyIDToken checks it instead.
	verifier := oidc.NewVerifier(issuer.URL, keySet, &oidc.Config{SkipClientIDCheck: true})
	return &OIDCVerifier{verifier: verifier, clientIDs: clientIDs}
}

// VerifyIDToken checks the signature, issuer, expiry, audience and nonce. The token holds only
// the nonce's digest, so a leaked token is useless without the nonce itself.
func (v *OIDCVerifier) VerifyIDToken(ctx context.Context, idToken, nonce string) (Identity, error) {
	token, err := v.verifier.Verify(ctx, idToken)
	if err != nil {
		return Identity{}, fmt.Errorf("verify ID token: %w", err)
	}
	if !slices.ContainsFunc(token.Audience, v.isClientID) {
		return Identity{}, fmt.Errorf("audience %q is not one of %q", token.Audience, v.clientIDs)
	}
	nonceDigest := sha256.Sum256([]byte(nonce))
	if token.Nonce != hex.EncodeToString(nonceDigest[:]) {
		return Identity{}, errors.New("nonce claim is not the SHA-256 digest of nonce")
	}

	var claims struct {
		Email string `json:"email"`
		// Apple sends either a boolean or a string.
		EmailVerified any `json:"email_verified"`
	}
	if err := token.Claims(&claims); err != nil {
		return Identity{}, fmt.Errorf("decode ID token claims: %w", err)
	}
	return Identity{
		Subject:       token.Subject,
		Email:         claims.Email,
		EmailVerified: claims.EmailVerified == true || claims.EmailVerified == "true",
	}, nil
}

func (v *OIDCVerifier) isClientID(audience string) bool {
	return slices.Contains(v.clientIDs, audience)
}
