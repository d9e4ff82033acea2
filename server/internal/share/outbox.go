package share

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowmap/server/internal/mail"
)

const relayBatchSize = 500

// Outbox holds the invitation mails that are not yet in the job queue. A mail is marked pending in
// its invitation's transaction, so inviting works while Redis or SMTP is down.
type Outbox struct {
	DB   *gorm.DB
	Mail *mail.Sender
}

// RelayPendingMail calls enqueue at least once for each share whose mail is pending.
func (o *Outbox) RelayPendingMail(ctx context.Context, enqueue func(context.Context, uuid.UUID) error) error {
	db := o.DB.WithContext(ctx)
	var shareIDs []uuid.UUID
	err := db.Model(&Share{}).Where("mail_pending").Order("created_at").Limit(relayBatchSize).Pluck("id", &shareIDs).Error
	if err != nil {
		return fmt.Errorf("list pending invitation mail: %w", err)
	}
	for _, shareID := range shareIDs {
		if err := enqueue(ctx, shareID); err != nil {
			return err
		}
		if err := db.Model(&Share{ID: shareID}).Update("mail_pending", false).Error; err != nil {
			return fmt.Errorf("clear mail_pending of share %s: %w", shareID, err)
		}
	}
	return nil
}

// SendInvitationMail sends the mail of a share, unless its invitation is no longer open.
func (o *Outbox) SendInvitationMail(ctx context.Context, shareID uuid.UUID) error {
	var invitation Invitation
	err := selectOpenInvitations(o.DB.WithContext(ctx)).Take(&invitation, "shares.id = ?", shareID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find invitation %s: %w", shareID, err)
	}
	return o.Mail.Send(ctx, mail.ComposeInvitation(invitation.InviteeEmail, invitation.OwnerEmail, invitation.UnitName))
}
