package inventory_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/share"
)

func TestPurgeKeepsARecordForThirtyDays(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Delete(s.Container)
	s.Clock.Advance(inventorytest.Retention - time.Second)

	require.NoError(t, s.Inventory.PurgeDeletedRecords(t.Context()))

	assert.ElementsMatch(t, inventorytest.CollectIDs(s.Drafts()...), s.tablet.PullIDs())
}

func TestPurgeKeepsAnUndeletedRecord(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Delete(s.Container)
	s.phone.Apply(s.Container.Undelete())
	s.Clock.Advance(inventorytest.Retention)

	require.NoError(t, s.Inventory.PurgeDeletedRecords(t.Context()))

	assert.ElementsMatch(t, inventorytest.CollectIDs(s.Drafts()...), s.tablet.PullIDs())
}

func TestPurgeWritesOneRemovalPerRecord(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.tablet.Delete(s.Item)
	s.tablet.Delete(s.Container)
	s.Clock.Advance(inventorytest.Retention)

	require.NoError(t, s.Inventory.PurgeDeletedRecords(t.Context()))

	assert.ElementsMatch(t, inventorytest.CollectIDs(s.Container, s.Item, s.Photo), collectRemovalIDs(s.phone.Pull()))
	assert.Equal(t, 2, s.CountRows(t, "records"))
}

func TestPurgedUnitIsReportedToItsOwnerOnly(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	member := s.addMember(t, share.AccessEdit)
	s.phone.Delete(s.Unit)
	s.Clock.Advance(inventorytest.Retention)

	require.NoError(t, s.Inventory.PurgeDeletedRecords(t.Context()))

	assert.Equal(t, []uuid.UUID{s.Unit.ID}, s.tablet.Pull().PurgedUnitIDs)
	assert.Empty(t, member.Pull().PurgedUnitIDs)
	assert.Empty(t, member.Pull().UnitVersions)
	assert.Zero(t, s.CountRows(t, "records"))
}

func TestRecreatedUnitIsNoLongerReportedAsPurged(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Delete(s.Unit)
	s.Clock.Advance(inventorytest.Retention)
	require.NoError(t, s.Inventory.PurgeDeletedRecords(t.Context()))

	s.phone.Create(s.Unit)

	assert.Equal(t, []uuid.UUID{}, s.phone.Pull().PurgedUnitIDs)
}

func TestDeletingTheUserDeletesAllInventoryRows(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Apply(s.Container.MoveTo(s.addUnit()))
	s.phone.Delete(s.Container)

	require.NoError(t, s.DB.Delete(&s.phone.User).Error)

	for _, table := range []string{"records", "removals", "idempotency_records", "history_entries", "history_contents"} {
		assert.Zero(t, s.CountRows(t, table), table)
	}
}
