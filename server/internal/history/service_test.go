package history_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/history"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/plan"
)

func TestPagesListEachEntryOnceNewestFirst(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.owner.Apply(s.Unit.Set("name", "Attic"), s.Area.Set("name", "Wall"), s.Container.Set("name", "Crate"))
	s.Clock.Advance(time.Microsecond)
	s.renameItem("Torch")

	firstPage := s.listPage(t, history.Query{Limit: 2})
	require.NotNil(t, firstPage.Cursor)
	lastPage := s.listPage(t, history.Query{Limit: 2, Cursor: *firstPage.Cursor})

	var recordIDs []uuid.UUID
	for _, entry := range slices.Concat(firstPage.Entries, lastPage.Entries) {
		recordIDs = append(recordIDs, entry.RecordID)
	}
	assert.Equal(t, inventorytest.CollectIDs(s.Item, s.Container, s.Area, s.Unit), recordIDs)
	assert.Nil(t, lastPage.Cursor)
}

func TestListFiltersByRecord(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.owner.Apply(s.Area.Set("name", "Wall"), s.Item.Set("name", "Torch"))

	entries := s.listPage(t, history.Query{RecordID: &s.Area.ID}).Entries

	require.Len(t, entries, 1)
	assert.Equal(t, inventory.TypeArea, entries[0].RecordType)
}

func TestListRefusesAnInvalidQuery(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	for query, expectedCode := range map[history.Query]apperror.Code{
		{Limit: 0}:                 apperror.InvalidRequest,
		{Limit: 201}:               apperror.InvalidRequest,
		{Limit: 1, Cursor: "next"}: apperror.InvalidCursor,
	} {
		_, err := s.History.ListEntries(t.Context(), s.owner.User.ID, query)

		assert.Equal(t, expectedCode, apperror.CodeOf(err), "%+v", query)
	}
}

func TestEditorCannotReadTheEntryOfTheirOwnEdit(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	editor := s.owner.CreateDeviceWithRole(inventorytest.RoleEditor, s.Unit)
	editor.Apply(s.Item.Set("quantity", 2))

	page, listErr := s.History.ListEntries(t.Context(), editor.User.ID, history.Query{RecordID: &s.Item.ID, Limit: 1})
	_, findErr := s.History.FindEntry(t.Context(), editor.User.ID, s.requireEntries(t, 1)[0].ID)

	require.NoError(t, listErr)
	assert.Equal(t, []history.Entry{}, page.Entries)
	assert.Equal(t, apperror.NotFound, apperror.CodeOf(findErr))
}

func TestReadingRequiresAPaidPlan(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.renameItem("Torch")
	entry := s.requireEntries(t, 1)[0]
	s.owner.SetPlan(plan.Free)

	_, listErr := s.History.ListEntries(t.Context(), s.owner.User.ID, history.Query{Limit: 1})
	_, findErr := s.History.FindEntry(t.Context(), s.owner.User.ID, entry.ID)

	assert.Equal(t, apperror.PlanRequired, apperror.CodeOf(listErr))
	assert.Equal(t, apperror.PlanRequired, apperror.CodeOf(findErr))
}

func TestExpiredEntryIsNotServedBeforeItIsPurged(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.renameItem("Torch")
	s.Clock.Advance(inventorytest.Retention - time.Second)
	entry := s.requireEntries(t, 1)[0]

	s.Clock.Advance(time.Second)

	s.requireEntries(t, 0)
	_, err := s.History.FindEntry(t.Context(), s.owner.User.ID, entry.ID)
	assert.Equal(t, apperror.NotFound, apperror.CodeOf(err))
}

func TestPurgeDeletesExpiredEntriesAfterTheSubscriptionEnded(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.owner.Delete(s.Container)
	s.Clock.Advance(time.Second)
	s.owner.Apply(s.Unit.Set("name", "Attic"))
	s.owner.SetPlan(plan.Free)
	s.Clock.Advance(inventorytest.Retention - time.Second)

	require.NoError(t, s.History.PurgeExpiredEntries(t.Context()))

	assert.Equal(t, 1, s.CountRows(t, "history_entries"))
	assert.Zero(t, s.CountRows(t, "history_contents"))
}
