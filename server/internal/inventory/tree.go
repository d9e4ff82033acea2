package inventory

import (
	"iter"
	"slices"

	"github.com/google/uuid"
)

// tree holds the records that one transaction loaded. Each has all of its ancestors in the
// tree; its descendants are present only if they were loaded too.
type tree struct {
	records  map[uuid.UUID]*Record
	children map[uuid.UUID][]*Record
}

func newTree(records ...*Record) *tree {
	t := &tree{
		records:  make(map[uuid.UUID]*Record, len(records)),
		children: map[uuid.UUID][]*Record{},
	}
	t.addRecords(records...)
	return t
}

// addRecords skips the records whose ID is already present.
func (t *tree) addRecords(records ...*Record) {
	for _, record := range records {
		if t.records[record.ID] != nil {
			continue
		}
		t.records[record.ID] = record
		if record.ParentID != nil {
			t.children[*record.ParentID] = append(t.children[*record.ParentID], record)
		}
	}
}

// moveRecord makes parent the parent of record.
func (t *tree) moveRecord(record, parent *Record) {
	oldParent := t.findParent(record)
	if oldParent == parent {
		return
	}
	t.children[oldParent.ID] = slices.DeleteFunc(t.children[oldParent.ID], func(child *Record) bool {
		return child == record
	})
	t.children[parent.ID] = append(t.children[parent.ID], record)
	record.ParentID = &parent.ID
}

// listOwnerIDs returns the owner of each unit.
func (t *tree) listOwnerIDs() []uuid.UUID {
	var ownerIDs []uuid.UUID
	for _, record := range t.records {
		if record.Type == TypeUnit {
			ownerIDs = append(ownerIDs, record.OwnerID)
		}
	}
	return ownerIDs
}

// findParent returns nil for a unit.
func (t *tree) findParent(record *Record) *Record {
	if record.ParentID == nil {
		return nil
	}
	return t.records[*record.ParentID]
}

// walkToRoot yields record, then each ancestor up to the unit. It yields nothing for nil.
func (t *tree) walkToRoot(record *Record) iter.Seq[*Record] {
	return func(yield func(*Record) bool) {
		current := record
		for current != nil && yield(current) {
			current = t.findParent(current)
		}
	}
}

// listDeletedPathIDs returns the deleted records among record and its ancestors, outermost first.
func (t *tree) listDeletedPathIDs(record *Record) []uuid.UUID {
	var ids []uuid.UUID
	for current := range t.walkToRoot(record) {
		if current.isDeleted() {
			ids = append(ids, current.ID)
		}
	}
	slices.Reverse(ids)
	return ids
}

// isLive reports whether neither record nor any of its ancestors is deleted.
func (t *tree) isLive(record *Record) bool {
	return len(t.listDeletedPathIDs(record)) == 0
}

// listSubtree returns root and all of its descendants, parents first.
func (t *tree) listSubtree(root *Record) []*Record {
	return t.collectSubtree(root, func(*Record) bool { return true })
}

// listUndeletedSubtree returns root and the descendants that are live whenever root is.
func (t *tree) listUndeletedSubtree(root *Record) []*Record {
	return t.collectSubtree(root, func(record *Record) bool { return !record.isDeleted() })
}

func (t *tree) collectSubtree(root *Record, shouldVisit func(*Record) bool) []*Record {
	subtree := []*Record{root}
	for index := 0; index < len(subtree); index++ {
		for _, child := range t.children[subtree[index].ID] {
			if shouldVisit(child) {
				subtree = append(subtree, child)
			}
		}
	}
	return subtree
}

func (t *tree) listUndeletedChildren(parentID uuid.UUID, childType RecordType) []*Record {
	var children []*Record
	for _, child := range t.children[parentID] {
		if child.Type == childType && !child.isDeleted() {
			children = append(children, child)
		}
	}
	return children
}

// hasUnseenWrite reports whether a device other than deviceID wrote root or a descendant after
// baseVersion.
func (t *tree) hasUnseenWrite(root *Record, deviceID uuid.UUID, baseVersion int64) bool {
	for _, record := range t.listSubtree(root) {
		for writerID, version := range record.WriterVersions {
			if writerID != deviceID && version > baseVersion {
				return true
			}
		}
	}
	return false
}
