package inventory

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// maxPageContentBytes keeps a page of very long notes small enough for a slow connection.
	maxPageContentBytes = 4_000_000
	// maxEntriesPerQuery bounds the memory that is used before maxPageContentBytes takes effect.
	maxEntriesPerQuery = 500
)

// changeEntry says that a record was written in a unit, or left it, at EntryVersion.
type changeEntry struct {
	EntryVersion int64
	RecordID     uuid.UUID
	// Record is the current state, in whichever unit, or the zero Record after a purge.
	Record Record `gorm:"embedded"`
}

// changeReader fills one page with the changes of one unit after another.
type changeReader struct {
	tx          *gorm.DB
	permissions permissions
	limit       int

	entries      []*changeEntry
	contentBytes int
	hasMore      bool
}

// readUnit reads from position towards latestVersion until the page is full, and advances position.
func (r *changeReader) readUnit(position *unitPosition, latestVersion int64) error {
	for !r.hasMore && position.Version < latestVersion {
		// One entry past the limit shows whether another page follows.
		queryLimit := min(r.limit-len(r.entries)+1, maxEntriesPerQuery)
		entries, err := r.queryEntries(*position, queryLimit)
		if err != nil {
			return err
		}
		for _, entry := range entries {
			if len(r.entries) == r.limit || r.contentBytes >= maxPageContentBytes {
				r.hasMore = true
				return nil
			}
			r.entries = append(r.entries, entry)
			r.contentBytes += len(entry.Record.Content)
			position.Version = entry.EntryVersion
		}
		if len(entries) < queryLimit {
			position.Version = latestVersion
		}
	}
	return nil
}

func (r *changeReader) queryEntries(position unitPosition, limit int) ([]*changeEntry, error) {
	var entries []*changeEntry
	err := r.tx.Raw(`
		SELECT entries.version AS entry_version, entries.record_id, id, owner_id, unit_id, parent_id, type, content,
			uploaded, deleted_at, deleted_version, records.version, updated_at, updated_by
		FROM (
			(SELECT version, id AS record_id FROM records
				WHERE unit_id = @unit AND version > @version ORDER BY version LIMIT @limit)
			UNION ALL
			(SELECT version, record_id FROM removals
				WHERE unit_id = @unit AND version > @version ORDER BY version LIMIT @limit)
			ORDER BY version LIMIT @limit
		) AS entries
		LEFT JOIN records ON records.id = entries.record_id
		ORDER BY entries.version`,
		sql.Named("unit", position.UnitID), sql.Named("version", position.Version), sql.Named("limit", limit),
	).Find(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("read unit %s after version %d: %w", position.UnitID, position.Version, err)
	}
	return entries, nil
}

// resolveEntries returns each entry's current record if the user may see it, and otherwise a removal.
func (r *changeReader) resolveEntries() ([]*Record, []Removal, error) {
	ancestors, err := r.loadAncestorsOfSharedRecords()
	if err != nil {
		return nil, nil, err
	}
	records, removals := make([]*Record, 0, len(r.entries)), []Removal{}
	resolvedIDs := make(map[uuid.UUID]bool, len(r.entries))
	for _, entry := range r.entries {
		switch {
		case resolvedIDs[entry.RecordID]:
		case r.permissions.resolveAccess(ancestors, &entry.Record).canView():
			records = append(records, &entry.Record)
		default:
			removals = append(removals, Removal{RecordID: entry.RecordID})
		}
		resolvedIDs[entry.RecordID] = true
	}
	return records, removals, nil
}

func (r *changeReader) loadAncestorsOfSharedRecords() (*tree, error) {
	var parentIDs []uuid.UUID
	for _, entry := range r.entries {
		if entry.Record.OwnerID != r.permissions.userID && entry.Record.ParentID != nil {
			parentIDs = append(parentIDs, *entry.Record.ParentID)
		}
	}
	return loadTree(r.tx.Omit("content"), parentIDs...)
}
