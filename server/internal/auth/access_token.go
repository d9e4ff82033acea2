package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/apperror"
)

// AccessTokenLifetime is how long an access token is accepted.
const AccessTokenLifetime = 15 * time.Minute

var errInvalidAccessToken = apperror.Errorf(apperror.Unauthorized, "access token is missing, invalid, expired or revoked")

// Caller is the bearer of a valid access token.
type Caller struct {
	UserID uuid.UUID
	// RemainingLifetime is the time until the access token expires.
	RemainingLifetime time.Duration
}

type accessClaims struct {
	jwt.RegisteredClaims

	SessionID uuid.UUID `json:"sid"`
}

// Authenticate verifies an access token. It also looks the session up, so that signing out and
// deleting the account take effect before the token expires.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Caller, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	if err != nil {
		return Caller{}, errInvalidAccessToken
	}

	var row sessionRow
	err = s.DB.WithContext(ctx).Select("user_id").Take(&row, "id = ?", claims.SessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Caller{}, errInvalidAccessToken
	}
	if err != nil {
		return Caller{}, fmt.Errorf("find session %s: %w", claims.SessionID, err)
	}
	return Caller{UserID: row.UserID, RemainingLifetime: claims.ExpiresAt.Sub(s.Clock.Now())}, nil
}

func (s *Service) signAccessToken(sessionID, userID uuid.UUID) (string, error) {
	now := s.Clock.Now()
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   userID.String(),
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(AccessTokenLifetime)),
		},
		SessionID: sessionID,
	}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
	if err != nil {
		return "", fmt.Errorf("sign access token: %w", err)
	}
	return accessToken, nil
}
