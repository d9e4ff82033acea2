// Package photo stores the JPEG files of photo records, and their thumbnails, on a volume.
package photo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/clock"
	"stowmap/server/internal/inventory"
)

// Service stores and serves photo files. Package inventory decides access and quotas.
type Service struct {
	db          *gorm.DB
	clock       clock.Clock
	inventory   *inventory.Service
	volume      volume
	thumbnailer *thumbnailer
}

// NewService returns a Service that keeps its files under directory, which it creates on demand.
func NewService(db *gorm.DB, clock clock.Clock, inventory *inventory.Service, directory string) *Service {
	return &Service{db: db, clock: clock, inventory: inventory, volume: volume{root: directory}, thumbnailer: newThumbnailer()}
}

// Upload stores file, which is byteCount bytes long, for an existing photo record. Repeating it
// keeps the first file.
func (s *Service) Upload(ctx context.Context, userID, photoID uuid.UUID, file io.ReaderAt, byteCount int64) error {
	record, err := s.inventory.CheckPhotoUpload(ctx, userID, photoID)
	if err != nil {
		return err
	}
	key := fileKey{OwnerID: record.OwnerID, PhotoID: photoID}
	if record.Uploaded && s.volume.hasOriginal(key) {
		return nil
	}
	// The quota counts the record's size, so the file must not be larger.
	if byteCount > record.PhotoBytes {
		return apperror.Errorf(apperror.InvalidPhoto, "file size %d exceeds the %d bytes of photo %s", byteCount, record.PhotoBytes, photoID)
	}
	thumbnail, err := s.thumbnailer.createThumbnail(ctx, io.NewSectionReader(file, 0, byteCount))
	if err != nil {
		return err
	}

	staged, err := s.volume.stageFiles(io.NewSectionReader(file, 0, byteCount), thumbnail)
	if err != nil {
		return wrapStorageError(err)
	}
	defer staged.discard()

	// The row precedes the files, so that a crash leaves no file that the purge does not know.
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&key).Error; err != nil {
		return fmt.Errorf("register files of photo %s: %w", photoID, err)
	}
	return s.inventory.CompletePhotoUpload(ctx, userID, photoID, func() error {
		return wrapStorageError(s.volume.publishFiles(staged, key))
	})
}

// Open returns a photo file that the user may see. The caller closes it.
func (s *Service) Open(ctx context.Context, userID, photoID uuid.UUID, size Size) (*os.File, error) {
	ownerID, err := s.findOwnerID(ctx, userID, photoID)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(s.volume.filePath(fileKey{OwnerID: ownerID, PhotoID: photoID}, size))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.Errorf(apperror.NotFound, "photo %s has no file", photoID)
	}
	return file, wrapStorageError(err)
}

// findOwnerID authorizes a read. An owner may also read a purged photo while history refers to it.
func (s *Service) findOwnerID(ctx context.Context, userID, photoID uuid.UUID) (uuid.UUID, error) {
	record, findErr := s.inventory.FindUploadedPhoto(ctx, userID, photoID)
	if findErr == nil {
		return record.OwnerID, nil
	}
	if apperror.CodeOf(findErr) != apperror.NotFound {
		return uuid.Nil, findErr
	}

	var referenceCount int64
	err := s.db.WithContext(ctx).Table("history_photo_references").
		Where("owner_id = ? AND photo_id = ? AND expires_at > ?", userID, photoID, s.clock.Now()).
		Count(&referenceCount).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("count history references to photo %s: %w", photoID, err)
	}
	if referenceCount == 0 {
		return uuid.Nil, findErr
	}
	return userID, nil
}

func wrapStorageError(err error) error {
	if err == nil {
		return nil
	}
	return apperror.Wrap(err, apperror.StorageUnavailable, "photo storage is unavailable")
}
