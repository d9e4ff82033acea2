package inventory_test

import (
	"context"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/plan"
)

func TestRepeatedBatchReplaysItsFirstResponse(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	batch := s.phone.NewBatch(s.Item.Set("name", "Torch"))
	first, err := s.phone.SendBatch(batch)
	require.NoError(t, err)
	s.tablet.Apply(s.Item.With("name", "Torch").Set("name", "Lamp"))

	replay, err := s.phone.SendBatch(batch)

	require.NoError(t, err)
	assert.Equal(t, first, replay)
	assert.Equal(t, "Lamp", s.phone.PullRecord(s.Item)["name"])
}

func TestBatchIsAppliedAfterTheDeviceDisconnects(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := s.Inventory.Push(ctx, s.phone.User.ID, s.phone.NewBatch(s.Item.Set("name", "Torch")))

	require.NoError(t, err)
	assert.Equal(t, "Torch", s.tablet.PullRecord(s.Item)["name"])
}

func TestReplayKeepsTheConflictStatus(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.tablet.Apply(s.Item.Set("name", "Lantern"))
	batch := s.phone.NewBatch(s.Item.Set("name", "Torch"))

	for range 2 {
		response, err := s.phone.SendBatch(batch)

		require.NoError(t, err)
		assert.True(t, response.HasConflict)
	}
}

func TestDelayedCopyOfAnEarlierBatchIsNotApplied(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	delayed := s.phone.NewBatch(s.Item.Set("name", "Torch"))
	_, err := s.phone.SendBatch(delayed)
	require.NoError(t, err)
	s.phone.Apply(s.Item.With("name", "Torch").Set("name", "Lamp"))

	_, err = s.phone.SendBatch(delayed)

	assert.Equal(t, apperror.BatchSuperseded, apperror.CodeOf(err))
	assert.Equal(t, "Lamp", s.phone.PullRecord(s.Item)["name"])
}

func TestParallelCopiesOfABatchGetOneResponse(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	batch := s.phone.NewBatch(inventorytest.NewItem(s.Unit).Create())

	responses := make([]inventory.PushResponse, 4)
	var group errgroup.Group
	for index := range responses {
		group.Go(func() (err error) {
			responses[index], err = s.phone.SendBatch(batch)
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, slices.Repeat(responses[:1], len(responses)), responses)
}

func TestBatchIDOfAnotherUserReplaysNothing(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	batch := s.phone.NewBatch(s.Item.Set("notes", "Safe code 1234"))
	_, err := s.phone.SendBatch(batch)
	require.NoError(t, err)
	batch.Changes = nil

	response, err := s.CreateUser(t, plan.Free).SendBatch(batch)

	require.NoError(t, err)
	assert.NotContains(t, string(response.Body), "Safe code")
}

func TestPurgeKeepsOnlyTheLastResponseOfADevice(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	batch := s.phone.NewBatch(s.Item.Set("name", "Torch"))
	first, err := s.phone.SendBatch(batch)
	require.NoError(t, err)
	s.Clock.Advance(inventorytest.Retention)

	require.NoError(t, s.Inventory.PurgeDeletedRecords(t.Context()))

	assert.Equal(t, 1, s.CountRows(t, "idempotency_records"))
	replay, err := s.phone.SendBatch(batch)
	require.NoError(t, err)
	assert.Equal(t, first, replay)
}
