package photo_test

import (
	"bytes"
	"errors"
	"io"
	"io/fs"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/photo"
	"stowmap/server/internal/plan"
)

// scenario is a Premium owner with one photo record and no file.
type scenario struct {
	*inventorytest.Fixture
	inventorytest.Branch

	owner     *inventorytest.Device
	photos    *photo.Service
	directory string
	file      []byte
}

func newScenario(t *testing.T) scenario {
	t.Helper()
	return addScenario(t, inventorytest.NewFixture(t))
}

// addScenario adds an owner to fixture, so that subtests can share a database.
func addScenario(t *testing.T, fixture *inventorytest.Fixture) scenario {
	t.Helper()
	owner, directory := fixture.CreateUser(t, plan.Premium), t.TempDir()
	return scenario{
		Fixture:   fixture,
		Branch:    owner.CreateBranch(),
		owner:     owner,
		photos:    photo.NewService(fixture.DB, fixture.Clock, fixture.Inventory, directory),
		directory: directory,
		file:      inventorytest.EncodeJPEG(t, 40, 30),
	}
}

func newUploadedScenario(t *testing.T) scenario {
	t.Helper()
	s := newScenario(t)
	require.NoError(t, s.uploadFile(t, s.owner, s.Photo, s.file))
	return s
}

func (s scenario) uploadFile(t *testing.T, device *inventorytest.Device, record inventorytest.Draft, file []byte) error {
	t.Helper()
	return s.photos.Upload(t.Context(), device.User.ID, record.ID, bytes.NewReader(file), int64(len(file)))
}

func (s scenario) downloadFile(t *testing.T, device *inventorytest.Device, size photo.Size) ([]byte, error) {
	t.Helper()
	file, err := s.photos.Open(t.Context(), device.User.ID, s.Photo.ID, size)
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(file)
	return content, errors.Join(err, file.Close())
}

func (s scenario) requireStoredFile(t *testing.T) {
	t.Helper()
	stored, err := s.downloadFile(t, s.owner, photo.SizeOriginal)
	require.NoError(t, err)
	require.Equal(t, s.file, stored)
}

// listPaths returns every stored file and staged upload.
func (s scenario) listPaths(t *testing.T) []string {
	t.Helper()
	paths, err := fs.Glob(os.DirFS(s.directory), "*/*")
	require.NoError(t, err)
	return paths
}

func (s scenario) runPurges(t *testing.T) {
	t.Helper()
	require.NoError(t, s.Inventory.PurgeDeletedRecords(t.Context()))
	require.NoError(t, s.photos.PurgeUnreferencedFiles(t.Context()))
}
