package app

import (
	"log/slog"

	"gorm.io/gorm"

	"stowmap/server/internal/auth"
	"stowmap/server/internal/clock"
	"stowmap/server/internal/config"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/ratelimit"
)

// Dependencies are the parts that an entry point injects.
type Dependencies struct {
	DB     *gorm.DB
	Logger *slog.Logger
	// Clock dates records, history and shares, and decides what is purged.
	Clock clock.Clock
	// AuthClock expires codes, tokens and sessions.
	AuthClock         clock.Clock
	Limiter           ratelimit.Limiter
	Entitlements      plan.EntitlementVerifier
	IdentityVerifiers map[auth.Provider]auth.IdentityVerifier
}

// NewDependencies returns the production Dependencies.
func NewDependencies(cfg config.Config, db *gorm.DB, logger *slog.Logger) Dependencies {
	identityVerifiers := map[auth.Provider]auth.IdentityVerifier{}
	if len(cfg.AppleClientIDs) > 0 {
		identityVerifiers[auth.ProviderApple] = auth.NewOIDCVerifier(auth.AppleIssuer, cfg.AppleClientIDs)
	}
	if len(cfg.GoogleClientIDs) > 0 {
		identityVerifiers[auth.ProviderGoogle] = auth.NewOIDCVerifier(auth.GoogleIssuer, cfg.GoogleClientIDs)
	}
	return Dependencies{
		DB:                db,
		Logger:            logger,
		Clock:             clock.System{},
		AuthClock:         clock.System{},
		Limiter:           ratelimit.NewDatabaseLimiter(db, clock.System{}),
		Entitlements:      plan.RejectingVerifier{},
		IdentityVerifiers: identityVerifiers,
	}
}
