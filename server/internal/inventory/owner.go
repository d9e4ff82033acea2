package inventory

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stowmap/server/internal/account"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/database"
	"stowmap/server/internal/share"
)

// owner is a user whose row the transaction has locked.
type owner struct {
	*account.User

	usage usage
	// The values in the database, which tell whether a save is needed.
	storedVersion int64
	storedUsage   usage
}

type usageRow struct {
	OwnerID uuid.UUID `gorm:"primaryKey"`
	Usage   usage     `gorm:"embedded"`
}

func (usageRow) TableName() string { return "inventory_usage" }

func (o *owner) allocateVersion() int64 {
	o.Version++
	return o.Version
}

func (o *owner) keepsHistory() bool {
	return o.HistoryEnabled && o.Plan.IsPaid()
}

// reserveUsage counts records toward the owner's limits, or rejects them all.
func (o *owner) reserveUsage(records ...*Record) error {
	addition := measureUsage(records...)
	if err := o.usage.checkAddition(addition, o.Plan); err != nil {
		return err
	}
	o.usage = o.usage.add(addition)
	return nil
}

func (o *owner) releaseUsage(records ...*Record) {
	o.usage = o.usage.subtract(measureUsage(records...))
}

// lockOwnersOfRecords locks the user, which also serializes repeats of one request, and the owners
// of those among recordIDs that are in a unit shared with the user for editing.
func lockOwnersOfRecords(tx *gorm.DB, userID uuid.UUID, recordIDs ...uuid.UUID) (map[uuid.UUID]*owner, error) {
	var ownerIDs []uuid.UUID
	err := tx.Model(&share.Share{}).
		Where("member_id = ? AND status = ? AND access = ?", userID, share.StatusActive, share.AccessEdit).
		Where("unit_id IN (SELECT unit_id FROM records WHERE id = ANY(?))", database.Array(recordIDs)).
		Pluck("owner_id", &ownerIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list owners of units shared with user %s: %w", userID, err)
	}

	owners, err := lockOwners(tx, append(ownerIDs, userID)...)
	if err != nil {
		return nil, err
	}
	if owners[userID] == nil {
		return nil, apperror.Errorf(apperror.Unauthorized, "user %s does not exist", userID)
	}
	return owners, nil
}

// lockOwners locks the users until tx ends and returns those that exist.
func lockOwners(tx *gorm.DB, ids ...uuid.UUID) (map[uuid.UUID]*owner, error) {
	users, err := account.LockUsers(tx, ids...)
	if err != nil {
		return nil, err
	}
	var rows []usageRow
	if err := tx.Where("owner_id IN ?", ids).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load usage of owners %v: %w", ids, err)
	}

	owners := make(map[uuid.UUID]*owner, len(users))
	for id, user := range users {
		owners[id] = &owner{User: user, storedVersion: user.Version}
	}
	for _, row := range rows {
		owners[row.OwnerID].usage = row.Usage
		owners[row.OwnerID].storedUsage = row.Usage
	}
	return owners, nil
}

func (w *writeSet) saveOwnerVersions(tx *gorm.DB) error {
	var ids []uuid.UUID
	var versions []int64
	for _, owner := range w.owners {
		if owner.Version != owner.storedVersion {
			ids = append(ids, owner.ID)
			versions = append(versions, owner.Version)
		}
	}
	if len(ids) == 0 {
		return nil
	}
	err := tx.Exec(`
		UPDATE users SET version = changed.version
		FROM unnest(?::uuid[], ?::bigint[]) AS changed (id, version)
		WHERE users.id = changed.id`, database.Array(ids), database.Array(versions)).Error
	if err != nil {
		return fmt.Errorf("save versions of owners %v: %w", ids, err)
	}
	return nil
}

func (w *writeSet) saveOwnerUsage(tx *gorm.DB) error {
	var rows []usageRow
	for _, owner := range w.owners {
		if owner.usage != owner.storedUsage {
			rows = append(rows, usageRow{OwnerID: owner.ID, Usage: owner.usage})
		}
	}
	return insertRows(tx.Clauses(clause.OnConflict{UpdateAll: true}), rows)
}
