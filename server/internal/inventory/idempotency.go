package inventory

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/apperror"
)

type idempotencyRecord struct {
	PushResponse

	UserID    uuid.UUID
	BatchID   uuid.UUID
	DeviceID  uuid.UUID
	CreatedAt time.Time
}

func findStoredResponse(tx *gorm.DB, userID, batchID uuid.UUID) (response PushResponse, found bool, err error) {
	var record idempotencyRecord
	err = tx.Where("user_id = ? AND batch_id = ?", userID, batchID).Take(&record).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return PushResponse{}, false, nil
	case err != nil:
		return PushResponse{}, false, fmt.Errorf("find stored response: %w", err)
	case len(record.Body) == 0:
		return PushResponse{}, false, apperror.Errorf(apperror.BatchSuperseded, "batch %s precedes the device's last batch", batchID)
	default:
		return record.PushResponse, true, nil
	}
}

// storeResponse erases the device's previous response, which the device has evidently received.
// The key remains, so that a delayed copy of that batch is still not applied twice.
func storeResponse(tx *gorm.DB, record idempotencyRecord) error {
	err := tx.Exec(`
		WITH erased AS (
			UPDATE idempotency_records SET response_body = NULL
			WHERE user_id = @UserID AND device_id = @DeviceID AND response_body IS NOT NULL
		)
		INSERT INTO idempotency_records (user_id, batch_id, device_id, has_conflict, response_body, created_at)
		VALUES (@UserID, @BatchID, @DeviceID, @HasConflict, @Body, @CreatedAt)`, record).Error
	if err != nil {
		return fmt.Errorf("store response for device %s: %w", record.DeviceID, err)
	}
	return nil
}

// purgeIdempotencyKeys keeps each device's last response, because the device may be offline for
// any length of time before it repeats that batch.
func purgeIdempotencyKeys(db *gorm.DB, cutoff time.Time) error {
	err := db.Where("response_body IS NULL AND created_at <= ?", cutoff).Delete(&idempotencyRecord{}).Error
	if err != nil {
		return fmt.Errorf("purge idempotency keys: %w", err)
	}
	return nil
}
