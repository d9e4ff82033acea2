package inventory

import (
	"maps"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// RevisionKind says what a Revision describes.
type RevisionKind string

// The kinds of revision. A create has none, because it replaces nothing.
const (
	RevisionEdit     RevisionKind = "edit"
	RevisionDelete   RevisionKind = "delete"
	RevisionConflict RevisionKind = "conflict"
)

// Snapshot is a record and its photos at one moment.
type Snapshot struct {
	Record   Record
	PhotoIDs []uuid.UUID
}

// Revision is one change to a record of an owner who keeps history. Adding or removing a photo
// is an edit of the photo's parent.
type Revision struct {
	Kind      RevisionKind
	ChangedAt time.Time
	ChangedBy uuid.UUID
	// Before holds, for a conflict, the values that lost.
	Before Snapshot
	// After is nil for a delete.
	After *Snapshot
	// ContentIDs are the records to restore with Before, parents first: all that a delete hid, and
	// otherwise the photos.
	ContentIDs []uuid.UUID
}

// RevisionRecorder stores revisions in the transaction that made them, after the records are saved.
type RevisionRecorder interface {
	RecordRevisions(tx *gorm.DB, revisions []Revision) error
}

// beginRevision captures the state before record changes. The caller calls finish afterwards.
func (m *merger) beginRevision(record *Record) (finish func()) {
	subject := record
	if record.Type == TypePhoto {
		subject = m.tree.findParent(record)
	}
	isNew := m.tree.records[subject.ID] == nil || m.writes.kinds[subject] == writeInsert
	if isNew || !m.writes.owners[subject.OwnerID].keepsHistory() {
		return func() {}
	}

	revision := m.newRevision(RevisionEdit, subject)
	return func() {
		if subject.isDeleted() && !revision.Before.Record.isDeleted() {
			revision.Kind = RevisionDelete
			revision.ContentIDs = collectIDs(m.tree.listUndeletedSubtree(subject)[1:])
		} else {
			revision.After = new(m.takeSnapshot(subject))
		}
		m.writes.revisions = append(m.writes.revisions, revision)
	}
}

// addConflictRevision keeps the record as it would have been with the values that lost.
func (m *merger) addConflictRevision(record *Record, currentValues, discardedValues fieldValues) error {
	if len(discardedValues) == 0 || record.Type == TypePhoto || !m.writes.owners[record.OwnerID].keepsHistory() {
		return nil
	}
	values := maps.Clone(currentValues)
	maps.Copy(values, discardedValues)

	revision := m.newRevision(RevisionConflict, record)
	revision.After = new(m.takeSnapshot(record))
	if err := revision.Before.Record.assignValues(values, m.now); err != nil {
		return err
	}
	m.writes.revisions = append(m.writes.revisions, revision)
	return nil
}

func (m *merger) newRevision(kind RevisionKind, record *Record) Revision {
	before := m.takeSnapshot(record)
	return Revision{Kind: kind, ChangedAt: m.now, ChangedBy: m.permissions.userID, Before: before, ContentIDs: before.PhotoIDs}
}

func (m *merger) takeSnapshot(record *Record) Snapshot {
	return Snapshot{Record: *record, PhotoIDs: collectIDs(m.tree.listUndeletedChildren(record.ID, TypePhoto))}
}
