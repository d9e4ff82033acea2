package inventory

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/apperror"
)

// FindUploadedPhoto returns a photo record whose file the user may read. It can be deleted and not
// yet purged.
func (s *Service) FindUploadedPhoto(ctx context.Context, userID, photoID uuid.UUID) (*Record, error) {
	var photo visiblePhoto
	err := s.runReadTransaction(ctx, func(tx *gorm.DB) (err error) {
		photo, err = findVisiblePhoto(tx, userID, photoID)
		return err
	})
	if err != nil {
		return nil, err
	}
	// A file that precedes the upload belongs to a purged photo whose ID this record reuses.
	if !photo.record.Uploaded {
		return nil, apperror.Errorf(apperror.NotFound, "photo %s has not been uploaded", photoID)
	}
	return photo.record, nil
}

// CheckPhotoUpload returns the photo record if CompletePhotoUpload would succeed now.
func (s *Service) CheckPhotoUpload(ctx context.Context, userID, photoID uuid.UUID) (*Record, error) {
	var record *Record
	err := s.runWriteTransaction(ctx, func(tx *gorm.DB, writes *writeSet) (err error) {
		record, err = lockUploadablePhoto(tx, writes, userID, photoID)
		return err
	})
	return record, err
}

// CompletePhotoUpload counts a photo toward its owner's storage quota and marks it as uploaded.
// It calls publishFile under the owner's lock. Repeating it changes no row.
func (s *Service) CompletePhotoUpload(ctx context.Context, userID, photoID uuid.UUID, publishFile func() error) error {
	return s.runWriteTransaction(ctx, func(tx *gorm.DB, writes *writeSet) error {
		record, err := lockUploadablePhoto(tx, writes, userID, photoID)
		if err != nil {
			return err
		}
		if !record.Uploaded {
			owner := writes.owners[record.OwnerID]
			owner.Usage = owner.Usage.add(usage{UploadedPhotoCount: 1, UploadedPhotoBytes: record.PhotoBytes})
			record.Uploaded = true
			writes.addRecord(record, writeUpdate)
		}
		return publishFile()
	})
}

func lockUploadablePhoto(tx *gorm.DB, writes *writeSet, userID, photoID uuid.UUID) (_ *Record, err error) {
	if writes.owners, err = lockOwnersOfRecords(tx, userID, photoID); err != nil {
		return nil, err
	}
	photo, err := findVisiblePhoto(tx, userID, photoID)
	if err != nil {
		return nil, err
	}

	switch owner := writes.owners[photo.record.OwnerID]; {
	case !photo.access.canEdit() || owner == nil:
		return nil, apperror.Errorf(apperror.Forbidden, "photo %s is in a unit that the user may not edit", photoID)
	case photo.record.Uploaded:
		return photo.record, nil
	case !photo.isLive:
		return nil, apperror.Errorf(apperror.NotFound, "photo %s is deleted", photoID)
	case !owner.Usage.allowsUpload(photo.record.PhotoBytes, owner.Plan):
		return nil, apperror.Errorf(apperror.PhotoQuotaExceeded, "photo %s exceeds the %s plan's storage quota", photoID, owner.Plan)
	default:
		return photo.record, nil
	}
}

type visiblePhoto struct {
	record *Record
	access Access
	isLive bool
}

func findVisiblePhoto(tx *gorm.DB, userID, photoID uuid.UUID) (visiblePhoto, error) {
	path, err := loadTree(tx, photoID)
	if err != nil {
		return visiblePhoto{}, err
	}
	permissions, err := loadPermissions(tx, userID, path.listOwnerIDs())
	if err != nil {
		return visiblePhoto{}, err
	}

	record := path.records[photoID]
	switch access := permissions.resolveAccess(path, record); {
	case access == accessNone || record.Type != TypePhoto:
		return visiblePhoto{}, apperror.Errorf(apperror.NotFound, "photo %s does not exist", photoID)
	case access == accessRevoked:
		return visiblePhoto{}, apperror.Errorf(apperror.ShareRevoked, "the share of unit %s was revoked", record.UnitID)
	default:
		return visiblePhoto{record: record, access: access, isLive: path.isLive(record)}, nil
	}
}
