package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/auth"
)

// Keys of the values that middleware stores in the Gin context.
const (
	callerKey = "stowmap/caller"
	clientKey = "stowmap/client"
	errorKey  = "stowmap/error"
)

// MaxRequestDuration is the timeout of the slowest requests: a photo transfer on a weak
// connection, and a push that changes a unit of 100,000 items.
const MaxRequestDuration = 2 * time.Minute

type requestLimits struct {
	bodyBytes int64
	timeout   time.Duration
}

var (
	defaultLimits = requestLimits{bodyBytes: 64 << 10, timeout: 30 * time.Second}
	// The binary sizes leave room for the envelope around a 1 MB batch and a 10 MB photo.
	limitsByRoute = map[string]requestLimits{
		pushRoute:  {bodyBytes: 1 << 20, timeout: MaxRequestDuration},
		photoRoute: {bodyBytes: 10 << 20, timeout: MaxRequestDuration},
	}
)

func limitRequest(c *gin.Context) {
	limits, ok := limitsByRoute[c.FullPath()]
	if !ok {
		limits = defaultLimits
	}
	if c.Request.ContentLength > limits.bodyBytes {
		writeError(c, &http.MaxBytesError{Limit: limits.bodyBytes})
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), limits.timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limits.bodyBytes)
	c.Next()
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// logRequest logs the route's pattern and never the URL, headers or body, which hold codes, tokens
// and inventory text.
func (s *server) logRequest(c *gin.Context) {
	ctx, startTime := c.Request.Context(), time.Now()
	c.Next()

	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
	}
	if caller, ok := c.Value(callerKey).(auth.Caller); ok {
		attributes = append(attributes, slog.String("user_id", caller.UserID.String()))
	}
	if appErr, ok := c.Value(errorKey).(*apperror.Error); ok {
		attributes = append(attributes, slog.String("error_code", string(appErr.Code)))
		if appErr.Cause != nil {
			attributes = append(attributes, slog.Any("error", appErr.Cause))
		}
	}
	level := slog.LevelInfo
	isClientConnected := ctx.Err() == nil
	if c.Writer.Status() >= http.StatusInternalServerError && isClientConnected {
		level = slog.LevelError
	}
	s.Logger.LogAttrs(ctx, level, "request", attributes...)
}
