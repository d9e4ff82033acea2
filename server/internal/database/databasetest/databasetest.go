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
	"gorm.io/gorm"

	"stowmap/server/internal/database"
)

const (
	defaultServerURL       = "postgres://localhost:5432/postgres"
	duplicateDatabaseState = "42P04"

	// MaxConnections keeps parallel tests within PostgreSQL's default limit of 100 connections.
	MaxConnections = 5
)

// Open returns a migrated database that is dropped when the test ends.
func Open(tb testing.TB) *gorm.DB {
	tb.Helper()
	db, err := database.Open(CreateTemporary(tb), MaxConnections)
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, database.Close(db)) })
	require.NoError(tb, database.Migrate(tb.Context(), db))
	return db
}

// CreateTemporary returns the URL of an empty database that is dropped when the test ends.
func CreateTemporary(tb testing.TB) string {
	tb.Helper()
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

	err = executeStatement(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	if err != nil && !isDuplicateDatabase(err) {
		return "", fmt.Errorf("create database %s: %w", name, err)
	}
	return databaseURL.String(), nil
}

// Drop drops the named database if it exists, ending its connections.
func Drop(ctx context.Context, name string) error {
	if err := executeStatement(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)"); err != nil {
		return fmt.Errorf("drop database %s: %w", name, err)
	}
	return nil
}

func serverURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
}

func executeStatement(ctx context.Context, statement string) error {
	conn, err := pgx.Connect(ctx, serverURL())
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL (start it, or set DATABASE_URL; the default is %s): %w", defaultServerURL, err)
	}
	_, err = conn.Exec(ctx, statement)
	return errors.Join(err, conn.Close(ctx))
}

func isDuplicateDatabase(err error) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == duplicateDatabaseState
}
