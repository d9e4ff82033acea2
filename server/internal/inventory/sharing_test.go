package inventory_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

func TestMemberNeverReceivesWhatWasDeletedBeforeTheShare(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Delete(s.Container)

	member := s.addMember(t, share.AccessEdit)

	assert.ElementsMatch(t, inventorytest.CollectIDs(s.Unit, s.Area), member.PullIDs())
}

func TestPushDoesNotReachWhatWasDeletedBeforeTheShare(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Delete(s.Container)
	member := s.addMember(t, share.AccessEdit)

	results := member.PushAll(
		s.Container.Undelete(), s.Item.MoveTo(s.Unit), s.Item.Create(), inventorytest.NewItem(s.Container).Create(),
	)

	for _, result := range results {
		assert.Equal(t, inventory.ReasonNotFound, result.Reason)
		assert.Nil(t, result.Record)
	}
}

func TestMemberReceivesADeleteMadeDuringTheShare(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	member := s.addMember(t, share.AccessView)

	s.phone.Delete(s.Container)

	assert.Equal(t, true, member.PullRecord(s.Container)["deleted"])
}

func TestUndeleteRevealsOnlyTheLiveSubtreeToAMember(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Delete(s.Photo)
	s.phone.Delete(s.Container)
	member := s.addMember(t, share.AccessView)
	member.Pull()

	s.phone.Apply(s.Container.Undelete())

	assert.ElementsMatch(t, inventorytest.CollectIDs(s.Unit, s.Area, s.Container, s.Item), member.PullIDs())
}

func TestMoveOutOfADeletedParentRevealsTheSubtreeToAMember(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Delete(s.Container)
	member := s.addMember(t, share.AccessView)
	member.Pull()

	s.tablet.Apply(s.Item.MoveTo(s.Area))

	assert.ElementsMatch(t, inventorytest.CollectIDs(s.Unit, s.Area, s.Item, s.Photo), member.PullIDs())
}

func TestRecordDeletedInAPrivateUnitStaysHiddenWhenItsParentMovesIn(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	member := s.addMember(t, share.AccessView)
	member.Pull()
	private := s.phone.CreateBranch()
	s.phone.Delete(private.Item)

	s.phone.Apply(private.Container.MoveTo(s.Unit))

	assert.Equal(t, []uuid.UUID{private.Container.ID}, collectRecordIDs(member.Pull()))
}

func TestNewShareRemovesWhatWasDeletedSinceTheLastOne(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	member := s.addMember(t, share.AccessView)
	member.Pull()
	s.phone.RevokeShares(s.Unit)
	s.phone.Delete(s.Container)

	s.phone.Share(s.Unit, member, share.AccessView)

	assert.ElementsMatch(t, inventorytest.CollectIDs(s.Unit, s.Area), member.PullIDs())
}

func TestEditorCannotMoveRecordsBetweenAccounts(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	editor := s.addMember(t, share.AccessEdit)
	own := editor.CreateBranch()

	results := editor.PushAll(s.Item.MoveTo(own.Unit), own.Item.MoveTo(s.Unit))

	assert.Equal(t, []string{"forbidden", "forbidden"}, describeOutcomes(results))
}

func TestShareGrantsNothingInTheOwnersOtherUnits(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	private := s.phone.CreateBranch()
	editor := s.addMember(t, share.AccessEdit)

	results := editor.PushAll(private.Item.Set("quantity", 2), private.Item.MoveTo(s.Unit), s.Item.MoveTo(private.Unit))

	assert.Equal(t, []string{"not_found", "not_found", "not_found"}, describeOutcomes(results))
	assert.ElementsMatch(t, inventorytest.CollectIDs(s.Drafts()...), editor.PullIDs())
}

func TestForeignRecordsGetTheSameResultsAsMissingRecords(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	foreign := inventorytest.NewBranch()
	changes := []inventory.Change{
		foreign.Item.Set("quantity", 2),
		foreign.Item.Set("quantity", -1),
		foreign.Item.Discard("notes", "Lost"),
		foreign.Unit.Delete(0),
		inventorytest.NewItem(foreign.Container).Create(),
		inventorytest.NewItem(foreign.Photo).Create(),
		s.Item.MoveTo(foreign.Container),
	}
	resultsWhileMissing := s.phone.PushAll(changes...)

	s.CreateUser(t, plan.Free).Create(foreign.Drafts()...)

	assert.Equal(t, resultsWhileMissing, s.phone.PushAll(changes...))
}

func TestCreateWithAForeignIDNeitherReadsNorOverwritesIt(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	result := s.CreateUser(t, plan.Free).Push(s.Unit.With("name", "Mine").Create())

	assert.Equal(t, inventory.ReasonNotFound, result.Reason)
	assert.Nil(t, result.Record)
	assert.Equal(t, "Garage", s.tablet.PullRecord(s.Unit)["name"])
}

func TestQRTokenOfAnotherAccountDoesNotCollide(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	foreign := s.CreateUser(t, plan.Free).CreateBranch()

	result := s.phone.Push(inventorytest.NewContainer(s.Unit).With("qrToken", foreign.Container.Values["qrToken"]).Create())

	assert.Equal(t, inventory.StatusApplied, result.Status)
}

func TestCursorOfAnotherAccountGrantsNothing(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	nonMember := s.CreateUser(t, plan.Free)
	expectedPage := nonMember.Pull()

	nonMember.Cursor = s.tablet.PullPage(1).Cursor

	assert.Equal(t, expectedPage, nonMember.Pull())
}
