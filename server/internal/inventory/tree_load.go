package inventory

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/database"
)

// loadWithAncestors adds the records that exist among ids, and their ancestors. It runs one query
// per tree level. The records can belong to anyone: permissions decides who may use them.
func (t *tree) loadWithAncestors(tx *gorm.DB, ids ...uuid.UUID) error {
	for ids = t.listMissingIDs(ids); len(ids) > 0; ids = t.listMissingIDs(ids) {
		var records []*Record
		if err := tx.Where("id = ANY(?)", database.Array(ids)).Find(&records).Error; err != nil {
			return fmt.Errorf("load %d records: %w", len(ids), err)
		}
		t.addRecords(records...)
		ids = listAncestorIDs(records)
	}
	return nil
}

// loadDescendants adds all descendants of roots, without Content. It runs one query per tree level.
func (t *tree) loadDescendants(tx *gorm.DB, roots []*Record) error {
	for parents := roots; len(parents) > 0; {
		children, err := t.loadChildren(tx, parents)
		if err != nil {
			return err
		}
		parents = slices.DeleteFunc(children, func(child *Record) bool { return child.Type == TypePhoto })
	}
	return nil
}

// loadChildrenOfType adds the matching children of parents, without Content.
func (t *tree) loadChildrenOfType(tx *gorm.DB, parents []*Record, childType RecordType) error {
	if len(parents) == 0 {
		return nil
	}
	_, err := t.loadChildren(tx.Where("type = ?", childType), parents)
	return err
}

func (t *tree) loadChildren(query *gorm.DB, parents []*Record) ([]*Record, error) {
	var children []*Record
	err := query.Omit("content").
		Where("parent_id = ANY(?)", database.Array(collectIDs(parents))).
		Order("version").
		Find(&children).Error
	if err != nil {
		return nil, fmt.Errorf("load children of %d records: %w", len(parents), err)
	}
	t.addRecords(children...)
	return children, nil
}

func (t *tree) listMissingIDs(ids []uuid.UUID) []uuid.UUID {
	missingIDs := map[uuid.UUID]bool{}
	for _, id := range ids {
		if t.records[id] == nil {
			missingIDs[id] = true
		}
	}
	return slices.Collect(maps.Keys(missingIDs))
}

// listAncestorIDs returns the ancestors that records name directly: their parents and units.
func listAncestorIDs(records []*Record) []uuid.UUID {
	var ids []uuid.UUID
	for _, record := range records {
		if record.ParentID != nil {
			ids = append(ids, *record.ParentID, record.UnitID)
		}
	}
	return ids
}
