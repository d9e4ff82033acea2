package inventorytest

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"stowmap/server/internal/account"
	"stowmap/server/internal/clock/clocktest"
	"stowmap/server/internal/database/databasetest"
	"stowmap/server/internal/history"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/plan"
)

// Retention is how long deleted records and history entries are kept.
const Retention = 30 * 24 * time.Hour

// Fixture holds the inventory and history services on a database of their own.
type Fixture struct {
	DB        *gorm.DB
	Clock     *clocktest.Clock
	Inventory *inventory.Service
	History   *history.Service

	mu                    sync.Mutex
	notifiedUserIDsByUnit map[uuid.UUID][]uuid.UUID
}

// NewFixture returns a Fixture on an empty database.
func NewFixture(tb testing.TB) *Fixture {
	tb.Helper()
	return NewFixtureWithDB(tb, databasetest.Open(tb))
}

// NewFixtureWithDB returns a Fixture on db. When the test ends, it recounts the usage totals.
func NewFixtureWithDB(tb testing.TB, db *gorm.DB) *Fixture {
	tb.Helper()
	fixture := &Fixture{DB: db, Clock: clocktest.New(), notifiedUserIDsByUnit: map[uuid.UUID][]uuid.UUID{}}
	fixture.History = history.NewService(db, fixture.Clock)
	fixture.Inventory = inventory.NewService(db, fixture.Clock, fixture.History, fixture)
	tb.Cleanup(func() { requireCorrectUsage(tb, db) })
	return fixture
}

// CreateUser creates a user with history enabled, and returns the user's first device.
func (f *Fixture) CreateUser(tb testing.TB, userPlan plan.Plan) *Device {
	tb.Helper()
	id := uuid.New()
	user := account.User{ID: id, Email: id.String() + "@example.com", Plan: userPlan, HistoryEnabled: true}
	require.NoError(tb, f.DB.Create(&user).Error)
	return f.NewDevice(tb, user)
}

// NotifyUnitChanged implements inventory.Notifier.
func (f *Fixture) NotifyUnitChanged(_ context.Context, unitID uuid.UUID, userIDs []uuid.UUID) {
	f.mu.Lock()
	defer f.mu.Unlock()
	f.notifiedUserIDsByUnit[unitID] = userIDs
}

// TakeNotifications returns the users notified since the previous call, by unit ID.
func (f *Fixture) TakeNotifications() map[uuid.UUID][]uuid.UUID {
	f.mu.Lock()
	defer f.mu.Unlock()
	notifications := f.notifiedUserIDsByUnit
	f.notifiedUserIDsByUnit = map[uuid.UUID][]uuid.UUID{}
	return notifications
}

// CountRows returns the number of rows in table.
func (f *Fixture) CountRows(tb testing.TB, table string) int {
	tb.Helper()
	var rowCount int64
	require.NoError(tb, f.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

func requireCorrectUsage(tb testing.TB, db *gorm.DB) {
	tb.Helper()
	var mismatches []map[string]any
	require.NoError(tb, db.Raw(`
		WITH RECURSIVE live AS (
			SELECT * FROM records WHERE type = 'unit' AND deleted_at IS NULL
			UNION ALL
			SELECT records.* FROM records JOIN live ON live.id = records.parent_id WHERE records.deleted_at IS NULL
		)
		SELECT users.id, inventory_usage::text
		FROM users LEFT JOIN live ON live.owner_id = users.id
		WHERE users.version > 0
		GROUP BY users.id
		HAVING inventory_usage <> jsonb_build_object(
			'unitCount', count(*) FILTER (WHERE type = 'unit'),
			'itemCount', count(*) FILTER (WHERE type = 'item'),
			'photoCount', count(*) FILTER (WHERE type = 'photo'),
			'photoBytes', coalesce(sum(photo_bytes), 0),
			'uploadedPhotoCount', count(*) FILTER (WHERE uploaded),
			'uploadedPhotoBytes', coalesce(sum(photo_bytes) FILTER (WHERE uploaded), 0))`).Scan(&mismatches).Error)
	require.Empty(tb, mismatches, "users.inventory_usage differs from a recount of the live records")
}
