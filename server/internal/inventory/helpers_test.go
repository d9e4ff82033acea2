package inventory_test

import (
	"cmp"
	"testing"

	"github.com/google/uuid"

	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

// scenario is a Premium owner with two devices and one record of each type.
type scenario struct {
	*inventorytest.Fixture
	inventorytest.Branch

	phone, tablet *inventorytest.Device
	// baseVersion is the owner's version after the branch was created.
	baseVersion int64
}

func newScenario(t *testing.T) scenario {
	t.Helper()
	return addScenario(t, inventorytest.NewFixture(t))
}

// addScenario adds an owner to fixture, so that subtests can share a database.
func addScenario(t *testing.T, fixture *inventorytest.Fixture) scenario {
	t.Helper()
	phone := fixture.CreateUser(t, plan.Premium)
	branch := phone.CreateBranch()
	return scenario{
		Fixture:     fixture,
		Branch:      branch,
		phone:       phone,
		tablet:      fixture.NewDevice(t, phone.User),
		baseVersion: phone.Pull().UnitVersions[0].Version,
	}
}

func (s scenario) addMember(t *testing.T, access share.Access) *inventorytest.Device {
	t.Helper()
	member := s.CreateUser(t, plan.Free)
	s.phone.Share(s.Unit, member, access)
	return member
}

func (s scenario) addUnit() inventorytest.Draft {
	unit := inventorytest.NewUnit()
	s.phone.Create(unit)
	return unit
}

func collectRecordIDs(page inventory.Page) []uuid.UUID {
	ids := make([]uuid.UUID, len(page.Records))
	for index, record := range page.Records {
		ids[index] = record.ID
	}
	return ids
}

func collectRemovalIDs(page inventory.Page) []uuid.UUID {
	ids := make([]uuid.UUID, len(page.Removals))
	for index, removal := range page.Removals {
		ids[index] = removal.RecordID
	}
	return ids
}

// describeOutcome returns the reason of a rejection, and otherwise the status.
func describeOutcome(result inventorytest.Result) string {
	return cmp.Or(string(result.Reason), string(result.Status))
}

func describeOutcomes(results []inventorytest.Result) []string {
	outcomes := make([]string, len(results))
	for index, result := range results {
		outcomes[index] = describeOutcome(result)
	}
	return outcomes
}
