package share_test

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/api"
	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/mail"
	"stowmap/server/internal/mail/mailtest"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

func TestInvitationWaitsForPersonWithoutAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	created := f.owner.CreateInvitation(t, f.unitID, " New@Example.test ", share.AccessEdit)

	invitations := listInvitations(t, f.server.SignIn(t, "new@example.test", plan.Free))

	expected := api.Invitation{ID: created.ID, UnitName: "Unit 214", OwnerEmail: f.owner.Email, Access: api.ShareAccessEdit}
	assert.Equal(t, []api.Invitation{expected}, invitations)
}

func TestInvitationMailNamesOwnerAndUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.inviteViewer(t, "new@example.test").RequireStatus(t, http.StatusCreated)

	assert.Contains(t, f.server.SMTP.WaitForMessage(t, "new@example.test").Body, "owner@example.test invited you to “Unit 214”")
}

func TestWithdrawnInvitationIsNotMailed(t *testing.T) {
	t.Parallel()
	f, smtp := newFixture(t), mailtest.StartServer(t)
	sender, err := mail.NewSender(smtp.Config())
	require.NoError(t, err)
	outbox := share.Outbox{DB: f.server.DB, Mail: sender}
	created := f.owner.CreateInvitation(t, f.unitID, f.invitee.Email, share.AccessView)
	f.owner.RevokeShare(t, f.unitID, created.ID.String())

	require.NoError(t, outbox.SendInvitationMail(t.Context(), created.ID))

	assert.Empty(t, smtp.ListMessages(f.invitee.Email))
}

func TestInvalidInviteeGetsSpecificCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.owner.AddMember(t, f.unitID, f.invitee, share.AccessView)
	f.inviteViewer(t, "pending@example.test").RequireStatus(t, http.StatusCreated)

	for email, expected := range map[string]apperror.Code{
		"Owner@example.test":   apperror.SelfInvitation,
		"Invitee@example.test": apperror.AlreadyMember,
		"Pending@example.test": apperror.AlreadyInvited,
		"not an address":       apperror.InvalidEmail,
	} {
		assert.Equal(t, expected, f.inviteViewer(t, email).ErrorCode(), email)
	}
}

func TestUnknownAccessIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.owner.Call(t, http.MethodPost, f.sharesPath, apptest.Object{"email": f.invitee.Email, "access": "owner"})

	assert.Equal(t, apperror.InvalidRequest, response.ErrorCode())
}

func TestInvitingRequiresPremium(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, err := f.server.Accounts.SetPlan(t.Context(), f.owner.UserID, plan.Plus)
	require.NoError(t, err)

	assert.Equal(t, apperror.PlanRequired, f.inviteViewer(t, f.invitee.Email).ErrorCode())
}

func TestDeletedUnitHasNoInvitations(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.inviteViewer(t, f.invitee.Email).RequireStatus(t, http.StatusCreated)

	f.owner.ApplyChanges(t, f.unit.BuildEdit("deleted", false, true))

	assert.Empty(t, listInvitations(t, f.invitee))
	assert.Equal(t, apperror.NotFound, f.inviteViewer(t, "new@example.test").ErrorCode())
}

func TestFivePersonLimitHoldsUnderParallelInvitations(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.owner.AddMember(t, f.unitID, f.invitee, share.AccessView)

	var refusalCount atomic.Int64
	var requests sync.WaitGroup
	for index := range 20 {
		requests.Go(func() {
			body := apptest.Object{"email": fmt.Sprintf("user%d@example.test", index), "access": "view"}
			response, err := f.owner.Send(t.Context(), http.MethodPost, f.sharesPath, body)
			if assert.NoError(t, err) && response.ErrorCode() == apperror.MemberLimit {
				refusalCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.Len(t, f.listShares(t, f.owner).Shares, 5)
	assert.EqualValues(t, 16, refusalCount.Load())
}

func TestRepeatedInvitationsToOneAddressAreRateLimited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 15 {
		created := f.owner.CreateInvitation(t, f.unitID, f.invitee.Email, share.AccessView)
		f.owner.RevokeShare(t, f.unitID, created.ID.String())
	}

	assert.Equal(t, apperror.RateLimited, f.inviteViewer(t, f.invitee.Email).ErrorCode())
}

func TestInvitationsOfOneOwnerAreRateLimited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index := range 100 {
		created := f.owner.CreateInvitation(t, f.unitID, fmt.Sprintf("user%d@example.test", index), share.AccessView)
		f.owner.RevokeShare(t, f.unitID, created.ID.String())
	}

	assert.Equal(t, apperror.RateLimited, f.inviteViewer(t, f.invitee.Email).ErrorCode())
}
