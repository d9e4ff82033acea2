package inventorytest

import (
	"encoding/json"
	"maps"
	"math"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/account"
	"stowmap/server/internal/inventory"
)

// WireRecord is a record as a device receives it.
type WireRecord map[string]any

// Result is the result of a change as a device receives it.
type Result struct {
	inventory.Result

	Record WireRecord `json:"record"`
}

// Device is a minimal sync client. Its methods fail the test on an unexpected error.
type Device struct {
	User account.User
	ID   uuid.UUID
	// Cursor is where the next pull resumes.
	Cursor string
	// Records holds all that the device has pulled.
	Records map[uuid.UUID]WireRecord

	tb      testing.TB
	fixture *Fixture
}

// NewDevice returns a device of user that has pulled nothing.
func (f *Fixture) NewDevice(tb testing.TB, user account.User) *Device {
	tb.Helper()
	return &Device{User: user, ID: uuid.New(), Records: map[uuid.UUID]WireRecord{}, tb: tb, fixture: f}
}

// NewBatch returns an unsent batch.
func (d *Device) NewBatch(changes ...inventory.Change) inventory.Batch {
	return inventory.Batch{BatchID: uuid.New(), DeviceID: d.ID, Changes: changes}
}

// SendBatch pushes batch and leaves the error to the caller. It is safe for concurrent use.
func (d *Device) SendBatch(batch inventory.Batch) (inventory.PushResponse, error) {
	return d.fixture.Inventory.Push(d.tb.Context(), d.User.ID, batch)
}

// PushAll pushes changes as one batch.
func (d *Device) PushAll(changes ...inventory.Change) []Result {
	d.tb.Helper()
	response, err := d.SendBatch(d.NewBatch(changes...))
	require.NoError(d.tb, err)
	var body struct {
		Results []Result `json:"results"`
	}
	require.NoError(d.tb, json.Unmarshal(response.Body, &body))
	require.Len(d.tb, body.Results, len(changes))
	return body.Results
}

// Push pushes one change.
func (d *Device) Push(change inventory.Change) Result {
	d.tb.Helper()
	return d.PushAll(change)[0]
}

// Apply pushes any number of changes and requires that all are applied.
func (d *Device) Apply(changes ...inventory.Change) {
	d.tb.Helper()
	for batch := range slices.Chunk(changes, inventory.MaxBatchChanges) {
		for _, result := range d.PushAll(batch...) {
			require.Equal(d.tb, inventory.StatusApplied, result.Status, "result: %+v", result)
		}
	}
}

// Create creates records and requires that all are stored.
func (d *Device) Create(drafts ...Draft) {
	d.tb.Helper()
	d.Apply(BuildChanges(drafts, Draft.Create)...)
}

// CreateBranch creates one record of each type.
func (d *Device) CreateBranch() Branch {
	d.tb.Helper()
	branch := NewBranch()
	d.Create(branch.Drafts()...)
	return branch
}

// Delete deletes a record as a user who has seen every write.
func (d *Device) Delete(draft Draft) {
	d.tb.Helper()
	d.Apply(draft.Delete(math.MaxInt64))
}

// PullPage pulls and applies one page.
func (d *Device) PullPage(limit int) inventory.Page {
	d.tb.Helper()
	page, err := d.fixture.Inventory.Pull(d.tb.Context(), d.User.ID, inventory.PullQuery{Cursor: d.Cursor, Limit: limit})
	require.NoError(d.tb, err)

	for _, record := range page.Records {
		var received WireRecord
		require.NoError(d.tb, json.Unmarshal(mustEncode(record), &received))
		d.Records[record.ID] = received
	}
	for _, removal := range page.Removals {
		delete(d.Records, removal.RecordID)
	}
	d.Cursor = page.Cursor
	return page
}

// Pull pulls until nothing is left, and returns the last page.
func (d *Device) Pull() inventory.Page {
	d.tb.Helper()
	for {
		if page := d.PullPage(inventory.MaxPageEntries); !page.HasMore {
			return page
		}
	}
}

// PullIDs pulls and returns the IDs of all records that the device then holds.
func (d *Device) PullIDs() []uuid.UUID {
	d.tb.Helper()
	d.Pull()
	return slices.Collect(maps.Keys(d.Records))
}

// PullRecord pulls and returns the device's copy of a record, or nil.
func (d *Device) PullRecord(draft Draft) WireRecord {
	d.tb.Helper()
	d.Pull()
	return d.Records[draft.ID]
}
