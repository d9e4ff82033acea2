// Package databasetest creates databases for tests, benchmarks and development on the PostgreSQL
// server that DATABASE_URL names.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"stowmap/server/internal/database"
)

const (
	defaultServerURL       = "postgres://localhost:5432/postgres"
	duplicateDatabaseState = "42P04"

	// MaxConnections is the pool size of a test database.
	MaxConnections = 5
	// maxDatabasesPerPackage keeps `go test ./...` within PostgreSQL's default limit of 100
	// connections on a machine with many cores.
	maxDatabasesPerPackage = 2
)

var databaseSlots = semaphore.NewWeighted(maxDatabasesPerPackage)

// Open returns a migrated database that is dropped when the test ends.
func Open(tb testing.TB) *gorm.DB {
	tb.Helper()
	return OpenURL(tb, CreateTemporary(tb))
}

// OpenURL migrates the database at databaseURL and returns a pool that is closed when the test ends.
func OpenURL(tb testing.TB, databaseURL string) *gorm.DB {
	tb.Helper()
	db, err := database.Open(databaseURL, MaxConnections)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, database.Close(db)) })
	require.NoError(tb, database.Migrate(tb.Context(), db))
	return db
}

// CreateTemporary returns the URL of an empty database that is dropped when the test ends. It can
// wait for another test to end, so a test that has a database can deadlock if it creates a second
// one or starts parallel subtests.
func CreateTemporary(tb testing.TB) string {
	tb.Helper()
	require.NoError(tb, databaseSlots.Acquire(tb.Context(), 1))
	tb.Cleanup(func() { databaseSlots.Release(1) })

	name := GenerateName()
	databaseURL, err := Create(tb.Context(), name)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, Drop(context.Background(), name)) })
	return databaseURL
}

// GenerateName returns a unique database name.
func GenerateName() string {
	return "stowmap_test_" + strings.ToLower(rand.Text())
}

// Create creates the named database unless it exists, and returns its URL.
func Create(ctx context.Context, name string) (string, error) {
	databaseURL, err := url.Parse(serverURL())
	if err != nil || databaseURL.Scheme == "" {
		return "", errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	databaseURL.Path = "/" + name

	err = runWithConnection(ctx, func(conn *pgx.Conn) error {
		_, err := conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
		return err
	})
	if err != nil && !isDuplicateDatabase(err) {
		return "", fmt.Errorf("create database %s: %w", name, err)
	}
	return databaseURL.String(), nil
}

// Drop drops the named database if it exists, ending its connections.
func Drop(ctx context.Context, name string) error {
	// WITH (FORCE) fails for a role that is no superuser while an autovacuum worker is connected.
	const terminateSQL = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user"
	err := runWithConnection(ctx, func(conn *pgx.Conn) error {
		if _, err := conn.Exec(ctx, terminateSQL, name); err != nil {
			return err
		}
		_, err := conn.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize())
		return err
	})
	if err != nil {
		return fmt.Errorf("drop database %s: %w", name, err)
	}
	return nil
}

func serverURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
}

func runWithConnection(ctx context.Context, run func(*pgx.Conn) error) error {
	conn, err := pgx.Connect(ctx, serverURL())
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL (start it, or set DATABASE_URL; the default is %s): %w", defaultServerURL, err)
	}
	return errors.Join(run(conn), conn.Close(ctx))
}

func isDuplicateDatabase(err error) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == duplicateDatabaseState
}
