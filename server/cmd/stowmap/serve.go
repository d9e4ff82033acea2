package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/redis/go-redis/v9"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"stowmap/server/internal/app"
	"stowmap/server/internal/config"
	"stowmap/server/internal/database"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then serve the API and run background jobs",
		Args:  cobra.NoArgs,
		RunE: func(cmd *cobra.Command, _ []string) error {
			cfg, err := config.Load()
			if err != nil {
				return err
			}
			return runWithDatabase(func(db *gorm.DB) error { return serveAPI(cmd.Context(), cfg, db) })
		},
	}
}

func serveAPI(ctx context.Context, cfg config.Config, db *gorm.DB) error {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: cfg.LogLevel}))
	redis.SetLogger(redisLogger{logger})

	instance, err := app.New(cfg, app.NewDependencies(cfg, db, logger))
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.ListenAddress)
	if err != nil {
		return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	return instance.Serve(ctx, listener, instance.Router)
}

// redisLogger keeps go-redis's reconnection reports in the structured log.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, args...), "component", "go-redis")
}
