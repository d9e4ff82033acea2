// Package app assembles the services into a server instance.
package app

import (
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"

	"stowmap/server/internal/account"
	"stowmap/server/internal/auth"
	"stowmap/server/internal/config"
	"stowmap/server/internal/history"
	"stowmap/server/internal/httpapi"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/job"
	"stowmap/server/internal/mail"
	"stowmap/server/internal/photo"
	"stowmap/server/internal/realtime"
	"stowmap/server/internal/share"
)

const purgeInterval = time.Hour

// App is one server instance.
type App struct {
	httpapi.Services

	Router *gin.Engine
	Jobs   *job.Runner

	redisClient *redis.Client
	publisher   *realtime.Publisher
}

// New returns an App. It connects to neither Redis nor SMTP.
func New(cfg config.Config, deps Dependencies) (*App, error) {
	mailSender, err := mail.NewSender(cfg.SMTP)
	if err != nil {
		return nil, err
	}
	redisClient, err := cfg.Redis.NewClient()
	if err != nil {
		return nil, err
	}
	publisher := realtime.NewPublisher(redisClient, cfg.Redis.Namespace, deps.Logger)
	historyService := history.NewService(deps.DB, deps.Clock)
	inventoryService := inventory.NewService(deps.DB, deps.Clock, historyService, publisher)
	photoService := photo.NewService(deps.DB, deps.Clock, inventoryService, cfg.PhotoDirectory)

	services := httpapi.Services{
		DB:     deps.DB,
		Logger: deps.Logger,
		Auth: &auth.Service{
			DB:                deps.DB,
			Clock:             deps.AuthClock,
			Limiter:           deps.Limiter,
			Mail:              mailSender,
			IdentityVerifiers: deps.IdentityVerifiers,
			Secret:            []byte(cfg.TokenSecret),
		},
		Accounts:       &account.Service{DB: deps.DB, Entitlements: deps.Entitlements, Notifier: publisher},
		AccountDeleter: &account.Deleter{DB: deps.DB, Files: photoService, Notifier: publisher, Logger: deps.Logger},
		Shares:         &share.Service{DB: deps.DB, Clock: deps.Clock, Limiter: deps.Limiter, Notifier: publisher},
		Inventory:      inventoryService,
		History:        historyService,
		Photos:         photoService,
		Hub:            realtime.NewHub(redisClient, cfg.Redis.Namespace, deps.Logger),
	}
	router, err := httpapi.NewRouter(services, cfg.TrustedProxies)
	if err != nil {
		return nil, err
	}
	jobs := &job.Runner{
		Redis:  redisClient,
		Queue:  cfg.Redis.Namespace,
		Outbox: &share.Outbox{DB: deps.DB, Mail: mailSender},
		Purges: []job.PurgeFunc{
			historyService.PurgeExpiredEntries,
			inventoryService.PurgeDeletedRecords,
			// The two purges above release the files that this one removes.
			photoService.PurgeUnreferencedFiles,
			services.Auth.PurgeExpiredCredentials,
			deps.Limiter.PurgeExpiredWindows,
		},
		PurgeInterval: purgeInterval,
		Logger:        deps.Logger,
	}
	return &App{Services: services, Router: router, Jobs: jobs, redisClient: redisClient, publisher: publisher}, nil
}
