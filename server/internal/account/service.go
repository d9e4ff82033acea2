package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/plan"
)

// Notifier tells connected devices that their account changed.
type Notifier interface {
	NotifyAccountChanged(ctx context.Context, userIDs []uuid.UUID)
}

// Service reads and updates accounts. All fields are required.
type Service struct {
	DB           *gorm.DB
	Entitlements plan.EntitlementVerifier
	Notifier     Notifier
}

// FindUser returns the user with the given id.
func (s *Service) FindUser(ctx context.Context, userID uuid.UUID) (User, error) {
	return FindUserByID(s.DB.WithContext(ctx), userID)
}

// SetHistoryEnabled changes the history setting. Enabling it requires a paid plan.
func (s *Service) SetHistoryEnabled(ctx context.Context, userID uuid.UUID, enabled bool) (User, error) {
	user, err := s.FindUser(ctx, userID)
	if err != nil {
		return User{}, err
	}
	if enabled && !user.Plan.IsPaid() {
		return User{}, apperror.Errorf(apperror.PlanRequired, "plan %s does not include history", user.Plan)
	}
	return s.updateColumn(ctx, userID, "history_enabled", enabled)
}

// ApplyReceipt sets the plan that a store receipt proves.
func (s *Service) ApplyReceipt(ctx context.Context, userID uuid.UUID, receipt string) (User, error) {
	verifiedPlan, err := s.Entitlements.VerifyReceipt(ctx, receipt)
	if err != nil {
		return User{}, err
	}
	return s.SetPlan(ctx, userID, verifiedPlan)
}

// SetPlan changes the plan. A downgrade deletes nothing.
func (s *Service) SetPlan(ctx context.Context, userID uuid.UUID, newPlan plan.Plan) (User, error) {
	return s.updateColumn(ctx, userID, "plan", newPlan)
}

// updateColumn names the column because GORM omits zero values, such as false, from a struct
// update. The UPDATE takes the row lock that LockUsers takes, so it waits for a running push.
func (s *Service) updateColumn(ctx context.Context, userID uuid.UUID, column string, value any) (User, error) {
	db := s.DB.WithContext(ctx)
	affectedUserIDs, err := listAffectedUserIDs(db, userID)
	if err != nil {
		return User{}, err
	}
	var user User
	update := db.Model(&user).Clauses(clause.Returning{}).Where("id = ?", userID).Update(column, value)
	if update.Error != nil {
		return User{}, fmt.Errorf("update %s of user %s: %w", column, userID, update.Error)
	}
	if update.RowsAffected == 0 {
		return User{}, errUserNotFound
	}
	s.Notifier.NotifyAccountChanged(ctx, affectedUserIDs)
	return user, nil
}

// listAffectedUserIDs returns userID and everyone on the other side of one of its active shares.
func listAffectedUserIDs(db *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	var otherUserIDs []uuid.UUID
	err := db.Raw(`
		SELECT member_id FROM shares WHERE owner_id = ? AND status = 'active'
		UNION
		SELECT owner_id FROM shares WHERE member_id = ? AND status = 'active'`, userID, userID).
		Scan(&otherUserIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list users who share a unit with user %s: %w", userID, err)
	}
	return append(otherUserIDs, userID), nil
}
