package history_test

import (
	"cmp"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"stowmap/server/internal/history"
	"stowmap/server/internal/inventory/inventorytest"
	"stowmap/server/internal/plan"
)

// scenario is a Premium owner with history enabled and one record of each type.
type scenario struct {
	*inventorytest.Fixture
	inventorytest.Branch

	owner *inventorytest.Device
}

func newScenario(t *testing.T) *scenario {
	t.Helper()
	fixture := inventorytest.NewFixture(t)
	owner := fixture.CreateUser(t, plan.Premium)
	return &scenario{Fixture: fixture, Branch: owner.CreateBranch(), owner: owner}
}

// renameItem pushes one batch per name.
func (s *scenario) renameItem(names ...string) {
	for _, name := range names {
		s.owner.Apply(s.Item.Set("name", name))
		s.Item = s.Item.With("name", name)
	}
}

func (s *scenario) listPage(t *testing.T, query history.Query) history.Page {
	t.Helper()
	query.Limit = cmp.Or(query.Limit, history.MaxPageEntries)
	page, err := s.History.ListEntries(t.Context(), s.owner.User.ID, query)
	require.NoError(t, err)
	return page
}

// requireEntries returns all entries, newest first, and requires that there are expectedCount.
func (s *scenario) requireEntries(t *testing.T, expectedCount int) []history.Entry {
	t.Helper()
	entries := s.listPage(t, history.Query{}).Entries
	require.Len(t, entries, expectedCount)
	return entries
}

func (s *scenario) findRecordsToRestore(t *testing.T, entry history.Entry) []json.RawMessage {
	t.Helper()
	var records []json.RawMessage
	require.NoError(t, s.History.VisitRecords(t.Context(), entry, func(record json.RawMessage) error {
		records = append(records, record)
		return nil
	}))
	return records
}

// decodeField returns the value of field in each record.
func decodeField[T any](t *testing.T, field string, records ...json.RawMessage) []T {
	t.Helper()
	values := make([]T, len(records))
	for index, record := range records {
		var fields map[string]json.RawMessage
		require.NoError(t, json.Unmarshal(record, &fields))
		require.NoError(t, json.Unmarshal(fields[field], &values[index]))
	}
	return values
}
