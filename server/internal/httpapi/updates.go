package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"stowmap/server/internal/realtime"
)

// subscribeToUpdates replaces the request timeout with the remaining lifetime of the access token.
func (s *server) subscribeToUpdates(c *gin.Context) error {
	caller, accessToken := mustGetCaller(c), readAccessToken(c)
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), caller.RemainingLifetime)
	defer cancel()
	// The handshake bypasses Gin, which would report 200 to the log.
	c.Status(http.StatusSwitchingProtocols)
	return s.Hub.ServeSocket(ctx, c.Writer, c.Request, realtime.Subscriber{
		UserID: caller.UserID,
		CheckSession: func(ctx context.Context) error {
			_, err := s.Auth.Authenticate(ctx, accessToken)
			return err
		},
	})
}
