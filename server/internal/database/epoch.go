package database

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Epoch identifies the period since the database was created or last restored from a backup.
type Epoch struct {
	ID        string
	StartedAt time.Time
}

// ReadEpoch returns the current epoch.
func ReadEpoch(db *gorm.DB) (Epoch, error) {
	var epoch Epoch
	if err := db.Raw("SELECT id, started_at FROM database_epoch").Scan(&epoch).Error; err != nil {
		return Epoch{}, fmt.Errorf("read database epoch: %w", err)
	}
	return epoch, nil
}

// RotateEpoch starts a new epoch at now, which makes every device resynchronize.
func RotateEpoch(db *gorm.DB, now time.Time) (Epoch, error) {
	epoch := Epoch{ID: uuid.NewString(), StartedAt: now}
	if err := db.Exec("UPDATE database_epoch SET id = ?, started_at = ?", epoch.ID, epoch.StartedAt).Error; err != nil {
		return Epoch{}, fmt.Errorf("rotate database epoch: %w", err)
	}
	return epoch, nil
}
