package share

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/account"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/clock"
	"stowmap/server/internal/ratelimit"
)

// Notifier tells connected devices what changed.
type Notifier interface {
	NotifyAccountChanged(ctx context.Context, userIDs []uuid.UUID)
	NotifyUnitChanged(ctx context.Context, unitID uuid.UUID, userIDs []uuid.UUID)
}

// Service manages shares. All fields are required.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Limiter  ratelimit.Limiter
	Notifier Notifier
}

// writeFunc creates or updates one share and returns its new state.
type writeFunc func(tx *gorm.DB, owner account.User) (Share, error)

// commitWrite runs write under the owner's row lock, which orders it with every push and with
// other share writes, and then notifies the owner and the invitee.
func (s *Service) commitWrite(ctx context.Context, ownerID uuid.UUID, write writeFunc) (Share, error) {
	var share Share
	var userIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := account.LockUser(tx, ownerID)
		if err != nil {
			return err
		}
		if share, err = write(tx, owner); err != nil {
			return err
		}
		return tx.Model(&account.User{}).Where("id = ? OR email = ?", ownerID, share.InviteeEmail).Pluck("id", &userIDs).Error
	})
	if err != nil {
		return Share{}, fmt.Errorf("write share of owner %s: %w", ownerID, err)
	}
	s.Notifier.NotifyAccountChanged(ctx, userIDs)
	if share.MemberID != nil {
		s.Notifier.NotifyUnitChanged(ctx, share.UnitID, userIDs)
	}
	return share, nil
}

// takeShare returns the share with the given id among those that query selects.
func takeShare(query *gorm.DB, shareID uuid.UUID) (Share, error) {
	var share Share
	err := query.Take(&share, "id = ?", shareID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Share{}, apperror.Errorf(apperror.NotFound, "share %s does not exist", shareID)
	}
	if err != nil {
		return Share{}, fmt.Errorf("find share %s: %w", shareID, err)
	}
	return share, nil
}

func listShares(db *gorm.DB, unitID uuid.UUID, statuses ...Status) ([]Share, error) {
	var shares []Share
	err := db.Where("unit_id = ? AND status IN ?", unitID, statuses).Order("created_at, invitee_email").Find(&shares).Error
	if err != nil {
		return nil, fmt.Errorf("list shares of unit %s: %w", unitID, err)
	}
	return shares, nil
}

func markRevoked(tx *gorm.DB, share Share) (Share, error) {
	share.Status = StatusRevoked
	return share, tx.Select("status").Updates(share).Error
}

func validateAccess(access Access) error {
	if access != AccessView && access != AccessEdit {
		return apperror.Errorf(apperror.InvalidRequest, "access must be %s or %s", AccessView, AccessEdit)
	}
	return nil
}
