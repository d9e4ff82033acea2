package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/apperror"
)

var publicRoutes = []string{
	"GET /healthz",
	"GET /readyz",
	"GET /auth/providers",
	"POST /auth/code/request",
	"POST /auth/code/verify",
	"POST /auth/identity",
	"POST /auth/refresh",
	"POST /auth/sign-out",
}

type protectedRoute struct {
	route string
	body  any
	// isList marks a route that omits what the caller may not see, and does not fail.
	isList   bool
	expected outcomes
}

var allowedForAll = outcomes{allowed, allowed, allowed, allowed, allowed, allowed}

const invalidReceipt = string(apperror.InvalidReceipt)

// The outcomes are for: owner, editor, viewer, invited, revoked, non-member.
var protectedRoutes = []protectedRoute{
	{route: "GET /account", expected: allowedForAll},
	{route: "PATCH /account", body: apptest.Object{"historyEnabled": false}, expected: allowedForAll},
	{route: "DELETE /account", expected: allowedForAll},
	{
		route: "POST /account/entitlement", body: apptest.Object{"receipt": "receipt"},
		expected: outcomes{invalidReceipt, invalidReceipt, invalidReceipt, invalidReceipt, invalidReceipt, invalidReceipt},
	},

	// Access is decided per change (see TestChangeAccessByRole) and per WebSocket message.
	{route: "POST /sync/push", expected: allowedForAll},
	{route: "GET /sync/updates", expected: allowedForAll},
	{route: "GET /sync/pull", isList: true, expected: outcomes{allowed, allowed, allowed, filtered, filtered, filtered}},

	{route: "GET /photos/:id", expected: outcomes{allowed, allowed, allowed, notFound, revoked, notFound}},
	{route: "PUT /photos/:id", expected: outcomes{allowed, allowed, forbidden, notFound, revoked, notFound}},

	{route: "GET /units/:id/shares", expected: outcomes{allowed, allowed, allowed, notFound, revoked, notFound}},
	{route: "DELETE /units/:id/shares", expected: outcomes{notFound, allowed, allowed, notFound, revoked, notFound}},
	{
		route: "POST /units/:id/shares", body: apptest.Object{"email": "new@example.test", "access": "view"},
		expected: outcomes{allowed, forbidden, forbidden, notFound, revoked, notFound},
	},
	{
		route: "PATCH /units/:id/shares/:shareId", body: apptest.Object{"access": "edit"},
		expected: outcomes{allowed, forbidden, forbidden, notFound, revoked, notFound},
	},
	{route: "DELETE /units/:id/shares/:shareId", expected: outcomes{allowed, forbidden, forbidden, notFound, revoked, notFound}},

	{route: "GET /invitations", isList: true, expected: outcomes{filtered, filtered, filtered, allowed, filtered, filtered}},
	{route: "POST /invitations/:id/accept", expected: outcomes{notFound, allowed, allowed, allowed, notFound, notFound}},
	{route: "POST /invitations/:id/decline", expected: outcomes{notFound, notFound, notFound, allowed, allowed, notFound}},

	{route: "GET /history", isList: true, expected: outcomes{allowed, filtered, filtered, filtered, filtered, filtered}},
	{route: "GET /history/:id", expected: outcomes{allowed, notFound, notFound, notFound, notFound, notFound}},
}

// sendRequest calls the route as the scenario's caller, with the ids of the scenario's resources.
func (r protectedRoute) sendRequest(t *testing.T, s *accessScenario) apptest.Response {
	t.Helper()
	body := r.body
	switch r.route {
	case "GET /sync/updates":
		_, response := s.caller.DialSocket(t)
		return response
	case "POST /sync/push":
		body = s.caller.BuildBatch(s.item.BuildEdit("quantity", 1, 2))
	case "PUT /photos/:id":
		body = s.upload.Body
	}
	method, pattern, _ := strings.Cut(r.route, " ")
	path := strings.NewReplacer(
		"/photos/:id", "/photos/"+s.photo.RecordID,
		"/units/:id", "/units/"+s.unit.RecordID,
		"/invitations/:id", "/invitations/"+s.callerShareID,
		"/history/:id", "/history/"+s.historyEntryID,
		":shareId", s.otherShareID,
	).Replace(pattern)
	return s.caller.Call(t, method, path, body)
}

func (r protectedRoute) observeOutcome(t *testing.T, s *accessScenario) string {
	t.Helper()
	switch response := r.sendRequest(t, s); {
	case response.Status >= http.StatusBadRequest:
		return string(response.ErrorCode())
	case r.isList && !strings.Contains(string(response.Body), scenarioUnitName):
		return filtered
	default:
		return allowed
	}
}

func TestAccessTablesCoverEveryRoute(t *testing.T) {
	t.Parallel()
	coveredRoutes := slices.Clone(publicRoutes)
	for _, protected := range protectedRoutes {
		coveredRoutes = append(coveredRoutes, protected.route)
	}

	var registeredRoutes []string
	for _, registered := range apptest.StartServer(t).Router.Routes() {
		registeredRoutes = append(registeredRoutes, registered.Method+" "+registered.Path)
	}

	assert.ElementsMatch(t, registeredRoutes, coveredRoutes)
}

func TestProtectedRoutesRequireValidToken(t *testing.T) {
	t.Parallel()
	scenario := newAccessScenario(t, apptest.StartServer(t), roleOwner)

	for name, token := range map[string]string{"no token": "", "refresh token": scenario.caller.RefreshToken} {
		scenario.caller.AccessToken = token
		for _, protected := range protectedRoutes {
			response := protected.sendRequest(t, scenario)

			assert.Equal(t, http.StatusUnauthorized, response.Status, "%s with %s", protected.route, name)
			assert.Equal(t, apperror.Unauthorized, response.ErrorCode(), "%s with %s", protected.route, name)
		}
	}
}

func TestRouteAccessByRole(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, protected := range protectedRoutes {
		assertOutcomes(t, server, protected.route, protected.expected, protected.observeOutcome)
	}
}
