// Package database connects to PostgreSQL and manages its schema and epoch.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"stowmap/server/migrations"
)

const (
	maxConnectionIdleTime = 5 * time.Minute

	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 300
)

// Open returns a pool of at most maxConnections connections to the database at url.
func Open(url string, maxConnections int) (*gorm.DB, error) {
	dialector := postgres.New(postgres.Config{
		DSN:          url,
		OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(registerTypes)},
	})
	db, err := gorm.Open(dialector, &gorm.Config{
		// GORM's log lines contain bound values, which include inventory text.
		Logger: logger.Discard,
		// Services open their own transactions.
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	return db, nil
}

func registerTypes(_ context.Context, conn *pgx.Conn) error {
	// By default, pgx binds a uuid.UUID by formatting it and parsing the text again.
	pgxuuid.Register(conn.TypeMap())
	// By default, pgx scans a timestamp in the process's time zone, which responses would show.
	codec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	conn.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: codec})
	return nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// Migrate applies all pending migrations. An advisory lock serializes concurrent instances.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
