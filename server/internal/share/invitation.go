package share

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/account"
)

const addressedToUserSQL = "shares.invitee_email = (SELECT email FROM users WHERE id = ?)"

// Invitation is an invited share as its invitee sees it.
type Invitation struct {
	ID           uuid.UUID
	UnitName     string
	OwnerEmail   string
	InviteeEmail string
	Access       Access
}

// ListInvitations returns the open invitations to the caller's address, oldest first.
func (s *Service) ListInvitations(ctx context.Context, callerID uuid.UUID) ([]Invitation, error) {
	var invitations []Invitation
	err := selectOpenInvitations(s.DB.WithContext(ctx)).Where(addressedToUserSQL, callerID).
		Order("shares.created_at, shares.id").Find(&invitations).Error
	if err != nil {
		return nil, fmt.Errorf("list invitations of user %s: %w", callerID, err)
	}
	return invitations, nil
}

// AcceptInvitation makes the caller a member. It is idempotent.
func (s *Service) AcceptInvitation(ctx context.Context, callerID, shareID uuid.UUID) error {
	return s.answerInvitation(ctx, callerID, shareID, func(tx *gorm.DB, owner account.User) (Share, error) {
		share, err := takeShare(tx.Where("status <> ?", StatusRevoked), shareID)
		if err != nil || share.Status == StatusActive {
			return share, err
		}
		share.Status, share.MemberID, share.StartVersion = StatusActive, &callerID, owner.Version
		return share, tx.Select("status", "member_id", "start_version").Updates(share).Error
	})
}

// DeclineInvitation revokes a share that the caller has not accepted. It is idempotent.
func (s *Service) DeclineInvitation(ctx context.Context, callerID, shareID uuid.UUID) error {
	return s.answerInvitation(ctx, callerID, shareID, func(tx *gorm.DB, _ account.User) (Share, error) {
		share, err := takeShare(tx.Where("status <> ?", StatusActive), shareID)
		if err != nil {
			return Share{}, err
		}
		return markRevoked(tx, share)
	})
}

// answerInvitation commits write if the share is addressed to the caller. The share's status can
// change until the owner's row is locked, so write must read the share again.
func (s *Service) answerInvitation(ctx context.Context, callerID, shareID uuid.UUID, write writeFunc) error {
	share, err := takeShare(s.DB.WithContext(ctx).Where(addressedToUserSQL, callerID), shareID)
	if err != nil {
		return err
	}
	_, err = s.commitWrite(ctx, share.OwnerID, write)
	return err
}

// selectOpenInvitations selects an Invitation for each invited share of a unit that is not deleted.
func selectOpenInvitations(db *gorm.DB) *gorm.DB {
	return db.Table("shares").
		Select("shares.id, shares.invitee_email, shares.access, units.content ->> 'name' AS unit_name, owners.email AS owner_email").
		Joins("JOIN records AS units ON units.id = shares.unit_id").
		Joins("JOIN users AS owners ON owners.id = shares.owner_id").
		Where("shares.status = ? AND units.deleted_at IS NULL", StatusInvited)
}
