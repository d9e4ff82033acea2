package inventory

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/database"
)

func listReferencedIDs(edits []*edit) []uuid.UUID {
	ids := make([]uuid.UUID, 0, 2*len(edits))
	for _, edit := range edits {
		ids = append(ids, edit.recordID)
		if parentID := edit.newValues.parentID(); parentID != nil {
			ids = append(ids, *parentID)
		}
	}
	return ids
}

// loadState reads all that applyEdits needs for edits.
func (m *merger) loadState(tx *gorm.DB, userID uuid.UUID, edits []*edit) (err error) {
	if m.tree, err = loadTree(tx, listReferencedIDs(edits)...); err != nil {
		return err
	}
	if m.permissions, err = loadPermissions(tx, userID, m.tree.listOwnerIDs()); err != nil {
		return err
	}
	if m.usedQRTokens, err = loadUsedQRTokens(tx, edits); err != nil {
		return err
	}
	if err := m.tree.loadChildrenOfType(tx, m.listRecordsWithHistory(), TypePhoto); err != nil {
		return err
	}
	if err := m.tree.loadChildrenOfType(tx, m.listUnitsGainingAreas(edits), TypeArea); err != nil {
		return err
	}
	return m.tree.loadDescendants(tx, m.listSubtreeRoots(edits))
}

// listRecordsWithHistory returns the loaded records whose photos a revision may have to list.
func (m *merger) listRecordsWithHistory() []*Record {
	var records []*Record
	for _, record := range m.tree.records {
		if owner := m.writes.owners[record.OwnerID]; owner != nil && owner.keepsHistory() {
			records = append(records, record)
		}
	}
	return records
}

// listUnitsGainingAreas returns the units in which edits may create or undelete an area.
func (m *merger) listUnitsGainingAreas(edits []*edit) []*Record {
	var unitIDs []uuid.UUID
	for _, edit := range edits {
		if edit.recordType != TypeArea || !edit.hasField(fieldDeleted) {
			continue
		}
		if area := m.tree.records[edit.recordID]; area != nil {
			unitIDs = append(unitIDs, area.UnitID)
		} else if parentID := edit.newValues.parentID(); parentID != nil {
			unitIDs = append(unitIDs, *parentID)
		}
	}
	return m.listEditableRecords(unitIDs)
}

// listSubtreeRoots returns the records that edits may move, delete or undelete with their contents.
func (m *merger) listSubtreeRoots(edits []*edit) []*Record {
	var ids []uuid.UUID
	for _, edit := range edits {
		if edit.hasField(fieldParentID) || edit.hasField(fieldDeleted) {
			ids = append(ids, edit.recordID)
		}
	}
	return m.listEditableRecords(ids)
}

func (m *merger) listEditableRecords(ids []uuid.UUID) []*Record {
	var records []*Record
	for _, id := range ids {
		if record := m.tree.records[id]; m.permissions.resolveAccess(m.tree, record).canEdit() {
			records = append(records, record)
		}
	}
	return records
}

func loadUsedQRTokens(tx *gorm.DB, edits []*edit) (map[qrTokenKey]bool, error) {
	var tokens []string
	for _, edit := range edits {
		if token, ok := edit.newValues[fieldQRToken].(string); ok {
			tokens = append(tokens, token)
		}
	}
	usedTokens := map[qrTokenKey]bool{}
	if len(tokens) == 0 {
		return usedTokens, nil
	}

	var keys []qrTokenKey
	err := tx.Raw(`
		SELECT owner_id, content ->> 'qrToken' AS qr_token FROM records
		WHERE type = 'container' AND content ->> 'qrToken' = ANY(?)`, database.Array(tokens)).Scan(&keys).Error
	if err != nil {
		return nil, fmt.Errorf("look up %d QR tokens: %w", len(tokens), err)
	}
	for _, key := range keys {
		usedTokens[key] = true
	}
	return usedTokens, nil
}
