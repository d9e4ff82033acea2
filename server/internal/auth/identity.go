package auth

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stowmap/server/internal/account"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/mail"
	"stowmap/server/internal/ratelimit"
)

// Provider is an issuer of ID tokens.
type Provider string

// The supported providers.
const (
	ProviderApple  Provider = "apple"
	ProviderGoogle Provider = "google"
)

var identityAttemptsPerClient = ratelimit.Rule{Name: "identity_attempts_per_client", Limit: 100, Window: time.Hour}

// Identity is what a provider asserts about a person.
type Identity struct {
	Subject       string
	Email         string
	EmailVerified bool
}

// IdentityVerifier verifies the ID tokens of one provider.
type IdentityVerifier interface {
	VerifyIDToken(ctx context.Context, idToken, nonce string) (Identity, error)
}

// IdentityCredential is the result of a sign-in with a provider on the device.
type IdentityCredential struct {
	Provider Provider
	IDToken  string
	Nonce    string
}

type linkedIdentity struct {
	Provider Provider
	Subject  string
	UserID   uuid.UUID
}

// ListProviders returns the configured providers in alphabetical order.
func (s *Service) ListProviders() []Provider {
	return slices.Sorted(maps.Keys(s.IdentityVerifiers))
}

// VerifyIdentity starts a session for the subject of an ID token.
func (s *Service) VerifyIdentity(ctx context.Context, clientKey string, credential IdentityCredential) (Session, error) {
	verifier, ok := s.IdentityVerifiers[credential.Provider]
	if !ok {
		return Session{}, apperror.Errorf(apperror.ProviderNotConfigured, "provider is not one of %v", s.ListProviders())
	}
	if err := s.Limiter.RecordEvent(ctx, identityAttemptsPerClient, clientKey); err != nil {
		return Session{}, err
	}
	identity, err := verifier.VerifyIDToken(ctx, credential.IDToken, credential.Nonce)
	if err != nil {
		return Session{}, apperror.Wrap(err, apperror.InvalidIdentityToken, "idToken failed verification")
	}
	user, err := s.findOrLinkUser(s.DB.WithContext(ctx), credential.Provider, identity)
	if err != nil {
		return Session{}, err
	}
	return s.createSession(ctx, user)
}

// findOrLinkUser recognizes a returning person by subject, since the address can change at the
// provider. A new subject is linked to the account of its address only if that is verified.
func (s *Service) findOrLinkUser(db *gorm.DB, provider Provider, identity Identity) (account.User, error) {
	var link linkedIdentity
	err := db.Take(&link, "provider = ? AND subject = ?", provider, identity.Subject).Error
	if err == nil {
		return account.FindUserByID(db, link.UserID)
	}
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return account.User{}, fmt.Errorf("find %s identity: %w", provider, err)
	}

	email, err := mail.NormalizeAddress(identity.Email)
	if err != nil || !identity.EmailVerified {
		return account.User{}, apperror.Errorf(apperror.InvalidIdentityToken, "idToken has no verified email claim")
	}
	user, err := account.FindOrCreateUser(db, email, s.Clock.Now())
	if err != nil {
		return account.User{}, err
	}
	link = linkedIdentity{Provider: provider, Subject: identity.Subject, UserID: user.ID}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&link).Error; err != nil {
		return account.User{}, fmt.Errorf("link %s identity to user %s: %w", provider, user.ID, err)
	}
	return user, nil
}
