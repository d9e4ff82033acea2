package inventory_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/database"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

func TestPullReturnsOnlyWhatChangedAfterTheCursor(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.tablet.Apply(s.Item.Set("quantity", 2))

	assert.Equal(t, []uuid.UUID{s.Item.ID}, collectRecordIDs(s.phone.Pull()))
	assert.Empty(t, s.phone.Pull().Records)
}

func TestEmptyPageEncodesEmptyLists(t *testing.T) {
	t.Parallel()
	page := inventorytest.NewFixture(t).CreateUser(t, plan.Free).Pull()

	encoded, err := json.Marshal(page)

	require.NoError(t, err)
	assert.NotContains(t, string(encoded), "null")
}

func TestPagesSpanUnitsAndEndWithTheLastEntry(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	secondBranch := s.phone.CreateBranch()

	var hasMoreByPage []bool
	for range 5 {
		hasMoreByPage = append(hasMoreByPage, s.tablet.PullPage(2).HasMore)
	}

	assert.Equal(t, []bool{true, true, true, true, false}, hasMoreByPage)
	assert.Len(t, s.tablet.Records, len(s.Drafts())+len(secondBranch.Drafts()))
}

func TestPageHoldsAtMostTwoThousandEntries(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Create(inventorytest.NewChildren(2000, inventorytest.NewItem, s.Unit)...)

	assert.Len(t, s.tablet.PullPage(inventory.MaxPageEntries).Records, 2000)
	assert.Len(t, s.tablet.PullPage(inventory.MaxPageEntries).Records, len(s.Drafts()))
}

func TestPageOfLongNotesEndsEarly(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	newLongItem := func(parent inventorytest.Draft) inventorytest.Draft {
		return inventorytest.NewItem(parent).With("notes", strings.Repeat("📦", 10_000))
	}
	s.phone.Create(inventorytest.NewChildren(105, newLongItem, s.Unit)...)

	page := s.phone.PullPage(inventory.MaxPageEntries)

	assert.True(t, page.HasMore)
	assert.Len(t, page.Records, 100)
	assert.Len(t, s.phone.Pull().Records, 5)
}

func TestWriteBetweenPagesIsNotSkipped(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.tablet.PullPage(2)

	s.phone.Apply(s.Unit.Set("name", "Attic"))

	assert.Equal(t, "Attic", s.tablet.PullRecord(s.Unit)["name"])
}

func TestUnitVersionsListEveryVisibleUnitOnEveryPage(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	editor := s.addMember(t, share.AccessEdit)
	s.phone.Invite(s.Unit, s.CreateUser(t, plan.Free))
	s.addUnit()
	ownUnit := inventorytest.NewUnit()
	editor.Create(ownUnit)
	editor.Delete(ownUnit)

	expected := []inventory.UnitVersion{
		{
			UnitID: ownUnit.ID, Version: 2, Access: inventory.AccessOwner,
			OwnerID: editor.User.ID, OwnerEmail: editor.User.Email, OwnerPlan: plan.Free,
		},
		{
			UnitID: s.Unit.ID, Version: s.baseVersion + 1, Access: inventory.AccessEdit,
			OwnerID: s.phone.User.ID, OwnerEmail: s.phone.User.Email, OwnerPlan: plan.Premium,
			OwnerPhotoCount: 1, OwnerPhotoBytes: 100_000, MemberCount: 1,
		},
	}
	assert.ElementsMatch(t, expected, editor.PullPage(1).UnitVersions)
	assert.ElementsMatch(t, expected, editor.Pull().UnitVersions)
}

func TestMoveBetweenUnitsSendsTheOwnerCurrentRecords(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	attic := s.addUnit()
	s.phone.Pull()

	s.tablet.Apply(s.Container.MoveTo(attic))

	for hasMore := true; hasMore; {
		page := s.phone.PullPage(1)
		assert.Empty(t, page.Removals)
		hasMore = page.HasMore
	}
	for _, id := range inventorytest.CollectIDs(s.Container, s.Item, s.Photo) {
		assert.Equal(t, attic.ID.String(), s.phone.Records[id]["unitId"])
	}
}

func TestMoveBetweenUnitsSendsMembersRemovalsOrRecords(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	attic := s.addUnit()
	sourceMember, destinationMember := s.addMember(t, share.AccessView), s.CreateUser(t, plan.Free)
	s.phone.Share(attic, destinationMember, share.AccessView)
	sourceMember.Pull()
	destinationMember.Pull()

	s.phone.Apply(s.Container.MoveTo(attic))

	movedIDs := inventorytest.CollectIDs(s.Container, s.Item, s.Photo)
	assert.Equal(t, movedIDs, collectRemovalIDs(sourceMember.Pull()))
	assert.Equal(t, movedIDs, collectRecordIDs(destinationMember.Pull()))
}

func TestUnitAbsentFromTheCursorIsReadWithItsRemovals(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	member := s.addMember(t, share.AccessView)

	s.phone.Apply(s.Item.MoveTo(s.addUnit()))

	assert.Equal(t, inventorytest.CollectIDs(s.Item, s.Photo), collectRemovalIDs(member.Pull()))
}

func TestPullFromAnEarlierEpochIgnoresTheCursor(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	lastPage := s.phone.Pull()
	epoch, err := database.RotateEpoch(s.DB, s.Clock.Now())
	require.NoError(t, err)

	page, err := s.Inventory.Pull(t.Context(), s.phone.User.ID, inventory.PullQuery{
		Cursor: lastPage.Cursor, DatabaseEpoch: lastPage.DatabaseEpoch, Limit: 10,
	})

	require.NoError(t, err)
	assert.Equal(t, epoch.ID, page.DatabaseEpoch)
	assert.Equal(t, epoch.StartedAt, page.DatabaseEpochStartedAt)
	assert.Equal(t, inventorytest.CollectIDs(s.Drafts()...), collectRecordIDs(page))
}

func TestPullRefusesAnInvalidQuery(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	for query, expectedCode := range map[inventory.PullQuery]apperror.Code{
		{Limit: 0}:                    apperror.InvalidRequest,
		{Limit: 2001}:                 apperror.InvalidRequest,
		{Limit: 1, Cursor: "2026-03"}: apperror.InvalidCursor,
	} {
		_, err := s.Inventory.Pull(t.Context(), s.phone.User.ID, query)

		assert.Equal(t, expectedCode, apperror.CodeOf(err), "%+v", query)
	}
}
