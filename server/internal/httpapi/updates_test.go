package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/auth"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/realtime"
	"stowmap/server/internal/share"
)

// drainUpdates returns the messages sent to the client so far. Messages arrive in order, so it
// causes one more and reads up to that sentinel.
func drainUpdates(t *testing.T, client *apptest.Client, socket apptest.Socket) []apptest.Object {
	t.Helper()
	sentinelUnitID := client.CreateUnit(t)
	var messages []apptest.Object
	for message := socket.ReadUpdate(t); message["unitId"] != sentinelUnitID; message = socket.ReadUpdate(t) {
		messages = append(messages, message)
	}
	return messages
}

func TestUnitUpdatesByRole(t *testing.T) {
	t.Parallel()
	expected := outcomes{allowed, allowed, allowed, filtered, filtered, filtered}
	server := apptest.StartServer(t)

	for index, callerRole := range roles {
		t.Run(string(callerRole), func(t *testing.T) {
			s := newAccessScenario(t, server, callerRole)
			socket := s.caller.OpenSocket(t)
			drainUpdates(t, s.caller, socket)

			s.owner.ApplyChanges(t, s.item.BuildEdit("quantity", 1, 2))

			var expectedMessages []apptest.Object
			if expected[index] == allowed {
				expectedMessages = []apptest.Object{{"unitId": s.unit.RecordID}}
			}
			assert.Equal(t, expectedMessages, drainUpdates(t, s.caller, socket))
		})
	}
}

func TestRevocationIsLastUpdateOnOpenSocket(t *testing.T) {
	t.Parallel()
	s := newAccessScenario(t, apptest.StartServer(t), roleViewer)
	socket := s.caller.OpenSocket(t)
	drainUpdates(t, s.caller, socket)

	s.owner.RevokeShare(t, s.unit.RecordID, s.callerShareID)
	assert.Contains(t, drainUpdates(t, s.caller, socket), apptest.Object{"unitId": s.unit.RecordID})

	s.owner.ApplyChanges(t, s.item.BuildEdit("quantity", 1, 2))
	assert.Empty(t, drainUpdates(t, s.caller, socket))
}

func TestInvitationSendsAccountUpdate(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	owner, invitee := server.SignIn(t, "owner@example.test", plan.Premium), server.SignIn(t, "ada@example.test", plan.Free)
	socket := invitee.OpenSocket(t)

	owner.CreateInvitation(t, owner.CreateUnit(t), invitee.Email, share.AccessView)

	assert.Equal(t, apptest.Object{}, socket.ReadUpdate(t))
}

func TestHandshakeSelectsSubprotocolAndNotToken(t *testing.T) {
	t.Parallel()
	socket := apptest.StartServer(t).SignIn(t, "ada@example.test", plan.Free).OpenSocket(t)

	assert.Equal(t, "stowmap", socket.Subprotocol())
}

func TestSocketClosesWhenAccessTokenExpires(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn(t, "ada@example.test", plan.Free)
	server.Clock.Advance(auth.AccessTokenLifetime - time.Millisecond)

	_, _, err := client.OpenSocket(t).ReadMessage()

	assert.Equal(t, &websocket.CloseError{Code: websocket.CloseNormalClosure}, err)
}

func TestSignOutEndsUnitUpdatesOfThatSessionOnly(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	phone, tablet := server.SignIn(t, "ada@example.test", plan.Free), server.SignIn(t, "ada@example.test", plan.Free)
	phoneSocket, tabletSocket := phone.OpenSocket(t), tablet.OpenSocket(t)

	require.NoError(t, server.Auth.SignOut(t.Context(), phone.RefreshToken))
	unitID := tablet.CreateUnit(t)

	_, _, err := phoneSocket.ReadMessage()
	assert.Equal(t, &websocket.CloseError{Code: websocket.CloseNormalClosure}, err)
	assert.Equal(t, unitID, tabletSocket.ReadUnitID(t))
}

func TestAccountDeletionSendsAccountUpdate(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn(t, "ada@example.test", plan.Free)
	socket := client.OpenSocket(t)

	client.Call(t, http.MethodDelete, "/account", nil).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, apptest.Object{}, socket.ReadUpdate(t))
}

func TestSocketClosesOnOversizedMessage(t *testing.T) {
	t.Parallel()
	socket := apptest.StartServer(t).SignIn(t, "ada@example.test", plan.Free).OpenSocket(t)

	require.NoError(t, socket.WriteMessage(websocket.BinaryMessage, make([]byte, 1000)))

	_, _, err := socket.ReadMessage()
	assert.Equal(t, &websocket.CloseError{Code: websocket.CloseMessageTooBig}, err)
}

func TestSocketsAreLimitedPerUser(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn(t, "ada@example.test", plan.Free)
	for range realtime.MaxSocketsPerUser {
		client.OpenSocket(t)
	}

	_, response := client.DialSocket(t)

	assert.Equal(t, apperror.RateLimited, response.ErrorCode())
}

func TestUpdatesRouteRefusesPlainRequest(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn(t, "ada@example.test", plan.Free)

	assert.Equal(t, apperror.InvalidRequest, client.Call(t, http.MethodGet, "/sync/updates", nil).ErrorCode())
}
