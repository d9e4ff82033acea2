package auth_test

import (
	"crypto/rand"
	"testing"

	"github.com/stretchr/testify/require"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/auth"
	"stowmap/server/internal/clock/clocktest"
	"stowmap/server/internal/database/databasetest"
	"stowmap/server/internal/mail"
	"stowmap/server/internal/mail/mailtest"
	"stowmap/server/internal/ratelimit"
)

const (
	email     = "ada@example.test"
	clientKey = "client"
	// incorrectCode is never generated, since it is not six digits.
	incorrectCode = "00000x"
)

type fixture struct {
	*auth.Service

	clock *clocktest.Clock
	smtp  *mailtest.Server
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	db, clock, smtp := databasetest.Open(t), clocktest.New(), mailtest.StartServer(t)
	sender, err := mail.NewSender(smtp.Config())
	require.NoError(t, err)
	service := &auth.Service{
		DB:                db,
		Clock:             clock,
		Limiter:           ratelimit.NewDatabaseLimiter(db, clock),
		Mail:              sender,
		IdentityVerifiers: map[auth.Provider]auth.IdentityVerifier{},
		Secret:            []byte(rand.Text()),
	}
	return fixture{Service: service, clock: clock, smtp: smtp}
}

// receiveCode requests a code for email and reads it from the mail.
func (f fixture) receiveCode(t *testing.T) string {
	t.Helper()
	require.NoError(t, f.RequestCode(t.Context(), clientKey, email))
	return f.smtp.ReadLatestCode(t, email)
}

// submitCode returns the error code of a sign-in as email, which is empty on success.
func (f fixture) submitCode(t *testing.T, code string) apperror.Code {
	t.Helper()
	_, err := f.VerifyCode(t.Context(), clientKey, email, code)
	return apperror.CodeOf(err)
}

func (f fixture) signIn(t *testing.T) auth.Session {
	t.Helper()
	session, err := f.StartSession(t.Context(), email)
	require.NoError(t, err)
	return session
}

func (f fixture) countRows(t *testing.T, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, f.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
