// Command stowmap is the production server and its maintenance commands.
package main

import (
	"context"
	"errors"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"stowmap/server/internal/config"
	"stowmap/server/internal/database"
)

func main() {
	root := &cobra.Command{
		Use:               "stowmap",
		Short:             "The Stowmap server. Its settings come from environment variables.",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(newServeCommand(), newMigrateCommand(), newSetPlanCommand(), newRotateEpochCommand())

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// The first signal starts a graceful shutdown; a second one ends the process.
	context.AfterFunc(ctx, stop)
	if root.ExecuteContext(ctx) != nil {
		os.Exit(1)
	}
}

// runWithDatabase calls run with the configured database and closes it afterwards.
func runWithDatabase(run func(db *gorm.DB) error) error {
	cfg, err := config.LoadSection[config.Database]()
	if err != nil {
		return err
	}
	db, err := database.Open(cfg.URL, cfg.MaxConnections)
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}
