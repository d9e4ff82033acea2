package history

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stowmap/server/internal/database"
	"stowmap/server/internal/inventory"
)

// extendEditOfSameHour keeps the first Before, and its expiry, when a record is edited again.
var extendEditOfSameHour = clause.OnConflict{
	Columns:     []clause.Column{{Name: "record_id"}, {Name: "hour_bucket"}, {Name: "owner_id"}},
	TargetWhere: clause.Where{Exprs: []clause.Expression{gorm.Expr("kind = 'edit'")}},
	DoUpdates:   clause.AssignmentColumns([]string{"changed_at", "changed_by", "after", "after_photo_ids"}),
}

// RecordRevisions stores the revisions of one batch. It implements inventory.RevisionRecorder.
func (*Service) RecordRevisions(tx *gorm.DB, revisions []inventory.Revision) error {
	if len(revisions) == 0 {
		return nil
	}
	var entries []*Entry
	var entryIDs, contentIDs []uuid.UUID
	for _, revision := range groupEditsByRecord(revisions) {
		entry, err := newEntry(revision)
		if err != nil {
			return err
		}
		entries = append(entries, entry)
		for _, contentID := range revision.ContentIDs {
			entryIDs = append(entryIDs, entry.ID)
			contentIDs = append(contentIDs, contentID)
		}
	}

	if err := tx.Clauses(extendEditOfSameHour).Create(&entries).Error; err != nil {
		return fmt.Errorf("insert %d history entries: %w", len(entries), err)
	}
	return copyContents(tx, entryIDs, contentIDs)
}

// groupEditsByRecord leaves one edit per record, because an upsert cannot change a row twice.
func groupEditsByRecord(revisions []inventory.Revision) []inventory.Revision {
	grouped := make([]inventory.Revision, 0, len(revisions))
	editIndexByRecord := map[uuid.UUID]int{}
	for _, revision := range revisions {
		if revision.Kind == inventory.RevisionEdit {
			recordID := revision.Before.Record.ID
			if index, ok := editIndexByRecord[recordID]; ok {
				grouped[index].After = revision.After
				continue
			}
			editIndexByRecord[recordID] = len(grouped)
		}
		grouped = append(grouped, revision)
	}
	return grouped
}

// copyContents copies the record recordIDs[i] into the entry entryIDs[i]. It runs inside the
// database, because a deleted unit can hold 100,000 items. The join with history_entries skips an
// edit that extended an earlier entry.
func copyContents(tx *gorm.DB, entryIDs, recordIDs []uuid.UUID) error {
	if len(recordIDs) == 0 {
		return nil
	}
	err := tx.Exec(`
		INSERT INTO history_contents (entry_id, position, photo_id, record)
		SELECT contents.entry_id, contents.position, CASE WHEN type = 'photo' THEN records.id END,
			content || jsonb_build_object('id', records.id, 'type', type, 'parentId', parent_id, 'deleted', false)
		FROM unnest(?::uuid[], ?::uuid[]) WITH ORDINALITY AS contents (entry_id, record_id, position)
		JOIN history_entries ON history_entries.id = contents.entry_id
		JOIN records ON records.id = contents.record_id`,
		database.Array(entryIDs), database.Array(recordIDs)).Error
	if err != nil {
		return fmt.Errorf("copy %d records into history: %w", len(recordIDs), err)
	}
	return nil
}
