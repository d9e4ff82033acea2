// Package apptest runs a complete server instance inside a test and calls it over HTTP.
package apptest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"testing"

	"github.com/stretchr/testify/require"

	"stowmap/server/internal/app"
	"stowmap/server/internal/clock/clocktest"
	"stowmap/server/internal/config"
	"stowmap/server/internal/database/databasetest"
	"stowmap/server/internal/mail/mailtest"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/ratelimit"
	"stowmap/server/internal/redistest"
)

// Server is an instance with production dependencies, except for its clock. It has its own
// database, Redis namespace, SMTP server and photo directory.
type Server struct {
	*app.App

	URL    string
	Config config.Config
	Clock  *clocktest.Clock
	SMTP   *mailtest.Server
	Log    *LogBuffer
}

// Option changes a Server's settings or dependencies before it starts.
type Option func(*config.Config, *app.Dependencies)

// StartServer returns a listening Server on an empty database. It stops when the test ends.
func StartServer(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	return StartServerOnDatabase(tb, databasetest.CreateTemporary(tb), options...)
}

// StartServerOnDatabase is StartServer for the database at databaseURL, which it migrates.
func StartServerOnDatabase(tb testing.TB, databaseURL string, options ...Option) *Server {
	tb.Helper()
	server := &Server{Clock: clocktest.New(), SMTP: mailtest.StartServer(tb), Log: NewLogBuffer(tb)}
	server.Config = config.Config{
		Database:       config.Database{URL: databaseURL},
		Redis:          redistest.CreateNamespace(tb),
		SMTP:           server.SMTP.Config(),
		PhotoDirectory: tb.TempDir(),
		TokenSecret:    rand.Text() + rand.Text(),
	}
	deps := app.NewDependencies(server.Config, databasetest.OpenURL(tb, databaseURL), slog.New(slog.NewTextHandler(server.Log, nil)))
	deps.Clock, deps.AuthClock = server.Clock, server.Clock
	deps.Limiter = ratelimit.NewDatabaseLimiter(deps.DB, server.Clock)
	for _, option := range options {
		option(&server.Config, &deps)
	}

	var err error
	server.App, err = app.New(server.Config, deps)
	require.NoError(tb, err)
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	server.URL = "http://" + listener.Addr().String()

	ctx, stop := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(ctx, listener, server.Router) }()
	tb.Cleanup(func() {
		stop()
		require.NoError(tb, <-serveResult)
	})
	redistest.WaitForSubscribers(tb, server.Config.Redis, 1)
	return server
}

// SignIn returns a client with a new session of the account, which it creates if needed and puts
// on accountPlan.
func (s *Server) SignIn(tb testing.TB, email string, accountPlan plan.Plan) *Client {
	tb.Helper()
	session, err := s.Auth.StartSession(tb.Context(), email)
	require.NoError(tb, err)
	require.NoError(tb, s.DB.Model(&session.User).Update("plan", accountPlan).Error)

	client := NewClient(tb, s.URL)
	client.UserID, client.Email = session.User.ID, email
	client.AccessToken, client.RefreshToken = session.AccessToken, session.RefreshToken
	return client
}
