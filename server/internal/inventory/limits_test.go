package inventory_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

func TestUnitLimitOfEachPlan(t *testing.T) {
	t.Parallel()
	fixture := inventorytest.NewFixture(t)

	for userPlan, unitLimit := range map[plan.Plan]int{plan.Free: 1, plan.Plus: 5, plan.Premium: 10} {
		device := fixture.CreateUser(t, userPlan)
		for range unitLimit {
			device.Create(inventorytest.NewUnit())
		}

		assert.Equal(t, inventory.ReasonPlanLimit, device.Push(inventorytest.NewUnit().Create()).Reason, userPlan)
	}
}

func TestUndeletingAUnitChecksTheUnitLimit(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.SetPlan(plan.Free)
	s.phone.Delete(s.Unit)
	s.addUnit()

	result := s.phone.Push(s.Unit.Undelete())

	assert.Equal(t, inventory.ReasonPlanLimit, result.Reason)
}

func TestPhotoLimitHoldsOnEveryPath(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.SetPlan(plan.Free)
	s.phone.Delete(s.Container)
	item := inventorytest.NewItem(s.Unit)
	deletedPhoto := inventorytest.NewPhoto(item).With("deleted", true)
	s.phone.Create(item, deletedPhoto)
	s.phone.Create(inventorytest.NewChildren(50, inventorytest.NewPhoto, item)...)

	for name, change := range map[string]inventory.Change{
		"create":                       inventorytest.NewPhoto(item).Create(),
		"undelete":                     deletedPhoto.Undelete(),
		"undelete an ancestor":         s.Container.Undelete(),
		"move out of a deleted parent": s.Item.MoveTo(s.Unit),
	} {
		assert.Equal(t, inventory.ReasonPlanLimit, s.phone.Push(change).Reason, name)
	}
}

func TestPhotoBytesAreLimitedOnPaidPlansOnly(t *testing.T) {
	t.Parallel()
	fixture := inventorytest.NewFixture(t)
	newLargePhoto := func(parent inventorytest.Draft) inventorytest.Draft {
		return inventorytest.NewPhoto(parent).With("bytes", inventory.MaxPhotoBytes)
	}

	for userPlan, expectedOutcome := range map[plan.Plan]string{plan.Free: "applied", plan.Plus: "plan_limit"} {
		device := fixture.CreateUser(t, userPlan)
		branch := device.CreateBranch()
		device.Delete(branch.Photo)
		device.Create(inventorytest.NewChildren(25, newLargePhoto, branch.Item)...)

		result := device.Push(inventorytest.NewPhoto(branch.Item).With("bytes", 1).Create())

		assert.Equal(t, expectedOutcome, describeOutcome(result), userPlan)
	}
}

func TestDowngradeBlocksOnlyWhatCountsTowardAnExceededLimit(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	attic := s.addUnit()
	s.phone.SetPlan(plan.Free)

	results := s.phone.PushAll(
		inventorytest.NewUnit().Create(), inventorytest.NewPhoto(s.Item).Create(), s.Container.MoveTo(attic), attic.Set("name", "Attic"),
	)

	assert.Equal(t, []string{"plan_limit", "applied", "applied", "applied"}, describeOutcomes(results))
}

func TestSharedUnitUsesTheOwnersPlanAndQuota(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	freeEditor := s.addMember(t, share.AccessEdit)
	freeEditor.Create(inventorytest.NewChildren(999, inventorytest.NewPhoto, s.Item)...)
	own := freeEditor.CreateBranch()

	results := freeEditor.PushAll(inventorytest.NewPhoto(s.Item).Create(), inventorytest.NewPhoto(own.Item).Create())

	assert.Equal(t, []string{"plan_limit", "applied"}, describeOutcomes(results))
}

func TestAreaLimitHoldsForCreateAndUndelete(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Delete(s.Area)
	s.phone.Create(inventorytest.NewChildren(500, inventorytest.NewArea, s.Unit)...)

	for _, change := range []inventory.Change{inventorytest.NewArea(s.Unit).Create(), s.Area.Undelete()} {
		assert.Equal(t, "area count exceeds the limit of 500 per unit", s.phone.Push(change).Message)
	}
}
