package inventory

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/database"
)

// pushTimeout ends a push whose device may no longer be waiting.
const pushTimeout = 2 * time.Minute

// PushResponse answers a batch. It is already encoded, so that a replay is byte-identical.
type PushResponse struct {
	// Body is a PushBody as JSON.
	Body        []byte `gorm:"column:response_body"`
	HasConflict bool
}

// PushBody holds one result per change, in the order of the batch.
type PushBody struct {
	DatabaseEpoch string   `json:"databaseEpoch"`
	Results       []Result `json:"results"`
}

// Push applies a batch in one transaction. A batch that was applied before is not applied again,
// and receives its first response.
//
// Push ignores the cancellation of ctx. A batch that takes longer than the app waits would
// otherwise be rolled back on every attempt, and block the device's sync permanently.
func (s *Service) Push(ctx context.Context, userID uuid.UUID, batch Batch) (PushResponse, error) {
	if err := batch.validate(); err != nil {
		return PushResponse{}, err
	}
	edits := parseChanges(batch.Changes)
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), pushTimeout)
	defer cancel()

	var response PushResponse
	err := s.runWriteTransaction(ctx, func(tx *gorm.DB, writes *writeSet) error {
		epoch, err := requireEpoch(tx, batch.DatabaseEpoch)
		if err != nil {
			return err
		}
		if writes.owners, err = lockOwnersOfRecords(tx, userID, listReferencedIDs(edits)...); err != nil {
			return err
		}
		var isReplay bool
		if response, isReplay, err = findStoredResponse(tx, userID, batch.BatchID); err != nil || isReplay {
			return err
		}

		merger := &merger{deviceID: batch.DeviceID, now: s.clock.Now(), writes: writes}
		if err := merger.loadState(tx, userID, edits); err != nil {
			return err
		}
		results, err := merger.applyEdits(edits)
		if err != nil {
			return err
		}
		if response, err = encodeResponse(epoch, results); err != nil {
			return err
		}
		return storeResponse(tx, idempotencyRecord{
			UserID: userID, BatchID: batch.BatchID, DeviceID: batch.DeviceID, PushResponse: response, CreatedAt: merger.now,
		})
	})
	if err != nil {
		return PushResponse{}, fmt.Errorf("push batch %s: %w", batch.BatchID, err)
	}
	return response, nil
}

func (b Batch) validate() error {
	if b.BatchID == uuid.Nil || b.DeviceID == uuid.Nil {
		return apperror.Errorf(apperror.InvalidRequest, "batchId and deviceId are required")
	}
	if len(b.Changes) > MaxBatchChanges {
		return apperror.Errorf(apperror.InvalidRequest, "change count %d exceeds the limit of %d", len(b.Changes), MaxBatchChanges)
	}
	return nil
}

// requireEpoch refuses a batch whose base values come from before a database restore.
func requireEpoch(tx *gorm.DB, deviceEpochID *string) (database.Epoch, error) {
	epoch, err := database.ReadEpoch(tx)
	if err != nil {
		return database.Epoch{}, err
	}
	if deviceEpochID != nil && *deviceEpochID != epoch.ID {
		return database.Epoch{}, apperror.Errorf(apperror.DatabaseEpochChanged, "databaseEpoch is now %s", epoch.ID)
	}
	return epoch, nil
}

func encodeResponse(epoch database.Epoch, results []Result) (PushResponse, error) {
	body, err := json.Marshal(PushBody{DatabaseEpoch: epoch.ID, Results: results})
	if err != nil {
		return PushResponse{}, fmt.Errorf("encode %d results: %w", len(results), err)
	}
	hasConflict := slices.ContainsFunc(results, func(result Result) bool { return result.Status == StatusConflict })
	return PushResponse{Body: body, HasConflict: hasConflict}, nil
}
