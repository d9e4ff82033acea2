package inventory

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stowmap/server/internal/database"
)

// loadTree returns the records that exist among ids, and their ancestors. The records can
// belong to anyone: permissions decides who may use them.
func loadTree(tx *gorm.DB, ids ...uuid.UUID) (*tree, error) {
	if len(ids) == 0 {
		return newTree(), nil
	}
	// A record has at most three ancestors below its unit.
	var records []*Record
	err := tx.Where(`id = ANY(ARRAY(
		SELECT unnest(ARRAY[child.id, child.parent_id, parent.parent_id, grandparent.parent_id, child.unit_id])
		FROM records AS child
		LEFT JOIN records AS parent ON parent.id = child.parent_id
		LEFT JOIN records AS grandparent ON grandparent.id = parent.parent_id
		WHERE child.id = ANY(?)))`, bindBatchIDs(ids)).Find(&records).Error
	if err != nil {
		return nil, fmt.Errorf("load %d records with their ancestors: %w", len(ids), err)
	}
	return newTree(records...), nil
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

// bindBatchIDs binds ids as an array inside a subquery. That hides its length, so PostgreSQL
// reuses one plan: planning takes longer than running a small batch.
func bindBatchIDs(ids []uuid.UUID) clause.Expr {
	return gorm.Expr("(SELECT ?::uuid[])::uuid[]", database.Array(ids))
}
