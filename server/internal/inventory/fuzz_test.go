package inventory_test

import (
	"encoding/json"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/plan"
)

// mutationCount is how many mutations of each seed run in a plain `go test`.
const mutationCount = 200

// addMutatedSeeds adds seed and reproducible mutations of it to the corpus. A mutation copies a
// few bytes within seed, which often keeps its syntax valid.
func addMutatedSeeds(f *testing.F, seed []byte) {
	f.Helper()
	f.Add(seed)
	random := rand.New(rand.NewPCG(1, uint64(len(seed))))
	for range mutationCount {
		mutated := slices.Clone(seed)
		source := seed[random.IntN(len(seed)):]
		copy(mutated[random.IntN(len(seed)):], source[:min(len(source), 1+random.IntN(3))])
		f.Add(mutated)
	}
}

// createFixedBranch creates a branch whose IDs depend only on name, so that a corpus entry refers
// to the same records in every run.
func createFixedBranch(device *inventorytest.Device, name string) inventorytest.Branch {
	fixID := func(draft inventorytest.Draft) inventorytest.Draft {
		draft.ID = uuid.NewSHA1(uuid.NameSpaceOID, []byte(name+string(draft.Type)))
		return draft
	}
	branch := inventorytest.Branch{Unit: fixID(inventorytest.NewUnit())}
	branch.Area = fixID(inventorytest.NewArea(branch.Unit))
	branch.Container = fixID(inventorytest.NewContainer(branch.Area))
	branch.Item = fixID(inventorytest.NewItem(branch.Container))
	branch.Photo = fixID(inventorytest.NewPhoto(branch.Item))
	device.Create(branch.Drafts()...)
	return branch
}

func FuzzPullCursor(f *testing.F) {
	fixture := inventorytest.NewFixture(f)
	caller, otherOwner := fixture.CreateUser(f, plan.Free), fixture.CreateUser(f, plan.Free)
	own := createFixedBranch(caller, "own")
	createFixedBranch(otherOwner, "foreign")
	addMutatedSeeds(f, []byte(caller.PullPage(1).Cursor))
	addMutatedSeeds(f, []byte(otherOwner.PullPage(1).Cursor))

	f.Fuzz(func(t *testing.T, cursor []byte) {
		page, err := fixture.Inventory.Pull(t.Context(), caller.User.ID, inventory.PullQuery{Cursor: string(cursor), Limit: 10})

		require.Contains(t, []apperror.Code{"", apperror.InvalidCursor}, apperror.CodeOf(err), "error: %v", err)
		assert.Subset(t, inventorytest.CollectIDs(own.Drafts()...), collectRecordIDs(page))
	})
}

func FuzzPushBody(f *testing.F) {
	fixture := inventorytest.NewFixture(f)
	caller, otherOwner := fixture.CreateUser(f, plan.Premium), fixture.CreateUser(f, plan.Premium)
	own, second := createFixedBranch(caller, "own"), createFixedBranch(caller, "second")
	foreign := createFixedBranch(otherOwner, "foreign")
	otherOwner.Pull()
	for _, changes := range [][]inventory.Change{
		{own.Area.Create(), own.Item.Create(), own.Photo.Create(), own.Item.Discard("tags", []string{"lost"})},
		{own.Container.MoveTo(second.Area), own.Area.Delete(9), own.Area.Undelete(), foreign.Item.MoveTo(own.Unit)},
	} {
		seed, err := json.Marshal(inventory.Batch{DeviceID: uuid.Max, Changes: changes})
		require.NoError(f, err)
		addMutatedSeeds(f, seed)
	}

	f.Fuzz(func(t *testing.T, body []byte) {
		var batch inventory.Batch
		if json.Unmarshal(body, &batch) != nil {
			return
		}
		batch.BatchID = uuid.New()

		response, err := fixture.Inventory.Push(t.Context(), caller.User.ID, batch)

		require.NotEqual(t, apperror.Internal, apperror.CodeOf(err), "error: %v", err)
		assert.NotContains(t, string(response.Body), otherOwner.User.ID.String())
		observer := fixture.NewDevice(t, otherOwner.User)
		observer.Pull()
		assert.Equal(t, otherOwner.Records, observer.Records)
	})
}
