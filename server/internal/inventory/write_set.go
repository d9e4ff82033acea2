package inventory

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stowmap/server/internal/database"
)

// writeKind is ordered: each kind also saves the columns of the kinds before it.
type writeKind int

const (
	// writeVersion saves only the unit and the versions, so the record may lack its Content.
	writeVersion writeKind = iota + 1
	writeUpdate
	writeInsert
)

type removalRow struct {
	unitID   uuid.UUID
	version  int64
	recordID uuid.UUID
}

// writeSet collects the rows that one transaction changes, and saves them in bulk.
type writeSet struct {
	owners                map[uuid.UUID]*owner
	records               []*Record
	kinds                 map[*Record]writeKind
	removals              []removalRow
	revisions             []Revision
	ownerIDsByChangedUnit map[uuid.UUID]uuid.UUID
}

func newWriteSet() *writeSet {
	return &writeSet{kinds: map[*Record]writeKind{}, ownerIDsByChangedUnit: map[uuid.UUID]uuid.UUID{}}
}

// addRecord gives record its owner's next version, so that every device pulls it.
func (w *writeSet) addRecord(record *Record, kind writeKind) {
	record.Version = w.owners[record.OwnerID].allocateVersion()
	if _, ok := w.kinds[record]; !ok {
		w.records = append(w.records, record)
	}
	w.kinds[record] = max(w.kinds[record], kind)
	w.ownerIDsByChangedUnit[record.UnitID] = record.OwnerID
}

// addRemoval tells the devices that pull record's current unit that the record left it.
func (w *writeSet) addRemoval(record *Record) {
	version := w.owners[record.OwnerID].allocateVersion()
	w.removals = append(w.removals, removalRow{unitID: record.UnitID, version: version, recordID: record.ID})
	w.ownerIDsByChangedUnit[record.UnitID] = record.OwnerID
}

func (w *writeSet) save(tx *gorm.DB) error {
	steps := []func(*gorm.DB) error{w.insertRecords, w.updateRecords, w.updateVersions, w.insertRemovals, w.updateOwners}
	for _, step := range steps {
		if err := step(tx); err != nil {
			return err
		}
	}
	return nil
}

func (w *writeSet) listRecords(kind writeKind) []*Record {
	var records []*Record
	for _, record := range w.records {
		if w.kinds[record] == kind {
			records = append(records, record)
		}
	}
	return records
}

// insertRecords is not an upsert, so a concurrent create by another account is never overwritten.
func (w *writeSet) insertRecords(tx *gorm.DB) error {
	return insertRows(tx, w.listRecords(writeInsert))
}

func (w *writeSet) updateRecords(tx *gorm.DB) error {
	return insertRows(tx.Clauses(clause.OnConflict{UpdateAll: true}), w.listRecords(writeUpdate))
}

func (w *writeSet) updateVersions(tx *gorm.DB) error {
	records := w.listRecords(writeVersion)
	if len(records) == 0 {
		return nil
	}
	err := tx.Exec(`
		UPDATE records
		SET unit_id = changed.unit_id, version = changed.version, deleted_version = changed.deleted_version
		FROM unnest(?::uuid[], ?::uuid[], ?::bigint[], ?::bigint[]) AS changed (id, unit_id, version, deleted_version)
		WHERE records.id = changed.id`,
		bindColumn(records, func(r *Record) uuid.UUID { return r.ID }),
		bindColumn(records, func(r *Record) uuid.UUID { return r.UnitID }),
		bindColumn(records, func(r *Record) int64 { return r.Version }),
		bindColumn(records, func(r *Record) int64 { return r.DeletedVersion }),
	).Error
	if err != nil {
		return fmt.Errorf("update versions of %d records: %w", len(records), err)
	}
	return nil
}

func (w *writeSet) insertRemovals(tx *gorm.DB) error {
	if len(w.removals) == 0 {
		return nil
	}
	err := tx.Exec(`
		INSERT INTO removals (unit_id, version, record_id)
		SELECT * FROM unnest(?::uuid[], ?::bigint[], ?::uuid[])`,
		bindColumn(w.removals, func(r removalRow) uuid.UUID { return r.unitID }),
		bindColumn(w.removals, func(r removalRow) int64 { return r.version }),
		bindColumn(w.removals, func(r removalRow) uuid.UUID { return r.recordID }),
	).Error
	if err != nil {
		return fmt.Errorf("insert %d removals: %w", len(w.removals), err)
	}
	return nil
}

func (w *writeSet) updateOwners(tx *gorm.DB) error {
	owners := slices.DeleteFunc(slices.Collect(maps.Values(w.owners)), func(o *owner) bool { return !o.isChanged })
	if len(owners) == 0 {
		return nil
	}
	err := tx.Exec(`
		UPDATE users SET version = changed.version, inventory_usage = changed.usage
		FROM unnest(?::uuid[], ?::bigint[], ?::jsonb[]) AS changed (id, version, usage)
		WHERE users.id = changed.id`,
		bindColumn(owners, func(o *owner) uuid.UUID { return o.ID }),
		bindColumn(owners, func(o *owner) int64 { return o.Version }),
		bindColumn(owners, func(o *owner) usage { return o.Usage }),
	).Error
	if err != nil {
		return fmt.Errorf("update version and usage of %d owners: %w", len(owners), err)
	}
	return nil
}

// insertRows binds one parameter per value, so it is for at most MaxBatchChanges rows.
func insertRows[Row any](tx *gorm.DB, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("save %d rows of %T: %w", len(rows), rows[0], err)
	}
	return nil
}

// bindColumn binds one value of every row as a single parameter, for any number of rows.
func bindColumn[Row, Value any](rows []Row, selectValue func(Row) Value) any {
	values := make([]Value, len(rows))
	for index, row := range rows {
		values[index] = selectValue(row)
	}
	return database.Array(values)
}
