// Package history keeps 30 days of before and after values for owners who enabled it.
package history

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"stowmap/server/internal/inventory"
)

// retention is how long an entry keeps its Before state.
const retention = 30 * 24 * time.Hour

// Entry is one delete, one resolved conflict, or all edits of a record in one clock hour.
type Entry struct {
	ID         uuid.UUID              `json:"id"`
	OwnerID    uuid.UUID              `json:"-"`
	RecordID   uuid.UUID              `json:"recordId"`
	RecordType inventory.RecordType   `json:"recordType"`
	Kind       inventory.RevisionKind `json:"kind"`
	HourBucket time.Time              `json:"hourBucket"`
	// ChangedAt and ChangedBy describe the last of the entry's edits.
	ChangedAt time.Time `json:"changedAt"`
	ChangedBy uuid.UUID `json:"-"`
	// ChangedByEmail is empty if that account was deleted.
	ChangedByEmail string `json:"changedByEmail" gorm:"->"`
	// Before holds, for a conflict, the values that lost.
	Before json.RawMessage `json:"before"`
	// After is nil for a delete.
	After          json.RawMessage `json:"after"`
	BeforePhotoIDs []uuid.UUID     `json:"beforePhotoIds" gorm:"serializer:json"`
	AfterPhotoIDs  []uuid.UUID     `json:"afterPhotoIds"  gorm:"serializer:json"`
	ExpiresAt      time.Time       `json:"expiresAt"`
}

// TableName implements GORM's schema.Tabler.
func (Entry) TableName() string { return "history_entries" }

func newEntry(revision inventory.Revision) (*Entry, error) {
	// Version 7 IDs increase, which orders the entries of one batch.
	id, err := uuid.NewV7()
	if err != nil {
		return nil, fmt.Errorf("generate history entry ID: %w", err)
	}
	record := revision.Before.Record
	before, err := record.MarshalSnapshot()
	if err != nil {
		return nil, err
	}

	entry := &Entry{
		ID:             id,
		OwnerID:        record.OwnerID,
		RecordID:       record.ID,
		RecordType:     record.Type,
		Kind:           revision.Kind,
		HourBucket:     revision.ChangedAt.Truncate(time.Hour),
		ChangedAt:      revision.ChangedAt,
		ChangedBy:      revision.ChangedBy,
		Before:         before,
		BeforePhotoIDs: revision.Before.PhotoIDs,
		AfterPhotoIDs:  []uuid.UUID{},
		ExpiresAt:      revision.ChangedAt.Add(retention),
	}
	if revision.After != nil {
		entry.AfterPhotoIDs = revision.After.PhotoIDs
		if entry.After, err = revision.After.Record.MarshalSnapshot(); err != nil {
			return nil, err
		}
	}
	return entry, nil
}
