package inventory_test

import (
	"context"
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/database"
	"stowmap/server/internal/database/databasetest"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/share"
)

func TestCreateReturnsTheFlatServerRecord(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	item := inventorytest.NewItem(s.Container).With("name", " <b>Étagère</b> ").With("tags", []string{"гвозди"})

	result := s.phone.Push(item.Create())

	assert.Equal(t, inventorytest.WireRecord{
		"id": item.ID.String(), "type": "item", "parentId": s.Container.ID.String(), "deleted": false,
		"createdAt": "2026-03-01T09:30:00.000Z", "name": " <b>Étagère</b> ", "quantity": 1.0, "notes": "",
		"tags": []any{"гвозди"}, "valueCents": nil,
		"unitId": s.Unit.ID.String(), "version": float64(s.baseVersion + 1),
		"updatedAt": "2026-03-02T10:00:00Z", "updatedBy": s.phone.User.ID.String(),
	}, result.Record)
	assert.Equal(t, result.Record, s.tablet.PullRecord(item))
}

func TestEditsOfDifferentFieldsMerge(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.phone.Apply(s.Item.Set("quantity", 3))
	s.tablet.Apply(s.Item.Set("notes", "Fragile"))

	assert.Subset(t, s.phone.PullRecord(s.Item), map[string]any{"quantity": 3.0, "notes": "Fragile"})
}

func TestConflictingFieldDoesNotBlockTheRestOfTheBatch(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Apply(s.Item.Set("notes", "From phone"))

	results := s.tablet.PushAll(
		s.Item.Edit(map[string]any{"notes": "From tablet", "quantity": 7}),
		s.Container.Set("name", "Crate"),
	)

	assert.Equal(t, []string{"conflict", "applied"}, describeOutcomes(results))
	assert.Equal(t, []inventory.Conflict{
		{RecordID: s.Item.ID, Field: "notes", LocalValue: "From tablet", RemoteValue: "From phone"},
	}, results[0].Conflicts)
	assert.Subset(t, s.phone.PullRecord(s.Item), map[string]any{"notes": "From phone", "quantity": 7.0})
	assert.Equal(t, "Crate", s.phone.PullRecord(s.Container)["name"])
}

func TestZeroValuesAreStored(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	item := inventorytest.NewItem(s.Unit).With("valueCents", 500).With("tags", []string{"old"})
	s.phone.Create(item)
	zeroValues := map[string]any{"name": "", "quantity": 0.0, "tags": []any{}, "valueCents": nil}

	s.phone.Apply(item.Edit(zeroValues), s.Container.Set("qrEnabled", false))

	assert.Subset(t, s.tablet.PullRecord(item), zeroValues)
	assert.Equal(t, false, s.tablet.PullRecord(s.Container)["qrEnabled"])
}

func TestInvalidChangesAreRejectedIndividually(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	incompleteCreate := inventorytest.NewItem(s.Unit).Create()
	delete(incompleteCreate.Fields, "notes")
	itemAsContainer := s.Item.Set("name", "Crate")
	itemAsContainer.RecordType = inventory.TypeContainer

	invalidChanges := map[string]inventory.Change{
		"value out of range":     s.Item.Set("quantity", -1),
		"number beyond float64":  s.Item.Set("quantity", json.RawMessage("1e999")),
		"NUL in text":            s.Item.Set("notes", "a\x00b"),
		"unknown field":          s.Item.Set("unitId", uuid.New()),
		"unknown type":           {RecordType: "shelf", RecordID: uuid.NewString()},
		"malformed ID":           {RecordType: inventory.TypeItem, RecordID: "' OR 1=1"},
		"type of another record": itemAsContainer,
		"incomplete create":      incompleteCreate,
		"item under an item":     inventorytest.NewItem(s.Item).Create(),
		"container under itself": s.Container.MoveTo(s.Container),
		"changed QR token":       s.Container.Set("qrToken", strings.Repeat("a", 32)),
		"duplicate QR token":     inventorytest.NewContainer(s.Unit).With("qrToken", s.Container.Values["qrToken"]).Create(),
		"moved photo":            s.Photo.MoveTo(s.Container),
		"changed photo size":     s.Photo.Set("bytes", 1),
	}
	for name, change := range invalidChanges {
		results := s.phone.PushAll(change, inventorytest.NewItem(s.Unit).Create())

		assert.Equal(t, []string{"invalid", "applied"}, describeOutcomes(results), name)
	}
}

func TestDuplicateQRTokenWithinOneBatchIsRejected(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	first := inventorytest.NewContainer(s.Unit)
	second := inventorytest.NewContainer(s.Unit).With("qrToken", first.Values["qrToken"])

	results := s.phone.PushAll(first.Create(), second.Create())

	assert.Equal(t, []string{"applied", "invalid"}, describeOutcomes(results))
}

func TestRejectionCarriesTheCurrentRecordAndNamesTheLimit(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	result := s.phone.Push(s.Item.Edit(map[string]any{"name": strings.Repeat("x", 201), "quantity": 2}))

	assert.Subset(t, result.Record, map[string]any{"name": "Lamp", "quantity": 1.0})
	assert.Contains(t, result.Message, "at most 200 characters")
}

func TestMissingRecordOrParentIsNotFound(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	missing := inventorytest.NewContainer(s.Unit)

	results := s.phone.PushAll(missing.Set("name", "Crate"), inventorytest.NewItem(missing).Create(), s.Item.MoveTo(missing))

	assert.Equal(t, []string{"not_found", "not_found", "not_found"}, describeOutcomes(results))
}

func TestRepeatedCreateWritesNothing(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.tablet.Create(s.Drafts()...)

	assert.Empty(t, s.phone.Pull().Records)
}

func TestOverlappingAreasFromTwoDevicesAreBothKept(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.phone.Apply(s.Unit.Set("widthFt", 2))

	result := s.tablet.Push(inventorytest.NewArea(s.Unit).With("bounds", inventorytest.NewBounds(1, 1, 8, 8)).Create())

	assert.Equal(t, inventory.StatusApplied, result.Status)
}

func TestMalformedBatchIsRefusedWhole(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	for name, batch := range map[string]inventory.Batch{
		"no batch ID":      {DeviceID: uuid.New()},
		"no device ID":     {BatchID: uuid.New()},
		"too many changes": s.phone.NewBatch(make([]inventory.Change, inventory.MaxBatchChanges+1)...),
	} {
		_, err := s.phone.SendBatch(batch)

		assert.Equal(t, apperror.InvalidRequest, apperror.CodeOf(err), name)
	}
}

func TestBatchFromAnEarlierEpochStoresNothing(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	batch := s.phone.NewBatch(s.Item.Set("quantity", 2))
	batch.DatabaseEpoch = new(s.phone.Pull().DatabaseEpoch)
	_, err := database.RotateEpoch(s.DB, s.Clock.Now())
	require.NoError(t, err)

	_, err = s.phone.SendBatch(batch)

	assert.Equal(t, apperror.DatabaseEpochChanged, apperror.CodeOf(err))
	assert.Empty(t, s.phone.Pull().Records)
}

func TestMoveBetweenUnitsNotifiesTheUsersOfBoth(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.addMember(t, share.AccessEdit)
	s.phone.RevokeShares(s.Unit)
	viewer := s.addMember(t, share.AccessView)
	attic := s.addUnit()
	s.TakeNotifications()

	s.phone.Apply(s.Item.MoveTo(attic))

	assert.Equal(t, map[uuid.UUID][]uuid.UUID{
		s.Unit.ID: {s.phone.User.ID, viewer.User.ID},
		attic.ID:  {s.phone.User.ID},
	}, s.TakeNotifications())
}

// statementCounter is a GORM logger that counts the statements that it is told about.
type statementCounter struct {
	logger.Interface

	count int
}

func (c *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count++
}

func TestStatementCountDoesNotGrowWithTheBatch(t *testing.T) {
	t.Parallel()
	counter := &statementCounter{Interface: logger.Discard}
	fixture := inventorytest.NewFixtureWithDB(t, databasetest.Open(t).Session(&gorm.Session{Logger: counter}))

	countStatements := func(changesPerKind int) int {
		s := addScenario(t, fixture)
		attic := s.addUnit()
		var changes []inventory.Change
		for range changesPerKind {
			container := inventorytest.NewContainer(s.Area)
			edited, deleted := inventorytest.NewItem(container), inventorytest.NewItem(container)
			s.phone.Create(container, edited, deleted, inventorytest.NewPhoto(deleted))
			changes = append(changes,
				inventorytest.NewArea(s.Unit).Create(), inventorytest.NewContainer(s.Area).Create(),
				edited.Set("quantity", 2), deleted.Delete(0), deleted.Undelete(), container.MoveTo(attic))
		}
		counter.count = 0
		s.phone.Apply(changes...)
		return counter.count
	}

	smallBatchCount := countStatements(1)
	assert.Positive(t, smallBatchCount)
	assert.Equal(t, smallBatchCount, countStatements(30))
}
