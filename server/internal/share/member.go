package share

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/account"
)

// List is the people of one unit.
type List struct {
	OwnerEmail string
	Shares     []Share
}

// ListShares returns a unit's active shares and, to its owner, the open invitations too.
func (s *Service) ListShares(ctx context.Context, callerID, unitID uuid.UUID) (List, error) {
	db := s.DB.WithContext(ctx)
	unit, err := findVisibleUnit(db, callerID, unitID)
	if err != nil {
		return List{}, err
	}
	owner, err := account.FindUserByID(db, unit.OwnerID)
	if err != nil {
		return List{}, err
	}
	statuses := []Status{StatusActive}
	if callerID == owner.ID {
		statuses = append(statuses, StatusInvited)
	}
	shares, err := listShares(db, unitID, statuses...)
	if err != nil {
		return List{}, err
	}
	return List{OwnerEmail: owner.Email, Shares: shares}, nil
}

// ChangeAccess lets the owner change the access of an invited or active share.
func (s *Service) ChangeAccess(ctx context.Context, callerID, unitID, shareID uuid.UUID, access Access) (Share, error) {
	if err := validateAccess(access); err != nil {
		return Share{}, err
	}
	return s.commitWrite(ctx, callerID, func(tx *gorm.DB, _ account.User) (Share, error) {
		if _, err := findOwnedUnit(tx, callerID, unitID); err != nil {
			return Share{}, err
		}
		share, err := takeShare(tx.Where("unit_id = ? AND status <> ?", unitID, StatusRevoked), shareID)
		if err != nil {
			return Share{}, err
		}
		share.Access = access
		return share, tx.Select("access").Updates(share).Error
	})
}

// RevokeShare lets the owner remove a member or withdraw an invitation. It is idempotent.
func (s *Service) RevokeShare(ctx context.Context, callerID, unitID, shareID uuid.UUID) error {
	_, err := s.commitWrite(ctx, callerID, func(tx *gorm.DB, _ account.User) (Share, error) {
		if _, err := findOwnedUnit(tx, callerID, unitID); err != nil {
			return Share{}, err
		}
		share, err := takeShare(tx.Where("unit_id = ?", unitID), shareID)
		if err != nil {
			return Share{}, err
		}
		return markRevoked(tx, share)
	})
	return err
}

// LeaveUnit ends the caller's own membership.
func (s *Service) LeaveUnit(ctx context.Context, callerID, unitID uuid.UUID) error {
	membership, err := findMembership(s.DB.WithContext(ctx), callerID, unitID)
	if err != nil {
		return err
	}
	_, err = s.commitWrite(ctx, membership.OwnerID, func(tx *gorm.DB, _ account.User) (Share, error) {
		return markRevoked(tx, membership)
	})
	return err
}
