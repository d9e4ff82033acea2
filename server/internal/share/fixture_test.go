package share_test

import (
	"net/http"
	"testing"

	"stowmap/server/api"
	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/plan"
)

// fixture is a Premium owner with one unit, and a Free user who has no share yet.
type fixture struct {
	server     *apptest.Server
	owner      *apptest.Client
	invitee    *apptest.Client
	unit       apptest.Change
	unitID     string
	sharesPath string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.StartServer(t)
	owner, unit := server.SignIn(t, "owner@example.test", plan.Premium), apptest.BuildUnit("Unit 214")
	owner.ApplyChanges(t, unit)
	return fixture{
		server:     server,
		owner:      owner,
		invitee:    server.SignIn(t, "invitee@example.test", plan.Free),
		unit:       unit,
		unitID:     unit.RecordID,
		sharesPath: "/units/" + unit.RecordID + "/shares",
	}
}

func (f fixture) inviteViewer(t *testing.T, email string) apptest.Response {
	t.Helper()
	return f.owner.Call(t, http.MethodPost, f.sharesPath, apptest.Object{"email": email, "access": "view"})
}

func (f fixture) listShares(t *testing.T, client *apptest.Client) api.ShareList {
	t.Helper()
	return apptest.DecodeBody[api.ShareList](t, client.Call(t, http.MethodGet, f.sharesPath, nil), http.StatusOK)
}

func listInvitations(t *testing.T, client *apptest.Client) []api.Invitation {
	t.Helper()
	response := client.Call(t, http.MethodGet, "/invitations", nil)
	return apptest.DecodeBody[api.ListInvitations200JSONResponse](t, response, http.StatusOK).Invitations
}
