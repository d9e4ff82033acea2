package account

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// FileRemover removes the photo files of an owner.
type FileRemover interface {
	RemoveOwnerFiles(ctx context.Context, ownerID uuid.UUID) error
}

// Deleter deletes accounts. All fields are required.
type Deleter struct {
	DB       *gorm.DB
	Files    FileRemover
	Notifier Notifier
	Logger   *slog.Logger
}

// DeleteAccount deletes a user's rows and files. It ignores the cancellation of ctx, because a
// large inventory can take longer to delete than the app waits for a response.
func (d *Deleter) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	ctx = context.WithoutCancel(ctx)
	db := d.DB.WithContext(ctx)
	affectedUserIDs, err := listAffectedUserIDs(db, userID)
	if err != nil {
		return err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := LockUsers(tx, affectedUserIDs...); err != nil {
			return err
		}
		return tx.Exec(deleteUserSQL, userID).Error
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	d.Notifier.NotifyAccountChanged(ctx, affectedUserIDs)

	// The account is gone, so the request has succeeded. The purge job removes what remains.
	if err := d.Files.RemoveOwnerFiles(ctx, userID); err != nil {
		d.Logger.ErrorContext(ctx, "removing the files of a deleted account failed", "user_id", userID, "error", err)
	}
	return nil
}

// deleteUserSQL also deletes the rows that reference the user by address. All others cascade.
const deleteUserSQL = `
	WITH deleted_user AS (
		DELETE FROM users WHERE id = ? RETURNING email
	), deleted_code AS (
		DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted_user)
	)
	DELETE FROM shares WHERE invitee_email IN (SELECT email FROM deleted_user)`
