package httpapi

import (
	"context"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"stowmap/server/internal/auth"
	"stowmap/server/internal/realtime"
)

// ipv6SubscriberBits is the prefix length that one IPv6 subscriber controls.
const ipv6SubscriberBits = 64

// authenticateRequest requires an access token on every route that is not explicitly public.
func (s *server) authenticateRequest(c *gin.Context) {
	if isPublicRoute(c.FullPath()) {
		c.Set(clientKey, c.ClientIP())
		return
	}
	caller, err := s.Auth.Authenticate(c.Request.Context(), readAccessToken(c))
	if err != nil {
		writeError(c, err)
		return
	}
	c.Set(callerKey, caller)
}

// isPublicRoute is also true of the empty route, which Gin reports for an unknown path.
func isPublicRoute(route string) bool {
	return route == "" || route == "/healthz" || route == "/readyz" || strings.HasPrefix(route, "/auth/")
}

// readAccessToken also reads the subprotocol list, the only header that the WebSocket API can set.
func readAccessToken(c *gin.Context) string {
	if c.FullPath() == updatesRoute {
		if protocols := websocket.Subprotocols(c.Request); len(protocols) == 2 && protocols[0] == realtime.Subprotocol {
			return protocols[1]
		}
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// mustGetCaller panics on a public route.
func mustGetCaller(ctx context.Context) auth.Caller {
	return ctx.Value(callerKey).(auth.Caller)
}

// callerID returns the id of the authenticated user.
func callerID(ctx context.Context) uuid.UUID {
	return mustGetCaller(ctx).UserID
}

// identifyClient returns the rate limit subject of a request to a public route: its IPv4 address
// or its IPv6 subscriber prefix.
func identifyClient(ctx context.Context) string {
	clientIP := ctx.Value(clientKey).(string)
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}
