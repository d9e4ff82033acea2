package inventory_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
)

func TestDeleteWritesOnlyTheDeletedRecord(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.tablet.Apply(s.Area.Delete(s.baseVersion))

	assert.Equal(t, []uuid.UUID{s.Area.ID}, collectRecordIDs(s.phone.Pull()))
	assert.Equal(t, true, s.phone.Records[s.Area.ID]["deleted"])
}

func TestDeleteConflictsWithAnUnseenWriteInItsSubtree(t *testing.T) {
	t.Parallel()
	fixture := inventorytest.NewFixture(t)

	for name, buildWrite := range map[string]func(scenario) inventory.Change{
		"edit of the record":   func(s scenario) inventory.Change { return s.Area.Set("name", "Wall") },
		"edit of a descendant": func(s scenario) inventory.Change { return s.Item.Set("quantity", 2) },
		"new descendant":       func(s scenario) inventory.Change { return inventorytest.NewPhoto(s.Item).Create() },
	} {
		s := addScenario(t, fixture)
		s.tablet.Apply(buildWrite(s))

		result := s.phone.Push(s.Area.Delete(s.baseVersion))

		expected := []inventory.Conflict{{RecordID: s.Area.ID, Field: "deleted", LocalValue: true, RemoteValue: false}}
		assert.Equal(t, expected, result.Conflicts, name)
		assert.Equal(t, false, result.Record["deleted"], name)
	}
}

func TestOwnLaterWriteDoesNotMaskAnUnseenWriteFromADelete(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.tablet.Apply(s.Item.Set("notes", "Unseen"))
	s.phone.Apply(s.Item.Set("quantity", 2))

	result := s.phone.Push(s.Item.Delete(s.baseVersion))

	assert.Equal(t, inventory.StatusConflict, result.Status)
}

func TestDeleteNeverConflictsWithTheSameDevice(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	result := s.phone.Push(s.Unit.Delete(0))

	assert.Equal(t, inventory.StatusApplied, result.Status)
}

func TestDeleteOnOrUnderADeletedRecordIsApplied(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.tablet.Delete(s.Container)

	results := s.phone.PushAll(s.Item.Delete(s.baseVersion), s.Container.Delete(s.baseVersion))

	assert.Equal(t, []string{"applied", "applied"}, describeOutcomes(results))
}

func TestChangeOnOrUnderDeletedRecordsNamesThemAndStoresNothing(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	unsortedItem := inventorytest.NewItem(s.Unit)
	s.phone.Create(unsortedItem)
	s.tablet.Delete(s.Container)
	s.tablet.Delete(s.Area)
	s.tablet.Pull()

	for name, change := range map[string]inventory.Change{
		"create under": inventorytest.NewItem(s.Container).Create(),
		"edit on":      s.Container.Set("name", "Crate"),
		"edit under":   s.Item.Set("quantity", 2),
		"move under":   unsortedItem.MoveTo(s.Container),
	} {
		result := s.phone.Push(change)

		assert.Equal(t, inventory.StatusConflict, result.Status, name)
		assert.Equal(t, inventorytest.CollectIDs(s.Area, s.Container), result.DeletedRecordIDs, name)
	}
	assert.Empty(t, s.tablet.Pull().Records)
}

func TestUndeleteUnderADeletedAncestorNamesThatAncestor(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Delete(s.Item)
	s.tablet.Delete(s.Area)

	result := s.phone.Push(s.Item.Undelete())

	assert.Equal(t, []uuid.UUID{s.Area.ID}, result.DeletedRecordIDs)
	assert.Equal(t, true, result.Record["deleted"])
}

func TestUndeleteUnblocksLaterChangesOfItsBatch(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.tablet.Delete(s.Container)

	s.phone.Apply(s.Container.Undelete(), s.Item.Set("notes", "Kept"))

	assert.Equal(t, "Kept", s.tablet.PullRecord(s.Item)["notes"])
	assert.Equal(t, false, s.tablet.PullRecord(s.Container)["deleted"])
}

func TestUndeleteGivesTheSubtreeNewVersions(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Delete(s.Container)
	s.phone.Pull()

	s.tablet.Apply(s.Container.Undelete())

	assert.Equal(t, inventorytest.CollectIDs(s.Container, s.Item, s.Photo), collectRecordIDs(s.phone.Pull()))
}
