package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/mail"
	"stowmap/server/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	codeValueCount  = 1_000_000
	maxCodeAttempts = 5
)

// codeLimits bounds one kind of request by its client and by the address that it names.
type codeLimits struct {
	perClient  ratelimit.Rule
	perAddress ratelimit.Rule
}

var (
	requestLimits = codeLimits{
		perClient:  ratelimit.Rule{Name: "code_requests_per_client", Limit: 60, Window: time.Hour},
		perAddress: ratelimit.Rule{Name: "code_requests_per_address", Limit: 10, Window: time.Hour},
	}
	// attemptLimits spans codes, so that requesting new ones does not yield unlimited guesses.
	attemptLimits = codeLimits{
		perClient:  ratelimit.Rule{Name: "code_attempts_per_client", Limit: 100, Window: time.Hour},
		perAddress: ratelimit.Rule{Name: "code_attempts_per_address", Limit: 30, Window: 24 * time.Hour},
	}

	errInvalidCode = apperror.Errorf(apperror.InvalidCode, "code is incorrect, expired, used or out of attempts")
)

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestCode mails a new code to an address and invalidates the previous one. It never reads the
// users table, so neither its result nor its duration reveals whether the account exists.
func (s *Service) RequestCode(ctx context.Context, clientKey, rawEmail string) error {
	email, err := mail.NormalizeAddress(rawEmail)
	if err != nil {
		return err
	}
	if err := s.enforceLimits(ctx, requestLimits, clientKey, email); err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	row := signInCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: s.Clock.Now().Add(codeLifetime)}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	if err := s.Mail.Send(ctx, mail.ComposeSignInCode(email, code, codeLifetime)); err != nil {
		return apperror.Wrap(err, apperror.MailUnavailable, "sign-in code could not be sent")
	}
	return nil
}

// VerifyCode consumes the address's code and starts a session.
func (s *Service) VerifyCode(ctx context.Context, clientKey, rawEmail, code string) (Session, error) {
	email, err := mail.NormalizeAddress(rawEmail)
	if err != nil {
		return Session{}, err
	}
	if err := s.enforceLimits(ctx, attemptLimits, clientKey, email); err != nil {
		return Session{}, err
	}
	if err := s.consumeCode(ctx, email, code); err != nil {
		return Session{}, err
	}
	return s.StartSession(ctx, email)
}

// consumeCode uses no transaction, because a failed attempt must stay counted. Each statement is
// atomic, which bounds parallel attempts and lets only one of them delete the code.
func (s *Service) consumeCode(ctx context.Context, email, code string) error {
	db := s.DB.WithContext(ctx)
	attempt := db.Model(&signInCode{}).
		Where("email = ? AND attempt_count < ? AND expires_at > ?", email, maxCodeAttempts, s.Clock.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if attempt.Error != nil {
		return fmt.Errorf("count sign-in attempt: %w", attempt.Error)
	}
	if attempt.RowsAffected == 0 {
		return errInvalidCode
	}
	deletion := db.Delete(&signInCode{}, "email = ? AND code_hash = ?", email, s.hashCode(email, code))
	if deletion.Error != nil {
		return fmt.Errorf("delete sign-in code: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return errInvalidCode
	}
	return nil
}

func (s *Service) enforceLimits(ctx context.Context, limits codeLimits, clientKey, email string) error {
	if err := s.Limiter.RecordEvent(ctx, limits.perClient, clientKey); err != nil {
		return err
	}
	return s.Limiter.RecordEvent(ctx, limits.perAddress, email)
}

// hashCode is keyed, because a plain hash of six digits is reversed by enumeration.
func (s *Service) hashCode(email, code string) []byte {
	return s.computeMAC("sign-in code", email+" "+code)
}

func generateCode() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", value), nil
}
