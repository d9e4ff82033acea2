package inventory

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/database"
)

// deletedRecordRetention is how long a deleted record can be undeleted.
const deletedRecordRetention = 30 * 24 * time.Hour

// PurgeDeletedRecords removes the subtrees that were deleted at least 30 days ago, and old
// idempotency keys. A failure for one owner does not stop the others.
func (s *Service) PurgeDeletedRecords(ctx context.Context) error {
	db, cutoff := s.db.WithContext(ctx), s.clock.Now().Add(-deletedRecordRetention)

	var ownerIDs []uuid.UUID
	err := db.Model(&Record{}).Where("deleted_at <= ?", cutoff).Distinct().Pluck("owner_id", &ownerIDs).Error
	if err != nil {
		return fmt.Errorf("list owners of records deleted before %s: %w", cutoff, err)
	}

	errs := []error{purgeIdempotencyKeys(db, cutoff)}
	for _, ownerID := range ownerIDs {
		err := s.runWriteTransaction(ctx, func(tx *gorm.DB, writes *writeSet) error {
			return purgeRecords(tx, writes, ownerID, cutoff)
		})
		if err != nil {
			errs = append(errs, fmt.Errorf("purge records of owner %s: %w", ownerID, err))
		}
	}
	return errors.Join(errs...)
}

func purgeRecords(tx *gorm.DB, writes *writeSet, ownerID uuid.UUID, cutoff time.Time) (err error) {
	if writes.owners, err = lockOwners(tx.Where("id = ?", ownerID)); err != nil {
		return err
	}
	var roots []*Record
	if err := tx.Omit("content").Where("owner_id = ? AND deleted_at <= ?", ownerID, cutoff).Find(&roots).Error; err != nil {
		return fmt.Errorf("load deleted records: %w", err)
	}
	expired := newTree(roots...)
	if err := expired.loadDescendants(tx, roots); err != nil {
		return err
	}

	for _, record := range expired.records {
		if isUnitPurged := expired.records[record.UnitID] != nil; isUnitPurged {
			writes.ownerIDsByChangedUnit[record.UnitID] = ownerID
		} else {
			writes.addRemoval(record)
		}
	}
	ids := slices.Collect(maps.Keys(expired.records))
	err = tx.Exec(`
		WITH purged AS (DELETE FROM records WHERE id = ANY(?) RETURNING owner_id, id, type)
		INSERT INTO purged_units (owner_id, unit_id) SELECT owner_id, id FROM purged WHERE type = 'unit'
		ON CONFLICT DO NOTHING`, database.Array(ids)).Error
	if err != nil {
		return fmt.Errorf("delete %d records: %w", len(ids), err)
	}
	return nil
}
