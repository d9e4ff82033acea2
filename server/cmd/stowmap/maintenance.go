package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"stowmap/server/internal/account"
	"stowmap/server/internal/clock"
	"stowmap/server/internal/config"
	"stowmap/server/internal/database"
	"stowmap/server/internal/mail"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/realtime"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations",
		Args:  cobra.NoArgs,
		RunE: func(cmd *cobra.Command, _ []string) error {
			return runWithDatabase(func(db *gorm.DB) error { return database.Migrate(cmd.Context(), db) })
		},
	}
}

func newRotateEpochCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "rotate-epoch",
		Short: "Make every device resynchronize, after restoring the database from a backup",
		Args:  cobra.NoArgs,
		RunE: func(cmd *cobra.Command, _ []string) error {
			return runWithDatabase(func(db *gorm.DB) error {
				epoch, err := database.RotateEpoch(db.WithContext(cmd.Context()), clock.System{}.Now())
				if err != nil {
					return err
				}
				cmd.Printf("The database epoch is now %s.\n", epoch.ID)
				return nil
			})
		},
	}
}

func newSetPlanCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "set-plan EMAIL free|plus|premium",
		Short: "Set the plan of an existing account",
		Args:  cobra.ExactArgs(2),
		RunE: func(cmd *cobra.Command, args []string) error {
			email, err := mail.NormalizeAddress(args[0])
			if err != nil {
				return err
			}
			newPlan, err := plan.Parse(args[1])
			if err != nil {
				return err
			}
			err = runWithDatabase(func(db *gorm.DB) error { return setPlan(cmd.Context(), db, email, newPlan) })
			if err != nil {
				return fmt.Errorf("set plan of %s: %w", email, err)
			}
			cmd.Printf("The plan of %s is now %s.\n", email, newPlan)
			return nil
		},
	}
}

func setPlan(ctx context.Context, db *gorm.DB, email string, newPlan plan.Plan) error {
	user, err := account.FindUserByEmail(db.WithContext(ctx), email)
	if err != nil {
		return err
	}
	redisConfig, err := config.LoadSection[config.Redis]()
	if err != nil {
		return err
	}
	redisClient, err := redisConfig.NewClient()
	if err != nil {
		return err
	}
	publisher := realtime.NewPublisher(redisClient, redisConfig.Namespace, slog.Default())
	accounts := account.Service{DB: db, Entitlements: plan.RejectingVerifier{}, Notifier: publisher}
	_, err = accounts.SetPlan(ctx, user.ID, newPlan)
	publisher.Flush(ctx)
	return errors.Join(err, redisClient.Close())
}
