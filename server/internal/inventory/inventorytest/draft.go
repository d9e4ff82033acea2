// Package inventorytest builds changes and simulates devices for tests and benchmarks.
package inventorytest

import (
	"encoding/hex"
	"encoding/json"
	"maps"

	"github.com/google/uuid"

	"stowmap/server/internal/inventory"
)

const timestamp = "2026-03-01T09:30:00.000Z"

// Draft is a record as a device knows it. Its methods build changes based on Values.
type Draft struct {
	Type   inventory.RecordType
	ID     uuid.UUID
	Values map[string]any
}

// NewUnit returns a valid unit.
func NewUnit() Draft {
	return newDraft(inventory.TypeUnit, map[string]any{
		"name": "Garage", "widthFt": 10, "lengthFt": 15, "gridFt": 1, "doorSide": "bottom",
	})
}

// NewArea returns a valid area in unit.
func NewArea(unit Draft) Draft {
	return newDraft(inventory.TypeArea, map[string]any{
		"parentId": unit.ID, "name": "Shelf", "bounds": NewBounds(0, 0, 2, 2), "color": "#5B8DEF",
	})
}

// NewContainer returns a valid container under parent.
func NewContainer(parent Draft) Draft {
	token := uuid.New()
	return newDraft(inventory.TypeContainer, map[string]any{
		"parentId": parent.ID, "labelId": "B-1", "name": "Box", "notes": "",
		"stackPosition": nil, "qrEnabled": true, "qrToken": hex.EncodeToString(token[:]),
	})
}

// NewItem returns a valid item under parent.
func NewItem(parent Draft) Draft {
	return newDraft(inventory.TypeItem, map[string]any{
		"parentId": parent.ID, "name": "Lamp", "quantity": 1, "notes": "", "tags": []string{}, "valueCents": nil,
	})
}

// NewPhoto returns a valid photo of parent.
func NewPhoto(parent Draft) Draft {
	return newDraft(inventory.TypePhoto, map[string]any{"parentId": parent.ID, "bytes": 100_000})
}

// NewBounds returns a value for an area's bounds field.
func NewBounds(x, y, w, h float64) map[string]any {
	return map[string]any{"x": x, "y": y, "w": w, "h": h}
}

func newDraft(recordType inventory.RecordType, values map[string]any) Draft {
	values["createdAt"], values["deleted"] = timestamp, false
	return Draft{Type: recordType, ID: uuid.New(), Values: values}
}

// With returns a copy in which field holds value.
func (d Draft) With(field string, value any) Draft {
	d.Values = maps.Clone(d.Values)
	d.Values[field] = value
	return d
}

// Create returns the change that creates the record.
func (d Draft) Create() inventory.Change {
	fields := make(map[string]inventory.FieldChange, len(d.Values))
	for name, value := range d.Values {
		fields[name] = inventory.FieldChange{NewValue: mustEncode(value)}
	}
	return inventory.Change{RecordType: d.Type, RecordID: d.ID.String(), Fields: fields}
}

// Edit returns the change that replaces the draft's values by newValues.
func (d Draft) Edit(newValues map[string]any) inventory.Change {
	fields := make(map[string]inventory.FieldChange, len(newValues))
	for name, value := range newValues {
		fields[name] = inventory.FieldChange{BaseValue: mustEncode(d.Values[name]), NewValue: mustEncode(value)}
	}
	return inventory.Change{RecordType: d.Type, RecordID: d.ID.String(), BaseUpdatedAt: new(timestamp), Fields: fields}
}

// Set returns the change that edits one field.
func (d Draft) Set(field string, value any) inventory.Change {
	return d.Edit(map[string]any{field: value})
}

// MoveTo returns the change that moves the record under parent.
func (d Draft) MoveTo(parent Draft) inventory.Change {
	return d.Set("parentId", parent.ID)
}

// Delete returns the change that deletes the record as seen at baseVersion.
func (d Draft) Delete(baseVersion int64) inventory.Change {
	change := d.Set("deleted", true)
	change.BaseVersion = baseVersion
	return change
}

// Undelete returns the change that undoes Delete.
func (d Draft) Undelete() inventory.Change {
	return d.With("deleted", true).Set("deleted", false)
}

// Discard returns the change that reports a value that lost a conflict.
func (d Draft) Discard(field string, value any) inventory.Change {
	change := d.Edit(nil)
	change.DiscardedValues = map[string]json.RawMessage{field: mustEncode(value)}
	return change
}

// Branch is one record of each type, each under the one before it.
type Branch struct {
	Unit, Area, Container, Item, Photo Draft
}

// NewBranch returns a valid branch.
func NewBranch() Branch {
	unit := NewUnit()
	area := NewArea(unit)
	container := NewContainer(area)
	item := NewItem(container)
	return Branch{Unit: unit, Area: area, Container: container, Item: item, Photo: NewPhoto(item)}
}

// Drafts returns the branch's records, parents first.
func (b Branch) Drafts() []Draft {
	return []Draft{b.Unit, b.Area, b.Container, b.Item, b.Photo}
}

// NewChildren returns count records that newChild builds under parent.
func NewChildren(count int, newChild func(parent Draft) Draft, parent Draft) []Draft {
	drafts := make([]Draft, count)
	for index := range drafts {
		drafts[index] = newChild(parent)
	}
	return drafts
}

// BuildChanges returns the change that buildChange builds for each draft.
func BuildChanges(drafts []Draft, buildChange func(Draft) inventory.Change) []inventory.Change {
	changes := make([]inventory.Change, len(drafts))
	for index, draft := range drafts {
		changes[index] = buildChange(draft)
	}
	return changes
}

// CollectIDs returns the ID of each draft.
func CollectIDs(drafts ...Draft) []uuid.UUID {
	ids := make([]uuid.UUID, len(drafts))
	for index, draft := range drafts {
		ids[index] = draft.ID
	}
	return ids
}

func mustEncode(value any) json.RawMessage {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}
