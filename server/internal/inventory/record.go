package inventory

import (
	"encoding/json"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
)

// RecordType is a level of the record tree.
type RecordType string

// The record types, from the root of the tree to its leaves.
const (
	TypeUnit      RecordType = "unit"
	TypeArea      RecordType = "area"
	TypeContainer RecordType = "container"
	TypeItem      RecordType = "item"
	TypePhoto     RecordType = "photo"
)

var parentTypes = map[RecordType][]RecordType{
	TypeArea:      {TypeUnit},
	TypeContainer: {TypeUnit, TypeArea},
	TypeItem:      {TypeUnit, TypeArea, TypeContainer},
	TypePhoto:     {TypeContainer, TypeItem},
}

// Record is a row of the records table.
type Record struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	// UnitID is the root of the parent chain. A unit holds its own ID.
	UnitID   uuid.UUID
	ParentID *uuid.UUID
	Type     RecordType
	// Content is a JSON object of every field except parentId and deleted.
	Content json.RawMessage
	// PhotoBytes repeats a photo's bytes field, so that usage is measured without Content.
	PhotoBytes int64
	Uploaded   bool
	// DeletedAt is set on the deleted record only, never on the descendants that it hides.
	DeletedAt *time.Time
	// DeletedVersion is the version of the delete, or 0 if the record entered its unit deleted.
	DeletedVersion int64
	Version        int64
	// WriterVersions maps a device ID to the version of that device's last write.
	WriterVersions map[uuid.UUID]int64 `gorm:"serializer:json"`
	UpdatedAt      time.Time           `gorm:"autoUpdateTime:false"`
	UpdatedBy      uuid.UUID
}

// treeFields are the fields of the wire form that are stored outside Record.Content.
type treeFields struct {
	ID       uuid.UUID  `json:"id"`
	Type     RecordType `json:"type"`
	ParentID *uuid.UUID `json:"parentId,omitempty"`
	Deleted  bool       `json:"deleted"`
}

type serverFields struct {
	treeFields

	UnitID    uuid.UUID `json:"unitId"`
	Version   int64     `json:"version"`
	UpdatedAt time.Time `json:"updatedAt"`
	UpdatedBy uuid.UUID `json:"updatedBy"`
	Uploaded  *bool     `json:"uploaded,omitempty"`
}

// MarshalJSON encodes the record as one flat object, with the fields that the server sets.
func (r *Record) MarshalJSON() ([]byte, error) {
	fields := serverFields{
		treeFields: r.treeFields(),
		UnitID:     r.UnitID,
		Version:    r.Version,
		UpdatedAt:  r.UpdatedAt,
		UpdatedBy:  r.UpdatedBy,
	}
	if r.Type == TypePhoto {
		fields.Uploaded = &r.Uploaded
	}
	return r.marshalWithContent(fields)
}

// MarshalSnapshot encodes the record as one flat object, without the fields that the server sets.
func (r *Record) MarshalSnapshot() (json.RawMessage, error) {
	return r.marshalWithContent(r.treeFields())
}

// marshalWithContent concatenates two non-empty JSON objects, so that Content is not decoded.
func (r *Record) marshalWithContent(fields any) ([]byte, error) {
	encoded, err := json.Marshal(fields)
	if err != nil {
		return nil, fmt.Errorf("encode record %s: %w", r.ID, err)
	}
	encoded[len(encoded)-1] = ','
	return append(encoded, r.Content[1:]...), nil
}

func (r *Record) treeFields() treeFields {
	return treeFields{ID: r.ID, Type: r.Type, ParentID: r.ParentID, Deleted: r.isDeleted()}
}

func (r *Record) isDeleted() bool {
	return r.DeletedAt != nil
}

// decodeValues returns every field that a change can name.
func (r *Record) decodeValues() (fieldValues, error) {
	var values fieldValues
	if err := json.Unmarshal(r.Content, &values); err != nil {
		return nil, fmt.Errorf("decode content of record %s: %w", r.ID, err)
	}
	values[fieldDeleted] = r.isDeleted()
	if r.ParentID != nil {
		values[fieldParentID] = r.ParentID.String()
	}
	return values, nil
}

// assignValues is the inverse of decodeValues. values must be complete and valid.
func (r *Record) assignValues(values fieldValues, now time.Time) error {
	contentValues := maps.Clone(values)
	delete(contentValues, fieldParentID)
	delete(contentValues, fieldDeleted)
	content, err := json.Marshal(contentValues)
	if err != nil {
		return fmt.Errorf("encode content of record %s: %w", r.ID, err)
	}

	r.Content = content
	r.ParentID = values.parentID()
	if byteCount, ok := values[fieldBytes].(float64); ok {
		r.PhotoBytes = int64(byteCount)
	}
	if !values.isDeleted() {
		r.DeletedAt = nil
	} else if !r.isDeleted() {
		r.DeletedAt = &now
	}
	return nil
}

func collectIDs(records []*Record) []uuid.UUID {
	ids := make([]uuid.UUID, len(records))
	for index, record := range records {
		ids[index] = record.ID
	}
	return ids
}
