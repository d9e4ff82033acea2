package share_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/api"
	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

func (f fixture) answerInvitation(t *testing.T, shareID, answer string) apptest.Response {
	t.Helper()
	return f.invitee.Call(t, http.MethodPost, "/invitations/"+shareID+"/"+answer, nil)
}

func TestAcceptingMakesInviteeMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.owner.CreateInvitation(t, f.unitID, f.invitee.Email, share.AccessView)
	expected.Status, expected.MemberID = api.ShareStatusActive, &f.invitee.UserID

	f.answerInvitation(t, expected.ID.String(), "accept").RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, api.ShareList{OwnerEmail: f.owner.Email, Shares: []api.Share{expected}}, f.listShares(t, f.owner))
	assert.Empty(t, listInvitations(t, f.invitee))
}

func TestShareBeginsAtFirstAcceptance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	deletedBefore, deletedAfter := apptest.BuildItem(f.unitID, "Diary"), apptest.BuildItem(f.unitID, "Lamp")
	f.owner.ApplyChanges(t, deletedBefore, deletedAfter)
	shareID := f.owner.CreateInvitation(t, f.unitID, f.invitee.Email, share.AccessView).ID.String()

	for _, item := range []apptest.Change{deletedBefore, deletedAfter} {
		f.owner.ApplyChanges(t, item.BuildEdit("deleted", false, true))
		f.answerInvitation(t, shareID, "accept").RequireStatus(t, http.StatusNoContent)
	}

	records := f.invitee.PullRecords(t)
	assert.NotContains(t, records, deletedBefore.RecordID)
	assert.Contains(t, records, deletedAfter.RecordID)
}

func TestDeclinedInvitationCannotBeAccepted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	shareID := f.owner.CreateInvitation(t, f.unitID, f.invitee.Email, share.AccessView).ID.String()

	f.answerInvitation(t, shareID, "decline").RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, apperror.NotFound, f.answerInvitation(t, shareID, "accept").ErrorCode())
	assert.Empty(t, f.listShares(t, f.owner).Shares)
}

func TestMemberDoesNotSeeOpenInvitations(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.owner.AddMember(t, f.unitID, f.invitee, share.AccessEdit)
	f.inviteViewer(t, "pending@example.test").RequireStatus(t, http.StatusCreated)

	assert.Len(t, f.listShares(t, f.owner).Shares, 2)
	assert.Len(t, f.listShares(t, f.invitee).Shares, 1)
}

func TestAccessChangeAppliesToNextPush(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	shareID := f.owner.AddMember(t, f.unitID, f.invitee, share.AccessEdit)
	f.invitee.ApplyChanges(t, apptest.BuildItem(f.unitID, "Lamp"))

	response := f.owner.Call(t, http.MethodPatch, f.sharesPath+"/"+shareID, apptest.Object{"access": "view"})

	assert.Equal(t, api.ShareAccessView, apptest.DecodeBody[api.Share](t, response, http.StatusOK).Access)
	assert.Equal(t, inventory.ReasonForbidden, f.invitee.PushChanges(t, apptest.BuildItem(f.unitID, "Rug"))[0].Reason)
}

func TestLeavingEndsAccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.owner.AddMember(t, f.unitID, f.invitee, share.AccessEdit)

	f.invitee.Call(t, http.MethodDelete, f.sharesPath, nil).RequireStatus(t, http.StatusNoContent)

	assert.Empty(t, f.invitee.PullRecords(t))
	assert.Empty(t, f.listShares(t, f.owner).Shares)
}

func TestRevokedMemberCanBeInvitedAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.owner.RevokeShare(t, f.unitID, f.owner.AddMember(t, f.unitID, f.invitee, share.AccessEdit))

	f.owner.AddMember(t, f.unitID, f.invitee, share.AccessView)

	assert.Contains(t, f.invitee.PullRecords(t), f.unitID)
	assert.Len(t, f.listShares(t, f.invitee).Shares, 1)
}

func TestOwnerCanRemoveMemberAfterLeavingPremium(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	shareID := f.owner.AddMember(t, f.unitID, f.invitee, share.AccessEdit)
	_, err := f.server.Accounts.SetPlan(t.Context(), f.owner.UserID, plan.Free)
	require.NoError(t, err)
	require.Contains(t, f.invitee.PullRecords(t), f.unitID)

	f.owner.RevokeShare(t, f.unitID, shareID)

	assert.Empty(t, f.invitee.PullRecords(t))
}

func TestShareIsNotReachableThroughCallersOwnUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	shareID := f.owner.AddMember(t, f.unitID, f.invitee, share.AccessView)
	path := "/units/" + f.invitee.CreateUnit(t) + "/shares/" + shareID

	for _, method := range []string{http.MethodPatch, http.MethodDelete} {
		assert.Equal(t, apperror.NotFound, f.invitee.Call(t, method, path, apptest.Object{"access": "edit"}).ErrorCode(), method)
	}
}
