package photo_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/photo"
	"stowmap/server/internal/plan"
)

func TestFilesArePurgedWithTheirDeletedRecord(t *testing.T) {
	t.Parallel()
	s := newUploadedScenario(t)
	s.owner.SetPlan(plan.Free)
	s.owner.Delete(s.Item)

	s.Clock.Advance(inventorytest.Retention - time.Second)
	s.runPurges(t)
	s.requireStoredFile(t)

	s.Clock.Advance(time.Second)
	s.runPurges(t)
	assert.Empty(t, s.listPaths(t))
}

func TestUnexpiredHistoryKeepsAPurgedPhotoForItsOwner(t *testing.T) {
	t.Parallel()
	s := newUploadedScenario(t)
	editor := s.owner.CreateDeviceWithRole(inventorytest.RoleEditor, s.Unit)
	s.owner.Delete(s.Item)
	s.Clock.Advance(time.Hour)
	editor.Apply(s.Item.Discard("notes", "Lost to the delete"))

	s.Clock.Advance(inventorytest.Retention - time.Hour)
	s.runPurges(t)
	require.Nil(t, s.owner.PullRecord(s.Photo))
	s.requireStoredFile(t)
	_, err := s.downloadFile(t, editor, photo.SizeOriginal)
	assert.Equal(t, apperror.NotFound, apperror.CodeOf(err))

	s.Clock.Advance(time.Hour)
	_, err = s.downloadFile(t, s.owner, photo.SizeOriginal)
	assert.Equal(t, apperror.NotFound, apperror.CodeOf(err))
	s.runPurges(t)
	assert.Empty(t, s.listPaths(t))
}

func TestReusingAPurgedPhotoIDDoesNotRevealItsFile(t *testing.T) {
	t.Parallel()
	s := newUploadedScenario(t)
	s.owner.Delete(s.Item)
	s.Clock.Advance(time.Hour)
	s.owner.Apply(s.Item.Discard("notes", "Lost to the delete"))
	editor := s.owner.CreateDeviceWithRole(inventorytest.RoleEditor, s.Unit)
	s.Clock.Advance(inventorytest.Retention - time.Hour)
	s.runPurges(t)

	editor.Create(s.Photo.With("parentId", s.Container.ID))

	_, err := s.downloadFile(t, editor, photo.SizeOriginal)
	assert.Equal(t, apperror.NotFound, apperror.CodeOf(err))
	s.requireStoredFile(t)
}

func TestRemoveOwnerFilesKeepsOtherOwners(t *testing.T) {
	t.Parallel()
	s := newUploadedScenario(t)
	otherOwner := s.CreateUser(t, plan.Plus)
	require.NoError(t, s.uploadFile(t, otherOwner, otherOwner.CreateBranch().Photo, s.file))

	require.NoError(t, s.photos.RemoveOwnerFiles(t.Context(), otherOwner.User.ID))

	assert.Len(t, s.listPaths(t), 2)
	assert.Equal(t, 1, s.CountRows(t, "photo_files"))
	s.requireStoredFile(t)
}

func TestPurgeFinishesAnInterruptedAccountDeletion(t *testing.T) {
	t.Parallel()
	s := newUploadedScenario(t)
	require.NoError(t, s.DB.Delete(&s.owner.User).Error)

	s.runPurges(t)

	assert.Empty(t, s.listPaths(t))
}

func TestPurgeKeepsFilesThatTheDatabaseDoesNotList(t *testing.T) {
	t.Parallel()
	s := newUploadedScenario(t)
	require.NoError(t, s.DB.Exec("TRUNCATE users, photo_files CASCADE").Error)

	s.runPurges(t)

	assert.Len(t, s.listPaths(t), 2)
}

func TestPurgeRemovesOnlyOldStagedUploads(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	for name, age := range map[string]time.Duration{"running": time.Minute, "interrupted": 48 * time.Hour} {
		path := filepath.Join(s.directory, "staging", name)
		require.NoError(t, os.MkdirAll(path, 0o700))
		require.NoError(t, os.Chtimes(path, time.Time{}, s.Clock.Now().Add(-age)))
	}

	s.runPurges(t)

	assert.Equal(t, []string{"staging/running"}, s.listPaths(t))
}
