package history

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/account"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/clock"
	"stowmap/server/internal/inventory"
)

// MaxPageEntries is the largest number of entries in one page.
const MaxPageEntries = 200

// Service writes, serves and purges history entries. Only a record's owner reads its entries.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service that stores entries in db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Query selects a page of entries.
type Query struct {
	// RecordID, if not nil, selects the entries of one record.
	RecordID    *uuid.UUID
	DeletedOnly bool
	// Cursor is that of the previous page, or empty for the first page.
	Cursor string
	// Limit is from 1 to MaxPageEntries.
	Limit int
}

// Page holds entries, newest first.
type Page struct {
	Entries []Entry `json:"entries"`
	// Cursor is nil on the last page.
	Cursor *string `json:"cursor"`
}

// ListEntries returns a page of the owner's unexpired entries.
func (s *Service) ListEntries(ctx context.Context, ownerID uuid.UUID, query Query) (Page, error) {
	if query.Limit < 1 || query.Limit > MaxPageEntries {
		return Page{}, apperror.Errorf(apperror.InvalidRequest, "limit %d must be from 1 to %d", query.Limit, MaxPageEntries)
	}
	statement, err := s.selectReadableEntries(ctx, ownerID)
	if err != nil {
		return Page{}, err
	}
	if query.RecordID != nil {
		statement = statement.Where("record_id = ?", *query.RecordID)
	}
	if query.DeletedOnly {
		statement = statement.Where("kind = ?", inventory.RevisionDelete)
	}
	if query.Cursor != "" {
		last, err := decodeCursor(query.Cursor)
		if err != nil {
			return Page{}, err
		}
		statement = statement.Where("(changed_at, history_entries.id) < (?, ?)", last.changedAt, last.entryID)
	}

	var entries []Entry
	// One entry past the limit shows whether another page follows.
	if err := statement.Order("changed_at DESC, history_entries.id DESC").Limit(query.Limit + 1).Find(&entries).Error; err != nil {
		return Page{}, fmt.Errorf("list history of owner %s: %w", ownerID, err)
	}
	if len(entries) <= query.Limit {
		return Page{Entries: entries}, nil
	}
	last := entries[query.Limit-1]
	return Page{Entries: entries[:query.Limit], Cursor: new(cursor{changedAt: last.ChangedAt, entryID: last.ID}.encode())}, nil
}

// FindEntry returns one of the owner's unexpired entries.
func (s *Service) FindEntry(ctx context.Context, ownerID, entryID uuid.UUID) (Entry, error) {
	statement, err := s.selectReadableEntries(ctx, ownerID)
	if err != nil {
		return Entry{}, err
	}
	var entry Entry
	err = statement.Where("history_entries.id = ?", entryID).Take(&entry).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Entry{}, apperror.Errorf(apperror.NotFound, "history entry %s does not exist", entryID)
	}
	if err != nil {
		return Entry{}, fmt.Errorf("find history entry %s: %w", entryID, err)
	}
	return entry, nil
}

// PurgeExpiredEntries deletes the expired entries of all owners, whatever their plan.
func (s *Service) PurgeExpiredEntries(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(&Entry{}).Error; err != nil {
		return fmt.Errorf("purge expired history entries: %w", err)
	}
	return nil
}

func (s *Service) selectReadableEntries(ctx context.Context, ownerID uuid.UUID) (*gorm.DB, error) {
	db := s.db.WithContext(ctx)
	owner, err := account.FindUserByID(db, ownerID)
	if err != nil {
		return nil, err
	}
	if !owner.Plan.IsPaid() {
		return nil, apperror.Errorf(apperror.PlanRequired, "history requires a paid plan")
	}
	return db.Select("history_entries.*, users.email AS changed_by_email").
		Joins("LEFT JOIN users ON users.id = history_entries.changed_by").
		Where("owner_id = ? AND expires_at > ?", ownerID, s.clock.Now()), nil
}
