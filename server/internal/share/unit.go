package share

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/apperror"
)

// unit is the part of a unit's record that sharing depends on.
type unit struct {
	OwnerID uuid.UUID
	Deleted bool
}

// findVisibleUnit returns a unit that the caller owns or is an active member of.
func findVisibleUnit(db *gorm.DB, callerID, unitID uuid.UUID) (unit, error) {
	var found unit
	err := db.Table("records").Select("owner_id, deleted_at IS NOT NULL AS deleted").
		Take(&found, "id = ? AND type = 'unit'", unitID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return unit{}, newUnitNotFoundError(unitID)
	}
	if err != nil {
		return unit{}, fmt.Errorf("find unit %s: %w", unitID, err)
	}
	if found.OwnerID != callerID {
		if _, err := findMembership(db, callerID, unitID); err != nil {
			return unit{}, err
		}
	}
	return found, nil
}

// findOwnedUnit returns a unit that the caller owns.
func findOwnedUnit(db *gorm.DB, callerID, unitID uuid.UUID) (unit, error) {
	found, err := findVisibleUnit(db, callerID, unitID)
	if err != nil {
		return unit{}, err
	}
	if found.OwnerID != callerID {
		return unit{}, apperror.Errorf(apperror.Forbidden, "only the owner manages the shares of unit %s", unitID)
	}
	return found, nil
}

// findMembership returns the caller's active share. A caller who was never a member gets the same
// error as for a unit that does not exist.
func findMembership(db *gorm.DB, callerID, unitID uuid.UUID) (Share, error) {
	var shares []Share
	if err := db.Find(&shares, "unit_id = ? AND member_id = ?", unitID, callerID).Error; err != nil {
		return Share{}, fmt.Errorf("find membership in unit %s: %w", unitID, err)
	}
	if len(shares) == 0 {
		return Share{}, newUnitNotFoundError(unitID)
	}
	activeIndex := slices.IndexFunc(shares, func(share Share) bool { return share.Status == StatusActive })
	if activeIndex < 0 {
		return Share{}, apperror.Errorf(apperror.ShareRevoked, "the share of unit %s was revoked", unitID)
	}
	return shares[activeIndex], nil
}

func newUnitNotFoundError(unitID uuid.UUID) error {
	return apperror.Errorf(apperror.NotFound, "unit %s does not exist", unitID)
}
