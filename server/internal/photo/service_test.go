package photo_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/inventory"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/photo"
	"stowmap/server/internal/plan"
)

func TestUploadStoresTheFileAndAnnouncesIt(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	require.Equal(t, false, s.owner.PullRecord(s.Photo)["uploaded"])
	s.TakeNotifications()

	require.NoError(t, s.uploadFile(t, s.owner, s.Photo, s.file))

	s.requireStoredFile(t)
	assert.Equal(t, true, s.owner.PullRecord(s.Photo)["uploaded"])
	assert.Contains(t, s.TakeNotifications(), s.Unit.ID)
}

func TestUploadDoesNotMakeADeleteConflict(t *testing.T) {
	t.Parallel()
	s := newUploadedScenario(t)

	assert.Equal(t, inventory.StatusApplied, s.owner.Push(s.Item.Delete(0)).Status)
}

func TestThumbnailKeepsTheAspectRatioAndNeverGrows(t *testing.T) {
	t.Parallel()
	fixture := inventorytest.NewFixture(t)

	for size, expectedSize := range map[image.Point]image.Point{
		image.Pt(640, 480): image.Pt(320, 240),
		image.Pt(1, 2048):  image.Pt(1, 320),
		image.Pt(40, 30):   image.Pt(40, 30),
	} {
		s := addScenario(t, fixture)
		require.NoError(t, s.uploadFile(t, s.owner, s.Photo, inventorytest.EncodeJPEG(t, size.X, size.Y)))

		thumbnail, err := s.downloadFile(t, s.owner, photo.SizeThumbnail)

		require.NoError(t, err)
		decoded, err := jpeg.Decode(bytes.NewReader(thumbnail))
		require.NoError(t, err)
		assert.Equal(t, expectedSize, decoded.Bounds().Size())
	}
}

func TestRepeatedUploadKeepsTheFirstFile(t *testing.T) {
	t.Parallel()
	s := newUploadedScenario(t)
	s.owner.Pull()

	require.NoError(t, s.uploadFile(t, s.owner, s.Photo, inventorytest.EncodeJPEG(t, 8, 8)))

	s.requireStoredFile(t)
	assert.Empty(t, s.owner.Pull().Records)
}

func TestRepeatedUploadReplacesALostFile(t *testing.T) {
	t.Parallel()
	s := newUploadedScenario(t)
	require.NoError(t, os.RemoveAll(s.directory))

	require.NoError(t, s.uploadFile(t, s.owner, s.Photo, s.file))

	s.requireStoredFile(t)
}

func TestInvalidFileIsRefusedAndLeavesNothing(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	for name, file := range map[string][]byte{
		"empty":                  nil,
		"not a JPEG":             []byte("<html></html>"),
		"truncated":              s.file[:len(s.file)-8],
		"long edge over 2048 px": inventorytest.EncodeJPEG(t, 2049, 1),
		"larger than the record": slices.Concat(s.file, make([]byte, 100_000)),
	} {
		assert.Equal(t, apperror.InvalidPhoto, apperror.CodeOf(s.uploadFile(t, s.owner, s.Photo, file)), name)
	}
	assert.Empty(t, s.listPaths(t))
}

func TestUploadRequiresALivePhotoRecord(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.owner.Delete(s.Container)

	for name, record := range map[string]inventorytest.Draft{
		"missing":                inventorytest.NewPhoto(s.Item),
		"not a photo":            s.Area,
		"under a deleted record": s.Photo,
	} {
		assert.Equal(t, apperror.NotFound, apperror.CodeOf(s.uploadFile(t, s.owner, record, s.file)), name)
	}
}

func TestFailedWriteLeavesThePhotoReadyForARetry(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	// A file in place of the owner's directory fails the write even when the test runs as root.
	ownerDirectory := filepath.Join(s.directory, s.owner.User.ID.String())
	require.NoError(t, os.WriteFile(ownerDirectory, nil, 0o600))

	err := s.uploadFile(t, s.owner, s.Photo, s.file)

	assert.Equal(t, apperror.StorageUnavailable, apperror.CodeOf(err))
	assert.Equal(t, false, s.owner.PullRecord(s.Photo)["uploaded"])
	assert.Empty(t, s.listPaths(t))
	require.NoError(t, os.Remove(ownerDirectory))
	require.NoError(t, s.uploadFile(t, s.owner, s.Photo, s.file))
}

func TestFreePlanKeepsUploadedFilesAndAcceptsNoMore(t *testing.T) {
	t.Parallel()
	s := newUploadedScenario(t)
	s.owner.SetPlan(plan.Free)
	second := inventorytest.NewPhoto(s.Item)
	s.owner.Create(second)

	err := s.uploadFile(t, s.owner, second, s.file)

	assert.Equal(t, apperror.PhotoQuotaExceeded, apperror.CodeOf(err))
	s.requireStoredFile(t)
}

func TestQuotasHoldUnderParallelUploads(t *testing.T) {
	t.Parallel()
	const excessCount = 6
	for name, quota := range map[string]struct{ recordBytes, allowedCount int }{
		"bytes": {recordBytes: inventory.MaxPhotoBytes, allowedCount: 25},
		"count": {recordBytes: 1000, allowedCount: 250},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := newScenario(t)
			records := inventorytest.NewChildren(quota.allowedCount+excessCount, func(parent inventorytest.Draft) inventorytest.Draft {
				return inventorytest.NewPhoto(parent).With("bytes", quota.recordBytes)
			}, s.Item)
			s.owner.Create(records...)
			s.owner.SetPlan(plan.Plus)

			codes := make([]apperror.Code, len(records))
			var group sync.WaitGroup
			for index, record := range records {
				group.Go(func() { codes[index] = apperror.CodeOf(s.uploadFile(t, s.owner, record, s.file)) })
			}
			group.Wait()

			failures := slices.DeleteFunc(codes, func(code apperror.Code) bool { return code == "" })
			assert.Equal(t, slices.Repeat([]apperror.Code{apperror.PhotoQuotaExceeded}, excessCount), failures)
			assert.Len(t, s.listPaths(t), 2*quota.allowedCount)
		})
	}
}

func TestUploadAndDownloadForEveryRole(t *testing.T) {
	t.Parallel()
	fixture := inventorytest.NewFixture(t)

	for role, expected := range map[inventorytest.Role]struct{ uploadCode, downloadCode apperror.Code }{
		inventorytest.RoleOwner:                {"", ""},
		inventorytest.RoleEditor:               {"", ""},
		inventorytest.RoleViewer:               {apperror.Forbidden, ""},
		inventorytest.RoleEditorAfterDowngrade: {apperror.Forbidden, ""},
		inventorytest.RoleRevoked:              {apperror.ShareRevoked, apperror.ShareRevoked},
		inventorytest.RoleInvited:              {apperror.NotFound, apperror.NotFound},
		inventorytest.RoleNonMember:            {apperror.NotFound, apperror.NotFound},
	} {
		t.Run(string(role), func(t *testing.T) {
			s := addScenario(t, fixture)
			device := s.owner.CreateDeviceWithRole(role, s.Unit)

			uploadErr := s.uploadFile(t, device, s.Photo, s.file)
			require.NoError(t, s.uploadFile(t, s.owner, s.Photo, s.file))
			_, downloadErr := s.downloadFile(t, device, photo.SizeOriginal)

			assert.Equal(t, expected.uploadCode, apperror.CodeOf(uploadErr))
			assert.Equal(t, expected.downloadCode, apperror.CodeOf(downloadErr))
		})
	}
}

func TestMemberCannotReadAPhotoDeletedBeforeTheShare(t *testing.T) {
	t.Parallel()
	s := newUploadedScenario(t)
	s.owner.Delete(s.Container)
	editor := s.owner.CreateDeviceWithRole(inventorytest.RoleEditor, s.Unit)

	_, err := s.downloadFile(t, editor, photo.SizeThumbnail)

	assert.Equal(t, apperror.NotFound, apperror.CodeOf(err))
}
