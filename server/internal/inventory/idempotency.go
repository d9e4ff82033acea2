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
	UserID    uuid.UUID
	BatchID   uuid.UUID
	DeviceID  uuid.UUID
	Response  PushResponse `gorm:"embedded"`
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
	case len(record.Response.Body) == 0:
		return PushResponse{}, false, apperror.Errorf(apperror.BatchSuperseded, "batch %s precedes the device's last batch", batchID)
	default:
		return record.Response, true, nil
	}
}

// storeResponse erases the device's previous response, which the device has evidently received.
// The key remains, so that a delayed copy of that batch is still not applied twice.
func storeResponse(tx *gorm.DB, record idempotencyRecord) error {
	err := tx.Model(&idempotencyRecord{}).
		Where("user_id = ? AND device_id = ? AND response_body IS NOT NULL", record.UserID, record.DeviceID).
		Update("response_body", gorm.Expr("NULL")).Error
	if err != nil {
		return fmt.Errorf("erase previous response of device %s: %w", record.DeviceID, err)
	}
	if err := tx.Create(&record).Error; err != nil {
		return fmt.Errorf("store response: %w", err)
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
