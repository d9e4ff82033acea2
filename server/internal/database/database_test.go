package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"stowmap/server/internal/clock/clocktest"
	"stowmap/server/internal/database"
	"stowmap/server/internal/database/databasetest"
)

func TestConcurrentInstancesMigrateEmptyDatabase(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateTemporary(t)

	var instances errgroup.Group
	for range 3 {
		db, err := database.Open(databaseURL, databasetest.MaxConnections)
		require.NoError(t, err)
		t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
		instances.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	assert.NoError(t, instances.Wait())
}

func TestRotateEpochStartsNewEpoch(t *testing.T) {
	t.Parallel()
	db, now := databasetest.Open(t), clocktest.New().Now()
	previous, err := database.ReadEpoch(db)
	require.NoError(t, err)

	_, err = database.RotateEpoch(db, now)
	require.NoError(t, err)

	current, err := database.ReadEpoch(db)
	require.NoError(t, err)
	assert.NotEqual(t, previous.ID, current.ID)
	assert.Equal(t, now, current.StartedAt.UTC())
}

func TestTimestampsAreReadInUTC(t *testing.T) {
	t.Parallel()

	epoch, err := database.ReadEpoch(databasetest.Open(t))

	require.NoError(t, err)
	assert.Same(t, time.UTC, epoch.StartedAt.Location())
}
