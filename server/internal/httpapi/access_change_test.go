package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/inventory"
)

// The outcomes are for: owner, editor, viewer, invited, revoked, non-member.
var (
	requiresEditor = outcomes{allowed, allowed, forbidden, notFound, forbidden, notFound}
	requiresOwner  = outcomes{allowed, forbidden, forbidden, notFound, forbidden, notFound}
)

var changeKinds = []struct {
	name        string
	expected    outcomes
	buildChange func(s *accessScenario) apptest.Change
}{
	{"create area", requiresEditor, func(s *accessScenario) apptest.Change {
		return apptest.BuildArea(s.unit.RecordID)
	}},
	{"create container", requiresEditor, func(s *accessScenario) apptest.Change {
		return apptest.BuildContainer(s.area.RecordID)
	}},
	{"create item", requiresEditor, func(s *accessScenario) apptest.Change {
		return apptest.BuildItem(s.container.RecordID, "Vase")
	}},
	{"create photo", requiresEditor, func(s *accessScenario) apptest.Change {
		return apptest.BuildPhoto(s.item.RecordID, s.upload.File)
	}},
	{"edit unit", requiresEditor, func(s *accessScenario) apptest.Change {
		return s.unit.BuildEdit("widthFt", 10, 12)
	}},
	{"edit item", requiresEditor, func(s *accessScenario) apptest.Change {
		return s.item.BuildEdit("quantity", 1, 2)
	}},
	{"move within unit", requiresEditor, func(s *accessScenario) apptest.Change {
		return s.container.BuildEdit("parentId", s.area.RecordID, s.unit.RecordID)
	}},
	{"delete area", requiresEditor, func(s *accessScenario) apptest.Change {
		return s.area.BuildEdit("deleted", false, true)
	}},
	{"delete photo", requiresEditor, func(s *accessScenario) apptest.Change {
		return s.photo.BuildEdit("deleted", false, true)
	}},
	{"undelete item", requiresEditor, func(s *accessScenario) apptest.Change {
		return s.deletedItem.BuildEdit("deleted", true, false)
	}},
	{"delete unit", requiresOwner, func(s *accessScenario) apptest.Change {
		return s.unit.BuildEdit("deleted", false, true)
	}},
	{"move to caller's unit", requiresOwner, func(s *accessScenario) apptest.Change {
		return s.item.BuildEdit("parentId", s.container.RecordID, s.callerUnitID)
	}},
	{"move from caller's unit", requiresOwner, func(s *accessScenario) apptest.Change {
		return s.callerItem.BuildEdit("parentId", s.callerUnitID, s.container.RecordID)
	}},
	{"move to unshared unit", outcomes{allowed, notFound, forbidden, notFound, forbidden, notFound}, func(s *accessScenario) apptest.Change {
		return s.item.BuildEdit("parentId", s.container.RecordID, s.unsharedUnitID)
	}},
}

func TestChangeAccessByRole(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	for _, kind := range changeKinds {
		assertOutcomes(t, server, kind.name, kind.expected, func(t *testing.T, s *accessScenario) string {
			change := kind.buildChange(s)

			result := s.caller.PushChanges(t, change)[0]

			assert.Equal(t, s.caller.PullRecords(t)[change.RecordID], result.Record, "a result reveals what a pull reveals")
			if result.Status == inventory.StatusApplied {
				return allowed
			}
			return string(result.Reason)
		})
	}
}
