// Package inventory stores units, areas, containers, items and photo records, and implements the
// server's half of the sync protocol.
//
// A write transaction locks the rows of the owners involved, loads the affected part of the record
// tree, changes it in memory and saves the difference. The rules therefore run without a database,
// the number of SQL statements does not depend on the number of changes, and each owner's versions
// commit in order.
package inventory

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/clock"
)

// Notifier announces a committed change to the users who may see the unit.
type Notifier interface {
	NotifyUnitChanged(ctx context.Context, unitID uuid.UUID, userIDs []uuid.UUID)
}

// Service reads and writes records on behalf of a user.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	recorder RevisionRecorder
	notifier Notifier
}

// NewService returns a Service that stores records in db.
func NewService(db *gorm.DB, clock clock.Clock, recorder RevisionRecorder, notifier Notifier) *Service {
	return &Service{db: db, clock: clock, recorder: recorder, notifier: notifier}
}

// runReadTransaction runs query in one snapshot of the database.
func (s *Service) runReadTransaction(ctx context.Context, query func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(query, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// runWriteTransaction runs change, saves the rows that it added to the write set, and
// announces the changed units after the commit.
func (s *Service) runWriteTransaction(ctx context.Context, change func(tx *gorm.DB, writes *writeSet) error) error {
	writes := newWriteSet()
	var userIDsByUnit map[uuid.UUID][]uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := change(tx, writes); err != nil {
			return err
		}
		if err := writes.save(tx); err != nil {
			return err
		}
		if err := s.recorder.RecordRevisions(tx, writes.revisions); err != nil {
			return err
		}
		userIDsByUnit, err = listUnitUsers(tx, writes.ownerIDsByChangedUnit)
		return err
	})
	if err != nil {
		return err
	}
	for unitID, userIDs := range userIDsByUnit {
		s.notifier.NotifyUnitChanged(ctx, unitID, userIDs)
	}
	return nil
}
