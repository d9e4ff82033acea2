package app_test

import (
	"cmp"
	"context"
	"encoding/json"
	"flag"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"stowmap/server/internal/app"
	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/auth"
	"stowmap/server/internal/config"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

const ownerEmail = "owner@example.test"

var outputDirectory = flag.String("backup-directory", "", "new directory in which TestBackUpAndRestore keeps its backup")

// TestBackUpAndRestore also makes the stored backups, each once, from the version in its name:
//
//	go test ./internal/app -run TestBackUpAndRestore -backup-directory testdata/backup-1.0
func TestBackUpAndRestore(t *testing.T) {
	directory := cmp.Or(*outputDirectory, t.TempDir())

	t.Run("back up", func(t *testing.T) { writeSampleBackup(t, directory) })
	t.Run("restore", func(t *testing.T) { assertBackupRestoresEveryResource(t, directory) })
}

// writeSampleBackup fills every table through the API and runs the backup command of docs/server.md.
func writeSampleBackup(t *testing.T, directory string) {
	t.Helper()
	server := apptest.StartServer(t, func(_ *config.Config, deps *app.Dependencies) {
		deps.IdentityVerifiers[auth.ProviderApple] = ownerIdentityVerifier{}
	})
	owner, editor := server.SignIn(t, ownerEmail, plan.Premium), server.SignIn(t, "editor@example.test", plan.Plus)
	createCredentials(t, owner)
	createPurgedUnit(t, server, owner)
	createSharedInventory(t, owner, editor)
	requireRowsInEveryTable(t, server)

	snapshotsByEmail := map[string]accountSnapshot{}
	for _, client := range []*apptest.Client{owner, editor} {
		snapshotsByEmail[client.Email] = accountSnapshot{RefreshToken: client.RefreshToken, ResponsesByPath: readAllResources(t, client)}
	}
	encoded, err := json.MarshalIndent(snapshotsByEmail, "", "  ")
	require.NoError(t, err)

	require.NoError(t, os.CopyFS(filepath.Join(directory, photoDirectoryName), os.DirFS(server.Config.PhotoDirectory)))
	require.NoError(t, os.WriteFile(filepath.Join(directory, accountsFileName), append(encoded, '\n'), 0o644))
	runCommand(t, "pg_dump", "--format=custom", "--file="+filepath.Join(directory, dumpFileName), server.Config.Database.URL)
}

type ownerIdentityVerifier struct{}

func (ownerIdentityVerifier) VerifyIDToken(context.Context, string, string) (auth.Identity, error) {
	return auth.Identity{Subject: "owner-subject", Email: ownerEmail, EmailVerified: true}, nil
}

func createCredentials(t *testing.T, owner *apptest.Client) {
	t.Helper()
	owner.Call(t, http.MethodPost, "/auth/identity", apptest.Object{"provider": auth.ProviderApple}).RequireStatus(t, http.StatusOK)
	owner.Call(t, http.MethodPost, "/auth/code/request", apptest.Object{"email": owner.Email}).RequireStatus(t, http.StatusNoContent)
}

func createPurgedUnit(t *testing.T, server *apptest.Server, owner *apptest.Client) {
	t.Helper()
	unit := apptest.BuildUnit("Attic")
	server.Clock.Advance(-inventorytest.Retention)
	owner.ApplyChanges(t, unit, unit.BuildEdit("deleted", false, true))
	server.Clock.Advance(inventorytest.Retention)
	require.NoError(t, server.Inventory.PurgeDeletedRecords(t.Context()))
}

// createSharedInventory creates every type of record, kind of history entry and status of share.
func createSharedInventory(t *testing.T, owner, editor *apptest.Client) {
	t.Helper()
	owner.Call(t, http.MethodPatch, "/account", apptest.Object{"historyEnabled": true}).RequireStatus(t, http.StatusOK)
	unit, garage, upload := apptest.BuildUnit("Unit 214"), apptest.BuildUnit("Garage"), apptest.BuildUpload(t, 16)
	area := apptest.BuildArea(unit.RecordID)
	box := apptest.BuildContainer(area.RecordID)
	lamp, tent := apptest.BuildItem(box.RecordID, "Lamp"), apptest.BuildItem(area.RecordID, "Tent")
	shelf := apptest.BuildItem(unit.RecordID, "Étagère 선반")
	lampPhoto, tentPhoto := apptest.BuildPhoto(lamp.RecordID, upload.File), apptest.BuildPhoto(tent.RecordID, upload.File)
	pendingPhoto := apptest.BuildPhoto(box.RecordID, upload.File)
	owner.ApplyChanges(t, unit, garage, area, box, lamp, tent, shelf, lampPhoto, tentPhoto, pendingPhoto)
	for _, photo := range []apptest.Change{lampPhoto, tentPhoto} {
		owner.Call(t, http.MethodPut, "/photos/"+photo.RecordID, upload.Body).RequireStatus(t, http.StatusNoContent)
	}

	owner.RevokeShare(t, unit.RecordID, owner.AddMember(t, unit.RecordID, editor, share.AccessView))
	owner.AddMember(t, unit.RecordID, editor, share.AccessEdit)
	owner.CreateInvitation(t, garage.RecordID, editor.Email, share.AccessView)

	resolution := lamp.BuildEdit("notes", "", "Brass\n\"Fragile\"")
	resolution.DiscardedValues = apptest.Object{"notes": "Copper"}
	editor.ApplyChanges(t, resolution)
	owner.ApplyChanges(t, shelf.BuildEdit("parentId", unit.RecordID, garage.RecordID), tent.BuildEdit("deleted", false, true))
}

func requireRowsInEveryTable(t *testing.T, server *apptest.Server) {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	require.NotEmpty(t, tables)
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
		require.Positive(t, rowCount, "row count of table %s", table)
	}
}
