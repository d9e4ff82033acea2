package app_test

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/api"
	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/database/databasetest"
	"stowmap/server/internal/history"
)

// A backup in testdata is a directory of these files. TestBackUpAndRestore writes one.
const (
	dumpFileName       = "stowmap.dump"
	photoDirectoryName = "photos"
	accountsFileName   = "accounts.json"
)

const storedBackupDirectory = "testdata/backup-1.0"

// accountSnapshot is a session and all that the server answered it when the backup was made.
type accountSnapshot struct {
	RefreshToken    string         `json:"refreshToken"`
	ResponsesByPath apptest.Object `json:"responsesByPath"`
}

func TestStoredBackupRestoresEveryResource(t *testing.T) {
	assertBackupRestoresEveryResource(t, storedBackupDirectory)
}

func TestStoredBackupAcceptsEdits(t *testing.T) {
	server := restoreBackup(t, storedBackupDirectory)
	owner := resumeSession(t, server, readSnapshots(t, storedBackupDirectory)[ownerEmail])
	var edits []apptest.Change
	for id, record := range owner.PullRecords(t) {
		if record["type"] == "item" && record["deleted"] == false {
			edits = append(edits, apptest.Change{RecordType: "item", RecordID: id}.BuildEdit("name", record["name"], "Renamed"))
		}
	}
	require.NotEmpty(t, edits)

	owner.ApplyChanges(t, edits...)

	assert.Equal(t, "Renamed", owner.PullRecords(t)[edits[0].RecordID]["name"])
}

func assertBackupRestoresEveryResource(t *testing.T, directory string) {
	t.Helper()
	server := restoreBackup(t, directory)
	for email, snapshot := range readSnapshots(t, directory) {
		assert.Equal(t, snapshot.ResponsesByPath, readAllResources(t, resumeSession(t, server, snapshot)), email)
	}
}

// restoreBackup runs the restore command of docs/server.md, migrates, and serves the result.
func restoreBackup(t *testing.T, directory string) *apptest.Server {
	t.Helper()
	databaseURL := databasetest.CreateTemporary(t)
	runCommand(t, "pg_restore", "--no-owner", "--single-transaction", "--dbname="+databaseURL, filepath.Join(directory, dumpFileName))
	server := apptest.StartServerOnDatabase(t, databaseURL)
	require.NoError(t, os.CopyFS(server.Config.PhotoDirectory, os.DirFS(filepath.Join(directory, photoDirectoryName))))
	return server
}

func runCommand(t *testing.T, name string, args ...string) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, args...).CombinedOutput()
	require.NoError(t, err, "%s", output)
}

func readSnapshots(t *testing.T, directory string) map[string]accountSnapshot {
	t.Helper()
	encoded, err := os.ReadFile(filepath.Join(directory, accountsFileName))
	require.NoError(t, err)
	var snapshotsByEmail map[string]accountSnapshot
	require.NoError(t, json.Unmarshal(encoded, &snapshotsByEmail))
	require.NotEmpty(t, snapshotsByEmail)
	return snapshotsByEmail
}

func resumeSession(t *testing.T, server *apptest.Server, snapshot accountSnapshot) *apptest.Client {
	t.Helper()
	client := apptest.NewClient(t, server.URL)
	response := client.Call(t, http.MethodPost, "/auth/refresh", api.RefreshTokenBody{RefreshToken: snapshot.RefreshToken})
	client.AccessToken = apptest.DecodeBody[api.Session](t, response, http.StatusOK).AccessToken
	return client
}

// readAllResources returns, by path, every JSON body and the digest of every file that client can read.
func readAllResources(t *testing.T, client *apptest.Client) apptest.Object {
	t.Helper()
	paths := []string{"/account", "/invitations", "/sync/pull", "/history"}
	for id, record := range client.PullRecords(t) {
		if record["type"] == "unit" {
			paths = append(paths, "/units/"+id+"/shares")
		}
		if record["uploaded"] == true {
			paths = append(paths, "/photos/"+id, "/photos/"+id+"?size=thumbnail")
		}
	}
	for _, entry := range apptest.DecodeBody[history.Page](t, client.Call(t, http.MethodGet, "/history", nil), http.StatusOK).Entries {
		paths = append(paths, "/history/"+entry.ID.String())
	}

	responsesByPath := apptest.Object{}
	for _, path := range paths {
		if response := client.Call(t, http.MethodGet, path, nil); response.Header.Get("Content-Type") == "image/jpeg" {
			responsesByPath[path] = fmt.Sprintf("sha256:%x", sha256.Sum256(response.Body))
		} else {
			responsesByPath[path] = apptest.DecodeBody[any](t, response, http.StatusOK)
		}
	}
	return responsesByPath
}
