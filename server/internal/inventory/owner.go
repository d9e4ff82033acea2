package inventory

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/account"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/plan"
)

var errUserDeleted = apperror.Errorf(apperror.Unauthorized, "the account was deleted")

// owner is a row of the users table that the transaction has locked.
type owner struct {
	ID             uuid.UUID
	Plan           plan.Plan
	HistoryEnabled bool
	// Version is the last version given to one of the owner's records or removals.
	Version int64
	Usage   usage `gorm:"column:inventory_usage;serializer:json"`

	isChanged bool
}

// allocateVersion also marks the row for saving. Usage changes only together with a version.
func (o *owner) allocateVersion() int64 {
	o.isChanged = true
	o.Version++
	return o.Version
}

func (o *owner) keepsHistory() bool {
	return o.HistoryEnabled && o.Plan.IsPaid()
}

// reserveUsage counts records toward the owner's limits, or rejects them all.
func (o *owner) reserveUsage(records []*Record) error {
	addition := measureUsage(records)
	if err := o.Usage.checkAddition(addition, o.Plan); err != nil {
		return err
	}
	o.Usage = o.Usage.add(addition)
	return nil
}

func (o *owner) releaseUsage(records []*Record) {
	o.Usage = o.Usage.subtract(measureUsage(records))
}

// lockOwnersOfRecords locks the user, which also serializes repeats of one request, and the owners
// of those among recordIDs that are in a unit shared with the user for editing.
func lockOwnersOfRecords(tx *gorm.DB, userID uuid.UUID, recordIDs ...uuid.UUID) (map[uuid.UUID]*owner, error) {
	owners, err := lockOwners(tx.Where(`id IN (
		SELECT ?::uuid
		UNION
		SELECT owner_id FROM shares
		WHERE member_id = ? AND status = 'active' AND access = 'edit'
		AND unit_id = ANY(ARRAY(SELECT unit_id FROM records WHERE id = ANY(?))))`,
		userID, userID, bindBatchIDs(recordIDs)))
	if err != nil {
		return nil, err
	}
	if owners[userID] == nil {
		return nil, errUserDeleted
	}
	return owners, nil
}

// lockOwners locks the users that query selects.
func lockOwners(query *gorm.DB) (map[uuid.UUID]*owner, error) {
	var rows []*owner
	if err := account.WithRowLock(query).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("lock owners: %w", err)
	}
	owners := make(map[uuid.UUID]*owner, len(rows))
	for _, row := range rows {
		owners[row.ID] = row
	}
	return owners, nil
}
