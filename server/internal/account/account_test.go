package account_test

import (
	"context"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/api"
	"stowmap/server/internal/account"
	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/plan"
	"stowmap/server/internal/share"
)

func readAccount(t *testing.T, client *apptest.Client) api.User {
	t.Helper()
	return apptest.DecodeBody[api.User](t, client.Call(t, http.MethodGet, "/account", nil), http.StatusOK)
}

func setHistoryEnabled(t *testing.T, client *apptest.Client, enabled bool) apptest.Response {
	t.Helper()
	return client.Call(t, http.MethodPatch, "/account", apptest.Object{"historyEnabled": enabled})
}

func deleteAccount(t *testing.T, client *apptest.Client) {
	t.Helper()
	client.Call(t, http.MethodDelete, "/account", nil).RequireStatus(t, http.StatusNoContent)
}

// listTablesContaining returns the tables that hold text in any column.
func listTablesContaining(t *testing.T, server *apptest.Server, text string) []string {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	var matchingTables []string
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Where("strpos("+table+"::text, ?) > 0", text).Count(&rowCount).Error)
		if rowCount > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func TestHistoryCanBeEnabledAndDisabled(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn(t, "ada@example.test", plan.Plus)

	for _, enabled := range []bool{true, false} {
		updated := apptest.DecodeBody[api.User](t, setHistoryEnabled(t, client, enabled), http.StatusOK)

		assert.Equal(t, enabled, updated.HistoryEnabled)
		assert.Equal(t, updated, readAccount(t, client))
	}
}

func TestEnablingHistoryRequiresPaidPlan(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn(t, "ada@example.test", plan.Free)

	assert.Equal(t, apperror.PlanRequired, setHistoryEnabled(t, client, true).ErrorCode())
}

func TestClientCannotChooseItsPlan(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn(t, "ada@example.test", plan.Free)

	client.Call(t, http.MethodPatch, "/account", apptest.Object{"historyEnabled": false, "plan": "premium"})

	assert.Equal(t, api.PlanFree, readAccount(t, client).Plan)
}

func TestPlanChangeNotifiesOwnerAndMembers(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	owner, member := server.SignIn(t, "owner@example.test", plan.Premium), server.SignIn(t, "member@example.test", plan.Free)
	owner.AddMember(t, owner.CreateUnit(t), member, share.AccessEdit)
	notifier := &recordingNotifier{}
	accounts := account.Service{DB: server.DB, Notifier: notifier}

	_, err := accounts.SetPlan(t.Context(), owner.UserID, plan.Free)

	require.NoError(t, err)
	assert.ElementsMatch(t, []uuid.UUID{owner.UserID, member.UserID}, notifier.userIDs)
}

func TestDeletingAccountRemovesRowsAndFiles(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	ada, bob := server.SignIn(t, "ada@example.test", plan.Premium), server.SignIn(t, "bob@example.test", plan.Premium)
	setHistoryEnabled(t, ada, true).RequireStatus(t, http.StatusOK)
	unitID, upload := ada.CreateUnit(t), apptest.BuildUpload(t, 16)
	item := apptest.BuildItem(unitID, "Lamp")
	photo := apptest.BuildPhoto(item.RecordID, upload.File)
	ada.ApplyChanges(t, item, photo)
	ada.Call(t, http.MethodPut, "/photos/"+photo.RecordID, upload.Body).RequireStatus(t, http.StatusNoContent)
	ada.ApplyChanges(t, item.BuildEdit("deleted", false, true))
	ada.AddMember(t, unitID, bob, share.AccessView)
	bob.CreateInvitation(t, bob.CreateUnit(t), ada.Email, share.AccessView)
	ownerDirectory := filepath.Join(server.Config.PhotoDirectory, ada.UserID.String())
	require.DirExists(t, ownerDirectory)
	require.Contains(t, listTablesContaining(t, server, item.RecordID), "history_entries")

	deleteAccount(t, ada)

	for _, text := range []string{ada.UserID.String(), ada.Email, unitID, item.RecordID, photo.RecordID} {
		assert.Empty(t, listTablesContaining(t, server, text), text)
	}
	assert.NoDirExists(t, ownerDirectory)
}

func TestDeletingAccountRevokesItsTokens(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	phone, tablet := server.SignIn(t, "ada@example.test", plan.Free), server.SignIn(t, "ada@example.test", plan.Free)

	deleteAccount(t, phone)

	assert.Equal(t, apperror.Unauthorized, tablet.Call(t, http.MethodGet, "/sync/pull", nil).ErrorCode())
}

func TestDeletingEditorKeepsTheirItemsInSharedUnit(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	owner, editor := server.SignIn(t, "owner@example.test", plan.Premium), server.SignIn(t, "editor@example.test", plan.Free)
	unitID := owner.CreateUnit(t)
	owner.AddMember(t, unitID, editor, share.AccessEdit)
	item := apptest.BuildItem(unitID, "Lamp")
	editor.ApplyChanges(t, item)

	deleteAccount(t, editor)

	assert.Contains(t, owner.PullRecords(t), item.RecordID)
}

type recordingNotifier struct {
	userIDs []uuid.UUID
}

func (n *recordingNotifier) NotifyAccountChanged(_ context.Context, userIDs []uuid.UUID) {
	n.userIDs = append(n.userIDs, userIDs...)
}
