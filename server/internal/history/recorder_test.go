package history_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/history"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

func TestEditsInOneHourKeepTheFirstBefore(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.renameItem("Torch", "Lantern")
	s.Clock.Advance(59 * time.Minute)

	s.renameItem("Light")

	entry := s.requireEntries(t, 1)[0]
	assert.Equal(t, []string{"Lamp", "Light"}, decodeField[string](t, "name", entry.Before, entry.After))
	assert.WithinDuration(t, s.Clock.Now(), entry.ChangedAt, 0)
}

func TestEditInTheNextClockHourGetsANewEntry(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.Clock.Advance(59 * time.Minute)
	s.renameItem("Torch")
	s.Clock.Advance(time.Minute)

	s.renameItem("Lantern")

	entries := s.requireEntries(t, 2)
	assert.Equal(t, []string{"Torch", "Lamp"}, decodeField[string](t, "name", entries[0].Before, entries[1].Before))
}

func TestHistoryIsWrittenOnlyWhileEnabled(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	require.NoError(t, s.DB.Model(&s.owner.User).Update("history_enabled", false).Error)

	s.renameItem("Torch")
	s.owner.Apply(s.Item.Discard("notes", "Lost"))
	s.owner.Delete(s.Item)

	s.requireEntries(t, 0)
}

func TestHistoryIsWrittenOnlyWhilePaid(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.owner.SetPlan(plan.Free)

	s.renameItem("Torch")

	assert.Zero(t, s.CountRows(t, "history_entries"))
}

func TestChangeThatStoresNothingWritesNoEntry(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.owner.PushAll(s.Item.Set("name", "Lamp"), s.Item.Set("quantity", -1), s.Item.With("name", "Stale").Set("name", "Torch"))

	s.requireEntries(t, 0)
}

func TestFailedHistoryWriteRollsBackTheChange(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	require.NoError(t, s.DB.Exec("ALTER TABLE history_entries ADD CHECK (false)").Error)

	_, err := s.owner.SendBatch(s.owner.NewBatch(s.Item.Set("name", "Torch")))

	require.Error(t, err)
	assert.Equal(t, "Lamp", s.owner.PullRecord(s.Item)["name"])
}

func TestEntryNamesTheEditorUntilThatAccountIsDeleted(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	editor := s.CreateUser(t, plan.Free)
	s.owner.Share(s.Unit, editor, share.AccessEdit)

	editor.Apply(s.Item.Set("quantity", 2))
	assert.Equal(t, editor.User.Email, s.requireEntries(t, 1)[0].ChangedByEmail)

	require.NoError(t, s.DB.Delete(&editor.User).Error)
	assert.Empty(t, s.requireEntries(t, 1)[0].ChangedByEmail)
}

func TestEachDeleteGetsItsOwnEntry(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.owner.Delete(s.Item)
	s.owner.Apply(s.Item.Undelete())
	s.owner.Delete(s.Item)

	entries := s.listPage(t, history.Query{DeletedOnly: true}).Entries
	require.Len(t, entries, 2)
	assert.Equal(t, inventory.RevisionDelete, entries[0].Kind)
	assert.Nil(t, entries[0].After)
}

func TestDeleteEntryKeepsTheContentsAsTheyWere(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.owner.Create(inventorytest.NewItem(s.Container).With("deleted", true))
	s.owner.Delete(s.Unit)
	entry := s.requireEntries(t, 1)[0]

	s.owner.Apply(s.Unit.Undelete(), s.Item.Set("name", "Torch"))

	records := s.findRecordsToRestore(t, entry)
	require.Equal(t, inventorytest.CollectIDs(s.Drafts()...), decodeField[uuid.UUID](t, "id", records...))
	for index, draft := range s.Drafts() {
		expected, err := json.Marshal(draft.With("id", draft.ID).With("type", draft.Type).Values)
		require.NoError(t, err)
		assert.JSONEq(t, string(expected), string(records[index]))
	}
}

func TestEachConflictEntryKeepsTheValueThatLost(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.owner.Apply(s.Item.Discard("name", "Torch"), s.Item.Discard("name", "Lantern"))

	entries := s.requireEntries(t, 2)
	assert.Equal(t, inventory.RevisionConflict, entries[0].Kind)
	assert.Equal(t, []string{"Lantern", "Lamp", "Torch"}, decodeField[string](t, "name", entries[0].Before, entries[0].After, entries[1].Before))
}

func TestEditThatLostToADeleteRestoresAsALiveCopy(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.owner.Delete(s.Item)

	s.owner.Apply(s.Item.Discard("name", "Torch"))

	item := s.findRecordsToRestore(t, s.requireEntries(t, 2)[0])[0]
	assert.Equal(t, []string{"Torch"}, decodeField[string](t, "name", item))
	assert.Equal(t, []bool{false}, decodeField[bool](t, "deleted", item))
}

func TestPhotoChangesAreEditsOfTheParent(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	second, third := inventorytest.NewPhoto(s.Item), inventorytest.NewPhoto(s.Item)

	s.owner.Create(second, third)
	s.owner.Delete(s.Photo)

	entry := s.requireEntries(t, 1)[0]
	assert.Equal(t, inventorytest.CollectIDs(s.Photo), entry.BeforePhotoIDs)
	assert.Equal(t, inventorytest.CollectIDs(second, third), entry.AfterPhotoIDs)
	assert.Equal(t, inventorytest.CollectIDs(s.Item, s.Photo), decodeField[uuid.UUID](t, "id", s.findRecordsToRestore(t, entry)...))
}
