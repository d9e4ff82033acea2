// Package httpapi implements api/openapi.yaml on Gin. A handler converts the request, calls one
// service and converts the result; writeError maps every error to its HTTP status.
package httpapi

import (
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"stowmap/server/api"
	"stowmap/server/internal/account"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/auth"
	"stowmap/server/internal/history"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/photo"
	"stowmap/server/internal/realtime"
	"stowmap/server/internal/share"
)

const (
	pushRoute    = "/sync/push"
	updatesRoute = "/sync/updates"
	photoRoute   = "/photos/:id"

	// maxMultipartMemoryBytes is the size above which an upload is buffered in a temporary file.
	maxMultipartMemoryBytes = 1 << 20
)

// Services are the dependencies of the handlers. All fields are required.
type Services struct {
	DB             *gorm.DB
	Logger         *slog.Logger
	Auth           *auth.Service
	Accounts       *account.Service
	AccountDeleter *account.Deleter
	Shares         *share.Service
	Inventory      *inventory.Service
	History        *history.Service
	Photos         *photo.Service
	Hub            *realtime.Hub
}

// server implements api.StrictServerInterface.
type server struct {
	Services
}

// Gin's mode is global state, and its debug mode prints to standard output.
func init() { gin.SetMode(gin.ReleaseMode) }

// NewRouter returns the API's handler. X-Forwarded-For counts only in requests from
// trustedProxies, which are IP addresses or CIDR ranges.
func NewRouter(services Services, trustedProxies []string) (*gin.Engine, error) {
	router := gin.New()
	router.ContextWithFallback = true
	router.MaxMultipartMemory = maxMultipartMemoryBytes
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	s := &server{Services: services}
	router.Use(s.logRequest, recoverPanic, setDefaultHeaders, limitRequest, s.authenticateRequest)
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.Errorf(apperror.NotFound, "route does not exist")) })
	router.GET(updatesRoute, adaptHandler(s.subscribeToUpdates))
	router.PUT(photoRoute, adaptHandler(s.uploadPhoto))

	handlers := api.NewStrictHandlerWithOptions(s, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(router, handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
	return router, nil
}

// adaptHandler adapts the handler of an operation that is excluded from the strict server.
func adaptHandler(handle func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handle(c); err != nil {
			writeError(c, err)
		}
	}
}

// copyContext gives each handler a context that outlives the request. Gin reuses its own as soon
// as the handler returns, while goroutines of database/sql may still read it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
