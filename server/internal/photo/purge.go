package photo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// maxStagingAge is far longer than any request can take.
const maxStagingAge = 24 * time.Hour

// PurgeUnreferencedFiles removes the files that neither a record nor unexpired history refers to.
// It removes only files that the database lists, so the wrong database cannot empty the volume.
func (s *Service) PurgeUnreferencedFiles(ctx context.Context) error {
	now := s.clock.Now()
	// The rows remain if a removal fails, and their locks block a new upload of the same photo.
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var keys []fileKey
		err := tx.Raw(`
			DELETE FROM photo_files AS files
			WHERE NOT EXISTS (SELECT FROM records WHERE id = files.photo_id AND owner_id = files.owner_id)
			AND NOT EXISTS (
				SELECT FROM history_photo_references
				WHERE photo_id = files.photo_id AND owner_id = files.owner_id AND expires_at > ?)
			RETURNING owner_id, photo_id`, now).Scan(&keys).Error
		if err != nil {
			return err
		}
		for _, key := range keys {
			if err := s.volume.removeFiles(key); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("purge unreferenced photo files: %w", err)
	}
	if err := s.volume.removeStagedBefore(now.Add(-maxStagingAge)); err != nil {
		return fmt.Errorf("purge interrupted uploads: %w", err)
	}
	return nil
}

// RemoveOwnerFiles removes all files of a deleted account. After a failure, the next purge does.
func (s *Service) RemoveOwnerFiles(ctx context.Context, ownerID uuid.UUID) error {
	if err := s.volume.removeOwnerDirectory(ownerID); err != nil {
		return fmt.Errorf("remove photo files of owner %s: %w", ownerID, err)
	}
	if err := s.db.WithContext(ctx).Where("owner_id = ?", ownerID).Delete(&fileKey{}).Error; err != nil {
		return fmt.Errorf("delete photo file rows of owner %s: %w", ownerID, err)
	}
	return nil
}
