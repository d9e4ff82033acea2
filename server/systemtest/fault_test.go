//go:build unix

package systemtest

import (
	"net/http"
	"os"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/redistest"
	"stowmap/server/internal/share"
	"stowmap/server/internal/waittest"
)

const (
	ownerEmail   = "owner@example.test"
	inviteeEmail = "invitee@example.test"
)

func TestKillingServerLosesNoAcknowledgedChange(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	server := s.startInstance(t)
	devices := startWorkload(t, s, server)

	for range 5 {
		devices.waitForProgress(t)
		server.stop(t, syscall.SIGKILL)
		server = s.startInstance(t)
		devices.redirectTo(server)
	}

	devices.stopAndVerify(t)
}

func TestRestartingPostgresLosesNoAcknowledgedChange(t *testing.T) {
	t.Parallel()
	const fastShutdown, immediateShutdown = syscall.SIGINT, syscall.SIGQUIT
	s := startStack(t)
	devices := startWorkload(t, s, s.startInstance(t))

	for _, signal := range []os.Signal{fastShutdown, immediateShutdown} {
		devices.waitForProgress(t)
		s.postgres.stop(t, signal)
		s.startPostgres(t)
	}

	devices.stopAndVerify(t)
}

func TestInstanceIsLiveButNotReadyWithoutPostgres(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	client := s.signIn(t, s.startInstance(t), ownerEmail)

	s.postgres.stop(t, syscall.SIGINT)

	assert.Equal(t, http.StatusNoContent, client.Call(t, http.MethodGet, "/healthz", nil).Status)
	assert.Equal(t, apperror.DatabaseUnavailable, client.Call(t, http.MethodGet, "/readyz", nil).ErrorCode())
}

func TestPostgresOutageSignsNoDeviceOut(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	client := s.signIn(t, s.startInstance(t), ownerEmail)

	s.postgres.stop(t, syscall.SIGINT)

	refreshBody := apptest.Object{"refreshToken": client.RefreshToken}
	assert.Equal(t, apperror.Internal, client.Call(t, http.MethodGet, "/sync/pull", nil).ErrorCode())
	assert.Equal(t, apperror.Internal, client.Call(t, http.MethodPost, "/auth/refresh", refreshBody).ErrorCode())
}

func TestSignInSyncAndPhotosWorkWithoutRedis(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	s.redis.stop(t, syscall.SIGKILL)

	startWorkload(t, s, s.startInstance(t)).stopAndVerify(t)
}

func TestSyncContinuesWhileRedisIsUnresponsive(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	devices := startWorkload(t, s, s.startInstance(t))

	require.NoError(t, s.redis.cmd.Process.Signal(syscall.SIGSTOP))

	devices.stopAndVerify(t)
}

func TestInvitationIsMailedAfterRedisOutage(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	server := s.startInstance(t)
	owner := s.signInAsPremium(t, server, ownerEmail)
	s.redis.stop(t, syscall.SIGKILL)
	owner.CreateInvitation(t, owner.CreateUnit(t), inviteeEmail, share.AccessView)
	server.waitForLog(t, "enqueueing jobs failed")

	s.startRedis(t)

	assert.Contains(t, s.smtp.WaitForMessage(t, inviteeEmail).Body, ownerEmail)
}

func TestLiveUpdatesResumeAfterRedisOutage(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	owner := s.signIn(t, s.startInstance(t), ownerEmail)
	socket := owner.OpenSocket(t)

	s.redis.stop(t, syscall.SIGKILL)
	s.startRedis(t)
	redistest.WaitForSubscribers(t, s.redisConfig, 1)

	unitID := owner.CreateUnit(t)
	assert.Equal(t, unitID, socket.ReadUnitID(t))
}

func TestCodeRequestReportsSMTPOutage(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	client := apptest.NewClient(t, s.startInstance(t).url)

	s.smtp.Stop()

	response := client.Call(t, http.MethodPost, "/auth/code/request", apptest.Object{"email": ownerEmail})
	assert.Equal(t, apperror.MailUnavailable, response.ErrorCode())
}

func TestInvitationIsMailedAfterSMTPOutage(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	owner := s.signInAsPremium(t, s.startInstance(t), ownerEmail)
	s.smtp.Stop()
	owner.CreateInvitation(t, owner.CreateUnit(t), inviteeEmail, share.AccessView)
	waittest.Until(t, "a delivery fails", func() bool { return s.smtp.CountDroppedConnections() > 0 })

	s.smtp.Resume()

	assert.Contains(t, s.smtp.WaitForMessage(t, inviteeEmail).Body, ownerEmail)
}

func TestUploadIsRefusedWhilePhotoDirectoryIsUnwritable(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	require.NoError(t, os.Mkdir(s.photoDirectory, 0o555))
	owner, upload := s.signInAsPremium(t, s.startInstance(t), ownerEmail), apptest.BuildUpload(t, 16)
	item := apptest.BuildItem(owner.CreateUnit(t), "Lamp")
	photo := apptest.BuildPhoto(item.RecordID, upload.File)
	owner.ApplyChanges(t, item, photo)
	photoPath := "/photos/" + photo.RecordID

	assert.Equal(t, apperror.StorageUnavailable, owner.Call(t, http.MethodPut, photoPath, upload.Body).ErrorCode())
	assert.Equal(t, false, owner.PullRecords(t)[photo.RecordID]["uploaded"])

	require.NoError(t, os.Chmod(s.photoDirectory, 0o777))
	owner.Call(t, http.MethodPut, photoPath, upload.Body).RequireStatus(t, http.StatusNoContent)
	assert.Equal(t, upload.File, owner.Call(t, http.MethodGet, photoPath, nil).Body)
}

func TestLargeUploadReportsMissingTemporaryDirectory(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	s.temporaryDirectory = filepath.Join(s.directory, "missing")
	owner := s.signIn(t, s.startInstance(t), ownerEmail)

	response := owner.Call(t, http.MethodPut, "/photos/"+uuid.NewString(), apptest.BuildUpload(t, 1536).Body)

	assert.Equal(t, apperror.StorageUnavailable, response.ErrorCode())
}

func TestEditThroughOneInstanceReachesDeviceOnAnother(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	phone, tablet := s.signIn(t, s.startInstance(t), ownerEmail), s.signIn(t, s.startInstance(t), ownerEmail)
	redistest.WaitForSubscribers(t, s.redisConfig, 2)
	socket := tablet.OpenSocket(t)

	unitID := phone.CreateUnit(t)

	assert.Equal(t, unitID, socket.ReadUnitID(t))
	assert.Contains(t, tablet.PullRecords(t), unitID)
}
