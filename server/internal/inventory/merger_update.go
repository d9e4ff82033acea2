package inventory

import (
	"maps"

	"github.com/google/uuid"
)

// updateRecord edits, moves, deletes or undeletes a record that the user may edit.
func (m *merger) updateRecord(record *Record, edit *edit) (outcome, error) {
	values, err := record.decodeValues()
	if err != nil {
		return outcome{}, err
	}
	if err := m.checkUpdate(record, values, edit); err != nil {
		return outcome{}, err
	}

	acceptedValues, conflicts := edit.mergeFields(values)
	if acceptedValues.isDeleted() && m.tree.hasUnseenWrite(record, m.deviceID, edit.baseVersion) {
		delete(acceptedValues, fieldDeleted)
		conflicts = append(conflicts, Conflict{RecordID: record.ID, Field: fieldDeleted, LocalValue: true, RemoteValue: false})
	}

	parent, err := m.resolveParent(record, acceptedValues)
	if err != nil {
		return outcome{}, err
	}
	if len(acceptedValues)+len(conflicts) > 0 && !edit.isDelete() {
		if deletedIDs := m.listBlockingIDs(record, parent, acceptedValues); len(deletedIDs) > 0 {
			return outcome{deletedRecordIDs: deletedIDs}, nil
		}
	}

	if len(acceptedValues) > 0 {
		maps.Copy(values, acceptedValues)
		if err := m.storeValues(record, parent, values); err != nil {
			return outcome{}, err
		}
	}
	return outcome{conflicts: conflicts}, m.addConflictRevision(record, values, edit.discardedValues)
}

func (m *merger) checkUpdate(record *Record, currentValues fieldValues, edit *edit) error {
	if edit.recordType != record.Type {
		return rejectf(ReasonInvalid, "record %s has type %s, not %s", record.ID, record.Type, edit.recordType)
	}
	changesDeleted := edit.hasField(fieldDeleted) && edit.newValues.isDeleted() != record.isDeleted()
	if changesDeleted && record.Type == TypeUnit && record.OwnerID != m.permissions.userID {
		return rejectf(ReasonForbidden, "only the owner deletes or undeletes unit %s", record.ID)
	}
	return edit.checkImmutableFields(currentValues)
}

// resolveParent returns the parent that record has once acceptedValues are stored, nil for a unit.
func (m *merger) resolveParent(record *Record, acceptedValues fieldValues) (*Record, error) {
	newParentID := acceptedValues.parentID()
	if newParentID == nil {
		return m.tree.findParent(record), nil
	}
	parent, err := m.findEditableParent(*newParentID, record.Type)
	if err != nil {
		return nil, err
	}
	ownsBothUnits := record.OwnerID == m.permissions.userID && parent.OwnerID == m.permissions.userID
	if parent.UnitID != record.UnitID && !ownsBothUnits {
		return nil, rejectf(ReasonForbidden, "only the owner of both units moves record %s between them", record.ID)
	}
	return parent, nil
}

// listBlockingIDs returns the deleted records on or under which acceptedValues would be stored.
func (m *merger) listBlockingIDs(record, parent *Record, acceptedValues fieldValues) []uuid.UUID {
	deletedIDs := m.tree.listDeletedPathIDs(parent)
	if _, changesDeleted := acceptedValues[fieldDeleted]; record.isDeleted() && !changesDeleted {
		deletedIDs = append(deletedIDs, record.ID)
	}
	return deletedIDs
}

// storeValues replaces all fields of record, unless that would exceed a limit.
func (m *merger) storeValues(record, parent *Record, values fieldValues) error {
	wasLive := m.tree.isLive(record)
	isLive := m.tree.isLive(parent) && !values.isDeleted()
	becomesLive := isLive && !wasLive
	if becomesLive {
		if err := m.reserveSubtree(record); err != nil {
			return err
		}
	}
	if wasLive && !isLive {
		m.writes.owners[record.OwnerID].releaseUsage(m.tree.listUndeletedSubtree(record))
	}

	finishRevision := m.beginRevision(record)
	m.tree.moveRecord(record, parent)
	if err := record.assignValues(values, m.now); err != nil {
		return err
	}
	changesUnit := parent != nil && parent.UnitID != record.UnitID
	if changesUnit {
		m.moveSubtreeToUnit(record, parent.UnitID)
	}
	m.writeRecord(record, writeUpdate)
	if becomesLive || changesUnit {
		// Some devices have never received these descendants.
		for _, descendant := range m.tree.listSubtree(record)[1:] {
			m.writes.addRecord(descendant, writeVersion)
		}
	}
	finishRevision()
	return nil
}

func (m *merger) moveSubtreeToUnit(root *Record, unitID uuid.UUID) {
	for _, record := range m.tree.listSubtree(root) {
		m.writes.addRemoval(record)
		record.UnitID = unitID
		record.DeletedVersion = 0
	}
}
