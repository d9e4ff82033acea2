package history_test

import (
	"encoding/json"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/inventory/inventorytest"
)

// deleteLargeUnit deletes more records than one query reads, and returns them, parents first.
func (s *scenario) deleteLargeUnit() []inventorytest.Draft {
	unit := inventorytest.NewUnit()
	drafts := append([]inventorytest.Draft{unit}, inventorytest.NewChildren(1000, inventorytest.NewItem, unit)...)
	s.owner.Create(drafts...)
	s.owner.Delete(unit)
	return drafts
}

func TestLargeEntryYieldsEachRecordOnceInOrder(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	drafts := s.deleteLargeUnit()

	records := s.findRecordsToRestore(t, s.requireEntries(t, 1)[0])

	assert.Equal(t, inventorytest.CollectIDs(drafts...), decodeField[uuid.UUID](t, "id", records...))
}

func TestPurgeDuringAReadIsAnError(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.deleteLargeUnit()
	entry := s.requireEntries(t, 1)[0]
	s.Clock.Advance(inventorytest.Retention)
	purgeOnce := sync.OnceValue(func() error { return s.History.PurgeExpiredEntries(t.Context()) })

	err := s.History.VisitRecords(t.Context(), entry, func(json.RawMessage) error { return purgeOnce() })

	assert.Equal(t, apperror.NotFound, apperror.CodeOf(err))
}
