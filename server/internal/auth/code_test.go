package auth_test

import (
	"crypto/sha256"
	"fmt"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/plan"
)

func TestFirstSignInCreatesFreeAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.receiveCode(t)
	require.Zero(t, f.countRows(t, "users"))

	session, err := f.VerifyCode(t.Context(), clientKey, email, code)

	require.NoError(t, err)
	assert.Equal(t, email, session.User.Email)
	assert.Equal(t, plan.Free, session.User.Plan)
}

func TestAddressIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	existing := f.signIn(t)
	require.NoError(t, f.RequestCode(t.Context(), clientKey, " ADA@example.test"))

	session, err := f.VerifyCode(t.Context(), clientKey, "ada@Example.Test ", f.smtp.ReadLatestCode(t, email))

	require.NoError(t, err)
	assert.Equal(t, existing.User.ID, session.User.ID)
}

func TestCodeIsStoredAsKeyedHash(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.receiveCode(t)

	var storedHash []byte
	require.NoError(t, f.DB.Raw("SELECT code_hash FROM sign_in_codes").Row().Scan(&storedHash))

	plainDigest := sha256.Sum256([]byte(code))
	assert.NotContains(t, string(storedHash), code)
	assert.NotEqual(t, plainDigest[:], storedHash)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	code := f.receiveCode(t)
	f.clock.Advance(10*time.Minute - time.Second)
	assert.Empty(t, f.submitCode(t, code))

	code = f.receiveCode(t)
	f.clock.Advance(10 * time.Minute)
	assert.Equal(t, apperror.InvalidCode, f.submitCode(t, code))
}

func TestCodeWorksOnceUnderParallelAttempts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.receiveCode(t)

	var attempts sync.WaitGroup
	for range 5 {
		attempts.Go(func() { f.submitCode(t, code) })
	}
	attempts.Wait()

	assert.Equal(t, 1, f.countRows(t, "sessions"))
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for failureCount, expected := range map[int]apperror.Code{4: "", 5: apperror.InvalidCode} {
		code := f.receiveCode(t)
		for range failureCount {
			require.Equal(t, apperror.InvalidCode, f.submitCode(t, incorrectCode))
		}
		assert.Equal(t, expected, f.submitCode(t, code), "after %d failures", failureCount)
	}
}

func TestOnlyFiveParallelAttemptsAreEvaluated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.receiveCode(t)

	var attempts sync.WaitGroup
	for range 25 {
		attempts.Go(func() { f.submitCode(t, incorrectCode) })
	}
	attempts.Wait()

	var attemptCount int
	require.NoError(t, f.DB.Raw("SELECT attempt_count FROM sign_in_codes").Scan(&attemptCount).Error)
	assert.Equal(t, 5, attemptCount)
}

func TestNewCodeReplacesExhaustedOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.receiveCode(t)
	for range 5 {
		f.submitCode(t, incorrectCode)
	}

	assert.Empty(t, f.submitCode(t, f.receiveCode(t)))
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, err := f.VerifyCode(t.Context(), clientKey, "bob@example.test", f.receiveCode(t))

	assert.Equal(t, apperror.InvalidCode, apperror.CodeOf(err))
}

func TestNewCodesAndClientsGiveNoMoreThanThirtyAttemptsPerDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for clientIndex := range 6 {
		f.receiveCode(t)
		for range 5 {
			_, err := f.VerifyCode(t.Context(), strconv.Itoa(clientIndex), email, incorrectCode)
			require.Equal(t, apperror.InvalidCode, apperror.CodeOf(err))
		}
	}

	assert.Equal(t, apperror.RateLimited, f.submitCode(t, f.receiveCode(t)))
	f.clock.Advance(24 * time.Hour)
	assert.Empty(t, f.submitCode(t, f.receiveCode(t)))
}

func TestAttemptsAreLimitedPerClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index := range 100 {
		_, err := f.VerifyCode(t.Context(), clientKey, fmt.Sprintf("user%d@example.test", index), incorrectCode)
		require.Equal(t, apperror.InvalidCode, apperror.CodeOf(err))
	}

	assert.Equal(t, apperror.RateLimited, f.submitCode(t, incorrectCode))
}

func TestCodeRequestsAreLimitedPerAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 10 {
		f.receiveCode(t)
	}

	err := f.RequestCode(t.Context(), "another client", "ADA@example.test")

	assert.Equal(t, apperror.RateLimited, apperror.CodeOf(err))
	assert.Len(t, f.smtp.ListMessages(email), 10)
}

func TestCodeRequestsAreLimitedPerClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index := range 60 {
		require.NoError(t, f.RequestCode(t.Context(), clientKey, fmt.Sprintf("user%d@example.test", index)))
	}

	assert.Equal(t, apperror.RateLimited, apperror.CodeOf(f.RequestCode(t.Context(), clientKey, email)))
	assert.NoError(t, f.RequestCode(t.Context(), "another client", email))
}
