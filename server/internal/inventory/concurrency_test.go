package inventory_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"stowmap/server/internal/account"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

func TestParallelPushesCannotRaceAPlanLimit(t *testing.T) {
	t.Parallel()
	fixture := inventorytest.NewFixture(t)
	phone := fixture.CreateUser(t, plan.Free)

	var group errgroup.Group
	for range 8 {
		device := fixture.NewDevice(t, phone.User)
		group.Go(func() error {
			_, err := device.SendBatch(device.NewBatch(inventorytest.NewUnit().Create()))
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Len(t, phone.PullIDs(), 1)
}

func TestPushDoesNotWaitForTheOwnerOfAnUntouchedUnit(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	editor := s.addMember(t, share.AccessEdit)
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()

	err := s.DB.Transaction(func(tx *gorm.DB) error {
		if err := account.LockUsers(tx, s.phone.User.ID); err != nil {
			return err
		}
		_, err := s.Inventory.Push(ctx, editor.User.ID, editor.NewBatch(inventorytest.NewUnit().Create()))
		return err
	})

	assert.NoError(t, err)
}

func TestPullsDuringPushesToTwoOwnersMissNothing(t *testing.T) {
	t.Parallel()
	const batchesPerDevice = 20
	fixture := inventorytest.NewFixture(t)
	first, second := addScenario(t, fixture), addScenario(t, fixture)
	first.phone.Share(first.Unit, second.phone, share.AccessEdit)
	second.phone.Share(second.Unit, first.phone, share.AccessEdit)
	initialCount := len(first.tablet.PullIDs())

	var group errgroup.Group
	for _, device := range []*inventorytest.Device{first.phone, second.phone} {
		group.Go(func() error {
			for range batchesPerDevice {
				batch := device.NewBatch(inventorytest.NewItem(first.Unit).Create(), inventorytest.NewItem(second.Unit).Create())
				if _, err := device.SendBatch(batch); err != nil {
					return err
				}
			}
			return nil
		})
	}
	for range 2 * batchesPerDevice {
		first.tablet.PullPage(3)
	}

	require.NoError(t, group.Wait())
	assert.Len(t, first.tablet.PullIDs(), initialCount+4*batchesPerDevice)
}
