//go:build unix

package systemtest

import (
	"net/http"
	"net/textproto"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/api"
	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/redistest"
)

func readPlan(t *testing.T, client *apptest.Client) api.Plan {
	t.Helper()
	return apptest.DecodeBody[api.User](t, client.Call(t, http.MethodGet, "/account", nil), http.StatusOK).Plan
}

func TestBinaryMigratesEmptyDatabaseAndServesSignInAndSync(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	client := s.signIn(t, s.startInstance(t), ownerEmail)

	unitID := client.CreateUnit(t)

	assert.Equal(t, "Unit 214", client.PullRecords(t)[unitID]["name"])
}

func TestServeRefusesWeakSecret(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	s.tokenSecret = "secret"

	server := startProcess(t, s.buildServerCommand("serve"), syscall.SIGKILL)

	assert.Equal(t, 1, server.waitForExit(t))
	assert.Contains(t, server.log.String(), "TOKEN_SECRET")
}

func TestProductionServerHasNoDevelopmentStandIn(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	client := s.signIn(t, s.startInstance(t), ownerEmail)

	for _, test := range []struct {
		path     string
		body     apptest.Object
		expected apperror.Code
	}{
		{"/account/entitlement", apptest.Object{"receipt": "fake-receipt:premium"}, apperror.InvalidReceipt},
		{"/auth/identity", apptest.Object{"provider": "apple", "idToken": "fake-id-token:" + ownerEmail}, apperror.ProviderNotConfigured},
		{"/dev/set-plan", apptest.Object{"email": ownerEmail, "plan": "premium"}, apperror.NotFound},
	} {
		assert.Equal(t, test.expected, client.Call(t, http.MethodPost, test.path, test.body).ErrorCode(), test.path)
	}
	assert.Equal(t, api.PlanFree, readPlan(t, client))
}

func TestSetPlanReachesConnectedDevice(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	client := s.signIn(t, s.startInstance(t), ownerEmail)
	redistest.WaitForSubscribers(t, s.redisConfig, 1)
	socket := client.OpenSocket(t)

	s.runServerCommand(t, "set-plan", "Owner@Example.test", "plus")

	assert.Equal(t, apptest.Object{}, socket.ReadUpdate(t))
	assert.Equal(t, api.PlanPlus, readPlan(t, client))
}

func TestSetPlanNamesInvalidArgument(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	s.runServerCommand(t, "migrate")

	for planName, expectedMessage := range map[string]string{
		"plus": "owner@example.test: user does not exist",
		"gold": `plan "gold" is not one of free, plus, premium`,
	} {
		output, err := s.buildServerCommand("set-plan", ownerEmail, planName).CombinedOutput()

		assert.Error(t, err)
		assert.Contains(t, string(output), expectedMessage)
	}
}

func TestRotateEpochInvalidatesPreviousEpoch(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	client := s.signIn(t, s.startInstance(t), ownerEmail)
	page := apptest.DecodeBody[apptest.Object](t, client.Call(t, http.MethodGet, "/sync/pull", nil), http.StatusOK)
	batch := client.BuildBatch(apptest.BuildUnit("Garage"))
	batch["databaseEpoch"] = page["databaseEpoch"]

	s.runServerCommand(t, "rotate-epoch")

	assert.Equal(t, apperror.DatabaseEpochChanged, client.Call(t, http.MethodPost, "/sync/push", batch).ErrorCode())
}

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	t.Parallel()
	const body = `{"email": "owner@example.test"}`
	server := startStack(t).startInstance(t)
	conn, err := textproto.Dial("tcp", strings.TrimPrefix(server.url, "http://"))
	require.NoError(t, err)
	defer conn.Close()
	// The server sends 100 Continue once the handler reads the body.
	require.NoError(t, conn.PrintfLine(
		"POST /auth/code/request HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\nContent-Length: %d\r\n", len(body)))
	require.Equal(t, http.StatusContinue, readStatus(t, conn))

	require.NoError(t, server.cmd.Process.Signal(syscall.SIGTERM))
	server.waitForLog(t, "shutting down")
	require.NoError(t, conn.PrintfLine(body))

	assert.Equal(t, http.StatusNoContent, readStatus(t, conn))
	assert.Zero(t, server.waitForExit(t))
}

func readStatus(t *testing.T, conn *textproto.Conn) int {
	t.Helper()
	response, err := http.ReadResponse(conn.R, nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}
