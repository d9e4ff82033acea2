package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
)

// subscribeToUpdates replaces the request timeout with the remaining lifetime of the access token.
func (s *server) subscribeToUpdates(c *gin.Context) error {
	caller := mustGetCaller(c)
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), caller.RemainingLifetime)
	defer cancel()
	// The handshake bypasses Gin, which would report 200 to the log.
	c.Status(http.StatusSwitchingProtocols)
	return s.Hub.ServeSocket(ctx, c.Writer, c.Request, caller.UserID)
}
