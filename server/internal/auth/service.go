// Package auth signs users in by e-mail code or ID token, and manages their sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"

	"gorm.io/gorm"

	"stowmap/server/internal/clock"
	"stowmap/server/internal/mail"
	"stowmap/server/internal/ratelimit"
)

// Service authenticates users. All fields are required.
type Service struct {
	DB                *gorm.DB
	Clock             clock.Clock
	Limiter           ratelimit.Limiter
	Mail              *mail.Sender
	IdentityVerifiers map[Provider]IdentityVerifier
	Secret            []byte
}

// PurgeExpiredCredentials deletes expired sign-in codes and sessions.
func (s *Service) PurgeExpiredCredentials(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Delete(&signInCode{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("purge sign-in codes: %w", err)
	}
	if err := db.Delete(&sessionRow{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("purge sessions: %w", err)
	}
	return nil
}

// computeMAC authenticates message with the secret. MACs for different purposes are unrelated.
func (s *Service) computeMAC(purpose, message string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte(purpose + "\x00" + message))
	return mac.Sum(nil)
}
