package inventory

import (
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
)

type qrTokenKey struct {
	OwnerID uuid.UUID
	QRToken string
}

// merger applies one device's edits to a tree in memory. It performs no I/O.
type merger struct {
	permissions permissions
	deviceID    uuid.UUID
	now         time.Time
	tree        *tree
	// usedQRTokens holds at least the tokens of the batch that are already in use.
	usedQRTokens map[qrTokenKey]bool
	writes       *writeSet
}

// outcome is what an edit that was not rejected leaves for the user to resolve.
type outcome struct {
	conflicts        []Conflict
	deletedRecordIDs []uuid.UUID
}

// applyEdits applies edits in order. An edit that fails has no effect on the others.
func (m *merger) applyEdits(edits []*edit) ([]Result, error) {
	results := make([]Result, len(edits))
	for index, edit := range edits {
		result, err := newResult(m.applyEdit(edit))
		if err != nil {
			return nil, err
		}
		results[index] = result
	}
	for index, edit := range edits {
		results[index].RecordID = edit.rawRecordID
		if record := m.tree.records[edit.recordID]; m.permissions.resolveAccess(m.tree, record).canView() {
			results[index].Record = record
		}
	}
	return results, nil
}

// newResult turns a rejection into a Result, and returns any other error.
func newResult(unresolved outcome, err error) (Result, error) {
	if rejection, ok := errors.AsType[*rejectionError](err); ok {
		return Result{Status: StatusRejected, Reason: rejection.reason, Message: rejection.message}, nil
	}
	if err != nil {
		return Result{}, err
	}
	if len(unresolved.conflicts) == 0 && len(unresolved.deletedRecordIDs) == 0 {
		return Result{Status: StatusApplied}, nil
	}
	return Result{Status: StatusConflict, Conflicts: unresolved.conflicts, DeletedRecordIDs: unresolved.deletedRecordIDs}, nil
}

func (m *merger) applyEdit(edit *edit) (outcome, error) {
	if edit.err != nil {
		return outcome{}, edit.err
	}
	if edit.isCreate && m.tree.records[edit.recordID] == nil {
		return m.createRecord(edit)
	}
	record, err := m.findEditableRecord(edit.recordID)
	if err != nil {
		return outcome{}, err
	}
	return m.updateRecord(record, edit)
}

func (m *merger) createRecord(edit *edit) (outcome, error) {
	if err := edit.checkAllFieldsPresent(); err != nil {
		return outcome{}, err
	}
	record := &Record{ID: edit.recordID, OwnerID: m.permissions.userID, UnitID: edit.recordID, Type: edit.recordType}
	if err := record.assignValues(edit.newValues, m.now); err != nil {
		return outcome{}, err
	}
	if record.ParentID != nil {
		parent, err := m.findEditableParent(*record.ParentID, record.Type)
		if err != nil {
			return outcome{}, err
		}
		if deletedIDs := m.tree.listDeletedPathIDs(parent); len(deletedIDs) > 0 {
			return outcome{deletedRecordIDs: deletedIDs}, nil
		}
		record.OwnerID, record.UnitID = parent.OwnerID, parent.UnitID
	}

	qrToken, hasQRToken := edit.newValues[fieldQRToken].(string)
	tokenKey := qrTokenKey{OwnerID: record.OwnerID, QRToken: qrToken}
	if m.usedQRTokens[tokenKey] {
		return outcome{}, rejectf(ReasonInvalid, "field %s must be unique", fieldQRToken)
	}
	if !record.isDeleted() {
		if err := m.reserveSubtree(record); err != nil {
			return outcome{}, err
		}
	}

	if hasQRToken {
		m.usedQRTokens[tokenKey] = true
	}
	finishRevision := m.beginRevision(record)
	m.tree.addRecords(record)
	m.writeRecord(record, writeInsert)
	finishRevision()
	return outcome{}, nil
}

func (m *merger) findEditableRecord(id uuid.UUID) (*Record, error) {
	record := m.tree.records[id]
	access := m.permissions.resolveAccess(m.tree, record)
	if access == accessNone {
		return nil, rejectf(ReasonNotFound, "record %s does not exist", id)
	}
	// The owner is not locked if the user became an editor after the transaction took its locks.
	if !access.canEdit() || m.writes.owners[record.OwnerID] == nil {
		return nil, rejectf(ReasonForbidden, "record %s is in a unit that the user may not edit", id)
	}
	return record, nil
}

func (m *merger) findEditableParent(parentID uuid.UUID, childType RecordType) (*Record, error) {
	parent, err := m.findEditableRecord(parentID)
	if err != nil {
		return nil, err
	}
	if !slices.Contains(parentTypes[childType], parent.Type) {
		return nil, rejectf(ReasonInvalid, "type %s cannot be the parent of type %s", parent.Type, childType)
	}
	return parent, nil
}

// reserveSubtree counts root, which is about to become live, and its contents toward the limits.
func (m *merger) reserveSubtree(root *Record) error {
	if root.Type == TypeArea && len(m.tree.listUndeletedChildren(root.UnitID, TypeArea)) >= maxAreasPerUnit {
		return rejectf(ReasonInvalid, "area count exceeds the limit of %d per unit", maxAreasPerUnit)
	}
	return m.writes.owners[root.OwnerID].reserveUsage(m.tree.listUndeletedSubtree(root))
}

// writeRecord attributes the record's new state to the user and the device.
func (m *merger) writeRecord(record *Record, kind writeKind) {
	m.writes.addRecord(record, kind)
	if record.WriterVersions == nil {
		record.WriterVersions = map[uuid.UUID]int64{}
	}
	record.WriterVersions[m.deviceID] = record.Version
	record.UpdatedAt, record.UpdatedBy = m.now, m.permissions.userID
	if record.isDeleted() {
		record.DeletedVersion = record.Version
	}
}
