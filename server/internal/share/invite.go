package share

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/account"
	"stowmap/server/internal/apperror"
	"stowmap/server/internal/mail"
	"stowmap/server/internal/ratelimit"
)

var (
	invitationsPerOwner = ratelimit.Rule{Name: "invitations_per_owner", Limit: 100, Window: 24 * time.Hour}
	// invitationsPerInvitee is counted for each owner, so that one cannot block another's invitations.
	invitationsPerInvitee = ratelimit.Rule{Name: "invitations_per_invitee", Limit: 15, Window: 24 * time.Hour}
)

// CreateInvitation invites an address, which needs no account yet, to a unit that the caller owns.
// The mail is sent later, through the Outbox.
func (s *Service) CreateInvitation(ctx context.Context, callerID, unitID uuid.UUID, rawEmail string, access Access) (Share, error) {
	email, err := mail.NormalizeAddress(rawEmail)
	if err != nil {
		return Share{}, err
	}
	if err := validateAccess(access); err != nil {
		return Share{}, err
	}
	if err := s.Limiter.RecordEvent(ctx, invitationsPerOwner, callerID.String()); err != nil {
		return Share{}, err
	}
	if err := s.Limiter.RecordEvent(ctx, invitationsPerInvitee, callerID.String()+" "+email); err != nil {
		return Share{}, err
	}
	return s.commitWrite(ctx, callerID, func(tx *gorm.DB, caller account.User) (Share, error) {
		if err := checkUnitIsShareable(tx, caller, unitID); err != nil {
			return Share{}, err
		}
		if err := checkInvitee(tx, caller, unitID, email); err != nil {
			return Share{}, err
		}
		share := Share{
			ID:           uuid.New(),
			UnitID:       unitID,
			OwnerID:      callerID,
			InviteeEmail: email,
			Access:       access,
			Status:       StatusInvited,
			MailPending:  true,
			CreatedAt:    s.Clock.Now(),
		}
		err := tx.Create(&share).Error
		return share, err
	})
}

func checkUnitIsShareable(tx *gorm.DB, caller account.User, unitID uuid.UUID) error {
	unit, err := findOwnedUnit(tx, caller.ID, unitID)
	if err != nil {
		return err
	}
	if unit.Deleted {
		return newUnitNotFoundError(unitID)
	}
	if !caller.Plan.AllowsSharing() {
		return apperror.Errorf(apperror.PlanRequired, "plan %s does not include sharing", caller.Plan)
	}
	return nil
}

func checkInvitee(tx *gorm.DB, owner account.User, unitID uuid.UUID, email string) error {
	if email == owner.Email {
		return apperror.Errorf(apperror.SelfInvitation, "email is the owner's own address")
	}
	shares, err := listShares(tx, unitID, StatusInvited, StatusActive)
	if err != nil {
		return err
	}
	for _, share := range shares {
		if share.InviteeEmail != email {
			continue
		}
		if share.Status == StatusActive {
			return apperror.Errorf(apperror.AlreadyMember, "email belongs to a member of unit %s", unitID)
		}
		return apperror.Errorf(apperror.AlreadyInvited, "email has an open invitation to unit %s", unitID)
	}
	if len(shares) >= MaxPerUnit {
		return apperror.Errorf(apperror.MemberLimit, "unit %s has reached the limit of %d shares", unitID, MaxPerUnit)
	}
	return nil
}
