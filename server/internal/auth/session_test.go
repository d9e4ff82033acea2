package auth_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/auth"
)

const day = 24 * time.Hour

func (f fixture) rotateTokens(t *testing.T, session auth.Session) auth.Session {
	t.Helper()
	refreshed, err := f.RefreshSession(t.Context(), session.RefreshToken)
	require.NoError(t, err)
	return refreshed
}

func (f fixture) submitRefreshToken(t *testing.T, refreshToken string) apperror.Code {
	t.Helper()
	_, err := f.RefreshSession(t.Context(), refreshToken)
	return apperror.CodeOf(err)
}

func (f fixture) submitAccessToken(t *testing.T, accessToken string) apperror.Code {
	t.Helper()
	_, err := f.Authenticate(t.Context(), accessToken)
	return apperror.CodeOf(err)
}

func TestRefreshReplacesExpiredAccessToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	session := f.signIn(t)
	f.clock.Advance(auth.AccessTokenLifetime)
	require.Equal(t, apperror.Unauthorized, f.submitAccessToken(t, session.AccessToken))

	caller, err := f.Authenticate(t.Context(), f.rotateTokens(t, session).AccessToken)

	require.NoError(t, err)
	assert.Equal(t, session.User.ID, caller.UserID)
}

func TestAccessTokenNeedsServerSignature(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(f.signIn(t).AccessToken, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		accessToken, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		assert.Equal(t, apperror.Unauthorized, f.submitAccessToken(t, accessToken), method.Alg())
	}
}

func TestRefreshTokenIsInvalidOnceSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.signIn(t)

	f.rotateTokens(t, f.rotateTokens(t, first))

	assert.Equal(t, apperror.Unauthorized, f.submitRefreshToken(t, first.RefreshToken))
}

func TestLostRefreshResponseDoesNotSignOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	session := f.signIn(t)
	f.rotateTokens(t, session)
	f.clock.Advance(90 * day)

	repeated := f.rotateTokens(t, session)

	assert.Empty(t, f.submitRefreshToken(t, repeated.RefreshToken))
}

func TestDelayedRefreshRequestDoesNotInvalidateCurrentToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.signIn(t)
	current := f.rotateTokens(t, first)

	f.rotateTokens(t, first)

	assert.Empty(t, f.submitRefreshToken(t, current.RefreshToken))
}

func TestRefreshTokenIsStoredHashed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	session := f.signIn(t)

	var storedHash []byte
	require.NoError(t, f.DB.Raw("SELECT token_hash FROM sessions").Row().Scan(&storedHash))

	assert.NotContains(t, string(storedHash), session.RefreshToken)
}

func TestSessionExpiresAfterYearWithoutUse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	idle, active := f.signIn(t), f.signIn(t)
	f.clock.Advance(364 * day)
	active = f.rotateTokens(t, active)

	f.clock.Advance(day)

	assert.Equal(t, apperror.Unauthorized, f.submitRefreshToken(t, idle.RefreshToken))
	assert.Empty(t, f.submitRefreshToken(t, active.RefreshToken))
}

func TestSignOutRevokesBothTokensOfOneSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone, tablet := f.signIn(t), f.signIn(t)

	require.NoError(t, f.SignOut(t.Context(), phone.RefreshToken))

	assert.Equal(t, apperror.Unauthorized, f.submitAccessToken(t, phone.AccessToken))
	assert.Equal(t, apperror.Unauthorized, f.submitRefreshToken(t, phone.RefreshToken))
	assert.Empty(t, f.submitAccessToken(t, tablet.AccessToken))
}

func TestSignOutWorksAfterLostRefreshResponse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	session := f.signIn(t)
	lost := f.rotateTokens(t, session)

	require.NoError(t, f.SignOut(t.Context(), session.RefreshToken))

	assert.Equal(t, apperror.Unauthorized, f.submitRefreshToken(t, lost.RefreshToken))
}

func TestPurgeDeletesOnlyExpiredCredentials(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.signIn(t)
	f.receiveCode(t)
	f.clock.Advance(365 * day)
	current := f.signIn(t)

	require.NoError(t, f.PurgeExpiredCredentials(t.Context()))

	assert.Zero(t, f.countRows(t, "sign_in_codes"))
	assert.Equal(t, 1, f.countRows(t, "sessions"))
	assert.Empty(t, f.submitAccessToken(t, current.AccessToken))
}
