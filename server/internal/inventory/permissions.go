package inventory

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/database"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

// Access is what a user may do with a record.
type Access string

// The access levels that a pull reports.
const (
	AccessOwner Access = "owner"
	AccessEdit  Access = "edit"
	AccessView  Access = "view"
)

const (
	// accessRevoked lets a former member learn why access ended, and nothing else.
	accessRevoked Access = "revoked"
	// accessNone must be indistinguishable from a record that does not exist.
	accessNone Access = ""
)

func (a Access) canEdit() bool {
	return a == AccessOwner || a == AccessEdit
}

func (a Access) canView() bool {
	return a.canEdit() || a == AccessView
}

// membership is a user's effective access to another owner's unit.
type membership struct {
	access Access
	// startVersion is the owner's version counter when the share began.
	startVersion int64
}

// permissions decides every access of one user.
type permissions struct {
	userID            uuid.UUID
	membershipsByUnit map[uuid.UUID]membership
}

// resolveAccess returns the user's access to record, whose ancestors must be in records unless
// the user owns it. A member has none to what was deleted before the share began.
func (p permissions) resolveAccess(records *tree, record *Record) Access {
	if record == nil {
		return accessNone
	}
	access := p.resolveUnitAccess(record.OwnerID, record.UnitID)
	if access == AccessOwner {
		return access
	}
	for current := range records.walkToRoot(record) {
		if current.isDeleted() && current.DeletedVersion <= p.membershipsByUnit[record.UnitID].startVersion {
			return accessNone
		}
	}
	return access
}

func (p permissions) resolveUnitAccess(ownerID, unitID uuid.UUID) Access {
	if ownerID == p.userID {
		return AccessOwner
	}
	return p.membershipsByUnit[unitID].access
}

type shareRow struct {
	UnitID       uuid.UUID
	Access       share.Access
	Status       share.Status
	StartVersion int64
	OwnerPlan    plan.Plan
}

func (r shareRow) effectiveAccess() Access {
	switch {
	case r.Status == share.StatusRevoked:
		return accessRevoked
	case r.Status != share.StatusActive:
		return accessNone
	case r.Access == share.AccessEdit && r.OwnerPlan.AllowsSharing():
		return AccessEdit
	default:
		return AccessView
	}
}

// loadPermissions returns the user's permissions for the records of ownerIDs.
func loadPermissions(tx *gorm.DB, userID uuid.UUID, ownerIDs []uuid.UUID) (permissions, error) {
	if !slices.ContainsFunc(ownerIDs, func(ownerID uuid.UUID) bool { return ownerID != userID }) {
		return permissions{userID: userID}, nil
	}
	var rows []shareRow
	err := tx.Raw(`
		SELECT unit_id, access, status, start_version, users.plan AS owner_plan
		FROM shares JOIN users ON users.id = shares.owner_id
		WHERE member_id = ?`, userID).Scan(&rows).Error
	if err != nil {
		return permissions{}, fmt.Errorf("load shares of user %s: %w", userID, err)
	}

	membershipsByUnit := make(map[uuid.UUID]membership, len(rows))
	for _, row := range rows {
		// A unit that was shared again has revoked rows beside its active row.
		if !membershipsByUnit[row.UnitID].access.canView() {
			membershipsByUnit[row.UnitID] = membership{access: row.effectiveAccess(), startVersion: row.StartVersion}
		}
	}
	return permissions{userID: userID, membershipsByUnit: membershipsByUnit}, nil
}

// listUnitUsers returns the owner and the active members of each unit.
func listUnitUsers(tx *gorm.DB, ownerIDsByUnit map[uuid.UUID]uuid.UUID) (map[uuid.UUID][]uuid.UUID, error) {
	userIDsByUnit := make(map[uuid.UUID][]uuid.UUID, len(ownerIDsByUnit))
	if len(ownerIDsByUnit) == 0 {
		return userIDsByUnit, nil
	}
	var shares []share.Share
	err := tx.Select("unit_id", "member_id").
		Where("unit_id = ANY(?)", database.Array(slices.Collect(maps.Keys(ownerIDsByUnit)))).
		Where("status = ?", share.StatusActive).
		Find(&shares).Error
	if err != nil {
		return nil, fmt.Errorf("list members of %d units: %w", len(ownerIDsByUnit), err)
	}

	for unitID, ownerID := range ownerIDsByUnit {
		userIDsByUnit[unitID] = []uuid.UUID{ownerID}
	}
	for _, activeShare := range shares {
		userIDsByUnit[activeShare.UnitID] = append(userIDsByUnit[activeShare.UnitID], *activeShare.MemberID)
	}
	return userIDsByUnit, nil
}
