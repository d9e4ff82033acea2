package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"stowmap/server/internal/account"
	"stowmap/server/internal/apperror"
)

// sessionIdleTimeout is long because people visit a storage unit a few times a year.
const sessionIdleTimeout = 365 * 24 * time.Hour

// Session is what a device receives when it signs in or refreshes its tokens.
type Session struct {
	AccessToken  string
	RefreshToken string
	User         account.User
}

type sessionRow struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	TokenHash []byte
	ExpiresAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// StartSession signs in the owner of a normalized, verified address, creating the account if needed.
func (s *Service) StartSession(ctx context.Context, email string) (Session, error) {
	user, err := account.FindOrCreateUser(s.DB.WithContext(ctx), email, s.Clock.Now())
	if err != nil {
		return Session{}, err
	}
	return s.createSession(ctx, user)
}

// RefreshSession exchanges a refresh token for its successor and a new access token. The successor
// is derived from the token, which stays valid until the successor is used. A repeated or delayed
// request therefore returns the same refresh token and cannot sign the device out.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (Session, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	nextToken := base64.RawURLEncoding.EncodeToString(s.computeMAC("refresh token", refreshToken))

	var row sessionRow
	rotation := db.Model(&row).Clauses(clause.Returning{}).
		Where(matchRefreshToken(refreshToken)).Where("expires_at > ?", now).
		Updates(map[string]any{
			"token_hash":          hashRefreshToken(nextToken),
			"previous_token_hash": hashRefreshToken(refreshToken),
			"expires_at":          now.Add(sessionIdleTimeout),
		})
	if rotation.Error != nil {
		return Session{}, fmt.Errorf("rotate refresh token: %w", rotation.Error)
	}
	if rotation.RowsAffected == 0 {
		return Session{}, apperror.Errorf(apperror.Unauthorized, "refreshToken is unknown, expired or revoked")
	}
	user, err := account.FindUserByID(db, row.UserID)
	if err != nil {
		return Session{}, err
	}
	return s.buildSession(row.ID, user, nextToken)
}

// SignOut revokes the session of a refresh token. An unknown token is not an error.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	if err := s.DB.WithContext(ctx).Where(matchRefreshToken(refreshToken)).Delete(&sessionRow{}).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s *Service) createSession(ctx context.Context, user account.User) (Session, error) {
	refreshToken := rand.Text()
	row := sessionRow{
		ID:        uuid.New(),
		UserID:    user.ID,
		TokenHash: hashRefreshToken(refreshToken),
		ExpiresAt: s.Clock.Now().Add(sessionIdleTimeout),
	}
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return Session{}, fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	return s.buildSession(row.ID, user, refreshToken)
}

func (s *Service) buildSession(sessionID uuid.UUID, user account.User, refreshToken string) (Session, error) {
	accessToken, err := s.signAccessToken(sessionID, user.ID)
	if err != nil {
		return Session{}, err
	}
	return Session{AccessToken: accessToken, RefreshToken: refreshToken, User: user}, nil
}

func matchRefreshToken(refreshToken string) clause.Expr {
	return clause.Expr{SQL: "? IN (token_hash, previous_token_hash)", Vars: []any{hashRefreshToken(refreshToken)}}
}

func hashRefreshToken(refreshToken string) []byte {
	digest := sha256.Sum256([]byte(refreshToken))
	return digest[:]
}
