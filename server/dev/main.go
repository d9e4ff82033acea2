// Command dev is the server's development entry. It hands stand-ins to the production services
// and adds control routes. dev/server, in the repository root, builds and starts it.
//
//	dev serve NAME   serve from the database and Redis namespace NAME, creating them if needed
//	dev drop NAME    delete that database and namespace
package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/redis/go-redis/v9/logging"
	"github.com/rs/cors"
	"gorm.io/gorm"

	"stowmap/server/internal/app"
	"stowmap/server/internal/auth"
	"stowmap/server/internal/config"
	"stowmap/server/internal/database"
	"stowmap/server/internal/database/databasetest"
	"stowmap/server/internal/redistest"
)

// startupReport is printed on standard output once the server accepts connections.
type startupReport struct {
	Port        int    `json:"port"`
	DatabaseURL string `json:"databaseUrl"`
}

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(args []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	logging.Disable()

	switch {
	case len(args) == 2 && args[0] == "serve":
		// Standard input closes when the parent process ends, however it ends.
		go func() {
			_, _ = io.Copy(io.Discard, os.Stdin)
			stop()
		}()
		return serveDatabase(ctx, args[1])
	case len(args) == 2 && args[0] == "drop":
		return dropData(ctx, args[1])
	default:
		return errors.New("usage: dev serve|drop NAME")
	}
}

func serveDatabase(ctx context.Context, name string) error {
	databaseURL, err := databasetest.Create(ctx, name)
	if err := errors.Join(err, redistest.CheckServer(ctx)); err != nil {
		return err
	}
	if err := errors.Join(os.Setenv("DATABASE_URL", databaseURL), os.Setenv("REDIS_NAMESPACE", name)); err != nil {
		return err
	}
	cfg, err := config.Load()
	if err != nil {
		return err
	}
	db, err := database.Open(cfg.Database.URL, cfg.Database.MaxConnections)
	if err != nil {
		return err
	}
	return errors.Join(serveAPI(ctx, cfg, db), database.Close(db))
}

func serveAPI(ctx context.Context, cfg config.Config, db *gorm.DB) error {
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	dataClock := &offsetClock{}
	deps := app.NewDependencies(cfg, db, slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: cfg.LogLevel})))
	deps.Clock = dataClock
	deps.Limiter = noopLimiter{}
	deps.Entitlements = fakeEntitlementVerifier{}
	for _, provider := range []auth.Provider{auth.ProviderApple, auth.ProviderGoogle} {
		if _, isConfigured := deps.IdentityVerifiers[provider]; !isConfigured {
			deps.IdentityVerifiers[provider] = fakeIdentityVerifier{}
		}
	}
	instance, err := app.New(cfg, deps)
	if err != nil {
		return err
	}

	mux := http.NewServeMux()
	// The browser preview has another origin than the API.
	mux.Handle("/", cors.AllowAll().Handler(instance.Router))
	mux.Handle("/dev/", newControlHandler(instance, dataClock))

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.ListenAddress)
	if err != nil {
		return err
	}
	report := startupReport{Port: listener.Addr().(*net.TCPAddr).Port, DatabaseURL: cfg.Database.URL}
	if err := json.NewEncoder(os.Stdout).Encode(report); err != nil {
		return err
	}
	return instance.Serve(ctx, listener, mux)
}

func dropData(ctx context.Context, name string) error {
	redisConfig, err := config.LoadSection[config.Redis]()
	if err != nil {
		return err
	}
	redisConfig.Namespace = name
	return errors.Join(databasetest.Drop(ctx, name), redistest.DeleteNamespace(ctx, redisConfig))
}
