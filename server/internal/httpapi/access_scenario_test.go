package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

// role is the relation of a caller to the unit of an accessScenario.
type role string

const (
	roleOwner     role = "owner"
	roleEditor    role = "editor"
	roleViewer    role = "viewer"
	roleInvited   role = "invited"
	roleRevoked   role = "revoked"
	roleNonMember role = "non-member"
)

var roles = [...]role{roleOwner, roleEditor, roleViewer, roleInvited, roleRevoked, roleNonMember}

// outcomes holds the expected outcome for each of roles, in the same order.
type outcomes [len(roles)]string

// An outcome is allowed, filtered, an error code, or the reason for rejecting a change.
const (
	allowed = "allowed"
	// filtered is a successful response that holds nothing of the unit.
	filtered  = "filtered"
	forbidden = "forbidden"
	notFound  = "not_found"
	revoked   = "share_revoked"
)

const scenarioUnitName = "Shared unit"

// accessScenario is a filled unit with history, and a caller in one role. All accounts are on
// Premium, so that no plan check hides a missing access check.
type accessScenario struct {
	owner, caller *apptest.Client

	unit, area, container, item, deletedItem, photo apptest.Change

	upload         apptest.Upload
	unsharedUnitID string
	callerUnitID   string
	callerItem     apptest.Change
	historyEntryID string
	otherShareID   string
	// callerShareID is otherShareID for a caller who has no share.
	callerShareID string
}

func newAccessScenario(t *testing.T, server *apptest.Server, callerRole role) *accessScenario {
	t.Helper()
	s := &accessScenario{owner: server.SignIn(t, uuid.NewString()+"@example.test", plan.Premium)}
	s.createInventory(t)
	require.NoError(t, server.DB.Raw("SELECT id FROM history_entries WHERE record_id = ?", s.unit.RecordID).Row().Scan(&s.historyEntryID))
	s.otherShareID = s.owner.CreateInvitation(t, s.unit.RecordID, "other@example.test", share.AccessView).ID.String()

	s.caller = s.owner
	if callerRole != roleOwner {
		s.caller = server.SignIn(t, uuid.NewString()+"@example.test", plan.Premium)
	}
	s.callerShareID = s.assignRole(t, callerRole)
	s.owner.ApplyChanges(t, s.deletedItem.BuildEdit("deleted", false, true))

	callerUnit := apptest.BuildUnit("Caller's unit")
	s.callerUnitID, s.callerItem = callerUnit.RecordID, apptest.BuildItem(callerUnit.RecordID, "Caller's item")
	s.caller.ApplyChanges(t, callerUnit, s.callerItem)
	return s
}

func (s *accessScenario) createInventory(t *testing.T) {
	t.Helper()
	unsharedUnit := apptest.BuildUnit("Unshared unit")
	s.unsharedUnitID = unsharedUnit.RecordID
	s.upload = apptest.BuildUpload(t, 8)
	s.unit = apptest.BuildUnit(scenarioUnitName)
	s.area = apptest.BuildArea(s.unit.RecordID)
	s.container = apptest.BuildContainer(s.area.RecordID)
	s.item = apptest.BuildItem(s.container.RecordID, "Lamp")
	s.deletedItem = apptest.BuildItem(s.container.RecordID, "Rug")
	s.photo = apptest.BuildPhoto(s.item.RecordID, s.upload.File)

	s.owner.Call(t, http.MethodPatch, "/account", apptest.Object{"historyEnabled": true}).RequireStatus(t, http.StatusOK)
	s.owner.ApplyChanges(t, unsharedUnit, s.unit, s.area, s.container, s.item, s.deletedItem, s.photo)
	s.owner.ApplyChanges(t, s.unit.BuildEdit("gridFt", 1, 2))
	s.owner.Call(t, http.MethodPut, "/photos/"+s.photo.RecordID, s.upload.Body).RequireStatus(t, http.StatusNoContent)
}

func (s *accessScenario) assignRole(t *testing.T, callerRole role) (shareID string) {
	t.Helper()
	switch callerRole {
	case roleEditor:
		return s.owner.AddMember(t, s.unit.RecordID, s.caller, share.AccessEdit)
	case roleViewer:
		return s.owner.AddMember(t, s.unit.RecordID, s.caller, share.AccessView)
	case roleInvited:
		return s.owner.CreateInvitation(t, s.unit.RecordID, s.caller.Email, share.AccessEdit).ID.String()
	case roleRevoked:
		shareID = s.owner.AddMember(t, s.unit.RecordID, s.caller, share.AccessEdit)
		s.owner.RevokeShare(t, s.unit.RecordID, shareID)
		return shareID
	default:
		return s.otherShareID
	}
}

// readOwnerState returns everything that a refused request must leave unchanged.
func (s *accessScenario) readOwnerState(t *testing.T) []any {
	t.Helper()
	shares := s.owner.Call(t, http.MethodGet, "/units/"+s.unit.RecordID+"/shares", nil)
	return []any{s.owner.PullRecords(t), string(shares.Body)}
}

// assertOutcomes runs act once for each role, in a new scenario.
func assertOutcomes(t *testing.T, server *apptest.Server, name string, expected outcomes, act func(*testing.T, *accessScenario) string) {
	t.Helper()
	for index, callerRole := range roles {
		t.Run(name+" as "+string(callerRole), func(t *testing.T) {
			scenario := newAccessScenario(t, server, callerRole)
			stateBefore := scenario.readOwnerState(t)

			require.Equal(t, expected[index], act(t, scenario))
			if expected[index] != allowed {
				require.Equal(t, stateBefore, scenario.readOwnerState(t))
			}
		})
	}
}
