package inventory_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
)

func TestEveryKindOfChangeForEveryRole(t *testing.T) {
	t.Parallel()
	fixture := inventorytest.NewFixture(t)
	tests := []struct {
		role             inventorytest.Role
		editOutcome      string
		ownerOnlyOutcome string
		canView          bool
	}{
		{inventorytest.RoleOwner, "applied", "applied", true},
		{inventorytest.RoleEditor, "applied", "forbidden", true},
		{inventorytest.RoleViewer, "forbidden", "forbidden", true},
		{inventorytest.RoleEditorAfterDowngrade, "forbidden", "forbidden", true},
		{inventorytest.RoleRevoked, "forbidden", "forbidden", false},
		{inventorytest.RoleInvited, "not_found", "not_found", false},
		{inventorytest.RoleNonMember, "not_found", "not_found", false},
	}

	for _, test := range tests {
		t.Run(string(test.role), func(t *testing.T) {
			s := addScenario(t, fixture)
			second, deletedUnit := s.phone.CreateBranch(), s.addUnit()
			device := s.phone.CreateDeviceWithRole(test.role, s.Unit, second.Unit, deletedUnit)
			s.phone.Delete(deletedUnit)
			s.phone.Delete(second.Item)

			for _, kind := range listChangeKinds(s.Branch, second, deletedUnit) {
				s.tablet.Pull()
				expectedOutcome := test.editOutcome
				if kind.isOwnerOnly {
					expectedOutcome = test.ownerOnlyOutcome
				}

				result := device.Push(kind.change)

				isApplied, isCreate := expectedOutcome == "applied", kind.change.BaseUpdatedAt == nil
				assert.Equal(t, expectedOutcome, describeOutcome(result), kind.name)
				assert.Equal(t, isApplied, len(s.tablet.Pull().Records) > 0, "%s: is stored", kind.name)
				assert.Equal(t, isApplied || test.canView && !isCreate, result.Record != nil, "%s: has record", kind.name)
			}
			assert.Equal(t, test.canView, len(device.PullIDs()) > 0, "pulls records")
			assert.Equal(t, test.canView, len(device.Pull().UnitVersions) > 0, "pulls units")
		})
	}
}

type changeKind struct {
	name        string
	change      inventory.Change
	isOwnerOnly bool
}

// listChangeKinds returns changes that can be applied in order, if second.Item is deleted.
func listChangeKinds(first, second inventorytest.Branch, deletedUnit inventorytest.Draft) []changeKind {
	return []changeKind{
		{name: "create area", change: inventorytest.NewArea(first.Unit).Create()},
		{name: "create container", change: inventorytest.NewContainer(first.Area).Create()},
		{name: "create item", change: inventorytest.NewItem(first.Container).Create()},
		{name: "create photo", change: inventorytest.NewPhoto(first.Item).Create()},
		{name: "edit unit", change: first.Unit.Set("name", "Attic")},
		{name: "edit area", change: first.Area.Set("bounds", inventorytest.NewBounds(1, 1, 3, 3))},
		{name: "edit container", change: first.Container.Set("labelId", "B-2")},
		{name: "edit item", change: first.Item.Set("quantity", 2)},
		{name: "move container", change: first.Container.MoveTo(first.Unit)},
		{name: "move item", change: first.Item.MoveTo(first.Area)},
		{name: "delete photo", change: first.Photo.Delete(math.MaxInt64)},
		{name: "delete item", change: first.Item.Delete(math.MaxInt64)},
		{name: "delete container", change: first.Container.Delete(math.MaxInt64)},
		{name: "delete area", change: first.Area.Delete(math.MaxInt64)},
		{name: "undelete item", change: second.Item.Undelete()},
		{name: "move between units", change: second.Container.MoveTo(first.Unit), isOwnerOnly: true},
		{name: "delete unit", change: first.Unit.Delete(math.MaxInt64), isOwnerOnly: true},
		{name: "undelete unit", change: deletedUnit.Undelete(), isOwnerOnly: true},
	}
}
