//go:build unix

package systemtest

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/waittest"
)

const (
	deviceCount     = 4
	roundsPerPhase  = 20
	itemsPerRound   = 10
	photoEdgePixels = 256
	resendDelay     = 20 * time.Millisecond
)

// workload is devices that push and upload without pause. Like the app, they resend a request
// unchanged until it is answered.
type workload struct {
	devices    []*device
	serverURL  atomic.Pointer[string]
	roundCount atomic.Int64
	isStopping atomic.Bool
	group      errgroup.Group
}

// device remembers what the server acknowledged.
type device struct {
	client *apptest.Client
	unitID string
	upload apptest.Upload
	// counter is an item whose quantity each round increments.
	counter  apptest.Change
	quantity int
	itemIDs  []string
	photoIDs []string
}

func startWorkload(t *testing.T, s *stack, server instance) *workload {
	t.Helper()
	w := &workload{}
	w.redirectTo(server)
	for index := range deviceCount {
		client := s.signInAsPremium(t, server, fmt.Sprintf("user%d@example.test", index))
		d := &device{client: client, unitID: client.CreateUnit(t), upload: apptest.BuildUpload(t, photoEdgePixels), quantity: 1}
		d.counter = apptest.BuildItem(d.unitID, "Counter")
		client.ApplyChanges(t, d.counter)
		w.devices = append(w.devices, d)
	}
	for _, d := range w.devices {
		w.group.Go(func() error { return w.runDevice(t.Context(), d) })
	}
	return w
}

func (w *workload) redirectTo(server instance) {
	w.serverURL.Store(&server.url)
}

// waitForProgress returns once the server has acknowledged roundsPerPhase more rounds.
func (w *workload) waitForProgress(t *testing.T) {
	t.Helper()
	targetCount := w.roundCount.Load() + roundsPerPhase
	waittest.Until(t, "the devices make progress", func() bool { return w.isStopping.Load() || w.roundCount.Load() >= targetCount })
}

// stopAndVerify requires that the server holds exactly the acknowledged changes and files.
func (w *workload) stopAndVerify(t *testing.T) {
	t.Helper()
	w.waitForProgress(t)
	w.isStopping.Store(true)
	require.NoError(t, w.group.Wait())

	for _, d := range w.devices {
		d.client.BaseURL = *w.serverURL.Load()
		records := d.client.PullRecords(t)
		expectedIDs := slices.Concat([]string{d.unitID, d.counter.RecordID}, d.itemIDs, d.photoIDs)
		require.Equal(t, slices.Sorted(slices.Values(expectedIDs)), slices.Sorted(maps.Keys(records)))
		assert.EqualValues(t, d.quantity, records[d.counter.RecordID]["quantity"])
		for _, photoID := range d.photoIDs {
			assert.Equal(t, true, records[photoID]["uploaded"])
			assert.Equal(t, d.upload.File, d.client.Call(t, http.MethodGet, "/photos/"+photoID, nil).Body)
		}
	}
}

func (w *workload) runDevice(ctx context.Context, d *device) error {
	defer w.isStopping.Store(true)
	for !w.isStopping.Load() {
		if err := w.runRound(ctx, d); err != nil {
			return err
		}
		w.roundCount.Add(1)
	}
	return nil
}

func (w *workload) runRound(ctx context.Context, d *device) error {
	photo := apptest.BuildPhoto(d.counter.RecordID, d.upload.File)
	changes := []apptest.Change{d.counter.BuildEdit("quantity", d.quantity, d.quantity+1), photo}
	for range itemsPerRound {
		item := apptest.BuildItem(d.unitID, "Lamp")
		changes, d.itemIDs = append(changes, item), append(d.itemIDs, item.RecordID)
	}
	d.quantity, d.photoIDs = d.quantity+1, append(d.photoIDs, photo.RecordID)

	if err := w.sendUntilAnswered(ctx, d.client, http.MethodPost, "/sync/push", d.client.BuildBatch(changes...)); err != nil {
		return err
	}
	return w.sendUntilAnswered(ctx, d.client, http.MethodPut, "/photos/"+photo.RecordID, d.upload.Body)
}

// sendUntilAnswered resends after a network error or a 5xx status, and fails on a 4xx status.
func (w *workload) sendUntilAnswered(ctx context.Context, client *apptest.Client, method, path string, body any) error {
	for ctx.Err() == nil {
		client.BaseURL = *w.serverURL.Load()
		switch response, err := client.Send(ctx, method, path, body); {
		case err != nil || response.Status >= http.StatusInternalServerError:
			time.Sleep(resendDelay)
		case response.Status >= http.StatusBadRequest:
			return fmt.Errorf("%s %s returned %d: %s", method, path, response.Status, response.Body)
		default:
			return nil
		}
	}
	return ctx.Err()
}
